package hours_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jianlin/server/internal/platform/hours"
)

func TestFormatMultirangeCountsMinutesFromMonday(t *testing.T) {
	for name, testCase := range map[string]struct {
		weekly   hours.Weekly
		expected string
	}{
		"unknown hours":            {nil, "{}"},
		"Friday night":             {hours.Weekly{4: {{Open: "17:00", Close: "03:00"}}, 6: nil}, "{[6780,7380)}"},
		"Sunday night into Monday": {hours.Weekly{6: {{Open: "20:00", Close: "02:00"}}}, "{[9840,10080),[0,120)}"},
		"adjacent days": {
			hours.Weekly{0: {{Open: "18:00", Close: "24:00"}}, 1: {{Open: "00:00", Close: "02:00"}}, 6: nil},
			"{[1080,1440),[1440,1560)}",
		},
		"afternoon break": {
			hours.Weekly{0: {{Open: "10:30", Close: "14:00"}, {Open: "17:00", Close: "22:00"}}, 6: nil},
			"{[630,840),[1020,1320)}",
		},
	} {
		assert.Equal(t, testCase.expected, testCase.weekly.FormatMultirange(), name)
	}
}

func TestGetMinuteOfWeekUsesPhnomPenhTime(t *testing.T) {
	mondayInBeijing := time.Date(2027, time.January, 4, 0, 30, 0, 0, time.FixedZone("CST", 8*60*60))
	sundayAt2330 := 6*24*60 + 23*60 + 30

	assert.Equal(t, sundayAt2330, hours.GetMinuteOfWeek(mondayInBeijing))
}

func TestValidateRefusesMalformedHours(t *testing.T) {
	for name, weekly := range map[string]hours.Weekly{
		"six days":       make(hours.Weekly, 6),
		"opens at 24:00": {6: {{Open: "24:00", Close: "02:00"}}},
		"unpadded hour":  {6: {{Open: "9:00", Close: "18:00"}}},
		"five intervals": {6: slices.Repeat([]hours.Interval{{Open: "09:00", Close: "10:00"}}, 5)},
	} {
		assert.Error(t, weekly.Validate(), name)
	}
}
