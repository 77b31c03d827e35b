package search

import (
	"gorm.io/gorm"

	"jianlin/server/content"
	"jianlin/server/internal/platform/database"
)

// InsertLaunchContent pins the first search terms, once.
func InsertLaunchContent(tx *gorm.DB) error {
	terms, err := content.ReadJSON[[]string]("pinned-search-terms.json")
	if err != nil {
		return err
	}
	return database.RunOnce(tx, "pinned-search-terms", func() error { return writePinnedTerms(tx, terms) })
}
