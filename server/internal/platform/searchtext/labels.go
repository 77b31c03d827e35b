package searchtext

import (
	"slices"
	"strings"
)

// labelPrefix starts the lexeme of a label. It is a separator, so no typed text produces such a lexeme.
const labelPrefix = "_"

// Labels are categories and districts, whose many names are shared by thousands of rows. A row indexes only the
// ids of its labels, and a query that contains one of the names is expanded to that id.
type Labels struct {
	// entries are sorted by lexeme.
	entries []labelEntry
}

type labelEntry struct {
	lexeme  string
	labelID string
}

// NewLabels takes the names of each label by its id, which is a slug.
func NewLabels(namesByID map[string][]string) Labels {
	var entries []labelEntry
	for labelID, names := range namesByID {
		lexemes := lexemeSet{}
		for _, name := range names {
			lexemes.addLexemes(joinRuns(splitRuns(name)))
		}
		for _, run := range splitAllRuns(names) {
			lexemes.addKeyword(run)
		}
		for lexeme := range lexemes {
			entries = append(entries, labelEntry{lexeme: lexeme, labelID: labelID})
		}
	}
	slices.SortFunc(entries, func(first, second labelEntry) int { return first.compareLexeme(second.lexeme) })
	return Labels{entries: entries}
}

// FindCompletions returns the ids of the labels that have a name containing the query, which may be partly typed.
func (l Labels) FindCompletions(query Query) []string {
	if len(query.runs) == 0 {
		return nil
	}
	return l.findIDs(joinRuns(query.runs) + prefixSuffix)
}

// WithLabels returns a query in which each part also matches the rows that carry a label of that name.
func (q Query) WithLabels(labels Labels) Query {
	operands := strings.Fields(q.all)
	for index, operand := range operands {
		alternatives := []string{operand}
		for _, labelID := range labels.findIDs(operand) {
			alternatives = append(alternatives, labelPrefix+labelID)
		}
		operands[index] = joinAny(alternatives...)
	}
	q.expanded = strings.Join(operands, " ")
	return q
}

// findIDs returns the labels that one tsquery operand matches.
func (l Labels) findIDs(operand string) []string {
	lexeme, isPrefix := strings.CutSuffix(operand, prefixSuffix)
	start, _ := slices.BinarySearchFunc(l.entries, lexeme, labelEntry.compareLexeme)
	var labelIDs []string
	for _, entry := range l.entries[start:] {
		if isMatch := entry.lexeme == lexeme || isPrefix && strings.HasPrefix(entry.lexeme, lexeme); !isMatch {
			break
		}
		labelIDs = append(labelIDs, entry.labelID)
	}
	slices.Sort(labelIDs)
	return slices.Compact(labelIDs)
}

func (e labelEntry) compareLexeme(lexeme string) int {
	return strings.Compare(e.lexeme, lexeme)
}
