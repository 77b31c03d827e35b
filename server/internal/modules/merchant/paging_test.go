package merchant_test

import (
	"cmp"
	"encoding/base64"
	"fmt"
	"math"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
)

var sorts = []string{"default", "newest", "nearest"}

// createTiedMerchants stores 45 merchants with one name and one joinedAt: 40 at one point, then 5 unlocated.
func createTiedMerchants(t *testing.T, server *apitest.Server) []uuid.UUID {
	t.Helper()
	located := slices.Repeat([]merchant.Merchant{{Location: locateNorthOfOrigin(1)}}, 40)
	return getMerchantIDs(server.CreateMerchants(t, append(located, make([]merchant.Merchant, 5)...)...))
}

func getMerchantIDs(merchants []*merchant.Merchant) []uuid.UUID {
	return api.MapItems(merchants, func(created *merchant.Merchant) uuid.UUID { return created.ID })
}

func getSummaryIDs(summaries []api.MerchantSummary) []uuid.UUID {
	return api.MapItems(summaries, func(summary api.MerchantSummary) uuid.UUID { return summary.ID })
}

func listIDs(t *testing.T, server *apitest.Server, parameters string) []uuid.UUID {
	t.Helper()
	return getSummaryIDs(apitest.ListAllItems[api.MerchantSummary](t, server.WithLocation(origin), "/merchants?"+parameters))
}

func TestTiedMerchantsAppearOnceDespiteAnInsertAfterTheFirstPage(t *testing.T) {
	t.Parallel()
	for _, parameters := range []string{"sort=default", "sort=newest", "sort=nearest", "query=ceshi", "query=ceshi&sort=nearest"} {
		t.Run(parameters, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			expected := createTiedMerchants(t, server)
			firstPage := apitest.DecodeJSON[api.MerchantPage](t, server.WithLocation(origin).Get(t, "/merchants?"+parameters))
			server.Clock.Advance(time.Second)

			server.CreateMerchant(t, merchant.Merchant{Recommended: true, Location: locateNorthOfOrigin(0.5)})
			laterIDs := listIDs(t, server, parameters+"&cursor="+*firstPage.NextCursor)

			assert.ElementsMatch(t, expected, append(getSummaryIDs(firstPage.Items), laterIDs...))
		})
	}
}

func TestUnlocatedMerchantsAreLastInTheNearestSort(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ids := createTiedMerchants(t, server)

	for _, parameters := range []string{"sort=nearest", "sort=nearest&query=ceshi", "sort=nearest&query=ceshi&radiusKm=2"} {
		assert.ElementsMatch(t, ids[40:], listIDs(t, server, parameters)[40:], parameters)
	}
}

func TestUnlocatedRecommendedMerchantFollowsTheLocatedOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateMerchants(t,
		merchant.Merchant{Recommended: true, Location: locateNorthOfOrigin(2)},
		merchant.Merchant{Location: locateNorthOfOrigin(1)},
		merchant.Merchant{Recommended: true},
	)

	assert.Equal(t, getMerchantIDs(expected), listIDs(t, server, "sort=nearest&recommendedFirst=true"))
}

func TestNearestSortOrdersACityThatTheUserIsNotIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.CreateMerchants(t,
		merchant.Merchant{AreaID: "svay-dangkum", Location: locateNorthOfOrigin(202)},
		merchant.Merchant{AreaID: "svay-dangkum", Location: locateNorthOfOrigin(201)},
		merchant.Merchant{AreaID: "daun-penh", Location: locateNorthOfOrigin(1)},
	)

	assert.Equal(t, []uuid.UUID{created[1].ID, created[0].ID}, listIDs(t, server, "sort=nearest&city=siem-reap&limit=1"))
}

func TestDefaultOrderFavoursWhatAChineseReaderCanUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateMerchants(t,
		merchant.Merchant{Name: "Recommended", Recommended: true},
		merchant.Merchant{Name: "蜀香居"},
		merchant.Merchant{Name: "With photo", Cover: &media.Image{ID: uuid.New()}},
		merchant.Merchant{Name: "With hours", Hours: parseHours(t, "09:00-22:00")},
		merchant.Merchant{Name: "With phone", Phones: []string{"+85512345678"}},
		merchant.Merchant{Name: "日本語センター"},
	)

	assert.Equal(t, getMerchantIDs(expected), listIDs(t, server, ""))
}

