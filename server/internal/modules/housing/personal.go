package housing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/contact"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/identity"
)

// userSummaryColumns are what a list row shows, and the username that masking looks for in its text.
const userSummaryColumns = `posts.id, kind, status, title, body, images, submitted_at, approved_at,
	deal, property_type, area_id, price_usd, bedrooms, living_rooms, bathrooms, size_m2, telegram`

// listUserListings returns one page of personal listings or of wanted posts with their summary columns.
func (s *Service) listUserListings(ctx context.Context, source api.ListingSource, request ListRequest) (cursor.Page[UserListing], error) {
	if request.Sort == api.ListingSortNearest || request.Bounds != nil {
		return cursor.Page[UserListing]{}, apierror.BadRequest("validation_failed", "sort=nearest and bounds require source=agency")
	}
	query := s.queryListings(ctx, source, request.Filter).Select(userSummaryColumns)
	page, err := cursor.Fetch(request.Page, userSortKeys.buildSegments(query, request.Sort)...)
	page.Rows = api.MapItems(page.Rows, func(listing UserListing) UserListing { return maskForVisitor(ctx, listing) })
	return page, err
}

// getUserListing returns a visible listing, or the caller's own in any status.
func (s *Service) getUserListing(ctx context.Context, id uuid.UUID) (UserListing, error) {
	var listing UserListing
	err := database.UseGenericPlan(s.db.WithContext(ctx)).Scopes(post.WithDetail("user_listings"), s.posts.VisibleOrOwn(ctx)).
		Take(&listing, "posts.id = ?", id).Error
	if err != nil {
		return UserListing{}, fmt.Errorf("load user listing %s: %w", id, err)
	}
	return maskForVisitor(ctx, listing), nil
}

func (s *Service) queryUserListings(ctx context.Context, filter Filter) *gorm.DB {
	query := s.db.WithContext(ctx).Table("posts").Joins("JOIN user_listings ON user_listings.post_id = posts.id")
	return filter.applyTo(s.posts.VisibleIgnoringParent(ctx)(query), "user_listings")
}

// maskForVisitor must be applied to every UserListing that leaves the service.
func maskForVisitor(ctx context.Context, listing UserListing) UserListing {
	if _, isSignedIn := identity.GetUser(ctx); isSignedIn {
		return listing
	}
	for _, text := range []*string{&listing.Title, &listing.Body, &listing.ContactName, &listing.AuthorNickname} {
		*text = contact.MaskText(*text, listing.Telegram)
	}
	listing.Phone = contact.MaskPhone(listing.Phone)
	if listing.Telegram != "" {
		listing.Telegram = contact.MaskTelegram(listing.Telegram)
	}
	listing.IsMasked = true
	return listing
}

func toPostKind(isWanted bool) post.Kind {
	if isWanted {
		return post.KindWantedListing
	}
	return post.KindPersonalListing
}
