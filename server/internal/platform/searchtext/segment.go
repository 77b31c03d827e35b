package searchtext

import (
	"strings"
	"unicode"
)

// maxUnitLength bounds one word or cluster, in characters. PostgreSQL refuses a lexeme of 2 KB.
const maxUnitLength = 40

type script int

const (
	scriptNone script = iota
	// scriptSpaced is Latin, digits and every other script that separates its words.
	scriptSpaced
	scriptHan
	// scriptClustered is Khmer and the other scripts without spaces.
	scriptClustered
)

// unit is one normalized word, Han character or Khmer cluster, with its code point offsets in the source text.
type unit struct {
	text       string
	start, end int
}

// run is a sequence of units of one script. A separator ends a Han or Khmer run, but not a run of words.
type run struct {
	script script
	units  []unit
}

func (r run) listTexts() []string {
	texts := make([]string, len(r.units))
	for index, unit := range r.units {
		texts[index] = unit.text
	}
	return texts
}

// listPhrases returns each word, and each Han or Khmer run as a whole.
func listPhrases(runs []run) []string {
	var phrases []string
	for _, run := range runs {
		if run.script == scriptSpaced {
			phrases = append(phrases, run.listTexts()...)
		} else {
			phrases = append(phrases, strings.Join(run.listTexts(), ""))
		}
	}
	return phrases
}

// listNgrams joins every sequence of size adjacent texts.
func listNgrams(texts []string, size int) []string {
	var ngrams []string
	for start := 0; start+size <= len(texts); start++ {
		ngrams = append(ngrams, strings.Join(texts[start:start+size], ""))
	}
	return ngrams
}

func splitRuns(text string) []run {
	var splitter runSplitter
	var normalized []rune
	for offset, character := range []rune(text) {
		normalized = appendNormalized(normalized[:0], character)
		for _, normalizedCharacter := range normalized {
			splitter.addCharacter(normalizedCharacter, offset)
		}
	}
	splitter.finishUnit()
	return splitter.runs
}

type runSplitter struct {
	runs               []run
	previousScript     script
	unitCharacters     []rune
	unitStart, unitEnd int
}

func (s *runSplitter) addCharacter(character rune, offset int) {
	script := getScript(character)
	isSameScript := script == s.previousScript
	s.previousScript = script
	if !isSameScript || !s.continuesUnit(character, script) {
		s.finishUnit()
		s.unitStart = offset
	}
	if script == scriptNone {
		return
	}
	followsWord := script == scriptSpaced && len(s.runs) > 0 && s.runs[len(s.runs)-1].script == scriptSpaced
	if !isSameScript && !followsWord {
		s.runs = append(s.runs, run{script: script})
	}
	// The subscript forms of ដ and ត look the same, and people type either.
	if character == 'ដ' && s.followsCoeng() {
		character = 'ត'
	}
	s.unitCharacters = append(s.unitCharacters, character)
	s.unitEnd = offset + 1
}

func (s *runSplitter) continuesUnit(character rune, script script) bool {
	return script == scriptSpaced || script == scriptClustered && (unicode.IsMark(character) || s.followsCoeng())
}

func (s *runSplitter) followsCoeng() bool {
	return len(s.unitCharacters) > 0 && s.unitCharacters[len(s.unitCharacters)-1] == khmerCoeng
}

func (s *runSplitter) finishUnit() {
	if len(s.unitCharacters) == 0 {
		return
	}
	text := string(s.unitCharacters[:min(len(s.unitCharacters), maxUnitLength)])
	lastRun := &s.runs[len(s.runs)-1]
	lastRun.units = append(lastRun.units, unit{text: text, start: s.unitStart, end: s.unitEnd})
	s.unitCharacters = s.unitCharacters[:0]
}

func getScript(character rune) script {
	switch {
	case !unicode.IsLetter(character) && !unicode.IsNumber(character) && !unicode.IsMark(character):
		return scriptNone
	case character <= unicode.MaxLatin1:
		return scriptSpaced
	case unicode.Is(unicode.Han, character):
		return scriptHan
	case character == 'ー' || unicode.In(character, unicode.Khmer, unicode.Thai, unicode.Lao, unicode.Hiragana, unicode.Katakana, unicode.Hangul):
		return scriptClustered
	default:
		return scriptSpaced
	}
}
