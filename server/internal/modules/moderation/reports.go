package moderation

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/modules/report"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/database"
)

func (s *Service) listReports(ctx context.Context, params api.ListReportsParams) (cursor.Page[report.Report], error) {
	db := s.db.WithContext(ctx)
	request := cursor.Request{Cursor: params.Cursor, Limit: params.Limit}
	idKey := cursor.NewKey("id", func(row report.Report) uuid.UUID { return row.ID })

	if api.GetValue(params.Resolved) {
		return cursor.Fetch(request, cursor.Descending(db.Where("resolved_at IS NOT NULL"),
			cursor.NewKey("resolved_at", func(row report.Report) time.Time { return *row.ResolvedAt }), idKey))
	}
	return cursor.Fetch(request, cursor.Ascending(db.Where("status = ?", report.StatusOpen),
		cursor.NewKey("priority", func(row report.Report) int { return row.Priority }),
		cursor.NewKey("created_at", func(row report.Report) time.Time { return row.CreatedAt }), idKey))
}

func (s *Service) resolveReport(ctx context.Context, id uuid.UUID, decision api.ReportDecision) (err error) {
	var reason string
	if decision.Resolution != api.ReportResolutionDismissed {
		if reason, err = trimReason(api.GetValue(decision.Reason)); err != nil {
			return err
		}
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		open, err := lockOpenReport(tx, id)
		if err != nil {
			return err
		}
		if err := s.applyResolution(ctx, tx, open, decision, reason); err != nil {
			return err
		}
		if err := closeReports(tx, open, decision.Resolution, s.now()); err != nil {
			return err
		}
		action := "report.uphold"
		if decision.Resolution == api.ReportResolutionDismissed {
			action = "report.dismiss"
		}
		return audit.Record(ctx, tx, audit.Entry{Action: action, TargetID: id.String(), Summary: reason})
	})
}

func lockOpenReport(tx *gorm.DB, id uuid.UUID) (report.Report, error) {
	var open report.Report
	// One resolution can close several reports, so row locks taken in different orders would deadlock.
	if err := database.AcquireLock(tx, "resolve-report"); err != nil {
		return open, fmt.Errorf("acquire the report lock: %w", err)
	}
	if err := tx.Where("id = ?", id).Take(&open).Error; err != nil {
		return open, fmt.Errorf("load report %s: %w", id, err)
	}
	if open.Status != report.StatusOpen {
		return open, apierror.Conflict("report_already_resolved", "report status must be open, found "+open.Status)
	}
	return open, nil
}

func (s *Service) applyResolution(ctx context.Context, tx *gorm.DB, open report.Report, decision api.ReportDecision, reason string) error {
	switch {
	case decision.Resolution == api.ReportResolutionDismissed:
		return nil
	case decision.Resolution == api.ReportResolutionSuspended && open.PosterID != nil:
		return s.applySuspension(ctx, tx, *open.PosterID, reason)
	case decision.Resolution == api.ReportResolutionRemoved && open.TargetType == api.ReportTargetTypePost:
		revision := *cmp.Or(decision.Revision, open.Snapshot.Revision)
		return s.removeReportedPost(ctx, tx, post.Decision{PostID: open.TargetID, Revision: revision, Event: post.EventRemove, Reason: reason})
	default:
		message := fmt.Sprintf("resolution %s does not apply to this %s", decision.Resolution, open.TargetType)
		return apierror.BadRequest("resolution_not_applicable", message)
	}
}

// removeReportedPost allows for a post that was deleted, removed or edited after the report.
func (s *Service) removeReportedPost(ctx context.Context, tx *gorm.DB, removal post.Decision) error {
	reported, exists, err := post.FindForUpdate(tx, removal.PostID)
	if err != nil || !exists || reported.Status == post.StatusRejected {
		return err
	}
	if reported.Status == post.StatusPending {
		removal.Event = post.EventReject
	}
	return s.applyDecision(ctx, tx, removal)
}

// closeReports closes resolved and, unless it is dismissed, the other open reports of its target.
func closeReports(tx *gorm.DB, resolved report.Report, resolution api.ReportResolution, now time.Time) error {
	query := tx.Model(&report.Report{}).
		Where("status = ? AND target_type = ? AND target_id = ?", report.StatusOpen, resolved.TargetType, resolved.TargetID)
	if resolution == api.ReportResolutionDismissed {
		query = query.Where("id = ?", resolved.ID)
	}
	if err := query.Updates(map[string]any{"status": resolution, "resolved_at": now}).Error; err != nil {
		return fmt.Errorf("close report %s: %w", resolved.ID, err)
	}
	return nil
}
