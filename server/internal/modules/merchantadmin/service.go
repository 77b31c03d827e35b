// Package merchantadmin lets staff find and change merchants.
package merchantadmin

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/shop"
	"jianlin/server/internal/platform/apierror"
)

// Service applies staff changes to merchants, each with its audit entry.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

func (s *Service) saveProfile(ctx context.Context, id uuid.UUID, profile api.ShopProfile, expectedVersion *string) error {
	var storedCount int64
	if err := s.db.WithContext(ctx).Model(&merchant.Merchant{}).Where("id = ?", id).Count(&storedCount).Error; err != nil {
		return fmt.Errorf("find merchant %s: %w", id, err)
	}
	if storedCount > 0 {
		return s.updateMerchant(ctx, id, "merchant.update", func(tx *gorm.DB, target *merchant.Merchant) error {
			if err := checkProfileVersion(target, expectedVersion); err != nil {
				return err
			}
			return shop.WriteProfile(ctx, tx, target, profile)
		})
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		created := &merchant.Merchant{ID: id}
		if err := shop.WriteProfile(ctx, tx, created, profile); err != nil {
			return err
		}
		return saveAndAudit(ctx, tx, created, "merchant.create")
	})
}

func (s *Service) setVisibility(ctx context.Context, id uuid.UUID, isHidden bool) error {
	action, status := "merchant.restore", merchant.StatusActive
	if isHidden {
		action, status = "merchant.hide", merchant.StatusHidden
	}
	return s.updateMerchant(ctx, id, action, func(_ *gorm.DB, target *merchant.Merchant) error {
		target.Status = status
		return nil
	})
}

func (s *Service) setRecommendation(ctx context.Context, id uuid.UUID, isRecommended bool) error {
	action := "merchant.unrecommend"
	if isRecommended {
		action = "merchant.recommend"
	}
	return s.updateMerchant(ctx, id, action, func(_ *gorm.DB, target *merchant.Merchant) error {
		target.Recommended = isRecommended
		return nil
	})
}

func (s *Service) setOwner(ctx context.Context, id uuid.UUID, ownerID *uuid.UUID) error {
	err := s.updateMerchant(ctx, id, "merchant.change_owner", func(tx *gorm.DB, target *merchant.Merchant) error {
		return shop.AssignOwner(tx, target, ownerID)
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return apierror.InvalidField("ownerId", "unknownUser")
	}
	return err
}

func (s *Service) updateMerchant(ctx context.Context, id uuid.UUID, action string, applyChange func(*gorm.DB, *merchant.Merchant) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		target, err := merchant.LoadForUpdate(tx, id)
		if err != nil {
			return err
		}
		if err := applyChange(tx, target); err != nil {
			return err
		}
		return saveAndAudit(ctx, tx, target, action)
	})
}

func saveAndAudit(ctx context.Context, tx *gorm.DB, target *merchant.Merchant, action string) error {
	if err := merchant.Save(ctx, tx, target); err != nil {
		return err
	}
	return audit.Record(ctx, tx, audit.Entry{Action: action, TargetID: target.ID.String(), Summary: target.Name})
}
