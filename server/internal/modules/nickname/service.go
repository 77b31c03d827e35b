// Package nickname passes nickname changes through moderation.
package nickname

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/textlimit"
)

const (
	minLength = 2
	maxLength = 16
)

// Service submits nickname changes. A change is a post whose title is the new nickname.
type Service struct {
	db    *gorm.DB
	posts *post.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, posts *post.Service) *Service {
	return &Service{db: db, posts: posts}
}

// ApplyChange gives the author of an approved change the new nickname.
func ApplyChange(tx *gorm.DB, change post.Post) error {
	if err := tx.Table("users").Where("id = ?", change.AuthorID).Update("nickname", change.Title).Error; err != nil {
		return fmt.Errorf("apply nickname change %s: %w", change.ID, err)
	}
	return nil
}

// submitChange replaces the member's open change, if there is one.
func (s *Service) submitChange(ctx context.Context, input string) (post.Post, error) {
	nickname, err := textlimit.Trim("nickname", input, minLength, maxLength)
	if err != nil {
		return post.Post{}, err
	}
	if strings.ContainsFunc(nickname, isControlCharacter) {
		return post.Post{}, apierror.InvalidField("nickname", "pattern")
	}
	change, exists, err := s.findOpenChange(ctx)
	if err != nil {
		return post.Post{}, err
	}
	if !exists {
		change.ID = uuid.New()
	}
	var current string
	if err := s.db.WithContext(ctx).Table("users").Where("id = ?", identity.MustGetUser(ctx).ID).Pluck("nickname", &current).Error; err != nil {
		return post.Post{}, fmt.Errorf("load the current nickname: %w", err)
	}
	return s.posts.Submit(ctx, post.Submission{
		ID:     change.ID,
		Kind:   post.KindNickname,
		Title:  nickname,
		Fields: []post.Field{{Label: "昵称", Value: nickname, PreviousValue: &current}},
	})
}

func (s *Service) findOpenChange(ctx context.Context) (change post.Post, exists bool, err error) {
	result := s.db.WithContext(ctx).
		Where("author_id = ? AND kind = ? AND status <> ?", identity.MustGetUser(ctx).ID, post.KindNickname, post.StatusPublished).
		Order("submitted_at DESC").Limit(1).Find(&change)
	if result.Error != nil {
		return post.Post{}, false, fmt.Errorf("load the open nickname change: %w", result.Error)
	}
	return change, result.RowsAffected > 0, nil
}

func isControlCharacter(character rune) bool {
	return unicode.In(character, unicode.Cc, unicode.Zl, unicode.Zp, unicode.Bidi_Control)
}
