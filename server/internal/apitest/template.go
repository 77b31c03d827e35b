package apitest

import (
	"context"
	"crypto/sha256"
	"database/sql"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"runtime"
	"sync"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/internal/app"
	"jianlin/server/internal/platform/database"
)

// templateSourcePath matches the files that decide what a migrated database holds.
var templateSourcePath = regexp.MustCompile(`^(migrations|content|internal/platform/searchtext)/|/(content|migrate)\.go$`)

// templateMigrator builds the database that every test copies. Each checkout keeps one, until its sources change.
type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return hashTemplateSources()
}

func (templateMigrator) Migrate(ctx context.Context, pool *sql.DB, config pgtestdb.Config) error {
	db, err := database.WrapPool(pool)
	if err != nil {
		return err
	}
	label := fmt.Sprintf("test template of checkout %x", sha256.Sum256([]byte(getModuleDirectory())))
	if err := dropLabelledTemplates(db, label); err != nil {
		return fmt.Errorf("drop the previous template: %w", err)
	}
	// COMMENT takes no bound parameter.
	if err := db.Exec("COMMENT ON DATABASE ? IS '"+label+"'", clause.Table{Name: config.Database}).Error; err != nil {
		return fmt.Errorf("label template %s: %w", config.Database, err)
	}
	return app.Migrate(ctx, db)
}

// dropLabelledTemplates also drops the copies that an interrupted run has left, whose names start with the template's.
func dropLabelledTemplates(db *gorm.DB, label string) error {
	var names []string
	err := db.Raw(`
		SELECT obsolete.datname
		FROM pg_database AS templates JOIN pg_database AS obsolete ON starts_with(obsolete.datname, templates.datname)
		WHERE shobj_description(templates.oid, 'pg_database') = ?`, label).Scan(&names).Error
	if err != nil {
		return err
	}
	for _, name := range names {
		for _, statement := range []string{"ALTER DATABASE ? IS_TEMPLATE false", "DROP DATABASE ?"} {
			if err := db.Exec(statement, clause.Table{Name: name}).Error; err != nil {
				return err
			}
		}
	}
	return nil
}

var hashTemplateSources = sync.OnceValues(func() (string, error) {
	moduleFiles := os.DirFS(getModuleDirectory())
	hash := common.NewRecursiveHash()
	// Checkouts that share a PostgreSQL server must not share a template, because each drops its own.
	hash.Add([]byte(getModuleDirectory()))
	err := fs.WalkDir(moduleFiles, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() || !templateSourcePath.MatchString(path) {
			return err
		}
		data, err := fs.ReadFile(moduleFiles, path)
		hash.Add(data)
		return err
	})
	return hash.String(), err
})

func getModuleDirectory() string {
	_, sourceFile, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourceFile), "..", "..")
}
