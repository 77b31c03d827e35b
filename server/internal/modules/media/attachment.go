package media

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// PublishImages makes images the complete set of public images of the merchant or attraction ownerID.
// Its earlier images become orphans. Published images outlive the post and the account that supplied them.
func PublishImages(tx *gorm.DB, ownerID uuid.UUID, images Images) error {
	return replaceReferences(tx, "owner_id", ownerID, images)
}

// AttachImages makes images the complete set of images of the post. Its earlier images become orphans.
func AttachImages(tx *gorm.DB, postID uuid.UUID, images Images) error {
	return replaceReferences(tx, "post_id", postID, images)
}

func replaceReferences(tx *gorm.DB, column string, id uuid.UUID, images Images) error {
	if err := tx.Model(&imageRow{}).Where(map[string]any{column: id}).Update(column, nil).Error; err != nil {
		return fmt.Errorf("clear images.%s %s: %w", column, id, err)
	}
	if err := tx.Model(&imageRow{}).Where("id IN ?", images.ListIDs()).Update(column, id).Error; err != nil {
		return fmt.Errorf("set images.%s to %s: %w", column, id, err)
	}
	return nil
}
