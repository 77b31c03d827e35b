package account_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
	"jianlin/server/internal/integrations/mail"
	"jianlin/server/internal/platform/database"
)

const (
	waitTimeout  = 10 * time.Second
	pollInterval = 20 * time.Millisecond
)

var errTemporaryRefusal = &smtp.SMTPError{Code: 451}

type senderFunc func(ctx context.Context, message mail.Message) error

func (send senderFunc) Send(ctx context.Context, message mail.Message) error {
	return send(ctx, message)
}

// startServerWithSender returns a server whose inbox records every attempt, after which send decides its result.
func startServerWithSender(t *testing.T, send senderFunc) *apitest.Server {
	t.Helper()
	return apitest.NewServer(t, func(dependencies *app.Dependencies) {
		inboxSender := dependencies.Account.MailSender
		dependencies.Account.MailSender = senderFunc(func(ctx context.Context, message mail.Message) error {
			return errors.Join(inboxSender.Send(ctx, message), send(ctx, message))
		})
	})
}

func startServerWithSendError(t *testing.T, sendErr error) *apitest.Server {
	t.Helper()
	return startServerWithSender(t, func(context.Context, mail.Message) error { return sendErr })
}

// startServerWithStalledAttempt returns a server that polls for mail, and whose first attempt, a sign-up of
// memberEmail, blocks until the test ends.
func startServerWithStalledAttempt(t *testing.T) *apitest.Server {
	t.Helper()
	stalled := make(chan struct{})
	server := startServerWithSender(t, func(context.Context, mail.Message) error {
		select {
		case <-stalled:
		default:
			close(stalled)
			<-t.Context().Done()
		}
		return nil
	})
	var delivery sync.WaitGroup
	delivery.Go(func() {
		assert.NoError(t, server.Services.Account.RunMailDelivery(t.Context(), server.Dependencies.Logger))
	})
	t.Cleanup(delivery.Wait)
	server.SignUpWithEmail(t, memberEmail, memberPassword).RequireSuccess(t)
	<-stalled
	return server
}

func countAttemptsAfter(t *testing.T, server *apitest.Server, delay time.Duration) int {
	t.Helper()
	server.Clock.Advance(delay)
	return len(server.ListMessages(t, memberEmail))
}

// dumpEmailTokens returns each row of email_tokens as text.
func dumpEmailTokens(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	var rows []string
	require.NoError(t, server.DB.Raw("SELECT email_tokens::text FROM email_tokens").Scan(&rows).Error)
	return rows
}

func TestAcceptedMailIsNotSentAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestVerificationLink(t, server, memberPassword)

	assert.Equal(t, 1, countAttemptsAfter(t, server, time.Hour))
}

func TestTemporaryFailureIsRetriedAfterFiveSeconds(t *testing.T) {
	t.Parallel()
	for _, sendErr := range []error{errTemporaryRefusal, context.DeadlineExceeded} {
		server := startServerWithSendError(t, sendErr)
		requestVerificationLink(t, server, memberPassword)

		assert.Equal(t, 1, countAttemptsAfter(t, server, 4*time.Second), sendErr)
		assert.Equal(t, 2, countAttemptsAfter(t, server, time.Second), sendErr)
	}
}

func TestRefusedRecipientIsNotRetried(t *testing.T) {
	t.Parallel()
	server := startServerWithSendError(t, mail.ErrRecipientRefused)
	requestVerificationLink(t, server, memberPassword)

	assert.Equal(t, 1, countAttemptsAfter(t, server, time.Hour))
}

func TestResetMailGetsAtMostTenAttempts(t *testing.T) {
	t.Parallel()
	server := startServerWithSendError(t, errTemporaryRefusal)
	server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))
	requestResetLink(t, server)

	for range 120 {
		server.Clock.Advance(time.Minute)
		server.DeliverDueMail(t)
	}

	assert.Len(t, server.ListMessages(t, memberEmail), 10)
}

func TestMailOfExpiredLinkIsNotSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignUpWithEmail(t, memberEmail, memberPassword).RequireSuccess(t)

	assert.Zero(t, countAttemptsAfter(t, server, 24*time.Hour))
}

func TestMailOfUsedLinkIsNotRetried(t *testing.T) {
	t.Parallel()
	server := startServerWithSendError(t, context.DeadlineExceeded)

	submitPassword(t, server, requestVerificationLink(t, server, memberPassword), memberPassword)

	assert.Equal(t, 1, countAttemptsAfter(t, server, time.Hour))
}

func TestRetryKeepsLinkOfEarlierAttemptUsable(t *testing.T) {
	t.Parallel()
	server := startServerWithSendError(t, context.DeadlineExceeded)
	firstLink := requestVerificationLink(t, server, memberPassword)

	require.Equal(t, 2, countAttemptsAfter(t, server, time.Minute))

	assert.Contains(t, submitPassword(t, server, firstLink, memberPassword), "邮箱验证成功")
}

func TestConcurrentWorkersSendEachMailOnce(t *testing.T) {
	t.Parallel()
	const mailCount = 12
	server := apitest.NewServer(t)
	for index := range mailCount {
		server.SignUpWithEmail(t, fmt.Sprintf("member%d@example.com", index), memberPassword).RequireSuccess(t)
	}

	var workers sync.WaitGroup
	for range mailCount {
		workers.Go(func() {
			assert.NoError(t, server.Services.Account.DeliverDueMail(t.Context(), server.Dependencies.Logger))
		})
	}
	workers.Wait()

	assert.Len(t, server.Inbox.ListMessages(""), mailCount)
}