func TestNewestSortListsTheLatestMerchantFirst(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Earlier")
	server.Clock.Advance(time.Microsecond)
	server.CreateMerchant(t, merchant.Merchant{Name: "Later"})

	assert.Equal(t, []string{"Later", "Earlier"}, listNames(t, server.Client, "sort=newest&limit=1"))
}

func TestPageSizeNeverChangesAListOfRandomMerchants(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(2, 2))
	server := apitest.NewServer(t)
	server.CreateMerchants(t, generateMerchants(random, 50)...)

	for _, sort := range sorts {
		for _, filter := range []string{"", "query=火锅", "radiusKm=2", "query=火锅&radiusKm=2", "recommendedFirst=true", "areaIds=daun-penh"} {
			parameters := fmt.Sprintf("sort=%s&%s&limit=", sort, filter)
			singlePage := listIDs(t, server, parameters+"50")

			assert.Len(t, singlePage, getCounts(t, server.WithLocation(origin), filter).Total, parameters)
			assert.Equal(t, singlePage, listIDs(t, server, fmt.Sprint(parameters, 1+random.IntN(9))), parameters)
		}
	}
}

func TestNearestSortFollowsTheHaversineDistance(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(3, 3))
	server := apitest.NewServer(t)
	fields := make([]merchant.Merchant, 200)
	for index := range fields {
		fields[index].Location = geo.Location{Lat: new(10 + 4*random.Float64()), Lng: new(103 + 4*random.Float64())}
	}
	expected := server.CreateMerchants(t, fields...)
	slices.SortFunc(expected, func(first, second *merchant.Merchant) int {
		return cmp.Compare(computeHaversine(first.Location), computeHaversine(second.Location))
	})

	for _, parameters := range []string{"sort=nearest", "sort=nearest&query=ceshi"} {
		assert.Equal(t, getMerchantIDs(expected), listIDs(t, server, parameters), parameters)
	}
}

func FuzzForgedCursorNeverFails(f *testing.F) {
	id := uuid.New()
	for _, keys := range []string{`1`, `9223372036854775807`, `1e-320`, `1e999`, `null`, `"0000-01-01T00:00:00Z"`, `"\u0000"`} {
		f.Add(fmt.Sprintf(`{"s":0,"k":[%s,%q],"t":"0001-01-02T00:00:00Z"}`, keys, id))
	}
	f.Add(`{"s":9}`)
	server := newServerWithNames(f, "Lotus")

	f.Fuzz(func(t *testing.T, content string) {
		cursor := base64.RawURLEncoding.EncodeToString([]byte(content))
		for _, parameters := range []string{"openNow=true", "sort=newest&joinedWithinDays=3650", "sort=nearest", "query=lotus"} {
			response := server.WithLocation(origin).Get(t, "/merchants?"+parameters+"&cursor="+cursor)

			assert.Less(t, response.StatusCode, http.StatusInternalServerError, parameters)
		}
	})
}

// generateMerchants draws from few values, so that every sort key has ties.
func generateMerchants(random *rand.Rand, count int) []merchant.Merchant {
	merchants := make([]merchant.Merchant, count)
	for index := range merchants {
		merchants[index] = merchant.Merchant{
			Name:        []string{"火锅", "蜀香居火锅", "Lotus"}[random.IntN(3)],
			CategoryID:  []string{"hot-pot", "dental"}[random.IntN(2)],
			Recommended: random.IntN(4) == 0,
			JoinedAt:    buildLocalTime(time.Monday, random.IntN(3), 0),
		}
		if random.IntN(5) > 0 {
			merchants[index].Location = locateNorthOfOrigin(0.5 + float64(random.IntN(4)))
		}
	}
	return merchants
}

// computeHaversine returns the haversine of the angle between origin and location, which grows with the distance.
func computeHaversine(location geo.Location) float64 {
	const radiansPerDegree = math.Pi / 180
	latitudeSine := math.Sin((*location.Lat - origin.Lat) * radiansPerDegree / 2)
	longitudeSine := math.Sin((*location.Lng - origin.Lng) * radiansPerDegree / 2)
	cosineProduct := math.Cos(origin.Lat*radiansPerDegree) * math.Cos(*location.Lat*radiansPerDegree)
	return latitudeSine*latitudeSine + cosineProduct*longitudeSine*longitudeSine
}
