package attraction_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/content"
	"jianlin/server/internal/apitest"
)

func listNames(t *testing.T, server *apitest.Server, parameters string) []string {
	t.Helper()
	return getNames(apitest.ListAllItems[api.AttractionSummary](t, server.Client, "/attractions?"+parameters))
}

func getNames(summaries []api.AttractionSummary) []string {
	return api.MapItems(summaries, func(summary api.AttractionSummary) string { return summary.Name })
}

func getAttraction(t *testing.T, server *apitest.Server, id uuid.UUID) api.Attraction {
	t.Helper()
	return apitest.DecodeJSON[api.Attraction](t, server.Get(t, "/attractions/"+id.String()))
}

func TestEveryLaunchAttractionHasIntroTransportAndTips(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	summaries := apitest.ListAllItems[api.AttractionSummary](t, server.Client, "/attractions")

	require.NotEmpty(t, summaries)
	for _, summary := range summaries {
		details := getAttraction(t, server, summary.ID).Details
		assert.NotEmpty(t, details.Intro, summary.Name)
		assert.NotEmpty(t, details.Transport, summary.Name)
		assert.NotEmpty(t, details.Tips, summary.Name)
	}
}

func TestNoTwoLaunchAttractionsShareADrawnCover(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	namesByCover := map[string][]string{}
	for _, summary := range apitest.ListAllItems[api.AttractionSummary](t, server.Client, "/attractions") {
		cover := string(summary.Scene) + " " + string(summary.Lighting)
		namesByCover[cover] = append(namesByCover[cover], summary.Name)
	}

	for cover, names := range namesByCover {
		assert.Len(t, names, 1, cover)
	}
}

func TestCityFiltersPartitionTheList(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	var actual []string
	for _, city := range []string{"phnom-penh", "siem-reap", "sihanoukville", "kampot", "battambang"} {
		names := listNames(t, server, "city="+city)
		require.NotEmpty(t, names, city)
		actual = append(actual, names...)
	}

	assert.ElementsMatch(t, listNames(t, server, ""), actual)
}

func TestSearchMatchesAcrossCities(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := listNames(t, server, "query=博物馆")

	assert.Subset(t, actual, []string{"柬埔寨国家博物馆", "吴哥国家博物馆", "马德望省博物馆"})
}

func TestSearchPutsTheNamedAttractionFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for query, expected := range map[string]string{
		"大皇宫": "金边王宫", "吳哥窟": "吴哥窟", "wugeku": "吴哥窟", " koh rong ": "高龙岛", "វត្តភ្នំ": "塔山寺", "银殿": "银殿", "暹粒 博物馆": "吴哥国家博物馆",
	} {
		names := listNames(t, server, "query="+url.QueryEscape(query))

		require.NotEmpty(t, names, query)
		assert.Equal(t, expected, names[0], query)
	}
}

func TestSearchResultsDoNotDependOnThePageSize(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, listNames(t, server, "query=吴哥&limit=50"), listNames(t, server, "query=吴哥&limit=3"))
}

func TestDetailOmitsUnknownFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := getAttraction(t, server, content.DeriveID("attraction:bokor"))

	assert.Nil(t, actual.Details.Hours)
	assert.Nil(t, actual.Details.Ticket)
	assert.Nil(t, actual.Location)
	assert.Nil(t, actual.Rating)
}

func TestDetailOfUnknownIDReturnsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, http.StatusNotFound, server.Get(t, "/attractions/"+uuid.NewString()).StatusCode)
}

func TestMarkersSeparateAttractionsWithoutCoordinates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	markers := apitest.DecodeJSON[api.AttractionMarkers](t, server.Get(t, "/attractions/markers?city=sihanoukville"))

	assert.Equal(t, []string{"高龙岛", "奥特斯海滩", "高龙撒冷岛", "双狮转盘"}, getNames(markers.Located))
	assert.Equal(t, []string{"独立海滩", "奥彻迭海滩"}, getNames(markers.Unlocated))
}

func TestRatingCountsOnlyPublishedReviews(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := content.DeriveID("attraction:angkor-wat")
	review := api.ReviewInput{TargetType: api.ReviewTargetTypeAttraction, TargetID: id, Stars: 4, Text: "日出值得早起"}
	server.PublishReview(t, server.SignInMember(t), review)
	server.SignInMember(t).SubmitReview(t, review).RequireSuccess(t)

	assert.Equal(t, &api.Rating{Average: 4, Count: 1}, getAttraction(t, server, id).Rating)
}

func TestMainSearchFindsAttractions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	matches := server.SearchContent(t, "竹火车")

	expected := api.ContentMatch{Type: api.ContentTypeAttraction, ID: content.DeriveID("attraction:bamboo-train"), Title: "竹火车"}
	assert.Contains(t, matches, expected)
}
