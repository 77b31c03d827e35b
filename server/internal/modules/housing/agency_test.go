package housing_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/dev/fakes"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
	"jianlin/server/internal/integrations/partnerfeed"
	"jianlin/server/internal/platform/geo"
)

type feedRow = partnerfeed.Listing

func newServerWithListings(t *testing.T, rows ...feedRow) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.PartnerFeed = &fakes.FakePartnerFeed{Listings: rows}
	})
	require.NoError(t, server.Services.ListingSync.SyncIfDue(t.Context()))
	return server
}

func buildPricedRow(title string, priceUSD float64) feedRow {
	return apitest.BuildFeedListing(title, func(row *feedRow) { row.PriceUSD = priceUSD })
}

func buildLocatedRow(title string, lat, lng float64) feedRow {
	return apitest.BuildFeedListing(title, func(row *feedRow) { row.Lat, row.Lng = lat, lng })
}

// buildRentRows returns comparable rentals titled and priced 100, 200, and so on.
func buildRentRows(count int) []feedRow {
	rows := make([]feedRow, count)
	for index := range rows {
		price := 100 * (index + 1)
		rows[index] = buildPricedRow(fmt.Sprint(price), float64(price))
	}
	return rows
}

func TestFiltersSelectAgencyListings(t *testing.T) {
	t.Parallel()
	server := newServerWithListings(t,
		apitest.BuildFeedListing("studio", func(row *feedRow) { row.Bedrooms, row.PriceUSD, row.Area = new(0), 300, "toul-kork" }),
		apitest.BuildFeedListing("villa", func(row *feedRow) { row.Bedrooms, row.PriceUSD, row.Type = new(6), 2000, "villa" }),
		apitest.BuildFeedListing("sale", func(row *feedRow) { row.Deal, row.PriceUSD, row.Area = "sale", 90000, "sen-sok" }),
		apitest.BuildFeedListing("coast", func(row *feedRow) { row.City, row.Area, row.Tags = "西港", "四区", []string{"海景"} }),
		apitest.BuildFeedListing("negotiable", func(row *feedRow) { row.PriceUSD, row.BuildingName = 0, "榕庭公馆" }),
	)

	for filter, expected := range map[string][]string{
		"deal=sale":                         {"sale"},
		"propertyType=villa":                {"villa"},
		"city=sihanoukville":                {"coast"},
		"areaIds=toul-kork&areaIds=sen-sok": {"studio", "sale"},
		"maxPriceUsd=500":                   {"studio", "coast"},
		"minPriceUsd=500&maxPriceUsd=2000":  {"coast", "villa"},
		"bedrooms=0":                        {"studio"},
		"bedrooms=0&bedrooms=4":             {"studio", "villa"},
		"bedrooms=4&propertyType=apartment": {},
		"query=西港海景":                        {"coast"},
		"query=rongting":                    {"negotiable"},
	} {
		assert.ElementsMatch(t, expected, server.ListListingTitles(t, "source=agency&"+filter), filter)
	}
}

func TestNewestSortFollowsThePartnersUpdateTime(t *testing.T) {
	t.Parallel()
	server := newServerWithListings(t,
		apitest.BuildFeedListing("older", func(row *feedRow) { row.UpdatedAt = "2025-06-01T12:00:00+07:00" }),
		apitest.BuildFeedListing("newer", func(row *feedRow) { row.UpdatedAt = "2025-06-01T06:00:00Z" }),
	)

	assert.Equal(t, []string{"newer", "older"}, server.ListListingTitles(t, "source=agency&limit=1"))
}

func TestNegotiablePriceSortsLastInBothDirections(t *testing.T) {
	t.Parallel()
	server := newServerWithListings(t, buildPricedRow("negotiable", 0), buildPricedRow("high", 900), buildPricedRow("low", 300))

	assert.Equal(t, []string{"low", "high", "negotiable"}, server.ListListingTitles(t, "source=agency&sort=price_ascending&limit=1"))
	assert.Equal(t, []string{"high", "low", "negotiable"}, server.ListListingTitles(t, "source=agency&sort=price_descending&limit=1"))
}

func TestNearestSortPutsUnlocatedListingsLast(t *testing.T) {
	t.Parallel()
	server := newServerWithListings(t, buildLocatedRow("unlocated", 0, 0), buildLocatedRow("far", 11.6, 104.9), buildLocatedRow("near", 11.551, 104.92))

	titles := server.WithLocation(geo.Point{Lat: 11.55, Lng: 104.92}).ListListingTitles(t, "source=agency&sort=nearest&limit=1")

	assert.Equal(t, []string{"near", "far", "unlocated"}, titles)
}

func TestNearestSortRequiresAPosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, http.StatusBadRequest, server.Get(t, "/housing/listings?source=agency&sort=nearest").StatusCode)
}

