package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

const (
	newPhone = "+8613800000000"
	newEmail = "new@example.com"
)

func signInReauthenticatedMember(t *testing.T, server *apitest.Server) *apitest.Member {
	t.Helper()
	member := server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))
	member.Post(t, "/me/reauthentication", api.Reauthentication{Password: new(memberPassword)}).RequireSuccess(t)
	return member
}

func bindNewPhone(t *testing.T, server *apitest.Server, member *apitest.Member) apitest.Response {
	t.Helper()
	return member.Put(t, "/me/phone", api.PhoneBinding{Phone: newPhone, Code: server.RequestSMSCode(t, newPhone)})
}

func bindNewEmail(t *testing.T, server *apitest.Server, member *apitest.Member) {
	t.Helper()
	member.Post(t, "/me/email-bindings", api.EmailBinding{Email: newEmail, Password: new(memberPassword)}).RequireSuccess(t)
	require.Contains(t, submitPassword(t, server, server.GetLatestMessage(t, newEmail).Link, memberPassword), "邮箱验证成功")
}

func changePassword(t *testing.T, member *apitest.Member) apitest.Response {
	t.Helper()
	return member.Put(t, "/me/password", api.PasswordChange{Password: otherPassword})
}

func TestCredentialChangesRequireReauthentication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))

	responses := []apitest.Response{
		bindNewPhone(t, server, member),
		member.Post(t, "/me/email-bindings", api.EmailBinding{Email: newEmail}),
		changePassword(t, member),
	}

	for _, response := range responses {
		assert.Equal(t, "reauthentication_required", response.DecodeError(t).Code)
	}
}

func TestWrongProofIsRefusedWithoutSigningOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword), apitest.WithPhone(memberPhone))
	codeOfOtherPhone := server.RequestSMSCode(t, newPhone)

	for _, proof := range []api.Reauthentication{{Password: new(otherPassword)}, {Code: &codeOfOtherPhone}, {}} {
		assert.Equal(t, http.StatusBadRequest, member.Post(t, "/me/reauthentication", proof).StatusCode)
	}
}

func TestReauthenticationLastsTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := signInReauthenticatedMember(t, server)

	server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, "reauthentication_required", changePassword(t, member).DecodeError(t).Code)
}

func TestReauthenticationCoversOneDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherDevice := server.SignInDevice(t, signInReauthenticatedMember(t, server).ID)

	assert.Equal(t, "reauthentication_required", changePassword(t, otherDevice).DecodeError(t).Code)
}

func TestBindPhoneAddsNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := signInReauthenticatedMember(t, server)

	bindNewPhone(t, server, member).RequireSuccess(t)

	assert.Equal(t, new(newPhone), member.GetAccount(t).Phone)
}

func TestBindPhoneOfAnotherAccountIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInMember(t, apitest.WithPhone(newPhone))

	response := bindNewPhone(t, server, signInReauthenticatedMember(t, server))

	assert.Equal(t, "phone_taken", response.DecodeError(t).Code)
}

func TestPhoneAccountAddsEmailAndPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithPhone(memberPhone))
	proof := api.Reauthentication{Code: new(server.RequestSMSCode(t, memberPhone))}
	member.Post(t, "/me/reauthentication", proof).RequireSuccess(t)

	bindNewEmail(t, server, member)

	session := apitest.DecodeJSON[api.Session](t, server.SignInWithEmail(t, newEmail, memberPassword))
	assert.Equal(t, member.ID, session.Account.ID)
}

func TestEmailStaysUntilNewAddressIsVerified(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := signInReauthenticatedMember(t, server)

	member.Post(t, "/me/email-bindings", api.EmailBinding{Email: newEmail}).RequireSuccess(t)

	assert.Equal(t, new(memberEmail), member.GetAccount(t).Email)
}

func TestEmailChangeWithdrawsResetLinkInOldMailbox(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := signInReauthenticatedMember(t, server)
	resetLink := requestResetLink(t, server)

	bindNewEmail(t, server, member)

	assert.Contains(t, submitPassword(t, server, resetLink, otherPassword), "链接已失效")
}

func TestResetWithdrawsPendingEmailChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := signInReauthenticatedMember(t, server)
	member.Post(t, "/me/email-bindings", api.EmailBinding{Email: newEmail}).RequireSuccess(t)

	submitPassword(t, server, requestResetLink(t, server), otherPassword)

	assert.Contains(t, submitPassword(t, server, server.GetLatestMessage(t, newEmail).Link, memberPassword), "链接已失效")
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	changePassword(t, signInReauthenticatedMember(t, server)).RequireSuccess(t)

	assert.True(t, canSignIn(t, server, memberEmail, otherPassword))
}

func TestChangePasswordSignsOutOtherDevices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := signInReauthenticatedMember(t, server)
	otherDevice := server.SignInDevice(t, member.ID)

	changePassword(t, member).RequireSuccess(t)

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, otherDevice.Client))
	assert.Equal(t, http.StatusOK, getAccountStatus(t, member.Client))
}
