package notification

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"jianlin/server/internal/platform/identity"
)

// Database triggers send on both channels. The payload is a user id on the first and a device id on the second.
const (
	unreadCountChannel   = "unread_count_changed"
	deviceRevokedChannel = "device_revoked"
)

const listenerReconnectDelay = time.Second

// Hub relays PostgreSQL notifications to the websockets of this replica.
type Hub struct {
	mutex         sync.Mutex
	subscriptions map[*subscription]struct{}
	// stopped is closed when Listen returns.
	stopped chan struct{}
}

type subscription struct {
	user identity.User
	// changed holds at most one signal, so a slow socket never blocks the hub.
	changed chan struct{}
}

// NewHub returns a Hub that relays nothing until Listen runs.
func NewHub() *Hub {
	return &Hub{subscriptions: map[*subscription]struct{}{}, stopped: make(chan struct{})}
}

// Listen relays notifications over its own connection until ctx ends, and then closes every socket.
func (h *Hub) Listen(ctx context.Context, databaseURL string, logger *slog.Logger) {
	defer close(h.stopped)
	logError := func(ctx context.Context, err error) {
		if ctx.Err() == nil {
			logger.ErrorContext(ctx, "notification listener failed", "error", err)
		}
	}
	listener := pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, databaseURL) },
		LogError:       logError,
		ReconnectDelay: listenerReconnectDelay,
	}
	listener.Handle(unreadCountChannel, h)
	listener.Handle(deviceRevokedChannel, h)
	logError(ctx, listener.Listen(ctx))
}

// HandleNotification implements pgxlisten.Handler. It signals the sockets of the user or device in the payload.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	id, err := uuid.Parse(notification.Payload)
	if err != nil {
		return fmt.Errorf("parse the payload on channel %s: %w", notification.Channel, err)
	}
	h.signalSubscriptions(func(user identity.User) bool { return user.ID == id || user.DeviceID == id })
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler. It runs after each reconnection and signals every socket,
// because PostgreSQL does not keep the notifications sent during the gap.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.signalSubscriptions(func(identity.User) bool { return true })
	return nil
}

func (h *Hub) subscribeUser(user identity.User) (changed <-chan struct{}, unsubscribe func()) {
	added := &subscription{user: user, changed: make(chan struct{}, 1)}
	// The initial signal sends the current count.
	added.changed <- struct{}{}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[added] = struct{}{}
	return added.changed, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscriptions, added)
	}
}

func (h *Hub) signalSubscriptions(isAffected func(identity.User) bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions {
		if isAffected(subscription.user) {
			select {
			case subscription.changed <- struct{}{}:
			default:
			}
		}
	}
}
