package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

func newDirectoryServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	server.CreateMerchants(t,
		merchant.Merchant{Name: "蜀香居火锅", Products: []merchant.Product{{Name: "招牌鲜毛肚"}, {Name: "毛肚"}, {Name: "虾滑"}}},
		merchant.Merchant{Name: "蜀香居火锅"},
		merchant.Merchant{Name: "海湾火锅", AreaID: "ream", Products: []merchant.Product{{Name: "毛肚"}}},
		merchant.Merchant{Name: "停业火锅", Status: merchant.StatusHidden, Products: []merchant.Product{{Name: "毛肚"}}},
	)
	return server
}

func TestSuggestionsAreCategoriesThenDistinctActiveNamesOfTheCity(t *testing.T) {
	t.Parallel()
	server := newDirectoryServer(t)

	assert.Equal(t, []string{"火锅", "蜀香居火锅"}, getTerms(t, server.Client, "/search/suggestions?query=huog&city=phnom-penh"))
}

func TestProductSearchRanksTheProductsOfActiveMerchantsInTheCity(t *testing.T) {
	t.Parallel()
	server := newDirectoryServer(t)

	matches := apitest.ListAllItems[api.ProductMatch](t, server.Client, "/search/products?query=毛肚&city=phnom-penh&limit=1")

	descriptions := api.MapItems(matches, func(match api.ProductMatch) string { return match.MerchantName + " " + match.Name })
	assert.Equal(t, []string{"蜀香居火锅 毛肚", "蜀香居火锅 招牌鲜毛肚"}, descriptions)
}

func TestProductsOfAMatchingMerchantFollowThoseThatMatchByName(t *testing.T) {
	t.Parallel()
	server := newDirectoryServer(t)
	server.CreateMerchant(t, merchant.Merchant{Name: "湄江商务", CategoryID: "visa-agents", Products: []merchant.Product{{Name: "劳工证"}, {Name: "一年签证"}}})

	for query, expected := range map[string][]string{"签证": {"一年签证", "劳工证"}, "湄江": {"劳工证", "一年签证"}} {
		matches := apitest.ListAllItems[api.ProductMatch](t, server.Client, "/search/products?limit=1&query="+query)

		assert.Equal(t, expected, api.MapItems(matches, func(match api.ProductMatch) string { return match.Name }), query)
	}
}

func TestCategoryMatchSkipsHiddenMerchantsAndOtherCities(t *testing.T) {
	t.Parallel()
	server := newDirectoryServer(t)

	assert.Len(t, apitest.ListAllItems[api.ProductMatch](t, server.Client, "/search/products?query=火锅&city=phnom-penh"), 3)
}

func TestBlankQueryFindsNothing(t *testing.T) {
	t.Parallel()
	server := newDirectoryServer(t)

	for _, path := range []string{"/search/suggestions", "/search/products", "/search/content"} {
		assert.Empty(t, apitest.ListAllItems[any](t, server.Client, path+"?query=+"), path)
	}
}
