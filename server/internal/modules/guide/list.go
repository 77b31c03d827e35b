package guide

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/searchtext"
	"jianlin/server/internal/platform/textlimit"
)

var (
	scoreKey   = cursor.NewKey("guides.score", func(row guideRow) int { return row.Score })
	savedAtKey = cursor.NewKey("guides.saved_at", func(row guideRow) time.Time { return row.SavedAt })
	idKey      = cursor.NewKey("guides.post_id", func(row guideRow) uuid.UUID { return row.ID })

	recommendedKeys = []cursor.Key[guideRow]{scoreKey, savedAtKey, idKey}
	newestKeys      = []cursor.Key[guideRow]{savedAtKey, idKey}
)

// listPage returns one page of the visible guides that match params. In a search, title matches come first.
func (s *Service) listPage(ctx context.Context, params api.ListGuidesParams) (api.GuidePage, error) {
	keys := newestKeys
	if params.Sort == nil || *params.Sort == api.GuideSortRecommended {
		keys = recommendedKeys
	}
	query := searchtext.ParseOptionalQuery(params.Query)
	segments := buildSegments(s.applyFilters(ctx, s.queryVisible(ctx), params), query, keys)
	page, err := cursor.Fetch(cursor.Request{Cursor: params.Cursor, Limit: params.Limit}, segments...)
	if err != nil {
		return api.GuidePage{}, err
	}
	items, err := s.buildSummaries(ctx, page.Rows, query)
	return api.GuidePage{Items: items, NextCursor: page.NextCursor}, err
}

// ListSummaries returns the visible guides among ids, in the order of ids.
func (s *Service) ListSummaries(ctx context.Context, ids []uuid.UUID) ([]api.GuideSummary, error) {
	var rows []guideRow
	if err := s.queryVisible(ctx).Find(&rows, "posts.id IN ?", ids).Error; err != nil {
		return nil, fmt.Errorf("load %d guides: %w", len(ids), err)
	}
	slices.SortFunc(rows, func(first, second guideRow) int { return slices.Index(ids, first.ID) - slices.Index(ids, second.ID) })
	return s.buildSummaries(ctx, rows, searchtext.Query{})
}

// SearchContent returns the first limit results of the guide search, for the main search.
func (s *Service) SearchContent(ctx context.Context, query searchtext.Query, limit int) ([]api.ContentMatch, error) {
	page, err := cursor.Fetch(cursor.Request{Limit: &limit}, buildSegments(s.queryVisible(ctx), query, recommendedKeys)...)
	return api.MapItems(page.Rows, func(row guideRow) api.ContentMatch {
		return api.ContentMatch{Type: api.ContentTypeGuide, ID: row.ID, Title: row.Title}
	}), err
}

func buildSegments(guides *gorm.DB, query searchtext.Query, keys []cursor.Key[guideRow]) []cursor.Segment[guideRow] {
	if query.IsBlank() {
		return []cursor.Segment[guideRow]{cursor.Descending(guides, keys...)}
	}
	guides = guides.Session(&gorm.Session{})
	return []cursor.Segment[guideRow]{
		cursor.Descending(guides.Scopes(query.MatchIndexedName(tableName)), keys...),
		cursor.Descending(guides.Scopes(query.MatchOutsideName(tableName)), keys...),
	}
}

func (s *Service) queryVisible(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Scopes(post.WithDetail(tableName, summaryColumns...), s.posts.VisibleIgnoringParent(ctx))
}

func (s *Service) queryVisibleComments(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("posts").Scopes(s.posts.VisibleIgnoringParent(ctx)).Where("posts.kind = ?", post.KindComment)
}

func (s *Service) applyFilters(ctx context.Context, guides *gorm.DB, params api.ListGuidesParams) *gorm.DB {
	if params.Section != nil {
		guides = guides.Where("guides.section = ?", *params.Section)
	}
	if params.Type != nil {
		guides = guides.Where("guides.type = ?", *params.Type)
	}
	if params.City != nil {
		guides = guides.Where("guides.city_id = ? OR guides.city_id IS NULL", *params.City)
	}
	if api.GetValue(params.Sort) == api.GuideSortUnanswered {
		// Inside the subquery, posts names the answers.
		answers := s.queryVisibleComments(ctx).Where("posts.parent_id = guides.post_id")
		guides = guides.Where("guides.type = ? AND NOT EXISTS (?)", api.GuideTypeQuestion, answers)
	}
	return guides
}

func (s *Service) buildSummaries(ctx context.Context, rows []guideRow, query searchtext.Query) ([]api.GuideSummary, error) {
	commentCounts, err := s.countComments(ctx, api.MapItems(rows, func(row guideRow) uuid.UUID { return row.ID }))
	return api.MapItems(rows, func(row guideRow) api.GuideSummary { return toAPISummary(row, commentCounts[row.ID], query) }), err
}

// countComments returns the number of visible comments by guide id. The guides themselves must be visible.
func (s *Service) countComments(ctx context.Context, guideIDs []uuid.UUID) (map[uuid.UUID]int, error) {
	var groups []struct {
		ParentID     uuid.UUID
		CommentCount int
	}
	err := database.UseGenericPlan(s.queryVisibleComments(ctx)).Select("posts.parent_id, count(*) AS comment_count").
		Where("posts.parent_id IN ?", guideIDs).Group("posts.parent_id").Find(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("count the comments of %d guides: %w", len(guideIDs), err)
	}
	counts := make(map[uuid.UUID]int, len(groups))
	for _, group := range groups {
		counts[group.ParentID] = group.CommentCount
	}
	return counts, nil
}

func toAPISummary(row guideRow, commentCount int, query searchtext.Query) api.GuideSummary {
	summary := api.GuideSummary{
		ID:           row.ID,
		Type:         row.Type,
		Section:      row.Section,
		City:         row.CityID,
		Author:       row.ToAPIAuthor(),
		Title:        row.Title,
		Excerpt:      textlimit.BuildExcerpt(row.Body, excerptLength),
		UsefulCount:  row.UsefulCount,
		CommentCount: commentCount,
		UpdatedAt:    row.SavedAt,
		Cover:        row.Images.ToAPICover(),
	}
	if highlights := query.FindHighlights(row.Title); len(highlights) > 0 {
		summary.TitleHighlights = new(api.MapItems(highlights, func(highlight searchtext.Range) api.TextRange {
			return api.TextRange{Start: highlight.Start, End: highlight.End}
		}))
	}
	return summary
}
