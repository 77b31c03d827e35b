package moderation_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/guide"
	"jianlin/server/internal/modules/post"
)

type fixture struct {
	*apitest.Server
	author    *apitest.Member
	moderator *apitest.Member
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	return fixture{Server: server, author: server.SignInMember(t), moderator: server.SignInModerator(t)}
}

func (f fixture) submitGuide(t *testing.T) api.PostState {
	t.Helper()
	return f.SubmitPost(t, f.author, post.Submission{Title: "续签经验", Body: "原文"})
}

func (f fixture) listPostIDs(t *testing.T, path string) []uuid.UUID {
	t.Helper()
	posts := apitest.ListAllItems[api.ModeratedPost](t, f.moderator.Client, path)
	return api.MapItems(posts, func(item api.ModeratedPost) uuid.UUID { return item.State.ID })
}

func TestQueueListsPendingPostsOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	older := f.submitGuide(t)
	f.PublishPost(t, f.submitGuide(t))
	f.Clock.Advance(time.Minute)
	newer := f.submitGuide(t)

	assert.Equal(t, []uuid.UUID{older.ID, newer.ID}, f.listPostIDs(t, "/admin/moderation/queue?limit=1"))
}

func TestQueueFiltersByKind(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitGuide(t)
	classified := f.SubmitPost(t, f.author, post.Submission{Kind: post.KindClassified})

	assert.Equal(t, []uuid.UUID{classified.ID}, f.listPostIDs(t, "/admin/moderation/queue?kind=classified"))
}

func TestModeratorSeesEachImageOnceUnderItsField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	imageIDs := f.author.UploadImages(t, 2)
	state := f.SubmitPost(t, f.author, post.Submission{ImageIDs: imageIDs, Fields: []post.Field{{Label: "门头照", ImageIDs: imageIDs[1:]}}})

	content := f.moderator.GetModeratedPost(t, state.ID).Content

	getID := func(image api.Image) uuid.UUID { return image.ID }
	assert.Equal(t, imageIDs[:1], api.MapItems(content.Images, getID))
	assert.Equal(t, imageIDs[1:], api.MapItems(*content.Fields[0].Images, getID))
}

func TestSummaryCountsPendingPostsAndOpenReports(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitGuide(t)
	published := f.PublishPost(t, f.submitGuide(t))
	f.reportPost(t, published, api.ReportReasonSpam)
	f.reportPost(t, published, api.ReportReasonMinorSafety)

	summary := apitest.DecodeJSON[api.ModerationSummary](t, f.moderator.Get(t, "/admin/moderation/summary"))

	require.Len(t, summary.PendingCounts, 1)
	assert.Equal(t, api.PostKindGuide, summary.PendingCounts[0].Kind)
	assert.Equal(t, []int{1, 2, 1}, []int{summary.PendingCounts[0].Count, summary.OpenReportCount, summary.UrgentReportCount})
}

func TestRejectionReasonReachesAuthor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.moderator.RejectPost(t, f.submitGuide(t), " 含有广告 ").RequireSuccess(t)

	notifications := f.author.ListNotifications(t)
	require.Len(t, notifications, 1)
	assert.Equal(t, api.ModerationResultRejected, notifications[0].Result)
	assert.Equal(t, "含有广告", notifications[0].Reason)
	assert.Equal(t, new("含有广告"), f.author.ListMyPosts(t)[0].State.RejectionReason)
}

func TestRejectionWithBlankReasonIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.moderator.RejectPost(t, f.submitGuide(t), "  ")

	assert.Equal(t, http.StatusBadRequest, response.StatusCode)
}

func TestDecisionOnStaleRevisionReturnsConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	seen := f.submitGuide(t)
	f.SubmitPost(t, f.author, post.Submission{ID: seen.ID, Body: "改成广告"})

	response := f.moderator.ApprovePost(t, seen)

	assert.Equal(t, http.StatusConflict, response.StatusCode)
	assert.Empty(t, f.author.ListNotifications(t))
}

func TestConcurrentDecisionsSendOneNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	state, secondModerator := f.submitGuide(t), f.SignInModerator(t)

	var statusCodes [2]int
	var decisions sync.WaitGroup
	decisions.Go(func() { statusCodes[0] = f.moderator.ApprovePost(t, state).StatusCode })
	decisions.Go(func() { statusCodes[1] = secondModerator.RejectPost(t, state, "含有广告").StatusCode })
	decisions.Wait()

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, statusCodes)
	assert.Len(t, f.author.ListNotifications(t), 1)
}

func TestDecisionOutsideTransitionTableIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending, published, rejected := f.submitGuide(t), f.PublishPost(t, f.submitGuide(t)), f.submitGuide(t)
	f.moderator.RejectPost(t, rejected, "含有广告").RequireSuccess(t)

	for description, response := range map[string]apitest.Response{
		"remove pending":    f.moderator.RemovePost(t, pending, "含有广告"),
		"approve published": f.moderator.ApprovePost(t, published),
		"reject published":  f.moderator.RejectPost(t, published, "含有广告"),
		"approve rejected":  f.moderator.ApprovePost(t, rejected),
	} {
		assert.Equal(t, "invalid_transition", response.DecodeError(t).Code, description)
	}
}

func TestAuditLogListsDecisionsNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	state := f.submitGuide(t)
	f.moderator.ApprovePost(t, state).RequireSuccess(t)
	f.moderator.RemovePost(t, state, "信息已失效").RequireSuccess(t)

	entries := apitest.ListAllItems[api.AuditEntry](t, f.moderator.Client, "/admin/audit-entries?limit=1&targetId="+state.ID.String())

	require.Len(t, entries, 2)
	assert.Equal(t, []string{"post.remove", "post.approve"}, []string{entries[0].Action, entries[1].Action})
	assert.Equal(t, "信息已失效", entries[0].Summary)
	assert.Equal(t, &api.PostAuthor{ID: f.moderator.ID, Nickname: f.moderator.Nickname}, entries[0].Actor)
}

func TestDecisionOnPostDeletedAndRecreatedReturnsConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	seen := f.submitGuide(t)
	f.author.Delete(t, "/me/posts/"+seen.ID.String()).RequireSuccess(t)
	f.SubmitPost(t, f.author, post.Submission{ID: seen.ID, Body: "改成广告"})

	response := f.moderator.ApprovePost(t, seen)

	assert.Equal(t, http.StatusConflict, response.StatusCode)
}

func TestEditorialGuideCanBeRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	state := f.GetGuide(t, guide.DeriveLaunchID("visa-extension")).State

	f.moderator.RemovePost(t, state, "内容过时").RequireSuccess(t)

	assert.Equal(t, http.StatusNotFound, f.Get(t, "/guides/"+state.ID.String()).StatusCode)
}
