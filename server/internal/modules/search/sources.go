package search

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"jianlin/server/api"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/searchtext"
)

const maxMatchCountPerSource = 5

// hasMatchTemplate selects a table's name if a row matches. With EXISTS or a small limit, PostgreSQL would expect an
// early match and scan the table instead of its index.
const hasMatchTemplate = `SELECT '%[1]s' FROM (SELECT FROM %[1]s WHERE text_tokens @@ ?::tsquery LIMIT 100) AS matches
	HAVING count(*) > 0`

// ContentSource is the searchable content of one module.
type ContentSource struct {
	// Tables have the text_tokens that Search reads.
	Tables []string
	// Search returns the best matches, at most limit, among the content that the caller may see.
	Search func(ctx context.Context, query searchtext.Query, limit int) ([]api.ContentMatch, error)
}

// SearchContent returns the best few matches of each source.
func (s *Service) SearchContent(ctx context.Context, query searchtext.Query) ([]api.ContentMatch, error) {
	sources, err := s.findMatchingSources(ctx, query)
	if err != nil {
		return nil, err
	}
	matches := []api.ContentMatch{}
	for _, source := range sources {
		sourceMatches, err := source.Search(ctx, query, maxMatchCountPerSource)
		if err != nil {
			return nil, err
		}
		matches = append(matches, sourceMatches...)
	}
	return matches, nil
}

// findMatchingSources returns the sources that have a matching row, visible or not. Most searches name a merchant and
// match no source, and then cost only this statement.
func (s *Service) findMatchingSources(ctx context.Context, query searchtext.Query) ([]ContentSource, error) {
	var selections []string
	var arguments []any
	for _, source := range s.sources {
		for _, table := range source.Tables {
			selections = append(selections, fmt.Sprintf(hasMatchTemplate, table))
			arguments = append(arguments, query.FormatMatch())
		}
	}
	var matchingTables []string
	err := database.UseGenericPlan(s.db.WithContext(ctx)).
		Raw(strings.Join(selections, " UNION ALL "), arguments...).Scan(&matchingTables).Error
	if err != nil {
		return nil, fmt.Errorf("find the tables with a match: %w", err)
	}
	return slices.DeleteFunc(slices.Clone(s.sources), func(source ContentSource) bool {
		return !slices.ContainsFunc(source.Tables, func(table string) bool { return slices.Contains(matchingTables, table) })
	}), nil
}
