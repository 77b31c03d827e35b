package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/phone"
)

// userRecordColumns selects the fields of api.UserRecord.
const userRecordColumns = `
	id, nickname, phone, email, role = 'moderator' AS is_moderator, created_at, suspended_at, suspension_reason, rejection_count,
	(SELECT count(*) FROM posts WHERE author_id = users.id AND status = 'published') AS published_post_count,
	(SELECT count(*) FROM reports WHERE poster_id = users.id AND status <> 'dismissed') AS report_count`

// userRecords holds users by id.
type userRecords map[uuid.UUID]*api.UserRecord

func (records userRecords) findRecord(id *uuid.UUID) *api.UserRecord {
	if id == nil {
		return nil
	}
	return records[*id]
}

func (s *Service) listUsers(ctx context.Context, params api.ListUsersParams) (cursor.Page[api.UserRecord], error) {
	query := s.queryUserRecords(ctx)
	if params.Query != nil {
		query = filterUsers(query, strings.ToLower(strings.TrimSpace(*params.Query)))
	}
	if params.Suspended != nil {
		query = query.Where("(suspended_at IS NOT NULL) = ?", *params.Suspended)
	}
	return cursor.Fetch(cursor.Request{Cursor: params.Cursor, Limit: params.Limit}, cursor.Descending(query,
		cursor.NewKey("created_at", func(user api.UserRecord) time.Time { return user.CreatedAt }),
		cursor.NewKey("id", func(user api.UserRecord) uuid.UUID { return user.ID })))
}

func filterUsers(query *gorm.DB, text string) *gorm.DB {
	if id, err := uuid.Parse(text); err == nil {
		return query.Where("id = ?", id)
	}
	// Text that is not a complete phone number normalizes to "", which no user has.
	number, _ := phone.Normalize(text)
	return query.Where("strpos(lower(concat_ws(' ', nickname, email, phone)), ?) > 0 OR phone = ?", text, number)
}

// loadUserRecords skips the nil entries of ids.
func (s *Service) loadUserRecords(ctx context.Context, ids []*uuid.UUID) (userRecords, error) {
	var users []*api.UserRecord
	if err := s.queryUserRecords(ctx).Where("id IN ?", ids).Find(&users).Error; err != nil {
		return nil, fmt.Errorf("load user records: %w", err)
	}
	records := userRecords{}
	for _, user := range users {
		records[user.ID] = user
	}
	return records, nil
}

func (s *Service) queryUserRecords(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("users").Select(userRecordColumns)
}

// incrementRejectionCount changes nothing for editorial content, whose authorID is nil.
func incrementRejectionCount(tx *gorm.DB, authorID *uuid.UUID) error {
	if err := tx.Exec("UPDATE users SET rejection_count = rejection_count + 1 WHERE id = ?", authorID).Error; err != nil {
		return fmt.Errorf("increment the author's rejection count: %w", err)
	}
	return nil
}

func (s *Service) suspendUser(ctx context.Context, id uuid.UUID, input string) error {
	reason, err := trimReason(input)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.applySuspension(ctx, tx, id, reason)
	})
}

func (s *Service) applySuspension(ctx context.Context, tx *gorm.DB, id uuid.UUID, reason string) error {
	var role string
	if err := tx.Table("users").Where("id = ?", id).Pluck("role", &role).Error; err != nil {
		return fmt.Errorf("load the role of user %s: %w", id, err)
	}
	if identity.Role(role) == identity.RoleModerator {
		return apierror.Conflict("cannot_suspend_staff", "a moderator cannot be suspended; revoke the role first")
	}
	if err := updateSuspension(tx, id, new(s.now()), &reason); err != nil {
		return err
	}
	return audit.Record(ctx, tx, audit.Entry{Action: "user.suspend", TargetID: id.String(), Summary: reason})
}

func (s *Service) restoreUser(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := updateSuspension(tx, id, nil, nil); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{Action: "user.restore", TargetID: id.String()})
	})
}

func updateSuspension(tx *gorm.DB, id uuid.UUID, suspendedAt *time.Time, reason *string) error {
	result := tx.Exec("UPDATE users SET suspended_at = ?, suspension_reason = ? WHERE id = ?", suspendedAt, reason, id)
	if result.Error != nil {
		return fmt.Errorf("update the suspension of user %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.NotFound("user")
	}
	return nil
}
