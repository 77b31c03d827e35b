package catalog

import (
	"errors"

	"gorm.io/gorm"

	"jianlin/server/content"
	"jianlin/server/internal/platform/database"
)

// InsertLaunchContent inserts each city, area and category once. The order of a file is the display order.
func InsertLaunchContent(tx *gorm.DB) error {
	cities, citiesErr := content.ReadJSON[[]City]("cities.json")
	areas, areasErr := content.ReadJSON[[]Area]("areas.json")
	categories, categoriesErr := content.ReadJSON[[]Category]("categories.json")
	if err := errors.Join(citiesErr, areasErr, categoriesErr); err != nil {
		return err
	}

	for index, city := range cities {
		city.SortOrder = index
		if err := database.InsertOnce(tx, "city:"+city.ID, &city); err != nil {
			return err
		}
	}
	for index, area := range areas {
		area.SortOrder = index
		if err := database.InsertOnce(tx, "area:"+area.ID, &area); err != nil {
			return err
		}
	}
	for index, category := range categories {
		category.SortOrder = index
		if err := database.InsertOnce(tx, "category:"+category.ID, &category); err != nil {
			return err
		}
	}
	return nil
}
