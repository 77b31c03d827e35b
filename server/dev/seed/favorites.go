package seed

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/platform/identity"
)

func seedFavorites(ctx context.Context, environment environment) error {
	merchantNamesByNickname, err := readData[map[string][]string](environment, "favorites.json")
	if err != nil {
		return err
	}
	for nickname, merchantNames := range merchantNamesByNickname {
		member, err := findAccount(environment, nickname)
		if err != nil {
			return err
		}
		for _, name := range merchantNames {
			target, err := findMerchant(environment, name)
			if err != nil {
				return err
			}
			err = environment.services.Favorite.AddFavorite(identity.WithUser(ctx, member), api.FavoriteTargetTypeMerchant, target.ID)
			if err != nil {
				return err
			}
		}
	}
	return nil
}
