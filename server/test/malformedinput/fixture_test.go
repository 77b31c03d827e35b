package malformedinput_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/content"
	"jianlin/server/dev/fakes"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
	"jianlin/server/internal/integrations/partnerfeed"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
)

// fixture is a server with rows of each kind, and a caller who may use every operation.
type fixture struct {
	generator
	server *apitest.Server
	caller *apitest.Member
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		listings := []partnerfeed.Listing{apitest.BuildFeedListing("一房"), apitest.BuildFeedListing("两房")}
		dependencies.PartnerFeed = &fakes.FakePartnerFeed{Listings: listings}
	})
	caller := server.SignInModerator(t)
	require.NoError(t, server.DB.Exec("UPDATE devices SET reauthenticated_at = ?", server.Clock.Now()).Error)
	existingIDs := api.MapItems(createRows(t, server, caller), func(id uuid.UUID) any { return id.String() })
	return fixture{server: server, caller: caller, generator: generator{existingIDs: existingIDs, validValues: map[string]any{
		"X-User-Location": "11.55,104.92",
		"areaId":          "daun-penh",
		"bounds":          "11,104,12,105",
		"categoryId":      "hot-pot",
		"close":           "22:00",
		"code":            "123456",
		"email":           "member@example.com",
		"guideId":         content.DeriveID("guide:customs").String(),
		"lat":             11.55,
		"limit":           1.0,
		"lng":             104.92,
		"open":            "09:00",
		"phone":           "012 345 678",
		"phones":          []any{"012 345 678"},
		"imageIds":        []any{caller.UploadImage(t).ID.String()},
		"sort":            "nearest",
		"targetType":      "merchant",
		"url":             "https://example.com/",
		"version":         2.0,
	}}}
}

func createRows(t *testing.T, server *apitest.Server, caller *apitest.Member) []uuid.UUID {
	t.Helper()
	_, err := server.Services.ListingSync.SyncListings(t.Context())
	require.NoError(t, err)
	located := merchant.Merchant{Location: geo.NewLocation(&api.Coordinates{Lat: 11.55, Lng: 104.92})}
	merchants := server.CreateMerchants(t, located, located, merchant.Merchant{OwnerID: &caller.ID})
	otherMember := server.SignInMember(t)
	guide := server.PublishGuide(t, otherMember, api.GuideInput{})
	server.Post(t, "/reports", apitest.BuildPostReport(guide.ID, api.ReportReasonSpam)).RequireSuccess(t)

	return []uuid.UUID{
		merchants[0].ID,
		merchants[2].ID,
		otherMember.ID,
		guide.ID,
		server.PublishComment(t, caller, guide.ID, "谢谢分享").ID,
		caller.SubmitListing(t, apitest.BuildListingInput()).ID,
		apitest.DecodeJSON[api.PostState](t, caller.Put(t, "/me/classifieds/"+uuid.NewString(), apitest.BuildClassifiedInput())).ID,
		server.FindAgencyListing(t, "一房").Summary.ID,
		caller.ListOpenReports(t)[0].ID,
		caller.UploadImage(t).ID,
		content.DeriveID("guide:customs"),
		content.DeriveID("attraction:angkor-wat"),
		content.DeriveID("website:e-visa"),
	}
}
