package attraction

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/review"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/searchtext"
)

// Handler implements the attraction operations of the API.
type Handler struct {
	service *Service
	reviews *review.Service
	signer  *media.Signer
}

// NewHandler returns a Handler that calls service, and reviews for the ratings.
func NewHandler(service *Service, reviews *review.Service, signer *media.Signer) *Handler {
	return &Handler{service: service, reviews: reviews, signer: signer}
}

// ListAttractions implements GET /attractions.
func (h *Handler) ListAttractions(ctx context.Context, request api.ListAttractionsRequestObject) (api.ListAttractionsResponseObject, error) {
	params := request.Params
	filter := Filter{City: api.GetValue(params.City), Query: searchtext.ParseOptionalQuery(params.Query)}
	page, err := h.service.listAttractions(ctx, filter, cursor.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	summaries, err := h.buildSummaries(ctx, page.Rows...)
	if err != nil {
		return nil, err
	}
	return api.ListAttractions200JSONResponse{Items: summaries, NextCursor: page.NextCursor}, nil
}

// ListAttractionMarkers implements GET /attractions/markers.
func (h *Handler) ListAttractionMarkers(ctx context.Context, request api.ListAttractionMarkersRequestObject) (api.ListAttractionMarkersResponseObject, error) {
	attractions, err := h.service.listCityAttractions(ctx, request.Params.City)
	if err != nil {
		return nil, err
	}
	summaries, err := h.buildSummaries(ctx, attractions...)
	if err != nil {
		return nil, err
	}
	response := api.ListAttractionMarkers200JSONResponse{Located: []api.AttractionSummary{}, Unlocated: []api.AttractionSummary{}}
	for _, summary := range summaries {
		if summary.Location == nil {
			response.Unlocated = append(response.Unlocated, summary)
		} else {
			response.Located = append(response.Located, summary)
		}
	}
	return response, nil
}

// GetAttraction implements GET /attractions/{id}.
func (h *Handler) GetAttraction(ctx context.Context, request api.GetAttractionRequestObject) (api.GetAttractionResponseObject, error) {
	attraction, err := h.service.getAttraction(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	summaries, err := h.buildSummaries(ctx, attraction)
	if err != nil {
		return nil, err
	}
	summary := summaries[0]
	return api.GetAttraction200JSONResponse{
		ID:       summary.ID,
		City:     summary.City,
		Name:     summary.Name,
		Tags:     summary.Tags,
		Scene:    summary.Scene,
		Lighting: summary.Lighting,
		Location: summary.Location,
		Cover:    summary.Cover,
		Rating:   summary.Rating,
		Details:  api.AttractionDetails(attraction.Details),
		Photos:   api.MapItems(attraction.Photos, toAPIPhoto),
	}, nil
}

// ListAdminAttractions implements GET /admin/attractions.
func (h *Handler) ListAdminAttractions(ctx context.Context, request api.ListAdminAttractionsRequestObject) (api.ListAdminAttractionsResponseObject, error) {
	params := request.Params
	filter := Filter{City: api.GetValue(params.City), Query: searchtext.ParseOptionalQuery(params.Query), IncludesHidden: true}
	page, err := h.service.listAttractions(ctx, filter, cursor.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return api.ListAdminAttractions200JSONResponse{Items: api.MapItems(page.Rows, h.toAPIAdminAttraction), NextCursor: page.NextCursor}, nil
}

// SaveAttraction implements PUT /admin/attractions/{id}.
func (h *Handler) SaveAttraction(ctx context.Context, request api.SaveAttractionRequestObject) (api.SaveAttractionResponseObject, error) {
	attraction, err := h.service.saveAttraction(ctx, request.ID, *request.Body, request.Params.BaseVersion)
	if err != nil {
		return nil, err
	}
	return api.SaveAttraction200JSONResponse(h.toAPIAdminAttraction(attraction)), nil
}
