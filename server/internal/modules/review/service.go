package review

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/textlimit"
)

const hasImagesCondition = "posts.images <> '[]'"

var filterConditions = map[api.ReviewFilter]string{
	api.ReviewFilterWithImages: hasImagesCondition,
	api.ReviewFilterPositive:   "reviews.stars >= 4",
	api.ReviewFilterNeutral:    "reviews.stars = 3",
	api.ReviewFilterNegative:   "reviews.stars <= 2",
}

// Service submits and reads reviews as the request's user.
type Service struct {
	db    *gorm.DB
	posts *post.Service
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, posts *post.Service) *Service {
	return &Service{db: db, posts: posts}
}

// Submit leaves the member's review of the target pending. newID is used only if the member has no review of it yet.
func (s *Service) Submit(ctx context.Context, newID uuid.UUID, input api.ReviewInput) (post.Post, error) {
	text, err := textlimit.Trim("text", input.Text, minTextLength, maxTextLength)
	if err != nil {
		return post.Post{}, err
	}
	target := Target{Type: input.TargetType, ID: input.TargetID}
	reviewed, err := s.loadTarget(ctx, target)
	if err != nil {
		return post.Post{}, err
	}
	authorID := identity.MustGetUser(ctx).ID
	if reviewed.isOwnedBy(authorID) {
		return post.Post{}, apierror.Forbidden("own_shop_review", "the owner of a merchant cannot review it")
	}
	previous, err := s.findByAuthor(ctx, authorID, target)
	if err != nil {
		return post.Post{}, err
	}
	id := newID
	if previous != nil {
		id = previous.ID
	}

	starSymbols := strings.Repeat("★", input.Stars) + strings.Repeat("☆", maxStars-input.Stars)
	return s.posts.Submit(ctx, post.Submission{
		ID:       id,
		Kind:     targetSources[target.Type].postKind,
		ParentID: &target.ID,
		Title:    reviewed.Name,
		Subtitle: starSymbols,
		Body:     text,
		ImageIDs: api.GetValue(input.ImageIds),
		Fields:   []post.Field{{Label: "评分", Value: starSymbols}},
		Detail:   &Review{PostID: id, TargetID: target.ID, Stars: input.Stars},
	})
}

// listPage returns one page of the target's visible reviews, newest first.
func (s *Service) listPage(ctx context.Context, target Target, filter api.ReviewFilter, request cursor.Request) (api.ReviewPage, error) {
	if _, err := s.loadTarget(ctx, target); err != nil {
		return api.ReviewPage{}, err
	}
	query := s.queryReviews(ctx, target).Scopes(s.posts.VisibleIgnoringParent(ctx))
	if condition, isFiltered := filterConditions[filter]; isFiltered {
		query = query.Where(condition)
	}
	page, err := cursor.Fetch(request, cursor.Descending(query,
		cursor.NewKey("posts.approved_at", func(row reviewRow) time.Time { return *row.ApprovedAt }),
		cursor.NewKey("posts.id", func(row reviewRow) uuid.UUID { return row.ID }),
	))
	items := api.MapItems(page.Rows, func(row reviewRow) api.Review { return s.toAPIReview(ctx, row) })
	return api.ReviewPage{Items: items, NextCursor: page.NextCursor}, err
}

// getSummary returns the target's rating and distribution, and the viewer's own review in any status.
func (s *Service) getSummary(ctx context.Context, target Target) (api.ReviewSummary, error) {
	reviewed, err := s.loadTarget(ctx, target)
	if err != nil {
		return api.ReviewSummary{}, err
	}
	summary, err := s.countReviews(ctx, target.ID)
	if err != nil {
		return api.ReviewSummary{}, err
	}
	summary.TargetName = reviewed.Name
	if viewer, isSignedIn := identity.GetUser(ctx); isSignedIn {
		summary.IsOwnShop = reviewed.isOwnedBy(viewer.ID)
		summary.OwnReview, err = s.findByAuthor(ctx, viewer.ID, target)
	}
	return summary, err
}

// findByAuthor returns nil if authorID has not reviewed the target.
func (s *Service) findByAuthor(ctx context.Context, authorID uuid.UUID, target Target) (*api.Review, error) {
	var rows []reviewRow
	if err := s.queryReviews(ctx, target).Find(&rows, "posts.author_id = ?", authorID).Error; err != nil {
		return nil, fmt.Errorf("load the review of %s by %s: %w", target.ID, authorID, err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return new(s.toAPIReview(ctx, rows[0])), nil
}

func (s *Service) queryReviews(ctx context.Context, target Target) *gorm.DB {
	return s.db.WithContext(ctx).Scopes(post.WithDetail("reviews")).
		Where("posts.parent_id = ? AND posts.kind = ?", target.ID, targetSources[target.Type].postKind)
}

func (s *Service) toAPIReview(ctx context.Context, row reviewRow) api.Review {
	return api.Review{
		ID:     row.ID,
		State:  s.posts.MapState(row.Post),
		Author: *row.ToAPIAuthor(),
		Stars:  row.Stars,
		Text:   row.Body,
		Images: s.posts.MapImages(ctx, row.Post),
	}
}
