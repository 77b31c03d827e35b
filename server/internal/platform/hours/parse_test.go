package hours_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/platform/hours"
)

// parseDays returns each weekday's intervals as "HH:MM-HH:MM HH:MM-HH:MM".
func parseDays(t *testing.T, text string) []string {
	t.Helper()
	weekly, err := hours.Parse(text)
	require.NoError(t, err)
	var days []string
	for _, intervals := range weekly {
		var parts []string
		for _, interval := range intervals {
			parts = append(parts, interval.Open+"-"+interval.Close)
		}
		days = append(days, strings.Join(parts, " "))
	}
	return days
}

func TestParseReadsDailyHours(t *testing.T) {
	for text, expected := range map[string]string{
		"每天9点-21点":                 "09:00-21:00",
		"24小时":                     "00:00-24:00",
		"全天24小时营业":                 "00:00-24:00",
		"24/7":                     "00:00-24:00",
		"Open 24 hours":            "00:00-24:00",
		"00:00-00:00":              "00:00-24:00",
		"Mo-Su 19:00-02:00":        "19:00-02:00",
		"Mo-Su 09:00-00:00":        "09:00-24:00",
		"MON-SUN,8AM-5PM":          "08:00-17:00",
		"Daily 7.30 a.m. to 12 am": "07:30-24:00",
		"营业时间：０９：００～２２：００":          "09:00-22:00",
		"09:00:00 – 22:00:00":       "09:00-22:00",
		"早上8点半到晚上10点":               "08:30-22:00",
		"下午2点-6点":                   "14:00-18:00",
		"晚上8点-2点":                   "20:00-02:00",
		"中午11点30分—晚上12点":            "11:30-24:00",
		"10:00-次日凌晨2:00":            "10:00-02:00",
		"06:30-14:00; 15:30-21:00":  "06:30-14:00 15:30-21:00",
		"9点-12点 14点-18点":            "09:00-12:00 14:00-18:00",
		"週一至週日 9點-18點":              "09:00-18:00",
		"Mo-Su 08:00-17:00; PH off": "08:00-17:00",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, slices.Repeat([]string{expected}, 7), parseDays(t, text))
		})
	}
}

func TestParseAssignsIntervalsToWeekdays(t *testing.T) {
	const split, allDay, office, morning = "11:00-14:00 17:00-22:00", "00:00-24:00", "09:00-18:00", "09:00-12:00"
	for text, expected := range map[string][]string{
		"周一至周五 11:00-14:00 17:00-22:00  周六,周日 全天":      {split, split, split, split, split, allDay, allDay},
		"Mo 09:00-12:00 Tu-Sa 11:00-14:00,17:00-22:00": {morning, split, split, split, split, split, ""},
		"We-Mo 09:00-18:00":             {office, "", office, office, office, office, office},
		"Tu-Su,PH 09:00-18:00":          {"", office, office, office, office, office, office},
		"9:00-18:00（每周一休息）":             {"", office, office, office, office, office, office},
		"周一闭馆，9:00-18:00":               {"", office, office, office, office, office, office},
		"每天 9:00-18:00；星期天 9:00-12:00":  {office, office, office, office, office, office, morning},
		"工作日 9:00-18:00\n周末 9:00-12:00": {office, office, office, office, office, morning, morning},
		"周一三五 9:00-18:00":               {office, "", office, "", office, "", ""},
		"9am - 6pm (Monday to Friday)":  {office, office, office, office, office, "", ""},
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, parseDays(t, text))
		})
	}
}

func TestParseRefusesAmbiguousText(t *testing.T) {
	for _, text := range []string{
		"9-5", "9:00-4:00", "08:00-05:00", "09:00-09:00", "17:00-11:00", "5-10pm", "2:00-6:00",
		"8:00-11:00, 5:00-9:00",
		"每天 11:00-14:00 周五 17:00-22:00",
		"Mo 09:00-12:00; Mo 10:00-13:00",
		"9:00-18:00 周一至周五，周日休息",
	} {
		_, err := hours.Parse(text)

		assert.Error(t, err, text)
	}
}

func TestParseRefusesIncompleteOrInvalidText(t *testing.T) {
	for _, text := range []string{
		"", "21:00+", "PH,Mo-Su 08:00", "24/7 off", "周一休息", "周一至周五", "电话预约", "9:00-18:00 需预约",
		"09:00-25:00", "09:60-18:00", "9:00-次日10:00", "0.375", strings.Repeat("每天", 300) + "全天",
	} {
		_, err := hours.Parse(text)

		assert.Error(t, err, text)
	}
}

func FuzzParseReturnsValidHoursOrError(f *testing.F) {
	f.Add("周一至周五 11:00-14:00 17:00-22:00  周六,周日 全天")
	f.Add("Mo-We 19:00-02:00; Th off")
	f.Add("早上8点半到次日凌晨2点")
	f.Add("8am-5pm Mon-Fri")
	f.Fuzz(func(t *testing.T, text string) {
		if weekly, err := hours.Parse(text); err == nil {
			require.NoError(t, weekly.Validate())
			assert.NotEqual(t, "{}", weekly.FormatMultirange())
		}
	})
}
