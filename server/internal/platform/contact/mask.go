package contact

import (
	"regexp"
	"strings"
)

const (
	mask                   = "***"
	visiblePhonePrefixSize = 3
)

var (
	telegramInTextPattern = regexp.MustCompile(`(?i)([@＠]|\b(?:t|telegram)\.me/)\+?\w{4,}`)
	// 飞机 and 电报 are what posters call Telegram.
	labelledTelegramPattern = regexp.MustCompile(`(?i)((?:\b(?:telegram|tg)\b|飞机|电报)号?[:：\p{Zs}]*)[a-z]\w{3,}`)

	// Eight or more digits count as a phone number, unless they form dates or a range of round prices.
	digitRunPattern   = regexp.MustCompile(`[+＋]?\p{Nd}(?:[\p{Zs}\p{Pd}\p{Cf}().（）]{0,3}\p{Nd}){7,}`)
	datesPattern      = regexp.MustCompile(`^(?:20\d\d[-.]\d\d?[-.]\d\d?[ \p{Pd}]*){1,2}$`)
	priceRangePattern = regexp.MustCompile(`^[1-9]\d{1,5}0 ?\p{Pd} ?[1-9]\d{1,5}0$`)
)

// MaskPhone keeps only the carrier prefix of a Cambodian E.164 number, or the first characters of a foreign one.
func MaskPhone(number string) string {
	if national, isCambodian := strings.CutPrefix(number, "+855"); isCambodian {
		number = "0" + national
	}
	return number[:min(visiblePhonePrefixSize, len(number))] + " " + mask + " " + mask
}

// MaskTelegram keeps only the first letter of username.
func MaskTelegram(username string) string {
	return username[:min(1, len(username))] + mask
}

// MaskText hides the contact details that a poster repeats in prose: phone numbers, @names, t.me links, names
// labelled as Telegram, and telegramUsername, which may be empty.
func MaskText(text, telegramUsername string) string {
	text = telegramInTextPattern.ReplaceAllString(text, "${1}"+mask)
	text = labelledTelegramPattern.ReplaceAllString(text, "${1}"+mask)
	if telegramUsername != "" {
		text = regexp.MustCompile("(?i)"+regexp.QuoteMeta(telegramUsername)).ReplaceAllString(text, mask)
	}
	return digitRunPattern.ReplaceAllStringFunc(text, func(digitRun string) string {
		if datesPattern.MatchString(digitRun) || priceRangePattern.MatchString(digitRun) {
			return digitRun
		}
		return mask
	})
}
