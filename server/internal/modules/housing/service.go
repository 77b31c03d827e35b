package housing

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/post"
)

// minComparableCount is the fewest rents whose quartiles are worth showing.
const minComparableCount = 10

// Service reads listings of every source and submits members' own.
type Service struct {
	db      *gorm.DB
	catalog *catalog.Service
	posts   *post.Service
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, catalog *catalog.Service, posts *post.Service) *Service {
	return &Service{db: db, catalog: catalog, posts: posts}
}

// countByArea returns the number of source's listings that match filter, by area id.
func (s *Service) countByArea(ctx context.Context, source api.ListingSource, filter Filter) (map[string]int, error) {
	var rows []struct {
		AreaID       string
		ListingCount int
	}
	err := s.queryListings(ctx, source, filter).Select("area_id, count(*) AS listing_count").Group("area_id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count %s listings: %w", source, err)
	}
	counts := make(map[string]int, len(rows))
	for _, row := range rows {
		counts[row.AreaID] = row.ListingCount
	}
	return counts, nil
}

// computeRentReference returns the quartiles of the agency and personal rents with property's area and bedroom
// count. It returns nil unless property is a home for rent and at least minComparableCount rents exist.
func (s *Service) computeRentReference(ctx context.Context, property Property) (*api.RentReference, error) {
	if property.Deal != api.DealRent || property.Bedrooms == nil {
		return nil, nil
	}
	queryRents := func(source api.ListingSource) *gorm.DB {
		filter := Filter{Deal: api.DealRent, CityID: api.CityID(property.CityID), AreaIDs: []string{property.AreaID}}
		return s.queryListings(ctx, source, filter).Where("bedrooms = ?", *property.Bedrooms).Select("price_usd")
	}

	// Each aggregate skips the NULL of a negotiable price.
	var reference api.RentReference
	err := s.db.WithContext(ctx).Raw(`
		SELECT count(price_usd) AS listing_count,
			percentile_cont(0.25) WITHIN GROUP (ORDER BY price_usd)::int AS lower_quartile_usd,
			percentile_cont(0.5) WITHIN GROUP (ORDER BY price_usd)::int AS median_usd,
			percentile_cont(0.75) WITHIN GROUP (ORDER BY price_usd)::int AS upper_quartile_usd
		FROM (? UNION ALL ?) AS rents`,
		queryRents(api.ListingSourceAgency), queryRents(api.ListingSourcePersonal),
	).Scan(&reference).Error
	if err != nil {
		return nil, fmt.Errorf("compute the rent reference of area %s: %w", property.AreaID, err)
	}
	if reference.ListingCount < minComparableCount {
		return nil, nil
	}
	return &reference, nil
}

// queryListings selects the listings of source that match filter and that the request's user may see.
func (s *Service) queryListings(ctx context.Context, source api.ListingSource, filter Filter) *gorm.DB {
	if source == api.ListingSourceAgency {
		return s.queryAgencyListings(ctx, filter)
	}
	return s.queryUserListings(ctx, filter).Where("posts.kind = ?", toPostKind(source == api.ListingSourceWanted))
}
