package block

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
)

// Service changes and lists the signed-in member's blocks.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

func (s *Service) blockUser(ctx context.Context, blockedUserID uuid.UUID) error {
	block := Block{UserID: identity.MustGetUser(ctx).ID, BlockedUserID: blockedUserID}
	if block.UserID == blockedUserID {
		return apierror.BadRequest("cannot_block_self", "id must not be the member's own id")
	}
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return apierror.NotFound("user")
	}
	if err != nil {
		return fmt.Errorf("block user %s: %w", blockedUserID, err)
	}
	return nil
}

func (s *Service) unblockUser(ctx context.Context, blockedUserID uuid.UUID) error {
	if err := s.queryOwnBlocks(ctx).Where("blocked_user_id = ?", blockedUserID).Delete(&Block{}).Error; err != nil {
		return fmt.Errorf("unblock user %s: %w", blockedUserID, err)
	}
	return nil
}

func (s *Service) listBlocks(ctx context.Context, request cursor.Request) (cursor.Page[Block], error) {
	query := s.queryOwnBlocks(ctx).
		Select("blocks.*, users.nickname AS blocked_nickname").
		Joins("JOIN users ON users.id = blocks.blocked_user_id")
	return cursor.Fetch(request, cursor.Descending(query,
		cursor.NewKey("blocks.created_at", func(block Block) time.Time { return block.CreatedAt }),
		cursor.NewKey("blocks.blocked_user_id", func(block Block) uuid.UUID { return block.BlockedUserID })))
}

func (s *Service) queryOwnBlocks(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Block{}).Where("blocks.user_id = ?", identity.MustGetUser(ctx).ID)
}
