package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"jianlin/server/api"
)

// Client calls the API as one caller. A path is relative to /api/v1, unless it is an absolute URL.
type Client struct {
	origin     string
	header     http.Header
	httpClient *http.Client
}

// NewClient returns a visitor of the server at origin.
func NewClient(t testing.TB, origin string, transport *http.Transport) *Client {
	httpClient := &http.Client{Transport: transport}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{origin: origin, header: http.Header{}, httpClient: httpClient}
}

// WithHeader returns a copy of the client that sends the header with every request.
func (c *Client) WithHeader(name, value string) *Client {
	header := c.header.Clone()
	header.Set(name, value)
	return &Client{origin: c.origin, header: header, httpClient: c.httpClient}
}

// WithToken returns a copy of the client that is signed in with the session token.
func (c *Client) WithToken(token string) *Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodGet, path, nil)
}

// Post sends body as JSON in a POST request.
func (c *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPost, path, body)
}

// Put sends body as JSON in a PUT request.
func (c *Client) Put(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(t testing.TB, method, path string, body any) Response {
	t.Helper()
	if body == nil {
		return c.SendBytes(t, method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return c.SendBytes(t, method, path, "application/json", encoded)
}

// SendBytes sends body unchanged. It fails the test if a JSON response contradicts the OpenAPI description.
func (c *Client) SendBytes(t testing.TB, method, path, contentType string, body []byte) Response {
	t.Helper()
	requestURL := path
	if strings.HasPrefix(path, "/") {
		requestURL = c.origin + api.BasePath + path
	}
	request, err := http.NewRequestWithContext(t.Context(), method, requestURL, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}

	httpResponse, err := c.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}
	requireDocumentedResponse(t, request, response)
	return response
}
