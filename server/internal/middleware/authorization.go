package middleware

import (
	"strings"

	"github.com/gofiber/fiber/v2"

	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/identity"
)

// authorizeRequest admits members to an OpenAPI path under /me and moderators to one under /admin. It identifies
// the caller of a public path too, because blocks and contact masking depend on who is reading.
func authorizeRequest(openAPIPath string, authenticate identity.AuthenticateFunc) fiber.Handler {
	firstSegment, _, _ := strings.Cut(strings.TrimPrefix(openAPIPath, "/"), "/")
	requiresModerator := firstSegment == "admin"
	requiresSession := requiresModerator || firstSegment == "me"

	return func(c *fiber.Ctx) error {
		header := c.Get(fiber.HeaderAuthorization)
		if header == "" && !requiresSession {
			return c.Next()
		}
		scheme, token, _ := strings.Cut(header, " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return apierror.InvalidSession()
		}
		user, err := authenticate(c.UserContext(), token)
		if err != nil {
			return err
		}
		if requiresModerator && user.Role != identity.RoleModerator {
			return apierror.Forbidden("forbidden", "paths under /admin require the moderator role")
		}
		c.SetUserContext(identity.WithUser(c.UserContext(), user))
		return c.Next()
	}
}
