package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/platform/phone"
)

func TestNormalizeGivesEverySpellingOneForm(t *testing.T) {
	for expected, spellings := range map[string][]string{
		"+85512345678": {
			"012 345 678", "+855 012 345 678", "+855 (0)12 345 678", "０１２３４５６７８", "0085512345678", "85512345678",
			"(+855) 12-345-678", "12345678", "12345678.0", "012.345.678", "០១២ ៣៤៥ ៦៧៨", "012\u00a0345\u2011678",
			"012 345 678（微信同号）", "\u202a012 345 678\u202c", "Tel: 012345678",
		},
		"+855972345678":  {"097 234 5678"},
		"+85523234567":   {"023 234 567"},
		"+8613800000000": {"008613800000000", "13800000000", "+86 138 0000 0000", "手机13800000000"},
	} {
		for _, spelling := range spellings {
			actual, err := phone.Normalize(spelling)

			require.NoError(t, err, spelling)
			assert.Equal(t, expected, actual, spelling)
		}
	}
}

func TestNormalizeRefusesAnythingButOneValidNumber(t *testing.T) {
	for _, text := range []string{
		"", "无", "012 345", "1.2345678E7", "8.55972E+11", "012345678,0972345678", "QQ 12345678", "13800000000@163.com",
	} {
		_, err := phone.Normalize(text)

		assert.ErrorIs(t, err, phone.ErrInvalid, text)
	}
}

func TestParseListSplitsOnEverySeparator(t *testing.T) {
	for _, separator := range []string{"/", ",", ";", "、", "，", "；", "\n", " / ", " ", "或"} {
		numbers, _ := phone.ParseList("012 345 678" + separator + "097 234 5678")

		assert.Equal(t, []string{"+85512345678", "+855972345678"}, numbers, "separator %q", separator)
	}
}

func TestParseListReportsInvalidPartBesideValidNumber(t *testing.T) {
	numbers, invalidParts := phone.ParseList("012 345 678 / 679")

	assert.Equal(t, []string{"+85512345678"}, numbers)
	assert.Equal(t, []string{"679"}, invalidParts)
}

func TestParseListDropsDuplicates(t *testing.T) {
	numbers, _ := phone.ParseList("012 345 678, +85512345678")

	assert.Equal(t, []string{"+85512345678"}, numbers)
}

func FuzzParseListReturnsNormalizedNumbers(f *testing.F) {
	f.Add("+855 (0)12 345 678 / 097 234 5678")
	f.Add("008613800000000（微信同号）")
	f.Add("8.55972E+11")
	f.Fuzz(func(t *testing.T, text string) {
		numbers, _ := phone.ParseList(text)
		for _, number := range numbers {
			actual, err := phone.Normalize(number)

			require.NoError(t, err, number)
			assert.Equal(t, number, actual)
		}
	})
}
