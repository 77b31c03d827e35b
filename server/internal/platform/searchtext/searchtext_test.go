package searchtext_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"jianlin/server/internal/platform/searchtext"
)

func TestNormalizeFoldsEquivalentSpellings(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"重慶火鍋":                 "重庆火锅",
		"ＢＫＫ１":                 "bkk1",
		"Café Cafe\u0301 Đà":   "cafe cafe da",
		"Mary’s  Bakery & Co.": "marys bakery co",
		"𝐁𝐨𝐥𝐝":                 "bold",
		"Lotus™":               "lotus",
		"帝豪KTV（二店）":            "帝豪 ktv 二店",
		"ហាង\u200bកាហ្វេ១២":    "ហាងកាហ្វេ 12",
		"កណ\u17d2\u178aាល":     "កណ\u17d2\u178fាល",
		"👍\ufe0f %_&":          "",
	} {
		assert.Equal(t, expected, searchtext.Normalize(text), text)
	}
}

func TestHighlightsCoverTheMatchedText(t *testing.T) {
	t.Parallel()
	cases := []struct {
		query, name string
		expected    []string
	}{
		{"老成都 菜馆", "老成都川菜馆", []string{"老成都", "菜馆"}},
		{"火锅", "👍重慶火鍋", []string{"火鍋"}},
		{"chongq", "重庆小面", []string{"重庆"}},
		{"cqxm", "正宗重庆小面", []string{"重庆小面"}},
		{"sunrise", "Sun Rise Mart", []string{"Sun Rise"}},
		{"star", "Starling", []string{"Star"}},
		{"marys", "Mary's Bakery", []string{"Mary's"}},
		{"កាហ្វេ", "ហាងកាហ្វេភ្នំពេញ", []string{"កាហ្វេ"}},
		{"西港", "Lotus", nil},
	}
	for _, testCase := range cases {
		var actual []string
		for _, highlight := range searchtext.ParseQuery(testCase.query).FindHighlights(testCase.name) {
			actual = append(actual, string([]rune(testCase.name)[highlight.Start:highlight.End]))
		}

		assert.Equal(t, testCase.expected, actual, testCase.query)
	}
}

func addSeedTexts(f *testing.F) {
	for _, text := range []string{"老成都川菜馆 BKK1", "a:1 'b' \\c \x00 \xff", "ŉﷺ㍿½", strings.Repeat("ក្", 3000), strings.Repeat(strings.Repeat("𐐀", 99)+" ", 99)} {
		f.Add(text)
	}
}

func FuzzLexemesNeedNoQuotingAndFitPostgreSQL(f *testing.F) {
	addSeedTexts(f)
	f.Fuzz(func(t *testing.T, text string) {
		texts := []string{text}
		tokens := searchtext.NewTokens(searchtext.Document{Names: texts, Keywords: texts, Body: texts})

		for lexeme := range strings.FieldsSeq(tokens.NameTokens + " " + tokens.TextTokens) {
			assert.False(t, strings.ContainsAny(lexeme, "'\\:&|!()<\x00"), lexeme)
			assert.Less(t, len(lexeme), 2047)
		}
	})
}

func FuzzHighlightsStayInsideTheText(f *testing.F) {
	addSeedTexts(f)
	f.Fuzz(func(t *testing.T, text string) {
		for _, highlight := range searchtext.ParseQuery(text[:min(len(text)/2, 100)]).FindHighlights(text) {
			assert.Less(t, highlight.Start, highlight.End)
			assert.LessOrEqual(t, highlight.End, utf8.RuneCountInString(text))
		}
	})
}
