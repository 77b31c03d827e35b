package attraction

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/platform/contentversion"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/identity"
	"jianlin/server/internal/platform/searchtext"
)

// Service reads and edits attractions.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Filter selects attractions. The zero value selects the visible ones of every city.
type Filter struct {
	City           api.CityID
	Query          searchtext.Query
	IncludesHidden bool
}

// listAttractions returns one page in the editors' order. With a query, name matches come before the others.
func (s *Service) listAttractions(ctx context.Context, filter Filter, request cursor.Request) (cursor.Page[Attraction], error) {
	if filter.Query.IsBlank() {
		return cursor.Fetch(request, orderForDisplay(s.queryAttractions(ctx, filter)))
	}
	return cursor.Fetch(request,
		orderForDisplay(s.queryAttractions(ctx, filter).Scopes(filter.Query.MatchName(tableName))),
		orderForDisplay(s.queryAttractions(ctx, filter).Scopes(filter.Query.MatchOutsideName(tableName))),
	)
}

// SearchContent returns the best matches for the main search.
func (s *Service) SearchContent(ctx context.Context, query searchtext.Query, limit int) ([]api.ContentMatch, error) {
	page, err := s.listAttractions(ctx, Filter{Query: query}, cursor.Request{Limit: &limit})
	return api.MapItems(page.Rows, func(attraction Attraction) api.ContentMatch {
		return api.ContentMatch{Type: api.ContentTypeAttraction, ID: attraction.ID, Title: attraction.Name}
	}), err
}

// listCityAttractions returns every visible attraction of city.
func (s *Service) listCityAttractions(ctx context.Context, city api.CityID) ([]Attraction, error) {
	var attractions []Attraction
	err := s.queryAttractions(ctx, Filter{City: city}).Order("sort_order, id").Find(&attractions).Error
	return attractions, err
}

// getAttraction returns a visible attraction.
func (s *Service) getAttraction(ctx context.Context, id uuid.UUID) (Attraction, error) {
	var attraction Attraction
	err := s.queryAttractions(ctx, Filter{}).Take(&attraction, "id = ?", id).Error
	return attraction, err
}

// saveAttraction creates or replaces an attraction for the staff member in ctx.
func (s *Service) saveAttraction(ctx context.Context, id uuid.UUID, input api.AttractionInput, baseVersion *string) (Attraction, error) {
	attraction, err := buildAttraction(s.db.WithContext(ctx), id, input)
	if err != nil {
		return Attraction{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		stored, storedVersion, err := contentversion.LockRecord(tx, id, computeVersion)
		if err != nil {
			return err
		}
		attraction.Photos, err = resolvePhotos(tx, identity.MustGetUser(ctx).ID, input.Photos, stored.listImages())
		if err != nil {
			// A stale form can name a photo that has been removed since, so the conflict takes precedence.
			return cmp.Or(contentversion.CheckBase(baseVersion, storedVersion), err)
		}
		if isRetry, err := contentversion.CheckSave(baseVersion, storedVersion, computeVersion(attraction)); isRetry || err != nil {
			return err
		}
		return writeWithAudit(ctx, tx, attraction, contentversion.BuildSaveAction("attraction", storedVersion))
	})
	return attraction, err
}

func writeWithAudit(ctx context.Context, tx *gorm.DB, attraction Attraction, action string) error {
	if err := tx.Save(&attraction).Error; err != nil {
		return fmt.Errorf("save attraction %s: %w", attraction.ID, err)
	}
	if err := media.PublishImages(tx, attraction.ID, attraction.listImages()); err != nil {
		return err
	}
	return audit.Record(ctx, tx, audit.Entry{Action: action, TargetID: attraction.ID.String(), Summary: attraction.Name})
}

func (s *Service) queryAttractions(ctx context.Context, filter Filter) *gorm.DB {
	query := s.db.WithContext(ctx).Model(&Attraction{}).Omit("name_tokens", "text_tokens")
	if filter.City != "" {
		query = query.Where("city_id = ?", filter.City)
	}
	if !filter.IncludesHidden {
		query = query.Where("NOT is_hidden")
	}
	return query
}

func orderForDisplay(query *gorm.DB) cursor.Segment[Attraction] {
	return cursor.Ascending(query,
		cursor.NewKey("sort_order", func(attraction Attraction) int { return attraction.SortOrder }),
		cursor.NewKey("id", func(attraction Attraction) uuid.UUID { return attraction.ID }),
	)
}
