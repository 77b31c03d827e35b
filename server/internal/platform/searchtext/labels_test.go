package searchtext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jianlin/server/internal/platform/searchtext"
)

func parseWithLabels(text string) searchtext.Query {
	return searchtext.ParseQuery(text).WithLabels(searchtext.NewLabels([]searchtext.Label{
		{ID: "hot-pot", Names: []string{"火锅"}},
		{ID: "sihanoukville", Names: []string{"西港"}, RequiresFullName: true},
	}))
}

func TestOnlyAQueryMadeOfLabelNamesCanMatchByLabels(t *testing.T) {
	for text, expected := range map[string]bool{
		"火锅": true, "火锅店": true, "huoguo": true, "西港火锅": true, "西港 huoguo": true,
		"蜀香居火锅": false, "lotus 火锅": false, "lotus": false, "%": false, "": false,
	} {
		assert.Equal(t, expected, parseWithLabels(text).CanMatchByLabels(), text)
	}
}

func TestCompoundQueryNeedsEachOfItsLabels(t *testing.T) {
	query := parseWithLabels("西港火锅")

	assert.True(t, query.IsSatisfiedBy("sihanoukville", "hot-pot"))
	assert.False(t, query.IsSatisfiedBy("hot-pot"))
	assert.False(t, query.IsSatisfiedBy("sihanoukville"))
}
