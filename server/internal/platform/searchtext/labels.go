package searchtext

import (
	"maps"
	"slices"
	"strings"
)

// labelPrefix starts the lexeme of a label. It is a separator, so no typed text produces such a lexeme.
const labelPrefix = "_"

// Label is a category or a district, whose many names are shared by thousands of rows. A row indexes only the
// label's id, and a query that contains one of the names is expanded to that id.
type Label struct {
	id      string
	lexemes []string
}

// NewLabel returns the label that documents list as id, a slug.
func NewLabel(id string, names ...string) Label {
	lexemes := lexemeSet{}
	for _, run := range splitAllRuns(names) {
		lexemes.addKeyword(run)
	}
	for _, name := range names {
		lexemes.addLexemes(joinPhrases(splitRuns(name)))
	}
	return Label{id: id, lexemes: slices.Sorted(maps.Keys(lexemes))}
}

// Completes reports whether the query, which may be partly typed, spells a part of one of the label's names.
func (l Label) Completes(query Query) bool {
	return len(query.runs) > 0 && l.matchesOperand(joinPhrases(query.runs)+prefixSuffix)
}

// WithLabels returns a query in which each part also matches the rows that carry a label of that name.
func (q Query) WithLabels(labels []Label) Query {
	operands := strings.Fields(q.all)
	for index, operand := range operands {
		alternatives := []string{operand}
		for _, label := range labels {
			if label.matchesOperand(operand) {
				alternatives = append(alternatives, labelPrefix+label.id)
			}
		}
		operands[index] = joinAny(alternatives...)
	}
	q.expanded = strings.Join(operands, " ")
	return q
}

func (l Label) matchesOperand(operand string) bool {
	lexeme, isPrefix := strings.CutSuffix(operand, prefixSuffix)
	index, isFound := slices.BinarySearch(l.lexemes, lexeme)
	return isFound || isPrefix && index < len(l.lexemes) && strings.HasPrefix(l.lexemes[index], lexeme)
}

func joinPhrases(runs []run) string {
	return strings.Join(listPhrases(runs), "")
}
