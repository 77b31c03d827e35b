package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/identity"
)

const (
	sessionLifetime = 365 * 24 * time.Hour
	// lastSeenPrecision keeps ordinary requests from writing the device row.
	lastSeenPrecision = 5 * time.Minute
)

// CreateSession signs user in on the device, replacing an earlier session of the same installation.
func (s *Service) CreateSession(ctx context.Context, user User, registration api.DeviceRegistration) (Session, error) {
	now := s.now()
	device := Device{
		ID:             uuid.New(),
		UserID:         user.ID,
		InstallationID: registration.InstallationID,
		Name:           registration.Name,
		Platform:       string(registration.Platform),
		LastSeenAt:     now,
		CreatedAt:      now,
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A reset that committed after the caller checked the password must not leave this session alive.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&User{}, "id = ? AND password_hash IS NOT DISTINCT FROM ?", user.ID, user.PasswordHash).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return newInvalidCredentialsError()
		}
		if err != nil {
			return err
		}
		err = tx.Delete(&Device{}, "user_id = ? AND installation_id = ?", user.ID, device.InstallationID).Error
		if err != nil {
			return err
		}
		return tx.Create(&device).Error
	})
	if err != nil {
		return Session{}, err
	}

	claims := jwt.RegisteredClaims{Subject: device.ID.String(), ExpiresAt: jwt.NewNumericDate(now.Add(sessionLifetime))}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	return Session{Token: token, DeviceID: device.ID, User: user}, err
}

// AuthenticateToken returns the caller that token belongs to. It reads the device and the account on every call,
// so revocation, suspension and role changes apply at once.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (identity.User, error) {
	deviceID, err := s.parseDeviceID(token)
	if err != nil {
		return identity.User{}, apierror.InvalidSession()
	}

	var caller struct {
		identity.User
		LastSeenAt time.Time
	}
	db := s.db.WithContext(ctx)
	result := db.Raw(`
		SELECT users.id, devices.id AS device_id, devices.last_seen_at, users.role,
			users.suspended_at IS NOT NULL AS is_suspended,
			users.policy_version_accepted >= (SELECT max(version) FROM policy_versions) AS has_accepted_policy
		FROM devices JOIN users ON users.id = devices.user_id
		WHERE devices.id = ?`, deviceID).Scan(&caller)
	if result.Error != nil {
		return identity.User{}, fmt.Errorf("load the session's device: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return identity.User{}, apierror.InvalidSession()
	}

	if now := s.now(); now.Sub(caller.LastSeenAt) > lastSeenPrecision {
		err = db.Model(&Device{ID: deviceID}).Update("last_seen_at", now).Error
	}
	return caller.User, err
}

// listDevices returns the caller's devices: the calling one, then the most recently used.
func (s *Service) listDevices(ctx context.Context) ([]Device, error) {
	caller := identity.MustGetUser(ctx)
	var devices []Device
	err := s.db.WithContext(ctx).Select("*, id = ? AS is_current", caller.DeviceID).
		Order("is_current DESC, last_seen_at DESC, id").Find(&devices, "user_id = ?", caller.ID).Error
	return devices, err
}

// revokeDevice ends the session of one of the caller's devices.
func (s *Service) revokeDevice(ctx context.Context, deviceID uuid.UUID) error {
	result := s.db.WithContext(ctx).Delete(&Device{}, "id = ? AND user_id = ?", deviceID, identity.MustGetUser(ctx).ID)
	if result.Error == nil && result.RowsAffected == 0 {
		return apierror.NotFound("device")
	}
	return result.Error
}

func (s *Service) parseDeviceID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.Subject)
}
