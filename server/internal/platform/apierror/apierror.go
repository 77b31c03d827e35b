// Package apierror defines the refusals that services return and that the API reports to its caller.
package apierror

import (
	"net/http"
)

// Error is a refusal with an HTTP status and a stable snake_case code, which the app maps to Chinese.
// Message is technical English and never includes a secret or the user's position.
type Error struct {
	Status     int
	Code       string
	Message    string
	Violations []Violation
}

// Violation names a request field and the rule that its value breaks.
type Violation struct {
	Field string
	Rule  string
}

func (e *Error) Error() string {
	return e.Message
}

// New returns a refusal with any status. Status 401 is reserved for InvalidSession.
func New(status int, code, message string) error {
	return &Error{Status: status, Code: code, Message: message}
}

// BadRequest returns a 400 for a request that is wrong as a whole.
func BadRequest(code, message string) error {
	return New(http.StatusBadRequest, code, message)
}

// InvalidField returns a 400 for one field.
func InvalidField(field, rule string) error {
	return InvalidRequest(field+" violates "+rule, []Violation{{Field: field, Rule: rule}})
}

// InvalidRequest returns a 400 for violations, with a message of the caller's, such as one that states a limit.
func InvalidRequest(message string, violations []Violation) error {
	return &Error{Status: http.StatusBadRequest, Code: "validation_failed", Message: message, Violations: violations}
}

// InvalidSession returns the 401 on which the app signs the user out.
func InvalidSession() error {
	return New(http.StatusUnauthorized, "invalid_session", "the session token is missing, expired or revoked")
}

// Forbidden returns a 403.
func Forbidden(code, message string) error {
	return New(http.StatusForbidden, code, message)
}

// NotFound returns a 404 for a resource that does not exist or that the caller may not see.
func NotFound(resource string) error {
	return New(http.StatusNotFound, "not_found", resource+" not found")
}

// Conflict returns a 409.
func Conflict(code, message string) error {
	return New(http.StatusConflict, code, message)
}

// RateLimited returns a 429.
func RateLimited(message string) error {
	return New(http.StatusTooManyRequests, "rate_limited", message)
}

// Unavailable returns a 503 for a dependency that is unconfigured or unreachable.
func Unavailable(code, message string) error {
	return New(http.StatusServiceUnavailable, code, message)
}
