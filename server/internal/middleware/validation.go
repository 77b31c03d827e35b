package middleware

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/adaptor"
	"github.com/google/uuid"

	"jianlin/server/internal/platform/apierror"
)

const (
	maxJSONBodyBytes = 128 << 10

	// The generated handlers bind the value under this key. Decoding the body again would match names
	// case-insensitively, so {"stars":3,"Stars":99} would validate as 3 and bind as 99.
	validatedBodyKey = "x-oapi-codegen-validated-body"
)

// RejectEncodedBodies answers 415 to a compressed request, which Fiber would inflate without a size limit.
func RejectEncodedBodies(c *fiber.Ctx) error {
	if len(c.Request().Header.PeekAll(fiber.HeaderContentEncoding)) > 0 {
		return apierror.New(http.StatusUnsupportedMediaType, "unsupported_media_type", "Content-Encoding is not supported")
	}
	return c.Next()
}

// validateRequest checks the parameters and the JSON body against route. A handler checks any other body itself.
func validateRequest(route *routers.Route) fiber.Handler {
	requestBody := route.Operation.RequestBody
	hasJSONBody := requestBody != nil && requestBody.Value.Content[fiber.MIMEApplicationJSON] != nil
	options := &openapi3filter.Options{
		AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		ExcludeRequestBody: !hasJSONBody,
		KeepValidatedValue: true,
		MultiError:         true,
		SchemaValidationOptions: []openapi3.SchemaValidationOption{
			openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
		},
	}

	return func(c *fiber.Ctx) error {
		if hasJSONBody && len(c.Request().Body()) > maxJSONBodyBytes {
			message := fmt.Sprintf("a JSON body must not exceed %d bytes", maxJSONBodyBytes)
			return apierror.New(http.StatusRequestEntityTooLarge, "request_entity_too_large", message)
		}
		if decodedURL, err := url.QueryUnescape(c.OriginalURL()); err != nil || containsInvalidText(decodedURL) {
			return apierror.InvalidField("url", "encoding")
		}
		request, err := adaptor.ConvertRequest(c, false)
		if err != nil {
			return apierror.InvalidField("url", "format")
		}

		input := &openapi3filter.RequestValidationInput{Request: request, PathParams: c.AllParams(), Route: route, Options: options}
		if err := openapi3filter.ValidateRequest(c.UserContext(), input); err != nil {
			return translateValidationError(err)
		}
		if body, isValidated := request.Body.(interface{ ValidatedValue() any }); isValidated {
			if !utf8.Valid(c.Request().Body()) || containsInvalidText(body.ValidatedValue()) {
				return apierror.InvalidField("body", "encoding")
			}
			c.Locals(validatedBodyKey, body.ValidatedValue())
		}
		return c.Next()
	}
}

// containsInvalidText reports whether a decoded JSON value holds NUL or invalid UTF-8, which PostgreSQL refuses.
func containsInvalidText(value any) bool {
	switch typed := value.(type) {
	case string:
		return strings.ContainsRune(typed, 0) || !utf8.ValidString(typed)
	case []any:
		return slices.ContainsFunc(typed, containsInvalidText)
	case map[string]any:
		for key, property := range typed {
			if containsInvalidText(key) || containsInvalidText(property) {
				return true
			}
		}
	}
	return false
}
