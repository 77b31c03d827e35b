package middleware_test

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/middleware"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/identity"
)

// authenticateByRole accepts the name of a role as a token.
func authenticateByRole(_ context.Context, token string) (identity.User, error) {
	if role := identity.Role(token); role == identity.RoleMember || role == identity.RoleModerator {
		return identity.User{Role: role}, nil
	}
	return identity.User{}, apierror.InvalidSession()
}

func respondWithRole(c *fiber.Ctx) error {
	user, _ := identity.GetUser(c.UserContext())
	return c.JSON(fiber.Map{"role": user.Role})
}

type testResponse struct {
	api.Error
	Status int
	Role   identity.Role
}

func sendRequest(t *testing.T, request *http.Request) testResponse {
	t.Helper()
	document, err := os.ReadFile("testdata/openapi.yaml")
	require.NoError(t, err)
	server := fiber.New(fiber.Config{ErrorHandler: middleware.HandleErrors(slog.New(slog.DiscardHandler))})
	router, err := middleware.NewOperationRouter(server, document, authenticateByRole)
	require.NoError(t, err)
	router.Get("/me/notes", respondWithRole)
	router.Get("/admin/notes/:id", respondWithRole)
	router.Get("/merchants", respondWithRole)
	router.Post("/reviews", respondWithRole)
	router.Get("/imports", func(c *fiber.Ctx) error {
		<-c.UserContext().Done()
		return c.UserContext().Err()
	})

	httpResponse, err := server.Test(request, -1)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	response := testResponse{Status: httpResponse.StatusCode}
	require.NoError(t, json.NewDecoder(httpResponse.Body).Decode(&response))
	return response
}

func getPath(t *testing.T, path, token string) testResponse {
	t.Helper()
	request := httptest.NewRequest(http.MethodGet, path, nil)
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	return sendRequest(t, request)
}

func postReview(t *testing.T, body string) testResponse {
	t.Helper()
	request := httptest.NewRequest(http.MethodPost, "/reviews", strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	return sendRequest(t, request)
}

func TestAccessFollowsTheMatchedPathAndTheRole(t *testing.T) {
	const noteID = "0b0e7b0c-6f0a-4c56-9d57-1f3c2f0a9d11"
	testCases := []struct {
		path, token    string
		expectedStatus int
	}{
		{"/merchants", "", http.StatusOK},
		{"/merchants", "revoked", http.StatusUnauthorized},
		{"/me/notes", "", http.StatusUnauthorized},
		{"/me/notes", "member", http.StatusOK},
		{"/admin/notes/" + noteID, "", http.StatusUnauthorized},
		{"/admin/notes/" + noteID, "member", http.StatusForbidden},
		{"/Admin/Notes/" + noteID + "/", "member", http.StatusForbidden},
		{"/admin/notes/" + noteID, "moderator", http.StatusOK},
	}
	for _, testCase := range testCases {
		assert.Equal(t, testCase.expectedStatus, getPath(t, testCase.path, testCase.token).Status, "%+v", testCase)
	}
}

func TestPublicPathIdentifiesASignedInCaller(t *testing.T) {
	assert.Equal(t, identity.RoleMember, getPath(t, "/merchants", "member").Role)
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	assert.Equal(t, http.StatusUnauthorized, getPath(t, "/admin/notes/not-a-uuid", "").Status)
}

func TestMalformedIDNamesTheParameter(t *testing.T) {
	response := getPath(t, "/admin/notes/not-a-uuid", "moderator")

	assert.Equal(t, &[]api.FieldViolation{{Field: "id", Rule: "format"}}, response.Details)
}

func TestViolationNamesTheLimit(t *testing.T) {
	response := getPath(t, "/merchants?query="+strings.Repeat("a", 11), "")

	assert.Equal(t, "query violates maxLength 10", response.Message)
}

func TestEmptyQueryParameterIsAccepted(t *testing.T) {
	assert.Equal(t, http.StatusOK, getPath(t, "/merchants?query=", "").Status)
}

func TestViolationDoesNotRepeatTheValue(t *testing.T) {
	request := httptest.NewRequest(http.MethodGet, "/merchants", nil)
	request.Header.Set("X-User-Location", "11.5564N")

	assert.Equal(t, "X-User-Location violates pattern", sendRequest(t, request).Message)
}

func TestInvalidBodyNamesFieldAndRule(t *testing.T) {
	expectedByBody := map[string]api.FieldViolation{
		`{"stars":6}`:                     {Field: "stars", Rule: "maximum"},
		`{}`:                              {Field: "stars", Rule: "required"},
		``:                                {Field: "body", Rule: "required"},
		`{"stars":`:                       {Field: "body", Rule: "format"},
		`{"stars":1,"text":"\u0000"}`:     {Field: "body", Rule: "encoding"},
		"{\"stars\":1,\"text\":\"\xff\"}": {Field: "body", Rule: "encoding"},
	}
	for body, expected := range expectedByBody {
		assert.Equal(t, &[]api.FieldViolation{expected}, postReview(t, body).Details, body)
	}
}

func TestQueryWithTextThatPostgreSQLRefusesIsABadRequest(t *testing.T) {
	for _, query := range []string{"%00", "%ff"} {
		assert.Equal(t, http.StatusBadRequest, getPath(t, "/merchants?query="+query, "").Status, query)
	}
}

func TestOversizedJSONBodyIsRefused(t *testing.T) {
	response := postReview(t, `{"stars":1,"text":"`+strings.Repeat("a", 128<<10)+`"}`)

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
}

func TestExceededDeadlineIsReportedAsATimeout(t *testing.T) {
	assert.Equal(t, "timeout", getPath(t, "/imports", "").Code)
}
