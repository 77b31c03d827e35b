package notification_test

import (
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/notification"
	"jianlin/server/internal/modules/post"
)

const socketTimeout = 30 * time.Second

func notifyMember(t *testing.T, server *apitest.Server, member *apitest.Member) api.PostState {
	t.Helper()
	return server.PublishPost(t, server.SubmitPost(t, member, post.Submission{Title: "续签经验"}))
}

func markRead(t *testing.T, member *apitest.Member, ids *[]uuid.UUID) (unreadCount int) {
	t.Helper()
	response := member.Post(t, "/me/notifications/read", api.MarkNotificationsReadJSONRequestBody{Ids: ids})
	return apitest.DecodeJSON[api.UnreadNotifications](t, response).UnreadCount
}

func openSocket(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	t.Helper()
	socketURL := strings.Replace(server.URL, "http", "ws", 1) + api.BasePath + "/notifications/socket"
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, nil)
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, response.Body.Close())
	require.NoError(t, socket.WriteJSON(map[string]string{"token": token}))
	return socket
}

// waitForCount returns the read error if the socket ends before it sends expectedCount.
func waitForCount(socket *websocket.Conn, expectedCount int) error {
	if err := socket.SetReadDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	for {
		var message api.UnreadNotifications
		if err := socket.ReadJSON(&message); err != nil || message.UnreadCount == expectedCount {
			return err
		}
	}
}

func waitForCloseCode(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	var closeError *websocket.CloseError
	require.ErrorAs(t, waitForCount(socket, -1), &closeError)
	return closeError.Code
}

func TestNotificationsListNewestFirstWithTheirPosts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	older, newer := notifyMember(t, server, member), notifyMember(t, server, member)

	postIDs := api.MapItems(member.ListNotifications(t), func(item api.Notification) uuid.UUID { return item.Post.ID })

	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, postIDs)
}

func TestMarkReadAffectsOnlyListedNotifications(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	notifyMember(t, server, member)
	notifyMember(t, server, member)

	assert.Equal(t, 1, markRead(t, member, &[]uuid.UUID{member.ListNotifications(t)[0].ID}))
}

func TestMarkReadWithEmptyListAffectsNone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	notifyMember(t, server, member)
	notifyMember(t, server, member)

	assert.Equal(t, 2, markRead(t, member, &[]uuid.UUID{}))
}

func TestMarkReadWithoutListAffectsAll(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	notifyMember(t, server, member)
	notifyMember(t, server, member)

	assert.Equal(t, 0, markRead(t, member, nil))
}

func TestMarkReadIgnoresAnotherMembersNotification(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	notifyMember(t, server, member)

	markRead(t, server.SignInMember(t), &[]uuid.UUID{member.ListNotifications(t)[0].ID})

	unread := apitest.DecodeJSON[api.UnreadNotifications](t, member.Get(t, "/me/notifications/unread-count"))
	assert.Equal(t, 1, unread.UnreadCount)
}

func TestSocketFollowsUnreadCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	socket := openSocket(t, server, member.Token)
	require.NoError(t, waitForCount(socket, 0))

	notifyMember(t, server, member)
	require.NoError(t, waitForCount(socket, 1))

	markRead(t, server.SignInDevice(t, member.ID), nil)
	require.NoError(t, waitForCount(socket, 0))
}

func TestSocketWithInvalidTokenIsClosed(t *testing.T) {
	t.Parallel()

	socket := openSocket(t, apitest.NewServer(t), "invalid")

	assert.Equal(t, notification.CloseInvalidSession, waitForCloseCode(t, socket))
}

func TestRevokingDeviceClosesOnlyItsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	revoked := server.SignInMember(t)
	remaining := server.SignInDevice(t, revoked.ID)
	revokedSocket, remainingSocket := openSocket(t, server, revoked.Token), openSocket(t, server, remaining.Token)
	require.NoError(t, waitForCount(revokedSocket, 0))

	remaining.Delete(t, "/me/devices/"+revoked.DeviceID.String()).RequireSuccess(t)

	assert.Equal(t, notification.CloseInvalidSession, waitForCloseCode(t, revokedSocket))
	notifyMember(t, server, remaining)
	assert.NoError(t, waitForCount(remainingSocket, 1))
}

func TestSocketCatchesUpAfterListenerReconnects(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	socket := openSocket(t, server, member.Token)
	require.NoError(t, waitForCount(socket, 0))
	notifyMember(t, server, member)
	require.NoError(t, waitForCount(socket, 1))

	result := server.DB.Exec(
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query ILIKE 'listen%'")
	require.EqualValues(t, 1, result.RowsAffected)
	notifyMember(t, server, member)

	assert.NoError(t, waitForCount(socket, 2))
}
