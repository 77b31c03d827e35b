package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/attraction"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/modules/review"
)

type demoReview struct {
	demoPost
	Stars int
	Text  string
}

// demoReviews holds the reviews by the name of their target.
type demoReviews struct {
	Merchants, Attractions map[string][]demoReview
}

func seedReviews(ctx context.Context, environment environment) error {
	data, err := readData[demoReviews](environment, "reviews.json")
	if err != nil {
		return err
	}
	rowsByTarget := map[review.Target][]demoReview{}
	for name, rows := range data.Merchants {
		reviewed, err := findMerchant(environment, name)
		if err != nil {
			return err
		}
		rowsByTarget[review.Target{Type: api.ReviewTargetTypeMerchant, ID: reviewed.ID}] = rows
	}
	for name, rows := range data.Attractions {
		var reviewed attraction.Attraction
		if err := environment.tx.Take(&reviewed, "name = ?", name).Error; err != nil {
			return fmt.Errorf("find attraction %q: %w", name, err)
		}
		rowsByTarget[review.Target{Type: api.ReviewTargetTypeAttraction, ID: reviewed.ID}] = rows
	}

	for target, rows := range rowsByTarget {
		for _, row := range rows {
			if err := seedReview(ctx, environment, target, row); err != nil {
				return err
			}
		}
	}
	return nil
}

func seedReview(ctx context.Context, environment environment, target review.Target, row demoReview) error {
	return seedPost(ctx, environment, row.demoPost, func(ctx context.Context, imageIDs []uuid.UUID) (post.Post, error) {
		input := api.ReviewInput{TargetType: target.Type, TargetID: target.ID, Stars: row.Stars, Text: row.Text, ImageIds: &imageIDs}
		return environment.services.Review.Submit(ctx, uuid.New(), input)
	})
}
