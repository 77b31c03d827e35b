// Package support takes feedback and lists the channels through which users reach the staff.
package support

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/ratelimit"
	"jianlin/server/internal/platform/textlimit"
)

const (
	minFeedbackLength = 4
	maxFeedbackLength = 1000
	maxContactLength  = 100
)

var feedbackLimit = ratelimit.Rule{Name: "feedback", Limit: 30, Window: time.Hour}

// Service holds the feedback and support channel rules.
type Service struct {
	db      *gorm.DB
	limiter *ratelimit.Limiter
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter) *Service {
	return &Service{db: db, limiter: limiter}
}

// submitFeedback stores the feedback of a member or a visitor. Repeating a request stores nothing new.
func (s *Service) submitFeedback(ctx context.Context, id uuid.UUID, submission api.FeedbackSubmission) error {
	text, err := textlimit.Trim("text", submission.Text, minFeedbackLength, maxFeedbackLength)
	if err != nil {
		return err
	}
	contact, err := textlimit.Trim("contact", api.GetValue(submission.Contact), 0, maxContactLength)
	if err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, feedbackLimit, ratelimit.GetAddressSubject(ctx)); err != nil {
		return err
	}
	// text and contact determine rowID, so a retry after editing them adds a row. One that changes only the category updates it.
	rowID := uuid.NewSHA1(id, []byte(text+"\x00"+contact))
	feedback := Feedback{ID: rowID, Category: submission.Category, Text: text, Contact: contact}
	if user, isSignedIn := identity.GetUser(ctx); isSignedIn {
		feedback.UserID = &user.ID
	}
	updateCategory := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns([]string{"category"})}
	return s.db.WithContext(ctx).Clauses(updateCategory).Create(&feedback).Error
}

// listFeedback returns one page, newest first. A nil isHandled selects both states.
func (s *Service) listFeedback(ctx context.Context, isHandled *bool, request cursor.Request) (cursor.Page[Feedback], error) {
	query := s.db.WithContext(ctx).Model(&Feedback{}).
		Select("feedback.*, users.nickname").Joins("LEFT JOIN users ON users.id = feedback.user_id")
	if isHandled != nil {
		query = query.Where("feedback.is_handled = ?", *isHandled)
	}
	return cursor.Fetch(request, cursor.Descending(query,
		cursor.NewKey("feedback.created_at", func(feedback Feedback) time.Time { return feedback.CreatedAt }),
		cursor.NewKey("feedback.id", func(feedback Feedback) uuid.UUID { return feedback.ID }),
	))
}

// setFeedbackHandled marks feedback as handled or reopens it.
func (s *Service) setFeedbackHandled(ctx context.Context, id uuid.UUID, isHandled bool) error {
	action := "feedback.reopen"
	if isHandled {
		action = "feedback.resolve"
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&Feedback{}).Where("id = ?", id).Update("is_handled", isHandled)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apierror.NotFound("feedback")
		}
		return audit.Record(ctx, tx, audit.Entry{Action: action, TargetID: id.String()})
	})
}
