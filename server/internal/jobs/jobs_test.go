package jobs_test

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/apitest"
	"jianlin/server/internal/jobs"
	"jianlin/server/internal/platform/database"
)

func TestJobRunsAtStartWhileHoldingItsLock(t *testing.T) {
	db, _ := apitest.NewDatabase(t)
	ctx, stopScheduler := context.WithCancel(t.Context())
	defer stopScheduler()
	otherReplicaResult := make(chan error, 1)
	job := jobs.Job{Name: "cleanup", Interval: time.Hour, Run: func(ctx context.Context) error {
		defer stopScheduler()
		otherReplicaResult <- database.RunExclusively(ctx, db, "job:cleanup", func(context.Context) error { return nil })
		return nil
	}}

	require.NoError(t, jobs.RunScheduler(ctx, db, slog.New(slog.DiscardHandler), []jobs.Job{job}))

	assert.ErrorIs(t, <-otherReplicaResult, database.ErrLocked)
}
