package nickname_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/post"
)

func submitNickname(t *testing.T, member *apitest.Member, nickname string) apitest.Response {
	t.Helper()
	return member.Put(t, "/me/nickname-change", api.SubmitNicknameChangeJSONRequestBody{Nickname: nickname})
}

func getOpenChange(t *testing.T, member *apitest.Member) *api.NicknameChange {
	t.Helper()
	return apitest.DecodeJSON[api.NicknameStatus](t, member.Get(t, "/me/nickname-change")).Change
}

func TestPendingNicknameLeavesAccountUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)

	submitNickname(t, member, "金边小满").RequireSuccess(t)

	assert.Equal(t, member.Nickname, member.GetAccount(t).Nickname)
}

func TestApprovalAppliesNicknameChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	change := apitest.DecodeJSON[api.NicknameChange](t, submitNickname(t, member, " 金边小满 "))

	server.PublishPost(t, change.State)

	assert.Equal(t, "金边小满", member.GetAccount(t).Nickname)
}

func TestApprovalClosesNicknameChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	change := apitest.DecodeJSON[api.NicknameChange](t, submitNickname(t, member, "金边小满"))

	server.PublishPost(t, change.State)

	assert.Nil(t, getOpenChange(t, member))
}

func TestRejectedNicknameShowsReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	change := apitest.DecodeJSON[api.NicknameChange](t, submitNickname(t, member, "柬邻客服"))

	server.SignInModerator(t).RejectPost(t, change.State, "不能冒充官方").RequireSuccess(t)

	assert.Equal(t, new("不能冒充官方"), getOpenChange(t, member).State.RejectionReason)
}

func TestSecondNicknameReplacesPendingOne(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInMember(t)
	first := apitest.DecodeJSON[api.NicknameChange](t, submitNickname(t, member, "金边小满"))

	submitNickname(t, member, "西港小满").RequireSuccess(t)

	change := getOpenChange(t, member)
	assert.Equal(t, first.State.ID, change.State.ID)
	assert.Equal(t, "西港小满", change.Nickname)
}

func TestInvalidNicknameIsRefused(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInMember(t)

	for _, nickname := range []string{"满", "   ", strings.Repeat("满", 17), "小\n满", "小\u202E满"} {
		assert.Equal(t, http.StatusBadRequest, submitNickname(t, member, nickname).StatusCode, nickname)
	}
}

// Concurrent requests each find no open change, and so each submits under a new id.
func TestSecondOpenChangeUnderANewIDIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	submitNickname(t, member, "金边小满").RequireSuccess(t)

	_, err := server.TrySubmitPost(t, member, post.Submission{Kind: post.KindNickname, Title: "金边小满"})

	assert.ErrorContains(t, err, "already has a post of this kind")
}
