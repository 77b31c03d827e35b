package media

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/internal/platform/apierror"
)

// ResolveImages returns the image for each of ids, in order. Each must be one of currentImages, which the row being
// saved already shows, or an unused upload of uploaderID. The rows stay locked against the orphan job until tx ends.
func ResolveImages(tx *gorm.DB, uploaderID uuid.UUID, ids []uuid.UUID, currentImages Images) (Images, error) {
	if len(ids) == 0 {
		return Images{}, nil
	}
	var rows []imageRow
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("id IN ?", ids).
		Where("id IN ? OR (uploader_id = ? AND post_id IS NULL AND owner_id IS NULL)", currentImages.ListIDs(), uploaderID).
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load images: %w", err)
	}
	images := make(Images, len(ids))
	for index, id := range ids {
		rowIndex := slices.IndexFunc(rows, func(row imageRow) bool { return row.ID == id })
		if rowIndex < 0 {
			return nil, apierror.InvalidField("imageIds", "unknownImage")
		}
		images[index] = rows[rowIndex].Image
	}
	return images, nil
}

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
