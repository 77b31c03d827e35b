package textlimit_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/platform/textlimit"
)

func TestTrimCountsCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	for text, isAccepted := range map[string]bool{
		"好吃👍":                    false,
		"\u3000好吃👍 \n":           false,
		"很好吃👍":                   true,
		strings.Repeat("👍", 500): true,
		strings.Repeat("好", 501): false,
	} {
		_, err := textlimit.Trim("text", text, 4, 500)

		assert.Equal(t, isAccepted, err == nil, text)
	}
}

func TestTrimKeepsInnerWhiteSpace(t *testing.T) {
	t.Parallel()
	actual, err := textlimit.Trim("text", "\uFEFF 第一行\n第二行\u3000", 1, 10)

	require.NoError(t, err)
	assert.Equal(t, "第一行\n第二行", actual)
}

func TestBuildExcerptCutsAtCodePoint(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "好吃 👍…", textlimit.BuildExcerpt("好吃\n\n👍👍", 4))
}
