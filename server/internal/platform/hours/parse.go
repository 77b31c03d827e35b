package hours

import (
	"errors"
	"fmt"
	"math/bits"
	"slices"
	"unicode/utf8"
)

const (
	maxTextLength = 400
	// After times that name no days, a later rule is an exception, as in "9:00-18:00 周一休息".
	maxExceptionDayCount = 3
)

// rule gives some days their intervals, or closes them.
type rule struct {
	days      daySet
	hasDays   bool
	intervals []minuteRange
	isClosed  bool
}

// Parse reads opening hours written in Chinese, English or OpenStreetMap notation, such as
// "周一至周五 11:00-14:00 17:00-22:00 周末 全天" or "Mo-Su 19:00-02:00". A day that the text does not
// cover is closed. It returns an error rather than guess at ambiguous text.
func Parse(text string) (Weekly, error) {
	if length := utf8.RuneCountInString(text); length > maxTextLength {
		return nil, fmt.Errorf("text must have at most %d characters, received %d", maxTextLength, length)
	}
	tokens, err := tokenizeText(text)
	if err != nil {
		return nil, err
	}
	rules := groupRules(tokens)
	if err := validateRules(rules); err != nil {
		return nil, err
	}
	return applyRules(rules)
}

func groupRules(tokens []token) []rule {
	rules := []rule{{}}
	for _, next := range tokens {
		if last := rules[len(rules)-1]; last.isClosed || (last.isComplete() && next.kind != tokenInterval) {
			rules = append(rules, rule{})
		}
		current := &rules[len(rules)-1]
		current.days |= next.days
		current.hasDays = current.hasDays || next.kind == tokenDays
		current.isClosed = next.kind == tokenClosed
		if next.kind == tokenInterval {
			current.intervals = append(current.intervals, next.interval)
		}
	}
	// In "8am-5pm Mon-Fri" the days follow their times.
	if len(rules) == 2 && !rules[0].hasDays && !rules[1].isComplete() {
		rules[1].intervals = rules[0].intervals
		return rules[1:]
	}
	for index := range rules {
		if !rules[index].hasDays {
			rules[index].days = everyDay
		}
	}
	return rules
}

func validateRules(rules []rule) error {
	for index, current := range rules {
		switch {
		case !current.isComplete():
			return fmt.Errorf("rule %d has no opening times", index+1)
		case current.isClosed && !current.hasDays:
			return fmt.Errorf("rule %d does not name its closed days", index+1)
		case index > 0 && !rules[0].hasDays && current.countDays() > maxExceptionDayCount:
			return fmt.Errorf("the days of rule %d may belong to the times before them", index+1)
		case len(current.intervals) > maxIntervalsPerDay:
			return fmt.Errorf("rule %d has %d intervals, more than %d", index+1, len(current.intervals), maxIntervalsPerDay)
		case !areAscending(current.intervals):
			return fmt.Errorf("the intervals of rule %d overlap or are out of order", index+1)
		}
	}
	if !slices.ContainsFunc(rules, func(current rule) bool { return current.days != 0 && !current.isClosed }) {
		return errors.New("text has no opening times")
	}
	return nil
}

// applyRules gives each day the intervals of the narrowest rule that names it.
func applyRules(rules []rule) (Weekly, error) {
	slices.SortStableFunc(rules, func(a, b rule) int { return b.countDays() - a.countDays() })
	weekly := make(Weekly, daysPerWeek)
	for dayIndex := range weekly {
		var applied rule
		for _, current := range rules {
			if current.days&(1<<dayIndex) == 0 {
				continue
			}
			if applied.isComplete() && !current.isExceptionTo(applied) {
				return nil, fmt.Errorf("two rules conflict on weekday %d", dayIndex+1)
			}
			applied = current
		}
		weekly[dayIndex] = make([]Interval, len(applied.intervals))
		for index, interval := range applied.intervals {
			weekly[dayIndex][index] = interval.toInterval()
		}
	}
	return weekly, nil
}

func (r rule) isComplete() bool {
	return r.isClosed || len(r.intervals) > 0
}

func (r rule) countDays() int {
	return bits.OnesCount8(uint8(r.days))
}

// isExceptionTo reports whether r clearly replaces general. Times that do not overlap the
// general ones could as well be meant as an addition.
func (r rule) isExceptionTo(general rule) bool {
	if r.countDays() == general.countDays() {
		return false
	}
	if r.isClosed || general.isClosed {
		return true
	}
	return r.intervals[0].start < general.intervals[len(general.intervals)-1].end &&
		general.intervals[0].start < r.intervals[len(r.intervals)-1].end
}

func areAscending(intervals []minuteRange) bool {
	for index := 1; index < len(intervals); index++ {
		if intervals[index].start < intervals[index-1].end {
			return false
		}
	}
	return true
}
