package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/post"
)

func (f fixture) reportPost(t *testing.T, state api.PostState, reason api.ReportReason) {
	t.Helper()
	f.Post(t, "/reports", apitest.BuildPostReport(state.ID, reason)).RequireSuccess(t)
}

// createReport returns a published post and the id of its only report.
func (f fixture) createReport(t *testing.T) (api.PostState, uuid.UUID) {
	t.Helper()
	state := f.PublishPost(t, f.submitGuide(t))
	f.reportPost(t, state, api.ReportReasonFraud)
	return state, f.moderator.ListOpenReports(t)[0].ID
}

func TestMinorSafetyAndViolenceReportsComeFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	state := f.PublishPost(t, f.submitGuide(t))
	for _, reason := range []api.ReportReason{"spam", "violent_threat", "fraud", "minor_safety"} {
		f.reportPost(t, state, reason)
	}

	reports := apitest.ListAllItems[api.Report](t, f.moderator.Client, "/admin/reports?limit=1")

	actual := api.MapItems(reports, func(report api.Report) api.ReportReason { return report.Reason })
	assert.Equal(t, []api.ReportReason{"violent_threat", "minor_safety", "spam", "fraud"}, actual)
}

func TestDismissalKeepsPostAndItsOtherReports(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	state, reportID := f.createReport(t)
	f.reportPost(t, state, api.ReportReasonSpam)

	f.moderator.ResolveReport(t, reportID, api.ReportResolutionDismissed).RequireSuccess(t)

	assert.Len(t, f.moderator.ListOpenReports(t), 1)
	assert.Equal(t, api.PostStatusPublished, f.author.ListMyPosts(t)[0].State.Status)
}

func TestRemovalTakesPostDownAndClosesAllItsReports(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	state, reportID := f.createReport(t)
	f.reportPost(t, state, api.ReportReasonSpam)

	f.moderator.ResolveReport(t, reportID, api.ReportResolutionRemoved).RequireSuccess(t)

	assert.Empty(t, f.moderator.ListOpenReports(t))
	assert.Equal(t, api.ModerationResultRemoved, f.author.ListNotifications(t)[0].Result)
}

func TestRemovalOfPostEditedSinceReportNeedsItsNewRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	state, reportID := f.createReport(t)
	edited := f.SubmitPost(t, f.author, post.Submission{ID: state.ID, Body: "已修改"})
	decision := api.ReportDecision{Resolution: api.ReportResolutionRemoved, Reason: new("举报属实"), Revision: &edited.Revision}

	assert.Equal(t, "stale_revision", f.moderator.ResolveReport(t, reportID, api.ReportResolutionRemoved).DecodeError(t).Code)
	assert.Equal(t, http.StatusNoContent, f.moderator.Post(t, "/admin/reports/"+reportID.String()+"/resolve", decision).StatusCode)
}

func TestPosterCanBeSuspendedAfterDeletingReportedPost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	state, reportID := f.createReport(t)
	f.author.Delete(t, "/me/posts/"+state.ID.String()).RequireSuccess(t)

	f.moderator.ResolveReport(t, reportID, api.ReportResolutionSuspended).RequireSuccess(t)

	assert.Equal(t, []uuid.UUID{f.author.ID}, f.listUserIDs(t, "suspended=true"))
}

func TestReportCannotBeResolvedTwice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, reportID := f.createReport(t)
	f.moderator.ResolveReport(t, reportID, api.ReportResolutionDismissed).RequireSuccess(t)

	response := f.moderator.ResolveReport(t, reportID, api.ReportResolutionRemoved)

	assert.Equal(t, "report_already_resolved", response.DecodeError(t).Code)
}

func TestReportIsErased180DaysAfterResolution(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, reportID := f.createReport(t)
	f.moderator.ResolveReport(t, reportID, api.ReportResolutionDismissed).RequireSuccess(t)
	listResolvedAfter := func(delay time.Duration) []api.Report {
		f.Clock.Advance(delay)
		require.NoError(t, f.Services.Report.EraseResolvedReports(t.Context()))
		return apitest.ListAllItems[api.Report](t, f.SignInModerator(t).Client, "/admin/reports?resolved=true")
	}

	assert.Len(t, listResolvedAfter(180*24*time.Hour), 1)
	assert.Empty(t, listResolvedAfter(time.Second))
}

func TestReportOfUserIgnoresPostWithTheSameID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SubmitPost(t, f.author, post.Submission{ID: f.author.ID})
	input := apitest.BuildPostReport(f.author.ID, api.ReportReasonFraud)
	input.TargetType = api.ReportTargetTypeUser

	f.Post(t, "/reports", input).RequireSuccess(t)

	assert.Nil(t, f.moderator.ListOpenReports(t)[0].CurrentPost)
}
