// Package config reads the production settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/nyaruka/phonenumbers"

	"jianlin/server/internal/platform/network"
)

const (
	minSecretLength            = 32
	minSecretDistinctRuneCount = 8
)

// Database holds the settings of the commands that only use PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of `jianlin serve`.
type Server struct {
	Database
	PublicURL          string   `env:"PUBLIC_URL,notEmpty"`
	JWTSecret          string   `env:"JWT_SECRET,notEmpty"`
	MediaDirectory     string   `env:"MEDIA_DIRECTORY,notEmpty"`
	HTTPAddress        string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress     string   `env:"METRICS_ADDRESS"`
	RateLimitPerMinute int      `env:"RATE_LIMIT_PER_MINUTE" envDefault:"6000"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`

	SMTPURL          string   `env:"SMTP_URL,notEmpty"`
	MailFrom         string   `env:"MAIL_FROM,notEmpty"`
	SMSGatewayURL    string   `env:"SMS_GATEWAY_URL"`
	SMSGatewayToken  string   `env:"SMS_GATEWAY_TOKEN"`
	SMSRegions       []string `env:"SMS_REGIONS" envDefault:"KH,CN,HK,MO,TW,MY,SG,TH,VN"`
	SMSDailyLimit    int      `env:"SMS_DAILY_LIMIT" envDefault:"2000"`
	AuthLimitPerHour int      `env:"AUTH_LIMIT_PER_HOUR" envDefault:"60"`

	PartnerFeedURL   string `env:"PARTNER_FEED_URL"`
	PartnerFeedToken string `env:"PARTNER_FEED_TOKEN"`
}

// LoadDatabase reads Database from environment, a list of NAME=value entries.
func LoadDatabase(environment []string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: env.ToMap(environment)})
}

// LoadServer reads Server from environment. Its error names every variable that is missing or weak.
func LoadServer(environment []string) (Server, error) {
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Server{}, nameUnparsedVariable(err)
	}
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	for index, proxy := range settings.TrustedProxies {
		settings.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return settings, errors.Join(
		validateHTTPSURL("PUBLIC_URL", settings.PublicURL),
		validateSecret("JWT_SECRET", settings.JWTSecret),
		validateLimit("RATE_LIMIT_PER_MINUTE", settings.RateLimitPerMinute),
		validateLimit("AUTH_LIMIT_PER_HOUR", settings.AuthLimitPerHour),
		validateLimit("SMS_DAILY_LIMIT", settings.SMSDailyLimit),
		validateSMSGateway(settings),
		validatePartnerFeed(settings.PartnerFeedURL),
		validateProxies(settings.TrustedProxies),
	)
}

// nameUnparsedVariable adds the variable's name to a parse error, which names only the struct field.
func nameUnparsedVariable(err error) error {
	parseError, isParseError := errors.AsType[env.ParseError](err)
	if !isParseError {
		return err
	}
	field, _ := reflect.TypeFor[Server]().FieldByName(parseError.Name)
	variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	return fmt.Errorf("%s is invalid: %w", variable, err)
}

func validateHTTPSURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Hostname() == "" {
		return fmt.Errorf("%s must be an absolute URL", variable)
	}
	if parsed.Scheme == "https" || (parsed.Scheme == "http" && network.IsLoopback(parsed.Hostname())) {
		return nil
	}
	return fmt.Errorf("%s must use https unless its host is loopback, received scheme %q", variable, parsed.Scheme)
}

func validateSecret(variable, value string) error {
	distinctRunes := map[rune]bool{}
	for _, character := range value {
		distinctRunes[character] = true
	}
	if len(value) < minSecretLength || len(distinctRunes) < minSecretDistinctRuneCount {
		return fmt.Errorf("%s must be at least %d random characters; generate it with `openssl rand -hex 32`", variable, minSecretLength)
	}
	return nil
}

func validateLimit(variable string, limit int) error {
	if limit < 1 {
		return fmt.Errorf("%s must be positive, received %d", variable, limit)
	}
	return nil
}

func validateSMSGateway(settings Server) error {
	if settings.SMSGatewayURL == "" {
		return nil
	}
	for _, region := range settings.SMSRegions {
		if !phonenumbers.GetSupportedRegions()[region] {
			return fmt.Errorf("SMS_REGIONS must list ISO 3166-1 codes as in KH,CN, received %q", region)
		}
	}
	return validateHTTPSURL("SMS_GATEWAY_URL", settings.SMSGatewayURL)
}

func validatePartnerFeed(feedURL string) error {
	if feedURL == "" {
		return nil
	}
	return validateHTTPSURL("PARTNER_FEED_URL", feedURL)
}

func validateProxies(proxies []string) error {
	for _, proxy := range proxies {
		if _, err := netip.ParsePrefix(proxy); err != nil && net.ParseIP(proxy) == nil {
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, received %q", proxy)
		}
	}
	return nil
}
