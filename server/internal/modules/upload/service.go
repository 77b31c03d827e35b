// Package upload accepts members' images and decides who may load an image file.
package upload

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/ratelimit"
)

const visibleOwnerCondition = `
	images.owner_id IS NOT NULL
	AND NOT EXISTS (SELECT FROM merchants WHERE merchants.id = images.owner_id AND merchants.status <> 'active')
	AND NOT EXISTS (SELECT FROM attractions WHERE attractions.id = images.owner_id AND attractions.is_hidden)`

var uploadLimit = ratelimit.Rule{Name: "image_upload", Limit: 200, Window: 24 * time.Hour, ErrorCode: "upload_limit_reached"}

// Service stores uploads and reads image files.
type Service struct {
	db      *gorm.DB
	store   *media.Store
	limiter *ratelimit.Limiter
	now     func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, store *media.Store, limiter *ratelimit.Limiter, now func() time.Time) *Service {
	return &Service{db: db, store: store, limiter: limiter, now: now}
}

func (s *Service) saveUpload(ctx context.Context, content []byte) (media.Image, error) {
	uploader := identity.MustGetUser(ctx)
	if err := s.checkUploader(ctx, uploader); err != nil {
		return media.Image{}, err
	}
	image, err := s.store.SaveImage(ctx, &uploader.ID, content)
	switch {
	case errors.Is(err, media.ErrFileTooLarge):
		return image, apierror.New(http.StatusRequestEntityTooLarge, "image_too_large", err.Error())
	case errors.Is(err, media.ErrUnsupportedFormat):
		return image, apierror.New(http.StatusUnsupportedMediaType, "image_format_unsupported", err.Error())
	case errors.Is(err, media.ErrTooManyPixels):
		return image, apierror.New(http.StatusBadRequest, "image_resolution_too_high", err.Error())
	default:
		return image, err
	}
}

func (s *Service) checkUploader(ctx context.Context, uploader identity.User) error {
	// Staff upload editorial images from the console, which has no policy prompt.
	if uploader.Role == identity.RoleModerator {
		return nil
	}
	if err := post.CheckAuthor(uploader); err != nil {
		return err
	}
	return s.limiter.Consume(ctx, uploadLimit, uploader.ID.String())
}

// readPublicFile reads an image of a merchant, an attraction or a post that visitors can see.
func (s *Service) readPublicFile(ctx context.Context, id uuid.UUID, variant media.Variant) ([]byte, error) {
	visiblePost := s.db.Model(&post.Post{}).Select("1").Where("posts.id = images.post_id").
		Scopes(post.VisibleTo(uuid.Nil, s.now()))
	var count int64
	// With EXISTS, PostgreSQL may check the visibility of every post to hash their ids.
	err := database.UseGenericPlan(s.db.WithContext(ctx)).Table("images").
		Where("id = ? AND (("+visibleOwnerCondition+") OR (?) IS NOT NULL)", id, visiblePost).
		Count(&count).Error
	if err != nil {
		return nil, fmt.Errorf("check the visibility of image %s: %w", id, err)
	}
	if count == 0 {
		return nil, apierror.NotFound("image")
	}
	return s.readFile(id, variant)
}

func (s *Service) readFile(id uuid.UUID, variant media.Variant) ([]byte, error) {
	content, err := s.store.ReadFile(id, variant)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apierror.NotFound("image")
	}
	return content, err
}
