package shop

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/searchtext"
)

const (
	maxSimilarShopCount = 8
	// brandLength is the number of leading characters of a Chinese name that usually identify the business.
	brandLength = 3
)

// listSimilarShops returns the city's active merchants that share a phone, then those that match the whole name,
// then those that match its brand.
func (s *Service) listSimilarShops(ctx context.Context, cityID, name string, phones []string) ([]merchant.Merchant, error) {
	criteria := []func(*gorm.DB) *gorm.DB{matchName(name), matchName(extractBrand(name))}
	if len(phones) > 0 {
		criteria = slices.Insert(criteria, 0, matchPhones(phones))
	}
	var similar []merchant.Merchant
	for _, criterion := range criteria {
		var matches []merchant.Merchant
		query := s.db.WithContext(ctx).Scopes(merchant.Active, criterion).Limit(maxSimilarShopCount)
		if err := query.Find(&matches, "city_id = ?", cityID).Error; err != nil {
			return nil, fmt.Errorf("list similar merchants: %w", err)
		}
		for _, match := range matches {
			if !slices.ContainsFunc(similar, func(listed merchant.Merchant) bool { return listed.ID == match.ID }) {
				similar = append(similar, match)
			}
		}
	}
	return similar[:min(len(similar), maxSimilarShopCount)], nil
}

// buildDuplicateFields returns one field that names the merchants similar to profile, or none if there are none.
func (s *Service) buildDuplicateFields(ctx context.Context, profile api.ShopProfile, names catalogNames) ([]post.Field, error) {
	area, err := s.catalog.ResolveArea(ctx, profile.AreaID)
	if err != nil {
		return nil, err
	}
	similar, err := s.listSimilarShops(ctx, area.CityID, profile.Name, profile.Phones)
	if err != nil || len(similar) == 0 {
		return nil, err
	}
	lines := api.MapItems(similar, func(shop merchant.Merchant) string {
		return fmt.Sprintf("%s（%s）", shop.Name, strings.TrimSpace(names.byAreaID[shop.AreaID]+" "+shop.Address))
	})
	return []post.Field{{Label: "相似的已收录商家", Value: strings.Join(lines, "\n")}}, nil
}

func matchName(name string) func(*gorm.DB) *gorm.DB {
	query := searchtext.ParseQuery(name)
	return func(db *gorm.DB) *gorm.DB {
		return db.Scopes(query.MatchName("merchants"), query.OrderByRelevance("merchants"))
	}
}

func matchPhones(phones []string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("phones && ?", database.TextArray(phones))
	}
}

// extractBrand returns 蜀香居 for 蜀香居重庆老火锅 and Lotus for Lotus Coffee House. name must not be blank.
func extractBrand(name string) string {
	firstWord := []rune(strings.Fields(name)[0])
	if unicode.Is(unicode.Han, firstWord[0]) {
		return string(firstWord[:min(len(firstWord), brandLength)])
	}
	return string(firstWord)
}
