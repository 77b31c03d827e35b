package housing

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/searchtext"
)

// openEndedBedroomCount in a filter stands for that many bedrooms or more.
const openEndedBedroomCount = 4

// Filter selects listings. A zero field selects all.
type Filter struct {
	Query        searchtext.Query
	Deal         api.Deal
	PropertyType api.PropertyType
	CityID       api.CityID
	AreaIDs      []string
	MinPriceUSD  *int
	MaxPriceUSD  *int
	Bedrooms     []int
}

// ListRequest asks for one page of listings. Origin and Bounds apply to agency listings only.
type ListRequest struct {
	Filter Filter
	Sort   api.ListingSort
	Origin *geo.Point
	Bounds *geo.Bounds
	Page   cursor.Request
}

// applyTo narrows query, which includes the listing table tableName.
func (f Filter) applyTo(query *gorm.DB, tableName string) *gorm.DB {
	query = f.Query.Match(tableName)(query)
	if f.Deal != "" {
		query = query.Where("deal = ?", f.Deal)
	}
	if f.PropertyType != "" {
		query = query.Where("property_type = ?", f.PropertyType)
	}
	if f.CityID != "" {
		query = query.Where("city_id = ?", f.CityID)
	}
	if len(f.AreaIDs) > 0 {
		query = query.Where("area_id IN ?", f.AreaIDs)
	}
	if f.MinPriceUSD != nil {
		query = query.Where("price_usd >= ?", *f.MinPriceUSD)
	}
	if f.MaxPriceUSD != nil {
		query = query.Where("price_usd <= ?", *f.MaxPriceUSD)
	}
	if slices.Contains(f.Bedrooms, openEndedBedroomCount) {
		query = query.Where("bedrooms IN ? OR bedrooms > ?", f.Bedrooms, openEndedBedroomCount)
	} else if len(f.Bedrooms) > 0 {
		query = query.Where("bedrooms IN ?", f.Bedrooms)
	}
	return query
}

// sortKeys are the cursor keys of one listing table.
type sortKeys[Row any] struct {
	id, listedAt, price cursor.Key[Row]
}

var agencySortKeys = sortKeys[AgencyListing]{
	id:       cursor.NewKey("id", func(row AgencyListing) uuid.UUID { return row.ID }),
	listedAt: cursor.NewKey("listed_at", func(row AgencyListing) time.Time { return row.ListedAt }),
	price:    cursor.NewKey("price_usd", func(row AgencyListing) int { return *row.PriceUSD }),
}

var userSortKeys = sortKeys[UserListing]{
	id:       cursor.NewKey("posts.id", func(row UserListing) uuid.UUID { return row.ID }),
	listedAt: cursor.NewKey("posts.approved_at", func(row UserListing) time.Time { return *row.ApprovedAt }),
	price:    cursor.NewKey("price_usd", func(row UserListing) int { return *row.PriceUSD }),
}

// buildSegments orders query by price or, for any other sort, by time. Negotiable prices come last both ways.
func (k sortKeys[Row]) buildSegments(query *gorm.DB, sort api.ListingSort) []cursor.Segment[Row] {
	query = query.Session(&gorm.Session{})
	priced := query.Where("price_usd IS NOT NULL")
	negotiable := cursor.Descending(query.Where("price_usd IS NULL"), k.listedAt, k.id)
	switch sort {
	case api.ListingSortPriceAscending:
		return []cursor.Segment[Row]{cursor.Ascending(priced, k.price, k.id), negotiable}
	case api.ListingSortPriceDescending:
		return []cursor.Segment[Row]{cursor.Descending(priced, k.price, k.id), negotiable}
	default:
		return []cursor.Segment[Row]{cursor.Descending(query, k.listedAt, k.id)}
	}
}
