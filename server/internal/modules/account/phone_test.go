package account_test

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
	"jianlin/server/internal/integrations/sms"
)

type failingSMSSender struct{}

func (failingSMSSender) Send(context.Context, sms.Message) error { return context.DeadlineExceeded }

func sendCode(t *testing.T, server *apitest.Server, phone string) apitest.Response {
	t.Helper()
	return server.Post(t, "/auth/sms-codes", api.SmsCodeRequest{Phone: phone})
}

func buildWrongCode(code string) string {
	if code == "000000" {
		return "111111"
	}
	return "000000"
}

func buildPhone(index int) string {
	return fmt.Sprintf("+85512345%03d", index)
}

func TestPhoneSignInCreatesMemberWhoAcceptedPolicy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSMSCode(t, memberPhone)

	session := apitest.DecodeJSON[api.Session](t, server.SignInWithPhone(t, memberPhone, code))

	assert.Equal(t, new(memberPhone), session.Account.Phone)
	assert.Equal(t, api.AccountRoleMember, session.Account.Role)
	assert.True(t, session.Account.PolicyAccepted)
	assert.Equal(t, http.StatusOK, getAccountStatus(t, server.WithToken(session.Token)))
}

func TestEveryNotationOfNumberReachesOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithPhone(memberPhone))

	for _, notation := range []string{"012 345 678", "+855 012 345 678", "+855 (0)12 345 678", "０１２３４５６７８", "0085512345678"} {
		sendCode(t, server, notation).RequireSuccess(t)
		response := server.SignInWithPhone(t, notation, server.GetLatestMessage(t, memberPhone).Code)

		assert.Equal(t, member.ID, apitest.DecodeJSON[api.Session](t, response).Account.ID, notation)
		server.Clock.Advance(time.Minute)
	}
}

func TestPhoneSignInRequiresBothConfirmations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := api.PhoneSignIn{Phone: memberPhone, Code: server.RequestSMSCode(t, memberPhone), Device: apitest.BuildDevice()}

	for _, consent := range []api.SignUpConsent{{AgeConfirmed: true}, {PolicyAccepted: true}} {
		request.Consent = consent

		assert.Equal(t, "consent_required", server.Post(t, "/auth/phone-sessions", request).DecodeError(t).Code)
	}
}

func TestCodeIsNotStoredInClear(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSMSCode(t, memberPhone)

	var storedCode string
	require.NoError(t, server.DB.Raw("SELECT encode(code_hash, 'escape') FROM sms_codes").Scan(&storedCode).Error)

	require.NotEmpty(t, storedCode)
	assert.NotContains(t, storedCode, code)
}

func TestCodeIsAcceptedOnceAmongConcurrentAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSMSCode(t, memberPhone)

	var successCount atomic.Int32
	var attempts sync.WaitGroup
	for range 4 {
		attempts.Go(func() {
			if _, err := server.Services.Account.VerifySMSCode(t.Context(), memberPhone, code); err == nil {
				successCount.Add(1)
			}
		})
	}
	attempts.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSMSCode(t, memberPhone)

	server.Clock.Advance(5 * time.Minute)

	assert.Equal(t, "invalid_sms_code", server.SignInWithPhone(t, memberPhone, code).DecodeError(t).Code)
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSMSCode(t, memberPhone)
	for range 4 {
		server.SignInWithPhone(t, memberPhone, buildWrongCode(code))
	}

	assert.Equal(t, http.StatusOK, server.SignInWithPhone(t, memberPhone, code).StatusCode)
}

func TestResendKeepsFailureCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstCode := server.RequestSMSCode(t, memberPhone)
	for range 5 {
		server.SignInWithPhone(t, memberPhone, buildWrongCode(firstCode))
	}
	server.Clock.Advance(time.Minute)

	response := server.SignInWithPhone(t, memberPhone, server.RequestSMSCode(t, memberPhone))

	assert.Equal(t, "sms_code_locked", response.DecodeError(t).Code)
}

func TestRepeatWithinOneMinuteSendsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sendCode(t, server, memberPhone).RequireSuccess(t)
	server.Clock.Advance(59 * time.Second)

	response := sendCode(t, server, "012 345 678")

	assert.Equal(t, "sms_resend_too_soon", response.DecodeError(t).Code)
	assert.Len(t, server.Inbox.ListMessages(""), 1)
}

func TestUnsuitableRecipientReceivesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expectedCodes := map[string]string{
		"+44 7400 123456": "sms_region_unsupported",
		"023 234 567":     "invalid_mobile_number",
		"012 345":         "invalid_mobile_number",
	}

	for phone, expected := range expectedCodes {
		assert.Equal(t, expected, sendCode(t, server, phone).DecodeError(t).Code, phone)
	}
	assert.Empty(t, server.Inbox.ListMessages(""))
}

func TestNumberReceivesTenCodesPerDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 10 {
		sendCode(t, server, memberPhone).RequireSuccess(t)
		server.Clock.Advance(time.Hour)
	}

	assert.Equal(t, "sms_daily_limit", sendCode(t, server, memberPhone).DecodeError(t).Code)
}

func TestAddressLimitCoversDistinctNumbers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Account.AddressHourlyLimit = 2 })

	for index := range 3 {
		sendCode(t, server, buildPhone(index))
	}

	assert.Len(t, server.Inbox.ListMessages(""), 2)
}

func TestDailyCapSurvivesRestart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Account.SMSDailyLimit = 3 })
	for index := range 3 {
		sendCode(t, server, buildPhone(index)).RequireSuccess(t)
	}
	restartedServices := app.NewServices(server.Dependencies)

	err := restartedServices.Account.SendSMSCode(t.Context(), memberPhone)

	require.ErrorContains(t, err, "sms_total is limited to 3")
	assert.Empty(t, server.Inbox.ListMessages(memberPhone))
}

func TestGatewayFailureAllowsImmediateRetry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Account.SMSSender = failingSMSSender{} })
	sendCode(t, server, memberPhone)

	assert.Equal(t, "sms_unavailable", sendCode(t, server, memberPhone).DecodeError(t).Code)
}

func TestServerWithoutGatewayOffersNoSMS(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Account.SMSSender = nil })

	options := apitest.DecodeJSON[api.SignInOptions](t, server.Get(t, "/auth/options"))

	assert.Empty(t, options.SmsRegions)
	assert.Equal(t, http.StatusServiceUnavailable, sendCode(t, server, memberPhone).StatusCode)
}
