package review

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
)

// LoadRatings returns the rating of each target that has a visible review. The targets themselves must be visible.
func (s *Service) LoadRatings(ctx context.Context, targetIDs []uuid.UUID) (map[uuid.UUID]*api.Rating, error) {
	var totals []struct {
		TargetID             uuid.UUID
		StarSum, ReviewCount int
	}
	err := s.queryVisibleStars(ctx, targetIDs).
		Select("reviews.target_id, sum(reviews.stars) AS star_sum, count(*) AS review_count").
		Group("reviews.target_id").Find(&totals).Error
	if err != nil {
		return nil, fmt.Errorf("load the ratings of %d targets: %w", len(targetIDs), err)
	}
	ratings := make(map[uuid.UUID]*api.Rating, len(totals))
	for _, total := range totals {
		ratings[total.TargetID] = computeRating(total.StarSum, total.ReviewCount)
	}
	return ratings, nil
}

// countReviews returns a summary in which only the rating and the counts are set.
func (s *Service) countReviews(ctx context.Context, targetID uuid.UUID) (api.ReviewSummary, error) {
	var groups []struct{ Stars, ReviewCount, WithImagesCount int }
	err := s.queryVisibleStars(ctx, []uuid.UUID{targetID}).
		Select("reviews.stars, count(*) AS review_count, count(*) FILTER (WHERE " + hasImagesCondition + ") AS with_images_count").
		Group("reviews.stars").Find(&groups).Error
	if err != nil {
		return api.ReviewSummary{}, fmt.Errorf("count the reviews of %s: %w", targetID, err)
	}
	summary := api.ReviewSummary{StarCounts: make([]int, maxStars)}
	var starSum, reviewCount int
	for _, group := range groups {
		summary.StarCounts[group.Stars-1] = group.ReviewCount
		summary.WithImagesCount += group.WithImagesCount
		starSum += group.Stars * group.ReviewCount
		reviewCount += group.ReviewCount
	}
	summary.Rating = computeRating(starSum, reviewCount)
	return summary, nil
}

// queryVisibleStars filters both tables by target, so that each is one index range instead of a lookup per review.
func (s *Service) queryVisibleStars(ctx context.Context, targetIDs []uuid.UUID) *gorm.DB {
	visiblePosts := s.db.Table("posts").Select("posts.id, posts.images").
		Scopes(s.posts.VisibleIgnoringParent(ctx)).Where("posts.parent_id IN ?", targetIDs)
	// OFFSET 0 has the subquery planned alone. Otherwise the two filters count as independent, the row estimate is far
	// too low, and the planner looks up every author separately.
	return s.db.WithContext(ctx).Table("reviews").
		Joins("JOIN (? OFFSET 0) AS posts ON posts.id = reviews.post_id", visiblePosts).Where("reviews.target_id IN ?", targetIDs)
}

// computeRating rounds the average to one decimal. It returns nil when reviewCount is 0.
func computeRating(starSum, reviewCount int) *api.Rating {
	if reviewCount == 0 {
		return nil
	}
	return &api.Rating{Average: math.Round(float64(10*starSum)/float64(reviewCount)) / 10, Count: reviewCount}
}
