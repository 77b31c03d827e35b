package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"runtime/debug"
	"time"

	"github.com/spf13/cobra"

	"jianlin/server/internal/app"
	"jianlin/server/internal/config"
	"jianlin/server/internal/integrations/mail"
	"jianlin/server/internal/integrations/partnerfeed"
	"jianlin/server/internal/integrations/sms"
	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/platform/database"
	"jianlin/server/migrations"
)

const (
	// defaultMemoryLimitBytes is a soft limit. Without one, a burst of uploads multiplies the heap before it is collected.
	defaultMemoryLimitBytes = 400 << 20
	// defaultGCPercent spaces out collections: the live heap is so small that Go's 100 runs one every hundred requests.
	defaultGCPercent = 200
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API, deliver mail and run the periodic jobs until SIGINT or SIGTERM",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			if os.Getenv("GOMEMLIMIT") == "" {
				debug.SetMemoryLimit(defaultMemoryLimitBytes)
			}
			if os.Getenv("GOGC") == "" {
				debug.SetGCPercent(defaultGCPercent)
			}
			return runServer(command.Context())
		},
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.LoadServer(os.Environ())
	if err != nil {
		return err
	}
	if err := os.MkdirAll(settings.MediaDirectory, 0o750); err != nil {
		return fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	db, err := database.Open(ctx, settings.DatabaseURL, database.DefaultPoolSize)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := migrations.RequireApplied(db.WithContext(ctx)); err != nil {
		return err
	}

	dependencies := app.Dependencies{
		DB:                 db,
		DatabaseURL:        settings.DatabaseURL,
		Logger:             slog.New(slog.NewJSONHandler(os.Stdout, nil)),
		Now:                time.Now,
		PublicURL:          settings.PublicURL,
		JWTSecret:          []byte(settings.JWTSecret),
		MediaDirectory:     settings.MediaDirectory,
		MetricsAddress:     settings.MetricsAddress,
		RateLimitPerMinute: settings.RateLimitPerMinute,
		TrustedProxies:     settings.TrustedProxies,
	}

	mailSender, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	dependencies.Account = buildAccountSettings(settings, mailSender)

	if settings.PartnerFeedURL != "" {
		dependencies.PartnerFeed, err = partnerfeed.NewClient(settings.PartnerFeedURL, settings.PartnerFeedToken)
		if err != nil {
			return err
		}
	}

	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	return application.Run(ctx, settings.HTTPAddress)
}

func buildAccountSettings(settings config.Server, mailSender mail.Sender) account.Settings {
	accountSettings := account.Settings{
		MailSender:         mailSender,
		SMSRegions:         settings.SMSRegions,
		SMSDailyLimit:      settings.SMSDailyLimit,
		AddressHourlyLimit: settings.AuthLimitPerHour,
	}
	if settings.SMSGatewayURL != "" {
		accountSettings.SMSSender = sms.NewGateway(settings.SMSGatewayURL, settings.SMSGatewayToken)
	}
	return accountSettings
}
