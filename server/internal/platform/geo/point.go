// Package geo sorts, filters and clusters rows by their position.
//
// A located table has nullable lat and lng columns and a GiST-indexed column
// `position cube GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED`.
// The straight-line distance between unit vectors orders rows exactly as the haversine distance does.
package geo

import (
	"fmt"
	"math"
	"strconv"
	"strings"

	"jianlin/server/api"
	"jianlin/server/internal/platform/apierror"
)

const (
	earthRadiusKm    = 6371.0088
	radiansPerDegree = math.Pi / 180
)

// Point is a WGS-84 position. It converts to and from api.Coordinates.
type Point struct {
	Lat float64
	Lng float64
}

// Bounds is a rectangle of latitudes and longitudes.
type Bounds struct {
	South float64
	West  float64
	North float64
	East  float64
}

// Location is embedded in the model of a located table. Both fields are nil when the position is unknown.
type Location struct {
	Lat *float64
	Lng *float64
}

// NewLocation converts optional API coordinates.
func NewLocation(coordinates *api.Coordinates) Location {
	if coordinates == nil {
		return Location{}
	}
	return Location{Lat: &coordinates.Lat, Lng: &coordinates.Lng}
}

// ToCoordinates returns nil when the position is unknown.
func (l Location) ToCoordinates() *api.Coordinates {
	if l.Lat == nil || l.Lng == nil {
		return nil
	}
	return &api.Coordinates{Lat: *l.Lat, Lng: *l.Lng}
}

// ParsePoint parses the X-User-Location header, `lat,lng`. It returns nil for an absent header.
// The error never repeats the position.
func ParsePoint(header *string) (*Point, error) {
	if header == nil {
		return nil, nil
	}
	var point Point
	if !parseNumbers(*header, &point.Lat, &point.Lng) || math.Abs(point.Lat) > 90 || math.Abs(point.Lng) > 180 {
		return nil, newInvalidParameterError("X-User-Location", "must be lat,lng within ±90 and ±180 degrees")
	}
	return &point, nil
}

// ParseBounds parses the bounds parameter, `south,west,north,east`. It returns nil for an absent parameter.
// A map that is zoomed far out reports edges beyond ±90 and ±180 degrees, so those are accepted.
func ParseBounds(parameter *string) (*Bounds, error) {
	if parameter == nil {
		return nil, nil
	}
	var bounds Bounds
	isNumeric := parseNumbers(*parameter, &bounds.South, &bounds.West, &bounds.North, &bounds.East)
	if !isNumeric || bounds.South > bounds.North || bounds.West > bounds.East {
		return nil, newInvalidParameterError("bounds", "must be south,west,north,east with south <= north and west <= east")
	}
	return &bounds, nil
}

func parseNumbers(text string, targets ...*float64) bool {
	parts := strings.Split(text, ",")
	if len(parts) != len(targets) {
		return false
	}
	for index, part := range parts {
		number, err := strconv.ParseFloat(strings.TrimSpace(part), 64)
		if err != nil || math.IsNaN(number) || math.IsInf(number, 0) {
			return false
		}
		*targets[index] = number
	}
	return true
}

// formatCube returns the point's unit vector as a cube literal, as the SQL function to_unit_vector computes it.
func (p Point) formatCube() string {
	lat, lng := p.Lat*radiansPerDegree, p.Lng*radiansPerDegree
	return fmt.Sprintf("(%g,%g,%g)", math.Cos(lat)*math.Cos(lng), math.Cos(lat)*math.Sin(lng), math.Sin(lat))
}

// toChordLength converts a distance along the surface to the distance between two unit vectors.
func toChordLength(distanceKm int) float64 {
	return 2 * math.Sin(float64(distanceKm)/earthRadiusKm/2)
}

func newInvalidParameterError(parameter, requirement string) error {
	return apierror.InvalidRequest(parameter+" "+requirement, []apierror.Violation{{Field: parameter, Rule: "format"}})
}
