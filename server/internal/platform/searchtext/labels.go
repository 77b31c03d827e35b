package searchtext

import (
	"slices"
	"strings"
)

// labelPrefix starts the lexeme of a label. It is a separator, so no typed text produces such a lexeme.
const labelPrefix = "_"

// Label is a category or a place, whose many names are shared by thousands of rows. A row indexes only the ids of
// its labels, and a query that contains one of the names is expanded to that id.
type Label struct {
	// ID is a slug.
	ID    string
	Names []string
	// RequiresFullName keeps a part of a name from matching: 酒吧 must not select the district 酒吧街.
	RequiresFullName bool
}

// Labels finds the labels that a query names.
type Labels struct {
	// entries are sorted by lexeme.
	entries []labelEntry
}

type labelEntry struct {
	lexeme  string
	labelID string
	// requiredText must occur in the query, written without spaces.
	requiredText string
}

// NewLabels indexes the names of labels.
func NewLabels(labels []Label) Labels {
	var entries []labelEntry
	for _, label := range labels {
		for _, name := range label.Names {
			entries = append(entries, label.listEntries(splitRuns(name))...)
		}
	}
	slices.SortFunc(entries, func(first, second labelEntry) int { return first.compareLexeme(second.lexeme) })
	return Labels{entries: entries}
}

func (l Label) listEntries(name []run) []labelEntry {
	lexemes := lexemeSet{joinRuns(name): {}}
	for _, run := range name {
		lexemes.addKeyword(run)
	}
	requiredTexts := []string{""}
	if l.RequiresFullName {
		requiredTexts = []string{joinRuns(name), strings.Join(listSyllables(strings.Split(joinRuns(name), "")), "")}
	}
	var entries []labelEntry
	for _, requiredText := range slices.Compact(requiredTexts) {
		for lexeme := range lexemes {
			entries = append(entries, labelEntry{lexeme: lexeme, labelID: l.ID, requiredText: requiredText})
		}
	}
	return entries
}

// FindCompletions returns the ids of the labels that have a name containing the query, which may be partly typed.
func (l Labels) FindCompletions(query Query) []string {
	if len(query.runs) == 0 {
		return nil
	}
	return l.findIDs(joinRuns(query.runs)+prefixSuffix, joinRuns(query.runs))
}

// WithLabels returns a query in which each part also matches the rows that carry a label of that name.
func (q Query) WithLabels(labels Labels) Query {
	joinedText := strings.Join(listPhrases(q.runs), "")
	operands := strings.Fields(q.all)
	q.labelIDs = nil
	for index, operand := range operands {
		alternatives := []string{operand}
		for _, labelID := range labels.findIDs(operand, joinedText) {
			q.labelIDs = append(q.labelIDs, labelID)
			alternatives = append(alternatives, labelPrefix+labelID)
		}
		operands[index] = joinAny(alternatives...)
	}
	q.expanded = strings.Join(operands, " ")
	return q
}

// IsSatisfiedBy reports whether a row matches through the labels of labelIDs alone, whatever its own text.
func (q Query) IsSatisfiedBy(labelIDs ...string) bool {
	if len(q.labelIDs) == 0 {
		return false
	}
	isSatisfied, _ := evaluateExpression(strings.Fields(q.expanded), func(operand string) bool {
		labelID, isLabel := strings.CutPrefix(operand, labelPrefix)
		return isLabel && slices.Contains(labelIDs, labelID)
	})
	return isSatisfied
}

// CanMatchByLabels reports whether every part of the query names a label.
func (q Query) CanMatchByLabels() bool {
	return q.IsSatisfiedBy(q.labelIDs...)
}

// HasLabel reports whether WithLabels added a label whose id starts with idPrefix.
func (q Query) HasLabel(idPrefix string) bool {
	return slices.ContainsFunc(q.labelIDs, func(labelID string) bool { return strings.HasPrefix(labelID, idPrefix) })
}

// findIDs returns the labels that one tsquery operand of the query joinedText matches.
func (l Labels) findIDs(operand, joinedText string) []string {
	lexeme, isPrefix := strings.CutSuffix(operand, prefixSuffix)
	start, _ := slices.BinarySearchFunc(l.entries, lexeme, labelEntry.compareLexeme)
	var labelIDs []string
	for _, entry := range l.entries[start:] {
		if isMatch := entry.lexeme == lexeme || isPrefix && strings.HasPrefix(entry.lexeme, lexeme); !isMatch {
			break
		}
		if strings.Contains(joinedText, entry.requiredText) {
			labelIDs = append(labelIDs, entry.labelID)
		}
	}
	slices.Sort(labelIDs)
	return slices.Compact(labelIDs)
}

func (e labelEntry) compareLexeme(lexeme string) int {
	return strings.Compare(e.lexeme, lexeme)
}
