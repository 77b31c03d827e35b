package spreadsheet_test

import (
	"archive/zip"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"jianlin/server/internal/platform/spreadsheet"
)

func addSheet(t *testing.T, workbook *excelize.File, sheetName string, rows ...[]any) {
	t.Helper()
	_, err := workbook.NewSheet(sheetName)
	require.NoError(t, err)
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+1), &row))
	}
}

func saveWorkbook(t *testing.T, workbook *excelize.File, options ...excelize.Options) string {
	t.Helper()
	var content strings.Builder
	require.NoError(t, workbook.Write(&content, options...))
	return content.String()
}

func TestWorkbookTableIsFoundBehindACoverSheetAndATitle(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "封面", []any{"金边商家名录"})
	addSheet(t, workbook, "商家", []any{"2027 年"}, nil, []any{"名称"}, nil, []any{"老成都"})

	rows := readRows(t, saveWorkbook(t, workbook))

	assert.Equal(t, []spreadsheet.Row{{Number: 5, Cells: []string{"老成都"}}}, rows)
}

func TestEverySheetWithAHeaderIsRead(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "金边", []any{"名称"}, []any{"老成都"})
	addSheet(t, workbook, "西港", []any{"名称"}, []any{"蜀香居"})

	file, err := readContent(saveWorkbook(t, workbook))

	require.NoError(t, err)
	assert.Len(t, file.Tables, 2)
}

func TestHiddenAndHeaderlessDataSheetsAreReportedAsSkipped(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "旧数据", []any{"名称"}, []any{"老成都", "火锅", "金边", "堆谷区"})
	addSheet(t, workbook, "续表", []any{"蜀香居", "火锅", "金边", "堆谷区"})
	require.NoError(t, workbook.SetSheetVisible("旧数据", false))

	file, err := readContent(saveWorkbook(t, workbook))

	require.NoError(t, err)
	assert.Equal(t, spreadsheet.File{SkippedSheetNames: []string{"旧数据", "续表"}}, file)
}

func TestMergedCellAppliesToEachOfItsRows(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "商家", []any{"名称", "分类"}, []any{"老成都", "火锅"}, []any{"蜀香居"}, []any{"家家福"})
	require.NoError(t, workbook.MergeCell("商家", "B2", "B3"))

	rows := readRows(t, saveWorkbook(t, workbook))

	assert.Equal(t, []string{"火锅", "火锅", ""}, []string{rows[0].GetCell(1), rows[1].GetCell(1), rows[2].GetCell(1)})
}

func TestNumberFormatDoesNotRoundACell(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "商家", []any{"名称", "纬度"}, []any{"老成都", 11.55147})
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("0.00")})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("商家", "B2", "B2", styleID))

	rows := readRows(t, saveWorkbook(t, workbook))

	assert.Equal(t, "11.55147", rows[0].GetCell(1))
}

func TestNumberStoredWithAnExponentIsWrittenOut(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, "商家", []any{"名称", "电话"})
	require.NoError(t, workbook.SetCellDefault("商家", "B2", "1.2345678E7"))

	rows := readRows(t, saveWorkbook(t, workbook))

	assert.Equal(t, "12345678", rows[0].GetCell(1))
}

func TestUnreadableWorkbookIsRefusedWithItsCause(t *testing.T) {
	for expected, content := range map[error]string{
		spreadsheet.ErrEncrypted:      saveWorkbook(t, excelize.NewFile(), excelize.Options{Password: "secret"}),
		spreadsheet.ErrLegacyWorkbook: "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + strings.Repeat("\x00", 504),
		spreadsheet.ErrCorrupt:        saveWorkbook(t, excelize.NewFile())[:1000],
	} {
		_, err := readContent(content)

		assert.ErrorIs(t, err, expected)
	}
}

func TestZipBombIsRefusedBeforeItIsInflated(t *testing.T) {
	for partName, declaredBytes := range map[string]uint64{"xl/worksheets/sheet1.xml": 1 << 30, "xl/styles.xml": 100 << 20} {
		var content strings.Builder
		archive := zip.NewWriter(&content)
		_, err := archive.CreateRaw(&zip.FileHeader{Name: partName, Method: zip.Deflate, UncompressedSize64: declaredBytes})
		require.NoError(t, err)
		require.NoError(t, archive.Close())

		_, err = readContent(content.String())

		assert.ErrorIs(t, err, spreadsheet.ErrTooLarge, partName)
	}
}
