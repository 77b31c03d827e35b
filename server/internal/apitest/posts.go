package apitest

import (
	"cmp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/identity"
)

// TrySubmitPost submits through the post service, without a content module. ID defaults to a new one, Kind to a guide.
func (s *Server) TrySubmitPost(t testing.TB, author *Member, submission post.Submission) (api.PostState, error) {
	t.Helper()
	user, err := s.Services.Account.AuthenticateToken(t.Context(), author.Token)
	require.NoError(t, err)
	submission.ID = cmp.Or(submission.ID, uuid.New())
	submission.Kind = cmp.Or(submission.Kind, post.KindGuide)
	submitted, err := s.Services.Post.Submit(identity.WithUser(t.Context(), user), submission)
	return s.Services.Post.MapState(submitted), err
}

// SubmitPost is TrySubmitPost for a submission that must succeed.
func (s *Server) SubmitPost(t testing.TB, author *Member, submission post.Submission) api.PostState {
	t.Helper()
	state, err := s.TrySubmitPost(t, author, submission)
	require.NoError(t, err)
	return state
}

// PublishPost has a new moderator approve the post, and returns its new state.
func (s *Server) PublishPost(t testing.TB, state api.PostState) api.PostState {
	t.Helper()
	moderator := s.SignInModerator(t)
	moderator.ApprovePost(t, state).RequireSuccess(t)
	return moderator.GetModeratedPost(t, state.ID).State
}

// GetModeratedPost returns a post as the moderator sees it.
func (m *Member) GetModeratedPost(t testing.TB, id uuid.UUID) api.ModeratedPost {
	t.Helper()
	return DecodeJSON[api.ModeratedPost](t, m.Get(t, "/admin/posts/"+id.String()))
}

// ApprovePost approves the revision in state.
func (m *Member) ApprovePost(t testing.TB, state api.PostState) Response {
	t.Helper()
	return m.Post(t, "/admin/posts/"+state.ID.String()+"/approve", api.PostApproval{Revision: state.Revision})
}

// RejectPost rejects the revision in state.
func (m *Member) RejectPost(t testing.TB, state api.PostState, reason string) Response {
	t.Helper()
	return m.Post(t, "/admin/posts/"+state.ID.String()+"/reject", api.PostRejection{Revision: state.Revision, Reason: reason})
}

// RemovePost takes down the revision in state.
func (m *Member) RemovePost(t testing.TB, state api.PostState, reason string) Response {
	t.Helper()
	return m.Post(t, "/admin/posts/"+state.ID.String()+"/remove", api.PostRejection{Revision: state.Revision, Reason: reason})
}

// SuspendUser suspends a user.
func (m *Member) SuspendUser(t testing.TB, userID uuid.UUID) Response {
	t.Helper()
	return m.Put(t, "/admin/users/"+userID.String()+"/suspension", api.SuspendUserJSONRequestBody{Reason: "发布诈骗信息"})
}

// BlockUser hides a user's content from the member.
func (m *Member) BlockUser(t testing.TB, userID uuid.UUID) {
	t.Helper()
	m.Put(t, "/me/blocks/"+userID.String(), nil).RequireSuccess(t)
}

// ListMyPosts returns the member's posts, last submitted first.
func (m *Member) ListMyPosts(t testing.TB) []api.MyPost {
	t.Helper()
	return ListAllItems[api.MyPost](t, m.Client, "/me/posts")
}

// ListNotifications returns the member's notifications, newest first.
func (m *Member) ListNotifications(t testing.TB) []api.Notification {
	t.Helper()
	return ListAllItems[api.Notification](t, m.Client, "/me/notifications")
}

// BuildPostReport returns a report of the post from a new installation.
func BuildPostReport(postID uuid.UUID, reason api.ReportReason) api.ReportInput {
	return api.ReportInput{InstallationID: uuid.New(), TargetType: api.ReportTargetTypePost, TargetID: postID, Reason: reason}
}

// ListOpenReports returns the open reports in the order in which moderators see them.
func (m *Member) ListOpenReports(t testing.TB) []api.Report {
	t.Helper()
	return ListAllItems[api.Report](t, m.Client, "/admin/reports")
}

// ResolveReport resolves a report.
func (m *Member) ResolveReport(t testing.TB, id uuid.UUID, resolution api.ReportResolution) Response {
	t.Helper()
	return m.Post(t, "/admin/reports/"+id.String()+"/resolve", api.ReportDecision{Resolution: resolution, Reason: new("举报属实")})
}
