package website

import (
	"context"

	"jianlin/server/api"
)

// Handler implements the website operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListWebsites implements GET /websites.
func (h *Handler) ListWebsites(ctx context.Context, _ api.ListWebsitesRequestObject) (api.ListWebsitesResponseObject, error) {
	websites, err := h.service.listWebsites(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListWebsites200JSONResponse{Items: api.MapItems(websites, toAPIWebsite)}, nil
}

// SaveWebsite implements PUT /admin/websites/{id}.
func (h *Handler) SaveWebsite(ctx context.Context, request api.SaveWebsiteRequestObject) (api.SaveWebsiteResponseObject, error) {
	website, err := h.service.saveWebsite(ctx, request.ID, *request.Body, request.Params.BaseVersion)
	if err != nil {
		return nil, err
	}
	return api.SaveWebsite200JSONResponse(toAPIWebsite(website)), nil
}

// DeleteWebsite implements DELETE /admin/websites/{id}.
func (h *Handler) DeleteWebsite(ctx context.Context, request api.DeleteWebsiteRequestObject) (api.DeleteWebsiteResponseObject, error) {
	return api.DeleteWebsite204Response{}, h.service.deleteWebsite(ctx, request.ID)
}

func toAPIWebsite(website Website) api.Website {
	return api.Website{
		ID:        website.ID,
		Version:   computeVersion(website),
		Category:  website.Category,
		Title:     website.Title,
		URL:       website.URL,
		Operator:  website.Operator,
		Icon:      api.WebsiteIcon(website.Icon),
		Keywords:  website.Keywords,
		SortOrder: website.SortOrder,
	}
}
