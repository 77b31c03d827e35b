// Package comment holds the comments of guides. The comments of a question are its answers.
package comment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/guide"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/textlimit"
)

const maxTextLength = 500

// Service submits and reads comments as the request's user.
type Service struct {
	db     *gorm.DB
	posts  *post.Service
	guides *guide.Service
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, posts *post.Service, guides *guide.Service) *Service {
	return &Service{db: db, posts: posts, guides: guides}
}

// Submit creates or edits the member's comment on a visible guide and leaves it pending.
func (s *Service) Submit(ctx context.Context, id uuid.UUID, input api.CommentInput) (post.Post, error) {
	text, err := textlimit.Trim("text", input.Text, 1, maxTextLength)
	if err != nil {
		return post.Post{}, err
	}
	guideTitle, err := s.guides.GetTitle(ctx, input.GuideID)
	if err != nil {
		return post.Post{}, err
	}
	return s.posts.Submit(ctx, post.Submission{ID: id, Kind: post.KindComment, ParentID: &input.GuideID, Title: guideTitle, Body: text})
}

// listPage returns one page of a visible guide's comments: the viewer's unpublished ones, then the visible ones.
func (s *Service) listPage(ctx context.Context, guideID uuid.UUID, request cursor.Request) (api.CommentPage, error) {
	if _, err := s.guides.GetTitle(ctx, guideID); err != nil {
		return api.CommentPage{}, err
	}
	// A visitor has the nil id, which matches no author.
	viewer, _ := identity.GetUser(ctx)
	unpublished := s.queryComments(ctx).
		Where("posts.parent_id = ? AND posts.author_id = ? AND posts.status <> ?", guideID, viewer.ID, post.StatusPublished)
	visible := s.queryComments(ctx).Scopes(s.posts.VisibleIgnoringParent(ctx)).Where("posts.parent_id = ?", guideID)

	page, err := cursor.Fetch(request,
		cursor.Descending(unpublished, post.BuildSubmissionKeys()...),
		cursor.Descending(visible,
			cursor.NewKey("posts.approved_at", func(comment post.Post) time.Time { return *comment.ApprovedAt }),
			cursor.NewKey("posts.id", func(comment post.Post) uuid.UUID { return comment.ID }),
		),
	)
	return api.CommentPage{Items: api.MapItems(page.Rows, s.toAPIComment), NextCursor: page.NextCursor}, err
}

// getOwn returns one of the member's comments in any status.
func (s *Service) getOwn(ctx context.Context, id uuid.UUID) (api.Comment, error) {
	var comment post.Post
	err := s.queryComments(ctx).Take(&comment, "posts.id = ? AND posts.author_id = ?", id, identity.MustGetUser(ctx).ID).Error
	if err != nil {
		return api.Comment{}, fmt.Errorf("load comment %s: %w", id, err)
	}
	return s.toAPIComment(comment), nil
}

func (s *Service) queryComments(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Scopes(post.WithAuthor).Where("posts.kind = ?", post.KindComment)
}

func (s *Service) toAPIComment(comment post.Post) api.Comment {
	return api.Comment{ID: comment.ID, State: s.posts.MapState(comment), Author: *comment.ToAPIAuthor(), Text: comment.Body}
}
