package deletion

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/platform/identity"
)

// Handler implements the account deletion operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetDeletionSummary implements GET /me/deletion.
func (h *Handler) GetDeletionSummary(ctx context.Context, _ api.GetDeletionSummaryRequestObject) (api.GetDeletionSummaryResponseObject, error) {
	summary, err := h.service.getSummary(ctx, identity.MustGetUser(ctx).ID)
	return api.GetDeletionSummary200JSONResponse(summary), err
}

// DeleteAccount implements POST /me/deletion.
func (h *Handler) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := CheckConfirmation(request.Body.Confirmation); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, h.service.DeleteAccount(ctx, identity.MustGetUser(ctx).ID)
}
