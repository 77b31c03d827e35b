//go:build reliability

package reliability_test

import (
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/notification"
)

// openSocket connects to origin and consumes the first count, after which the subscription is active.
func (d *deployment) openSocket(t *testing.T, origin string, member *apitest.Member) *websocket.Conn {
	t.Helper()
	dialer := websocket.Dialer{TLSClientConfig: d.tlsConfig}
	socket, response, err := dialer.Dial(origin+api.BasePath+"/notifications/socket", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(t, socket.WriteJSON(map[string]string{"token": member.Token}))
	waitForUnreadCount(t, socket, 0)
	return socket
}

func waitForUnreadCount(t *testing.T, socket *websocket.Conn, expected int) {
	t.Helper()
	for {
		var message api.UnreadNotifications
		require.NoError(t, socket.ReadJSON(&message), "expected an unread count of %d", expected)
		if message.UnreadCount == expected {
			return
		}
	}
}

func submitGuide(t *testing.T, author *apitest.Member, imageIDs ...uuid.UUID) api.PostState {
	t.Helper()
	input := api.GuideInput{ImageIds: new(append([]uuid.UUID{}, imageIDs...))}
	return apitest.DecodeJSON[api.PostState](t, author.SubmitGuide(t, uuid.New(), input))
}

func TestDeviceRevokedOnOneReplicaIsRefusedByTheOther(t *testing.T) {
	d := startDeployment(t)
	member := d.signInUser(t, "member")
	deviceID := apitest.ListAllItems[api.Device](t, d.replicas[1].WithToken(member.Token), "/me/devices")[0].ID
	socket := d.openSocket(t, "ws://"+d.replicas[1].address, member)

	d.replicas[0].connectMember(member).Delete(t, "/me/devices/"+deviceID.String()).RequireSuccess(t)

	assert.Equal(t, http.StatusUnauthorized, d.replicas[1].connectMember(member).Get(t, "/me/account").StatusCode)
	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, notification.CloseInvalidSession), "socket ended with %v", err)
}

func TestSMSLimitCountsRequestsToBothReplicas(t *testing.T) {
	d := startDeployment(t)
	request := api.SmsCodeRequest{Phone: formatPhoneNumber(1)}
	d.replicas[0].Post(t, "/auth/sms-codes", request).RequireSuccess(t)

	response := d.replicas[1].Post(t, "/auth/sms-codes", request)

	assert.Equal(t, http.StatusTooManyRequests, response.StatusCode)
	assert.Len(t, d.inbox.ListMessages(request.Phone), 1)
}

func TestDecisionOnOneReplicaReachesASocketOnTheOther(t *testing.T) {
	d := startDeployment(t)
	author, moderator := d.signInUser(t, "member"), d.signInUser(t, "moderator")
	socket := d.openSocket(t, "ws://"+d.replicas[1].address, author)

	d.replicas[0].connectMember(moderator).ApprovePost(t, submitGuide(t, author)).RequireSuccess(t)

	waitForUnreadCount(t, socket, 1)
}

func TestImageUploadedToOneReplicaLoadsFromTheOther(t *testing.T) {
	d := startDeployment(t)

	image := d.replicas[0].connectMember(d.signInUser(t, "member")).UploadImage(t)

	response := d.replicas[1].Get(t, strings.TrimPrefix(image.URL, api.BasePath))
	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
}

func TestEachJobRunsOnceAcrossReplicasAndRestarts(t *testing.T) {
	d := startDeployment(t)
	// The metric has a success and a failure sample for each job.
	jobCount := len(d.sumMetric(t, "jianlin_job_runs_total")) / 2
	require.NotZero(t, jobCount)
	countLogLines := func(message string) int {
		return strings.Count(readFile(t, d.replicas[0].logPath)+readFile(t, d.replicas[1].logPath), `"msg":"`+message)
	}
	waitUntil(t, "both replicas have handled every job", func() bool { return countLogLines("job ") == 2*jobCount })

	d.replicas[1].stopWithSignal(syscall.SIGTERM)
	d.startReplica(t, d.replicas[1])
	waitUntil(t, "the restarted replica has handled every job", func() bool { return countLogLines("job ") == 3*jobCount })

	assert.Equal(t, jobCount, countLogLines("job finished"))
}
