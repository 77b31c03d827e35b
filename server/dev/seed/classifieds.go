package seed

import (
	"context"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
)

type demoClassified struct {
	demoPost
	api.ClassifiedInput
}

func seedClassifieds(ctx context.Context, environment environment) error {
	rows, err := readData[[]demoClassified](environment, "classifieds.json")
	if err != nil {
		return err
	}
	for _, row := range rows {
		err := seedPost(ctx, environment, row.demoPost, func(ctx context.Context, imageIDs []uuid.UUID) (post.Post, error) {
			row.ImageIds = imageIDs
			return environment.services.Classified.Submit(ctx, uuid.New(), row.ClassifiedInput)
		})
		if err != nil {
			return err
		}
	}
	return nil
}
