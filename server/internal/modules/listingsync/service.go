package listingsync

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/integrations/partnerfeed"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
)

// CheckInterval is how often a replica calls SyncIfDue, and so how soon a failed run is repeated.
const CheckInterval = 10 * time.Minute

const (
	syncInterval     = time.Hour
	syncTimeout      = 5 * time.Minute
	retainedRunCount = 20
	lockName         = "listing_sync"
	newestRunsFirst  = "started_at DESC, id DESC"
)

// Service runs the sync and keeps its reports.
type Service struct {
	db      *gorm.DB
	catalog *catalog.Service
	feed    partnerfeed.Feed
	now     func() time.Time
}

// NewService returns a Service. feed is nil when the server has no partner.
func NewService(db *gorm.DB, catalog *catalog.Service, feed partnerfeed.Feed, now func() time.Time) *Service {
	return &Service{db: db, catalog: catalog, feed: feed, now: now}
}

// isConfigured reports whether the server has a partner feed.
func (s *Service) isConfigured() bool {
	return s.feed != nil
}

// SyncIfDue syncs unless some replica is syncing or has completed a run within syncInterval.
func (s *Service) SyncIfDue(ctx context.Context) error {
	if !s.isConfigured() {
		return nil
	}
	var recentRunCount int64
	err := s.db.WithContext(ctx).Model(&Run{}).
		Where("failure IS NULL AND started_at > ?", s.now().Add(-syncInterval)).Count(&recentRunCount).Error
	if err != nil || recentRunCount > 0 {
		return err
	}

	run, err := s.SyncListings(ctx)
	if errors.Is(err, database.ErrLocked) {
		return nil
	}
	if err == nil && run.Failure != nil {
		return errors.New(run.Failure.Message)
	}
	return err
}

// SyncOnRequest syncs for the staff member in ctx.
func (s *Service) SyncOnRequest(ctx context.Context) (Run, error) {
	run, err := s.SyncListings(ctx)
	if errors.Is(err, database.ErrLocked) {
		return Run{}, apierror.Conflict("sync_in_progress", "a partner sync is already running")
	}
	if err != nil {
		return Run{}, err
	}
	entry := audit.Entry{Action: "agency_listing.sync", TargetID: run.ID.String(), Summary: "手动同步中介房源"}
	return run, audit.Record(ctx, s.db.WithContext(ctx), entry)
}

// SyncListings runs one sync and stores its report, which also tells whether it failed.
// It returns database.ErrLocked while another sync runs.
func (s *Service) SyncListings(ctx context.Context) (Run, error) {
	if !s.isConfigured() {
		return Run{}, apierror.Unavailable("partner_feed_unavailable", "PARTNER_FEED_URL is not set")
	}
	// Version 7 ids keep runs with the same start time in order.
	run := Run{ID: uuid.Must(uuid.NewV7()), StartedAt: s.now(), SkippedRows: []api.SkippedListingRow{}}
	err := database.RunExclusively(ctx, s.db, lockName, func(ctx context.Context) error {
		if err := s.applyFeed(ctx, &run); err != nil {
			run.Changes = Changes{}
			run.Failure = describeFailure(err)
		}
		run.FinishedAt = s.now()
		return s.saveRun(ctx, run)
	})
	return run, err
}

// listRuns returns the retained reports, newest first.
func (s *Service) listRuns(ctx context.Context) ([]Run, error) {
	var runs []Run
	if err := s.db.WithContext(ctx).Order(newestRunsFirst).Find(&runs).Error; err != nil {
		return nil, fmt.Errorf("list sync runs: %w", err)
	}
	return runs, nil
}

// applyFeed downloads the whole feed before it writes, so that no transaction waits for the partner. A feed can take
// hundreds of megabytes, so it is buffered in a file.
func (s *Service) applyFeed(ctx context.Context, run *Run) error {
	ctx, cancel := context.WithTimeout(ctx, syncTimeout)
	defer cancel()

	pages, err := os.CreateTemp("", "jianlin-partner-feed-*.json")
	if err != nil {
		return err
	}
	defer os.Remove(pages.Name())
	defer pages.Close()

	if err := downloadPages(ctx, s.feed, pages); err != nil {
		return err
	}
	if _, err := pages.Seek(0, io.SeekStart); err != nil {
		return err
	}
	return s.writeListings(ctx, pages, run)
}

// writeListings uses one transaction, so readers see either all of the feed or none of it.
func (s *Service) writeListings(ctx context.Context, pages io.Reader, run *Run) error {
	cities, err := s.catalog.ListCities(ctx)
	if err != nil {
		return err
	}
	parser := rowParser{areas: catalog.NewAreaIndex(cities), feed: s.feed, now: run.StartedAt}

	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		writer, err := newListingWriter(tx, parser, run)
		if err != nil {
			return err
		}
		if err := writer.writePages(pages); err != nil {
			return err
		}
		return writer.withdrawMissingListings()
	})
}

func (s *Service) saveRun(ctx context.Context, run Run) error {
	db := s.db.WithContext(ctx)
	if err := db.Create(&run).Error; err != nil {
		return fmt.Errorf("save sync run %s: %w", run.ID, err)
	}
	retainedIDs := db.Model(&Run{}).Select("id").Order(newestRunsFirst).Limit(retainedRunCount)
	return db.Delete(&Run{}, "id NOT IN (?)", retainedIDs).Error
}

func describeFailure(err error) *api.ListingSyncFailure {
	failure := &api.ListingSyncFailure{Code: api.ListingSyncFailureCodeStorageError, Message: database.RedactError(err)}
	switch {
	case errors.Is(err, errFeedUnreadable):
		failure.Code = api.ListingSyncFailureCodeFeedError
	case errors.Is(err, errFeedIncomplete):
		failure.Code = api.ListingSyncFailureCodeFeedTruncated
	case errors.Is(err, errFeedEmpty):
		failure.Code = api.ListingSyncFailureCodeFeedEmpty
	}
	return failure
}
