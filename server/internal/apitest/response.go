package apitest

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy/pathpattern"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
)

// maxPageCount stops ListAllItems on a cursor that never ends.
const maxPageCount = 1000

// Response is a response that has been read to its end.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// RequireSuccess stops the test unless the status is 2xx.
func (r Response) RequireSuccess(t testing.TB) {
	t.Helper()
	require.Less(t, r.StatusCode, http.StatusMultipleChoices, "expected success, received %s", r.Body)
}

// DecodeError returns the body of a refusal, and stops the test if the request succeeded.
func (r Response) DecodeError(t testing.TB) api.Error {
	t.Helper()
	require.GreaterOrEqual(t, r.StatusCode, http.StatusBadRequest, "expected a refusal, received %s", r.Body)
	var body api.Error
	require.NoError(t, json.Unmarshal(r.Body, &body))
	return body
}

// DecodeJSON returns the body of a successful response, and stops the test on any other.
func DecodeJSON[T any](t testing.TB, response Response) T {
	t.Helper()
	response.RequireSuccess(t)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// ListAllItems follows nextCursor from the list at path and returns the items of every page.
func ListAllItems[T any](t testing.TB, client *Client, path string) []T {
	t.Helper()
	type page struct {
		Items      []T
		NextCursor *string
	}
	pageURL, err := url.Parse(path)
	require.NoError(t, err)
	query := pageURL.Query()

	var items []T
	for range maxPageCount {
		current := DecodeJSON[page](t, client.Get(t, pageURL.Path+"?"+query.Encode()))
		items = append(items, current.Items...)
		if current.NextCursor == nil {
			return items
		}
		query.Set("cursor", *current.NextCursor)
	}
	t.Fatalf("%s has more than %d pages", path, maxPageCount)
	return nil
}

// loadRoutes indexes the OpenAPI operations by "METHOD /path".
var loadRoutes = sync.OnceValues(func() (*pathpattern.Node, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	routes := &pathpattern.Node{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes.MustAdd(method+" "+api.BasePath+path, &routers.Route{Spec: document, Operation: operation}, nil)
		}
	}
	return routes, nil
})

func requireDocumentedResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	routes, err := loadRoutes()
	require.NoError(t, err)
	node, _ := routes.Match(request.Method + " " + request.URL.Path)
	if node == nil || !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: node.Value.(*routers.Route)},
		Status:                 response.StatusCode,
		Header:                 response.Header,
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)))
}
