package geo

import (
	"math"

	"gorm.io/gorm"
)

// WithinBounds is a GORM scope for the located rows inside bounds. Nil keeps every row.
func WithinBounds(bounds *Bounds) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if bounds == nil {
			return db
		}
		return db.Where("lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?", bounds.South, bounds.North, bounds.West, bounds.East)
	}
}

// WithinRadius is a GORM scope for the located rows at most radiusKm from origin. It reads only lat and lng,
// so an index on those can answer a count alone, and the enclosing box gives the planner a true row estimate.
func WithinRadius(origin Point, radiusKm int) func(*gorm.DB) *gorm.DB {
	lat, angle := origin.Lat*radiansPerDegree, float64(radiusKm)/earthRadiusKm
	latSpan := angle / radiansPerDegree
	lngSpan := latSpan / math.Cos(min(math.Abs(lat)+angle, math.Pi/2))
	box := Bounds{South: origin.Lat - latSpan, West: origin.Lng - lngSpan, North: origin.Lat + latSpan, East: origin.Lng + lngSpan}
	return func(db *gorm.DB) *gorm.DB {
		// The spherical law of cosines.
		return WithinBounds(&box)(db).Where("sin(radians(lat)) * ? + cos(radians(lat)) * ? * cos(radians(lng - ?)) >= ?",
			math.Sin(lat), math.Cos(lat), origin.Lng, math.Cos(angle))
	}
}

// Unlocated is a GORM scope for the rows whose position is unknown.
func Unlocated(db *gorm.DB) *gorm.DB {
	return db.Where("position IS NULL")
}
