package merchant_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

func assertCorrections(t *testing.T, server *apitest.Server, expectedByQuery map[string]string) {
	t.Helper()
	for query, expected := range expectedByQuery {
		page := server.SearchMerchants(t, query)

		assert.Equal(t, expected, api.GetValue(page.CorrectedQuery), query)
		assert.NotEmpty(t, page.Items, query)
	}
}

func TestMisspeltQueryIsCorrected(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "蜀香居小面", "重庆饭店", "Lotus Pharmacy")

	assertCorrections(t, server, map[string]string{
		"蜀湘居":            "蜀香居",
		"蜀香楼小面":          "蜀香居小面",
		"蜀居香小面":          "蜀香居小面",
		"崇庆":             "重庆",
		"shuxiangjv":     "shuxiangju",
		"lotsu":          "lotus",
		"lotus pharmcy":  "lotus pharmacy",
		"lottus pharmcy": "lotus pharmacy",
	})
}

func TestQueryIsRespeltToMatchAName(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Eastgate Primary School", "Shu Xiang Ju", "湄江商业周报")

	assertCorrections(t, server, map[string]string{"east gate school": "eastgate school", "蜀香居": "shuxiangju", "湄商报": "湄 商 报"})
}

func TestUnknownPartOfAQueryIsDropped(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "蜀香居小面", "Lotus Pharmacy", "Mekong Hotel", "Bayon Hotel")

	assertCorrections(t, server, map[string]string{"蜀香居餐厅": "蜀香居", "lotus hotel": "lotus", "lotus pharmacy 奥林匹克": "lotus pharmacy"})
}

func TestCorrectionPrefersAHomophone(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "蜀香居", "蜀味居", "蜀味居二店")

	assertCorrections(t, server, map[string]string{"蜀湘居": "蜀香居"})
}

func TestHomophoneInsideACompoundIsCorrected(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "湄江国际物流")

	assertCorrections(t, server, map[string]string{"梅江物流": "湄江物流", "金边梅江": "金边湄江"})
}

func TestCorrectionPrefersTheCommonSpelling(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Lotus Coffe", "Bayon Coffee", "Mekong Coffee")

	assertCorrections(t, server, map[string]string{"cofee": "coffee"})
}

func TestTwoCharacterQueryIsNotCorrectedToAnUnrelatedWord(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "蜀香居")

	for _, query := range []string{"蜀国", "书箱"} {
		assert.Empty(t, server.SearchMerchants(t, query).Items, query)
	}
}

func TestQueryThatOnlyTheFiltersExcludeIsNotCorrected(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Lotus")
	server.CreateMerchant(t, merchant.Merchant{Name: "Lotos", AreaID: "ream"})

	assert.Empty(t, listNames(t, server.Client, "query=lotus&city=sihanoukville"))
}

func TestCorrectionNeverNamesAHiddenMerchant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchant(t, merchant.Merchant{Name: "Lotus", Status: merchant.StatusHidden})

	assert.Nil(t, server.SearchMerchants(t, "lotsu").CorrectedQuery)
}

func TestCorrectionAppliesToEveryPage(t *testing.T) {
	t.Parallel()
	expected := []string{"Lotus", "Lotus Spa", "Lotus Hotel"}
	server := newServerWithNames(t, expected...)

	assert.Equal(t, expected, listNames(t, server.Client, "query=lotsu&limit=1"))
}

func TestCorrectionAppliesToCounts(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Lotus", "Bayon")

	assert.Equal(t, 1, getCounts(t, server.Client, "query=lotsu").Total)
}
