package spreadsheet_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/simplifiedchinese"
	"golang.org/x/text/encoding/unicode"

	"jianlin/server/internal/platform/spreadsheet"
)

const cleanCSV = "名称,地址,分类\n老成都,,火锅\n"

func readContent(content string) (spreadsheet.File, error) {
	return spreadsheet.ReadFile(strings.NewReader(content), func(cells []string) bool { return slices.Contains(cells, "名称") })
}

func readRows(t *testing.T, content string) []spreadsheet.Row {
	t.Helper()
	file, err := readContent(content)
	require.NoError(t, err)
	require.Len(t, file.Tables, 1)
	return file.Tables[0].Rows
}

func encodeText(t *testing.T, target encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := target.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestCSVVariantsGiveTheSameCells(t *testing.T) {
	for name, content := range map[string]string{
		"byte order mark":    "\ufeff" + cleanCSV,
		"CRLF":               strings.ReplaceAll(cleanCSV, "\n", "\r\n"),
		"CR":                 strings.ReplaceAll(cleanCSV, "\n", "\r"),
		"semicolons":         "sep=;\n" + strings.ReplaceAll(cleanCSV, ",", ";"),
		"tabs":               strings.ReplaceAll(cleanCSV, ",", "\t"),
		"UTF-16":             encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), cleanCSV),
		"title":              "金边\"华人\"商家\n\n" + cleanCSV,
		"empty rows":         strings.ReplaceAll(cleanCSV, "\n", "\n\n,,\n"),
		"spaces after comma": "名称, 地址, 分类\n老成都, , \"火锅\"",
	} {
		t.Run(name, func(t *testing.T) {
			rows := readRows(t, content)

			require.Len(t, rows, 1)
			assert.Equal(t, []string{"老成都", "", "火锅"}, rows[0].Cells)
		})
	}
}

func TestCSVRowNumbersMatchASpreadsheetProgram(t *testing.T) {
	rows := readRows(t, "名称,地址\n\n老成都,\"一楼\n二楼\"\n蜀香居,三楼\n")

	assert.Equal(t, []int{3, 4}, []int{rows[0].Number, rows[1].Number})
}

func TestGBKTextIsRefused(t *testing.T) {
	_, err := readContent(encodeText(t, simplifiedchinese.GBK, cleanCSV))

	assert.ErrorIs(t, err, spreadsheet.ErrNotUnicode)
}

func TestMalformedCSVRowIsNamedWithItsCause(t *testing.T) {
	for line, expected := range map[string]error{
		`"老成都"川菜馆,,川湘菜`:       spreadsheet.ErrMisplacedQuote,
		`"老成都,,川湘菜`:           spreadsheet.ErrMisplacedQuote,
		`老成都,No. 5, St 63,火锅`: spreadsheet.ErrExtraCells,
		`老成都,No. 5, St 63,`:   spreadsheet.ErrExtraCells,
	} {
		_, err := readContent(cleanCSV + line + "\n蜀香居,,火锅\n")

		assert.Equal(t, &spreadsheet.RowError{RowNumber: 3, Err: expected}, err, line)
	}
}

func TestOversizedCSVIsRefused(t *testing.T) {
	for name, content := range map[string]string{
		"bytes": strings.Repeat("a", 33<<20),
		"rows":  cleanCSV + strings.Repeat("a\n", 200_000),
		"cells": cleanCSV + strings.Repeat(",", 4_000_000),
	} {
		_, err := readContent(content)

		assert.ErrorIs(t, err, spreadsheet.ErrTooLarge, name)
	}
}
