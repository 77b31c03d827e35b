package app

import (
	"time"

	"jianlin/server/internal/jobs"
	"jianlin/server/internal/modules/listingsync"
)

// listJobs returns the periodic work of every module.
func (a *App) listJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "sync-agency-listings", Interval: listingsync.CheckInterval, Run: a.Services.ListingSync.SyncIfDue},
		{Name: "delete-orphaned-images", Interval: time.Hour, Run: a.Services.ImageStore.DeleteOrphans},
		{Name: "erase-resolved-reports", Interval: time.Hour, Run: a.Services.Report.EraseResolvedReports},
		{Name: "delete-expired-account-records", Interval: time.Hour, Run: a.Services.Account.DeleteExpiredRecords},
		{Name: "delete-expired-search-counts", Interval: time.Hour, Run: a.Services.Search.DeleteExpiredCounts},
	}
}
