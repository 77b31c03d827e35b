package app

import (
	"jianlin/server/internal/jobs"
)

// listJobs returns the periodic work of every module.
func (a *App) listJobs() []jobs.Job {
	return []jobs.Job{}
}
