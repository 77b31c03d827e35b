package website

import (
	"cmp"
	"strings"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/platform/searchtext"
	"jianlin/server/internal/platform/textlimit"
	"jianlin/server/internal/platform/weblink"
)

// buildWebsite checks and trims input and returns the row to store.
func buildWebsite(id uuid.UUID, input api.WebsiteInput) (Website, error) {
	category, categoryErr := textlimit.TrimRequired("category", input.Category)
	title, titleErr := textlimit.TrimRequired("title", input.Title)
	operator, operatorErr := textlimit.TrimRequired("operator", input.Operator)
	officialURL, urlErr := weblink.Parse("url", input.URL)
	if err := cmp.Or(categoryErr, titleErr, operatorErr, urlErr); err != nil {
		return Website{}, err
	}
	return Website{
		ID:        id,
		Category:  category,
		Title:     title,
		URL:       officialURL.String(),
		Operator:  operator,
		Icon:      string(input.Icon),
		Keywords:  strings.TrimSpace(input.Keywords),
		SortOrder: input.SortOrder,
		Tokens: searchtext.NewTokens(searchtext.Document{
			Names:    []string{title},
			Keywords: strings.Fields(input.Keywords),
			Body:     []string{operator, officialURL.Host},
		}),
	}, nil
}
