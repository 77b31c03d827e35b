package guide

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/textlimit"
)

const (
	minBodyLength = 10
	maxBodyLength = 5000
)

// Service submits and reads guides as the request's user.
type Service struct {
	db    *gorm.DB
	posts *post.Service
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, posts *post.Service) *Service {
	return &Service{db: db, posts: posts}
}

// Submit creates or edits the member's experience or question and leaves it pending.
func (s *Service) Submit(ctx context.Context, id uuid.UUID, input api.GuideInput) (post.Post, error) {
	title, err := textlimit.Trim("title", input.Title, minTitleLength, maxTitleLength)
	if err != nil {
		return post.Post{}, err
	}
	body, err := textlimit.Trim("body", input.Body, minBodyLength, maxBodyLength)
	if err != nil {
		return post.Post{}, err
	}
	cityName, err := s.loadCityName(ctx, input.City)
	if err != nil {
		return post.Post{}, err
	}

	return s.posts.Submit(ctx, post.Submission{
		ID:       id,
		Kind:     post.KindGuide,
		Title:    title,
		Subtitle: typeNames[input.Type] + " · " + sectionNames[input.Section],
		Body:     body,
		ImageIDs: api.GetValue(input.ImageIds),
		Fields: []post.Field{
			{Label: "类型", Value: typeNames[input.Type]},
			{Label: "板块", Value: sectionNames[input.Section]},
			{Label: "城市", Value: cityName},
		},
		Detail: &Guide{
			PostID:  id,
			Type:    input.Type,
			Section: input.Section,
			CityID:  input.City,
			Blocks:  []api.GuideBlock{},
			Links:   []api.GuideLink{},
			Tokens:  buildTokens(input.Section, title, body),
		},
	})
}

// getDetail returns a visible guide, or one of the viewer's in any status.
func (s *Service) getDetail(ctx context.Context, id uuid.UUID) (api.Guide, error) {
	row, err := s.loadGuide(ctx, id, s.posts.VisibleOrOwn(ctx), detailColumns)
	if err != nil {
		return api.Guide{}, err
	}
	guide := api.Guide{
		ID:          row.ID,
		State:       s.posts.MapState(row.Post),
		Type:        row.Type,
		Section:     row.Section,
		City:        row.CityID,
		Author:      row.ToAPIAuthor(),
		Title:       row.Title,
		Body:        row.Body,
		Blocks:      row.Blocks,
		Links:       row.Links,
		Images:      s.posts.MapImages(ctx, row.Post),
		UsefulCount: row.UsefulCount,
	}
	if row.Status != post.StatusPublished {
		return guide, nil
	}
	commentCounts, err := s.countComments(ctx, []uuid.UUID{id})
	if err != nil {
		return api.Guide{}, err
	}
	guide.CommentCount = commentCounts[id]
	guide.IsUseful, err = s.hasViewerVoted(ctx, id)
	return guide, err
}

// GetTitle returns the title of a visible guide, or gorm.ErrRecordNotFound.
func (s *Service) GetTitle(ctx context.Context, id uuid.UUID) (string, error) {
	row, err := s.loadGuide(ctx, id, s.posts.VisibleIgnoringParent(ctx), summaryColumns)
	return row.Title, err
}

// SetUsefulVote adds or withdraws the member's vote for a visible guide. Repeating a call changes nothing.
func (s *Service) SetUsefulVote(ctx context.Context, id uuid.UUID, isUseful bool) error {
	voter := identity.MustGetUser(ctx)
	if err := post.CheckAuthor(voter); err != nil {
		return err
	}
	if _, err := s.loadGuide(ctx, id, s.posts.VisibleIgnoringParent(ctx), summaryColumns); err != nil {
		return err
	}
	vote := usefulVote{GuideID: id, UserID: voter.ID}
	if isUseful {
		return s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&vote).Error
	}
	return s.db.WithContext(ctx).Delete(&vote).Error
}

func (s *Service) loadGuide(ctx context.Context, id uuid.UUID, scope post.Scope, columns []string) (guideRow, error) {
	var row guideRow
	guides := database.UseGenericPlan(s.db.WithContext(ctx)).Scopes(post.WithDetail(tableName, columns...), scope)
	if err := guides.Take(&row, "posts.id = ?", id).Error; err != nil {
		return guideRow{}, fmt.Errorf("load guide %s: %w", id, err)
	}
	return row, nil
}

func (s *Service) hasViewerVoted(ctx context.Context, id uuid.UUID) (bool, error) {
	viewer, isSignedIn := identity.GetUser(ctx)
	if !isSignedIn {
		return false, nil
	}
	var voteCount int64
	err := s.db.WithContext(ctx).Model(&usefulVote{}).Where("guide_id = ? AND user_id = ?", id, viewer.ID).Count(&voteCount).Error
	return voteCount > 0, err
}

func (s *Service) loadCityName(ctx context.Context, cityID *api.CityID) (string, error) {
	if cityID == nil {
		return "全国", nil
	}
	city, err := catalog.LoadCity(s.db.WithContext(ctx), *cityID)
	return city.Name, err
}
