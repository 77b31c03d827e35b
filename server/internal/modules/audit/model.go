// Package audit records what staff members change.
package audit

import (
	"time"

	"github.com/google/uuid"
)

// Entry describes one staff action.
type Entry struct {
	// Action is "<target type>.<verb>", such as "post.approve".
	Action   string
	TargetID string
	// Summary names the target and any reason, for staff to read. It must not hold a member's personal data, because
	// the entry outlives the account.
	Summary string
}

type entryRow struct {
	ID uuid.UUID
	Entry
	ActorID       *uuid.UUID
	ActorNickname string `gorm:"->"`
	CreatedAt     time.Time
}

func (entryRow) TableName() string {
	return "audit_entries"
}
