package merchant_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

func TestSearchFindsANameHoweverItIsTyped(t *testing.T) {
	t.Parallel()
	queriesByName := map[string][]string{
		"老成都川菜馆":        {"菜", "川菜", "老成都 川菜", "成都菜馆", "chuancai", "lao cheng du chuan", "lcdccg"},
		"老成都超市":         {"超市", "chaoshi"},
		"重庆小面":          {"重慶小麵", "chongqing", "小面馆"},
		"鴻輝火鍋":          {"鸿辉火锅", "火锅店", "鸿辉huoguo"},
		"长沙米粉":          {"changsha"},
		"中国银行":          {"yinhang", "zgyh"},
		"平安旅行社":         {"lvxingshe", "lüxingshe"},
		"BKK1 Dental":   {"ＢＫＫ１", "bkk 1", "dent"},
		"Sun Rise Mart": {"sunrise", "sunrise mart", "mart sun"},
		"CityGym":       {"city gym", "gym"},
		"Mary's Bakery": {"marys", "Mary’s", "mary bakery"},
		"Café Élysée":   {"cafe elysee"},
		"𝐁𝐨𝐥𝐝 Studio":   {"bold"},
		"ហាងកាហ្វេភ្នំពេញ": {"កាហ្វេ", "ហាង\u200bកាហ្វេ"},
	}
	server := apitest.NewServer(t)
	for name := range queriesByName {
		server.CreateMerchant(t, merchant.Merchant{Name: name, CategoryID: "other-services"})
	}

	for name, queries := range queriesByName {
		for _, query := range queries {
			page := server.SearchMerchants(t, query)

			assert.Equal(t, []string{name}, getNames(page.Items), query)
			assert.Nil(t, page.CorrectedQuery, query)
		}
	}
}

func TestSearchCoversEveryIndexedField(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Unrelated")
	server.CreateMerchant(t, merchant.Merchant{
		Name: "蜀香居", EnglishName: "Spicy House", KhmerName: "ផ្ទះហឹរ", CategoryID: "hot-pot", AreaID: "ream",
		Scope: "宴会包间", Products: []merchant.Product{{Name: "鲜毛肚"}},
	})

	for _, query := range []string{"spicy", "ផ្ទះហឹរ", "包间", "毛肚", "maodu", "火锅", "美食", "云壤", "西港", "sihanoukville", "西港火锅", "蜀香居 西港", "xigang huoguo"} {
		page := server.SearchMerchants(t, query)

		assert.Equal(t, []string{"蜀香居"}, getNames(page.Items), query)
		assert.Nil(t, page.CorrectedQuery, query)
	}
}

func TestChineseBrandNameFindsItsLatinSpelling(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Toyota Parts", "Toyotamax")

	assert.Equal(t, []string{"Toyota Parts"}, listNames(t, server.Client, "query=丰田"))
}

func TestEverydayWordFindsItsCategory(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Bayon")
	server.CreateMerchant(t, merchant.Merchant{Name: "Lotus", CategoryID: "beauty-hair"})

	assert.Equal(t, []string{"Lotus"}, listNames(t, server.Client, "query=理发店"))
}

func TestSearchByNeighbourhoodSelectsItsBranch(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Lotus Coffee")
	branch := server.CreateMerchant(t, merchant.Merchant{Name: "Lotus Coffee", AreaID: "boeng-keng-kang"})

	page := server.SearchMerchants(t, "lotus BKK1")

	require.Len(t, page.Items, 1)
	assert.Equal(t, branch.ID, page.Items[0].ID)
}

func TestPartOfAPlaceNameDoesNotSelectItsDistrict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchants(t,
		merchant.Merchant{Name: "Lotus", CategoryID: "dental", AreaID: "svay-dangkum"},
		merchant.Merchant{Name: "Bayon", CategoryID: "dental", AreaID: "chamkar-mon"},
	)

	for _, query := range []string{"酒吧", "钻石", "market"} {
		assert.Empty(t, server.SearchMerchants(t, query).Items, query)
	}
}

func TestDistrictIsFoundWithoutItsAdministrativeTitle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchant(t, merchant.Merchant{AreaID: "russey-keo"})

	for _, query := range []string{"雷西郊", "leixijiao", "ឫស្សីកែវ"} {
		page := server.SearchMerchants(t, query)

		assert.Len(t, page.Items, 1, query)
		assert.Nil(t, page.CorrectedQuery, query)
	}
}

func TestExactNameRanksAboveLongerNames(t *testing.T) {
	t.Parallel()
	names := []string{"Lotus"}
	for number := range 30 {
		names = append(names, fmt.Sprintf("Lotus Spa %d", number))
	}
	server := newServerWithNames(t, names...)

	assert.Equal(t, "Lotus", server.SearchMerchants(t, "Lotus").Items[0].Name)
}

func TestWholeWordsRankAbovePrefixes(t *testing.T) {
	t.Parallel()
	expected := []string{"Star Mart Riverside", "The Star", "Starling", "A Start"}
	server := newServerWithNames(t, expected...)

	assert.Equal(t, expected, listNames(t, server.Client, "query=star&limit=1"))
}

func TestNameMatchRanksAboveScopeAndCategoryMatches(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchants(t,
		merchant.Merchant{Name: "蜀香居", CategoryID: "hot-pot", Recommended: true},
		merchant.Merchant{Name: "家家福", CategoryID: "supermarkets", Scope: "火锅底料"},
		merchant.Merchant{Name: "老码头海鲜火锅城", CategoryID: "seafood"},
	)

	assert.Equal(t, []string{"老码头海鲜火锅城", "家家福", "蜀香居"}, listNames(t, server.Client, "query=火锅&limit=1"))
}

func TestSearchHighlightsTheMatchedPartOfTheName(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "老成都川菜馆")

	page := server.SearchMerchants(t, "川菜")

	assert.Equal(t, &[]api.TextRange{{Start: 3, End: 5}}, page.Items[0].NameHighlights)
}

func TestBlankQueryListsEveryMerchant(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Lotus")

	assert.Len(t, server.SearchMerchants(t, " \u3000 ").Items, 1)
}

func TestQueryOfSymbolsMatchesNothing(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Lotus")

	for _, query := range []string{"%", "'", "&", "👍", `\`, "!(:*", "_"} {
		assert.Empty(t, server.SearchMerchants(t, query).Items, query)
	}
}

func TestOverlongQueryIsRefusedWithTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Get(t, "/merchants?query="+strings.Repeat("a", 2500))

	assert.Equal(t, http.StatusBadRequest, response.StatusCode)
	assert.Contains(t, response.DecodeError(t).Message, "100")
}

func FuzzSearchNeverFails(f *testing.F) {
	for _, text := range []string{"老成都 川菜", "កា្ ្", "a:* | !b", "ﷺ㍿½", "ก็ー", "x 菜", strings.Repeat("㍿", 100), strings.Repeat("ក្", 50)} {
		f.Add(text)
	}
	server := newServerWithNames(f, "老成都川菜馆", "Sun Rise Mart")

	f.Fuzz(func(t *testing.T, text string) {
		response := server.Get(t, "/merchants?query="+url.QueryEscape(text))

		assert.Less(t, response.StatusCode, http.StatusInternalServerError)
	})
}
