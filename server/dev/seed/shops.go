package seed

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/modules/shop"
)

type demoApplication struct {
	demoPost
	Kind post.Kind
	// Merchant is the name of the shop that a claim or an edit concerns.
	Merchant string
	Evidence api.ShopEvidence
	// Profile holds the fields of api.ShopProfile that an onboarding or an edit sets.
	Profile json.RawMessage
}

func seedShops(ctx context.Context, environment environment) error {
	rows, err := readData[[]demoApplication](environment, "shop-applications.json")
	if err != nil {
		return err
	}
	for _, row := range rows {
		err := seedPost(ctx, environment, row.demoPost, func(ctx context.Context, imageIDs []uuid.UUID) (post.Post, error) {
			row.Evidence.ImageIds = imageIDs
			if row.Kind == post.KindShopOnboarding {
				return submitDemoOnboarding(ctx, environment, row)
			}
			return submitDemoClaimOrEdit(ctx, environment, row)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func submitDemoOnboarding(ctx context.Context, environment environment, row demoApplication) (post.Post, error) {
	input := api.ShopOnboardingInput{Profile: shop.ReadProfile(&merchant.Merchant{}), Evidence: row.Evidence}
	if err := json.Unmarshal(row.Profile, &input.Profile); err != nil {
		return post.Post{}, fmt.Errorf("decode the profile of an onboarding: %w", err)
	}
	return environment.services.Shop.SubmitOnboarding(ctx, uuid.New(), input)
}

func submitDemoClaimOrEdit(ctx context.Context, environment environment, row demoApplication) (post.Post, error) {
	target, err := findMerchant(environment, row.Merchant)
	if err != nil {
		return post.Post{}, err
	}
	if row.Kind == post.KindShopClaim {
		return environment.services.Shop.SubmitClaim(ctx, target.ID, row.Evidence)
	}
	edit, err := environment.services.Shop.GetEdit(ctx, target.ID)
	if err != nil {
		return post.Post{}, err
	}
	if err := json.Unmarshal(row.Profile, &edit.Profile); err != nil {
		return post.Post{}, fmt.Errorf("decode the edit of %s: %w", row.Merchant, err)
	}
	return environment.services.Shop.SubmitEdit(ctx, target.ID, edit.Profile)
}
