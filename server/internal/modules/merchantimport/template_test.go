package merchantimport_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"jianlin/server/internal/apitest"
)

func downloadTemplate(t *testing.T, server *apitest.Server) *excelize.File {
	t.Helper()
	response := server.SignInModerator(t).Get(t, "/admin/merchant-imports/template")
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return workbook
}

func readSheets(t *testing.T, workbook *excelize.File) map[string][][]string {
	t.Helper()
	sheets := map[string][][]string{}
	for _, sheetName := range workbook.GetSheetList() {
		rows, err := workbook.GetRows(sheetName)
		require.NoError(t, err)
		sheets[sheetName] = rows
	}
	return sheets
}

func TestShippedTemplateIsCurrent(t *testing.T) {
	t.Parallel()
	shipped, err := excelize.OpenFile("../../../merchant-import-template.xlsx")
	require.NoError(t, err)

	expected := readSheets(t, downloadTemplate(t, apitest.NewServer(t)))

	assert.Equal(t, expected, readSheets(t, shipped), "run: jianlin write-import-template > merchant-import-template.xlsx")
}

func TestNumericPhoneCellIsACambodianNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	workbook := downloadTemplate(t, server)
	require.NoError(t, workbook.SetSheetRow("商家", "A2", &[]any{1, "老成都", nil, "火锅", "金边", "堆谷区", nil, 11.5496, 104.9, 12345678}))

	importWorkbook(t, server, workbook)

	assert.EqualValues(t, []string{"+85512345678"}, getOnlyMerchant(t, server).Phones)
}

func TestTemplateWithCoverSheetAndMergedCategoryEqualsTheCleanFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	importLines(t, server, requiredHeader, requiredCells, "蜀香居,火锅,金边,隆边区")
	workbook := downloadTemplate(t, server)
	require.NoError(t, workbook.SetSheetRow("商家", "B2", &[]any{"老成都", nil, "火锅", "金边", "堆谷区"}))
	require.NoError(t, workbook.SetSheetRow("商家", "B3", &[]any{"蜀香居", nil, nil, "金边", "隆边区"}))
	require.NoError(t, workbook.MergeCell("商家", "D2", "D3"))
	require.NoError(t, workbook.MoveSheet("填写说明", "商家"))

	report := importWorkbook(t, server, workbook)

	assert.Equal(t, buildUnchangedReport(2), report)
}
