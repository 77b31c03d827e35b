package shop

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/identity"
)

// ReadProfile returns the fields of source that an owner may set. No list in the result is nil.
func ReadProfile(source *merchant.Merchant) api.ShopProfile {
	return api.ShopProfile{
		Name:             source.Name,
		EnglishName:      source.EnglishName,
		KhmerName:        source.KhmerName,
		CategoryID:       source.CategoryID,
		AreaID:           source.AreaID,
		Address:          source.Address,
		EnglishAddress:   source.EnglishAddress,
		Location:         source.ToCoordinates(),
		Hours:            merchant.ToAPIHours(source.Hours),
		Phones:           append([]string{}, source.Phones...),
		Intro:            source.Intro,
		Scope:            source.Scope,
		CoverImageID:     getImageID(source.Cover),
		AmbienceImageIds: source.AmbienceImages.ListIDs(),
		MenuImageIds:     source.MenuImages.ListIDs(),
		Products: api.MapItems(source.Products, func(product merchant.Product) api.ShopProduct {
			return api.ShopProduct{Name: product.Name, PriceText: product.PriceText, ImageID: getImageID(product.Image)}
		}),
	}
}

// WriteProfile validates input and copies it to target without moderation, for staff. The caller saves target.
// Each image must be one that target already shows or an unused upload of the request's user.
func WriteProfile(ctx context.Context, tx *gorm.DB, target *merchant.Merchant, input api.ShopProfile) error {
	names, err := loadCatalogNames(ctx, tx)
	if err != nil {
		return err
	}
	profile, err := normalizeProfile(input, names)
	if err != nil {
		return err
	}
	imageIDs := listImageIDs(buildProfileFields(profile, names))
	images, err := media.ResolveImages(tx, identity.MustGetUser(ctx).ID, imageIDs, target.ListImages())
	if err != nil {
		return err
	}
	copyProfile(target, profile, images)
	return nil
}

// copyProfile is the inverse of ReadProfile. images must hold every image that profile names.
func copyProfile(target *merchant.Merchant, profile api.ShopProfile, images media.Images) {
	target.Name = profile.Name
	target.EnglishName = profile.EnglishName
	target.KhmerName = profile.KhmerName
	target.CategoryID = profile.CategoryID
	target.AreaID = profile.AreaID
	target.Address = profile.Address
	target.EnglishAddress = profile.EnglishAddress
	target.Location = geo.NewLocation(profile.Location)
	target.Hours = merchant.FromAPIHours(profile.Hours)
	target.Phones = profile.Phones
	target.Intro = profile.Intro
	target.Scope = profile.Scope
	target.Cover = findImage(images, profile.CoverImageID)
	target.AmbienceImages = images.SelectByIDs(profile.AmbienceImageIds)
	target.MenuImages = images.SelectByIDs(profile.MenuImageIds)
	target.Products = api.MapItems(profile.Products, func(product api.ShopProduct) merchant.Product {
		return merchant.Product{Name: product.Name, PriceText: product.PriceText, Image: findImage(images, product.ImageID)}
	})
}

func getImageID(image *media.Image) *uuid.UUID {
	if image == nil {
		return nil
	}
	return &image.ID
}

func findImage(images media.Images, id *uuid.UUID) *media.Image {
	for _, image := range images {
		if id != nil && image.ID == *id {
			return &image
		}
	}
	return nil
}
