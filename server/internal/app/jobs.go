package app

import (
	"time"

	"jianlin/server/internal/jobs"
)

// listJobs returns the periodic work of every module.
func (a *App) listJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "delete-expired-account-records", Interval: time.Hour, Run: a.Services.Account.DeleteExpiredRecords},
	}
}
