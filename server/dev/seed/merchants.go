package seed

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"slices"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/hours"
)

type demoMerchant struct {
	Slug, Name, EnglishName    string
	CategoryID, AreaID         string
	Address, EnglishAddress    string
	Location                   *api.Coordinates
	Hours, Scope, Intro        string
	Phones                     []string
	Recommended                bool
	JoinedDaysAgo              int
	Cover                      string
	AmbienceImages, MenuImages []string
	Products                   []struct{ Name, PriceText, Image string }
	// Storefront is read only by the picture generator.
	Storefront json.RawMessage
}

func seedMerchants(ctx context.Context, environment environment) error {
	rows, err := readDemoMerchants(environment)
	if err != nil {
		return err
	}
	pictures, err := transcodePictures(environment, listMerchantPictureNames(rows))
	if err != nil {
		return err
	}
	merchants := make([]*merchant.Merchant, len(rows))
	for index, row := range rows {
		if merchants[index], err = buildMerchant(environment, row); err != nil {
			return err
		}
		if err := addMerchantPictures(ctx, pictures, merchants[index], row); err != nil {
			return err
		}
	}
	return merchant.Save(ctx, environment.tx, merchants...)
}

func readDemoMerchants(environment environment) ([]demoMerchant, error) {
	fileNames, err := fs.Glob(environment.data, "merchants/*.json")
	if err != nil {
		return nil, err
	}
	var rows []demoMerchant
	for _, fileName := range fileNames {
		fileRows, err := readData[[]demoMerchant](environment, fileName)
		if err != nil {
			return nil, err
		}
		rows = append(rows, fileRows...)
	}
	return rows, nil
}

func listMerchantPictureNames(rows []demoMerchant) []string {
	var names []string
	for _, row := range rows {
		names = slices.Concat(names, []string{row.Cover}, row.AmbienceImages, row.MenuImages)
		for _, product := range row.Products {
			names = append(names, product.Image)
		}
	}
	return slices.DeleteFunc(names, func(name string) bool { return name == "" })
}

func buildMerchant(environment environment, row demoMerchant) (*merchant.Merchant, error) {
	externalID := "demo-" + row.Slug
	built := &merchant.Merchant{
		// A derived id keeps links and list order the same in every development database.
		ID:             uuid.NewSHA1(uuid.NameSpaceURL, []byte(externalID)),
		ExternalID:     &externalID,
		Recommended:    row.Recommended,
		JoinedAt:       environment.clock.Now().AddDate(0, 0, -row.JoinedDaysAgo),
		Name:           row.Name,
		EnglishName:    row.EnglishName,
		CategoryID:     row.CategoryID,
		AreaID:         row.AreaID,
		Address:        row.Address,
		EnglishAddress: row.EnglishAddress,
		Location:       geo.NewLocation(row.Location),
		Phones:         row.Phones,
		Intro:          row.Intro,
		Scope:          row.Scope,
	}
	if row.Hours != "" {
		weekly, err := hours.Parse(row.Hours)
		if err != nil {
			return nil, fmt.Errorf("demo merchant %s: %w", row.Slug, err)
		}
		built.Hours = weekly
	}
	return built, nil
}

func addMerchantPictures(ctx context.Context, pictures pictureSet, target *merchant.Merchant, row demoMerchant) error {
	for _, product := range row.Products {
		image, err := pictures.saveOptionalImage(ctx, product.Image)
		if err != nil {
			return err
		}
		target.Products = append(target.Products, merchant.Product{Name: product.Name, PriceText: product.PriceText, Image: image})
	}
	var coverErr, ambienceErr, menuErr error
	target.Cover, coverErr = pictures.saveOptionalImage(ctx, row.Cover)
	target.AmbienceImages, ambienceErr = pictures.saveImages(ctx, nil, row.AmbienceImages)
	target.MenuImages, menuErr = pictures.saveImages(ctx, nil, row.MenuImages)
	return errors.Join(coverErr, ambienceErr, menuErr)
}

// findMerchant returns the demo merchant with the name.
func findMerchant(environment environment, name string) (merchant.Merchant, error) {
	var found merchant.Merchant
	if err := environment.tx.Take(&found, "name = ? AND external_id LIKE 'demo-%'", name).Error; err != nil {
		return found, fmt.Errorf("find demo merchant %q: %w", name, err)
	}
	return found, nil
}
