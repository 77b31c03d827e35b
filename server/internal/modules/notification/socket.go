package notification

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/fasthttp/websocket"

	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/identity"
)

// CloseInvalidSession is the close code that corresponds to HTTP status 401.
const CloseInvalidSession = 4401

const (
	maxMessageBytes  = 4 << 10
	operationTimeout = 10 * time.Second
	// Pings keep proxies from closing an idle socket, and their failure reveals a client that has vanished.
	pingInterval = 25 * time.Second
)

// SocketHandler sends the unread count over websockets.
type SocketHandler struct {
	service      *Service
	hub          *Hub
	authenticate identity.AuthenticateFunc
}

// NewSocketHandler returns a SocketHandler.
func NewSocketHandler(service *Service, hub *Hub, authenticate identity.AuthenticateFunc) *SocketHandler {
	return &SocketHandler{service: service, hub: hub, authenticate: authenticate}
}

// ServeSocket reads the session token from the first message, and then sends the unread count after every change
// until the client leaves, the session ends or the hub stops.
func (h *SocketHandler) ServeSocket(connection *websocket.Conn) {
	token, err := readToken(connection)
	if err != nil {
		sendClose(connection, websocket.ClosePolicyViolation)
		return
	}
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		discardMessages(connection)
	}()
	sendClose(connection, getCloseCode(h.streamCounts(connection, token, disconnected)))

	// fasthttp reuses the connection's buffers after the handler returns, so the reader must end first.
	_ = connection.SetReadDeadline(time.Now())
	<-disconnected
}

func (h *SocketHandler) streamCounts(connection *websocket.Conn, token string, disconnected <-chan struct{}) error {
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	user, err := h.authenticate(ctx, token)
	cancel()
	if err != nil {
		return err
	}
	changed, unsubscribe := h.hub.subscribeUser(user)
	defer unsubscribe()

	pings := time.Tick(pingInterval)
	for err == nil {
		select {
		case <-changed:
			err = h.sendCount(connection, token)
		case <-pings:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(operationTimeout))
		case <-disconnected:
			return nil
		case <-h.hub.stopped:
			return nil
		}
	}
	return err
}

// sendCount authenticates again, because a signal can also mean that the device was revoked.
func (h *SocketHandler) sendCount(connection *websocket.Conn, token string) error {
	deadline := time.Now().Add(operationTimeout)
	ctx, cancel := context.WithDeadline(context.Background(), deadline)
	defer cancel()
	user, err := h.authenticate(ctx, token)
	if err != nil {
		return err
	}
	unread, err := h.service.countUnread(ctx, user.ID)
	if err != nil {
		return err
	}
	return errors.Join(connection.SetWriteDeadline(deadline), connection.WriteJSON(unread))
}

func readToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxMessageBytes)
	var message struct {
		Token string `json:"token"`
	}
	if err := connection.SetReadDeadline(time.Now().Add(operationTimeout)); err != nil {
		return "", err
	}
	if err := connection.ReadJSON(&message); err != nil {
		return "", err
	}
	return message.Token, connection.SetReadDeadline(time.Time{})
}

// discardMessages returns when the connection closes. Reading is what processes the client's control frames.
func discardMessages(connection *websocket.Conn) {
	for {
		if _, _, err := connection.NextReader(); err != nil {
			return
		}
	}
}

func getCloseCode(err error) int {
	if refusal, isRefusal := errors.AsType[*apierror.Error](err); isRefusal && refusal.Status == http.StatusUnauthorized {
		return CloseInvalidSession
	}
	return websocket.CloseGoingAway
}

func sendClose(connection *websocket.Conn, code int) {
	// The peer may already be gone.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(operationTimeout))
}
