package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/ratelimit"
)

// The pages that mailed links open.
const (
	VerificationPagePath  = "/pages/verify-email"
	PasswordResetPagePath = "/pages/reset-password"
)

type linkRule struct {
	pagePath string
	lifetime time.Duration
}

var linkRuleByPurpose = map[LinkPurpose]linkRule{
	LinkVerification:  {pagePath: VerificationPagePath, lifetime: 24 * time.Hour},
	LinkPasswordReset: {pagePath: PasswordResetPagePath, lifetime: time.Hour},
}

var mailRecipientLimit = ratelimit.Rule{Name: "mail_recipient", Limit: 5, Window: time.Hour}

var (
	// ErrLinkExpired reports a link that is unknown, expired or withdrawn.
	ErrLinkExpired = errors.New("the link is unknown or expired")
	// ErrLinkUsed reports a link whose action is already done.
	ErrLinkUsed = errors.New("the link is already used")
)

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

// scheduleLinkMail stores token with a mail that is due at once. RunMailDelivery sends it, so that the SMTP server
// neither delays a response nor reveals through timing that an address has an account.
func (s *Service) scheduleLinkMail(ctx context.Context, kind MailKind, token EmailToken) error {
	seed, now := rand.Text(), s.now()
	token.TokenHash = hashLinkSecret(s.deriveLinkSecret(seed))
	token.ExpiresAt = now.Add(linkRuleByPurpose[token.Purpose].lifetime)
	token.MailKind, token.SecretSeed, token.NextAttemptAt = kind, &seed, &now
	return s.db.WithContext(ctx).Create(&token).Error
}

// deriveLinkSecret gives every attempt on every replica the same secret, which the database alone does not yield.
func (s *Service) deriveLinkSecret(seed string) string {
	return hex.EncodeToString(s.computeHMAC("email-link:" + seed))
}

func deletePendingLinks(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&EmailToken{}, "user_id = ? AND used_at IS NULL", userID).Error
}

func hashLinkSecret(secret string) []byte {
	digest := sha256.Sum256([]byte(secret))
	return digest[:]
}
