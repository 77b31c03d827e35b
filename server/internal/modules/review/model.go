// Package review holds the star-rated reviews of merchants and attractions, and the ratings computed from them.
package review

import (
	"github.com/google/uuid"

	"jianlin/server/internal/modules/post"
)

const (
	minTextLength = 4
	maxTextLength = 500
	maxStars      = 5
)

// Review is the detail row of a review post.
type Review struct {
	PostID   uuid.UUID `gorm:"primaryKey"`
	TargetID uuid.UUID
	Stars    int
}

// reviewRow is a review with its post.
type reviewRow struct {
	post.Post
	Review
}
