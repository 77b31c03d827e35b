package app_test

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
	"jianlin/server/internal/platform/database"
)

func TestProbesSucceedWithAReachableDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, path := range []string{"/healthz", "/readyz"} {
		assert.Equal(t, http.StatusOK, server.Get(t, server.URL+path).StatusCode, path)
	}
}

func TestLivenessProbeAnswersAnAllowedOrigin(t *testing.T) {
	t.Parallel()
	const origin = "http://localhost:8082"
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.AllowOrigin = func(candidate string) bool { return candidate == origin }
	})

	response := server.WithHeader("Origin", origin).Get(t, server.URL+"/healthz")

	assert.Equal(t, origin, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestReadinessFailsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	database.Close(server.DB)

	assert.Equal(t, http.StatusServiceUnavailable, server.Get(t, server.URL+"/readyz").StatusCode)
}

func TestOpenAPIDocumentIsServed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, api.Document, server.Get(t, "/openapi.json").Body)
}

func TestUnknownPathUsesTheErrorFormat(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Get(t, "/unknown")

	expected := api.Error{Code: "not_found", Message: "not found", RequestID: new(response.Header.Get("X-Request-ID"))}
	assert.Equal(t, expected, response.DecodeError(t))
}

func TestResponseIsCompressed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.WithHeader("Accept-Encoding", "gzip").Get(t, "/openapi.json")

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestCompressedRequestIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.WithHeader("Content-Encoding", "gzip").Post(t, "/search/trending", map[string]string{"query": "火锅"})

	assert.Equal(t, http.StatusUnsupportedMediaType, response.StatusCode)
}

func TestRateLimitIgnoresTheAddressHeaderOfAnUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.RateLimitPerMinute = 1 })
	server.WithHeader("X-Real-IP", "192.0.2.1").Get(t, "/catalog")

	response := server.WithHeader("X-Real-IP", "192.0.2.2").Get(t, "/catalog")

	assert.Equal(t, "rate_limited", response.DecodeError(t).Code)
}

func TestRateLimitCountsEachCallerBehindATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.RateLimitPerMinute = 1
		dependencies.TrustedProxies = []string{"127.0.0.1"}
	})
	server.WithHeader("X-Real-IP", "192.0.2.1").Get(t, "/catalog")

	response := server.WithHeader("X-Real-IP", "192.0.2.2").Get(t, "/catalog")

	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestRequestLogOmitsQueryAndHeaders(t *testing.T) {
	t.Parallel()
	var output bytes.Buffer
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&output, nil))
	})

	server.WithHeader("X-User-Location", "11.5564,104.9282").Get(t, "/catalog?bounds=11.5,104.9,11.6,104.9282")

	assert.Contains(t, output.String(), "path=/api/v1/catalog status=200")
	assert.NotContains(t, output.String(), "104.9282")
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application, err := app.New(server.Dependencies)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	observed := &observedListener{Listener: listener, closed: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	application.MountHandler("/slow", http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		startShutdown()
		<-observed.closed
		writer.WriteHeader(http.StatusAccepted)
	}))
	result := make(chan error)
	go func() { result <- application.Serve(ctx, observed) }()

	response := server.Get(t, "http://"+listener.Addr().String()+"/slow/request")

	assert.Equal(t, http.StatusAccepted, response.StatusCode)
	assert.NoError(t, <-result)
}

// observedListener closes its channel when the server stops accepting connections.
type observedListener struct {
	net.Listener
	closed    chan struct{}
	closeOnce sync.Once
}

func (l *observedListener) Close() error {
	l.closeOnce.Do(func() { close(l.closed) })
	return l.Listener.Close()
}
