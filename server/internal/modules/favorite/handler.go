package favorite

import (
	"context"

	"jianlin/server/api"
)

// Handler implements the favorite operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListFavorites implements GET /me/favorites.
func (h *Handler) ListFavorites(ctx context.Context, _ api.ListFavoritesRequestObject) (api.ListFavoritesResponseObject, error) {
	favorites, err := h.service.listFavorites(ctx)
	return api.ListFavorites200JSONResponse{Items: favorites}, err
}

// MergeFavorites implements POST /me/favorites.
func (h *Handler) MergeFavorites(ctx context.Context, request api.MergeFavoritesRequestObject) (api.MergeFavoritesResponseObject, error) {
	overflowIDs, err := h.service.mergeFavorites(ctx, request.Body.Items)
	return api.MergeFavorites200JSONResponse{OverflowIds: overflowIDs}, err
}

// AddFavorite implements PUT /me/favorites/{targetType}/{id}.
func (h *Handler) AddFavorite(ctx context.Context, request api.AddFavoriteRequestObject) (api.AddFavoriteResponseObject, error) {
	return api.AddFavorite204Response{}, h.service.AddFavorite(ctx, request.TargetType, request.ID)
}

// RemoveFavorite implements DELETE /me/favorites/{targetType}/{id}.
func (h *Handler) RemoveFavorite(ctx context.Context, request api.RemoveFavoriteRequestObject) (api.RemoveFavoriteResponseObject, error) {
	return api.RemoveFavorite204Response{}, h.service.removeFavorite(ctx, request.TargetType, request.ID)
}
