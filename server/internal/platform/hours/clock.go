package hours

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"
)

// clockExpression captures: next-day marker, Chinese day period, hour, minute after a colon,
// minute after 点, and am/pm.
const (
	clockExpression = `(次日|第二天)?\s*(凌晨|早上|早晨|早|上午|中午|下午|傍晚|晚上|晚)?\s*` +
		`(\d{1,2})(?:[:.](\d{2})(?::00)?|[点點时時](半|\d{2})?分?)?(?: ?([ap])\.?m\.?)?`
	clockGroupCount = 6
)

const (
	noon = 12 * minutesPerHour
	// Few businesses open before earlyMorning or end their night at lateMorning or after, so
	// such a time more probably comes from a 12-hour clock.
	earlyMorning = 5 * minutesPerHour
	lateMorning  = 9 * minutesPerHour
)

// minuteRange counts minutes from the midnight of its first day; end is exclusive.
type minuteRange struct{ start, end int }

type clockTime struct {
	minuteOfDay  int
	isValid      bool
	hasPeriod    bool
	isZeroPadded bool
	isNextDay    bool
}

func parseClock(groups []string) clockTime {
	hourText, period := groups[2], cmp.Or(groups[1], groups[5])
	// clockExpression guarantees that both values are decimal numbers.
	hour, _ := strconv.Atoi(hourText)
	minute, _ := strconv.Atoi(strings.Replace(cmp.Or(groups[3], groups[4], "0"), "半", "30", 1))
	minuteOfDay := applyPeriod(hour, period)*minutesPerHour + minute
	return clockTime{
		minuteOfDay:  minuteOfDay,
		isValid:      minute < minutesPerHour && minuteOfDay <= minutesPerDay,
		hasPeriod:    period != "",
		isZeroPadded: hourText[0] == '0',
		isNextDay:    groups[0] != "",
	}
}

// applyPeriod converts hour to the 24-hour clock.
func applyPeriod(hour int, period string) int {
	switch period {
	case "a", "凌晨":
		if hour == 12 {
			return 0
		}
	case "p", "下午", "傍晚":
		if hour < 12 {
			return hour + 12
		}
	case "中午":
		if hour <= 3 {
			return hour + 12
		}
	case "晚上", "晚":
		if hour >= 5 && hour <= 12 {
			return hour + 12
		}
	}
	return hour
}

// resolveInterval reports false for an invalid time, and for times such as 9:00-5:00 that mean
// different things on the 12-hour and 24-hour clocks.
func resolveInterval(opening, closing clockTime) (minuteRange, bool) {
	if !opening.isValid || !closing.isValid || opening.isNextDay || opening.minuteOfDay == minutesPerDay {
		return minuteRange{}, false
	}
	interval := minuteRange{opening.minuteOfDay, closing.minuteOfDay}
	isClosingExplicit := closing.hasPeriod || closing.isNextDay
	// In 下午2点-6点 the period applies to both times.
	if opening.hasPeriod && !isClosingExplicit && !closing.isZeroPadded &&
		interval.start >= noon && interval.end <= noon && interval.end+noon > interval.start {
		interval.end += noon
	}
	if interval.end <= interval.start || closing.isNextDay {
		interval.end += minutesPerDay
	}
	isAmbiguous := mayOpenInAfternoon(opening, closing) ||
		(interval.end > minutesPerDay && !isClosingExplicit && mayCloseInEvening(opening, closing))
	return interval, !isAmbiguous && interval.end-interval.start <= minutesPerDay
}

// mayOpenInAfternoon detects 5-10pm and 2:00-6:00.
func mayOpenInAfternoon(opening, closing clockTime) bool {
	if opening.hasPeriod || opening.isZeroPadded {
		return false
	}
	if closing.hasPeriod {
		return opening.minuteOfDay+noon < closing.minuteOfDay
	}
	return opening.minuteOfDay < earlyMorning && closing.minuteOfDay <= noon
}

// mayCloseInEvening detects 9:00-4:00, 08:00-05:00 and 17:00-11:00.
func mayCloseInEvening(opening, closing clockTime) bool {
	if opening.minuteOfDay <= noon {
		return !closing.isZeroPadded || closing.minuteOfDay >= earlyMorning
	}
	return closing.minuteOfDay >= lateMorning
}

func (r minuteRange) toInterval() Interval {
	end := r.end
	if end > minutesPerDay {
		end -= minutesPerDay
	}
	return Interval{Open: formatClock(r.start), Close: formatClock(end)}
}

func formatClock(minuteOfDay int) string {
	return fmt.Sprintf("%02d:%02d", minuteOfDay/minutesPerHour, minuteOfDay%minutesPerHour)
}
