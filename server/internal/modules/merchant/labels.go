package merchant

import (
	"context"
	"maps"
	"slices"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/platform/searchtext"
)

// searchCatalog is the taxonomy with the labels that expand a query. It is read once, because only a release
// changes the catalog.
type searchCatalog struct {
	taxonomy taxonomy
	labels   searchtext.Labels
}

// FindCategories returns the categories whose names a partly typed query spells, in display order.
func (s *Service) FindCategories(ctx context.Context, query searchtext.Query) ([]catalog.Category, error) {
	loaded, err := s.getSearchCatalog(ctx)
	if err != nil {
		return nil, err
	}
	labelIDs := loaded.labels.FindCompletions(query)
	return slices.DeleteFunc(slices.Clone(loaded.taxonomy.categories), func(category catalog.Category) bool {
		return !slices.Contains(labelIDs, categoryLabelPrefix+category.ID)
	}), nil
}

func hasLocationLabel(query searchtext.Query) bool {
	return query.HasLabel(cityLabelPrefix) || query.HasLabel(areaLabelPrefix)
}

// listMatchingCategories returns the ids of the categories whose every merchant matches query.
func (t taxonomy) listMatchingCategories(query searchtext.Query) []string {
	var categoryIDs []string
	for _, category := range t.categories {
		if query.IsSatisfiedBy(categoryLabelPrefix+category.ID, categoryLabelPrefix+api.GetValue(category.ParentID)) {
			categoryIDs = append(categoryIDs, category.ID)
		}
	}
	return categoryIDs
}

// isBroad reports whether query may match every merchant of a place or of several categories.
func (t taxonomy) isBroad(query searchtext.Query) bool {
	return query.CanMatchByLabels() && (hasLocationLabel(query) || len(t.listMatchingCategories(query)) > 1)
}

func (s *Service) getSearchCatalog(ctx context.Context) (*searchCatalog, error) {
	if loaded := s.catalog.Load(); loaded != nil {
		return loaded, nil
	}
	taxonomy, err := loadTaxonomy(ctx, s.db)
	if err != nil {
		return nil, err
	}
	loaded := &searchCatalog{taxonomy: taxonomy, labels: searchtext.NewLabels(slices.Collect(maps.Values(taxonomy.labelsByID)))}
	s.catalog.Store(loaded)
	return loaded, nil
}
