// Package listingsync keeps the agency listings equal to the partner feed.
package listingsync

import (
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
)

// Run is the report of one sync.
type Run struct {
	ID         uuid.UUID
	StartedAt  time.Time
	FinishedAt time.Time
	// Failure is nil for a complete run. A failed run has changed no listing.
	Failure *api.ListingSyncFailure `gorm:"serializer:json"`
	Changes
	SkippedCount int
	SkippedRows  []api.SkippedListingRow `gorm:"serializer:json"`
}

// Changes count what a run did with the valid rows and with the stored listings.
type Changes struct {
	CreatedCount   int
	UpdatedCount   int
	UnchangedCount int
	WithdrawnCount int
}

// TableName implements gorm's schema.Tabler.
func (Run) TableName() string {
	return "listing_sync_runs"
}
