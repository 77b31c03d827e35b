package searchtext

import (
	"maps"
	"slices"
	"strings"
	"unicode"
)

const (
	// maxJoinedUnitCount bounds the units of one lexeme, which keeps it under PostgreSQL's 2 KB.
	maxJoinedUnitCount = 12
	maxPinyinNgramSize = 4
	// minInitialCount keeps the initials of name fragments from matching every two-letter query.
	minInitialCount = 3
	// These prefixes mark the lexemes that only ranking reads: a complete name, and each run from its start.
	completeNamePrefix = "="
	runStartPrefix     = "^"
)

// Document is the searchable text of one row. Blank entries are ignored.
type Document struct {
	// Names rank first. They also match by pinyin, by initials, and with or without spaces.
	Names []string
	// Keywords are short phrases, such as services or an area's names. They also match by pinyin.
	Keywords []string
	// Body is prose, which matches only as written.
	Body []string
	// LabelIDs name the row's labels; see Label.
	LabelIDs []string
}

// Tokens is embedded in the model of a searchable table. Both columns are tsvectors:
// text_tokens has a GIN index and selects the matches, and name_tokens ranks them.
type Tokens struct {
	NameTokens string
	TextTokens string
}

// NewTokens indexes a document. TextTokens covers all of it, the names included.
func NewTokens(document Document) Tokens {
	lexemes, rankingLexemes := lexemeSet{}, lexemeSet{}
	for _, name := range document.Names {
		for _, spelling := range slices.Compact([]string{name, separateCompounds(name)}) {
			if runs := splitRuns(spelling); len(runs) > 0 {
				lexemes.addName(runs)
				rankingLexemes.addRankingMarks(runs)
			}
		}
	}
	nameTokens := lexemes.formatVector() + " " + rankingLexemes.formatVector()

	for _, run := range splitAllRuns(document.Keywords) {
		lexemes.addKeyword(run)
	}
	for _, run := range splitAllRuns(document.Body) {
		lexemes.addUnits(run)
	}
	for _, labelID := range document.LabelIDs {
		lexemes.addLexemes(labelPrefix + labelID)
	}
	return Tokens{NameTokens: nameTokens, TextTokens: lexemes.formatVector()}
}

func splitAllRuns(texts []string) []run {
	var runs []run
	for _, text := range texts {
		runs = append(runs, splitRuns(text)...)
	}
	return runs
}

// separateCompounds splits words such as CityGym, EBuy25 and Mary's into their parts.
func separateCompounds(name string) string {
	var separated strings.Builder
	var previous rune
	for _, character := range name {
		if unicode.IsLower(previous) && unicode.IsUpper(character) ||
			isLatin(previous) && unicode.IsDigit(character) ||
			unicode.IsDigit(previous) && isLatin(character) ||
			strings.ContainsRune(apostrophes, character) {
			separated.WriteByte(' ')
		}
		separated.WriteRune(character)
		previous = character
	}
	return separated.String()
}

type lexemeSet map[string]struct{}

func (s lexemeSet) addLexemes(lexemes ...string) {
	for _, lexeme := range lexemes {
		s[lexeme] = struct{}{}
	}
}

func (s lexemeSet) addUnits(run run) {
	texts := run.listTexts()
	switch run.script {
	case scriptHan:
		s.addLexemes(texts...)
		s.addLexemes(listNgrams(texts, 2)...)
	case scriptClustered:
		// A query of one cluster is a prefix, which finds every cluster but the last through its bigram.
		s.addLexemes(texts[len(texts)-1])
		s.addLexemes(listNgrams(texts, 2)...)
	default:
		s.addLexemes(texts...)
	}
}

func (s lexemeSet) addKeyword(run run) {
	s.addUnits(run)
	s.addLexemes(joinUnits(run.listTexts()))
	if run.script == scriptHan {
		syllables := listSyllables(run.listTexts())
		s.addLexemes(joinUnits(syllables))
		s.addLexemes(listNgrams(syllables, 2)...)
		s.addLexemes(listNgrams(syllables, 3)...)
	}
}

func (s lexemeSet) addName(runs []run) {
	for _, run := range runs {
		texts := run.listTexts()
		s.addUnits(run)
		s.addLexemes(joinUnits(texts))
		if run.script == scriptSpaced {
			s.addLexemes(listNgrams(texts, 2)...)
		}
		if run.script == scriptHan {
			for _, syllables := range listReadings(texts) {
				s.addSpelling(syllables, 2)
				s.addSpelling(listInitials(syllables), minInitialCount)
			}
		}
	}
}

func (s lexemeSet) addRankingMarks(runs []run) {
	s.addLexemes(completeNamePrefix + joinRuns(runs))
	for _, run := range runs {
		s.addLexemes(runStartPrefix + joinUnits(run.listTexts()))
		if run.script == scriptHan {
			for _, syllables := range listReadings(run.listTexts()) {
				s.addLexemes(runStartPrefix+joinUnits(syllables), runStartPrefix+joinUnits(listInitials(syllables)))
			}
		}
	}
}

// addSpelling indexes the pinyin of a Han run. A fragment longer than the n-grams is a prefix of a suffix.
func (s lexemeSet) addSpelling(syllables []string, minSize int) {
	s.addLexemes(joinUnits(syllables))
	for size := minSize; size <= maxPinyinNgramSize; size++ {
		s.addLexemes(listNgrams(syllables, size)...)
	}
	for start := 1; len(syllables)-start > maxPinyinNgramSize; start++ {
		s.addLexemes(joinUnits(syllables[start:]))
	}
}

// formatVector returns a tsvector literal. No lexeme holds a character that would need quoting.
func (s lexemeSet) formatVector() string {
	return strings.Join(slices.Sorted(maps.Keys(s)), " ")
}

func joinUnits(texts []string) string {
	return strings.Join(texts[:min(len(texts), maxJoinedUnitCount)], "")
}

func joinRuns(runs []run) string {
	var texts []string
	for _, run := range runs {
		texts = append(texts, run.listTexts()...)
	}
	return joinUnits(texts)
}
