package search_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
	"jianlin/server/internal/modules/merchant"
)

const week = 7 * 24 * time.Hour

func getTerms(t *testing.T, client *apitest.Client, path string) []string {
	t.Helper()
	return apitest.DecodeJSON[api.SearchTerms](t, client.Get(t, path)).Items
}

func getTrendingTerms(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	return getTerms(t, server.Client, "/search/trending")
}

func newServerWithPinnedTerms(t *testing.T, terms ...string) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	server.SignInModerator(t).Put(t, "/admin/pinned-search-terms", api.SearchTerms{Items: append([]string{}, terms...)}).RequireSuccess(t)
	return server
}

func countSearches(t *testing.T, server *apitest.Server, queries ...string) {
	t.Helper()
	for _, query := range queries {
		server.Post(t, "/search/trending", api.CountSearchJSONBody{Query: query}).RequireSuccess(t)
	}
}

func countStoredTotals(t *testing.T, server *apitest.Server) (rowCount int64) {
	t.Helper()
	require.NoError(t, server.DB.Table("search_counts").Count(&rowCount).Error)
	return rowCount
}

func TestLaunchContentPinsTerms(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Contains(t, getTerms(t, server.SignInModerator(t).Client, "/admin/pinned-search-terms"), "签证代办")
}

func TestPinnedTermsAreTrimmedAndDistinct(t *testing.T) {
	t.Parallel()
	server := newServerWithPinnedTerms(t, " 火锅 ", "", "火鍋", "KTV")

	assert.Equal(t, []string{"火锅", "KTV"}, getTrendingTerms(t, server))
}

func TestMigrateKeepsTheEditorsPinnedTerms(t *testing.T) {
	t.Parallel()
	server := newServerWithPinnedTerms(t, "春节")

	require.NoError(t, app.Migrate(t.Context(), server.DB))

	assert.Equal(t, []string{"春节"}, getTrendingTerms(t, server))
}

func TestMostSearchedNamesFollowThePinnedTermsInTheirPublishedSpelling(t *testing.T) {
	t.Parallel()
	server := newServerWithPinnedTerms(t, "春节")
	server.CreateMerchant(t, merchant.Merchant{Name: "Lotus Spa"})

	countSearches(t, server, "海鮮", "lotus spa", "LOTUS  SPA!")

	assert.Equal(t, []string{"春节", "Lotus Spa", "海鲜"}, getTrendingTerms(t, server))
}

func TestTextThatIsNoPublishedNameIsNeverStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchant(t, merchant.Merchant{Name: "Lotus Spa"})

	countSearches(t, server, "lotus", "加微信 12345", "", "👍")

	assert.Zero(t, countStoredTotals(t, server))
}

func TestHiddenMerchantLeavesTheTrendingList(t *testing.T) {
	t.Parallel()
	server := newServerWithPinnedTerms(t)
	searched := server.CreateMerchant(t, merchant.Merchant{Name: "Lotus Spa"})
	countSearches(t, server, "Lotus Spa")

	searched.Status = merchant.StatusHidden
	require.NoError(t, merchant.Save(t.Context(), server.DB, searched))

	assert.Empty(t, getTrendingTerms(t, server))
}

func TestTermLeavesTheTrendingListAfterAWeek(t *testing.T) {
	t.Parallel()
	server := newServerWithPinnedTerms(t)
	countSearches(t, server, "海鲜")

	server.Clock.Advance(week)

	assert.Empty(t, getTrendingTerms(t, server))
}

func TestOnlyExpiredCountsAreDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	countSearches(t, server, "海鲜")
	server.Clock.Advance(week)
	countSearches(t, server, "ktv酒吧")

	require.NoError(t, server.Services.Search.DeleteExpiredCounts(t.Context()))

	assert.EqualValues(t, 1, countStoredTotals(t, server))
}
