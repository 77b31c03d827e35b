package shop

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/phone"
	"jianlin/server/internal/platform/textlimit"
)

// Handler serves the operations of "My shop".
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListMyShops implements GET /me/shops.
func (h *Handler) ListMyShops(ctx context.Context, _ api.ListMyShopsRequestObject) (api.ListMyShopsResponseObject, error) {
	shops, err := h.service.listOwnedShops(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListMyShops200JSONResponse(h.service.toAPIShopList(ctx, shops)), nil
}

// ListSimilarShops implements GET /me/similar-shops.
func (h *Handler) ListSimilarShops(ctx context.Context, request api.ListSimilarShopsRequestObject) (api.ListSimilarShopsResponseObject, error) {
	name, err := textlimit.Trim("name", request.Params.Name, 1, 200)
	if err != nil {
		return nil, err
	}
	phones, _ := phone.ParseList(api.GetValue(request.Params.Phone))
	shops, err := h.service.listSimilarShops(ctx, string(request.Params.City), name, phones)
	if err != nil {
		return nil, err
	}
	return api.ListSimilarShops200JSONResponse(h.service.toAPIShopList(ctx, shops)), nil
}

// ListShopApplications implements GET /me/shop-applications.
func (h *Handler) ListShopApplications(ctx context.Context, request api.ListShopApplicationsRequestObject) (api.ListShopApplicationsResponseObject, error) {
	page, err := h.service.listApplications(ctx, cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	items := api.MapItems(page.Rows, func(row post.Post) api.ShopApplication {
		return api.ShopApplication{ID: row.ID, State: h.service.posts.MapState(row), ShopName: row.Title, ChangeSummary: row.Subtitle}
	})
	return api.ListShopApplications200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// GetShopClaim implements GET /me/shops/{id}/claim.
func (h *Handler) GetShopClaim(ctx context.Context, request api.GetShopClaimRequestObject) (api.GetShopClaimResponseObject, error) {
	form, err := h.service.getClaim(ctx, request.ID)
	return api.GetShopClaim200JSONResponse(form), err
}

// SubmitShopClaim implements PUT /me/shops/{id}/claim.
func (h *Handler) SubmitShopClaim(ctx context.Context, request api.SubmitShopClaimRequestObject) (api.SubmitShopClaimResponseObject, error) {
	submitted, err := h.service.SubmitClaim(ctx, request.ID, *request.Body)
	return api.SubmitShopClaim200JSONResponse(h.service.posts.MapState(submitted)), err
}

// GetShopEdit implements GET /me/shops/{id}/edit.
func (h *Handler) GetShopEdit(ctx context.Context, request api.GetShopEditRequestObject) (api.GetShopEditResponseObject, error) {
	form, err := h.service.GetEdit(ctx, request.ID)
	return api.GetShopEdit200JSONResponse(form), err
}

// SubmitShopEdit implements PUT /me/shops/{id}/edit.
func (h *Handler) SubmitShopEdit(ctx context.Context, request api.SubmitShopEditRequestObject) (api.SubmitShopEditResponseObject, error) {
	submitted, err := h.service.SubmitEdit(ctx, request.ID, *request.Body)
	return api.SubmitShopEdit200JSONResponse(h.service.posts.MapState(submitted)), err
}

// GetShopOnboarding implements GET /me/shop-onboardings/{id}.
func (h *Handler) GetShopOnboarding(ctx context.Context, request api.GetShopOnboardingRequestObject) (api.GetShopOnboardingResponseObject, error) {
	form, err := h.service.getOnboarding(ctx, request.ID)
	return api.GetShopOnboarding200JSONResponse(form), err
}

// SubmitShopOnboarding implements PUT /me/shop-onboardings/{id}.
func (h *Handler) SubmitShopOnboarding(ctx context.Context, request api.SubmitShopOnboardingRequestObject) (api.SubmitShopOnboardingResponseObject, error) {
	submitted, err := h.service.SubmitOnboarding(ctx, request.ID, *request.Body)
	return api.SubmitShopOnboarding200JSONResponse(h.service.posts.MapState(submitted)), err
}
