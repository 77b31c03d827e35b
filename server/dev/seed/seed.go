// Package seed fills a development database with the fictional data in dev/data.
package seed

import (
	"context"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"gorm.io/gorm"

	"jianlin/server/content"
	"jianlin/server/dev/fakes"
	"jianlin/server/internal/app"
	"jianlin/server/internal/platform/database"
)

// step seeds one domain.
type step struct {
	name string
	run  func(ctx context.Context, environment environment) error
}

// environment is what a step works with. tx and services share one transaction, and so one connection.
type environment struct {
	tx       *gorm.DB
	services *app.Services
	// clock is the time that services read. It starts at the present; a step sets it to backdate a row.
	clock *fakes.FakeClock
	// data is dev/data.
	data fs.FS
	// images is .local/demo-images, where the pictures that the data names are drawn.
	images fs.FS
}

// listSteps returns each step after those whose rows it refers to.
func listSteps() []step {
	return []step{
		{name: "accounts", run: seedAccounts},
		{name: "agency-listings", run: seedAgencyListings},
		{name: "user-listings", run: seedUserListings},
		{name: "merchants", run: seedMerchants},
		{name: "favorites", run: seedFavorites},
		{name: "shops", run: seedShops},
		{name: "classifieds", run: seedClassifieds},
		{name: "reviews", run: seedReviews},
		{name: "guides", run: seedGuides},
		{name: "reports", run: seedReports},
		{name: "read-notifications", run: markOldNotificationsRead},
	}
}

// InsertDemoData runs each step that this database has not completed. A step that fails writes no row.
func InsertDemoData(ctx context.Context, dependencies app.Dependencies, repositoryDirectory string) error {
	for _, step := range listSteps() {
		err := dependencies.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			return database.RunOnce(tx, "seed:"+step.name, func() error {
				return step.run(ctx, newEnvironment(tx, dependencies, repositoryDirectory))
			})
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func newEnvironment(tx *gorm.DB, dependencies app.Dependencies, repositoryDirectory string) environment {
	clock := fakes.NewFakeClock(time.Now())
	dependencies.DB = tx
	dependencies.Now = clock.Now
	return environment{
		tx:       tx,
		services: app.NewServices(dependencies),
		clock:    clock,
		data:     os.DirFS(filepath.Join(repositoryDirectory, "dev", "data")),
		images:   os.DirFS(filepath.Join(repositoryDirectory, ".local", "demo-images")),
	}
}

// readData decodes the file fileName in dev/data.
func readData[T any](environment environment, fileName string) (T, error) {
	return content.ReadJSONFrom[T](environment.data, fileName)
}
