package account_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/account"
)

const otherPassword = "another password"

func requestVerificationLink(t *testing.T, server *apitest.Server, password string) string {
	t.Helper()
	server.SignUpWithEmail(t, memberEmail, password).RequireSuccess(t)
	return server.GetLatestMessage(t, memberEmail).Link
}

func requestResetLink(t *testing.T, server *apitest.Server) string {
	t.Helper()
	server.Post(t, "/auth/password-resets", api.PasswordResetRequest{Email: memberEmail}).RequireSuccess(t)
	return server.GetLatestMessage(t, memberEmail).Link
}

// submitPassword fills in the form of a mailed link and returns the resulting page.
func submitPassword(t *testing.T, server *apitest.Server, link, password string) string {
	t.Helper()
	return string(server.SubmitForm(t, link, url.Values{"password": {password}, "repeatedPassword": {password}}).Body)
}

func canSignIn(t *testing.T, server *apitest.Server, email, password string) bool {
	t.Helper()
	return server.SignInWithEmail(t, email, password).StatusCode == http.StatusOK
}

func TestVerifiedSignUpCanSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	link := requestVerificationLink(t, server, memberPassword)

	page := submitPassword(t, server, link, memberPassword)

	assert.Contains(t, page, "邮箱验证成功")
	assert.True(t, canSignIn(t, server, memberEmail, memberPassword))
}

func TestAddressOfDeletedAccountCanRegisterAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithEmail(t, memberEmail, "previous password"))
	member.Post(t, "/me/deletion", api.DeletionRequest{Confirmation: "确认删除账号"}).RequireSuccess(t)

	submitPassword(t, server, requestVerificationLink(t, server, memberPassword), memberPassword)

	assert.True(t, canSignIn(t, server, memberEmail, memberPassword))
}

func TestOpeningVerificationLinkDoesNotVerify(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	link := requestVerificationLink(t, server, memberPassword)

	server.SendJSON(t, http.MethodHead, link, nil).RequireSuccess(t)
	server.Get(t, link).RequireSuccess(t)

	assert.False(t, canSignIn(t, server, memberEmail, memberPassword))
	assert.Contains(t, submitPassword(t, server, link, memberPassword), "邮箱验证成功")
}

func TestSecondConfirmationSaysItIsDone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	link := requestVerificationLink(t, server, memberPassword)
	submitPassword(t, server, link, memberPassword)

	assert.Contains(t, submitPassword(t, server, link, memberPassword), "邮箱已经验证过了")
}

func TestVerificationLinkExpiresAfterOneDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	link := requestVerificationLink(t, server, memberPassword)

	server.Clock.Advance(24 * time.Hour)

	assert.Contains(t, submitPassword(t, server, link, memberPassword), "链接已失效")
}

func TestPasswordOfStrangersSignUpNeverWorks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ownLink := requestVerificationLink(t, server, memberPassword)
	strangerLink := requestVerificationLink(t, server, otherPassword)

	submitPassword(t, server, strangerLink, memberPassword)
	submitPassword(t, server, ownLink, memberPassword)

	assert.False(t, canSignIn(t, server, memberEmail, otherPassword))
	assert.True(t, canSignIn(t, server, memberEmail, memberPassword))
}

func TestSignUpWithRegisteredAddressIsRevealedOnlyByMail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))

	response := server.SignUpWithEmail(t, memberEmail, otherPassword)

	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.Equal(t, "这个邮箱已经有柬邻账号", server.GetLatestMessage(t, memberEmail).Subject)
}

func TestSignUpRequiresBothConfirmations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, consent := range []api.SignUpConsent{{AgeConfirmed: true}, {PolicyAccepted: true}} {
		response := server.Post(t, "/auth/sign-ups", api.EmailSignUp{Email: memberEmail, Password: memberPassword, Consent: consent})

		assert.Equal(t, "consent_required", response.DecodeError(t).Code)
	}
}

