package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/cursor"
)

var resultsByEvent = map[post.Event]api.ModerationResult{
	post.EventApprove: api.ModerationResultApproved,
	post.EventReject:  api.ModerationResultRejected,
	post.EventRemove:  api.ModerationResultRemoved,
}

// NotifyAuthor records that event happened to decided. Editorial content has nobody to notify.
func NotifyAuthor(tx *gorm.DB, decided post.Post, event post.Event) error {
	if decided.AuthorID == nil {
		return nil
	}
	notification := Notification{
		ID:        uuid.Must(uuid.NewV7()),
		UserID:    *decided.AuthorID,
		PostID:    decided.ID,
		PostTitle: decided.Title,
		Result:    resultsByEvent[event],
		Reason:    decided.RejectionReason,
	}
	if err := tx.Omit(clause.Associations).Create(&notification).Error; err != nil {
		return fmt.Errorf("notify the author of post %s: %w", decided.ID, err)
	}
	return nil
}

// Service reads notifications and changes their read state.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

func (s *Service) listNotifications(ctx context.Context, userID uuid.UUID, request cursor.Request) (cursor.Page[Notification], error) {
	return cursor.Fetch(request, cursor.Descending(s.queryByUser(ctx, userID).Preload("Post"),
		cursor.NewKey("created_at", func(notification Notification) time.Time { return notification.CreatedAt }),
		cursor.NewKey("id", func(notification Notification) uuid.UUID { return notification.ID })))
}

func (s *Service) countUnread(ctx context.Context, userID uuid.UUID) (api.UnreadNotifications, error) {
	var count int64
	if err := s.queryByUser(ctx, userID).Where("NOT is_read").Count(&count).Error; err != nil {
		return api.UnreadNotifications{}, fmt.Errorf("count unread notifications: %w", err)
	}
	return api.UnreadNotifications{UnreadCount: int(count)}, nil
}

// markRead marks all of the user's notifications when ids is nil.
func (s *Service) markRead(ctx context.Context, userID uuid.UUID, ids *[]uuid.UUID) error {
	query := s.queryByUser(ctx, userID).Where("NOT is_read")
	if ids != nil {
		query = query.Where("id IN ?", *ids)
	}
	if err := query.Update("is_read", true).Error; err != nil {
		return fmt.Errorf("mark notifications as read: %w", err)
	}
	return nil
}

func (s *Service) queryByUser(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Notification{}).Where("user_id = ?", userID)
}
