package catalog

import (
	"slices"
	"strings"

	"jianlin/server/api"
	"jianlin/server/internal/platform/searchtext"
)

// AreaIndex finds cities and areas by id, name or alias, whatever their case, width, spacing or Chinese script.
type AreaIndex struct {
	cities map[string]City
	areas  map[areaKey]Area
}

type areaKey struct{ cityID, name string }

// NewAreaIndex indexes the cities that have areas, as ListCities returns them.
func NewAreaIndex(cities []City) AreaIndex {
	index := AreaIndex{cities: map[string]City{}, areas: map[areaKey]Area{}}
	for _, city := range cities {
		if len(city.Areas) == 0 {
			continue
		}
		for _, name := range foldNames(city.Aliases, city.ID, city.Name, city.Name+"市", city.EnglishName, api.GetValue(city.KhmerName)) {
			index.cities[name] = city
		}
		for _, area := range city.Areas {
			area.City = &city
			for _, name := range foldNames(area.Aliases, area.ID, area.Name, area.EnglishName, api.GetValue(area.KhmerName)) {
				index.areas[areaKey{city.ID, name}] = area
			}
		}
	}
	return index
}

// FindCity returns the city with the name.
func (i AreaIndex) FindCity(name string) (City, bool) {
	city, exists := i.cities[FoldName(name)]
	return city, exists
}

// FindArea returns the area of cityID with the name.
func (i AreaIndex) FindArea(cityID, name string) (Area, bool) {
	area, exists := i.areas[areaKey{cityID, FoldName(name)}]
	return area, exists
}

func foldNames(aliases []string, names ...string) []string {
	folded := api.MapItems(slices.Concat(aliases, names), FoldName)
	return slices.DeleteFunc(folded, func(name string) bool { return name == "" })
}

// FoldName makes a name independent of case, width, spacing, punctuation and Chinese script.
func FoldName(name string) string {
	return strings.ReplaceAll(searchtext.Normalize(name), " ", "")
}
