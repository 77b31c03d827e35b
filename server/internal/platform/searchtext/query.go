package searchtext

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	minPrefixLength = 3
	prefixSuffix    = ":*"
	// shopSuffixes may end a query although the name lacks them: 火锅店 finds 老成都火锅.
	shopSuffixes = "馆店厅"
)

// Query is a parsed search text. The zero value is blank.
type Query struct {
	text string
	runs []run
	expressions
	// expanded is all, with the labels of WithLabels.
	expanded string
	labelIDs []string
}

// expressions are the tsquery literals of one run or of a whole query. Spaces surround every operand.
type expressions struct {
	// all matches a row that contains every part of the query.
	all string
	// any matches a row that contains at least one part.
	any string
	// whole matches a row that contains every word in full and every Han or Khmer run unbroken.
	whole string
}

// ParseQuery parses what a user typed.
func ParseQuery(text string) Query {
	query := Query{text: strings.TrimSpace(text), runs: splitRuns(text)}
	var all, some, whole []string
	for _, run := range query.runs {
		runExpressions := buildExpressions(run)
		all = append(all, runExpressions.all)
		some = append(some, runExpressions.any)
		whole = append(whole, runExpressions.whole)
	}
	query.expressions = expressions{all: joinAll(all...), any: joinAny(some...), whole: joinAll(whole...)}
	query.expanded = query.all
	return query
}

// ParseOptionalQuery parses an optional request parameter; nil is blank.
func ParseOptionalQuery(text *string) Query {
	if text == nil {
		return Query{}
	}
	return ParseQuery(*text)
}

// String returns the trimmed text.
func (q Query) String() string {
	return q.text
}

// IsBlank reports whether the text is empty or only white space.
func (q Query) IsBlank() bool {
	return q.text == ""
}

// FormatMatch returns the tsquery that Match applies to text_tokens.
func (q Query) FormatMatch() string {
	return q.expanded
}

// Match is a GORM scope for the rows of table that match the query.
// A blank query keeps every row, and one made only of symbols keeps none.
func (q Query) Match(table string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if q.IsBlank() {
			return db
		}
		return db.Where(table+".text_tokens @@ ?::tsquery", q.expanded)
	}
}

// MatchWithoutIndex is Match for rows that another condition has already narrowed to nearly the same set.
// PostgreSQL would multiply the two selectivities, and sort all the rows that it then expects to be few.
func (q Query) MatchWithoutIndex(table string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("ts_match_vq("+table+".text_tokens, ?)", q.expanded)
	}
}

// MatchName is a GORM scope for the rows whose names alone match the query.
func (q Query) MatchName(table string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(table+".text_tokens @@ ?::tsquery AND "+table+".name_tokens @@ ?::tsquery", q.all, q.all)
	}
}

// MatchIndexedName is MatchName for a table whose name_tokens have their own index. With one condition instead of two
// correlated ones, PostgreSQL estimates the matches correctly and can stop early in a sorted list.
func (q Query) MatchIndexedName(table string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(table+".name_tokens @@ ?::tsquery", q.all)
	}
}

// MatchOutsideName is a GORM scope for the matching rows that MatchName leaves out.
func (q Query) MatchOutsideName(table string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return q.Match(table)(db).Where("NOT "+table+".name_tokens @@ ?::tsquery", q.all)
	}
}

// SplitByLabels divides the matches into those whose own text contains a part of the query, and those that match
// through labels alone, which can be too many to rank. labelsOnly is blank when no row can match that way.
func (q Query) SplitByLabels() (ownText, labelsOnly Query) {
	if !q.CanMatchByLabels() {
		return q, Query{}
	}
	ownText, labelsOnly = q, q
	ownText.expanded = joinAll(q.expanded, q.any)
	if q.all == q.any {
		ownText.expanded = q.all
	}
	labelsOnly.expanded = joinAll(q.expanded, "! "+q.any)
	return ownText, labelsOnly
}

