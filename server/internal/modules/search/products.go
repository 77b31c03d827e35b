package search

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/searchtext"
)

const productColumns = "products.id, products.name, price_text, image, merchant_id, sort_order, " +
	"merchants.name AS merchant_name, category_id, priority"

type productRow struct {
	merchant.Product
	MerchantName string
	CategoryID   string
	Priority     int
	Rank         int
}

// SearchProducts returns one page of products of active merchants: those whose own name matches, best match first,
// then those of the merchants whose name or category matches.
func (s *Service) SearchProducts(ctx context.Context, query searchtext.Query, cityID string, request cursor.Request) (api.ProductMatchPage, error) {
	categories, err := s.merchants.FindCategories(ctx, query)
	if err != nil {
		return api.ProductMatchPage{}, err
	}
	categoryIDs := api.MapItems(categories, func(category catalog.Category) string { return category.ID })
	products := database.UseGenericPlan(s.selectMerchants(ctx, cityID)).
		Joins("JOIN products ON products.merchant_id = merchants.id").Session(&gorm.Session{})
	named := products.Scopes(query.MatchName("products")).
		Select(productColumns+", ? AS rank", query.BuildRank("products", "octet_length(products.name)"))
	related := products.Select(productColumns).
		Where(query.MatchName("merchants")(s.db).Or("category_id IN ?", categoryIDs)).
		Where("NOT products.text_tokens @@ ?::tsquery", query.FormatMatch())

	page, err := cursor.Fetch(request,
		cursor.Ascending(products.Session(&gorm.Session{NewDB: true}).Table("(?) AS named", named),
			cursor.NewKey("rank", func(row productRow) int { return row.Rank }),
			cursor.NewKey("id", func(row productRow) uuid.UUID { return row.ID })),
		cursor.Ascending(related,
			cursor.NewKey("-priority", func(row productRow) int { return -row.Priority }),
			cursor.NewKey("merchant_id", func(row productRow) uuid.UUID { return row.MerchantID }),
			cursor.NewKey("sort_order", func(row productRow) int { return row.SortOrder })))
	return api.ProductMatchPage{Items: api.MapItems(page.Rows, toAPIProductMatch), NextCursor: page.NextCursor}, err
}

func toAPIProductMatch(row productRow) api.ProductMatch {
	product := row.ToAPI()
	return api.ProductMatch{
		ID:           product.ID,
		Name:         product.Name,
		PriceText:    product.PriceText,
		Image:        product.Image,
		MerchantID:   row.MerchantID,
		MerchantName: row.MerchantName,
		CategoryID:   row.CategoryID,
	}
}
