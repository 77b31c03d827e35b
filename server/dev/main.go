// Command dev runs the API for development, with demo data and with fakes in place of the integrations.
// It runs in the server directory: `go -C server run ./dev`.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"math"
	"net"
	"net/http"
	"net/url"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"jianlin/server/dev/devdatabase"
	"jianlin/server/dev/fakes"
	"jianlin/server/dev/seed"
	"jianlin/server/internal/app"
	"jianlin/server/internal/platform/database"
)

const repositoryDirectory = ".."

type devSettings struct {
	DatabaseURL    string     `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/jianlin_dev?sslmode=disable"`
	HTTPAddress    string     `env:"HTTP_ADDRESS" envDefault:":8080"`
	PublicURL      string     `env:"PUBLIC_URL"`
	MediaDirectory string     `env:"MEDIA_DIRECTORY" envDefault:"../.local/media"`
	JWTSecret      string     `env:"JWT_SECRET" envDefault:"development-only"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

func main() {
	shouldReset := flag.Bool("reset", false, "drop the database first, and seed it again")
	flag.Parse()
	if err := runServer(*shouldReset); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runServer(shouldReset bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if shouldReset {
		if err := devdatabase.Drop(ctx, settings.DatabaseURL); err != nil {
			return err
		}
	}
	db, err := devdatabase.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)

	// devRoutes serves the paths under /dev, which the production server does not have.
	devRoutes := http.NewServeMux()
	inbox := fakes.NewInbox(os.Stdout)
	devRoutes.Handle("GET /dev/inbox", inbox)

	partnerFeed, err := seed.LoadPartnerFeed(repositoryDirectory, time.Now())
	if err != nil {
		return err
	}
	partnerPhotos := http.FileServer(http.Dir(repositoryDirectory + "/.local/demo-images"))
	devRoutes.Handle("GET "+fakes.PartnerPhotoPath, http.StripPrefix(fakes.PartnerPhotoPath, partnerPhotos))

	dependencies := app.Dependencies{
		DB:                 db,
		DatabaseURL:        settings.DatabaseURL,
		Logger:             slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:                time.Now,
		PublicURL:          settings.PublicURL,
		JWTSecret:          []byte(settings.JWTSecret),
		MediaDirectory:     settings.MediaDirectory,
		PartnerFeed:        partnerFeed,
		RateLimitPerMinute: math.MaxInt32,
		AllowOrigin:        isLocalOrigin,
		Account:            fakes.BuildAccountSettings(inbox),
	}
	if err := seed.InsertDemoData(ctx, dependencies, repositoryDirectory); err != nil {
		return err
	}

	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	application.MountHandler("/dev", devRoutes)
	return application.Run(ctx, settings.HTTPAddress)
}

func loadSettings() (devSettings, error) {
	settings, err := env.ParseAs[devSettings]()
	if err != nil {
		return devSettings{}, err
	}
	_, port, err := net.SplitHostPort(settings.HTTPAddress)
	if err != nil {
		return devSettings{}, fmt.Errorf("parse HTTP_ADDRESS: %w", err)
	}
	settings.PublicURL = cmp.Or(settings.PublicURL, "http://localhost:"+port)
	return settings, nil
}

// isLocalOrigin admits the browser preview and the console, on this machine or on its private network.
func isLocalOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address := net.ParseIP(parsed.Hostname())
	return parsed.Hostname() == "localhost" || address.IsLoopback() || address.IsPrivate()
}
