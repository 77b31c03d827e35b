package shop

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/merchant"
)

func (s *Service) toAPIShopList(ctx context.Context, shops []merchant.Merchant) api.ShopList {
	return api.ShopList{Items: api.MapItems(shops, func(shop merchant.Merchant) api.Shop { return s.toAPIShop(ctx, &shop) })}
}

func (s *Service) toAPIShop(ctx context.Context, shop *merchant.Merchant) api.Shop {
	item := api.Shop{
		ID:         shop.ID,
		Name:       shop.Name,
		CategoryID: shop.CategoryID,
		AreaID:     shop.AreaID,
		Address:    shop.Address,
		Ownership:  merchant.GetOwnership(ctx, shop),
		IsHidden:   shop.Status == merchant.StatusHidden,
	}
	if shop.Cover != nil {
		item.Cover = new(s.toAPIImage(shop, *shop.Cover))
	}
	return item
}

// toAPIImage signs the image of a hidden shop, which only its owner receives.
func (s *Service) toAPIImage(shop *merchant.Merchant, image media.Image) api.Image {
	if shop.Status == merchant.StatusHidden {
		return s.signer.SignImage(image)
	}
	return image.ToAPI()
}
