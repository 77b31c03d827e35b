package housing

import (
	"cmp"
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/searchtext"
)

// Handler implements the housing operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListListings implements GET /housing/listings.
func (h *Handler) ListListings(ctx context.Context, request api.ListListingsRequestObject) (api.ListListingsResponseObject, error) {
	listRequest, err := parseListRequest(request.Params)
	if err != nil {
		return nil, err
	}
	if request.Params.Source == api.ListingSourceAgency {
		page, err := h.service.listAgencyListings(ctx, listRequest)
		return api.ListListings200JSONResponse{Items: api.MapItems(page.Rows, toAPIAgencySummary), NextCursor: page.NextCursor}, err
	}
	page, err := h.service.listUserListings(ctx, request.Params.Source, listRequest)
	return api.ListListings200JSONResponse{Items: api.MapItems(page.Rows, toAPIUserSummary), NextCursor: page.NextCursor}, err
}

// CountListings implements GET /housing/listings/counts.
func (h *Handler) CountListings(ctx context.Context, request api.CountListingsRequestObject) (api.CountListingsResponseObject, error) {
	params := request.Params
	counts, err := h.service.countByArea(ctx, params.Source, Filter{
		Query:        searchtext.ParseOptionalQuery(params.Query),
		Deal:         api.GetValue(params.Deal),
		PropertyType: api.GetValue(params.PropertyType),
		CityID:       api.GetValue(params.City),
		MinPriceUSD:  params.MinPriceUsd,
		MaxPriceUSD:  params.MaxPriceUsd,
		Bedrooms:     api.GetValue(params.Bedrooms),
	})
	return api.CountListings200JSONResponse{ByArea: counts}, err
}

// ListListingMarkers implements GET /housing/listings/markers.
func (h *Handler) ListListingMarkers(ctx context.Context, request api.ListListingMarkersRequestObject) (api.ListListingMarkersResponseObject, error) {
	params := request.Params
	listRequest, err := parseListRequest(api.ListListingsParams{
		Query: params.Query, Deal: params.Deal, PropertyType: params.PropertyType, City: params.City, AreaIds: params.AreaIds,
		MinPriceUsd: params.MinPriceUsd, MaxPriceUsd: params.MaxPriceUsd, Bedrooms: params.Bedrooms, Bounds: params.Bounds,
	})
	if err != nil {
		return nil, err
	}
	markers, err := h.service.loadMarkers(ctx, listRequest.Filter, listRequest.Bounds)
	return api.ListListingMarkers200JSONResponse{Listings: api.MapItems(markers.Rows, toAPIAgencySummary), Clusters: markers.Clusters}, err
}

// GetAgencyListing implements GET /housing/agency-listings/{id}.
func (h *Handler) GetAgencyListing(ctx context.Context, request api.GetAgencyListingRequestObject) (api.GetAgencyListingResponseObject, error) {
	listing, err := h.service.getAgencyListing(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	rentReference, err := h.service.computeRentReference(ctx, listing.Property)
	if err != nil {
		return nil, err
	}
	return api.GetAgencyListing200JSONResponse{
		Summary:       toAPIAgencySummary(listing),
		Description:   listing.Description,
		Photos:        listing.Photos,
		BuildingName:  api.OmitZero(listing.BuildingName),
		Address:       api.OmitZero(listing.Address),
		AgencyName:    api.OmitZero(listing.AgencyName),
		AgentName:     api.OmitZero(listing.AgentName),
		AgentPhone:    listing.AgentPhone,
		RentReference: rentReference,
	}, nil
}

// GetUserListing implements GET /housing/user-listings/{id}.
func (h *Handler) GetUserListing(ctx context.Context, request api.GetUserListingRequestObject) (api.GetUserListingResponseObject, error) {
	listing, err := h.service.getUserListing(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response := api.GetUserListing200JSONResponse{
		Summary:     toAPIUserSummary(listing),
		Description: listing.Body,
		Images:      h.service.posts.MapImages(ctx, listing.Post),
		Author:      *listing.ToAPIAuthor(),
		State:       h.service.posts.MapState(listing.Post),
		Contact: api.ListingContact{
			Name:     listing.ContactName,
			Phone:    listing.Phone,
			Telegram: api.OmitZero(listing.Telegram),
			IsMasked: listing.IsMasked,
		},
	}
	if listing.Kind == post.KindPersonalListing {
		response.RentReference, err = h.service.computeRentReference(ctx, listing.Property)
	}
	return response, err
}

// SubmitUserListing implements PUT /me/listings/{id}.
func (h *Handler) SubmitUserListing(ctx context.Context, request api.SubmitUserListingRequestObject) (api.SubmitUserListingResponseObject, error) {
	submitted, err := h.service.SubmitUserListing(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SubmitUserListing200JSONResponse(h.service.posts.MapState(submitted)), nil
}

// ListHiddenListings implements GET /admin/housing/hidden-listings.
func (h *Handler) ListHiddenListings(ctx context.Context, request api.ListHiddenListingsRequestObject) (api.ListHiddenListingsResponseObject, error) {
	page, err := h.service.listHiddenListings(ctx, cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListHiddenListings200JSONResponse{Items: api.MapItems(page.Rows, toAPIHiddenListing), NextCursor: page.NextCursor}, err
}

// HideAgencyListing implements PUT /admin/housing/hidden-listings/{id}.
func (h *Handler) HideAgencyListing(ctx context.Context, request api.HideAgencyListingRequestObject) (api.HideAgencyListingResponseObject, error) {
	return api.HideAgencyListing204Response{}, h.service.hideAgencyListing(ctx, request.ID)
}

// RestoreAgencyListing implements DELETE /admin/housing/hidden-listings/{id}.
func (h *Handler) RestoreAgencyListing(ctx context.Context, request api.RestoreAgencyListingRequestObject) (api.RestoreAgencyListingResponseObject, error) {
	return api.RestoreAgencyListing204Response{}, h.service.restoreAgencyListing(ctx, request.ID)
}

func parseListRequest(params api.ListListingsParams) (ListRequest, error) {
	origin, originErr := geo.ParsePoint(params.XUserLocation)
	bounds, boundsErr := geo.ParseBounds(params.Bounds)
	return ListRequest{
		Filter: Filter{
			Query:        searchtext.ParseOptionalQuery(params.Query),
			Deal:         api.GetValue(params.Deal),
			PropertyType: api.GetValue(params.PropertyType),
			CityID:       api.GetValue(params.City),
			AreaIDs:      api.GetValue(params.AreaIds),
			MinPriceUSD:  params.MinPriceUsd,
			MaxPriceUSD:  params.MaxPriceUsd,
			Bedrooms:     api.GetValue(params.Bedrooms),
		},
		Sort:   api.GetValue(params.Sort),
		Origin: origin,
		Bounds: bounds,
		Page:   cursor.Request{Cursor: params.Cursor, Limit: params.Limit},
	}, cmp.Or(originErr, boundsErr)
}
