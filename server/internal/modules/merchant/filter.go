package merchant

import (
	"time"

	"gorm.io/gorm"

	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/hours"
	"jianlin/server/internal/platform/searchtext"
)

// Filter selects active merchants. A zero field does not filter.
type Filter struct {
	Query       searchtext.Query
	CityID      string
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
		query = query.Where("city_id = ?", f.CityID)
	}
	if f.CategoryID != "" {
		query = query.Where("category_id IN ?", taxonomy.listCategoryTree(f.CategoryID))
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
		query = matchRecommended(query, *f.Recommended)
	}
	return query.Session(&gorm.Session{})
}

func (f Filter) matchRadius(db *gorm.DB) *gorm.DB {
	if f.RadiusKm == 0 {
		return db
	}
	return geo.WithinRadius(*f.Origin, f.RadiusKm)(db)
}

func matchRecommended(db *gorm.DB, isRecommended bool) *gorm.DB {
	return db.Where("recommended = ?", isRecommended)
}