func TestSignUpRefusesPasswordOfWrongLength(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, password := range []string{"1234567", strings.Repeat("a", 73), strings.Repeat("密", 25)} {
		assert.Equal(t, "invalid_password_length", server.SignUpWithEmail(t, memberEmail, password).DecodeError(t).Code)
	}
}

func TestAddressReceivesFiveMailsPerHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 6 {
		server.SignUpWithEmail(t, memberEmail, memberPassword)
	}

	assert.Len(t, server.ListMessages(t, memberEmail), 5)
}

func TestNormalizeEmailAcceptsChineseKeyboardInput(t *testing.T) {
	t.Parallel()
	for _, input := range []string{" Member@Example.COM ", "ｍｅｍｂｅｒ＠example。com"} {
		actual, err := account.NormalizeEmail(input)

		require.NoError(t, err)
		assert.Equal(t, memberEmail, actual)
	}
}

func TestNormalizeEmailRefusesMalformedAddress(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"", "member", "member@example", "a@b.com, c@d.com", "a@b.com\r\nBcc: c@d.com", "A <a@b.com>"} {
		_, err := account.NormalizeEmail(input)

		assert.Error(t, err, input)
	}
}

func TestWrongPasswordAndUnknownAddressGetSameRefusal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))

	for _, email := range []string{memberEmail, "unknown@example.com"} {
		response := server.SignInWithEmail(t, email, otherPassword)

		assert.Equal(t, http.StatusBadRequest, response.StatusCode)
		assert.Equal(t, "invalid_credentials", response.DecodeError(t).Code)
	}
}

func TestSignInComparesBeyondBcryptLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	longestPassword := strings.Repeat("a", 72)
	server.SignInMember(t, apitest.WithEmail(t, memberEmail, longestPassword))

	assert.False(t, canSignIn(t, server, memberEmail, longestPassword+"b"))
}

func TestTenWrongPasswordsLockSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))

	for range 10 {
		server.SignInWithEmail(t, memberEmail, otherPassword)
	}

	assert.Equal(t, "password_locked", server.SignInWithEmail(t, memberEmail, memberPassword).DecodeError(t).Code)
}

func TestResetReplacesPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))

	submitPassword(t, server, requestResetLink(t, server), otherPassword)

	assert.True(t, canSignIn(t, server, memberEmail, otherPassword))
	assert.False(t, canSignIn(t, server, memberEmail, memberPassword))
}

func TestResetSignsOutEveryDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))
	otherDevice := server.SignInDevice(t, member.ID)

	submitPassword(t, server, requestResetLink(t, server), otherPassword)

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, member.Client))
	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, otherDevice.Client))
}

func TestResetLinkWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))
	link := requestResetLink(t, server)
	submitPassword(t, server, link, otherPassword)

	page := submitPassword(t, server, link, "a third password")

	assert.Contains(t, page, "密码已经重置过了")
	assert.True(t, canSignIn(t, server, memberEmail, otherPassword))
}

func TestRefusedNewPasswordKeepsResetLinkUsable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))
	link := requestResetLink(t, server)

	require.Contains(t, submitPassword(t, server, link, "short"), "密码需要 8 到 72 位")

	assert.Contains(t, submitPassword(t, server, link, otherPassword), "密码已重置")
}

func TestResetForUnknownAddressSucceedsWithoutMail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Post(t, "/auth/password-resets", api.PasswordResetRequest{Email: memberEmail})

	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.Empty(t, server.ListMessages(t, ""))
}

func TestCleanupJobErasesAbandonedSignUps(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestVerificationLink(t, server, memberPassword)
	server.RequestSMSCode(t, memberPhone)
	server.Clock.Advance(24 * time.Hour)

	require.NoError(t, server.Services.Account.DeleteExpiredRecords(t.Context()))

	for _, table := range []string{"email_tokens", "sms_codes", "rate_limit_counters"} {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}
