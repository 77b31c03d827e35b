package support

import (
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
)

// Feedback is one message to the staff.
type Feedback struct {
	ID uuid.UUID
	// UserID is nil for a visitor.
	UserID *uuid.UUID
	// Nickname is filled only by listFeedback.
	Nickname  *string `gorm:"->"`
	Category  api.FeedbackCategory
	Text      string
	Contact   string
	IsHandled bool
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Feedback) TableName() string {
	return "feedback"
}

// Channel is a way to reach a person on the staff.
type Channel struct {
	SortOrder int
	Kind      api.SupportChannelKind
	Value     string
	Note      string
}

// TableName implements GORM's Tabler.
func (Channel) TableName() string {
	return "support_channels"
}
