package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/emersion/go-smtp"
	"golang.org/x/sync/errgroup"
)

const (
	maxPendingCount = 200
	maxAttemptCount = 4
	attemptTimeout  = 20 * time.Second
	firstRetryDelay = 5 * time.Second
	retryMultiplier = 4
)

// BackgroundSender delivers outside the request, so that a slow mail server neither delays a response nor reveals
// through timing that an address has an account.
type BackgroundSender struct {
	sender     Sender
	logger     *slog.Logger
	deliveries errgroup.Group
	closing    chan struct{}
}

// NewBackgroundSender wraps sender with timeouts and retries.
func NewBackgroundSender(sender Sender, logger *slog.Logger) *BackgroundSender {
	background := &BackgroundSender{sender: sender, logger: logger, closing: make(chan struct{})}
	background.deliveries.SetLimit(maxPendingCount)
	return background
}

// Send starts the delivery of message and returns at once.
func (b *BackgroundSender) Send(ctx context.Context, message Message) error {
	isStarted := b.deliveries.TryGo(func() error {
		b.deliverMessage(context.WithoutCancel(ctx), message)
		return nil
	})
	if !isStarted {
		return fmt.Errorf("%d mail deliveries are already pending", maxPendingCount)
	}
	return nil
}

// Close abandons scheduled retries and waits for the attempts in progress.
func (b *BackgroundSender) Close() {
	close(b.closing)
	_ = b.deliveries.Wait()
}

func (b *BackgroundSender) deliverMessage(ctx context.Context, message Message) {
	retryDelay := firstRetryDelay
	for attempt := 1; ; attempt++ {
		attemptCtx, cancel := context.WithTimeout(ctx, attemptTimeout)
		err := b.sender.Send(attemptCtx, message)
		cancel()
		if err == nil {
			return
		}

		isRetryable := attempt < maxAttemptCount
		if refusal, ok := errors.AsType[*smtp.SMTPError](err); ok {
			isRetryable = isRetryable && refusal.Temporary()
			// The reply text often quotes the recipient, which must stay out of the log.
			err = fmt.Errorf("SMTP server replied with code %d", refusal.Code)
		}
		b.logger.ErrorContext(ctx, "mail delivery failed", "attempt", attempt, "retryable", isRetryable, "error", err)
		if !isRetryable {
			return
		}

		select {
		case <-time.After(retryDelay):
			retryDelay *= retryMultiplier
		case <-b.closing:
			return
		}
	}
}
