package search

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/platform/contentversion"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/searchtext"
)

// Handler implements the search operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListTrendingTerms implements GET /search/trending.
func (h *Handler) ListTrendingTerms(ctx context.Context, _ api.ListTrendingTermsRequestObject) (api.ListTrendingTermsResponseObject, error) {
	terms, err := h.service.ListTrendingTerms(ctx)
	return api.ListTrendingTerms200JSONResponse{Items: terms}, err
}

// CountSearch implements POST /search/trending.
func (h *Handler) CountSearch(ctx context.Context, request api.CountSearchRequestObject) (api.CountSearchResponseObject, error) {
	return api.CountSearch204Response{}, h.service.CountSearch(ctx, searchtext.ParseQuery(request.Body.Query))
}

// ListSuggestions implements GET /search/suggestions.
func (h *Handler) ListSuggestions(ctx context.Context, request api.ListSuggestionsRequestObject) (api.ListSuggestionsResponseObject, error) {
	params := request.Params
	terms, err := h.service.ListSuggestions(ctx, searchtext.ParseOptionalQuery(params.Query), string(api.GetValue(params.City)))
	return api.ListSuggestions200JSONResponse{Items: terms}, err
}

// SearchProducts implements GET /search/products.
func (h *Handler) SearchProducts(ctx context.Context, request api.SearchProductsRequestObject) (api.SearchProductsResponseObject, error) {
	params := request.Params
	page, err := h.service.SearchProducts(ctx, searchtext.ParseOptionalQuery(params.Query), string(api.GetValue(params.City)),
		cursor.Request{Cursor: params.Cursor, Limit: params.Limit})
	return api.SearchProducts200JSONResponse(page), err
}

// SearchContent implements GET /search/content.
func (h *Handler) SearchContent(ctx context.Context, request api.SearchContentRequestObject) (api.SearchContentResponseObject, error) {
	matches, err := h.service.SearchContent(ctx, searchtext.ParseOptionalQuery(request.Params.Query))
	return api.SearchContent200JSONResponse{Items: matches}, err
}

// ListPinnedSearchTerms implements GET /admin/pinned-search-terms.
func (h *Handler) ListPinnedSearchTerms(ctx context.Context, _ api.ListPinnedSearchTermsRequestObject) (api.ListPinnedSearchTermsResponseObject, error) {
	terms, err := h.service.ListPinnedTerms(ctx)
	return api.ListPinnedSearchTerms200JSONResponse{Items: terms, Version: contentversion.Compute(terms)}, err
}

// ReplacePinnedSearchTerms implements PUT /admin/pinned-search-terms.
func (h *Handler) ReplacePinnedSearchTerms(ctx context.Context, request api.ReplacePinnedSearchTermsRequestObject) (api.ReplacePinnedSearchTermsResponseObject, error) {
	terms, err := h.service.ReplacePinnedTerms(ctx, request.Body.Items, request.Params.BaseVersion)
	return api.ReplacePinnedSearchTerms200JSONResponse{Items: terms, Version: contentversion.Compute(terms)}, err
}
