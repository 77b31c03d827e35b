// Package contact parses a poster's contact details and masks them for visitors.
package contact

import (
	"errors"
	"regexp"
	"strings"
	"unicode"

	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/phone"

	"golang.org/x/text/unicode/norm"
)

// ErrInvalidTelegram reports text that is neither a Telegram username nor a link to one.
var ErrInvalidTelegram = errors.New("telegram must be a username of 4 to 32 letters, digits or underscores")

var telegramPattern = regexp.MustCompile(`^(?i:(?:https?://)?(?:t|telegram)\.me/)?@?([A-Za-z]\w{3,31})/?$`)

// NormalizeTelegram returns the bare username in text, which may be `name`, `@name` or a t.me link.
func NormalizeTelegram(text string) (string, error) {
	trimmed := strings.TrimFunc(norm.NFKC.String(text), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
	})
	match := telegramPattern.FindStringSubmatch(trimmed)
	if match == nil {
		return "", ErrInvalidTelegram
	}
	return match[1], nil
}

// ParsePhone returns the number in a request's field in E.164 form.
func ParsePhone(field, text string) (string, error) {
	number, err := phone.Normalize(text)
	if err != nil {
		return "", apierror.InvalidField(field, "format")
	}
	return number, nil
}

// ParseOptionalPhone is ParsePhone, except that it returns "" for blank text.
func ParseOptionalPhone(field, text string) (string, error) {
	if strings.TrimSpace(text) == "" {
		return "", nil
	}
	return ParsePhone(field, text)
}

// ParseOptionalTelegram returns the bare username in a request's field, or "" for blank text.
func ParseOptionalTelegram(field, text string) (string, error) {
	if strings.TrimSpace(text) == "" {
		return "", nil
	}
	username, err := NormalizeTelegram(text)
	if err != nil {
		return "", apierror.InvalidField(field, "format")
	}
	return username, nil
}
