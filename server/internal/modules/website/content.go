package website

import (
	"fmt"

	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/content"
	"jianlin/server/internal/platform/database"
)

type launchWebsite struct {
	Slug string
	api.WebsiteInput
}

// InsertLaunchContent inserts each website once. The order of the file is the display order.
func InsertLaunchContent(tx *gorm.DB) error {
	items, err := content.ReadJSON[[]launchWebsite]("websites.json")
	if err != nil {
		return err
	}
	for index, item := range items {
		key := "website:" + item.Slug
		item.SortOrder = content.GetSortOrder(index)
		website, err := buildWebsite(content.DeriveID(key), item.WebsiteInput)
		if err != nil {
			return fmt.Errorf("build %s: %w", key, err)
		}
		if err := database.InsertOnce(tx, key, &website); err != nil {
			return err
		}
	}
	return nil
}
