package shop

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/post"
)

// getClaim returns the content of the member's claim form for the merchant.
func (s *Service) getClaim(ctx context.Context, merchantID uuid.UUID) (api.ShopClaim, error) {
	shop, err := s.getActiveShop(ctx, merchantID)
	if err != nil {
		return api.ShopClaim{}, err
	}
	open, err := s.findOpenApplication(ctx, post.KindShopClaim, merchantID)
	if err != nil {
		return api.ShopClaim{}, err
	}
	return api.ShopClaim{
		Shop:     s.toAPIShop(ctx, shop),
		State:    s.toAPIOptionalState(open),
		Evidence: open.Evidence,
		Images:   s.posts.MapImages(ctx, open.Post),
	}, nil
}

// GetEdit returns the live profile of the member's shop, overlaid with their pending or rejected edit.
func (s *Service) GetEdit(ctx context.Context, merchantID uuid.UUID) (api.ShopEdit, error) {
	shop, err := s.getOwnedShop(ctx, merchantID)
	if err != nil {
		return api.ShopEdit{}, err
	}
	open, err := s.findOpenApplication(ctx, post.KindShopEdit, merchantID)
	if err != nil {
		return api.ShopEdit{}, err
	}
	profile, err := applyChanges(ReadProfile(shop), open.ProfileChanges)
	if err != nil {
		return api.ShopEdit{}, err
	}
	images := api.MapItems(shop.ListImages(), func(image media.Image) api.Image { return s.toAPIImage(shop, image) })
	images = append(images, s.posts.MapImages(ctx, open.Post)...)
	return api.ShopEdit{State: s.toAPIOptionalState(open), Profile: profile, Images: images}, nil
}

// getOnboarding returns the content of one of the member's onboarding applications.
func (s *Service) getOnboarding(ctx context.Context, id uuid.UUID) (api.ShopOnboarding, error) {
	var found application
	if err := s.queryOwnApplications(ctx, post.KindShopOnboarding).Take(&found, "posts.id = ?", id).Error; err != nil {
		return api.ShopOnboarding{}, fmt.Errorf("load onboarding %s: %w", id, err)
	}
	profile, err := applyChanges(ReadProfile(&merchant.Merchant{}), found.ProfileChanges)
	if err != nil {
		return api.ShopOnboarding{}, err
	}
	return api.ShopOnboarding{
		State:    s.posts.MapState(found.Post),
		Profile:  profile,
		Evidence: *found.Evidence,
		Images:   s.posts.MapImages(ctx, found.Post),
	}, nil
}

func (s *Service) toAPIOptionalState(open application) *api.PostState {
	if open.ID == uuid.Nil {
		return nil
	}
	return new(s.posts.MapState(open.Post))
}
