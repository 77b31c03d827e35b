package comment

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/platform/cursor"
)

// Handler implements the comment operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListComments implements GET /guides/{id}/comments.
func (h *Handler) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	page, err := h.service.listPage(ctx, request.ID, cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListComments200JSONResponse(page), err
}

// GetMyComment implements GET /me/comments/{id}.
func (h *Handler) GetMyComment(ctx context.Context, request api.GetMyCommentRequestObject) (api.GetMyCommentResponseObject, error) {
	comment, err := h.service.getOwn(ctx, request.ID)
	return api.GetMyComment200JSONResponse(comment), err
}

// SubmitComment implements PUT /me/comments/{id}.
func (h *Handler) SubmitComment(ctx context.Context, request api.SubmitCommentRequestObject) (api.SubmitCommentResponseObject, error) {
	submitted, err := h.service.Submit(ctx, request.ID, *request.Body)
	return api.SubmitComment200JSONResponse(h.service.posts.MapState(submitted)), err
}
