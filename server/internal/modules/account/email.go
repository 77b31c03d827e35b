package account

import (
	"context"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/policy"
	"jianlin/server/internal/platform/apierror"
)

var emailPattern = regexp.MustCompile(`^[\w%+'-]+(\.[\w%+'-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$`)

// NormalizeEmail returns the address in lower case. It accepts the full-width characters of a Chinese keyboard.
func NormalizeEmail(emailInput string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(strings.ReplaceAll(norm.NFKC.String(emailInput), "。", ".")))
	if !emailPattern.MatchString(email) {
		return "", apierror.BadRequest("invalid_email", "email must have the form name@example.com")
	}
	return email, nil
}

// signUpWithEmail mails a link that creates the account. An address that has one is told so by mail only.
func (s *Service) signUpWithEmail(ctx context.Context, request api.EmailSignUp) error {
	if err := requireConsent(request.Consent); err != nil {
		return err
	}
	passwordHash, err := HashPassword(request.Password)
	if err != nil {
		return err
	}
	email, owner, err := s.prepareMailRequest(ctx, request.Email)
	if err != nil {
		return err
	}
	if owner != nil {
		return s.scheduleAlreadyRegisteredMail(ctx, *owner)
	}
	policyVersion, err := policy.GetLatestVersionNumber(s.db.WithContext(ctx))
	if err != nil {
		return err
	}
	token := EmailToken{Purpose: LinkVerification, Email: email, PasswordHash: &passwordHash, PolicyVersion: policyVersion}
	return s.scheduleLinkMail(ctx, mailSignUp, token)
}

// VerifyEmail spends a verification link. It needs the password that came with the request for the link, so the
// owner of an address cannot be tricked into activating a password that someone else chose.
func (s *Service) VerifyEmail(ctx context.Context, secret, password string) error {
	token, err := s.GetEmailToken(ctx, LinkVerification, secret)
	if err != nil {
		return err
	}
	if err := s.verifyPassword(ctx, token.Email, token.PasswordHash, password); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.spendEmailToken(tx, token); err != nil {
			return err
		}
		if token.UserID == nil {
			user := NewUser(token.PolicyVersion)
			user.Email, user.PasswordHash = &token.Email, token.PasswordHash
			return tx.Create(&user).Error
		}
		credentials := User{Email: &token.Email, PasswordHash: token.PasswordHash}
		if err := tx.Model(&User{ID: *token.UserID}).Updates(credentials).Error; err != nil {
			return err
		}
		// Reset links in the previous mailbox must stop working.
		return deletePendingLinks(tx, *token.UserID)
	})
}

func (s *Service) scheduleAlreadyRegisteredMail(ctx context.Context, owner User) error {
	return s.scheduleLinkMail(ctx, mailAlreadyRegistered, EmailToken{Purpose: LinkPasswordReset, Email: *owner.Email, UserID: &owner.ID})
}
