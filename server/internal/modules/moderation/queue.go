package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/modules/report"
	"jianlin/server/internal/platform/cursor"
)

func (s *Service) loadSummary(ctx context.Context) (api.ModerationSummary, error) {
	db := s.db.WithContext(ctx)
	summary := api.ModerationSummary{PendingCounts: []api.PendingCount{}}
	err := db.Model(&post.Post{}).
		Select("kind, count(*) AS count, min(submitted_at) AS oldest_submitted_at").
		Where("status = ?", post.StatusPending).Group("kind").Order("kind").
		Find(&summary.PendingCounts).Error
	if err != nil {
		return summary, fmt.Errorf("count pending posts: %w", err)
	}
	err = db.Model(&report.Report{}).
		Select("count(*), count(*) FILTER (WHERE priority = ?)", report.UrgentPriority).
		Where("status = ?", report.StatusOpen).
		Row().Scan(&summary.OpenReportCount, &summary.UrgentReportCount)
	if err != nil {
		return summary, fmt.Errorf("count open reports: %w", err)
	}
	return summary, nil
}

func (s *Service) listQueue(ctx context.Context, kind *api.PostKind, request cursor.Request) (cursor.Page[post.Post], error) {
	query := s.db.WithContext(ctx).Where("status = ?", post.StatusPending)
	if kind != nil {
		query = query.Where("kind = ?", *kind)
	}
	return cursor.Fetch(request, cursor.Ascending(query, post.BuildSubmissionKeys()...))
}

func (s *Service) listPostsByAuthor(ctx context.Context, authorID uuid.UUID, request cursor.Request) (cursor.Page[post.Post], error) {
	query := s.db.WithContext(ctx).Where("author_id = ?", authorID)
	return cursor.Fetch(request, cursor.Descending(query, post.BuildSubmissionKeys()...))
}

// loadPosts returns those of ids that exist, in any status and order.
func (s *Service) loadPosts(ctx context.Context, ids ...uuid.UUID) ([]post.Post, error) {
	var posts []post.Post
	if err := s.db.WithContext(ctx).Where("id IN ?", ids).Find(&posts).Error; err != nil {
		return nil, fmt.Errorf("load posts: %w", err)
	}
	return posts, nil
}
