package website_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/content"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
)

const visaURL = "https://www.evisa.gov.kh/"

var visaID = content.DeriveID("website:e-visa")

func buildInput(websiteURL string) api.WebsiteInput {
	return api.WebsiteInput{Category: "生活服务", Title: "示例网站", URL: websiteURL, Operator: "示例机构", Icon: api.WebsiteIconGlobe}
}

func listURLs(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	websites := apitest.DecodeJSON[api.WebsiteList](t, server.Get(t, "/websites")).Items
	return api.MapItems(websites, func(website api.Website) string { return website.URL })
}

func TestEveryOfficialLinkOfTheLaunchGuidesIsListed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	var guideURLs []string
	for _, summary := range apitest.ListAllItems[api.GuideSummary](t, server.Client, "/guides") {
		for _, link := range server.GetGuide(t, summary.ID).Links {
			guideURLs = append(guideURLs, link.URL)
		}
	}

	require.NotEmpty(t, guideURLs)
	assert.Subset(t, listURLs(t, server), guideURLs)
}

func TestCreateWebsiteRefusesAnythingButAPlainHTTPSURL(t *testing.T) {
	t.Parallel()
	editor := apitest.NewServer(t).SignInModerator(t)

	for _, websiteURL := range []string{
		"", "example.com", "http://example.com", "ftp://example.com", "javascript:alert(1)", "https:example.com", "https://",
		"https://www.evisa.gov.kh@example.com", "https://\u0435xample.com", "https://example.com:8443", "https://192.0.2.1",
	} {
		response := editor.Put(t, "/admin/websites/"+uuid.NewString(), buildInput(websiteURL))

		assert.Equal(t, http.StatusBadRequest, response.StatusCode, websiteURL)
	}
}

func TestCreateWebsiteNormalizesAPastedURL(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.SignInModerator(t).Put(t, "/admin/websites/"+uuid.NewString(), buildInput(" HTTPS://Example.COM/Apply\n")).RequireSuccess(t)

	assert.Contains(t, listURLs(t, server), "https://example.com/Apply")
}

func TestUpdateWebsiteToSortOrderZeroListsItFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.SignInModerator(t).Put(t, "/admin/websites/"+visaID.String(), buildInput(visaURL)).RequireSuccess(t)

	assert.Equal(t, visaURL, listURLs(t, server)[0])
}

func TestDeleteOfUnknownWebsiteReturnsNotFound(t *testing.T) {
	t.Parallel()
	editor := apitest.NewServer(t).SignInModerator(t)

	for _, id := range []uuid.UUID{uuid.New(), uuid.Nil} {
		assert.Equal(t, http.StatusNotFound, editor.Delete(t, "/admin/websites/"+id.String()).StatusCode)
	}
}

func TestMigrateDoesNotRestoreADeletedWebsite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInModerator(t).Delete(t, "/admin/websites/"+visaID.String()).RequireSuccess(t)

	require.NoError(t, app.Migrate(t.Context(), server.DB))

	assert.NotContains(t, listURLs(t, server), visaURL)
}

func TestDeleteWebsiteRecordsItsURLInTheAuditLog(t *testing.T) {
	t.Parallel()
	editor := apitest.NewServer(t).SignInModerator(t)

	editor.Delete(t, "/admin/websites/"+visaID.String()).RequireSuccess(t)

	entries := apitest.ListAllItems[api.AuditEntry](t, editor.Client, "/admin/audit-entries")
	require.Len(t, entries, 1)
	assert.Equal(t, "电子签证 "+visaURL, entries[0].Summary)
}

func TestMainSearchFindsWebsites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, query := range []string{"电子签", "evisa", "商务签"} {
		matches := server.SearchContent(t, query)

		assert.Contains(t, matches, api.ContentMatch{Type: api.ContentTypeWebsite, ID: visaID, Title: "电子签证"}, query)
	}
}
