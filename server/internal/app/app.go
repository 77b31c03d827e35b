// Package app wires the modules into one HTTP server.
package app

import (
	"net/http"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/adaptor"
	"github.com/gofiber/fiber/v2/middleware/compress"
	"github.com/gofiber/fiber/v2/middleware/cors"

	"jianlin/server/api"
	"jianlin/server/internal/metrics"
	"jianlin/server/internal/middleware"
	"jianlin/server/internal/modules/notification"
	"jianlin/server/internal/modules/webpage"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
)

const (
	// A larger body breaks the connection, which a client cannot tell from being offline. Handlers enforce
	// their own, lower limits with a proper response.
	maxBodyBytes          = 16 << 20
	maxHeaderBytes        = 32 << 10
	maxConcurrentRequests = 512
	transferTimeout       = time.Minute
	idleTimeout           = 2 * time.Minute
	readinessTimeout      = 2 * time.Second
	corsMaxAgeSeconds     = 3600
)

// App is the API server.
type App struct {
	Services *Services

	dependencies    Dependencies
	server          *fiber.App
	notificationHub *notification.Hub
	metrics         *metrics.Recorder
}

// New builds the services and registers every route.
func New(dependencies Dependencies) (*App, error) {
	app := &App{Services: NewServices(dependencies), dependencies: dependencies, server: newServer(dependencies)}
	app.metrics = metrics.NewRecorder(database.ListPools(dependencies.DB))
	app.registerCORS()
	app.registerProbes()
	app.registerMiddleware()
	app.registerNotificationSocket()
	if err := app.registerAPI(); err != nil {
		return nil, err
	}
	services := app.Services
	app.MountHandler("/pages", webpage.NewHandler(services.Account, services.Deletion, services.Support, dependencies.Logger))
	return app, nil
}

// MountHandler serves every path under pathPrefix with a net/http handler, which receives the full path.
func (a *App) MountHandler(pathPrefix string, handler http.Handler) {
	a.server.All(pathPrefix+"/*", middleware.PrepareContext(middleware.DefaultTimeout), func(c *fiber.Ctx) error {
		ctx := c.UserContext()
		return adaptor.HTTPHandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			handler.ServeHTTP(writer, request.WithContext(ctx))
		})(c)
	})
}

func newServer(dependencies Dependencies) *fiber.App {
	return fiber.New(fiber.Config{
		ErrorHandler:                 middleware.HandleErrors(dependencies.Logger),
		DisableStartupMessage:        true,
		CaseSensitive:                true,
		StrictRouting:                true,
		Immutable:                    true,
		BodyLimit:                    maxBodyBytes,
		DisablePreParseMultipartForm: true,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  transferTimeout,
		WriteTimeout:                 transferTimeout,
		IdleTimeout:                  idleTimeout,
		// Fiber reads the first address of X-Forwarded-For, which the caller controls.
		ProxyHeader:             "X-Real-IP",
		EnableIPValidation:      true,
		EnableTrustedProxyCheck: true,
		TrustedProxies:          dependencies.TrustedProxies,
	})
}

// registerProbes comes before the middleware, so that probes are neither logged nor rate limited.
func (a *App) registerProbes() {
	a.server.Get("/healthz", func(c *fiber.Ctx) error {
		return c.JSON(fiber.Map{"status": "ok"})
	})
	a.server.Get("/readyz", middleware.PrepareContext(readinessTimeout), func(c *fiber.Ctx) error {
		if err := a.dependencies.DB.WithContext(c.UserContext()).Exec("SELECT 1").Error; err != nil {
			return apierror.Unavailable("service_unavailable", "the database is unavailable")
		}
		return c.JSON(fiber.Map{"status": "ok"})
	})
}

// registerCORS precedes the probes, because the app requests /healthz to detect the end of an outage.
func (a *App) registerCORS() {
	if a.dependencies.AllowOrigin != nil {
		a.server.Use(cors.New(cors.Config{AllowOriginsFunc: a.dependencies.AllowOrigin, MaxAge: corsMaxAgeSeconds}))
	}
}

func (a *App) registerMiddleware() {
	a.server.Use(middleware.MeasureRequests(a.metrics))
	a.server.Use(middleware.LogRequests(a.dependencies.Logger))
	a.server.Use(middleware.RecoverPanics(a.dependencies.Logger))
	a.server.Use(middleware.SetDefaultHeaders)
	a.server.Use(middleware.LimitRate(a.dependencies.RateLimitPerMinute))
	a.server.Use(middleware.LimitConcurrency(maxConcurrentRequests))
	a.server.Use(middleware.RejectEncodedBodies)
	a.server.Use(compress.New(compress.Config{Level: compress.LevelBestSpeed}))
}

// registerNotificationSocket adds the websocket, which is outside OpenAPI and authenticates in its first message.
func (a *App) registerNotificationSocket() {
	a.notificationHub = notification.NewHub()
	handler := notification.NewSocketHandler(a.Services.Notification, a.notificationHub, a.Services.Account.AuthenticateToken)
	a.server.Get(api.BasePath+"/notifications/socket", websocket.New(func(connection *websocket.Conn) {
		handler.ServeSocket(connection.Conn)
	}))
}

func (a *App) registerAPI() error {
	group := a.server.Group(api.BasePath)
	group.Get("/openapi.json", func(c *fiber.Ctx) error {
		return c.Type("json").Send(api.Document)
	})

	router, err := middleware.NewOperationRouter(group, api.Document, a.Services.Account.AuthenticateToken)
	if err != nil {
		return err
	}
	api.RegisterHandlers(router, api.NewStrictHandler(newHandlers(a.Services), nil))
	return nil
}
