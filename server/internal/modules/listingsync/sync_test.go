package listingsync_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
	"jianlin/server/internal/integrations/partnerfeed"
)

const (
	syncRunsPath = "/admin/housing/sync-runs"
	feedToken    = "partner-token"
)

type feedRow = partnerfeed.Listing

// fixture is a server whose partner is a local HTTP feed. The feed's cursor is the index of a page.
type fixture struct {
	*apitest.Server
	moderator *apitest.Member
	pages     atomic.Pointer[[]http.HandlerFunc]
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{}
	partner := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "Bearer "+feedToken, request.Header.Get("Authorization"))
		pageIndex, _ := strconv.Atoi(request.URL.Query().Get("cursor"))
		(*f.pages.Load())[pageIndex](writer, request)
	}))
	t.Cleanup(partner.Close)
	feed, err := partnerfeed.NewClient(partner.URL+"/listings?key=secret-key", feedToken)
	require.NoError(t, err)
	f.Server = apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.PartnerFeed = feed })
	f.moderator = f.SignInModerator(t)
	return f
}

func (f *fixture) syncPages(t *testing.T, pages ...http.HandlerFunc) api.ListingSyncRun {
	t.Helper()
	f.pages.Store(&pages)
	return apitest.DecodeJSON[api.ListingSyncRun](t, f.moderator.Post(t, syncRunsPath, nil))
}

func (f *fixture) syncRows(t *testing.T, rows ...any) api.ListingSyncRun {
	t.Helper()
	return f.syncPages(t, servePage(len(rows), "", rows...))
}

func (f *fixture) listRuns(t *testing.T) []api.ListingSyncRun {
	t.Helper()
	return apitest.DecodeJSON[api.ListingSyncRuns](t, f.moderator.Get(t, syncRunsPath)).Items
}

func servePage(total int, nextCursor string, rows ...any) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		_ = json.NewEncoder(writer).Encode(map[string]any{"items": rows, "total": total, "nextCursor": api.OmitZero(nextCursor)})
	}
}

func serveText(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = writer.Write([]byte(body))
	}
}

var buildRow = apitest.BuildFeedListing

func TestSyncReadsEveryPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.syncPages(t, servePage(3, "1", buildRow("a"), buildRow("b")), servePage(3, "", buildRow("c")))

	assert.ElementsMatch(t, []string{"a", "b", "c"}, f.ListListingTitles(t, "source=agency"))
}

func TestCompleteRunCreatesUpdatesAndWithdrawsByExternalID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncRows(t, buildRow("same"), buildRow("edited"), buildRow("missing"))

	run := f.syncRows(t, buildRow("same"), buildRow("edited", func(row *feedRow) { row.Title = "new title" }), buildRow("added"))

	assert.ElementsMatch(t, []string{"same", "new title", "added"}, f.ListListingTitles(t, "source=agency"))
	assert.Equal(t, []int{1, 1, 1, 1}, []int{run.CreatedCount, run.UpdatedCount, run.UnchangedCount, run.WithdrawnCount})
}

func TestListingKeepsItsIDWhenItReturns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncRows(t, buildRow("a"))
	expected := f.FindAgencyListing(t, "a").Summary.ID
	f.syncRows(t, buildRow("b"))

	f.syncRows(t, buildRow("a"))

	assert.Equal(t, expected, f.FindAgencyListing(t, "a").Summary.ID)
}

func TestFailedRunChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncRows(t, buildRow("a"), buildRow("b"))
	firstPage := servePage(4, "1", buildRow("a", func(row *feedRow) { row.Title = "edited" }), buildRow("added"))
	dropConnection := func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }
	testCases := map[string]struct {
		pages        []http.HandlerFunc
		expectedCode api.ListingSyncFailureCode
	}{
		"server error midway": {[]http.HandlerFunc{firstPage, serveText(http.StatusBadGateway, "")}, "feed_error"},
		"dropped connection":  {[]http.HandlerFunc{firstPage, dropConnection}, "feed_error"},
		"cut-off JSON":        {[]http.HandlerFunc{firstPage, serveText(http.StatusOK, `{"total":4,"items":[{`)}, "feed_error"},
		"early last page":     {[]http.HandlerFunc{firstPage, servePage(4, "", buildRow("c"))}, "feed_truncated"},
		"changed total":       {[]http.HandlerFunc{firstPage, servePage(3, "", buildRow("c"))}, "feed_truncated"},
		"endless cursor":      {[]http.HandlerFunc{firstPage, firstPage}, "feed_truncated"},
		"no rows":             {[]http.HandlerFunc{servePage(0, "")}, "feed_empty"},
		"only invalid rows":   {[]http.HandlerFunc{servePage(1, "", map[string]any{"id": "a"})}, "feed_empty"},
	}

	for name, testCase := range testCases {
		run := f.syncPages(t, testCase.pages...)

		require.NotNil(t, run.Failure, name)
		assert.Equal(t, testCase.expectedCode, run.Failure.Code, name)
		assert.NotContains(t, run.Failure.Message, "secret-key", name)
		assert.ElementsMatch(t, []string{"a", "b"}, f.ListListingTitles(t, "source=agency"), name)
	}
}

