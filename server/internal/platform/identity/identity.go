// Package identity carries the caller of a request in its context.
package identity

import (
	"context"

	"github.com/google/uuid"
)

// Role decides which paths a user may call.
type Role string

// A member may call the paths under /me; a moderator also those under /admin.
const (
	RoleMember    Role = "member"
	RoleModerator Role = "moderator"
)

// User is the signed-in caller.
type User struct {
	ID                uuid.UUID
	DeviceID          uuid.UUID
	Role              Role
	IsSuspended       bool
	HasAcceptedPolicy bool
}

// AuthenticateFunc returns the user of a session token, or apierror.InvalidSession.
type AuthenticateFunc func(ctx context.Context, token string) (User, error)

type (
	userKey     struct{}
	clientIPKey struct{}
)

// WithUser returns a context in which user is signed in.
func WithUser(ctx context.Context, user User) context.Context {
	return context.WithValue(ctx, userKey{}, user)
}

// GetUser returns the signed-in user, or false for a visitor.
func GetUser(ctx context.Context) (User, bool) {
	user, isSignedIn := ctx.Value(userKey{}).(User)
	return user, isSignedIn
}

// MustGetUser returns the caller of a path under /me or /admin, which no visitor reaches. It panics elsewhere.
func MustGetUser(ctx context.Context) User {
	user, isSignedIn := GetUser(ctx)
	if !isSignedIn {
		panic("identity.MustGetUser: the context has no signed-in user")
	}
	return user
}

// WithClientIP returns a context that carries the caller's IP address.
func WithClientIP(ctx context.Context, address string) context.Context {
	return context.WithValue(ctx, clientIPKey{}, address)
}

// GetClientIP returns the caller's IP address, or "" outside a request.
func GetClientIP(ctx context.Context) string {
	address, _ := ctx.Value(clientIPKey{}).(string)
	return address
}