func TestUnfinishedAttemptIsRepeatedWhenItsLeaseExpires(t *testing.T) {
	t.Parallel()
	server := startServerWithStalledAttempt(t)
	require.Equal(t, 1, countAttemptsAfter(t, server, 29*time.Second))

	server.Clock.Advance(time.Second)

	assert.Eventually(t, func() bool { return len(server.Inbox.ListMessages(memberEmail)) == 2 }, waitTimeout, pollInterval)
}

func TestStalledAttemptDoesNotBlockOtherMail(t *testing.T) {
	t.Parallel()
	server := startServerWithStalledAttempt(t)

	server.SignUpWithEmail(t, newEmail, memberPassword).RequireSuccess(t)

	assert.Eventually(t, func() bool { return len(server.Inbox.ListMessages(newEmail)) == 1 }, waitTimeout, pollInterval)
}

func TestStalledAttemptHoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	server := startServerWithStalledAttempt(t)

	for poolName, pool := range database.ListPools(server.DB) {
		assert.Eventually(t, func() bool { return pool.Stats().InUse == 0 }, waitTimeout, pollInterval, poolName)
	}
}

func TestAttemptTimesOutAfterTwentySeconds(t *testing.T) {
	t.Parallel()
	var timeout time.Duration
	server := startServerWithSender(t, func(ctx context.Context, _ mail.Message) error {
		deadline, _ := ctx.Deadline()
		timeout = time.Until(deadline)
		return nil
	})

	requestVerificationLink(t, server, memberPassword)

	assert.InDelta(t, 20, timeout.Seconds(), 2)
}

func TestShutdownCompletesAttemptInProgress(t *testing.T) {
	t.Parallel()
	serverCtx, startShutdown := context.WithCancel(t.Context())
	server := startServerWithSender(t, func(ctx context.Context, _ mail.Message) error {
		startShutdown()
		return ctx.Err()
	})
	server.SignUpWithEmail(t, memberEmail, memberPassword).RequireSuccess(t)

	require.NoError(t, server.Services.Account.DeliverDueMail(serverCtx, server.Dependencies.Logger))

	assert.Equal(t, 1, countAttemptsAfter(t, server, time.Hour))
}

func TestFailedDeliveryKeepsRecipientOutOfLog(t *testing.T) {
	t.Parallel()
	server := startServerWithSendError(t, &smtp.SMTPError{Code: 550, Message: memberEmail + " does not exist"})
	server.SignUpWithEmail(t, memberEmail, memberPassword).RequireSuccess(t)
	var logOutput bytes.Buffer

	require.NoError(t, server.Services.Account.DeliverDueMail(t.Context(), slog.New(slog.NewTextHandler(&logOutput, nil))))

	assert.Contains(t, logOutput.String(), "code 550")
	assert.NotContains(t, logOutput.String(), memberEmail)
}

func TestPendingMailStoresNoLinkSecret(t *testing.T) {
	t.Parallel()
	server := startServerWithSendError(t, errTemporaryRefusal)

	_, secret, _ := strings.Cut(requestVerificationLink(t, server, memberPassword), "?token=")

	rows := dumpEmailTokens(t, server)
	require.Len(t, rows, 1)
	assert.NotContains(t, rows[0], secret)
}

func TestPendingMailSurvivesChangeOfJWTSecret(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignUpWithEmail(t, memberEmail, memberPassword).RequireSuccess(t)
	dependencies := server.Dependencies
	dependencies.JWTSecret = []byte("another secret")

	require.NoError(t, app.NewServices(dependencies).Account.DeliverDueMail(t.Context(), dependencies.Logger))

	assert.Contains(t, submitPassword(t, server, server.GetLatestMessage(t, memberEmail).Link, memberPassword), "邮箱验证成功")
}

func TestAccountDeletionErasesPendingMail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := signInReauthenticatedMember(t, server)
	member.Post(t, "/me/email-bindings", api.EmailBinding{Email: newEmail}).RequireSuccess(t)
	server.Post(t, "/auth/password-resets", api.PasswordResetRequest{Email: memberEmail}).RequireSuccess(t)

	member.Post(t, "/me/deletion", api.DeletionRequest{Confirmation: "确认删除账号"}).RequireSuccess(t)

	assert.Empty(t, dumpEmailTokens(t, server))
}

func TestResetForUnknownAddressCommitsRowWithoutAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Post(t, "/auth/password-resets", api.PasswordResetRequest{Email: memberEmail}).RequireSuccess(t)

	rows := dumpEmailTokens(t, server)
	require.Len(t, rows, 1)
	assert.NotContains(t, rows[0], memberEmail)
}

func TestLinkStoredWithoutDeliveryStateCountsAsSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))

	require.NoError(t, server.DB.Exec(`
		INSERT INTO email_tokens (token_hash, purpose, email, user_id, expires_at)
		VALUES (sha256('SECRET'), 'password_reset', ?, ?, ?)`, memberEmail, member.ID, server.Clock.Now().Add(time.Hour)).Error)

	assert.Empty(t, server.ListMessages(t, memberEmail))
}
