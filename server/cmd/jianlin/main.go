// Command jianlin is the production server and its administration commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"jianlin/server/internal/config"
	"jianlin/server/internal/platform/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:          "jianlin",
		Short:        "The server of 柬邻 (Jianlin), configured by environment variables",
		SilenceUsage: true,
	}
	command.AddCommand(newGrantRoleCommand())
	command.AddCommand(newMigrateCommand())
	command.AddCommand(newServeCommand())
	command.AddCommand(newImportMerchantsCommand())
	command.AddCommand(newWriteImportTemplateCommand())
	return command
}

// openDatabase connects to DATABASE_URL for a command that needs no other setting.
func openDatabase(ctx context.Context) (*gorm.DB, error) {
	settings, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, settings.DatabaseURL, database.DefaultPoolSize)
}
