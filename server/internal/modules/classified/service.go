package classified

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/searchtext"
)

// Service submits and reads classifieds.
type Service struct {
	db    *gorm.DB
	posts *post.Service
}

// Filter selects classifieds. A zero field matches all of them.
type Filter struct {
	Category api.ClassifiedCategory
	CityID   api.CityID
	Query    searchtext.Query
}

// NewService returns a Service.
func NewService(db *gorm.DB, posts *post.Service) *Service {
	return &Service{db: db, posts: posts}
}

// listPage returns one page of the visible classifieds that match filter, last approved first.
func (s *Service) listPage(ctx context.Context, filter Filter, request cursor.Request) (cursor.Page[Classified], error) {
	query := s.queryClassifieds(ctx).Scopes(s.posts.VisibleIgnoringParent(ctx), filter.Query.Match(tableName))
	if filter.Category != "" {
		query = query.Where("classifieds.category = ?", filter.Category)
	}
	if filter.CityID != "" {
		query = query.Where("classifieds.city_id = ?", filter.CityID)
	}
	return cursor.Fetch(request, cursor.Descending(query,
		cursor.NewKey("posts.approved_at", func(row Classified) time.Time { return *row.ApprovedAt }),
		cursor.NewKey("posts.id", func(row Classified) uuid.UUID { return row.ID }),
	))
}

// getClassified returns a visible classified, or the caller's own in any status.
func (s *Service) getClassified(ctx context.Context, id uuid.UUID) (Classified, error) {
	var row Classified
	err := database.UseGenericPlan(s.queryClassifieds(ctx)).Scopes(s.posts.VisibleOrOwn(ctx)).Take(&row, "posts.id = ?", id).Error
	return row, err
}

// SearchContent returns the visible classifieds that best match query, for the main search.
func (s *Service) SearchContent(ctx context.Context, query searchtext.Query, limit int) ([]api.ContentMatch, error) {
	var rows []Classified
	matches := s.queryClassifieds(ctx).Scopes(s.posts.VisibleIgnoringParent(ctx), query.Match(tableName), query.OrderByRelevance(tableName))
	if err := database.UseGenericPlan(matches).Limit(limit).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("search classifieds: %w", err)
	}
	return api.MapItems(rows, func(row Classified) api.ContentMatch {
		return api.ContentMatch{Type: api.ContentTypeClassified, ID: row.ID, Title: row.Title}
	}), nil
}

func (s *Service) queryClassifieds(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Scopes(post.WithDetail(tableName)).Where("posts.kind = ?", post.KindClassified)
}
