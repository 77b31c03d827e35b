package merchant

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/hours"
	"jianlin/server/internal/platform/searchtext"
)

// Filter selects active merchants. A zero field does not filter.
type Filter struct {
	Query       searchtext.Query
	CityID      api.CityID
	CategoryID  string
	AreaIDs     []string
	OpenAt      time.Time
	JoinedSince time.Time
	Recommended *bool
	Bounds      *geo.Bounds
	// Origin is the user's position, which RadiusKm and the nearest sort require.
	Origin   *geo.Point
	RadiusKm int
}

// matchAttributes applies every field but Query and RadiusKm, whose SQL depends on the order of the result.
func (f Filter) matchAttributes(db *gorm.DB, taxonomy taxonomy) *gorm.DB {
	query := geo.WithinBounds(f.Bounds)(Active(db.Table(tableName)))
	if f.CityID != "" {
		query = query.Where("city_id = ?", database.Literal(f.CityID))
	}
	if f.CategoryID != "" {
		query = taxonomy.matchCategories(query, f.CategoryID)
	}
	if len(f.AreaIDs) > 0 {
		query = query.Where("area_id IN ?", f.AreaIDs)
	}
	if !f.OpenAt.IsZero() {
		// The first condition selects the partial index, which omits the many merchants without hours.
		query = query.Where("NOT isempty(open_minutes) AND open_minutes @> ?::int", hours.GetMinuteOfWeek(f.OpenAt))
	}
	if !f.JoinedSince.IsZero() {
		query = query.Where("joined_at >= ?", f.JoinedSince)
	}
	if f.Recommended != nil {
		query = query.Where("recommended = ?", *f.Recommended)
	}
	return query.Session(&gorm.Session{})
}

func (f Filter) matchRadius(db *gorm.DB) *gorm.DB {
	if f.RadiusKm == 0 {
		return db
	}
	return geo.WithinRadius(*f.Origin, f.RadiusKm)(db)
}

// matchCategories keeps the merchants of the categories and of their subcategories. An unknown id matches nothing.
func (t taxonomy) matchCategories(query *gorm.DB, categoryIDs ...string) *gorm.DB {
	var treeIDs []database.Literal
	for _, category := range t.categories {
		if slices.Contains(categoryIDs, category.ID) || slices.Contains(categoryIDs, api.GetValue(category.ParentID)) {
			treeIDs = append(treeIDs, database.Literal(category.ID))
		}
	}
	return query.Where("category_id IN ?", treeIDs)
}

// reusePlan gives query a generic plan, unless the filter has a parameter whose value decides the best index.
// The city and the categories are literals, and the caller must make sure that Query does not decide it.
func (f Filter) reusePlan(query *gorm.DB) *gorm.DB {
	if len(f.AreaIDs) > 0 || f.Bounds != nil || f.RadiusKm > 0 || !f.OpenAt.IsZero() || !f.JoinedSince.IsZero() || f.Recommended != nil {
		return query
	}
	return database.UseGenericPlan(query)
}
