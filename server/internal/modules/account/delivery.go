package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/internal/integrations/mail"
	"jianlin/server/internal/platform/database"
)

const (
	mailPollInterval   = 500 * time.Millisecond
	maxMailWorkerCount = 32
	mailQueryTimeout   = 4 * time.Second
	mailSendTimeout    = 20 * time.Second
	// mailLeaseDuration exceeds the timeouts of one attempt: the claim, the send and the update that records it.
	mailLeaseDuration   = 30 * time.Second
	firstMailRetryDelay = 5 * time.Second
)

// RunMailDelivery sends pending mail until ctx ends, and then waits for the attempts in progress. Each poll starts
// a worker that exits when no mail is due, so a stalled attempt does not delay the next mail.
func (s *Service) RunMailDelivery(ctx context.Context, logger *slog.Logger) error {
	var workers errgroup.Group
	workers.SetLimit(maxMailWorkerCount)
	for {
		select {
		case <-ctx.Done():
			return workers.Wait()
		case <-time.After(mailPollInterval):
			workers.TryGo(func() error {
				if err := s.DeliverDueMail(ctx, logger); err != nil {
					logger.ErrorContext(ctx, "mail worker failed", "error", database.RedactError(err))
				}
				return nil
			})
		}
	}
}

// DeliverDueMail attempts one mail after another until none is due or ctx ends. It logs a failed attempt, and
// returns only database errors.
func (s *Service) DeliverDueMail(ctx context.Context, logger *slog.Logger) error {
	// An attempt that a shutdown interrupted could be delivered twice.
	attemptCtx := context.WithoutCancel(ctx)
	for ctx.Err() == nil {
		token, err := s.claimDueMail(attemptCtx)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim a due mail: %w", err)
		}

		sendErr := s.sendMail(attemptCtx, token)
		isRetryable := sendErr != nil && !errors.Is(sendErr, mail.ErrRecipientRefused)
		if sendErr != nil {
			logger.ErrorContext(ctx, "mail delivery failed",
				"attempt", token.AttemptCount, "retryable", isRetryable, "error", mail.RedactError(sendErr))
		}
		if err := s.recordMailAttempt(attemptCtx, token, isRetryable); err != nil {
			return fmt.Errorf("record mail attempt %d: %w", token.AttemptCount, err)
		}
	}
	return nil
}

// claimDueMail leases the longest-due mail of a usable link by postponing its next attempt, or returns
// gorm.ErrRecordNotFound. A lease holds no connection, and expires if this replica dies.
func (s *Service) claimDueMail(ctx context.Context) (EmailToken, error) {
	ctx, cancel := context.WithTimeout(ctx, mailQueryTimeout)
	defer cancel()
	now := s.now()
	var token EmailToken
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
			Where("next_attempt_at <= ? AND expires_at > ? AND used_at IS NULL", now, now).
			Order("next_attempt_at").Take(&token).Error
		if err != nil {
			return err
		}
		lockedRow := tx.Model(&EmailToken{}).Where("token_hash = ?", token.TokenHash)
		// The hash changes only if the signing secret has changed since the request.
		token.TokenHash = hashLinkSecret(s.deriveLinkSecret(*token.SecretSeed))
		token.AttemptCount++
		return lockedRow.Updates(EmailToken{
			TokenHash:     token.TokenHash,
			AttemptCount:  token.AttemptCount,
			NextAttemptAt: new(now.Add(max(mailLeaseDuration, getMailRetryDelay(token.AttemptCount)))),
		}).Error
	})
	return token, err
}

func (s *Service) sendMail(ctx context.Context, token EmailToken) error {
	message, err := s.buildMessage(token)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, mailSendTimeout)
	defer cancel()
	return s.settings.MailSender.Send(ctx, message)
}

// recordMailAttempt schedules a retry or ends the delivery. It has no effect once a later attempt has claimed the mail.
func (s *Service) recordMailAttempt(ctx context.Context, token EmailToken, isRetryable bool) error {
	ctx, cancel := context.WithTimeout(ctx, mailQueryTimeout)
	defer cancel()
	claimedRow := s.db.WithContext(ctx).Model(&EmailToken{}).
		Where("token_hash = ? AND attempt_count = ?", token.TokenHash, token.AttemptCount)
	if isRetryable {
		return claimedRow.Update("next_attempt_at", s.now().Add(getMailRetryDelay(token.AttemptCount))).Error
	}
	return claimedRow.Updates(map[string]any{"next_attempt_at": nil, "secret_seed": nil}).Error
}

// getMailRetryDelay doubles with each attempt, so a link that lasts an hour gets at most 10, and one that lasts a day 15.
func getMailRetryDelay(attemptCount int) time.Duration {
	return firstMailRetryDelay << (attemptCount - 1)
}
