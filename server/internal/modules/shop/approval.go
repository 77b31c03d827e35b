package shop

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
)

// ApplyClaim makes the author of an approved claim the merchant's owner. It fails if the merchant gained an owner
// while the claim was pending.
func ApplyClaim(ctx context.Context, tx *gorm.DB, approved post.Post) error {
	shop, err := merchant.LoadForUpdate(tx, *approved.ParentID)
	if err != nil {
		return err
	}
	if err := checkUnclaimed(shop); err != nil {
		return err
	}
	if err := AssignOwner(tx, shop, approved.AuthorID); err != nil {
		return err
	}
	return merchant.SaveProfiles(ctx, tx, shop)
}

// AssignOwner sets the owner of shop, which the caller saves; nil leaves it unclaimed. An owner may not review their
// shop, so a review that they wrote earlier is deleted.
func AssignOwner(tx *gorm.DB, shop *merchant.Merchant, ownerID *uuid.UUID) error {
	ownReview := tx.Where("kind = ? AND parent_id = ? AND author_id = ?", post.KindMerchantReview, shop.ID, ownerID)
	if err := ownReview.Delete(&post.Post{}).Error; err != nil {
		return fmt.Errorf("delete the owner's review of merchant %s: %w", shop.ID, err)
	}
	shop.OwnerID = ownerID
	return nil
}

// ApplyOnboarding lists the shop of an approved onboarding, owned by its author.
func ApplyOnboarding(ctx context.Context, tx *gorm.DB, approved post.Post) error {
	return saveChanges(ctx, tx, &merchant.Merchant{OwnerID: approved.AuthorID}, approved)
}

// ApplyEdit writes an approved edit to the merchant. It fails if the author no longer owns the merchant.
func ApplyEdit(ctx context.Context, tx *gorm.DB, approved post.Post) error {
	shop, err := merchant.LoadForUpdate(tx, *approved.ParentID)
	if err != nil {
		return err
	}
	if !isOwnedBy(shop, *approved.AuthorID) {
		return apierror.Conflict("shop_owner_changed", fmt.Sprintf("the author no longer owns merchant %s", shop.ID))
	}
	return saveChanges(ctx, tx, shop, approved)
}

func saveChanges(ctx context.Context, tx *gorm.DB, shop *merchant.Merchant, approved post.Post) error {
	var detail Detail
	if err := tx.Take(&detail, "post_id = ?", approved.ID).Error; err != nil {
		return fmt.Errorf("load shop application %s: %w", approved.ID, err)
	}
	profile, err := applyChanges(ReadProfile(shop), detail.ProfileChanges)
	if err != nil {
		return err
	}
	copyProfile(shop, profile, slices.Concat(approved.Images, shop.ListImages()))
	return merchant.Save(ctx, tx, shop)
}
