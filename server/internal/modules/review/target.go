package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/database"
)

// Target identifies what a review is about.
type Target struct {
	Type api.ReviewTargetType
	ID   uuid.UUID
}

// targetSource says where the targets of one type are stored. The merchant and attraction packages import this one
// for their ratings, so their tables are read by name.
type targetSource struct {
	postKind         post.Kind
	table            string
	columns          string
	visibleCondition string
}

var targetSources = map[api.ReviewTargetType]targetSource{
	api.ReviewTargetTypeMerchant: {
		postKind: post.KindMerchantReview, table: "merchants", columns: "name, owner_id", visibleCondition: "status = 'active'",
	},
	api.ReviewTargetTypeAttraction: {
		postKind: post.KindAttractionReview, table: "attractions", columns: "name", visibleCondition: "NOT is_hidden",
	},
}

type targetRow struct {
	Name    string
	OwnerID *uuid.UUID
}

func (r targetRow) isOwnedBy(userID uuid.UUID) bool {
	return r.OwnerID != nil && *r.OwnerID == userID
}

// loadTarget returns gorm.ErrRecordNotFound for a target that is missing or hidden.
func (s *Service) loadTarget(ctx context.Context, target Target) (targetRow, error) {
	source := targetSources[target.Type]
	var row targetRow
	err := database.UseGenericPlan(s.db.WithContext(ctx)).Table(source.table).Select(source.columns).
		Where(source.visibleCondition).Take(&row, "id = ?", target.ID).Error
	if err != nil {
		return targetRow{}, fmt.Errorf("load %s %s: %w", target.Type, target.ID, err)
	}
	return row, nil
}
