// Package notification tells authors the results of moderation, in a list and as a live unread count.
package notification

import (
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
)

// Notification is one moderation result, addressed to the post's author.
type Notification struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	PostID    uuid.UUID
	Post      post.Post
	PostTitle string
	Result    api.ModerationResult
	Reason    string
	IsRead    bool
	CreatedAt time.Time
}
