package app

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"jianlin/server/internal/modules/attraction"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/guide"
	"jianlin/server/internal/modules/policy"
	"jianlin/server/internal/modules/search"
	"jianlin/server/internal/modules/website"
	"jianlin/server/internal/platform/database"
	"jianlin/server/migrations"
)

// Migrate applies the pending migrations and inserts the new launch content, in one transaction.
// Replicas that start together take turns.
func Migrate(ctx context.Context, db *gorm.DB) error {
	steps := []func(tx *gorm.DB) error{
		migrations.Apply,
		policy.InsertLaunchContent,
		catalog.InsertLaunchContent,
		search.InsertLaunchContent,
		guide.InsertLaunchContent,
		attraction.InsertLaunchContent,
		website.InsertLaunchContent,
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "migrate"); err != nil {
			return fmt.Errorf("acquire the migration lock: %w", err)
		}
		for _, runStep := range steps {
			if err := runStep(tx); err != nil {
				return err
			}
		}
		return nil
	})
}
