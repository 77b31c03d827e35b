package merchant

import (
	"context"
	"time"

	"jianlin/server/api"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/searchtext"
)

// Handler implements the public merchant operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListMerchants implements GET /merchants.
func (h *Handler) ListMerchants(ctx context.Context, request api.ListMerchantsRequestObject) (api.ListMerchantsResponseObject, error) {
	params := request.Params
	pageRequest := cursor.Request{Cursor: params.Cursor, Limit: params.Limit, Now: h.service.now()}
	filter, err := parseFilter(params, pageRequest.GetStartTime())
	if err != nil {
		return nil, err
	}
	order := Order{Sort: api.GetValue(params.Sort), RecommendedFirst: api.GetValue(params.RecommendedFirst)}
	page, err := h.service.ListPage(ctx, filter, order, pageRequest)
	return api.ListMerchants200JSONResponse(page), err
}

// CountMerchants implements GET /merchants/counts.
func (h *Handler) CountMerchants(ctx context.Context, request api.CountMerchantsRequestObject) (api.CountMerchantsResponseObject, error) {
	params := request.Params
	filter, err := parseFilter(api.ListMerchantsParams{
		Query: params.Query, City: params.City, CategoryID: params.CategoryID, AreaIds: params.AreaIds,
		OpenNow: params.OpenNow, RadiusKm: params.RadiusKm, XUserLocation: params.XUserLocation,
	}, h.service.now())
	if err != nil {
		return nil, err
	}
	counts, err := h.service.CountMerchants(ctx, filter)
	return api.CountMerchants200JSONResponse(counts), err
}

// ListMerchantMarkers implements GET /merchants/markers.
func (h *Handler) ListMerchantMarkers(ctx context.Context, request api.ListMerchantMarkersRequestObject) (api.ListMerchantMarkersResponseObject, error) {
	params := request.Params
	filter, err := parseFilter(api.ListMerchantsParams{
		Query: params.Query, City: params.City, CategoryID: params.CategoryID, AreaIds: params.AreaIds, Bounds: params.Bounds,
		OpenNow: params.OpenNow, RadiusKm: params.RadiusKm, XUserLocation: params.XUserLocation,
	}, h.service.now())
	if err != nil {
		return nil, err
	}
	markers, err := h.service.ListMarkers(ctx, filter)
	return api.ListMerchantMarkers200JSONResponse(markers), err
}

// GetMerchant implements GET /merchants/{id}.
func (h *Handler) GetMerchant(ctx context.Context, request api.GetMerchantRequestObject) (api.GetMerchantResponseObject, error) {
	merchant, err := h.service.GetDetail(ctx, request.ID)
	return api.GetMerchant200JSONResponse(merchant), err
}

func parseFilter(params api.ListMerchantsParams, now time.Time) (Filter, error) {
	origin, err := geo.ParsePoint(params.XUserLocation)
	if err != nil {
		return Filter{}, err
	}
	if origin == nil && (params.RadiusKm != nil || api.GetValue(params.Sort) == api.MerchantSortNearest) {
		return Filter{}, apierror.InvalidField("X-User-Location", "required")
	}
	bounds, err := geo.ParseBounds(params.Bounds)
	if err != nil {
		return Filter{}, err
	}

	filter := Filter{
		Query:       searchtext.ParseOptionalQuery(params.Query),
		CityID:      api.GetValue(params.City),
		CategoryID:  api.GetValue(params.CategoryID),
		AreaIDs:     api.GetValue(params.AreaIds),
		Recommended: params.Recommended,
		Bounds:      bounds,
		Origin:      origin,
		RadiusKm:    int(api.GetValue(params.RadiusKm)),
	}
	if api.GetValue(params.OpenNow) {
		filter.OpenAt = now
	}
	if params.JoinedWithinDays != nil {
		filter.JoinedSince = now.AddDate(0, 0, -*params.JoinedWithinDays)
	}
	return filter, nil
}
