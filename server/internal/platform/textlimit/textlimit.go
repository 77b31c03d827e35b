// Package textlimit measures user text as the app does: in code points, after trimming.
package textlimit

import (
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"jianlin/server/internal/platform/apierror"
)

// Trim returns value without surrounding white space, or a validation error for field if its length is out of range.
func Trim(field, value string, minLength, maxLength int) (string, error) {
	trimmed := strings.TrimFunc(value, isWhiteSpace)
	length := utf8.RuneCountInString(trimmed)
	if length >= minLength && length <= maxLength {
		return trimmed, nil
	}
	rule := "maxLength"
	if length < minLength {
		rule = "minLength"
	}
	message := fmt.Sprintf("%s must have %d to %d characters, received %d", field, minLength, maxLength, length)
	return "", apierror.InvalidRequest(message, []apierror.Violation{{Field: field, Rule: rule}})
}

// TrimRequired is Trim for a field that must not be blank and whose maximum length the OpenAPI schema enforces.
func TrimRequired(field, value string) (string, error) {
	trimmed := strings.TrimFunc(value, isWhiteSpace)
	if trimmed == "" {
		return "", apierror.InvalidField(field, "required")
	}
	return trimmed, nil
}

// BuildExcerpt returns text on one line, cut to maxLength code points and then ended with an ellipsis.
func BuildExcerpt(text string, maxLength int) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxLength {
		return string(characters)
	}
	return string(characters[:maxLength]) + "…"
}

// isWhiteSpace includes U+FEFF, as JavaScript's String.prototype.trim does.
func isWhiteSpace(character rune) bool {
	return unicode.IsSpace(character) || character == '\uFEFF'
}
