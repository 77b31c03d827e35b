package block

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/platform/cursor"
)

// Handler serves the member's block list.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListBlockedUsers implements GET /me/blocks.
func (h *Handler) ListBlockedUsers(ctx context.Context, request api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	page, err := h.service.listBlocks(ctx, cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	items := make([]api.BlockedUser, len(page.Rows))
	for index, block := range page.Rows {
		items[index] = api.BlockedUser{ID: block.BlockedUserID, Nickname: block.BlockedNickname, BlockedAt: block.CreatedAt}
	}
	return api.ListBlockedUsers200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// BlockUser implements PUT /me/blocks/{id}.
func (h *Handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	return api.BlockUser204Response{}, h.service.blockUser(ctx, request.ID)
}

// UnblockUser implements DELETE /me/blocks/{id}.
func (h *Handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	return api.UnblockUser204Response{}, h.service.unblockUser(ctx, request.ID)
}
