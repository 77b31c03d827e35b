package merchantimport

import (
	"cmp"
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"
)

// Seven decimals are about one centimetre. A workbook stores 11.5496 as 11.549599999999999.
const coordinatePrecision = 1e7

var (
	// placeholderPattern matches what people and export tools write for "no value".
	placeholderPattern  = regexp.MustCompile(`(?i)^([\p{Pd}/\\?？.]+|n/?a|null|none|nan|\\N|无|無|暂无|未知)$`)
	formulaErrorPattern = regexp.MustCompile(`^(#(N/A|NAME\?|[A-Z/0]+!|#{2,})|Err:\d+)$`)
	totalLabelPattern   = regexp.MustCompile(`(?i)^(合计|总计|小计|total)[:：]?$`)
	// A lossy save in a legacy encoding replaces Khmer or Chinese characters.
	garbledTextPattern = regexp.MustCompile(`\?{3,}|\x{FFFD}|锟斤拷`)
	scientificPattern  = regexp.MustCompile(`^\d([.,]\d+[eE]\+?|E\+)\d+$`)
	// Export tools keep a spreadsheet from reinterpreting text by writing ="001" or '001.
	textGuardPattern   = regexp.MustCompile(`^(?:="(.*)"|'([\d+][\d ]*))$`)
	wholeNumberPattern = regexp.MustCompile(`^0*(\d+)(?:\.0+)?$`)
	// The groups are degrees, minutes and seconds.
	coordinatePattern = regexp.MustCompile(`(?i)^[NE+]? ?(-?\d+(?:\.\d+)?)(?:°(?: ?([0-5]?\d(?:\.\d+)?)['′](?: ?([0-5]?\d(?:\.\d+)?)["″])?)?)? ?[NE]?$`)
)

// cleanLine returns text on one line, with single spaces and without invisible characters.
func cleanLine(text string) string {
	visible := strings.Map(func(character rune) rune {
		// Joiners shape Khmer and emoji.
		isJoiner := unicode.Is(unicode.Join_Control, character)
		if unicode.In(character, unicode.Cc, unicode.Cf) && !unicode.IsSpace(character) && !isJoiner {
			return -1
		}
		return character
	}, text)
	return textGuardPattern.ReplaceAllString(strings.Join(strings.Fields(norm.NFC.String(visible)), " "), "$1$2")
}

// cleanParagraphs is cleanLine for text whose line breaks have a meaning.
func cleanParagraphs(text string) string {
	var lines []string
	for line := range strings.Lines(text) {
		lines = append(lines, cleanLine(line))
	}
	return strings.TrimSpace(strings.Join(lines, "\n"))
}

// parseCoordinate reads 11.5496, 11,5496 and 11°32'58.6"N.
func parseCoordinate(text string) (float64, bool) {
	groups := coordinatePattern.FindStringSubmatch(strings.ReplaceAll(width.Fold.String(text), ",", "."))
	if groups == nil {
		return 0, false
	}
	degrees := 0.0
	for index, unitsPerDegree := range []float64{1, 60, 3600} {
		value, err := strconv.ParseFloat(cmp.Or(groups[index+1], "0"), 64)
		if err != nil {
			return 0, false
		}
		degrees += value / unitsPerDegree
	}
	return math.Round(degrees*coordinatePrecision) / coordinatePrecision, true
}

// foldIdentity makes a name or an address independent of case, width and spaces.
func foldIdentity(text string) string {
	return strings.ToLower(strings.ReplaceAll(width.Fold.String(cleanLine(text)), " ", ""))
}

// foldExternalID equates the forms that a spreadsheet gives a number: 007, 7 and 7.0.
func foldExternalID(externalID string) string {
	return wholeNumberPattern.ReplaceAllString(width.Fold.String(externalID), "$1")
}
