package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
)

// Record adds entry within the action's own transaction. The actor is the user in ctx; a command-line action has none.
func Record(ctx context.Context, tx *gorm.DB, entry Entry) error {
	// Version 7 ids keep entries with the same timestamp in order.
	row := entryRow{ID: uuid.Must(uuid.NewV7()), Entry: entry}
	if actor, isSignedIn := identity.GetUser(ctx); isSignedIn {
		row.ActorID = &actor.ID
	}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("record audit entry %s: %w", entry.Action, err)
	}
	return nil
}

// Service reads the audit log.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

func (s *Service) listEntries(ctx context.Context, params api.ListAuditEntriesParams) (cursor.Page[entryRow], error) {
	query := s.db.WithContext(ctx).Model(&entryRow{}).
		Select("audit_entries.*, users.nickname AS actor_nickname").
		Joins("LEFT JOIN users ON users.id = audit_entries.actor_id")
	if params.ActorID != nil {
		query = query.Where("actor_id = ?", *params.ActorID)
	}
	if params.TargetID != nil {
		query = query.Where("target_id = ?", *params.TargetID)
	}
	return cursor.Fetch(cursor.Request{Cursor: params.Cursor, Limit: params.Limit}, cursor.Descending(query,
		cursor.NewKey("audit_entries.created_at", func(row entryRow) time.Time { return row.CreatedAt }),
		cursor.NewKey("audit_entries.id", func(row entryRow) uuid.UUID { return row.ID })))
}
