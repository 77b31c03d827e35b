package account

import (
	"time"

	"github.com/google/uuid"

	"jianlin/server/internal/platform/identity"
)

// User is an account. Phone and Email are verified, and an account with an Email has a PasswordHash.
type User struct {
	ID                    uuid.UUID
	Nickname              string
	Phone                 *string
	Email                 *string
	PasswordHash          *string
	Role                  identity.Role
	AgeConfirmed          bool
	PolicyVersionAccepted int
	SuspendedAt           *time.Time
	SuspensionReason      *string
	CreatedAt             time.Time
}

// Device is one signed-in installation. Its session token is valid while the row exists.
type Device struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	InstallationID    uuid.UUID
	Name              string
	Platform          string
	ReauthenticatedAt *time.Time
	LastSeenAt        time.Time
	CreatedAt         time.Time
}

// Session is the result of a sign-in.
type Session struct {
	Token    string
	DeviceID uuid.UUID
	User     User
}

type smsCode struct {
	Phone     string `gorm:"primaryKey"`
	CodeHash  []byte
	ExpiresAt time.Time
}

// LinkPurpose is what a mailed link does.
type LinkPurpose string

// A verification link creates an account or binds an address to one.
const (
	LinkVerification  LinkPurpose = "verification"
	LinkPasswordReset LinkPurpose = "password_reset"
)

// MailKind selects the text of the mail that carries a link.
type MailKind string

const (
	mailSignUp            MailKind = "sign_up"
	mailEmailBinding      MailKind = "email_binding"
	mailAlreadyRegistered MailKind = "already_registered"
	mailPasswordReset     MailKind = "password_reset"
)

// EmailToken is the database row of a mailed link, and the delivery state of its mail.
type EmailToken struct {
	TokenHash []byte
	Purpose   LinkPurpose
	Email     string
	// UserID is nil for a sign-up.
	UserID *uuid.UUID
	// PasswordHash is the password that the verification page asks for, and that the account then has.
	PasswordHash *string
	// PolicyVersion is the version accepted at sign-up.
	PolicyVersion int
	ExpiresAt     time.Time
	UsedAt        *time.Time

	MailKind     MailKind
	AttemptCount int
	// SecretSeed and NextAttemptAt are nil once the SMTP server has accepted the mail or refused its recipient.
	SecretSeed    *string
	NextAttemptAt *time.Time
}
