package nickname

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
)

// Handler serves the member's nickname change.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetNicknameChange implements GET /me/nickname-change.
func (h *Handler) GetNicknameChange(ctx context.Context, _ api.GetNicknameChangeRequestObject) (api.GetNicknameChangeResponseObject, error) {
	change, exists, err := h.service.findOpenChange(ctx)
	if err != nil || !exists {
		return api.GetNicknameChange200JSONResponse{}, err
	}
	return api.GetNicknameChange200JSONResponse{Change: new(h.toAPIChange(change))}, nil
}

// SubmitNicknameChange implements PUT /me/nickname-change.
func (h *Handler) SubmitNicknameChange(ctx context.Context, request api.SubmitNicknameChangeRequestObject) (api.SubmitNicknameChangeResponseObject, error) {
	change, err := h.service.submitChange(ctx, request.Body.Nickname)
	if err != nil {
		return nil, err
	}
	return api.SubmitNicknameChange200JSONResponse(h.toAPIChange(change)), nil
}

func (h *Handler) toAPIChange(change post.Post) api.NicknameChange {
	return api.NicknameChange{Nickname: change.Title, State: h.service.posts.MapState(change)}
}
