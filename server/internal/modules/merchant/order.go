package merchant

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/searchtext"
)

// Order is the order of a merchant list.
type Order struct {
	Sort api.MerchantSort
	// RecommendedFirst applies to the nearest sort.
	RecommendedFirst bool
}

// listBuilder chooses the queries of one merchant list.
type listBuilder struct {
	order    Order
	filter   Filter
	taxonomy taxonomy
}

// buildSegments orders those merchants of candidates that match the filter's Query and RadiusKm.
func (b listBuilder) buildSegments(candidates *gorm.DB) []cursor.Segment[summaryRow] {
	switch {
	case b.order.Sort == api.MerchantSortNearest:
		return b.orderByDistance(candidates)
	case b.filter.RadiusKm > 0:
		return slices.Concat(b.orderWithoutDistance(b.filter.matchRadius(candidates)), b.orderWithoutDistance(geo.Unlocated(candidates)))
	default:
		return b.orderWithoutDistance(candidates)
	}
}

func (b listBuilder) orderWithoutDistance(candidates *gorm.DB) []cursor.Segment[summaryRow] {
	switch {
	case b.order.Sort == api.MerchantSortNewest:
		return []cursor.Segment[summaryRow]{orderByJoinTime(b.filter.Query.Match(tableName)(candidates))}
	case b.filter.Query.IsBlank():
		return []cursor.Segment[summaryRow]{orderByPriority(b.filter.reusePlan(candidates))}
	default:
		return b.orderByRelevance(candidates.Session(&gorm.Session{}))
	}
}

func (b listBuilder) orderByDistance(candidates *gorm.DB) []cursor.Segment[summaryRow] {
	query := b.filter.Query
	order := geo.DistanceOrder[summaryRow]{
		Origin:           *b.filter.Origin,
		RadiusKm:         b.filter.RadiusKm,
		GetID:            summaryRow.getID,
		HasCoveringIndex: query.IsBlank() && (b.filter.CategoryID != "" || len(b.filter.AreaIDs) > 0),
	}
	matches := query.Match(tableName)(candidates).Select(summaryColumns).Session(&gorm.Session{})

	var segments []cursor.Segment[summaryRow]
	if b.order.RecommendedFirst {
		const isPromoted = "(recommended AND position IS NOT NULL)"
		segments = order.SortRows(b.filter.reusePlan(matches.Where(isPromoted)))
		matches = matches.Where("NOT " + isPromoted)
	}
	// A name or one category has few enough matches to sort. For a broad query, a custom plan decides.
	isBroad := b.taxonomy.isBroad(query)
	if !isBroad {
		matches = b.filter.reusePlan(matches)
	}
	isRegional := len(b.filter.AreaIDs) > 0 || b.filter.Bounds != nil || query.HasLabel(areaLabelPrefix)
	if (isBroad || query.IsBlank()) && !isRegional {
		return append(segments, order.ScanIndex(matches)...)
	}
	return append(segments, order.SortRows(matches)...)
}

// orderByRelevance ranks the merchants whose own text matches. Those that match only by their category or
// district follow in the default order: for 金边 they are the whole city.
func (b listBuilder) orderByRelevance(candidates *gorm.DB) []cursor.Segment[summaryRow] {
	ownText, labelsOnly := b.filter.Query.SplitByLabels()
	segments := []cursor.Segment[summaryRow]{orderByRank(b.filter.reusePlan(ownText.Match(tableName)(candidates)), b.filter.Query)}
	if labelsOnly.IsBlank() {
		return segments
	}
	return append(segments, orderByPriority(b.matchLabels(candidates, labelsOnly)))
}

// matchLabels selects the matches of labelsOnly. Unless it names a place, they are nearly all the merchants of some
// categories, and an index lists each of those in the default order.
func (b listBuilder) matchLabels(candidates *gorm.DB, labelsOnly searchtext.Query) *gorm.DB {
	if hasLocationLabel(labelsOnly) {
		return labelsOnly.Match(tableName)(candidates)
	}
	inCategories := b.taxonomy.matchCategories(candidates, b.taxonomy.listMatchingCategories(b.filter.Query)...)
	return b.filter.reusePlan(labelsOnly.MatchWithoutIndex(tableName)(inCategories))
}

func orderByPriority(matches *gorm.DB) cursor.Segment[summaryRow] {
	return cursor.Descending(matches.Select(summaryColumns+", priority"),
		cursor.NewKey("priority", func(row summaryRow) int { return row.Priority }),
		cursor.NewKey("id", summaryRow.getID))
}

func orderByJoinTime(matches *gorm.DB) cursor.Segment[summaryRow] {
	return cursor.Descending(matches.Select(summaryColumns+", joined_at"),
		cursor.NewKey("joined_at", func(row summaryRow) time.Time { return row.JoinedAt }),
		cursor.NewKey("id", summaryRow.getID))
}

func orderByRank(matches *gorm.DB, query searchtext.Query) cursor.Segment[summaryRow] {
	// priority is under 100, so it only breaks ties.
	ranked := matches.Select(summaryColumns+", 100 * ? - priority AS rank", query.BuildRank(tableName, "octet_length(name)"))
	return cursor.Ascending(matches.Session(&gorm.Session{NewDB: true}).Table("(?) AS ranked", ranked),
		cursor.NewKey("rank", func(row summaryRow) int { return row.Rank }),
		cursor.NewKey("id", summaryRow.getID))
}
