package merchant

import (
	"context"
	"maps"
	"slices"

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

func namesPlace(query searchtext.Query) bool {
	return len(query.ListLabels(cityLabelPrefix))+len(query.ListLabels(areaLabelPrefix)) > 0
}

// namesIndustry reports whether the query names a category that has subcategories.
func (t taxonomy) namesIndustry(query searchtext.Query) bool {
	return slices.ContainsFunc(query.ListLabels(categoryLabelPrefix), func(id string) bool { return len(t.childIDsByCategory[id]) > 0 })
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
