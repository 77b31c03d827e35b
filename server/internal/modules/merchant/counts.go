package merchant

import (
	"fmt"

	"gorm.io/gorm"

	"jianlin/server/internal/platform/geo"
)

// areaCount is a part of one area's count. The parts of an area add up.
type areaCount struct {
	AreaID    string
	Total     int
	Unlocated int
}

// countByArea counts the few unlocated merchants separately, so that the main count can read only an index.
func countByArea(candidates *gorm.DB, filter Filter) ([]areaCount, error) {
	matches := filter.Query.Match(tableName)(candidates).Group("area_id").Session(&gorm.Session{})
	unlocatedColumns := "area_id, 0, count(*)"
	if filter.RadiusKm > 0 {
		// The radius excludes them from the main count, but the list still shows them.
		unlocatedColumns = "area_id, count(*), count(*)"
	}

	var areas []areaCount
	err := candidates.Session(&gorm.Session{NewDB: true}).Raw("? UNION ALL ?",
		filter.matchRadius(matches).Select("area_id, count(*) AS total, 0 AS unlocated"),
		geo.Unlocated(matches).Select(unlocatedColumns),
	).Scan(&areas).Error
	if err != nil {
		return nil, fmt.Errorf("count merchants by area: %w", err)
	}
	return areas, nil
}
