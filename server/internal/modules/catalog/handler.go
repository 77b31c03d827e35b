package catalog

import (
	"context"

	"jianlin/server/api"
)

// Handler implements the catalog operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetCatalog implements GET /catalog.
func (h *Handler) GetCatalog(ctx context.Context, _ api.GetCatalogRequestObject) (api.GetCatalogResponseObject, error) {
	cities, err := h.service.ListCities(ctx)
	if err != nil {
		return nil, err
	}
	categories, err := h.service.ListCategories(ctx)
	if err != nil {
		return nil, err
	}
	merchantCounts, err := h.service.countMerchants(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetCatalog200JSONResponse{
		Cities: api.MapItems(cities, toAPICity),
		Categories: api.MapItems(categories, func(category Category) api.Category {
			return toAPICategory(category, merchantCounts[category.ID])
		}),
	}, nil
}

func toAPICity(city City) api.City {
	return api.City{
		ID:          api.CityID(city.ID),
		Name:        city.Name,
		EnglishName: city.EnglishName,
		KhmerName:   city.KhmerName,
		Center:      api.Coordinates{Lat: city.Lat, Lng: city.Lng},
		Areas:       api.MapItems(city.Areas, toAPIArea),
	}
}

func toAPIArea(area Area) api.Area {
	return api.Area{
		ID:          area.ID,
		Name:        area.Name,
		EnglishName: area.EnglishName,
		KhmerName:   area.KhmerName,
		Center:      &api.Coordinates{Lat: area.Lat, Lng: area.Lng},
	}
}

func toAPICategory(category Category, countsByCity map[string]int) api.Category {
	if countsByCity == nil {
		countsByCity = map[string]int{}
	}
	return api.Category{
		ID:             category.ID,
		ParentID:       category.ParentID,
		Name:           category.Name,
		Icon:           category.Icon,
		MerchantCounts: countsByCity,
	}
}
