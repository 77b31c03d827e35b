// Package search suggests and counts search terms, and searches products and every kind of content.
package search

type pinnedSearchTerm struct {
	Term      string
	SortOrder int
}
