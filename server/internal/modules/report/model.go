// Package report records users' reports with a snapshot of the reported content.
package report

import (
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/post"
)

// StatusOpen is the status of a report until it becomes one of the api.ReportResolution values.
const StatusOpen = "open"

// UrgentPriority is the Priority of reports about minor safety and violent threats.
const UrgentPriority = 0

// Report is one installation's complaint about one target.
type Report struct {
	ID             uuid.UUID
	ReporterID     *uuid.UUID
	InstallationID uuid.UUID
	TargetType     api.ReportTargetType
	TargetID       uuid.UUID
	// PosterID is the user responsible for the target, if there is one.
	PosterID   *uuid.UUID
	Reason     api.ReportReason
	Priority   int `gorm:"->"`
	Note       string
	Snapshot   Snapshot `gorm:"serializer:json"`
	Status     string
	CreatedAt  time.Time
	ResolvedAt *time.Time
}

// Snapshot is the target as it was when reported, so that editing or deleting it destroys no evidence.
type Snapshot struct {
	Title  string       `json:"title"`
	Body   string       `json:"body"`
	Images media.Images `json:"images"`
	Fields []post.Field `json:"fields"`
	// Revision is set when the target is a post.
	Revision *int `json:"revision,omitempty"`
}

// BuildSnapshot copies the content of source.
func BuildSnapshot(source post.Post) Snapshot {
	return Snapshot{Title: source.Title, Body: source.Body, Images: source.Images, Fields: source.Fields, Revision: &source.Revision}
}
