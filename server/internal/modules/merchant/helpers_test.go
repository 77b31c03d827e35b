package merchant_test

import (
	"testing"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
)

const kmPerDegreeOfLatitude = 111.195

var origin = geo.Point{Lat: 11.55, Lng: 104.92}

func locateNorthOfOrigin(distanceKm float64) geo.Location {
	return geo.Location{Lat: new(origin.Lat + distanceKm/kmPerDegreeOfLatitude), Lng: new(origin.Lng)}
}

// newServerWithNames stores merchants in a category whose name matches none of the tests' queries.
func newServerWithNames(t testing.TB, names ...string) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	server.CreateMerchants(t, api.MapItems(names, func(name string) merchant.Merchant {
		return merchant.Merchant{Name: name, CategoryID: "other-services"}
	})...)
	return server
}

func getNames(merchants []api.MerchantSummary) []string {
	return api.MapItems(merchants, func(summary api.MerchantSummary) string { return summary.Name })
}

// listNames returns the names on every page of GET /merchants?parameters.
func listNames(t *testing.T, client *apitest.Client, parameters string) []string {
	t.Helper()
	return getNames(apitest.ListAllItems[api.MerchantSummary](t, client, "/merchants?"+parameters))
}