func TestListingsWithEqualSortKeysEachAppearOnce(t *testing.T) {
	t.Parallel()
	var rows []feedRow
	var expected []string
	for index := range 45 {
		rows = append(rows, buildLocatedRow(fmt.Sprint(index), 11.55, 104.92))
		expected = append(expected, fmt.Sprint(index))
	}
	client := newServerWithListings(t, rows...).WithLocation(geo.Point{Lat: 11.5, Lng: 104.9})

	for _, sort := range []string{"newest", "price_ascending", "price_descending", "nearest"} {
		assert.ElementsMatch(t, expected, client.ListListingTitles(t, "source=agency&sort="+sort), sort)
	}
}

func TestCountsGroupMatchingListingsByArea(t *testing.T) {
	t.Parallel()
	otherArea := apitest.BuildFeedListing("other", func(row *feedRow) { row.Area = "toul-kork" })
	server := newServerWithListings(t, append(buildRentRows(3), otherArea)...)

	counts := apitest.DecodeJSON[api.ListingCounts](t, server.Get(t, "/housing/listings/counts?source=agency&minPriceUsd=200"))

	assert.Equal(t, map[string]int{"boeng-keng-kang": 2, "toul-kork": 1}, counts.ByArea)
}

func TestMarkersPinALoneListingAndClusterABuilding(t *testing.T) {
	t.Parallel()
	server := newServerWithListings(t, buildLocatedRow("alone", 11.6, 104.8), buildLocatedRow("a", 11.55, 104.92), buildLocatedRow("b", 11.55, 104.92))

	markers := apitest.DecodeJSON[api.ListingMarkers](t, server.Get(t, "/housing/listings/markers?deal=rent"))

	require.Len(t, markers.Listings, 1)
	require.Len(t, markers.Clusters, 1)
	assert.Equal(t, new(500), markers.Listings[0].Property.PriceUsd)
	assert.Equal(t, 2, markers.Clusters[0].Count)
}

func TestRentReferenceCombinesAgencyAndPersonalRents(t *testing.T) {
	t.Parallel()
	server := newServerWithListings(t, buildRentRows(9)...)
	publishListing(t, server, func(input *api.UserListingInput) { input.Property.PriceUsd = new(1000) })

	actual := server.FindAgencyListing(t, "100").RentReference

	assert.Equal(t, &api.RentReference{ListingCount: 10, LowerQuartileUsd: 325, MedianUsd: 550, UpperQuartileUsd: 775}, actual)
}

func TestRentReferenceIsHiddenBelowTenComparableRents(t *testing.T) {
	t.Parallel()
	server := newServerWithListings(t, append(buildRentRows(9),
		buildPricedRow("negotiable", 0),
		apitest.BuildFeedListing("sale", func(row *feedRow) { row.Deal = "sale" }),
		apitest.BuildFeedListing("other area", func(row *feedRow) { row.Area = "toul-kork" }),
		apitest.BuildFeedListing("two bedrooms", func(row *feedRow) { row.Bedrooms = new(2) }),
	)...)
	publishListing(t, server, func(input *api.UserListingInput) { input.IsWanted = true })
	server.SignInMember(t).SubmitListing(t, apitest.BuildListingInput())

	assert.Nil(t, server.FindAgencyListing(t, "100").RentReference)
}

func TestHiddenListingStaysHiddenAfterASync(t *testing.T) {
	t.Parallel()
	server := newServerWithListings(t, buildRentRows(2)...)
	moderator := server.SignInModerator(t)
	id := server.FindAgencyListing(t, "100").Summary.ID.String()

	moderator.Put(t, "/admin/housing/hidden-listings/"+id, nil).RequireSuccess(t)
	moderator.Post(t, "/admin/housing/sync-runs", nil).RequireSuccess(t)

	assert.Equal(t, []string{"200"}, server.ListListingTitles(t, "source=agency"))
	assert.Equal(t, http.StatusNotFound, server.Get(t, "/housing/agency-listings/"+id).StatusCode)
}

func TestRestoredListingIsShownAgain(t *testing.T) {
	t.Parallel()
	server := newServerWithListings(t, buildRentRows(1)...)
	moderator := server.SignInModerator(t)
	moderator.Put(t, "/admin/housing/hidden-listings/"+server.FindAgencyListing(t, "100").Summary.ID.String(), nil).RequireSuccess(t)
	hidden := apitest.ListAllItems[api.HiddenListing](t, moderator.Client, "/admin/housing/hidden-listings")

	moderator.Delete(t, "/admin/housing/hidden-listings/"+hidden[0].ID.String()).RequireSuccess(t)

	assert.Equal(t, []string{"100"}, server.ListListingTitles(t, "source=agency"))
}
