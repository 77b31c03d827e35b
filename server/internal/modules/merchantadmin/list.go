package merchantadmin

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/phone"
	"jianlin/server/internal/platform/searchtext"
)

var statusConditions = map[api.AdminMerchantFilter]string{
	api.AdminMerchantFilterRecommended: "recommended",
	api.AdminMerchantFilterClaimed:     "owner_id IS NOT NULL",
	api.AdminMerchantFilterHidden:      "status = 'hidden'",
}

func (s *Service) listMerchants(ctx context.Context, params api.ListAdminMerchantsParams) (cursor.Page[*merchant.Merchant], error) {
	query := s.db.WithContext(ctx).Model(&merchant.Merchant{}).Scopes(merchant.WithProducts)
	if params.City != nil {
		query = query.Where("city_id = ?", *params.City)
	}
	if params.Status != nil {
		query = query.Where(statusConditions[*params.Status])
	}

	request := cursor.Request{Cursor: params.Cursor, Limit: params.Limit}
	idKey := cursor.NewKey("id", func(row *merchant.Merchant) uuid.UUID { return row.ID })
	if text := strings.TrimSpace(api.GetValue(params.Query)); text != "" {
		nameLengthKey := cursor.NewKey("char_length(name)", func(row *merchant.Merchant) int { return utf8.RuneCountInString(row.Name) })
		return cursor.Fetch(request, cursor.Ascending(s.filterByText(query, text), nameLengthKey, idKey))
	}
	joinedAtKey := cursor.NewKey("joined_at", func(row *merchant.Merchant) time.Time { return row.JoinedAt })
	return cursor.Fetch(request, cursor.Descending(query, joinedAtKey, idKey))
}

func (s *Service) filterByText(query *gorm.DB, text string) *gorm.DB {
	if id, err := uuid.Parse(text); err == nil {
		return query.Where("id = ? OR external_id = ?", id, text)
	}
	// Only a phone number adds the one condition that no index serves.
	conditions := searchtext.ParseQuery(text).Match("merchants")(s.db).Or("external_id = ?", text)
	if number, err := phone.Normalize(text); err == nil {
		conditions = conditions.Or("? = ANY(phones)", number)
	}
	return query.Where(conditions)
}

func (s *Service) loadOwners(ctx context.Context, merchants []*merchant.Merchant) (map[uuid.UUID]*api.PostAuthor, error) {
	ownerIDs := api.MapItems(merchants, func(row *merchant.Merchant) uuid.UUID { return api.GetValue(row.OwnerID) })
	var owners []*api.PostAuthor
	if err := s.db.WithContext(ctx).Table("users").Select("id, nickname").Find(&owners, "id IN ?", ownerIDs).Error; err != nil {
		return nil, fmt.Errorf("load the owners of %d merchants: %w", len(merchants), err)
	}
	ownersByID := map[uuid.UUID]*api.PostAuthor{}
	for _, owner := range owners {
		ownersByID[owner.ID] = owner
	}
	return ownersByID, nil
}
