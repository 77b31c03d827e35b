package favorite

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/guide"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/identity"
)

// MaxCount bounds an account's favorites, so that one response holds them all.
const MaxCount = 500

// Service holds the favorite rules.
type Service struct {
	db        *gorm.DB
	merchants *merchant.Service
	guides    *guide.Service
	now       func() time.Time
}

// NewService returns a Service that asks merchants and guides which targets the caller may see.
func NewService(db *gorm.DB, merchants *merchant.Service, guides *guide.Service, now func() time.Time) *Service {
	return &Service{db: db, merchants: merchants, guides: guides, now: now}
}

// listFavorites returns the caller's visible favorites, newest first. A hidden one returns with its target.
func (s *Service) listFavorites(ctx context.Context) ([]api.Favorite, error) {
	var references []api.FavoriteReference
	err := s.db.WithContext(ctx).Model(&Favorite{}).
		Order("created_at DESC, target_id").Find(&references, "user_id = ?", identity.MustGetUser(ctx).ID).Error
	if err != nil {
		return nil, err
	}
	return s.loadVisibleTargets(ctx, references)
}

// AddFavorite saves a visible target. Saving it again changes nothing.
func (s *Service) AddFavorite(ctx context.Context, targetType api.FavoriteTargetType, targetID uuid.UUID) error {
	reference := api.FavoriteReference{TargetType: targetType, TargetID: targetID, CreatedAt: s.now()}
	favorites, err := s.loadVisibleTargets(ctx, []api.FavoriteReference{reference})
	if err != nil {
		return err
	}
	if len(favorites) == 0 {
		return apierror.NotFound(string(targetType))
	}
	overflowIDs, err := s.insertFavorites(ctx, favorites)
	if err == nil && len(overflowIDs) > 0 {
		return apierror.Conflict("favorite_limit", fmt.Sprintf("an account has at most %d favorites", MaxCount))
	}
	return err
}

// mergeFavorites saves the visible targets among references, and returns those that exceed MaxCount.
func (s *Service) mergeFavorites(ctx context.Context, references []api.FavoriteReference) ([]uuid.UUID, error) {
	favorites, err := s.loadVisibleTargets(ctx, references)
	if err != nil {
		return nil, err
	}
	return s.insertFavorites(ctx, favorites)
}

// removeFavorite succeeds whether or not the target was saved.
func (s *Service) removeFavorite(ctx context.Context, targetType api.FavoriteTargetType, targetID uuid.UUID) error {
	return s.db.WithContext(ctx).
		Delete(&Favorite{}, "user_id = ? AND target_type = ? AND target_id = ?", identity.MustGetUser(ctx).ID, targetType, targetID).
		Error
}

// loadVisibleTargets attaches its merchant or guide to each reference, and drops those that the caller may not see.
func (s *Service) loadVisibleTargets(ctx context.Context, references []api.FavoriteReference) ([]api.Favorite, error) {
	targetIDs := api.MapItems(references, func(reference api.FavoriteReference) uuid.UUID { return reference.TargetID })
	merchants, err := s.merchants.ListSummaries(ctx, targetIDs)
	if err != nil {
		return nil, err
	}
	guides, err := s.guides.ListSummaries(ctx, targetIDs)
	if err != nil {
		return nil, err
	}
	merchantsByID := map[uuid.UUID]*api.MerchantSummary{}
	for _, summary := range merchants {
		merchantsByID[summary.ID] = &summary
	}
	guidesByID := map[uuid.UUID]*api.GuideSummary{}
	for _, summary := range guides {
		guidesByID[summary.ID] = &summary
	}

	favorites := []api.Favorite{}
	for _, reference := range references {
		favorite := api.Favorite{TargetType: reference.TargetType, TargetID: reference.TargetID, CreatedAt: reference.CreatedAt}
		if reference.TargetType == api.FavoriteTargetTypeMerchant {
			favorite.Merchant = merchantsByID[reference.TargetID]
		} else {
			favorite.Guide = guidesByID[reference.TargetID]
		}
		if favorite.Merchant != nil || favorite.Guide != nil {
			favorites = append(favorites, favorite)
		}
	}
	return favorites, nil
}

// insertFavorites returns the targets for which the account had no room.
func (s *Service) insertFavorites(ctx context.Context, favorites []api.Favorite) ([]uuid.UUID, error) {
	userID, now := identity.MustGetUser(ctx).ID, s.now()
	overflowIDs := []uuid.UUID{}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "favorites:"+userID.String()); err != nil {
			return err
		}
		var savedIDs []uuid.UUID
		if err := tx.Model(&Favorite{}).Where("user_id = ?", userID).Pluck("target_id", &savedIDs).Error; err != nil {
			return err
		}
		var rows []Favorite
		for _, favorite := range favorites {
			if slices.Contains(savedIDs, favorite.TargetID) {
				continue
			}
			if len(savedIDs) >= MaxCount {
				overflowIDs = append(overflowIDs, favorite.TargetID)
				continue
			}
			row := Favorite{UserID: userID, TargetType: favorite.TargetType, TargetID: favorite.TargetID, CreatedAt: favorite.CreatedAt}
			// A phone whose clock is ahead must not pin a favorite to the top.
			if row.CreatedAt.After(now) {
				row.CreatedAt = now
			}
			rows, savedIDs = append(rows, row), append(savedIDs, row.TargetID)
		}
		return tx.CreateInBatches(rows, MaxCount).Error
	})
	return overflowIDs, err
}
