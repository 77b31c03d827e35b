//go:build reliability

package reliability_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

const (
	writerCount     = 8
	guidesPerWriter = 25
)

// runWriteLoad has guides submitted and approved concurrently through nginx, and calls injectFault part-way.
// A failed request is repeated, as a user would; an acknowledged one never is. It returns the guides' ids.
func (d *deployment) runWriteLoad(t *testing.T, injectFault func(failureCount *atomic.Int64)) []uuid.UUID {
	t.Helper()
	var acknowledgedCount, failureCount atomic.Int64
	repeatUntilAnswered := func(send func() apitest.Response) (status int) {
		waitUntil(t, "the service answers", func() bool {
			status = send().StatusCode
			if status >= http.StatusInternalServerError {
				failureCount.Add(1)
			}
			return status < http.StatusInternalServerError
		})
		return status
	}

	moderator := d.signInUser(t, "moderator")
	authors := make([]*apitest.Member, writerCount)
	for index := range authors {
		authors[index] = d.signInUser(t, "member")
	}
	guideIDs := make([]uuid.UUID, writerCount*guidesPerWriter)
	var writers sync.WaitGroup
	defer writers.Wait()
	for authorIndex, author := range authors {
		writers.Go(func() {
			for guideIndex := range guidesPerWriter {
				guide := api.PostState{ID: uuid.New(), Revision: 1}
				guideIDs[authorIndex*guidesPerWriter+guideIndex] = guide.ID
				submitStatus := repeatUntilAnswered(func() apitest.Response { return author.SubmitGuide(t, guide.ID, api.GuideInput{}) })
				assert.Equal(t, http.StatusOK, submitStatus)
				// 409 means that an attempt whose response was lost had committed.
				approveStatus := repeatUntilAnswered(func() apitest.Response { return moderator.ApprovePost(t, guide) })
				assert.Contains(t, []int{http.StatusNoContent, http.StatusConflict}, approveStatus)
				acknowledgedCount.Add(1)
			}
		})
	}

	waitUntil(t, "the load is under way", func() bool { return acknowledgedCount.Load() >= writerCount })
	require.Less(t, int(acknowledgedCount.Load()), len(guideIDs), "the load ended before the fault")
	injectFault(&failureCount)
	return guideIDs
}

func (d *deployment) assertPublishedOnce(t *testing.T, guideIDs []uuid.UUID) {
	t.Helper()
	db := d.openDatabase(t)
	var submittedIDs, publishedIDs, notifiedIDs []uuid.UUID
	require.NoError(t, db.Raw("SELECT id FROM posts WHERE author_id IS NOT NULL").Scan(&submittedIDs).Error)
	require.NoError(t, db.Raw("SELECT id FROM posts WHERE author_id IS NOT NULL AND status = 'published' AND revision = 1").Scan(&publishedIDs).Error)
	require.NoError(t, db.Raw("SELECT post_id FROM notifications").Scan(&notifiedIDs).Error)
	assert.ElementsMatch(t, guideIDs, submittedIDs)
	assert.ElementsMatch(t, guideIDs, publishedIDs)
	assert.ElementsMatch(t, guideIDs, notifiedIDs)
}

func TestKilledReplicaLosesAndDoublesNoWrite(t *testing.T) {
	d := startDeployment(t)

	guideIDs := d.runWriteLoad(t, func(*atomic.Int64) { d.replicas[0].stopWithSignal(syscall.SIGKILL) })

	d.assertPublishedOnce(t, guideIDs)
}

func TestPostgreSQLCrashLosesAndDoublesNoWrite(t *testing.T) {
	d := startDeployment(t)

	guideIDs := d.runWriteLoad(t, func(failureCount *atomic.Int64) {
		// SIGQUIT skips the shutdown checkpoint, so the restart recovers from the write-ahead log.
		d.cluster.stopWithSignal(syscall.SIGQUIT)
		waitUntil(t, "writes are failing", func() bool { return failureCount.Load() >= writerCount })
		d.cluster.startServer(t)
	})

	d.assertPublishedOnce(t, guideIDs)
}

func TestOpenSocketKeepsWorkingAfterAPostgreSQLRestart(t *testing.T) {
	d := startDeployment(t)
	author, moderator := d.signInUser(t, "member"), d.signInUser(t, "moderator")
	guide := submitGuide(t, author)
	socket := d.openSocket(t, "wss://"+d.address, author)

	d.cluster.stopWithSignal(syscall.SIGINT)
	d.cluster.startServer(t)
	waitUntil(t, "the approval is answered", func() bool { return moderator.ApprovePost(t, guide).StatusCode < http.StatusInternalServerError })

	waitForUnreadCount(t, socket, 1)
}

func TestDatabaseOutageSignsNobodyOut(t *testing.T) {
	d := startDeployment(t)
	member := d.signInUser(t, "member")

	d.cluster.stopWithSignal(syscall.SIGQUIT)

	for _, r := range d.replicas {
		assert.Equal(t, http.StatusServiceUnavailable, r.connectMember(member).Get(t, "/me/account").StatusCode)
	}
}

func TestRollingRestartFailsNoRead(t *testing.T) {
	d := startDeployment(t)

	for _, r := range d.replicas {
		r.stopWithSignal(syscall.SIGTERM)
		for range 4 {
			d.Get(t, "/catalog").RequireSuccess(t)
		}
		d.startReplica(t, r)
		waitUntil(t, "nginx uses the restarted replica", func() bool {
			response := d.Get(t, "/catalog")
			response.RequireSuccess(t)
			return strings.Contains(readFile(t, r.logPath), response.Header.Get("X-Request-Id"))
		})
	}
}
