package moderation_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/post"
)

func (f fixture) listUserIDs(t *testing.T, query string) []uuid.UUID {
	t.Helper()
	users := apitest.ListAllItems[api.UserRecord](t, f.moderator.Client, "/admin/users?"+query)
	return api.MapItems(users, func(user api.UserRecord) uuid.UUID { return user.ID })
}

func TestUserIsFoundByAnyIdentifier(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	member := f.SignInMember(t, apitest.WithPhone("+85512345678"), func(user *account.User) {
		user.Nickname, user.Email = "金边Amy", new("amy@example.com")
	})

	for _, text := range []string{"金边amy", "012 345 678", "345678", " AMY@example.com ", member.ID.String()} {
		assert.Equal(t, []uuid.UUID{member.ID}, f.listUserIDs(t, "query="+url.QueryEscape(text)), text)
	}
}

func TestUserSearchTreatsWildcardAsText(t *testing.T) {
	t.Parallel()

	assert.Empty(t, newFixture(t).listUserIDs(t, "query=%25"))
}

func TestAuthorRecordCountsPostsRejectionsAndReports(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createReport(t)
	f.moderator.RejectPost(t, f.submitGuide(t), "含有广告").RequireSuccess(t)
	f.moderator.RejectPost(t, f.submitGuide(t), "含有广告").RequireSuccess(t)

	author := f.moderator.GetModeratedPost(t, f.submitGuide(t).ID).Author

	assert.Equal(t, []int{1, 2, 1}, []int{author.PublishedPostCount, author.RejectionCount, author.ReportCount})
}

func TestUserPostsListsOneAuthorInEveryStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending, published := f.submitGuide(t), f.PublishPost(t, f.submitGuide(t))
	f.SubmitPost(t, f.SignInMember(t), post.Submission{})

	assert.ElementsMatch(t, []uuid.UUID{pending.ID, published.ID}, f.listPostIDs(t, "/admin/users/"+f.author.ID.String()+"/posts"))
}

func TestModeratorCannotBeSuspended(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.moderator.SuspendUser(t, f.SignInModerator(t).ID)

	assert.Equal(t, "cannot_suspend_staff", response.DecodeError(t).Code)
}

func TestSuspendingUnknownUserReturnsNotFound(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusNotFound, newFixture(t).moderator.SuspendUser(t, uuid.New()).StatusCode)
}

func TestAuthorRecordKeepsRejectionOfDeletedPost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rejected := f.submitGuide(t)
	f.moderator.RejectPost(t, rejected, "广告").RequireSuccess(t)

	f.author.Delete(t, "/me/posts/"+rejected.ID.String()).RequireSuccess(t)

	assert.Equal(t, 1, f.moderator.GetModeratedPost(t, f.submitGuide(t).ID).Author.RejectionCount)
}
