// Package account handles sign-up, sign-in, sessions and credentials.
package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/integrations/mail"
	"jianlin/server/internal/integrations/sms"
	"jianlin/server/internal/modules/policy"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/ratelimit"
)

const nicknameDigitCount = 4

// Settings are the integrations and limits that an entry point chooses.
type Settings struct {
	MailSender mail.Sender
	// SMSSender is nil when no gateway is configured.
	SMSSender sms.Sender
	// SMSRegions are the ISO 3166-1 codes of the regions that may receive an SMS.
	SMSRegions []string
	// SMSDailyLimit caps the messages to all numbers together, and so the bill.
	SMSDailyLimit int
	// AddressHourlyLimit caps each of SMS requests, mail requests and password attempts from one IP address.
	AddressHourlyLimit int
}

// Service holds the account rules.
type Service struct {
	db        *gorm.DB
	now       func() time.Time
	limiter   *ratelimit.Limiter
	secret    []byte
	publicURL string
	settings  Settings
}

// NewService returns a Service that signs tokens with secret and mails links under publicURL.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, now func() time.Time, secret []byte, publicURL string, settings Settings) *Service {
	return &Service{db: db, now: now, limiter: limiter, secret: secret, publicURL: publicURL, settings: settings}
}

// NewUser returns an unsaved member who has confirmed their age and accepted policyVersion.
func NewUser(policyVersion int) User {
	return User{
		ID:                    uuid.New(),
		Nickname:              "柬邻用户" + generateDigits(nicknameDigitCount),
		Role:                  identity.RoleMember,
		AgeConfirmed:          true,
		PolicyVersionAccepted: policyVersion,
	}
}

// getCurrentUser returns the caller's account.
func (s *Service) getCurrentUser(ctx context.Context) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Take(&user, "id = ?", identity.MustGetUser(ctx).ID).Error
	return user, err
}

// hasAcceptedPolicy reports whether user has accepted the latest policy version.
func (s *Service) hasAcceptedPolicy(ctx context.Context, user User) (bool, error) {
	latestVersion, err := policy.GetLatestVersionNumber(s.db.WithContext(ctx))
	return user.PolicyVersionAccepted >= latestVersion, err
}

// DeleteUser removes user, to which no other row may refer, and the codes and links that hold its identifiers.
func DeleteUser(tx *gorm.DB, user User) error {
	return errors.Join(
		tx.Delete(&smsCode{}, "phone = ?", user.Phone).Error,
		tx.Delete(&EmailToken{}, "email = ?", user.Email).Error,
		tx.Delete(&user).Error,
	)
}

// DeleteExpiredRecords removes expired codes, links, sessions and rate-limit counters.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.now()
	return errors.Join(
		db.Delete(&smsCode{}, "expires_at <= ?", now).Error,
		db.Delete(&EmailToken{}, "expires_at <= ?", now).Error,
		db.Delete(&Device{}, "created_at <= ?", now.Add(-sessionLifetime)).Error,
		s.limiter.DeleteExpired(ctx),
	)
}

// findUserByEmail returns nil when no account has the address.
func findUserByEmail(db *gorm.DB, email string) (*User, error) {
	var users []User
	if err := db.Find(&users, "email = ?", email).Error; err != nil || len(users) == 0 {
		return nil, err
	}
	return &users[0], nil
}

func (s *Service) buildAddressCounter(ctx context.Context, name string) ratelimit.Counter {
	rule := ratelimit.Rule{Name: name, Limit: s.settings.AddressHourlyLimit, Window: time.Hour}
	return ratelimit.Counter{Rule: rule, Subject: ratelimit.GetAddressSubject(ctx)}
}

// computeHMAC signs message, which must start with a prefix for its use because all uses share the secret.
func (s *Service) computeHMAC(message string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}

func requireConsent(consent api.SignUpConsent) error {
	if !consent.AgeConfirmed || !consent.PolicyAccepted {
		return apierror.BadRequest("consent_required", "ageConfirmed and policyAccepted must both be true")
	}
	return nil
}
