package website

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/searchtext"
)

// Service reads and edits the list of websites.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// listWebsites returns every website in display order.
func (s *Service) listWebsites(ctx context.Context) ([]Website, error) {
	var websites []Website
	err := s.db.WithContext(ctx).Omit("name_tokens", "text_tokens").Order("sort_order, id").Find(&websites).Error
	return websites, err
}

// SearchContent returns the best matches for the main search.
func (s *Service) SearchContent(ctx context.Context, query searchtext.Query, limit int) ([]api.ContentMatch, error) {
	var websites []Website
	err := s.db.WithContext(ctx).Select("id", "title").
		Scopes(query.Match("websites"), query.OrderByRelevance("websites")).Limit(limit).Find(&websites).Error
	return api.MapItems(websites, func(website Website) api.ContentMatch {
		return api.ContentMatch{Type: api.ContentTypeWebsite, ID: website.ID, Title: website.Title}
	}), err
}

// createWebsite adds a website for the staff member in ctx.
func (s *Service) createWebsite(ctx context.Context, input api.WebsiteInput) (Website, error) {
	website, err := buildWebsite(uuid.New(), input)
	if err != nil {
		return Website{}, err
	}
	return website, s.writeWithAudit(ctx, "website.create", &website, func(tx *gorm.DB) *gorm.DB {
		return tx.Create(&website)
	})
}

// updateWebsite replaces a website for the staff member in ctx.
func (s *Service) updateWebsite(ctx context.Context, id uuid.UUID, input api.WebsiteInput) (Website, error) {
	website, err := buildWebsite(id, input)
	if err != nil {
		return Website{}, err
	}
	return website, s.writeWithAudit(ctx, "website.update", &website, func(tx *gorm.DB) *gorm.DB {
		return tx.Where("id = ?", id).Select("*").Updates(&website)
	})
}

// deleteWebsite removes a website for the staff member in ctx.
func (s *Service) deleteWebsite(ctx context.Context, id uuid.UUID) error {
	var website Website
	return s.writeWithAudit(ctx, "website.delete", &website, func(tx *gorm.DB) *gorm.DB {
		return tx.Clauses(clause.Returning{}).Delete(&website, "id = ?", id)
	})
}

// writeWithAudit commits write together with an audit entry that describes website as write leaves it.
func (s *Service) writeWithAudit(ctx context.Context, action string, website *Website, write func(tx *gorm.DB) *gorm.DB) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := write(tx)
		if result.Error != nil {
			return fmt.Errorf("%s: %w", action, result.Error)
		}
		if result.RowsAffected == 0 {
			return apierror.NotFound("website")
		}
		return audit.Record(ctx, tx, audit.Entry{Action: action, TargetID: website.ID.String(), Summary: website.Title + " " + website.URL})
	})
}
