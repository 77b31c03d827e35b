package merchant

import (
	"context"
	"maps"
	"slices"

	"jianlin/server/internal/platform/searchtext"
)

// searchCatalog is the taxonomy with the labels that expand a query. It is read once, because only a release
// changes the catalog.
type searchCatalog struct {
	taxonomy taxonomy
	labels   searchtext.Labels
}

// CompleteCategoryName returns the names of the categories that a partly typed query spells, in display order.
func (s *Service) CompleteCategoryName(ctx context.Context, query searchtext.Query) ([]string, error) {
	catalog, err := s.getSearchCatalog(ctx)
	if err != nil {
		return nil, err
	}
	labelIDs := catalog.labels.FindCompletions(query)
	var names []string
	for _, category := range catalog.taxonomy.categories {
		if slices.Contains(labelIDs, categoryLabelPrefix+category.ID) {
			names = append(names, category.Name)
		}
	}
	return names, nil
}

func (s *Service) getSearchCatalog(ctx context.Context) (*searchCatalog, error) {
	if catalog := s.catalog.Load(); catalog != nil {
		return catalog, nil
	}
	taxonomy, err := loadTaxonomy(ctx, s.db)
	if err != nil {
		return nil, err
	}
	catalog := &searchCatalog{taxonomy: taxonomy, labels: searchtext.NewLabels(slices.Collect(maps.Values(taxonomy.labelsByID)))}
	s.catalog.Store(catalog)
	return catalog, nil
}
