package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/platform/identity"
)

const (
	memberPhone    = "+85512345678"
	memberEmail    = "member@example.com"
	memberPassword = "correct horse"
)

func getAccountStatus(t *testing.T, client *apitest.Client) int {
	t.Helper()
	return client.Get(t, "/me/account").StatusCode
}

func listDevices(t *testing.T, client *apitest.Client) []api.Device {
	t.Helper()
	return apitest.DecodeJSON[api.DeviceList](t, client.Get(t, "/me/devices")).Items
}

func TestRevokeDeviceEndsOnlyItsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	otherDevice := server.SignInDevice(t, member.ID)

	member.Delete(t, "/me/devices/"+otherDevice.DeviceID.String()).RequireSuccess(t)

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, otherDevice.Client))
	assert.Equal(t, http.StatusOK, getAccountStatus(t, member.Client))
}

func TestRevokeDeviceOfAnotherMemberReturnsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignInMember(t)

	response := server.SignInMember(t).Delete(t, "/me/devices/"+owner.DeviceID.String())

	assert.Equal(t, http.StatusNotFound, response.StatusCode)
	assert.Equal(t, http.StatusOK, getAccountStatus(t, owner.Client))
}

func TestSignOutInvalidatesToken(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInMember(t)

	member.Delete(t, "/me/session").RequireSuccess(t)

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, member.Client))
}

func TestListDevicesPutsCallingDeviceFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	server.Clock.Advance(time.Minute)
	server.SignInDevice(t, member.ID)

	devices := listDevices(t, member.Client)

	require.Len(t, devices, 2)
	assert.Equal(t, member.DeviceID, devices[0].ID)
	assert.Equal(t, []bool{true, false}, []bool{devices[0].Current, devices[1].Current})
}

func TestRequestUpdatesLastSeenTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	server.Clock.Advance(time.Hour)

	devices := listDevices(t, member.Client)

	assert.WithinDuration(t, server.Clock.Now(), devices[0].LastSeenAt, 0)
}

func TestSignInFromSameInstallationReplacesDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))
	request := api.EmailSignIn{Email: memberEmail, Password: memberPassword, Device: apitest.BuildDevice()}
	firstSession := apitest.DecodeJSON[api.Session](t, server.Post(t, "/auth/email-sessions", request))

	server.Post(t, "/auth/email-sessions", request).RequireSuccess(t)

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, server.WithToken(firstSession.Token)))
}

func TestSessionExpiresAfterOneYear(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)

	server.Clock.Advance(366 * 24 * time.Hour)

	assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, member.Client))
}

func TestTokenThatServerDidNotIssueIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deviceID := server.SignInMember(t).DeviceID
	claims := jwt.MapClaims{"sub": deviceID, "exp": server.Clock.Now().Add(time.Hour).Unix()}
	testCases := map[string]struct {
		token *jwt.Token
		key   any
	}{
		"other secret": {jwt.NewWithClaims(jwt.SigningMethodHS256, claims), []byte("other secret")},
		"other method": {jwt.NewWithClaims(jwt.SigningMethodHS512, claims), server.Dependencies.JWTSecret},
		"no signature": {jwt.NewWithClaims(jwt.SigningMethodNone, claims), jwt.UnsafeAllowNoneSignatureType},
		"no expiry":    {jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.MapClaims{"sub": deviceID}), server.Dependencies.JWTSecret},
	}

	for name, testCase := range testCases {
		token, err := testCase.token.SignedString(testCase.key)
		require.NoError(t, err)

		assert.Equal(t, http.StatusUnauthorized, getAccountStatus(t, server.WithToken(token)), name)
	}
}

func TestGrantRoleAppliesToExistingSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithPhone(memberPhone))

	_, err := account.GrantRole(t.Context(), server.DB, "012 345 678", identity.RoleModerator)

	require.NoError(t, err)
	caller, err := server.Services.Account.AuthenticateToken(t.Context(), member.Token)
	require.NoError(t, err)
	expected := identity.User{ID: member.ID, DeviceID: member.DeviceID, Role: identity.RoleModerator, HasAcceptedPolicy: true}
	assert.Equal(t, expected, caller)
}

func TestGrantRoleNamesUnknownAccount(t *testing.T) {
	t.Parallel()
	db, _ := apitest.NewDatabase(t)

	_, err := account.GrantRole(t.Context(), db, memberEmail, identity.RoleModerator)

	assert.ErrorContains(t, err, "no account has "+memberEmail)
}
