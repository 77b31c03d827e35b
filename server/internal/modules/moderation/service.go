// Package moderation is the staff side of user content: the queue, decisions, reports and suspensions.
package moderation

import (
	"time"

	"gorm.io/gorm"
)

// Service performs the signed-in moderator's actions.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}
