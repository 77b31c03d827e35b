package hours

import (
	"fmt"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

type tokenKind int

const (
	tokenIgnored tokenKind = iota
	tokenDays
	tokenInterval
	tokenClosed
)

// daySet is a bit mask of weekdays; bit 0 is Monday.
type daySet uint8

const (
	workdays daySet = 0b0011111
	weekend  daySet = 0b1100000
	everyDay        = workdays | weekend
)

type token struct {
	kind     tokenKind
	days     daySet
	interval minuteRange
}

const (
	dashExpression    = `\s*(?:[\p{Pd}~−]+|至|到|to)\s*`
	weekdayExpression = `(?:(?:周|週|星期|礼拜|禮拜)?([一二三四五六日天])|` +
		`(mo(?:n(?:day)?)?|tu(?:e(?:s(?:day)?)?)?|we(?:d(?:nesday)?)?|th(?:u(?:r(?:s(?:day)?)?)?)?|` +
		`fr(?:i(?:day)?)?|sa(?:t(?:urday)?)?|su(?:n(?:day)?)?)\.?)`
)

var (
	dayRangePattern = regexp.MustCompile(`^` + weekdayExpression + `(?:` + dashExpression + weekdayExpression + `)?`)
	intervalPattern = regexp.MustCompile(`^` + clockExpression + dashExpression + clockExpression)
)

var keywords = []struct {
	pattern *regexp.Regexp
	token   token
}{
	{regexp.MustCompile(`^(?:[\s\p{Cf},;、。:/|&()]+|和|及|and|营业时间|營業時間|营业|營業|开放|open|全年无休)`), token{kind: tokenIgnored}},
	{regexp.MustCompile(`^(?:(?:全天)?24 ?(?:小时|小時|hours?|hrs?|h|/7)|全天)`), token{kind: tokenInterval, interval: minuteRange{0, minutesPerDay}}},
	{regexp.MustCompile(`^(?:不营业|休息|休业|公休|店休|闭店|闭馆|休|closed|off)`), token{kind: tokenClosed}},
	{regexp.MustCompile(`^(?:每天|每日|天天|daily|every ?day)`), token{kind: tokenDays, days: everyDay}},
	{regexp.MustCompile(`^(?:工作日|平日|weekdays?)`), token{kind: tokenDays, days: workdays}},
	{regexp.MustCompile(`^(?:周末|週末|双休日|weekends?)`), token{kind: tokenDays, days: weekend}},
	// Weekly hours describe an ordinary week, so public holidays select no weekday.
	{regexp.MustCompile(`^(?:法定节假日|节假日|ph\b)`), token{kind: tokenDays}},
	{regexp.MustCompile(`^每`), token{kind: tokenIgnored}},
}

var weekdayIndexes = map[string]int{
	"一": 0, "二": 1, "三": 2, "四": 3, "五": 4, "六": 5, "日": 6, "天": 6,
	"mo": 0, "tu": 1, "we": 2, "th": 3, "fr": 4, "sa": 5, "su": 6,
}

func tokenizeText(text string) ([]token, error) {
	var tokens []token
	for rest := strings.ToLower(norm.NFKC.String(text)); rest != ""; {
		next, length, err := readToken(rest)
		if err != nil {
			return nil, err
		}
		if next.kind != tokenIgnored {
			tokens = append(tokens, next)
		}
		rest = rest[length:]
	}
	return tokens, nil
}

// readToken returns the token at the start of text and its length in bytes.
func readToken(text string) (token, int, error) {
	for _, keyword := range keywords {
		if match := keyword.pattern.FindString(text); match != "" {
			return keyword.token, len(match), nil
		}
	}
	if groups := dayRangePattern.FindStringSubmatch(text); groups != nil {
		first := getWeekdayIndex(groups[1], groups[2])
		last := first
		if groups[3] != "" || groups[4] != "" {
			last = getWeekdayIndex(groups[3], groups[4])
		}
		return token{kind: tokenDays, days: buildDaySet(first, last)}, len(groups[0]), nil
	}
	if groups := intervalPattern.FindStringSubmatch(text); groups != nil {
		openGroups, closeGroups := groups[1:1+clockGroupCount], groups[1+clockGroupCount:]
		interval, ok := resolveInterval(parseClock(openGroups), parseClock(closeGroups))
		if !ok {
			return token{}, 0, fmt.Errorf("interval %q is invalid or ambiguous", groups[0])
		}
		return token{kind: tokenInterval, interval: interval}, len(groups[0]), nil
	}
	return token{}, 0, fmt.Errorf("unrecognized text %q", text)
}

// getWeekdayIndex takes the two alternatives of weekdayExpression, of which one is empty.
func getWeekdayIndex(chineseName, englishName string) int {
	if chineseName != "" {
		return weekdayIndexes[chineseName]
	}
	return weekdayIndexes[englishName[:2]]
}

// buildDaySet returns the days from first to last inclusive, wrapping past Sunday.
func buildDaySet(first, last int) daySet {
	days := daySet(1) << last
	for index := first; index != last; index = (index + 1) % daysPerWeek {
		days |= 1 << index
	}
	return days
}
