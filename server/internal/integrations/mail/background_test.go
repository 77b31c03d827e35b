package mail_test

import (
	"bytes"
	"context"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/integrations/mail"
)

type senderFunc func(ctx context.Context) error

func (send senderFunc) Send(ctx context.Context, _ mail.Message) error { return send(ctx) }

// runDelivery sends one message and lets an hour pass on synctest's virtual clock.
func runDelivery(t *testing.T, send senderFunc) (attemptCount int, logOutput string) {
	t.Helper()
	var logBuffer bytes.Buffer
	synctest.Test(t, func(t *testing.T) {
		sender := mail.NewBackgroundSender(senderFunc(func(ctx context.Context) error {
			attemptCount++
			return send(ctx)
		}), slog.New(slog.NewTextHandler(&logBuffer, nil)))
		requestCtx, endRequest := context.WithCancel(t.Context())
		require.NoError(t, sender.Send(requestCtx, buildMessage("member@example.com")))
		endRequest()
		time.Sleep(time.Hour)
		sender.Close()
	})
	return attemptCount, logBuffer.String()
}

func TestBackgroundDeliveryOutlivesRequest(t *testing.T) {
	attemptCount, logOutput := runDelivery(t, func(ctx context.Context) error {
		time.Sleep(time.Second)
		return ctx.Err()
	})

	assert.Equal(t, 1, attemptCount)
	assert.Empty(t, logOutput)
}

func TestBackgroundDeliveryRetriesStalledServer(t *testing.T) {
	attemptCount, _ := runDelivery(t, func(ctx context.Context) error {
		<-ctx.Done()
		return ctx.Err()
	})

	assert.Equal(t, 4, attemptCount)
}

func TestBackgroundDeliveryRetriesOnlyTemporaryRefusal(t *testing.T) {
	for replyCode, expected := range map[int]int{451: 4, 550: 1} {
		attemptCount, _ := runDelivery(t, func(context.Context) error { return &smtp.SMTPError{Code: replyCode} })

		assert.Equal(t, expected, attemptCount, "reply code %d", replyCode)
	}
}

func TestBackgroundDeliveryKeepsRecipientOutOfLog(t *testing.T) {
	_, logOutput := runDelivery(t, func(context.Context) error {
		return &smtp.SMTPError{Code: 550, Message: "member@example.com does not exist"}
	})

	assert.Contains(t, logOutput, "code 550")
	assert.NotContains(t, logOutput, "member@example.com")
}
