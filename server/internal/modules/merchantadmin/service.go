// Package merchantadmin lets staff find and change merchants.
package merchantadmin

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/shop"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/contentversion"
)

// Service applies staff changes to merchants, each with its audit entry.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

func (s *Service) saveProfile(ctx context.Context, id uuid.UUID, profile api.ShopProfile, baseVersion *string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		target, storedVersion, err := contentversion.LockRecord(tx, id, computeProfileVersion, merchant.WithProducts)
		if err != nil {
			return err
		}
		target.ID = id
		if err := shop.WriteProfile(ctx, tx, &target, profile); err != nil {
			// A stale form can name an image that has been removed since, so the conflict takes precedence.
			return cmp.Or(contentversion.CheckBase(baseVersion, storedVersion), err)
		}
		if isRetry, err := contentversion.CheckSave(baseVersion, storedVersion, computeProfileVersion(target)); isRetry || err != nil {
			return err
		}
		return saveAndAudit(ctx, tx, &target, contentversion.BuildSaveAction("merchant", storedVersion))
	})
}

func (s *Service) setVisibility(ctx context.Context, id uuid.UUID, isHidden bool) error {
	action, status := "merchant.restore", merchant.StatusActive
	if isHidden {
		action, status = "merchant.hide", merchant.StatusHidden
	}
	return s.updateMerchant(ctx, id, action, func(target *merchant.Merchant) { target.Status = status })
}

func (s *Service) setRecommendation(ctx context.Context, id uuid.UUID, isRecommended bool) error {
	action := "merchant.unrecommend"
	if isRecommended {
		action = "merchant.recommend"
	}
	return s.updateMerchant(ctx, id, action, func(target *merchant.Merchant) { target.Recommended = isRecommended })
}

func (s *Service) setOwner(ctx context.Context, id uuid.UUID, ownerID *uuid.UUID, baseVersion *string) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		target, err := merchant.LoadForUpdate(tx, id)
		if err != nil {
			return err
		}
		storedVersion := computeOwnerVersion(target.OwnerID)
		if isRetry, err := contentversion.CheckSave(baseVersion, storedVersion, computeOwnerVersion(ownerID)); isRetry || err != nil {
			return err
		}
		if err := shop.AssignOwner(tx, target, ownerID); err != nil {
			return err
		}
		return saveAndAudit(ctx, tx, target, "merchant.change_owner")
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return apierror.InvalidField("ownerId", "unknownUser")
	}
	return err
}

func (s *Service) updateMerchant(ctx context.Context, id uuid.UUID, action string, applyChange func(*merchant.Merchant)) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		target, err := merchant.LoadForUpdate(tx, id)
		if err != nil {
			return err
		}
		applyChange(target)
		return saveAndAudit(ctx, tx, target, action)
	})
}

func saveAndAudit(ctx context.Context, tx *gorm.DB, target *merchant.Merchant, action string) error {
	if err := merchant.Save(ctx, tx, target); err != nil {
		return err
	}
	return audit.Record(ctx, tx, audit.Entry{Action: action, TargetID: target.ID.String(), Summary: target.Name})
}
