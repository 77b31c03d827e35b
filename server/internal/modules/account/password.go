package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/ratelimit"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is all that bcrypt reads.
	maxPasswordBytes = 72
)

var errWrongPassword = apierror.BadRequest("invalid_password", "password is wrong")

var passwordAttemptLimit = ratelimit.Rule{Name: "password_attempt", Limit: 10, Window: 15 * time.Minute, ErrorCode: "password_locked"}

// AuthenticateEmail returns the account with the address and password. An unknown address gets the same refusal as
// a wrong password, after the same time.
func (s *Service) AuthenticateEmail(ctx context.Context, emailInput, password string) (User, error) {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return User{}, err
	}
	var user User
	if err := s.db.WithContext(ctx).Find(&user, "email = ?", email).Error; err != nil {
		return User{}, err
	}
	err = s.verifyPassword(ctx, email, user.PasswordHash, password)
	if errors.Is(err, errWrongPassword) {
		return User{}, newInvalidCredentialsError()
	}
	if err != nil {
		return User{}, err
	}
	return user, nil
}

// requestPasswordReset mails a reset link if the address has an account, and succeeds either way.
func (s *Service) requestPasswordReset(ctx context.Context, emailInput string) error {
	email, user, err := s.prepareMailRequest(ctx, emailInput)
	if err != nil {
		return err
	}
	if user == nil {
		// Committing an expired token without an address takes as long as scheduling the mail would have.
		expiredToken := EmailToken{TokenHash: hashLinkSecret(rand.Text()), Purpose: LinkPasswordReset, ExpiresAt: s.now()}
		return s.db.WithContext(ctx).Create(&expiredToken).Error
	}
	return s.scheduleLinkMail(ctx, mailPasswordReset, EmailToken{Purpose: LinkPasswordReset, Email: email, UserID: &user.ID})
}

// ResetPassword spends a reset link, sets the password and signs out every device.
func (s *Service) ResetPassword(ctx context.Context, secret, password string) error {
	token, err := s.GetEmailToken(ctx, LinkPasswordReset, secret)
	if err != nil {
		return err
	}
	passwordHash, err := HashPassword(password)
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.spendEmailToken(tx, token); err != nil {
			return err
		}
		return replacePassword(tx, *token.UserID, passwordHash, uuid.Nil)
	})
	if err != nil {
		return err
	}
	return s.limiter.Reset(ctx, passwordAttemptLimit, token.Email)
}

// HashPassword checks the rules for a new password and returns its hash.
func HashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		message := fmt.Sprintf("password must have at least %d characters and at most %d bytes", minPasswordLength, maxPasswordBytes)
		return "", apierror.BadRequest("invalid_password_length", message)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

func (s *Service) verifyPassword(ctx context.Context, email string, passwordHash *string, password string) error {
	attemptCounter := ratelimit.Counter{Rule: passwordAttemptLimit, Subject: email}
	if err := s.limiter.ConsumeAll(ctx, attemptCounter, s.buildAddressCounter(ctx, "password_address")); err != nil {
		return err
	}
	if !matchesPassword(passwordHash, password) {
		return errWrongPassword
	}
	return s.limiter.Reset(ctx, passwordAttemptLimit, email)
}

func matchesPassword(passwordHash *string, password string) bool {
	// bcrypt ignores the excess when it compares.
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == nil {
		// Hashing takes as long as comparing would have.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*passwordHash), []byte(password)) == nil
}

// replacePassword also ends what the old password gave access to: pending links, and every device but keptDeviceID.
func replacePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string, keptDeviceID uuid.UUID) error {
	if err := tx.Model(&User{ID: userID}).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	if err := deletePendingLinks(tx, userID); err != nil {
		return err
	}
	return tx.Delete(&Device{}, "user_id = ? AND id <> ?", userID, keptDeviceID).Error
}

func newInvalidCredentialsError() error {
	return apierror.BadRequest("invalid_credentials", "email or password is wrong")
}
