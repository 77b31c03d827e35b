package database

import (
	"fmt"

	"gorm.io/gorm"
)

// RunOnce calls run unless a committed transaction has already recorded stepKey. The record commits with tx and
// outlives the rows that run writes, so a row that an editor changes or deletes is never written again.
func RunOnce(tx *gorm.DB, stepKey string, run func() error) error {
	result := tx.Exec("INSERT INTO completed_steps (key) VALUES (?) ON CONFLICT DO NOTHING", stepKey)
	if result.Error != nil {
		return fmt.Errorf("record step %q: %w", stepKey, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	if err := run(); err != nil {
		return fmt.Errorf("run step %q: %w", stepKey, err)
	}
	return nil
}

// InsertOnce is RunOnce for a step that inserts one model.
func InsertOnce(tx *gorm.DB, stepKey string, model any) error {
	return RunOnce(tx, stepKey, func() error { return tx.Create(model).Error })
}
