package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// orphanRetention is how long an upload can wait in a draft.
const orphanRetention = 7 * 24 * time.Hour

// An image is unused when no post, merchant, attraction or report shows it.
const unusedCondition = "post_id IS NULL AND owner_id IS NULL AND NOT EXISTS (SELECT FROM report_images WHERE image_id = images.id)"

// DeleteOrphans deletes the unused images past orphanRetention.
func (s *Store) DeleteOrphans(ctx context.Context) error {
	var ids []uuid.UUID
	orphans := s.db.WithContext(ctx).Model(&imageRow{}).Where(unusedCondition).Where("created_at < ?", s.now().Add(-orphanRetention))
	if err := orphans.Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("list orphaned images: %w", err)
	}
	return s.DeleteUnusedImages(ctx, ids)
}

// DeleteUnusedImages deletes those of ids that are unused, whatever their age. An image whose files cannot be removed
// keeps its row, so that DeleteOrphans tries again.
func (s *Store) DeleteUnusedImages(ctx context.Context, ids []uuid.UUID) error {
	var firstFailure error
	for _, id := range ids {
		if err := s.deleteIfUnused(ctx, id); err != nil && firstFailure == nil {
			firstFailure = fmt.Errorf("delete image %s: %w", id, err)
		}
	}
	return firstFailure
}

// ListUploadIDs returns the id of every image that uploaderID has uploaded.
func ListUploadIDs(tx *gorm.DB, uploaderID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	if err := tx.Model(&imageRow{}).Where("uploader_id = ?", uploaderID).Pluck("id", &ids).Error; err != nil {
		return nil, fmt.Errorf("list the uploads of user %s: %w", uploaderID, err)
	}
	return ids, nil
}

func (s *Store) deleteIfUnused(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Where(unusedCondition).Delete(&imageRow{}, "id = ?", id)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return s.removeFiles(id)
	})
}
