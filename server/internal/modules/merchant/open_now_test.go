package merchant_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/hours"
)

var phnomPenh = time.FixedZone("ICT", 7*60*60)

// buildLocalTime returns an instant in the week that starts on Sunday 2027-01-03.
func buildLocalTime(weekday time.Weekday, hour, minute int) time.Time {
	return time.Date(2027, time.January, 3+int(weekday), hour, minute, 0, 0, phnomPenh)
}

func parseHours(t *testing.T, text string) hours.Weekly {
	t.Helper()
	weekly, err := hours.Parse(text)
	require.NoError(t, err)
	return weekly
}

func TestOpenNowFollowsPhnomPenhHours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cases := []struct {
		hours  string
		now    time.Time
		isOpen bool
	}{
		{"Fr 17:00-03:00", buildLocalTime(time.Saturday, 2, 30), true},
		{"Fr 17:00-03:00", buildLocalTime(time.Saturday, 3, 0), false},
		{"Fr 17:00-03:00", buildLocalTime(time.Friday, 1, 0), false},
		{"Mo 18:00-24:00; Tu 00:00-02:00", buildLocalTime(time.Monday, 23, 45), true},
		{"Mo 18:00-24:00; Tu 00:00-02:00", buildLocalTime(time.Tuesday, 0, 0), true},
		{"10:30-14:00,17:00-22:00", buildLocalTime(time.Monday, 15, 0), false},
		{"10:30-14:00,17:00-22:00", buildLocalTime(time.Monday, 17, 0), true},
		{"Su 20:00-02:00", buildLocalTime(time.Monday, 1, 0), true},
		{"09:00-22:00", time.Date(2027, time.January, 4, 14, 30, 0, 0, time.UTC), true},
		{"09:00-22:00", time.Date(2027, time.January, 4, 15, 0, 0, 0, time.UTC), false},
	}

	for index, testCase := range cases {
		name := fmt.Sprint("Case", index)
		server.CreateMerchant(t, merchant.Merchant{Name: name, Hours: parseHours(t, testCase.hours)})
		server.Clock.Set(testCase.now)

		names := listNames(t, server.Client, "openNow=true&query="+name)

		assert.Equal(t, testCase.isOpen, len(names) == 1, "%s at %s", testCase.hours, testCase.now)
	}
}

func TestMerchantWithoutHoursIsNeverOpen(t *testing.T) {
	t.Parallel()
	server := newServerWithNames(t, "Lotus")

	assert.Empty(t, listNames(t, server.Client, "openNow=true"))
}

func TestOpenNowKeepsTheTimeOfItsFirstPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	closingAtTen := merchant.Merchant{Hours: parseHours(t, "09:00-22:00")}
	server.CreateMerchants(t, closingAtTen, closingAtTen)
	server.Clock.Set(buildLocalTime(time.Monday, 21, 59))
	firstPage := apitest.DecodeJSON[api.MerchantPage](t, server.Get(t, "/merchants?openNow=true&limit=1"))

	server.Clock.Advance(2 * time.Minute)

	assert.Len(t, listNames(t, server.Client, "openNow=true&cursor="+*firstPage.NextCursor), 1)
}

func TestOpenNowAgreesWithTheCalendarForRandomHours(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 1))
	server := apitest.NewServer(t)
	merchants := make([]merchant.Merchant, 40)
	for index := range merchants {
		merchants[index] = merchant.Merchant{Name: fmt.Sprint(index), Hours: generateHours(random)}
	}
	server.CreateMerchants(t, merchants...)

	for range 100 {
		now := buildLocalTime(time.Weekday(random.IntN(7)), random.IntN(24), -random.IntN(2))
		server.Clock.Set(now)
		var expected []string
		for _, candidate := range merchants {
			if isOpenByCalendar(candidate.Hours, now) {
				expected = append(expected, candidate.Name)
			}
		}

		assert.ElementsMatch(t, expected, listNames(t, server.Client, "openNow=true&limit=50"), now)
	}
}

func generateHours(random *rand.Rand) hours.Weekly {
	weekly := make(hours.Weekly, 7)
	for day := range weekly {
		for range random.IntN(3) {
			interval := hours.Interval{Open: fmt.Sprintf("%02d:00", random.IntN(24)), Close: fmt.Sprintf("%02d:00", random.IntN(25))}
			weekly[day] = append(weekly[day], interval)
		}
	}
	return weekly
}

// isOpenByCalendar compares clock texts, independently of the minute ranges that the server stores.
func isOpenByCalendar(weekly hours.Weekly, now time.Time) bool {
	clock := now.Format("15:04")
	for _, today := range weekly[(now.Weekday()+6)%7] {
		if today.Open <= clock && (clock < today.Close || today.Close <= today.Open) {
			return true
		}
	}
	for _, yesterday := range weekly[(now.Weekday()+5)%7] {
		if yesterday.Close <= yesterday.Open && clock < yesterday.Close {
			return true
		}
	}
	return false
}
