package geo

import (
	"cmp"
	"fmt"
	"math"
	"slices"

	"gorm.io/gorm"

	"jianlin/server/api"
)

const (
	// A cell is wider than a 44-point pin on a phone in portrait, and the viewport touches at most 7 × 11 cells.
	maxColumnCount = 6
	maxRowCount    = 10
	// pinWidthInCells is a pin's 44 points over the 65 points of the narrowest cell.
	pinWidthInCells = 0.68
	// minCellDegrees is about one metre.
	minCellDegrees = 1e-5
)

// Markers are the rows that have no close neighbour, and the clusters of the others.
type Markers[Row any] struct {
	Rows     []Row
	Clusters []api.Cluster
}

type gridCell struct {
	Point
	Bounds
	RowCount int
}

const boundsColumns = "min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east"

// LoadMarkers groups the located rows of query that lie inside viewport. A nil viewport is the extent of all of them.
func LoadMarkers[Row any](query *gorm.DB, viewport *Bounds) (Markers[Row], error) {
	query = query.Session(&gorm.Session{}).Where("lat IS NOT NULL").Session(&gorm.Session{})
	if viewport == nil {
		viewport = &Bounds{}
		if err := query.Select(boundsColumns).Scan(viewport).Error; err != nil {
			return Markers[Row]{}, fmt.Errorf("load marker extent: %w", err)
		}
	}

	cellDegrees := chooseCellDegrees(*viewport)
	var cells []gridCell
	err := query.Scopes(WithinBounds(viewport)).
		Select("count(*) AS row_count, sum(lat) / count(*) AS lat, sum(lng) / count(*) AS lng, " + boundsColumns).
		Group(fmt.Sprintf("(lat / %[1]g::float8)::int, (lng / %[1]g::float8)::int", cellDegrees)).
		Scan(&cells).Error
	if err != nil {
		return Markers[Row]{}, fmt.Errorf("load marker cells: %w", err)
	}

	markers := Markers[Row]{Rows: []Row{}, Clusters: []api.Cluster{}}
	var pinPositions [][]any
	for _, cell := range mergeOverlappingCells(cells, cellDegrees*pinWidthInCells) {
		if cell.RowCount == 1 {
			pinPositions = append(pinPositions, []any{cell.Lat, cell.Lng})
			continue
		}
		markers.Clusters = append(markers.Clusters, api.Cluster{
			Location: api.Coordinates(cell.Point),
			Count:    cell.RowCount,
			Bounds:   api.Bounds{South: cell.South, West: cell.West, North: cell.North, East: cell.East},
		})
	}
	if len(pinPositions) > 0 {
		if err := query.Where("(lat, lng) IN ?", pinPositions).Find(&markers.Rows).Error; err != nil {
			return Markers[Row]{}, fmt.Errorf("load pins: %w", err)
		}
	}
	return markers, nil
}

// mergeOverlappingCells adds each cell to a fuller one whose centre is within minSpacingDegrees, which happens when
// rows crowd both sides of a grid line.
func mergeOverlappingCells(cells []gridCell, minSpacingDegrees float64) []gridCell {
	slices.SortFunc(cells, func(first, second gridCell) int {
		return cmp.Or(second.RowCount-first.RowCount, cmp.Compare(first.Lat, second.Lat))
	})
	var merged []gridCell
	for _, cell := range cells {
		index := slices.IndexFunc(merged, func(other gridCell) bool {
			return math.Hypot(other.Lat-cell.Lat, other.Lng-cell.Lng) < minSpacingDegrees
		})
		if index < 0 {
			merged = append(merged, cell)
			continue
		}
		target := &merged[index]
		target.RowCount += cell.RowCount
		target.Bounds = Bounds{
			South: min(target.South, cell.South), West: min(target.West, cell.West),
			North: max(target.North, cell.North), East: max(target.East, cell.East),
		}
	}
	return merged
}

// chooseCellDegrees rounds up to a fixed series of sizes, and the grid is anchored at (0, 0), so clusters stay in
// place while the map pans.
func chooseCellDegrees(viewport Bounds) float64 {
	requiredDegrees := max((viewport.East-viewport.West)/maxColumnCount, (viewport.North-viewport.South)/maxRowCount)
	cellDegrees := minCellDegrees
	for cellDegrees < requiredDegrees {
		cellDegrees *= math.Sqrt2
	}
	return cellDegrees
}
