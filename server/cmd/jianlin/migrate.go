package main

import (
	"github.com/spf13/cobra"

	"jianlin/server/internal/app"
	"jianlin/server/internal/platform/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations and insert new launch content",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			db, err := openDatabase(command.Context())
			if err != nil {
				return err
			}
			defer database.Close(db)

			if err := app.Migrate(command.Context(), db); err != nil {
				return err
			}
			command.Println("The database is up to date.")
			return nil
		},
	}
}
