package middleware

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"strings"

	"github.com/gofiber/fiber/v2"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
)

// HandleErrors writes every error in the API's one error format, and logs those that are not the caller's fault.
func HandleErrors(logger *slog.Logger) fiber.ErrorHandler {
	return func(c *fiber.Ctx, err error) error {
		refusal, isRefusal := errors.AsType[*apierror.Error](translateError(err))
		if !isRefusal {
			refusal = &apierror.Error{Status: http.StatusInternalServerError, Code: "internal_error", Message: "internal error"}
		}
		if refusal.Status >= http.StatusInternalServerError {
			logger.Error("request failed", "requestId", getRequestID(c), "error", database.RedactError(err))
		}

		body := api.Error{Code: refusal.Code, Message: refusal.Message, RequestID: api.OmitZero(getRequestID(c))}
		if len(refusal.Violations) > 0 {
			body.Details = new(api.MapItems(refusal.Violations, func(violation apierror.Violation) api.FieldViolation {
				return api.FieldViolation(violation)
			}))
		}
		return c.Status(refusal.Status).JSON(body)
	}
}

// translateError turns the library errors that have an HTTP meaning into refusals.
func translateError(err error) error {
	if fiberError, isFiberError := errors.AsType[*fiber.Error](err); isFiberError {
		// fiberError.Message can hold raw request headers.
		statusText := strings.ToLower(http.StatusText(fiberError.Code))
		return apierror.New(fiberError.Code, strings.ReplaceAll(statusText, " ", "_"), statusText)
	}
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apierror.NotFound("resource")
	case errors.Is(err, context.DeadlineExceeded):
		return apierror.Unavailable("timeout", "the request exceeded its deadline")
	case database.IsUnavailable(err):
		return apierror.Unavailable("service_unavailable", "the database is unavailable")
	default:
		return err
	}
}
