package merchant_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
)

func getCounts(t *testing.T, client *apitest.Client, parameters string) api.MerchantCounts {
	t.Helper()
	return apitest.DecodeJSON[api.MerchantCounts](t, client.Get(t, "/merchants/counts?"+parameters))
}

func newDirectoryClient(t *testing.T) *apitest.Client {
	t.Helper()
	server := apitest.NewServer(t)
	server.CreateMerchants(t,
		merchant.Merchant{Name: "Near", CategoryID: "hot-pot", AreaID: "daun-penh", Location: locateNorthOfOrigin(1.99)},
		merchant.Merchant{Name: "Far", CategoryID: "seafood", AreaID: "sen-sok", Location: locateNorthOfOrigin(2.01), Recommended: true},
		merchant.Merchant{Name: "Unlocated", CategoryID: "dental", AreaID: "ream", JoinedAt: server.Clock.Now().AddDate(0, 0, -91)},
		merchant.Merchant{Name: "Hidden", Status: merchant.StatusHidden, Location: locateNorthOfOrigin(1)},
	)
	return server.WithLocation(origin)
}

func TestFiltersSelectMerchants(t *testing.T) {
	t.Parallel()
	client := newDirectoryClient(t)

	for parameters, expected := range map[string][]string{
		"":                                {"Near", "Far", "Unlocated"},
		"city=sihanoukville":              {"Unlocated"},
		"categoryId=hot-pot":              {"Near"},
		"categoryId=food":                 {"Near", "Far"},
		"categoryId=unknown":              {},
		"areaIds=sen-sok&areaIds=ream":    {"Far", "Unlocated"},
		"categoryId=food&areaIds=sen-sok": {"Far"},
		"recommended=true":                {"Far"},
		"recommended=false":               {"Near", "Unlocated"},
		"joinedWithinDays=90":             {"Near", "Far"},
		"bounds=11.5,104.9,11.568,105":    {"Near"},
	} {
		assert.ElementsMatch(t, expected, listNames(t, client, parameters), parameters)
	}
}

func TestRadiusKeepsUnlocatedMerchantsLastInEverySort(t *testing.T) {
	t.Parallel()
	client := newDirectoryClient(t)

	for _, sort := range sorts {
		assert.Equal(t, []string{"Near", "Unlocated"}, listNames(t, client, "radiusKm=2&limit=1&sort="+sort), sort)
	}
}

func TestRadiusIsACircleInEverySort(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchants(t,
		merchant.Merchant{Name: "1.99 km east", Location: geo.Location{Lat: new(origin.Lat), Lng: new(origin.Lng + 0.0183)}},
		merchant.Merchant{Name: "2.02 km north-east", Location: geo.Location{Lat: new(origin.Lat + 0.013), Lng: new(origin.Lng + 0.013)}},
	)

	for _, sort := range sorts {
		assert.Equal(t, []string{"1.99 km east"}, listNames(t, server.WithLocation(origin), "radiusKm=2&sort="+sort), sort)
	}
}

func TestRecommendedFirstPrecedesDistance(t *testing.T) {
	t.Parallel()
	client := newDirectoryClient(t)

	assert.Equal(t, []string{"Far", "Near", "Unlocated"}, listNames(t, client, "sort=nearest&recommendedFirst=true&limit=1"))
}

func TestDistanceParametersRequireALocation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, path := range []string{"/merchants?sort=nearest", "/merchants/counts?radiusKm=1", "/merchants/markers?radiusKm=1"} {
		assert.Equal(t, &[]api.FieldViolation{{Field: "X-User-Location", Rule: "required"}}, server.Get(t, path).DecodeError(t).Details)
	}
}

func TestAreaCountsIgnoreOnlyTheAreaFilter(t *testing.T) {
	t.Parallel()
	client := newDirectoryClient(t)

	counts := getCounts(t, client, "categoryId=food&areaIds=sen-sok")

	assert.Equal(t, api.MerchantCounts{Total: 1, ByArea: map[string]int{"daun-penh": 1, "sen-sok": 1}}, counts)
}

func TestTotalIsTheLengthOfTheList(t *testing.T) {
	t.Parallel()
	client := newDirectoryClient(t)

	for _, parameters := range []string{"", "radiusKm=2", "query=金边", "query=near&radiusKm=1", "openNow=true"} {
		assert.Len(t, listNames(t, client, parameters), getCounts(t, client, parameters).Total, parameters)
	}
}

func TestCountsReportUnlocatedMerchants(t *testing.T) {
	t.Parallel()
	client := newDirectoryClient(t)

	for _, parameters := range []string{"", "radiusKm=2"} {
		assert.Equal(t, 1, getCounts(t, client, parameters).Unlocated, parameters)
	}
}
