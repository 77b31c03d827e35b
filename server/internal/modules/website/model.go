// Package website holds the list of official websites.
package website

import (
	"github.com/google/uuid"

	"jianlin/server/internal/platform/contentversion"
	"jianlin/server/internal/platform/searchtext"
)

// Website is an official site. Category is the heading under which the app groups it.
type Website struct {
	ID        uuid.UUID
	Category  string
	Title     string
	URL       string
	Operator  string
	Icon      string
	Keywords  string
	SortOrder int
	searchtext.Tokens
}

// computeVersion leaves out the tokens, which are derived and which lists do not load.
func computeVersion(website Website) string {
	website.Tokens = searchtext.Tokens{}
	return contentversion.Compute(website)
}
