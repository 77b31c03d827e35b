package shop

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
)

var applicationKinds = []post.Kind{post.KindShopClaim, post.KindShopOnboarding, post.KindShopEdit}

// Service reads the signed-in member's shops and submits their applications.
type Service struct {
	db      *gorm.DB
	posts   *post.Service
	catalog *catalog.Service
	signer  *media.Signer
}

// NewService returns a Service.
func NewService(db *gorm.DB, posts *post.Service, catalogService *catalog.Service, signer *media.Signer) *Service {
	return &Service{db: db, posts: posts, catalog: catalogService, signer: signer}
}

func (s *Service) listOwnedShops(ctx context.Context) ([]merchant.Merchant, error) {
	var shops []merchant.Merchant
	if err := s.db.WithContext(ctx).Order("name, id").Find(&shops, "owner_id = ?", identity.MustGetUser(ctx).ID).Error; err != nil {
		return nil, fmt.Errorf("list owned merchants: %w", err)
	}
	return shops, nil
}

func (s *Service) listApplications(ctx context.Context, request cursor.Request) (cursor.Page[post.Post], error) {
	query := s.db.WithContext(ctx).Model(&post.Post{}).Where("author_id = ? AND kind IN ?", identity.MustGetUser(ctx).ID, applicationKinds)
	return cursor.Fetch(request, cursor.Descending(query, post.BuildSubmissionKeys()...))
}

func (s *Service) getActiveShop(ctx context.Context, id uuid.UUID) (*merchant.Merchant, error) {
	var shop merchant.Merchant
	if err := s.db.WithContext(ctx).Scopes(merchant.Active).Take(&shop, "id = ?", id).Error; err != nil {
		return nil, fmt.Errorf("load active merchant %s: %w", id, err)
	}
	return &shop, nil
}

func (s *Service) getOwnedShop(ctx context.Context, id uuid.UUID) (*merchant.Merchant, error) {
	var shop merchant.Merchant
	if err := s.db.WithContext(ctx).Scopes(merchant.WithProducts).Take(&shop, "id = ?", id).Error; err != nil {
		return nil, fmt.Errorf("load merchant %s: %w", id, err)
	}
	if !isOwnedBy(&shop, identity.MustGetUser(ctx).ID) {
		return nil, apierror.Forbidden("shop_not_owned", fmt.Sprintf("the caller does not own merchant %s", id))
	}
	return &shop, nil
}

// findOpenApplication returns the member's pending or rejected application for the merchant, or the zero value.
func (s *Service) findOpenApplication(ctx context.Context, kind post.Kind, merchantID uuid.UUID) (application, error) {
	var found application
	err := s.queryOwnApplications(ctx, kind).Find(&found, "posts.parent_id = ? AND posts.status <> ?", merchantID, post.StatusPublished).Error
	if err != nil {
		return found, fmt.Errorf("find the open %s of merchant %s: %w", kind, merchantID, err)
	}
	return found, nil
}

func (s *Service) queryOwnApplications(ctx context.Context, kind post.Kind) *gorm.DB {
	return s.db.WithContext(ctx).
		Scopes(post.WithDetail(tableName)).
		Where("posts.author_id = ? AND posts.kind = ?", identity.MustGetUser(ctx).ID, kind)
}

func isOwnedBy(shop *merchant.Merchant, userID uuid.UUID) bool {
	return shop.OwnerID != nil && *shop.OwnerID == userID
}

func checkUnclaimed(shop *merchant.Merchant) error {
	if shop.OwnerID != nil {
		return apierror.Conflict("shop_already_claimed", fmt.Sprintf("merchant %s already has an owner", shop.ID))
	}
	return nil
}
