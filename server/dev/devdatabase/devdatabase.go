// Package devdatabase prepares the databases of the development tools.
package devdatabase

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"jianlin/server/internal/app"
	"jianlin/server/internal/platform/database"
)

const missingDatabaseCode = "3D000"

// Open connects to the database of databaseURL, after creating it if it is missing, and migrates it.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	db, err := database.Open(ctx, databaseURL, database.DefaultPoolSize)
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError && serverError.Code == missingDatabaseCode {
		if err := createDatabase(ctx, databaseURL); err != nil {
			return nil, fmt.Errorf("create the database of DATABASE_URL: %w", err)
		}
		db, err = database.Open(ctx, databaseURL, database.DefaultPoolSize)
	}
	if err != nil {
		return nil, err
	}
	if err := app.Migrate(ctx, db); err != nil {
		database.Close(db)
		return nil, err
	}
	return db, nil
}

// Drop deletes the database of databaseURL, and disconnects its remaining sessions.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

func createDatabase(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'")
}

// executeOnServer runs a statement from outside the database of databaseURL, whose name replaces %s.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	quotedName := pgx.Identifier{config.Database}.Sanitize()
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, quotedName))
	return errors.Join(err, connection.Close(ctx))
}
