package contact_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jianlin/server/internal/platform/contact"
)

func TestNormalizeTelegramAcceptsUsernamesAndLinks(t *testing.T) {
	for _, text := range []string{"chen_88", " @chen_88 ", "＠ｃｈｅｎ＿８８", "t.me/chen_88", "https://t.me/chen_88/", "\u202a@chen_88\u202c"} {
		actual, err := contact.NormalizeTelegram(text)

		assert.NoError(t, err, text)
		assert.Equal(t, "chen_88", actual, text)
	}
}

func TestNormalizeTelegramRefusesOtherText(t *testing.T) {
	for _, text := range []string{"", "@abc", "陈女士", "chen 88", "https://example.com/chen_88", "012345678"} {
		_, err := contact.NormalizeTelegram(text)

		assert.ErrorIs(t, err, contact.ErrInvalidTelegram, text)
	}
}

func TestMaskPhoneKeepsOnlyAPrefix(t *testing.T) {
	assert.Equal(t, "012 *** ***", contact.MaskPhone("+85512345678"))
	assert.Equal(t, "+86 *** ***", contact.MaskPhone("+8613800000000"))
}

func TestMaskTextHidesContactDetails(t *testing.T) {
	expectedByText := map[string]string{
		"电话012 - 345 - 678":       "电话***",
		"电话012\u200b345\u200b678": "电话***",
		"飞机：other_name":           "飞机：***",
		"Telegram: other_name":    "Telegram: ***",
		"TG号 other_name":          "TG号 ***",
		"电话012 345 678，随时看房":      "电话***，随时看房",
		"电话+855 (0)12-345-678":    "电话***",
		"电话０１２３４５６７８":             "电话***",
		"微信13800000000":           "微信***",
		"飞机 @other_name":          "飞机 @***",
		"https://t.me/other_name": "https://t.me/***",
		"飞机号Chen_88":              "飞机号***",
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, contact.MaskText(text, "chen_88"))
	}
}

func TestMaskTextKeepsDatesAndPrices(t *testing.T) {
	for _, text := range []string{"2027-03-01 起租", "租期 2027.03.01 - 2027.08.31", "预算 1200-1500", "总价 120000 - 150000 美元", "售价 1,250,000", "310街 25层"} {
		assert.Equal(t, text, contact.MaskText(text, ""))
	}
}
