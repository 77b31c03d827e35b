package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/identity"
)

const reauthenticationLifetime = 10 * time.Minute

// reauthenticate checks the caller's password or SMS code, after which the calling device may change credentials.
func (s *Service) reauthenticate(ctx context.Context, proof api.Reauthentication) error {
	user, err := s.getCurrentUser(ctx)
	if err != nil {
		return err
	}
	switch {
	case proof.Password != nil && user.Email != nil:
		err = s.verifyPassword(ctx, *user.Email, user.PasswordHash, *proof.Password)
	case proof.Code != nil && user.Phone != nil:
		_, err = s.VerifySMSCode(ctx, *user.Phone, *proof.Code)
	default:
		err = newInvalidCredentialsError()
	}
	if err != nil {
		return err
	}
	device := Device{ID: identity.MustGetUser(ctx).DeviceID}
	return s.db.WithContext(ctx).Model(&device).Update("reauthenticated_at", s.now()).Error
}

// bindPhone gives the caller the number to which the code was sent.
func (s *Service) bindPhone(ctx context.Context, binding api.PhoneBinding) error {
	user, err := s.getReauthenticatedUser(ctx)
	if err != nil {
		return err
	}
	number, err := s.VerifySMSCode(ctx, binding.Phone, binding.Code)
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Model(&user).Update("phone", number).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apierror.Conflict("phone_taken", "phone belongs to another account")
	}
	return err
}

// requestEmailBinding mails a link that gives the caller the address. One that has an account is told so by mail only.
func (s *Service) requestEmailBinding(ctx context.Context, binding api.EmailBinding) error {
	user, err := s.getReauthenticatedUser(ctx)
	if err != nil {
		return err
	}
	passwordHash := api.GetValue(user.PasswordHash)
	if passwordHash == "" {
		if passwordHash, err = HashPassword(api.GetValue(binding.Password)); err != nil {
			return err
		}
	}
	email, owner, err := s.prepareMailRequest(ctx, binding.Email)
	if err != nil {
		return err
	}
	if owner != nil {
		return s.scheduleAlreadyRegisteredMail(ctx, *owner)
	}
	token := EmailToken{Purpose: LinkVerification, Email: email, UserID: &user.ID, PasswordHash: &passwordHash}
	return s.scheduleLinkMail(ctx, mailEmailBinding, token)
}

// changePassword sets the caller's password and signs out their other devices.
func (s *Service) changePassword(ctx context.Context, password string) error {
	user, err := s.getReauthenticatedUser(ctx)
	if err != nil {
		return err
	}
	if user.Email == nil {
		return apierror.Conflict("email_required", "a password is set together with an email address")
	}
	passwordHash, err := HashPassword(password)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return replacePassword(tx, user.ID, passwordHash, identity.MustGetUser(ctx).DeviceID)
	})
}

func (s *Service) getReauthenticatedUser(ctx context.Context) (User, error) {
	var deviceCount int64
	err := s.db.WithContext(ctx).Model(&Device{}).
		Where("id = ? AND reauthenticated_at > ?", identity.MustGetUser(ctx).DeviceID, s.now().Add(-reauthenticationLifetime)).
		Count(&deviceCount).Error
	if err != nil {
		return User{}, err
	}
	if deviceCount == 0 {
		message := fmt.Sprintf("this device has not reauthenticated within %s", reauthenticationLifetime)
		return User{}, apierror.Forbidden("reauthentication_required", message)
	}
	return s.getCurrentUser(ctx)
}
