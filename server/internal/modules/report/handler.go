package report

import (
	"context"

	"jianlin/server/api"
)

// Handler serves the creation of reports. Package moderation serves their resolution.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreateReport implements POST /reports.
func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	return api.CreateReport204Response{}, h.service.CreateReport(ctx, *request.Body)
}
