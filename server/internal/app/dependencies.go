package app

import (
	"log/slog"
	"time"

	"gorm.io/gorm"

	"jianlin/server/internal/integrations/partnerfeed"
	"jianlin/server/internal/modules/account"
)

// Dependencies are everything that an entry point decides: settings, the clock and the integrations.
type Dependencies struct {
	DB *gorm.DB
	// DatabaseURL is the address of DB, for connections that LISTEN outside its pool.
	DatabaseURL string
	Logger      *slog.Logger
	Now         func() time.Time

	// PublicURL is the origin in the links that the server sends, without a trailing slash.
	PublicURL string
	// JWTSecret signs session tokens and private image URLs.
	JWTSecret      []byte
	MediaDirectory string

	// Account holds the SMS and mail integrations and the sign-in limits.
	Account account.Settings

	// PartnerFeed is nil when there is no partner agency.
	PartnerFeed partnerfeed.Feed

	// MetricsAddress is where Run serves Prometheus metrics. Empty serves none.
	MetricsAddress string

	RateLimitPerMinute int
	// TrustedProxies are the addresses and ranges whose X-Real-IP header names the caller.
	TrustedProxies []string
	// AllowOrigin reports whether a web page on another origin may call the API. Nil allows none.
	AllowOrigin func(origin string) bool
}
