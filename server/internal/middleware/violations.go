package middleware

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"jianlin/server/internal/platform/apierror"
)

const maxViolationCount = 20

// violationList flattens the validator's error tree. It keeps fields, rules and limits, and none of the
// validator's messages, which can quote a password or a position.
type violationList struct {
	violations   []apierror.Violation
	descriptions []string
}

func translateValidationError(err error) error {
	var list violationList
	list.addError(err, nil)
	return apierror.InvalidRequest(strings.Join(list.descriptions, "; "), list.violations)
}

func (l *violationList) addError(err error, fieldPath []string) {
	switch typed := err.(type) { //nolint:errorlint // Each level of the tree is visited, so nothing is unwrapped.
	case openapi3.MultiError:
		for _, child := range typed {
			l.addError(child, fieldPath)
		}
	case *openapi3filter.RequestError:
		if typed.Parameter != nil {
			fieldPath = []string{typed.Parameter.Name}
		}
		l.addError(typed.Err, fieldPath)
	case *openapi3.SchemaError:
		fieldPath = slices.Concat(fieldPath, typed.JSONPointer())
		if causes, hasCauses := errors.AsType[openapi3.MultiError](typed.Origin); hasCauses && typed.SchemaField == "allOf" {
			l.addError(causes, fieldPath)
			return
		}
		l.addViolation(fieldPath, typed.SchemaField, formatLimit(typed))
	default:
		rule := "format"
		if errors.Is(err, openapi3filter.ErrInvalidRequired) {
			rule = "required"
		}
		l.addViolation(fieldPath, rule, "")
	}
}

func (l *violationList) addViolation(fieldPath []string, rule, limit string) {
	if len(l.violations) == maxViolationCount {
		return
	}
	field := "body"
	if len(fieldPath) > 0 {
		field = strings.Join(fieldPath, ".")
	}
	l.violations = append(l.violations, apierror.Violation{Field: field, Rule: rule})
	l.descriptions = append(l.descriptions, strings.TrimSpace(field+" violates "+rule+" "+limit))
}

// formatLimit returns the schema's value for the violated rule, or "" for a rule without one.
func formatLimit(schemaError *openapi3.SchemaError) string {
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "minLength":
		return fmt.Sprint(schema.MinLength)
	case "maxLength":
		return fmt.Sprint(*schema.MaxLength)
	case "minItems":
		return fmt.Sprint(schema.MinItems)
	case "maxItems":
		return fmt.Sprint(*schema.MaxItems)
	case "minimum":
		return fmt.Sprint(*schema.Min)
	case "maximum":
		return fmt.Sprint(*schema.Max)
	case "enum":
		return fmt.Sprint(schema.Enum)
	default:
		return ""
	}
}
