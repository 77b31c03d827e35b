package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/internal/integrations/mail"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/ratelimit"
)

// The pages that mailed links open.
const (
	VerificationPagePath  = "/pages/verify-email"
	PasswordResetPagePath = "/pages/reset-password"
)

const (
	verificationLinkLifetime = 24 * time.Hour
	resetLinkLifetime        = time.Hour
)

var mailRecipientLimit = ratelimit.Rule{Name: "mail_recipient", Limit: 5, Window: time.Hour}

var (
	// ErrLinkExpired reports a link that is unknown, expired or withdrawn.
	ErrLinkExpired = errors.New("the link is unknown or expired")
	// ErrLinkUsed reports a link whose action is already done.
	ErrLinkUsed = errors.New("the link is already used")

	//go:embed mail.tmpl
	mailHTML     string
	mailTemplate = template.Must(template.New("mail").Parse(mailHTML))
)

type mailContent struct {
	Subject     string
	Body        string
	ActionLabel string
}

// GetEmailToken returns the token of a usable link without spending it.
func (s *Service) GetEmailToken(ctx context.Context, purpose LinkPurpose, secret string) (EmailToken, error) {
	return s.loadUsableToken(s.db.WithContext(ctx), purpose, hashLinkSecret(secret))
}

func (s *Service) loadUsableToken(db *gorm.DB, purpose LinkPurpose, tokenHash []byte) (EmailToken, error) {
	var token EmailToken
	err := db.Take(&token, "token_hash = ? AND purpose = ? AND expires_at > ?", tokenHash, purpose, s.now()).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return EmailToken{}, ErrLinkExpired
	case token.UsedAt != nil:
		return EmailToken{}, ErrLinkUsed
	default:
		return token, err
	}
}

// spendEmailToken marks token as used, along with the other links of the same purpose in the same mailbox.
func (s *Service) spendEmailToken(tx *gorm.DB, token EmailToken) error {
	if err := database.AcquireLock(tx, "email:"+token.Email); err != nil {
		return err
	}
	if _, err := s.loadUsableToken(tx, token.Purpose, token.TokenHash); err != nil {
		return err
	}
	return tx.Model(&EmailToken{}).Where("email = ? AND purpose = ? AND used_at IS NULL", token.Email, token.Purpose).
		Updates(map[string]any{"used_at": s.now(), "password_hash": nil}).Error
}

// prepareMailRequest normalizes the address, counts a mail to it, and returns its account, if any.
func (s *Service) prepareMailRequest(ctx context.Context, emailInput string) (string, *User, error) {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return "", nil, err
	}
	recipientCounter := ratelimit.Counter{Rule: mailRecipientLimit, Subject: email}
	if err := s.limiter.ConsumeAll(ctx, recipientCounter, s.buildAddressCounter(ctx, "mail_address")); err != nil {
		return "", nil, err
	}
	owner, err := findUserByEmail(s.db.WithContext(ctx), email)
	return email, owner, err
}

// sendLink stores token under a new secret and mails the link to token.Email.
func (s *Service) sendLink(ctx context.Context, token EmailToken, content mailContent) error {
	pagePath, lifetime := VerificationPagePath, verificationLinkLifetime
	if token.Purpose == LinkPasswordReset {
		pagePath, lifetime = PasswordResetPagePath, resetLinkLifetime
	}
	secret := rand.Text()
	token.TokenHash, token.ExpiresAt = hashLinkSecret(secret), s.now().Add(lifetime)
	if err := s.db.WithContext(ctx).Create(&token).Error; err != nil {
		return err
	}

	// The secret is in the query because request logs record paths.
	linkURL := s.publicURL + pagePath + "?token=" + secret
	footnote := fmt.Sprintf("链接在 %.0f 小时内有效。如果不是你本人操作，请忽略这封邮件。", lifetime.Hours())
	var html strings.Builder
	if err := mailTemplate.Execute(&html, map[string]any{"Content": content, "URL": linkURL, "Footnote": footnote}); err != nil {
		return fmt.Errorf("render mail: %w", err)
	}
	text := strings.Join([]string{content.Body, linkURL, footnote}, "\n\n")
	message := mail.Message{To: token.Email, Subject: content.Subject, Text: text, HTML: html.String()}
	if err := s.settings.MailSender.Send(ctx, message); err != nil {
		return errors.Join(apierror.Unavailable("mail_unavailable", "mail cannot be queued"), err)
	}
	return nil
}

func deletePendingLinks(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&EmailToken{}, "user_id = ? AND used_at IS NULL", userID).Error
}

func hashLinkSecret(secret string) []byte {
	digest := sha256.Sum256([]byte(secret))
	return digest[:]
}
