package apitest

import (
	"net/url"
	"testing"

	"jianlin/server/api"
)

// SearchContent returns what the main search finds for query, apart from merchants and products.
func (c *Client) SearchContent(t testing.TB, query string) []api.ContentMatch {
	t.Helper()
	return DecodeJSON[api.ContentMatches](t, c.Get(t, "/search/content?query="+url.QueryEscape(query))).Items
}
