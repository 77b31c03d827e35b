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

const deleteUnusedStatement = `
	DELETE FROM images
	WHERE post_id IS NULL AND owner_id IS NULL AND NOT EXISTS (SELECT FROM report_images WHERE image_id = images.id)`

// DeleteOrphans deletes the images past orphanRetention that no post, merchant, attraction or report uses.
func (s *Store) DeleteOrphans(ctx context.Context) error {
	// If a file cannot be removed, the rows are restored and the next run tries again.
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var ids []uuid.UUID
		cutoff := s.now().Add(-orphanRetention)
		if err := tx.Raw(deleteUnusedStatement+" AND created_at < ? RETURNING id", cutoff).Scan(&ids).Error; err != nil {
			return fmt.Errorf("delete orphaned images: %w", err)
		}
		return s.RemoveFiles(ids)
	})
}

// DeleteUploads deletes the rows of uploaderID's unused images, whatever their age. Account deletion calls it after
// deleting the user's posts, and passes the returned ids to RemoveFiles once tx has committed.
func DeleteUploads(tx *gorm.DB, uploaderID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	if err := tx.Raw(deleteUnusedStatement+" AND uploader_id = ? RETURNING id", uploaderID).Scan(&ids).Error; err != nil {
		return nil, fmt.Errorf("delete the uploads of user %s: %w", uploaderID, err)
	}
	return ids, nil
}
