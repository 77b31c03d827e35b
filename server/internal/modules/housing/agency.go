package housing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/geo"
)

// agencySummaryColumns are what a list row or a map pin shows. Of the photos, that is the first.
const agencySummaryColumns = `id, title, deal, property_type, area_id, price_usd, bedrooms, living_rooms, bathrooms,
	size_m2, lat, lng, tags, listed_at, jsonb_path_query_array(photos, '$[0]') AS photos`

// listAgencyListings returns one page of agency listings with their summary columns.
func (s *Service) listAgencyListings(ctx context.Context, request ListRequest) (cursor.Page[AgencyListing], error) {
	query := s.queryAgencyListings(ctx, request.Filter).Select(agencySummaryColumns).Scopes(geo.WithinBounds(request.Bounds))
	if request.Sort != api.ListingSortNearest {
		return cursor.Fetch(request.Page, agencySortKeys.buildSegments(query, request.Sort)...)
	}
	if request.Origin == nil {
		return cursor.Page[AgencyListing]{}, apierror.InvalidField("X-User-Location", "required")
	}
	order := geo.DistanceOrder[AgencyListing]{Origin: *request.Origin, GetID: func(listing AgencyListing) uuid.UUID { return listing.ID }}
	return cursor.Fetch(request.Page, order.ScanIndex(query)...)
}

// loadMarkers returns the pins and clusters of the agency listings in viewport that match filter.
func (s *Service) loadMarkers(ctx context.Context, filter Filter, viewport *geo.Bounds) (geo.Markers[AgencyListing], error) {
	return geo.LoadMarkers[AgencyListing](s.queryAgencyListings(ctx, filter).Select(agencySummaryColumns), viewport)
}

// getAgencyListing returns one agency listing that is not hidden.
func (s *Service) getAgencyListing(ctx context.Context, id uuid.UUID) (AgencyListing, error) {
	var listing AgencyListing
	if err := s.queryAgencyListings(ctx, Filter{}).Take(&listing, "id = ?", id).Error; err != nil {
		return AgencyListing{}, fmt.Errorf("load agency listing %s: %w", id, err)
	}
	return listing, nil
}

// hideAgencyListing removes a listing from every public response. Hiding it again changes nothing.
func (s *Service) hideAgencyListing(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var listing AgencyListing
		if err := tx.Select("title").Take(&listing, "id = ?", id).Error; err != nil {
			return fmt.Errorf("load agency listing %s: %w", id, err)
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&HiddenListing{ListingID: id, Title: listing.Title})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return audit.Record(ctx, tx, audit.Entry{Action: "agency_listing.hide", TargetID: id.String(), Summary: listing.Title})
	})
}

// restoreAgencyListing undoes hideAgencyListing. Restoring a listing that is not hidden changes nothing.
func (s *Service) restoreAgencyListing(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var hidden HiddenListing
		result := tx.Clauses(clause.Returning{}).Delete(&hidden, "listing_id = ?", id)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return audit.Record(ctx, tx, audit.Entry{Action: "agency_listing.restore", TargetID: id.String(), Summary: hidden.Title})
	})
}

// listHiddenListings returns one page of the hidden agency listings, latest first.
func (s *Service) listHiddenListings(ctx context.Context, request cursor.Request) (cursor.Page[HiddenListing], error) {
	return cursor.Fetch(request, cursor.Descending(s.db.WithContext(ctx).Model(&HiddenListing{}),
		cursor.NewKey("created_at", func(row HiddenListing) time.Time { return row.CreatedAt }),
		cursor.NewKey("listing_id", func(row HiddenListing) uuid.UUID { return row.ListingID }),
	))
}

func (s *Service) queryAgencyListings(ctx context.Context, filter Filter) *gorm.DB {
	// NOT IN hashes the hidden ids once; NOT EXISTS would scan their small table again for every listing.
	query := s.db.WithContext(ctx).Model(&AgencyListing{}).Where("id NOT IN (SELECT listing_id FROM hidden_listings)")
	return filter.applyTo(query, "agency_listings")
}
