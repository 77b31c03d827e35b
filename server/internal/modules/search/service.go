package search

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/searchtext"
)

const (
	maxTermCount               = 10
	maxCategorySuggestionCount = 3
	// suggestedRowCount exceeds maxTermCount, because branches repeat a name.
	suggestedRowCount = 50
)

// Service implements everything on the search screen except the merchant list.
type Service struct {
	db        *gorm.DB
	now       func() time.Time
	merchants *merchant.Service
	sources   []ContentSource
}

// NewService returns a Service that lists content in the order of sources.
func NewService(db *gorm.DB, now func() time.Time, merchants *merchant.Service, sources ...ContentSource) *Service {
	return &Service{db: db, now: now, merchants: merchants, sources: sources}
}

// ListSuggestions returns the category names and then the merchant names that a partly typed query matches.
func (s *Service) ListSuggestions(ctx context.Context, query searchtext.Query, cityID string) ([]string, error) {
	categories, err := s.merchants.FindCategories(ctx, query)
	if err != nil {
		return nil, err
	}
	merchants, err := s.findMerchantsByName(ctx, query, cityID)
	if err != nil {
		return nil, err
	}
	categoryNames := api.MapItems(categories, func(category catalog.Category) string { return category.Name })
	merchantNames := api.MapItems(merchants, func(found merchant.Merchant) string { return found.Name })
	return selectDistinctTerms(categoryNames[:min(len(categoryNames), maxCategorySuggestionCount)], merchantNames), nil
}

// findMerchantsByName returns the id and name of the active merchants whose names match best.
func (s *Service) findMerchantsByName(ctx context.Context, query searchtext.Query, cityID string) ([]merchant.Merchant, error) {
	var merchants []merchant.Merchant
	err := database.UseGenericPlan(s.selectMerchants(ctx, cityID)).Scopes(query.MatchName("merchants")).
		Select("id, name, ? AS rank", query.BuildRank("merchants", "octet_length(name)")).
		Order("rank, id").Limit(suggestedRowCount).Find(&merchants).Error
	if err != nil {
		return nil, fmt.Errorf("find merchants by name: %w", err)
	}
	return merchants, nil
}

func (s *Service) selectMerchants(ctx context.Context, cityID string) *gorm.DB {
	query := merchant.Active(s.db.WithContext(ctx).Table("merchants"))
	if cityID != "" {
		query = query.Where("city_id = ?", cityID)
	}
	return query
}

// selectDistinctTerms returns the first maxTermCount trimmed terms that are searchable and differ when normalized.
func selectDistinctTerms(termLists ...[]string) []string {
	terms := []string{}
	isSeen := map[string]bool{"": true}
	for _, term := range slices.Concat(termLists...) {
		if normalized := searchtext.Normalize(term); !isSeen[normalized] && len(terms) < maxTermCount {
			isSeen[normalized] = true
			terms = append(terms, strings.TrimSpace(term))
		}
	}
	return terms
}
