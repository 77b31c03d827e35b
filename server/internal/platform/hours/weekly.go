// Package hours models weekly opening hours in Phnom Penh time and parses them from text.
package hours

import (
	"fmt"
	"regexp"
	"strings"
	"time"
)

const (
	daysPerWeek        = 7
	minutesPerHour     = 60
	minutesPerDay      = 24 * minutesPerHour
	minutesPerWeek     = daysPerWeek * minutesPerDay
	maxIntervalsPerDay = 4

	// Asia/Phnom_Penh has no daylight saving time.
	phnomPenhUTCOffset = 7 * time.Hour
)

var clockPattern = regexp.MustCompile(`^([01]\d|2[0-3]):[0-5]\d$`)

// Interval is one opening period as HH:MM clock times; Close may also be 24:00.
// An interval whose Close is not after its Open ends on the next day.
type Interval struct {
	Open  string `json:"open"`
	Close string `json:"close"`
}

// Weekly holds the intervals of each weekday, Monday first. A closed day has none.
// A nil Weekly means that the hours are unknown.
type Weekly [][]Interval

// Validate checks the number of days, the number of intervals and every clock time.
func (w Weekly) Validate() error {
	if w != nil && len(w) != daysPerWeek {
		return fmt.Errorf("hours must have %d days, received %d", daysPerWeek, len(w))
	}
	for dayIndex, intervals := range w {
		if len(intervals) > maxIntervalsPerDay {
			return fmt.Errorf("hours[%d] must have at most %d intervals, received %d", dayIndex, maxIntervalsPerDay, len(intervals))
		}
		for _, interval := range intervals {
			if !interval.isValid() {
				return fmt.Errorf("hours[%d] must use HH:MM times, received %q to %q", dayIndex, interval.Open, interval.Close)
			}
		}
	}
	return nil
}

// FormatMultirange returns the open minutes of the week as a PostgreSQL int4multirange literal,
// "{}" for unknown hours. PostgreSQL sorts and merges the ranges. The hours must be valid.
func (w Weekly) FormatMultirange() string {
	var ranges []string
	for dayIndex, intervals := range w {
		for _, interval := range intervals {
			start := dayIndex*minutesPerDay + toMinuteOfDay(interval.Open)
			end := dayIndex*minutesPerDay + toMinuteOfDay(interval.Close)
			if end <= start {
				end += minutesPerDay
			}
			ranges = append(ranges, fmt.Sprintf("[%d,%d)", start, min(end, minutesPerWeek)))
			if end > minutesPerWeek {
				ranges = append(ranges, fmt.Sprintf("[0,%d)", end-minutesPerWeek))
			}
		}
	}
	return "{" + strings.Join(ranges, ",") + "}"
}

// GetMinuteOfWeek returns the minutes since Monday 00:00 in Phnom Penh at the given instant.
func GetMinuteOfWeek(instant time.Time) int {
	local := instant.UTC().Add(phnomPenhUTCOffset)
	dayIndex := (int(local.Weekday()) + daysPerWeek - 1) % daysPerWeek
	return dayIndex*minutesPerDay + local.Hour()*minutesPerHour + local.Minute()
}

func (i Interval) isValid() bool {
	return clockPattern.MatchString(i.Open) && (clockPattern.MatchString(i.Close) || i.Close == "24:00")
}

// toMinuteOfDay converts a valid HH:MM clock time.
func toMinuteOfDay(clock string) int {
	hour := int(clock[0]-'0')*10 + int(clock[1]-'0')
	minute := int(clock[3]-'0')*10 + int(clock[4]-'0')
	return hour*minutesPerHour + minute
}
