package review

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/platform/cursor"
)

// Handler implements the review operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListReviews implements GET /reviews.
func (h *Handler) ListReviews(ctx context.Context, request api.ListReviewsRequestObject) (api.ListReviewsResponseObject, error) {
	params := request.Params
	target := Target{Type: params.TargetType, ID: params.TargetID}
	page, err := h.service.listPage(ctx, target, api.GetValue(params.Filter), cursor.Request{Cursor: params.Cursor, Limit: params.Limit})
	return api.ListReviews200JSONResponse(page), err
}

// GetReviewSummary implements GET /reviews/summary.
func (h *Handler) GetReviewSummary(ctx context.Context, request api.GetReviewSummaryRequestObject) (api.GetReviewSummaryResponseObject, error) {
	summary, err := h.service.getSummary(ctx, Target{Type: request.Params.TargetType, ID: request.Params.TargetID})
	return api.GetReviewSummary200JSONResponse(summary), err
}

// SubmitReview implements PUT /me/reviews/{id}.
func (h *Handler) SubmitReview(ctx context.Context, request api.SubmitReviewRequestObject) (api.SubmitReviewResponseObject, error) {
	submitted, err := h.service.Submit(ctx, request.ID, *request.Body)
	return api.SubmitReview200JSONResponse(h.service.posts.MapState(submitted)), err
}
