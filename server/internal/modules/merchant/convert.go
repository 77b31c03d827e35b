package merchant

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/platform/hours"
	"jianlin/server/internal/platform/identity"
)

// ToAPI converts a product.
func (p Product) ToAPI() api.Product {
	return api.Product{ID: p.ID, Name: p.Name, PriceText: api.OmitZero(p.PriceText), Image: media.ToOptionalAPI(p.Image)}
}

// ToAPIHours returns nil for unknown hours.
func ToAPIHours(weekly hours.Weekly) *api.WeeklyHours {
	if weekly == nil {
		return nil
	}
	return new(api.MapItems(weekly, func(intervals []hours.Interval) []api.OpeningInterval {
		return api.MapItems(intervals, func(interval hours.Interval) api.OpeningInterval {
			return api.OpeningInterval{Open: interval.Open, Close: interval.Close}
		})
	}))
}

// FromAPIHours is the inverse of ToAPIHours.
func FromAPIHours(weekly *api.WeeklyHours) hours.Weekly {
	if weekly == nil {
		return nil
	}
	return api.MapItems(*weekly, func(intervals []api.OpeningInterval) []hours.Interval {
		return api.MapItems(intervals, func(interval api.OpeningInterval) hours.Interval {
			return hours.Interval{Open: interval.Open, Close: interval.Close}
		})
	})
}

func toAPIDetail(ctx context.Context, merchant *Merchant, summary api.MerchantSummary) api.Merchant {
	return api.Merchant{
		ID:             summary.ID,
		Name:           summary.Name,
		CategoryID:     summary.CategoryID,
		AreaID:         summary.AreaID,
		Recommended:    summary.Recommended,
		Location:       summary.Location,
		Hours:          summary.Hours,
		Cover:          summary.Cover,
		Rating:         summary.Rating,
		EnglishName:    api.OmitZero(merchant.EnglishName),
		KhmerName:      api.OmitZero(merchant.KhmerName),
		Address:        api.OmitZero(merchant.Address),
		EnglishAddress: api.OmitZero(merchant.EnglishAddress),
		Intro:          api.OmitZero(merchant.Intro),
		Scope:          api.OmitZero(merchant.Scope),
		Phones:         merchant.Phones,
		AmbienceImages: merchant.AmbienceImages.ToAPI(),
		MenuImages:     merchant.MenuImages.ToAPI(),
		Products:       api.MapItems(merchant.Products, Product.ToAPI),
		Ownership:      GetOwnership(ctx, merchant),
	}
}

// GetOwnership returns who owns the merchant, as seen by the request's user.
func GetOwnership(ctx context.Context, merchant *Merchant) api.Ownership {
	if merchant.OwnerID == nil {
		return api.OwnershipUnclaimed
	}
	if viewer, isSignedIn := identity.GetUser(ctx); isSignedIn && viewer.ID == *merchant.OwnerID {
		return api.OwnershipViewer
	}
	return api.OwnershipOther
}
