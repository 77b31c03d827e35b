package geo

import (
	"cmp"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/internal/platform/cursor"
)

// unlocatedDistance sorts a row without a position last: no two unit vectors are more than 2 apart.
const unlocatedDistance = 3.0

// DistanceOrder lists the located rows within RadiusKm of Origin (0 for any distance), nearest first, and then the
// unlocated rows by id. The columns id and position must be unambiguous in its queries.
type DistanceOrder[Row any] struct {
	Origin   Point
	RadiusKm int
	GetID    func(Row) uuid.UUID
	// HasCoveringIndex says that one index holds id, position and the most selective filter's column. Only the ids
	// are then sorted, which reads the table only for a filter that the index lacks.
	HasCoveringIndex bool
}

type measuredRow[Row any] struct {
	Row      Row `gorm:"embedded"`
	Distance float64
}

// ScanIndex lets PostgreSQL read the position index outward from Origin until a page is full. It suits rows that are
// spread around Origin; when they lie elsewhere, the scan first visits every nearer row.
func (o DistanceOrder[Row]) ScanIndex(query *gorm.DB) []cursor.Segment[Row] {
	query = query.Session(&gorm.Session{})
	distance := gorm.Expr("position <-> ?::cube", o.Origin.formatCube())
	located := o.newSegment(query.Where("position IS NOT NULL"), distance, func(measured *gorm.DB, limit int) *gorm.DB {
		// WITH TIES keeps the KNN index scan; ORDER BY distance, id disables it.
		return measured.Order("distance").Clauses(fetchFirst{limit, "WITH TIES"})
	})
	return []cursor.Segment[Row]{located, cursor.Ascending(Unlocated(query), cursor.NewKey("id", o.GetID))}
}

// SortRows measures every row of query, so its time depends only on their number.
func (o DistanceOrder[Row]) SortRows(query *gorm.DB) []cursor.Segment[Row] {
	distance := gorm.Expr("coalesce(position <-> ?::cube, ?)", o.Origin.formatCube(), unlocatedDistance)
	return []cursor.Segment[Row]{o.newSegment(query, distance, func(measured *gorm.DB, _ int) *gorm.DB { return measured })}
}

// newSegment pages query by distance and id. narrowRows may leave out any row that is not among the nearest limit.
func (o DistanceOrder[Row]) newSegment(query *gorm.DB, distance clause.Expr, narrowRows func(measured *gorm.DB, limit int) *gorm.DB) cursor.Segment[Row] {
	query = query.Session(&gorm.Session{})
	selection := cmp.Or(strings.Join(query.Statement.Selects, ", "), "*") + ", ? AS distance"
	return func(after cursor.Keys, limit int) ([]cursor.Entry[Row], error) {
		remaining := query
		if len(after) > 0 {
			var afterDistance float64
			var afterID uuid.UUID
			if err := after.Decode(&afterDistance, &afterID); err != nil {
				return nil, err
			}
			remaining = query.Where("(?, id) > (?, ?)", distance, afterDistance, afterID)
		}
		if !o.HasCoveringIndex {
			return o.loadEntries(o.takePage(narrowRows(remaining.Select(selection, distance), limit), limit))
		}
		pageIDs := o.takePage(narrowRows(remaining.Select("id, ? AS distance", distance), limit), limit).Select("id")
		return o.loadEntries(query.Select(selection, distance).Where("id = ANY(ARRAY(?))", pageIDs).Order("distance, id"))
	}
}

// takePage applies the radius outside measured, where a short last page would scan the whole index.
func (o DistanceOrder[Row]) takePage(measured *gorm.DB, limit int) *gorm.DB {
	page := measured.Session(&gorm.Session{NewDB: true}).Table("(?) AS measured", measured)
	if o.RadiusKm > 0 {
		page = page.Where("distance <= ? OR distance = ?", toChordLength(o.RadiusKm), unlocatedDistance)
	}
	return page.Order("distance, id").Clauses(fetchFirst{limit, "ONLY"})
}

func (o DistanceOrder[Row]) loadEntries(page *gorm.DB) ([]cursor.Entry[Row], error) {
	var rows []measuredRow[Row]
	if err := page.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load nearest rows: %w", err)
	}
	entries := make([]cursor.Entry[Row], len(rows))
	for index, row := range rows {
		entries[index] = cursor.Entry[Row]{Row: row.Row, Keys: []any{row.Distance, o.GetID(row.Row)}}
	}
	return entries, nil
}

// fetchFirst is a LIMIT clause with rowCount in the SQL text, which a generic plan needs to choose between scanning
// and sorting.
type fetchFirst struct {
	rowCount int
	// option is ONLY, or WITH TIES to add the rows that tie with the last one.
	option string
}

func (fetchFirst) Name() string {
	return "LIMIT"
}

func (f fetchFirst) Build(builder clause.Builder) {
	gorm.Expr(fmt.Sprintf("FETCH FIRST %d ROWS %s", f.rowCount, f.option)).Build(builder)
}

func (f fetchFirst) MergeClause(merged *clause.Clause) {
	merged.Name = ""
	merged.Expression = f
}
