// Package apitest runs the real server on a database of its own for each test.
package apitest

import (
	"context"
	"crypto/rand"
	"io"
	"log/slog"
	"math"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jianlin/server/dev/fakes"
	"jianlin/server/internal/app"
)

// Server is a running API. Its embedded Client is a visitor. Periodic jobs and mail delivery do not run: a test calls
// their services.
type Server struct {
	*Client
	// URL is the server's origin.
	URL          string
	DB           *gorm.DB
	Clock        *fakes.FakeClock
	Inbox        *fakes.Inbox
	Services     *app.Services
	Dependencies app.Dependencies
}

// NewServer starts a server that holds only the launch content. Each override edits its dependencies first.
func NewServer(t testing.TB, overrides ...func(*app.Dependencies)) *Server {
	t.Helper()
	db, databaseURL := NewDatabase(t)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	server := &Server{URL: "http://" + listener.Addr().String(), DB: db, Inbox: fakes.NewInbox(io.Discard)}
	server.Clock = fakes.NewFakeClock(time.Now().Truncate(time.Second))
	server.Dependencies = app.Dependencies{
		DB:                 db,
		DatabaseURL:        databaseURL,
		Logger:             slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:                server.Clock.Now,
		PublicURL:          server.URL,
		JWTSecret:          []byte(rand.Text()),
		MediaDirectory:     t.TempDir(),
		RateLimitPerMinute: math.MaxInt32,
		Account:            fakes.BuildAccountSettings(server.Inbox),
	}
	for _, override := range overrides {
		override(&server.Dependencies)
	}

	application, err := app.New(server.Dependencies)
	require.NoError(t, err)
	serveUntilCleanup(t, application, listener)
	server.Services = application.Services
	server.Client = NewClient(t, server.URL, &http.Transport{})
	return server
}

func serveUntilCleanup(t testing.TB, application *app.App, listener net.Listener) {
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error)
	go func() { result <- application.Serve(ctx, listener) }()
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, <-result)
	})
}
