package report

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/ratelimit"
	"jianlin/server/internal/platform/textlimit"
)

const (
	maxNoteLength = 300
	// The privacy policy states this period.
	retentionAfterResolution = 180 * 24 * time.Hour
)

// A client chooses its own installation id, so the flood limit is per IP address.
var reportLimit = ratelimit.Rule{Name: "report", Limit: 60, Window: time.Hour}

// Service creates reports and erases old ones.
type Service struct {
	db      *gorm.DB
	limiter *ratelimit.Limiter
	now     func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, now func() time.Time) *Service {
	return &Service{db: db, limiter: limiter, now: now}
}

// CreateReport records a visitor's or a member's report.
func (s *Service) CreateReport(ctx context.Context, input api.ReportInput) error {
	report, err := buildReport(ctx, input)
	if err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, reportLimit, ratelimit.GetAddressSubject(ctx)); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		target, err := loadTarget(tx, input.TargetType, input.TargetID, s.now())
		if err != nil {
			return err
		}
		report.PosterID, report.Snapshot = target.posterID, target.snapshot
		return insertReport(tx, report)
	})
}

// EraseResolvedReports deletes the reports, snapshots included, that were resolved more than 180 days ago.
func (s *Service) EraseResolvedReports(ctx context.Context) error {
	cutoff := s.now().Add(-retentionAfterResolution)
	return s.db.WithContext(ctx).Where("resolved_at < ?", cutoff).Delete(&Report{}).Error
}

func buildReport(ctx context.Context, input api.ReportInput) (report Report, err error) {
	report = Report{
		ID:             uuid.Must(uuid.NewV7()),
		InstallationID: input.InstallationID,
		TargetType:     input.TargetType,
		TargetID:       input.TargetID,
		Reason:         input.Reason,
		Status:         StatusOpen,
	}
	if reporter, isSignedIn := identity.GetUser(ctx); isSignedIn {
		report.ReporterID = &reporter.ID
	}
	report.Note, err = textlimit.Trim("note", api.GetValue(input.Note), 0, maxNoteLength)
	return report, err
}

func insertReport(tx *gorm.DB, report Report) error {
	err := tx.Create(&report).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apierror.Conflict("already_reported", "this installation has already reported the target")
	}
	if err != nil {
		return fmt.Errorf("insert report: %w", err)
	}
	const retainImages = "INSERT INTO report_images (image_id, report_id) SELECT id, ? FROM images WHERE id IN ?"
	return tx.Exec(retainImages, report.ID, report.Snapshot.Images.ListIDs()).Error
}
