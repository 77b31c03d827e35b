// Package deletion erases an account together with everything that refers to it.
package deletion

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
)

// ConfirmationPhrase is what a member types to delete their account.
const ConfirmationPhrase = "确认删除账号"

// Service counts and deletes an account's data.
type Service struct {
	db     *gorm.DB
	images *media.Store
	logger *slog.Logger
}

// NewService returns a Service that removes files from images.
func NewService(db *gorm.DB, images *media.Store, logger *slog.Logger) *Service {
	return &Service{db: db, images: images, logger: logger}
}

// CheckConfirmation refuses anything but the exact phrase.
func CheckConfirmation(confirmation string) error {
	if confirmation != ConfirmationPhrase {
		return apierror.BadRequest("confirmation_mismatch", "confirmation must be exactly "+ConfirmationPhrase)
	}
	return nil
}

// getSummary counts what DeleteAccount would remove.
func (s *Service) getSummary(ctx context.Context, userID uuid.UUID) (api.DeletionSummary, error) {
	var summary api.DeletionSummary
	err := s.db.WithContext(ctx).Raw(`
		SELECT
			count(*) FILTER (WHERE kind NOT IN @reviewKinds AND kind NOT IN (@commentKind, @nicknameKind)) AS post_count,
			count(*) FILTER (WHERE kind IN @reviewKinds) AS review_count,
			count(*) FILTER (WHERE kind = @commentKind) AS comment_count,
			(SELECT count(*) FROM favorites WHERE user_id = @userID) AS favorite_count,
			(SELECT count(*) FROM images WHERE uploader_id = @userID AND owner_id IS NULL) AS image_count,
			(SELECT count(*) FROM merchants WHERE owner_id = @userID) AS shop_count,
			(SELECT count(*) FROM devices WHERE user_id = @userID) AS device_count
		FROM posts WHERE author_id = @userID`, map[string]any{
		"userID":       userID,
		"reviewKinds":  []post.Kind{post.KindMerchantReview, post.KindAttractionReview},
		"commentKind":  post.KindComment,
		"nicknameKind": post.KindNickname,
	}).Scan(&summary).Error
	return summary, err
}

// DeleteAccount erases the account's rows in one transaction, and then its image files.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	var imageIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes a concurrent insert that references the user wait, and then fail its foreign key.
		var user account.User
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&user, "id = ?", userID).Error
		if err != nil {
			return err
		}
		if err := deleteOwnedRows(tx, userID); err != nil {
			return err
		}
		if imageIDs, err = media.ListUploadIDs(tx, userID); err != nil {
			return err
		}
		if err := clearRetainedReferences(tx, userID); err != nil {
			return err
		}
		return account.DeleteUser(tx, user)
	})
	if err != nil {
		return err
	}
	// The account is gone whatever happens here, and the orphan job deletes any image that remains.
	if err := s.images.DeleteUnusedImages(ctx, imageIDs); err != nil {
		s.logger.ErrorContext(ctx, "deleting an account's images failed", "error", database.RedactError(err))
	}
	return nil
}
