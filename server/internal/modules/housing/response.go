package housing

import (
	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/textlimit"
)

const excerptLength = 60

func toAPIProperty(property Property) api.Property {
	return api.Property{
		Deal:        property.Deal,
		Type:        property.PropertyType,
		AreaID:      property.AreaID,
		PriceUsd:    property.PriceUSD,
		Bedrooms:    property.Bedrooms,
		LivingRooms: property.LivingRooms,
		Bathrooms:   property.Bathrooms,
		SizeM2:      property.SizeM2,
	}
}

func toAPIAgencySummary(listing AgencyListing) api.ListingSummary {
	summary := api.ListingSummary{
		ID:        listing.ID,
		Source:    api.ListingSourceAgency,
		Title:     listing.Title,
		Property:  toAPIProperty(listing.Property),
		Layout:    api.OmitZero(listing.formatLayout()),
		Tags:      append([]string{}, listing.Tags...),
		Location:  listing.ToCoordinates(),
		UpdatedAt: listing.ListedAt,
	}
	if len(listing.Photos) > 0 {
		summary.Cover = &listing.Photos[0]
	}
	return summary
}

func toAPIUserSummary(listing UserListing) api.ListingSummary {
	summary := api.ListingSummary{
		ID:        listing.ID,
		Source:    api.ListingSourcePersonal,
		Title:     listing.Title,
		Property:  toAPIProperty(listing.Property),
		Layout:    api.OmitZero(listing.formatLayout()),
		Tags:      []string{},
		UpdatedAt: listing.SubmittedAt,
	}
	if listing.Status == post.StatusPublished {
		summary.UpdatedAt = *listing.ApprovedAt
	}
	if listing.Kind == post.KindWantedListing {
		summary.Source = api.ListingSourceWanted
		summary.Excerpt = new(textlimit.BuildExcerpt(listing.Body, excerptLength))
	}
	if cover := listing.Images.ToAPICover(); cover != nil {
		summary.Cover = &api.ListingPhoto{URL: cover.URL, ThumbnailURL: cover.ThumbnailURL}
	}
	return summary
}

func toAPIHiddenListing(hidden HiddenListing) api.HiddenListing {
	return api.HiddenListing{ID: hidden.ListingID, Title: hidden.Title, HiddenAt: hidden.CreatedAt}
}
