package merchant_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
)

func getMarkers(t *testing.T, server *apitest.Server, parameters string) api.MerchantMarkers {
	t.Helper()
	return apitest.DecodeJSON[api.MerchantMarkers](t, server.WithLocation(origin).Get(t, "/merchants/markers?"+parameters))
}

func TestAtMost150MarkersAccountForAWholeCity(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(4, 4))
	server := apitest.NewServer(t)
	merchants := make([]merchant.Merchant, 3000)
	for index := range merchants {
		merchants[index].Location = geo.Location{Lat: new(origin.Lat + random.NormFloat64()/50), Lng: new(origin.Lng + random.NormFloat64()/50)}
	}
	require.NoError(t, merchant.SaveProfiles(t.Context(), server.DB, api.MapItems(merchants, server.BuildMerchant)...))

	for _, parameters := range []string{"", "bounds=11.35,104.8,11.75,105.04", "bounds=-100,-200,100,200"} {
		markers := getMarkers(t, server, parameters)

		merchantCount := len(markers.Merchants)
		for _, cluster := range markers.Clusters {
			merchantCount += cluster.Count
		}
		assert.Equal(t, len(merchants), merchantCount, parameters)
		assert.LessOrEqual(t, len(markers.Merchants)+len(markers.Clusters), 150, parameters)
	}
}

func TestRadiusMarksOnlyTheMerchantsInsideIt(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Unlocated")
	server.CreateMerchants(t,
		merchant.Merchant{Name: "Near", Location: locateNorthOfOrigin(1.99)},
		merchant.Merchant{Name: "Far", Location: locateNorthOfOrigin(2.01)},
	)

	markers := getMarkers(t, server, "radiusKm=2")

	assert.Equal(t, []string{"Near"}, getNames(markers.Merchants))
	assert.Empty(t, markers.Clusters)
}

func TestClusterBoundsEncloseItsMerchants(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	south, north := locateNorthOfOrigin(1), locateNorthOfOrigin(1.01)
	server.CreateMerchants(t, merchant.Merchant{Location: south}, merchant.Merchant{Location: north})

	clusters := getMarkers(t, server, "bounds=11,104,12,105").Clusters

	require.Len(t, clusters, 1)
	assert.Equal(t, api.Bounds{South: *south.Lat, West: origin.Lng, North: *north.Lat, East: origin.Lng}, clusters[0].Bounds)
}

func TestNoMatchesGiveNoMarkers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, api.MerchantMarkers{Merchants: []api.MerchantSummary{}, Clusters: []api.Cluster{}}, getMarkers(t, server, ""))
}
