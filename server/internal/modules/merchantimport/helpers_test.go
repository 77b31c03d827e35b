package merchantimport_test

import (
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/merchantimport"
)

const (
	requiredHeader = "名称,分类,城市,区域"
	requiredCells  = "老成都,火锅,金边,堆谷区"
)

func importContent(t *testing.T, server *apitest.Server, content string) api.ImportReport {
	t.Helper()
	report, err := server.Services.MerchantImport.ImportMerchants(t.Context(), merchantimport.Request{Content: strings.NewReader(content)})
	require.NoError(t, err)
	return report
}

func importLines(t *testing.T, server *apitest.Server, lines ...string) api.ImportReport {
	t.Helper()
	return importContent(t, server, strings.Join(lines, "\n"))
}

// importBranches imports one row of the same name and area for each of optionalCells.
func importBranches(t *testing.T, server *apitest.Server, optionalHeader string, optionalCells ...string) api.ImportReport {
	t.Helper()
	lines := []string{requiredHeader + "," + optionalHeader}
	for _, cells := range optionalCells {
		lines = append(lines, requiredCells+","+cells)
	}
	return importLines(t, server, lines...)
}

func importWorkbook(t *testing.T, server *apitest.Server, workbook *excelize.File) api.ImportReport {
	t.Helper()
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return importContent(t, server, content.String())
}

func readSampleFile(t *testing.T) string {
	t.Helper()
	content, err := os.ReadFile("testdata/merchants.csv")
	require.NoError(t, err)
	return string(content)
}

func listMerchants(t *testing.T, server *apitest.Server) []merchant.Merchant {
	t.Helper()
	var merchants []merchant.Merchant
	require.NoError(t, server.DB.Order("external_id, address").Find(&merchants).Error)
	return merchants
}

func getOnlyMerchant(t *testing.T, server *apitest.Server) merchant.Merchant {
	t.Helper()
	merchants := listMerchants(t, server)
	require.Len(t, merchants, 1)
	return merchants[0]
}

// formatIssues returns "row:column:code" for each issue.
func formatIssues(issues []api.ImportIssue) []string {
	return api.MapItems(issues, func(issue api.ImportIssue) string {
		return fmt.Sprintf("%d:%s:%s", api.GetValue(issue.RowNumber), api.GetValue(issue.Column), issue.Code)
	})
}

func buildUnchangedReport(rowCount int) api.ImportReport {
	return api.ImportReport{IsWritten: true, RowCount: rowCount, UnchangedCount: rowCount, Errors: []api.ImportIssue{}, Warnings: []api.ImportIssue{}}
}
