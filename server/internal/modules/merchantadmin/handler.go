package merchantadmin

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/shop"
)

// Handler implements the merchant operations under /admin.
type Handler struct {
	service *Service
	signer  *media.Signer
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service, signer *media.Signer) *Handler {
	return &Handler{service: service, signer: signer}
}

// ListAdminMerchants implements GET /admin/merchants.
func (h *Handler) ListAdminMerchants(ctx context.Context, request api.ListAdminMerchantsRequestObject) (api.ListAdminMerchantsResponseObject, error) {
	page, err := h.service.listMerchants(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	ownersByID, err := h.service.loadOwners(ctx, page.Rows)
	if err != nil {
		return nil, err
	}
	items := api.MapItems(page.Rows, func(row *merchant.Merchant) api.AdminMerchant {
		return api.AdminMerchant{
			ID:             row.ID,
			ExternalID:     row.ExternalID,
			Hidden:         row.Status == merchant.StatusHidden,
			Recommended:    row.Recommended,
			Owner:          ownersByID[api.GetValue(row.OwnerID)],
			OwnerVersion:   computeOwnerVersion(row.OwnerID),
			Profile:        shop.ReadProfile(row),
			ProfileVersion: computeProfileVersion(*row),
			Images:         h.signer.SignImages(row.ListImages()),
		}
	})
	return api.ListAdminMerchants200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// SaveMerchant implements PUT /admin/merchants/{id}.
func (h *Handler) SaveMerchant(ctx context.Context, request api.SaveMerchantRequestObject) (api.SaveMerchantResponseObject, error) {
	return api.SaveMerchant204Response{}, h.service.saveProfile(ctx, request.ID, *request.Body, request.Params.ProfileVersion)
}

// SetMerchantVisibility implements PUT /admin/merchants/{id}/visibility.
func (h *Handler) SetMerchantVisibility(ctx context.Context, request api.SetMerchantVisibilityRequestObject) (api.SetMerchantVisibilityResponseObject, error) {
	return api.SetMerchantVisibility204Response{}, h.service.setVisibility(ctx, request.ID, request.Body.Hidden)
}

// SetMerchantRecommendation implements PUT /admin/merchants/{id}/recommendation.
func (h *Handler) SetMerchantRecommendation(ctx context.Context, request api.SetMerchantRecommendationRequestObject) (api.SetMerchantRecommendationResponseObject, error) {
	return api.SetMerchantRecommendation204Response{}, h.service.setRecommendation(ctx, request.ID, request.Body.Recommended)
}

// SetMerchantOwner implements PUT /admin/merchants/{id}/owner.
func (h *Handler) SetMerchantOwner(ctx context.Context, request api.SetMerchantOwnerRequestObject) (api.SetMerchantOwnerResponseObject, error) {
	return api.SetMerchantOwner204Response{}, h.service.setOwner(ctx, request.ID, request.Body.OwnerID, request.Params.BaseVersion)
}
