package middleware_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/adaptor"
	"github.com/stretchr/testify/assert"

	"jianlin/server/internal/middleware"
)

func newSingleRequestServer() *fiber.App {
	server := fiber.New(fiber.Config{ErrorHandler: middleware.HandleErrors(slog.New(slog.DiscardHandler))})
	server.Use(middleware.LimitConcurrency(1))
	server.Get("/inner", func(c *fiber.Ctx) error { return c.SendStatus(http.StatusNoContent) })
	// This route answers with the status of a second request, which it sends while it is in progress.
	server.Get("/outer", func(c *fiber.Ctx) error { return c.SendStatus(getStatusCode(server, "/inner")) })
	return server
}

func getStatusCode(server *fiber.App, path string) int {
	recorder := httptest.NewRecorder()
	adaptor.FiberApp(server)(recorder, httptest.NewRequest(http.MethodGet, path, nil))
	return recorder.Code
}

func TestRequestOverTheConcurrencyLimitIsRefused(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusServiceUnavailable, getStatusCode(newSingleRequestServer(), "/outer"))
}

func TestFinishedRequestNoLongerCountsTowardTheConcurrencyLimit(t *testing.T) {
	t.Parallel()
	server := newSingleRequestServer()
	getStatusCode(server, "/outer")

	assert.Equal(t, http.StatusNoContent, getStatusCode(server, "/inner"))
}