// BuildRank returns an SQL integer that is lower for a better match. Among equal matches of a name,
// it grows with the SQL expression nameLength, which must stay under 10,000.
func (q Query) BuildRank(table, nameLength string) clause.NamedExpr {
	var runStarts []string
	for _, run := range q.runs {
		runStarts = append(runStarts, runStartPrefix+joinUnits(run.listTexts())+prefixSuffix)
	}
	return clause.NamedExpr{
		SQL: fmt.Sprintf(rankTemplate, table+".name_tokens", nameLength),
		Vars: []any{map[string]any{
			"complete": completeNamePrefix + joinRuns(q.runs), "leading": joinAll(runStarts...),
			"whole": q.whole, "all": q.all, "any": q.any,
		}},
	}
}

// rankTemplate orders: the complete name, whole words at its start, whole words elsewhere, a prefix at its start,
// every part anywhere in the name, some part in the name, and last no part in the name.
const rankTemplate = `coalesce(%[2]s + 10000 * CASE
	WHEN ts_match_vq(%[1]s, @leading) THEN
		CASE WHEN ts_match_vq(%[1]s, @complete) THEN 0 WHEN ts_match_vq(%[1]s, @whole) THEN 1 ELSE 3 END
	WHEN ts_match_vq(%[1]s, @whole) THEN 2
	WHEN ts_match_vq(%[1]s, @all) THEN 4
	WHEN ts_match_vq(%[1]s, @any) THEN 5
END, 60000)`

// OrderByRelevance is a GORM scope that puts the best name matches first, and shorter names first among equals.
// It replaces any other order.
func (q Query) OrderByRelevance(table string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		nameTokens := table + ".name_tokens"
		return db.Order(clause.OrderBy{Expression: gorm.Expr("?, "+nameTokens, q.BuildRank(table, "length("+nameTokens+")"))})
	}
}

func buildExpressions(run run) expressions {
	texts := run.listTexts()
	if run.script == scriptSpaced {
		return buildWordExpressions(texts)
	}
	if len(texts) == 1 {
		lexeme := texts[0]
		if run.script == scriptClustered {
			lexeme += prefixSuffix
		}
		return expressions{all: lexeme, any: lexeme, whole: lexeme}
	}
	bigrams := listNgrams(texts, 2)
	all := coverUnits(bigrams)
	if len(texts) > 2 && strings.Contains(shopSuffixes, texts[len(texts)-1]) {
		all = joinAny(all, coverUnits(bigrams[:len(bigrams)-1]))
	}
	return expressions{all: all, any: joinAny(bigrams...), whole: joinAll(bigrams...)}
}

// buildWordExpressions treats the last word as a prefix, and also accepts the words written without spaces.
func buildWordExpressions(words []string) expressions {
	lastIndex := len(words) - 1
	terms := append(words[:lastIndex:lastIndex], formatPrefix(words[lastIndex]))
	if lastIndex == 0 {
		return expressions{all: terms[0], any: terms[0], whole: words[0]}
	}
	joined := joinUnits(words)
	return expressions{
		all:   joinAny(joinAll(terms...), formatPrefix(joined)),
		any:   joinAny(joinAny(terms...), formatPrefix(joined)),
		whole: joinAny(joinAll(listNgrams(words, 2)...), joined),
	}
}

// coverUnits requires every unit to lie in some matching bigram, so that 西港火锅 matches 西港 with 火锅.
func coverUnits(bigrams []string) string {
	terms := []string{bigrams[0]}
	for index := 1; index+2 < len(bigrams); index++ {
		terms = append(terms, joinAny(bigrams[index], bigrams[index+1]))
	}
	if len(bigrams) > 1 {
		terms = append(terms, bigrams[len(bigrams)-1])
	}
	return joinAll(terms...)
}

func formatPrefix(word string) string {
	if utf8.RuneCountInString(word) < minPrefixLength {
		return word
	}
	return word + prefixSuffix
}

func joinAll(terms ...string) string {
	return strings.Join(terms, " & ")
}

func joinAny(terms ...string) string {
	if len(terms) < 2 {
		return joinAll(terms...)
	}
	return "( " + strings.Join(terms, " | ") + " )"
}
