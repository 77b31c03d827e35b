// Package middleware holds the checks and the bookkeeping that surround every handler.
package middleware

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"
	fiberrecover "github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/google/uuid"

	"jianlin/server/internal/metrics"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/identity"
)

// DefaultTimeout is under the app's 15 s, so that the user sees the server's answer and not the offline banner.
const DefaultTimeout = 12 * time.Second

// MeasureRequests records each request under its route pattern. It precedes LogRequests, which settles the status.
func MeasureRequests(recorder *metrics.Recorder) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startedAt := time.Now()
		err := c.Next()
		recorder.ObserveRequest(c.Method(), c.Route().Path, c.Response().StatusCode(), time.Since(startedAt))
		return err
	}
}

// LogRequests gives each request an id and logs its outcome. It logs the path only, because query strings and
// headers can reveal the user's position.
func LogRequests(logger *slog.Logger) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startedAt := time.Now()
		c.Set(fiber.HeaderXRequestID, uuid.NewString())

		err := c.Next()
		if err != nil {
			// The status is known only after the error handler has run.
			err = c.App().ErrorHandler(c, err)
		}

		logger.Info("request",
			"requestId", getRequestID(c),
			"method", c.Method(),
			"path", c.Path(),
			"status", c.Response().StatusCode(),
			"durationMs", time.Since(startedAt).Milliseconds(),
		)
		return err
	}
}

// RecoverPanics turns a handler's panic into a 500 and logs its stack.
func RecoverPanics(logger *slog.Logger) fiber.Handler {
	return fiberrecover.New(fiberrecover.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(c *fiber.Ctx, _ any) {
			logger.Error("handler panicked", "requestId", getRequestID(c), "stack", string(debug.Stack()))
		},
	})
}

// SetDefaultHeaders keeps responses out of caches and referrers. A handler may override each header.
func SetDefaultHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

// LimitRate answers 429 to an IP address that sends this process more than requestsPerMinute requests.
func LimitRate(requestsPerMinute int) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:        requestsPerMinute,
		Expiration: time.Minute,
		LimitReached: func(*fiber.Ctx) error {
			return apierror.RateLimited(fmt.Sprintf("more than %d requests per minute", requestsPerMinute))
		},
	})
}

// LimitConcurrency answers 503 while maxRequestCount requests are in progress. Without it, an overloaded server
// queues requests for a database connection until they all time out.
func LimitConcurrency(maxRequestCount int) fiber.Handler {
	semaphore := make(chan struct{}, maxRequestCount)
	return func(c *fiber.Ctx) error {
		select {
		case semaphore <- struct{}{}:
			defer func() { <-semaphore }()
			return c.Next()
		default:
			return apierror.Unavailable("service_unavailable", fmt.Sprintf("%d requests are in progress", maxRequestCount))
		}
	}
}

// PrepareContext gives the handler's context a deadline and the caller's IP address.
func PrepareContext(timeout time.Duration) fiber.Handler {
	return func(c *fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(c.UserContext(), timeout)
		defer cancel()
		c.SetUserContext(identity.WithClientIP(ctx, c.IP()))
		return c.Next()
	}
}

func getRequestID(c *fiber.Ctx) string {
	return c.GetRespHeader(fiber.HeaderXRequestID)
}
