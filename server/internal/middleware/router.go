package middleware

import (
	"fmt"
	"regexp"
	"time"

	"jianlin/server/internal/platform/identity"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v2"
)

// timeoutExtension lets an OpenAPI operation replace DefaultTimeout.
const timeoutExtension = "x-timeout-seconds"

var fiberPathParameter = regexp.MustCompile(`:(\w+)`)

// operationRouter binds the checks to each route when it is registered. No second router matches the request,
// so no spelling of a URL can reach one operation's handler through another operation's checks.
type operationRouter struct {
	fiber.Router
	document     *openapi3.T
	authenticate identity.AuthenticateFunc
}

// NewOperationRouter returns a router for the operations of openAPIDocument. Before each handler it sets the
// deadline, authorizes the caller and validates the request, in that order.
func NewOperationRouter(router fiber.Router, openAPIDocument []byte, authenticate identity.AuthenticateFunc) (fiber.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(openAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	return operationRouter{Router: router, document: document, authenticate: authenticate}, nil
}

func (r operationRouter) Get(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Router.Get(path, r.prependChecks(fiber.MethodGet, path, handlers)...)
}

func (r operationRouter) Post(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Router.Post(path, r.prependChecks(fiber.MethodPost, path, handlers)...)
}

func (r operationRouter) Put(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Router.Put(path, r.prependChecks(fiber.MethodPut, path, handlers)...)
}

func (r operationRouter) Patch(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Router.Patch(path, r.prependChecks(fiber.MethodPatch, path, handlers)...)
}

func (r operationRouter) Delete(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Router.Delete(path, r.prependChecks(fiber.MethodDelete, path, handlers)...)
}

func (r operationRouter) prependChecks(method, fiberPath string, handlers []fiber.Handler) []fiber.Handler {
	path := fiberPathParameter.ReplaceAllString(fiberPath, "{$1}")
	pathItem := r.document.Paths.Value(path)
	operation := pathItem.GetOperation(method)

	timeout := DefaultTimeout
	if seconds, isSet := operation.Extensions[timeoutExtension].(float64); isSet {
		timeout = time.Duration(seconds * float64(time.Second))
	}
	return append([]fiber.Handler{
		PrepareContext(timeout),
		authorizeRequest(path, r.authenticate),
		validateRequest(&routers.Route{Spec: r.document, Path: path, PathItem: pathItem, Method: method, Operation: operation}),
	}, handlers...)
}
