package attraction

import (
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/content"
	"jianlin/server/internal/platform/database"
)

type launchAttraction struct {
	Slug string
	api.AttractionInput
}

// InsertLaunchContent inserts each attraction once. The order of the file is the display order.
func InsertLaunchContent(tx *gorm.DB) error {
	items, err := content.ReadJSON[[]launchAttraction]("attractions.json")
	if err != nil {
		return err
	}
	for index, item := range items {
		key := "attraction:" + item.Slug
		item.SortOrder = content.GetSortOrder(index)
		err := database.RunOnce(tx, key, func() error {
			attraction, err := buildAttraction(tx, content.DeriveID(key), item.AttractionInput)
			if err != nil {
				return err
			}
			return tx.Create(&attraction).Error
		})
		if err != nil {
			return err
		}
	}
	return nil
}
