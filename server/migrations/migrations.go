// Package migrations holds the versioned SQL schema and applies it.
package migrations

import (
	"embed"
	"fmt"
	"io/fs"
	"slices"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

const tableName = "schema_migrations"

// files are the migrations, applied in the order of their names.
//
//go:embed *.sql
var files embed.FS

// Apply runs the migrations that the database has not recorded. The caller owns the transaction.
func Apply(tx *gorm.DB) error {
	fileNames, err := fs.Glob(files, "*.sql")
	if err != nil {
		return err
	}
	migrations := make([]*gormigrate.Migration, len(fileNames))
	for index, fileName := range fileNames {
		migrations[index] = &gormigrate.Migration{
			ID:      fileName,
			Migrate: func(tx *gorm.DB) error { return executeFile(tx, fileName) },
		}
	}
	return gormigrate.New(tx, &gormigrate.Options{TableName: tableName}, migrations).Migrate()
}

// RequireApplied returns an error that names the first migration that the database lacks.
func RequireApplied(db *gorm.DB) error {
	fileNames, err := fs.Glob(files, "*.sql")
	if err != nil {
		return err
	}
	var appliedNames []string
	if db.Migrator().HasTable(tableName) {
		if err := db.Table(tableName).Pluck("id", &appliedNames).Error; err != nil {
			return fmt.Errorf("list the applied migrations: %w", err)
		}
	}
	for _, fileName := range fileNames {
		if !slices.Contains(appliedNames, fileName) {
			return fmt.Errorf("the database lacks migration %s; run `jianlin migrate`", fileName)
		}
	}
	return nil
}

func executeFile(tx *gorm.DB, fileName string) error {
	statements, err := files.ReadFile(fileName)
	if err != nil {
		return err
	}
	if err := tx.Exec(string(statements)).Error; err != nil {
		return fmt.Errorf("apply migration %s: %w", fileName, err)
	}
	return nil
}
