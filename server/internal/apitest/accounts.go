package apitest

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/dev/fakes"
	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/policy"
	"jianlin/server/internal/platform/identity"
)

// Member is a signed-in account. Its embedded Client sends the session token.
type Member struct {
	*Client
	ID       uuid.UUID
	DeviceID uuid.UUID
	Nickname string
	Token    string
}

// SignInMember creates a member and signs it in. Each override edits the account first.
func (s *Server) SignInMember(t testing.TB, overrides ...func(*account.User)) *Member {
	t.Helper()
	policyVersion, err := policy.GetLatestVersionNumber(s.DB)
	require.NoError(t, err)
	user := account.NewUser(policyVersion)
	for _, override := range overrides {
		override(&user)
	}
	require.NoError(t, s.DB.Create(&user).Error)
	return s.SignInDevice(t, user.ID)
}

// SignInModerator creates a moderator and signs it in.
func (s *Server) SignInModerator(t testing.TB) *Member {
	t.Helper()
	return s.SignInMember(t, func(user *account.User) { user.Role = identity.RoleModerator })
}

// SignInDevice signs an existing account in on a new device.
func (s *Server) SignInDevice(t testing.TB, userID uuid.UUID) *Member {
	t.Helper()
	var user account.User
	require.NoError(t, s.DB.Take(&user, "id = ?", userID).Error)
	session, err := s.Services.Account.CreateSession(t.Context(), user, BuildDevice())
	require.NoError(t, err)
	client := s.WithToken(session.Token)
	return &Member{Client: client, ID: user.ID, DeviceID: session.DeviceID, Nickname: user.Nickname, Token: session.Token}
}

// GetAccount returns the member's account.
func (m *Member) GetAccount(t testing.TB) api.Account {
	t.Helper()
	return DecodeJSON[api.Account](t, m.Get(t, "/me/account"))
}

// WithPhone is an override of SignInMember that binds an E.164 number.
func WithPhone(number string) func(*account.User) {
	return func(user *account.User) { user.Phone = &number }
}

// WithEmail is an override of SignInMember that binds an address and a password.
func WithEmail(t testing.TB, email, password string) func(*account.User) {
	t.Helper()
	passwordHash, err := account.HashPassword(password)
	require.NoError(t, err)
	return func(user *account.User) { user.Email, user.PasswordHash = &email, &passwordHash }
}

// BuildDevice describes a new installation.
func BuildDevice() api.DeviceRegistration {
	return api.DeviceRegistration{InstallationID: uuid.New(), Name: "iPhone 16", Platform: api.DevicePlatformIos}
}

// DeliverDueMail makes one attempt at each mail that is due.
func (s *Server) DeliverDueMail(t testing.TB) {
	t.Helper()
	require.NoError(t, s.Services.Account.DeliverDueMail(t.Context(), s.Dependencies.Logger))
}

// ListMessages delivers the due mail and returns the messages to recipient, or all if it is empty, newest first.
func (s *Server) ListMessages(t testing.TB, recipient string) []fakes.InboxMessage {
	t.Helper()
	s.DeliverDueMail(t)
	return s.Inbox.ListMessages(recipient)
}

// GetLatestMessage returns the last SMS or mail sent to recipient, and stops the test if there is none.
func (s *Server) GetLatestMessage(t testing.TB, recipient string) fakes.InboxMessage {
	t.Helper()
	messages := s.ListMessages(t, recipient)
	require.NotEmpty(t, messages, "expected a message to %s", recipient)
	return messages[0]
}

// RequestSMSCode has a code sent to the E.164 number and returns it.
func (s *Server) RequestSMSCode(t testing.TB, number string) string {
	t.Helper()
	s.Post(t, "/auth/sms-codes", api.SmsCodeRequest{Phone: number}).RequireSuccess(t)
	return s.GetLatestMessage(t, number).Code
}

// SignInWithPhone submits an SMS code from a new installation.
func (c *Client) SignInWithPhone(t testing.TB, phone, code string) Response {
	t.Helper()
	consent := api.SignUpConsent{AgeConfirmed: true, PolicyAccepted: true}
	return c.Post(t, "/auth/phone-sessions", api.PhoneSignIn{Phone: phone, Code: code, Consent: consent, Device: BuildDevice()})
}

// SignUpWithEmail requests the verification link of a new account.
func (c *Client) SignUpWithEmail(t testing.TB, email, password string) Response {
	t.Helper()
	consent := api.SignUpConsent{AgeConfirmed: true, PolicyAccepted: true}
	return c.Post(t, "/auth/sign-ups", api.EmailSignUp{Email: email, Password: password, Consent: consent})
}

// SignInWithEmail submits a password from a new installation.
func (c *Client) SignInWithEmail(t testing.TB, email, password string) Response {
	t.Helper()
	return c.Post(t, "/auth/email-sessions", api.EmailSignIn{Email: email, Password: password, Device: BuildDevice()})
}

// SubmitForm posts fields to a web page, as its HTML form does.
func (c *Client) SubmitForm(t testing.TB, pageURL string, fields url.Values) Response {
	t.Helper()
	return c.SendBytes(t, http.MethodPost, pageURL, "application/x-www-form-urlencoded", []byte(fields.Encode()))
}