func TestInvalidRowIsSkippedAndReported(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for field, row := range map[string]any{
		"items":      "text",
		"externalId": buildRow("valid"),
		"deal":       buildRow("bad", func(row *feedRow) { row.Deal = "lease" }),
		"type":       buildRow("bad", func(row *feedRow) { row.Type = "castle" }),
		"title":      buildRow("bad", func(row *feedRow) { row.Title = " " }),
		"city":       buildRow("bad", func(row *feedRow) { row.City = "曼谷\x00" }),
		"area":       buildRow("bad", func(row *feedRow) { row.Area = "sangkat-4" }),
		"priceUsd":   buildRow("bad", func(row *feedRow) { row.PriceUSD = -1 }),
		"lat":        buildRow("bad", func(row *feedRow) { row.Lat, row.Lng = 104.92, 11.55 }),
		"photos":     buildRow("bad", func(row *feedRow) { row.Photos = []partnerfeed.Photo{{URL: "http://example.com/a.jpg"}} }),
		"agentPhone": buildRow("bad", func(row *feedRow) { row.AgentPhone = "012 345" }),
		"updatedAt":  buildRow("bad", func(row *feedRow) { row.UpdatedAt = "yesterday" }),
		"bedrooms":   map[string]any{"externalId": "bad", "bedrooms": "two"},
	} {
		run := f.syncRows(t, buildRow("valid"), row)

		require.Len(t, run.SkippedRows, 1, field)
		assert.Equal(t, field, run.SkippedRows[0].Field)
		assert.Equal(t, 2, run.SkippedRows[0].RowNumber, field)
		assert.Equal(t, []string{"valid"}, f.ListListingTitles(t, "source=agency"), field)
	}
}

func TestSkippedRowKeepsItsLastValidVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncRows(t, buildRow("a"), buildRow("b"))

	f.syncRows(t, buildRow("a"), map[string]any{"bedrooms": "two", "externalId": "b"})

	assert.ElementsMatch(t, []string{"a", "b"}, f.ListListingTitles(t, "source=agency"))
}

func TestLooselyWrittenRowEqualsACleanOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncRows(t, buildRow("a"))
	expected := f.FindAgencyListing(t, "a")

	run := f.syncRows(t, buildRow(" a\x00 ", func(row *feedRow) {
		row.Deal, row.City, row.Area, row.PriceUSD = "Rent", "金邊", "ＢＫＫ 1", 499.99
		row.AgentPhone, row.Tags = "+855 (0)12 345 678 / 097 234 5678", []string{" "}
	}))

	assert.Equal(t, 1, run.UpdatedCount)
	assert.Equal(t, expected, f.FindAgencyListing(t, "a"))
}

func TestFutureUpdateTimeBecomesThePresent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.syncRows(t, buildRow("a", func(row *feedRow) { row.UpdatedAt = "2999-01-01T00:00:00Z" }))

	assert.WithinDuration(t, f.Clock.Now(), f.FindAgencyListing(t, "a").Summary.UpdatedAt, 0)
}

func TestSecondSyncIsRefusedWhileOneRuns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secondResult := make(chan error, 1)

	f.syncPages(t, func(writer http.ResponseWriter, request *http.Request) {
		_, err := f.Services.ListingSync.SyncOnRequest(t.Context())
		secondResult <- err
		servePage(1, "", buildRow("a"))(writer, request)
	})

	assert.ErrorContains(t, <-secondResult, "already running")
}

func TestScheduledSyncRunsAnHourAfterTheLastCompleteRun(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.syncRows(t, buildRow("a"))

	var runCounts []int
	for range 2 {
		f.Clock.Advance(30 * time.Minute)
		require.NoError(t, f.Services.ListingSync.SyncIfDue(t.Context()))
		runCounts = append(runCounts, len(f.listRuns(t)))
	}

	assert.Equal(t, []int{1, 2}, runCounts)
}

func TestSyncWithoutAPartnerReportsItselfUnavailable(t *testing.T) {
	t.Parallel()
	moderator := apitest.NewServer(t).SignInModerator(t)

	assert.Equal(t, "partner_feed_unavailable", moderator.Post(t, syncRunsPath, nil).DecodeError(t).Code)
}

func TestSyncLocksNoListingWhileItWaitsForThePartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	lockResult := make(chan error, 1)

	f.syncPages(t, servePage(2, "1", buildRow("a")), func(writer http.ResponseWriter, request *http.Request) {
		lockResult <- f.DB.Transaction(func(tx *gorm.DB) error { return tx.Exec("LOCK TABLE agency_listings NOWAIT").Error })
		servePage(2, "", buildRow("b"))(writer, request)
	})

	assert.NoError(t, <-lockResult)
}
