package attraction

import (
	"context"

	"github.com/google/uuid"

	"jianlin/server/api"
)

func (h *Handler) buildSummaries(ctx context.Context, attractions ...Attraction) ([]api.AttractionSummary, error) {
	ratings, err := h.reviews.LoadRatings(ctx, api.MapItems(attractions, func(attraction Attraction) uuid.UUID { return attraction.ID }))
	return api.MapItems(attractions, func(attraction Attraction) api.AttractionSummary {
		return toAPISummary(attraction, ratings[attraction.ID])
	}), err
}

func toAPISummary(attraction Attraction, rating *api.Rating) api.AttractionSummary {
	return api.AttractionSummary{
		ID:       attraction.ID,
		City:     api.CityID(attraction.CityID),
		Name:     attraction.Name,
		Tags:     attraction.Tags,
		Scene:    api.AttractionScene(attraction.Scene),
		Lighting: api.AttractionLighting(attraction.Lighting),
		Location: attraction.ToCoordinates(),
		Rating:   rating,
		Cover:    attraction.listImages().ToAPICover(),
	}
}

func toAPIPhoto(photo Photo) api.AttractionPhoto {
	return api.AttractionPhoto{Image: photo.Image.ToAPI(), Credit: photo.Credit}
}

func (h *Handler) toAPIAdminAttraction(attraction Attraction) api.AdminAttraction {
	return api.AdminAttraction{
		ID:        attraction.ID,
		Version:   computeVersion(attraction),
		City:      api.CityID(attraction.CityID),
		Name:      attraction.Name,
		Aliases:   attraction.Aliases,
		Tags:      attraction.Tags,
		Scene:     api.AttractionScene(attraction.Scene),
		Lighting:  api.AttractionLighting(attraction.Lighting),
		Location:  attraction.ToCoordinates(),
		Details:   api.AttractionDetails(attraction.Details),
		Photos:    api.MapItems(attraction.Photos, h.toAPISignedPhoto),
		SortOrder: attraction.SortOrder,
		Hidden:    attraction.IsHidden,
	}
}

// toAPISignedPhoto returns URLs that also load while the attraction is hidden.
func (h *Handler) toAPISignedPhoto(photo Photo) api.AttractionPhoto {
	return api.AttractionPhoto{Image: h.signer.SignImage(photo.Image), Credit: photo.Credit}
}
