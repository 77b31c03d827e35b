// Package favorite keeps the merchants and guides that a member has saved.
package favorite

import (
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
)

// Favorite is one saved target.
type Favorite struct {
	UserID     uuid.UUID
	TargetType api.FavoriteTargetType
	TargetID   uuid.UUID
	CreatedAt  time.Time
}
