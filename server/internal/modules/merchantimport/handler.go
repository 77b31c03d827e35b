package merchantimport

import (
	"bytes"
	"context"
	"io"

	"jianlin/server/api"
	"jianlin/server/internal/platform/apierror"
)

// Handler implements the import operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ImportMerchants implements POST /admin/merchant-imports.
func (h *Handler) ImportMerchants(ctx context.Context, request api.ImportMerchantsRequestObject) (api.ImportMerchantsResponseObject, error) {
	part, err := api.FindFilePart(request.Body)
	if err != nil {
		return nil, apierror.InvalidField("file", "required")
	}
	content, err := io.ReadAll(part)
	if err != nil {
		return nil, apierror.InvalidField("file", "truncated")
	}
	report, err := h.service.ImportMerchants(ctx, Request{Content: bytes.NewReader(content), FileName: part.FileName(), IsDryRun: request.Params.DryRun})
	return api.ImportMerchants200JSONResponse(report), err
}

// GetMerchantImportTemplate implements GET /admin/merchant-imports/template.
func (h *Handler) GetMerchantImportTemplate(ctx context.Context, _ api.GetMerchantImportTemplateRequestObject) (api.GetMerchantImportTemplateResponseObject, error) {
	template, err := h.service.BuildTemplate(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetMerchantImportTemplate200ApplicationOctetStreamResponse{Body: template, ContentLength: int64(template.Len())}, nil
}
