package housing

import (
	"context"
	"fmt"

	"jianlin/server/api"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/searchtext"
)

// SearchContent returns at most limit agency listings, newest first, and then at most limit user listings.
func (s *Service) SearchContent(ctx context.Context, query searchtext.Query, limit int) ([]api.ContentMatch, error) {
	filter := Filter{Query: query}
	var agencyListings []AgencyListing
	err := s.queryAgencyListings(ctx, filter).Select("id, title").Order("listed_at DESC, id DESC").Limit(limit).Find(&agencyListings).Error
	if err != nil {
		return nil, fmt.Errorf("search agency listings: %w", err)
	}
	var userListings []UserListing
	err = database.UseGenericPlan(s.queryUserListings(ctx, filter)).Select("posts.id, title, telegram").
		Scopes(query.OrderByRelevance("user_listings")).Limit(limit).Find(&userListings).Error
	if err != nil {
		return nil, fmt.Errorf("search user listings: %w", err)
	}

	matches := api.MapItems(agencyListings, func(listing AgencyListing) api.ContentMatch {
		return api.ContentMatch{Type: api.ContentTypeAgencyListing, ID: listing.ID, Title: listing.Title}
	})
	for _, listing := range userListings {
		matches = append(matches, api.ContentMatch{Type: api.ContentTypeUserListing, ID: listing.ID, Title: maskForVisitor(ctx, listing).Title})
	}
	return matches, nil
}
