package searchtext

import (
	"strings"
	"unicode/utf8"
)

// Range is a span of code points; End is exclusive.
type Range struct {
	Start int
	End   int
}

// FindHighlights returns the spans of text that the query matches, as written or by pinyin, in order.
func (q Query) FindHighlights(text string) []Range {
	if len(q.runs) == 0 {
		return nil
	}
	fragments := q.listFragments()
	highlights := make(highlightMask, utf8.RuneCountInString(text))
	for _, run := range splitRuns(text) {
		spellings := [][]string{run.listTexts()}
		if run.script == scriptHan && q.hasWords() {
			for _, syllables := range listReadings(spellings[0]) {
				spellings = append(spellings, syllables, listInitials(syllables))
			}
		}
		for _, fragment := range fragments {
			for _, spelling := range spellings {
				highlights.markUnits(run.units, spelling, fragment)
			}
			if run.script == scriptSpaced && len(fragment) >= minPrefixLength {
				highlights.markWordParts(run.units, fragment)
			}
		}
	}
	return highlights.listRanges()
}

func (q Query) hasWords() bool {
	for _, run := range q.runs {
		if run.script == scriptSpaced {
			return true
		}
	}
	return false
}

func (q Query) listFragments() []string {
	var fragments []string
	for _, run := range q.runs {
		texts := run.listTexts()
		fragments = append(fragments, strings.Join(texts, ""))
		if run.script == scriptSpaced && len(texts) > 1 {
			fragments = append(fragments, texts...)
		} else if len(texts) > 2 {
			fragments = append(fragments, listNgrams(texts, 2)...)
		}
	}
	return fragments
}

// highlightMask has one flag for each code point of the text.
type highlightMask []bool

// markUnits marks each sequence of units that fragment spells. The last of several may be incomplete.
func (m highlightMask) markUnits(units []unit, spelling []string, fragment string) {
	for first := range units {
		remainder, next := fragment, first
		for remainder != "" && next < len(units) && strings.HasPrefix(remainder, spelling[next]) {
			remainder = remainder[len(spelling[next]):]
			next++
		}
		if remainder == "" {
			m.markRange(units[first].start, units[next-1].end)
		} else if next > first && next < len(units) && strings.HasPrefix(spelling[next], remainder) {
			m.markRange(units[first].start, units[next].end)
		}
	}
}

func (m highlightMask) markWordParts(words []unit, fragment string) {
	for _, word := range words {
		if before, _, isFound := strings.Cut(word.text, fragment); isFound {
			start := word.start + utf8.RuneCountInString(before)
			m.markRange(start, min(start+utf8.RuneCountInString(fragment), word.end))
		}
	}
}

func (m highlightMask) markRange(start, end int) {
	for offset := start; offset < end; offset++ {
		m[offset] = true
	}
}

func (m highlightMask) listRanges() []Range {
	var ranges []Range
	for offset, isMarked := range m {
		if isMarked && offset > 0 && m[offset-1] {
			ranges[len(ranges)-1].End++
		} else if isMarked {
			ranges = append(ranges, Range{Start: offset, End: offset + 1})
		}
	}
	return ranges
}
