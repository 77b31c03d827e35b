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

// ListMyShops returns the merchants that the member owns.
func (h *Handler) ListMyShops(ctx context.Context, _ api.ListMyShopsRequestObject) (api.ListMyShopsResponseObject, error) {
	shops, err := h.service.listOwnedShops(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListMyShops200JSONResponse(h.service.toAPIShopList(ctx, shops)), nil
}

// ListSimilarShops returns the likely duplicates of a shop that is about to be onboarded.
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

// ListShopApplications returns one page of the member's applications.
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

// GetShopClaim returns the content of the claim form.
func (h *Handler) GetShopClaim(ctx context.Context, request api.GetShopClaimRequestObject) (api.GetShopClaimResponseObject, error) {
	form, err := h.service.GetClaim(ctx, request.ID)
	return api.GetShopClaim200JSONResponse(form), err
}

// SubmitShopClaim applies for ownership of a merchant.
func (h *Handler) SubmitShopClaim(ctx context.Context, request api.SubmitShopClaimRequestObject) (api.SubmitShopClaimResponseObject, error) {
	submitted, err := h.service.SubmitClaim(ctx, request.ID, *request.Body)
	return api.SubmitShopClaim200JSONResponse(h.service.posts.MapState(submitted)), err
}

// GetShopEdit returns the content of the edit form.
func (h *Handler) GetShopEdit(ctx context.Context, request api.GetShopEditRequestObject) (api.GetShopEditResponseObject, error) {
	form, err := h.service.GetEdit(ctx, request.ID)
	return api.GetShopEdit200JSONResponse(form), err
}

// SubmitShopEdit applies to change the member's shop.
func (h *Handler) SubmitShopEdit(ctx context.Context, request api.SubmitShopEditRequestObject) (api.SubmitShopEditResponseObject, error) {
	submitted, err := h.service.SubmitEdit(ctx, request.ID, *request.Body)
	return api.SubmitShopEdit200JSONResponse(h.service.posts.MapState(submitted)), err
}

// GetShopOnboarding returns the content of the onboarding form.
func (h *Handler) GetShopOnboarding(ctx context.Context, request api.GetShopOnboardingRequestObject) (api.GetShopOnboardingResponseObject, error) {
	form, err := h.service.GetOnboarding(ctx, request.ID)
	return api.GetShopOnboarding200JSONResponse(form), err
}

// SubmitShopOnboarding applies to list a new shop.
func (h *Handler) SubmitShopOnboarding(ctx context.Context, request api.SubmitShopOnboardingRequestObject) (api.SubmitShopOnboardingResponseObject, error) {
	submitted, err := h.service.SubmitOnboarding(ctx, request.ID, *request.Body)
	return api.SubmitShopOnboarding200JSONResponse(h.service.posts.MapState(submitted)), err
}
