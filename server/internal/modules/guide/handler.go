package guide

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/searchtext"
)

// Handler implements the guide operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListGuides implements GET /guides.
func (h *Handler) ListGuides(ctx context.Context, request api.ListGuidesRequestObject) (api.ListGuidesResponseObject, error) {
	page, err := h.service.listPage(ctx, request.Params)
	return api.ListGuides200JSONResponse(page), err
}

// GetGuide implements GET /guides/{id}.
func (h *Handler) GetGuide(ctx context.Context, request api.GetGuideRequestObject) (api.GetGuideResponseObject, error) {
	guide, err := h.service.getDetail(ctx, request.ID)
	return api.GetGuide200JSONResponse(guide), err
}

// SubmitGuide implements PUT /me/guides/{id}.
func (h *Handler) SubmitGuide(ctx context.Context, request api.SubmitGuideRequestObject) (api.SubmitGuideResponseObject, error) {
	submitted, err := h.service.Submit(ctx, request.ID, *request.Body)
	return api.SubmitGuide200JSONResponse(h.service.posts.MapState(submitted)), err
}

// SetUsefulVote implements PUT /me/useful-votes/{id}.
func (h *Handler) SetUsefulVote(ctx context.Context, request api.SetUsefulVoteRequestObject) (api.SetUsefulVoteResponseObject, error) {
	return api.SetUsefulVote204Response{}, h.service.SetUsefulVote(ctx, request.ID, request.Body.IsUseful)
}

// ListEditorialGuides implements GET /admin/guides.
func (h *Handler) ListEditorialGuides(ctx context.Context, request api.ListEditorialGuidesRequestObject) (api.ListEditorialGuidesResponseObject, error) {
	params := request.Params
	page, err := h.service.ListEditorial(ctx, searchtext.ParseOptionalQuery(params.Query), cursor.Request{Cursor: params.Cursor, Limit: params.Limit})
	return api.ListEditorialGuides200JSONResponse(page), err
}

// GetEditorialGuide implements GET /admin/guides/{id}.
func (h *Handler) GetEditorialGuide(ctx context.Context, request api.GetEditorialGuideRequestObject) (api.GetEditorialGuideResponseObject, error) {
	guide, err := h.service.getEditorial(ctx, request.ID)
	return api.GetEditorialGuide200JSONResponse(guide), err
}

// SaveEditorialGuide implements PUT /admin/guides/{id}.
func (h *Handler) SaveEditorialGuide(ctx context.Context, request api.SaveEditorialGuideRequestObject) (api.SaveEditorialGuideResponseObject, error) {
	guide, err := h.service.saveEditorial(ctx, request.ID, *request.Body, request.Params.BaseVersion)
	return api.SaveEditorialGuide200JSONResponse(guide), err
}

// DeleteEditorialGuide implements DELETE /admin/guides/{id}.
func (h *Handler) DeleteEditorialGuide(ctx context.Context, request api.DeleteEditorialGuideRequestObject) (api.DeleteEditorialGuideResponseObject, error) {
	return api.DeleteEditorialGuide204Response{}, h.service.deleteEditorial(ctx, request.ID)
}
