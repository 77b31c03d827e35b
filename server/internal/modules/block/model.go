// Package block keeps each member's list of blocked users. Package post applies the list to every query.
package block

import (
	"time"

	"github.com/google/uuid"
)

// Block hides BlockedUserID's content from UserID.
type Block struct {
	UserID          uuid.UUID `gorm:"primaryKey"`
	BlockedUserID   uuid.UUID `gorm:"primaryKey"`
	BlockedNickname string    `gorm:"->"`
	CreatedAt       time.Time
}
