package notification

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
)

// Handler serves the member's notifications.
type Handler struct {
	service *Service
	posts   *post.Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service, posts *post.Service) *Handler {
	return &Handler{service: service, posts: posts}
}

// ListNotifications implements GET /me/notifications.
func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	pageRequest := cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.service.listNotifications(ctx, identity.MustGetUser(ctx).ID, pageRequest)
	if err != nil {
		return nil, err
	}
	items := make([]api.Notification, len(page.Rows))
	for index, notification := range page.Rows {
		items[index] = api.Notification{
			ID:        notification.ID,
			Result:    notification.Result,
			Reason:    notification.Reason,
			IsRead:    notification.IsRead,
			CreatedAt: notification.CreatedAt,
			PostTitle: notification.PostTitle,
			Post:      h.posts.MapState(notification.Post),
		}
	}
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// CountUnreadNotifications implements GET /me/notifications/unread-count.
func (h *Handler) CountUnreadNotifications(ctx context.Context, _ api.CountUnreadNotificationsRequestObject) (api.CountUnreadNotificationsResponseObject, error) {
	unread, err := h.service.countUnread(ctx, identity.MustGetUser(ctx).ID)
	return api.CountUnreadNotifications200JSONResponse(unread), err
}

// MarkNotificationsRead implements POST /me/notifications/read.
func (h *Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	userID := identity.MustGetUser(ctx).ID
	if err := h.service.markRead(ctx, userID, request.Body.Ids); err != nil {
		return nil, err
	}
	unread, err := h.service.countUnread(ctx, userID)
	return api.MarkNotificationsRead200JSONResponse(unread), err
}
