package policy_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/post"
)

func publishVersion(t *testing.T, server *apitest.Server, version int) apitest.Response {
	t.Helper()
	publication := api.PolicyPublication{Version: version, Agreement: "新协议", PrivacyPolicy: "新政策", ChangeSummary: "更新了保存期限"}
	return server.SignInModerator(t).Post(t, "/admin/policy-versions", publication)
}

func submitGuide(t *testing.T, server *apitest.Server, member *apitest.Member) error {
	t.Helper()
	_, err := server.TrySubmitPost(t, member, post.Submission{Kind: post.KindGuide, Title: "签证延期经验"})
	return err
}

func TestVisitorReadsLaunchPolicy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	policy := apitest.DecodeJSON[api.Policy](t, server.Get(t, "/policy"))

	assert.Equal(t, 1, policy.Version)
	assert.Contains(t, policy.Agreement, "年满 18 周岁")
	assert.Contains(t, policy.PrivacyPolicy, "位置信息")
}

func TestUpdateRefusesPosting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)

	publishVersion(t, server, 2).RequireSuccess(t)

	assert.False(t, member.GetAccount(t).PolicyAccepted)
	assert.ErrorContains(t, submitGuide(t, server, member), "policy")
}

func TestAcceptanceOnOneDeviceAllowsPostingOnAll(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	otherDevice := server.SignInDevice(t, member.ID)
	publishVersion(t, server, 2).RequireSuccess(t)

	member.Put(t, "/me/policy-acceptance", api.PolicyAcceptance{Version: 2}).RequireSuccess(t)

	assert.NoError(t, submitGuide(t, server, otherDevice))
}

func TestUpdateLeavesBrowsingSignOutAndDeletionWorking(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	otherDevice := server.SignInDevice(t, member.ID)

	publishVersion(t, server, 2).RequireSuccess(t)

	member.Get(t, "/merchants").RequireSuccess(t)
	otherDevice.Delete(t, "/me/session").RequireSuccess(t)
	member.Post(t, "/me/deletion", api.DeletionRequest{Confirmation: "确认删除账号"}).RequireSuccess(t)
}

func TestOnlyLatestVersionCanBeAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	publishVersion(t, server, 2).RequireSuccess(t)

	for _, version := range []int{1, 3} {
		response := member.Put(t, "/me/policy-acceptance", api.PolicyAcceptance{Version: version})

		assert.Equal(t, "stale_policy_version", response.DecodeError(t).Code)
	}
}

func TestRetriedPublicationReturnsThePublishedVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	publishVersion(t, server, 2).RequireSuccess(t)
	expected := apitest.DecodeJSON[api.Policy](t, server.Get(t, "/policy"))
	server.Clock.Advance(time.Minute)

	assert.Equal(t, expected, apitest.DecodeJSON[api.Policy](t, publishVersion(t, server, 2)))
}

func TestOtherTextUnderAPublishedNumberIsRefused(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "stale_version", publishVersion(t, apitest.NewServer(t), 1).DecodeError(t).Code)
}

func TestPublicationThatSkipsANumberIsRefused(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "stale_policy_version", publishVersion(t, apitest.NewServer(t), 3).DecodeError(t).Code)
}
