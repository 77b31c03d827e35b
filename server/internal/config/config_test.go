package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/config"
)

// buildEnvironment returns a valid environment in which each override replaces or adds one variable.
func buildEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres://localhost/jianlin",
		"PUBLIC_URL=https://api.example.com",
		"JWT_SECRET=0123456789abcdef0123456789abcdef",
		"SMTP_URL=smtp://mail.example.com",
		"MAIL_FROM=no-reply@example.com",
		"MEDIA_DIRECTORY=/var/lib/jianlin",
		"SMTP_URL=smtps://smtp.example.com",
		"MAIL_FROM=no-reply@example.com",
	}, overrides...)
}

func TestLoadServerAcceptsValidValues(t *testing.T) {
	for _, override := range []string{
		"PUBLIC_URL=http://localhost:8080",
		"PUBLIC_URL=http://127.0.0.1:8080",
		"TRUSTED_PROXIES=127.0.0.1, 10.0.0.0/8",
	} {
		_, err := config.LoadServer(buildEnvironment(override))

		assert.NoError(t, err, override)
	}
}

func TestLoadServerNamesAMissingOrWeakVariable(t *testing.T) {
	for _, override := range []string{
		"DATABASE_URL=",
		"MEDIA_DIRECTORY=",
		"PUBLIC_URL=http://api.example.com",
		"PUBLIC_URL=api.example.com",
		"JWT_SECRET=secret",
		"SMS_GATEWAY_URL=http://sms.example.com/send",
		"SMS_DAILY_LIMIT=0",
		"JWT_SECRET=" + strings.Repeat("a", 64),
		"RATE_LIMIT_PER_MINUTE=0",
		"RATE_LIMIT_PER_MINUTE=many",
		"TRUSTED_PROXIES=nginx",
	} {
		variable, _, _ := strings.Cut(override, "=")

		_, err := config.LoadServer(buildEnvironment(override))

		assert.ErrorContains(t, err, variable, override)
	}
}

func TestLoadServerRemovesTheTrailingSlashOfPublicURL(t *testing.T) {
	settings, err := config.LoadServer(buildEnvironment("PUBLIC_URL=https://api.example.com/"))

	require.NoError(t, err)
	assert.Equal(t, "https://api.example.com", settings.PublicURL)
}
