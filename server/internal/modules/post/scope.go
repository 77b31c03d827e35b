package post

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Scope narrows or extends a query that includes the posts table.
type Scope = func(*gorm.DB) *gorm.DB

// Each exclusion is NOT EXISTS, because NOT IN would also hide the rows whose author or parent is NULL.
const postCondition = `
	posts.status = 'published'
	AND posts.kind IN @publicKinds
	AND (posts.expires_at IS NULL OR posts.expires_at >= @now)
	AND NOT EXISTS (SELECT FROM users WHERE users.id = posts.author_id AND users.suspended_at IS NOT NULL)
	AND NOT EXISTS (SELECT FROM blocks WHERE blocks.user_id = @viewerID AND blocks.blocked_user_id = posts.author_id)`

const visibleCondition = postCondition + `
	AND NOT EXISTS (SELECT FROM merchants WHERE merchants.id = posts.parent_merchant_id AND merchants.status <> 'active')
	AND NOT EXISTS (SELECT FROM attractions WHERE attractions.id = posts.parent_id AND attractions.is_hidden)
	AND NOT EXISTS (
		SELECT FROM posts AS parents WHERE parents.id = posts.parent_guide_id AND (
			parents.status <> 'published'
			OR EXISTS (SELECT FROM users WHERE users.id = parents.author_id AND users.suspended_at IS NOT NULL)
			OR EXISTS (SELECT FROM blocks WHERE blocks.user_id = @viewerID AND blocks.blocked_user_id = parents.author_id)))`

// VisibleTo keeps the posts that viewerID may see: published, not expired, by an author who is neither suspended nor
// blocked by the viewer, and under a visible parent. Pass uuid.Nil for a visitor.
func VisibleTo(viewerID uuid.UUID, now time.Time) Scope {
	return buildViewerScope(visibleCondition, viewerID, now)
}

// VisibleIgnoringParent is VisibleTo for the request's user and for posts that have no parent, or whose parent is
// known to be visible. PostgreSQL plans it in a fraction of the time.
func (s *Service) VisibleIgnoringParent(ctx context.Context) Scope {
	return buildViewerScope(postCondition, getViewerID(ctx), s.now())
}

// VisibleOrOwn is VisibleTo for the request's user, plus that user's own posts in every status.
// Use it to load single posts: its OR makes lists slow.
func (s *Service) VisibleOrOwn(ctx context.Context) Scope {
	return buildViewerScope("(posts.author_id = @viewerID OR ("+visibleCondition+"))", getViewerID(ctx), s.now())
}

const postColumns = "posts.*, (SELECT nickname FROM users WHERE users.id = posts.author_id) AS author_nickname"

// WithAuthor selects posts with the author's nickname.
func WithAuthor(db *gorm.DB) *gorm.DB {
	return db.Table("posts").Select(postColumns)
}

// WithDetail is WithAuthor plus the post's row of detailTable: the named columns, or all of them.
// Scan the result into a struct that embeds Post and the detail model.
func WithDetail(detailTable string, columns ...string) Scope {
	if len(columns) == 0 {
		columns = []string{"*"}
	}
	selection := postColumns
	for _, column := range columns {
		selection += ", " + detailTable + "." + column
	}
	return func(db *gorm.DB) *gorm.DB {
		return db.Table("posts").Select(selection).Joins("JOIN " + detailTable + " ON " + detailTable + ".post_id = posts.id")
	}
}

func buildViewerScope(condition string, viewerID uuid.UUID, now time.Time) Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(condition, map[string]any{"viewerID": viewerID, "now": now, "publicKinds": publicKinds})
	}
}
