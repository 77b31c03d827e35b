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
	"jianlin/server/internal/platform/contentversion"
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

// saveWebsite creates or replaces a website for the staff member in ctx.
func (s *Service) saveWebsite(ctx context.Context, id uuid.UUID, input api.WebsiteInput, baseVersion *string) (Website, error) {
	website, err := buildWebsite(id, input)
	if err != nil {
		return Website{}, err
	}
	return website, s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, storedVersion, err := contentversion.LockRecord(tx, id, computeVersion)
		if err != nil {
			return err
		}
		if isRetry, err := contentversion.CheckSave(baseVersion, storedVersion, computeVersion(website)); isRetry || err != nil {
			return err
		}
		if err := tx.Save(&website).Error; err != nil {
			return fmt.Errorf("save website %s: %w", id, err)
		}
		return recordAuditEntry(ctx, tx, contentversion.BuildSaveAction("website", storedVersion), website)
	})
}

// deleteWebsite removes a website for the staff member in ctx.
func (s *Service) deleteWebsite(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var website Website
		result := tx.Clauses(clause.Returning{}).Delete(&website, "id = ?", id)
		if result.Error != nil {
			return fmt.Errorf("delete website %s: %w", id, result.Error)
		}
		if result.RowsAffected == 0 {
			return apierror.NotFound("website")
		}
		return recordAuditEntry(ctx, tx, "website.delete", website)
	})
}

func recordAuditEntry(ctx context.Context, tx *gorm.DB, action string, website Website) error {
	return audit.Record(ctx, tx, audit.Entry{Action: action, TargetID: website.ID.String(), Summary: website.Title + " " + website.URL})
}
