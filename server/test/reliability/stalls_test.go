//go:build reliability

package reliability_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/platform/database"
)

// stalledRequestCount would exhaust a replica's pool if a stalled call held a database connection.
const stalledRequestCount = database.DefaultPoolSize + 4

// stalledServer accepts connections and never answers.
type stalledServer struct {
	address         string
	connectionCount atomic.Int64
	// closeConnections ends the stall, so that a replica need not wait for its timeouts in order to stop.
	closeConnections context.CancelFunc
}

func startStalledServer(t *testing.T) *stalledServer {
	t.Helper()
	listener := listenOnLoopback(t)
	ctx, cancel := context.WithCancel(t.Context())
	context.AfterFunc(ctx, func() { _ = listener.Close() })
	server := &stalledServer{address: listener.Addr().String(), closeConnections: cancel}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			context.AfterFunc(ctx, func() { _ = connection.Close() })
			server.connectionCount.Add(1)
			go func() {
				defer server.connectionCount.Add(-1)
				_, _ = io.Copy(io.Discard, connection)
			}()
		}
	}()
	return server
}

// assertServesDuringStall checks that a read and a write complete while expectedCount calls to stalled are pending.
func assertServesDuringStall(t *testing.T, stalled *stalledServer, expectedCount int64, replicas ...*replica) {
	t.Helper()
	defer stalled.closeConnections()
	waitUntil(t, "every call is pending", func() bool { return stalled.connectionCount.Load() == expectedCount })

	for _, r := range replicas {
		r.Get(t, "/attractions").RequireSuccess(t)
		r.Put(t, "/feedback/"+uuid.NewString(), api.FeedbackSubmission{Category: api.FeedbackCategoryBug, Text: "收不到验证码"}).RequireSuccess(t)
	}

	assert.Equal(t, expectedCount, stalled.connectionCount.Load(), "the requests waited for a stalled call to time out")
}

func TestStalledSMTPServerBlocksNothingElse(t *testing.T) {
	stalled := startStalledServer(t)
	d := startDeployment(t, "SMTP_URL=smtp://"+stalled.address)
	// Two replicas would share the mail, and neither would hold more than its pool size.
	d.replicas[1].stopWithSignal(syscall.SIGTERM)
	r := d.replicas[0]

	for index := range stalledRequestCount {
		r.SignUpWithEmail(t, fmt.Sprintf("member%d@example.com", index), uuid.NewString()).RequireSuccess(t)
	}

	assertServesDuringStall(t, stalled, stalledRequestCount, r)
}

func TestStalledSMSGatewayBlocksNothingElse(t *testing.T) {
	stalled := startStalledServer(t)
	r := startDeployment(t, "SMS_GATEWAY_URL=http://"+stalled.address).replicas[0]

	var callers sync.WaitGroup
	defer callers.Wait()
	for index := range stalledRequestCount {
		callers.Go(func() {
			response := r.Post(t, "/auth/sms-codes", api.SmsCodeRequest{Phone: formatPhoneNumber(index)})
			assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
		})
	}

	assertServesDuringStall(t, stalled, stalledRequestCount, r)
}

func TestStalledPartnerFeedBlocksNothingElse(t *testing.T) {
	stalled := startStalledServer(t)
	d := startDeployment(t, "PARTNER_FEED_URL=http://"+stalled.address)

	waitUntil(t, "another job has finished", func() bool {
		return d.sumMetric(t, "jianlin_job_runs_total")[`{name="delete-orphaned-images",outcome="success"}`] == 1
	})

	assertServesDuringStall(t, stalled, 1, d.replicas[:]...)
}
