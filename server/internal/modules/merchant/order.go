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

// buildSegments orders those merchants of candidates that match the filter's Query and RadiusKm.
func (o Order) buildSegments(candidates *gorm.DB, filter Filter) []cursor.Segment[summaryRow] {
	matches := filter.Query.Match(tableName)(candidates)
	switch {
	case o.Sort == api.MerchantSortNearest:
		return o.orderByDistance(matches.Select(summaryColumns).Session(&gorm.Session{}), filter)
	case filter.RadiusKm > 0:
		inRadius := filter.matchRadius(candidates).Session(&gorm.Session{})
		unlocated := geo.Unlocated(candidates).Session(&gorm.Session{})
		filter.RadiusKm = 0
		return slices.Concat(o.buildSegments(inRadius, filter), o.buildSegments(unlocated, filter))
	case o.Sort == api.MerchantSortNewest:
		return []cursor.Segment[summaryRow]{orderByJoinTime(matches)}
	case filter.Query.IsBlank():
		return []cursor.Segment[summaryRow]{orderByPriority(matches)}
	default:
		return orderByRelevance(candidates, filter.Query)
	}
}

func (o Order) orderByDistance(matches *gorm.DB, filter Filter) []cursor.Segment[summaryRow] {
	groups := []*gorm.DB{matches}
	if o.RecommendedFirst {
		groups = []*gorm.DB{matchRecommended(matches, true), matchRecommended(matches, false)}
	}
	order := geo.DistanceOrder[summaryRow]{
		Origin:     *filter.Origin,
		RadiusKm:   filter.RadiusKm,
		GetID:      summaryRow.getID,
		IsRegional: len(filter.AreaIDs) > 0 || filter.Bounds != nil || filter.Query.HasLabel(areaLabelPrefix),
	}
	return append(api.MapItems(groups, order.NewLocatedSegment), order.NewUnlocatedSegment(matches))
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

// orderByRelevance ranks the merchants whose own text matches. Those that match only by their category or
// district follow in the default order: for 金边 they are the whole city.
func orderByRelevance(candidates *gorm.DB, query searchtext.Query) []cursor.Segment[summaryRow] {
	ownText, labelsOnly := query.SplitByLabels()
	// priority is under 100, so it only breaks ties.
	ranked := candidates.Scopes(ownText.Match(tableName)).
		Select(summaryColumns+", 100 * ? - priority AS rank", query.BuildRank(tableName, "octet_length(name)"))
	segments := []cursor.Segment[summaryRow]{
		cursor.Ascending(candidates.Session(&gorm.Session{NewDB: true}).Table("(?) AS ranked", ranked),
			cursor.NewKey("rank", func(row summaryRow) int { return row.Rank }),
			cursor.NewKey("id", summaryRow.getID)),
	}
	if labelsOnly.IsBlank() {
		return segments
	}
	return append(segments, orderByPriority(candidates.Scopes(labelsOnly.Match(tableName))))
}
