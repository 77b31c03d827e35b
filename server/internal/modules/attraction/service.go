package attraction

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/modules/media"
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

// createAttraction adds an attraction for the staff member in ctx.
func (s *Service) createAttraction(ctx context.Context, input api.AttractionInput) (created Attraction, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		created, err = saveAttraction(ctx, tx, Attraction{ID: uuid.New()}, input, "attraction.create")
		return err
	})
	return created, err
}

// updateAttraction replaces an attraction for the staff member in ctx.
func (s *Service) updateAttraction(ctx context.Context, id uuid.UUID, input api.AttractionInput) (updated Attraction, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var current Attraction
		if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&current, "id = ?", id).Error; err != nil {
			return fmt.Errorf("load attraction %s: %w", id, err)
		}
		updated, err = saveAttraction(ctx, tx, current, input, "attraction.update")
		return err
	})
	return updated, err
}

func saveAttraction(ctx context.Context, tx *gorm.DB, current Attraction, input api.AttractionInput, auditAction string) (Attraction, error) {
	attraction, err := buildAttraction(tx, current.ID, input)
	if err != nil {
		return Attraction{}, err
	}
	attraction.Photos, err = resolvePhotos(tx, identity.MustGetUser(ctx).ID, input.Photos, current.listImages())
	if err != nil {
		return Attraction{}, err
	}
	if err := tx.Save(&attraction).Error; err != nil {
		return Attraction{}, fmt.Errorf("save attraction %s: %w", attraction.ID, err)
	}
	if err := media.PublishImages(tx, attraction.ID, attraction.listImages()); err != nil {
		return Attraction{}, err
	}
	return attraction, audit.Record(ctx, tx, audit.Entry{Action: auditAction, TargetID: attraction.ID.String(), Summary: attraction.Name})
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
