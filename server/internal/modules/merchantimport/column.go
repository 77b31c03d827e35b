package merchantimport

import (
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/spreadsheet"
)

// column is a column's Chinese header.
type column string

const (
	columnExternalID     column = "编号"
	columnName           column = "名称"
	columnIndustry       column = "行业"
	columnCategory       column = "分类"
	columnCity           column = "城市"
	columnArea           column = "区域"
	columnAddress        column = "地址"
	columnLatitude       column = "纬度"
	columnLongitude      column = "经度"
	columnPhones         column = "电话"
	columnHours          column = "营业时间"
	columnIntro          column = "简介"
	columnScope          column = "经营范围"
	columnEnglishName    column = "英文名"
	columnKhmerName      column = "高棉文名"
	columnEnglishAddress column = "英文地址"
)

const (
	// A row with fewer known headers is a title or part of a cover sheet.
	minHeaderColumnCount = 3
	maxLabelLength       = 64
	maxParsedTextLength  = 400
)

type columnDefinition struct {
	column     column
	isRequired bool
	maxLength  int
	aliases    []string
}

// columnDefinitions is in the template's order.
var columnDefinitions = []columnDefinition{
	{columnExternalID, false, maxLabelLength, []string{"商家编号"}},
	{columnName, true, merchant.MaxNameLength, []string{"商家名称", "店名", "店铺名称"}},
	{columnIndustry, false, maxLabelLength, []string{"一级分类"}},
	{columnCategory, true, maxLabelLength, []string{"二级分类"}},
	{columnCity, true, maxLabelLength, nil},
	{columnArea, true, maxLabelLength, []string{"地区"}},
	{columnAddress, false, merchant.MaxAddressLength, []string{"详细地址"}},
	{columnLatitude, false, maxLabelLength, []string{"lat", "latitude"}},
	{columnLongitude, false, maxLabelLength, []string{"lng", "longitude"}},
	{columnPhones, false, maxParsedTextLength, []string{"联系电话", "电话号码"}},
	{columnHours, false, maxParsedTextLength, nil},
	{columnIntro, false, merchant.MaxIntroLength, []string{"商家简介"}},
	{columnScope, false, merchant.MaxScopeLength, nil},
	{columnEnglishName, false, merchant.MaxNameLength, []string{"英文名称"}},
	{columnKhmerName, false, merchant.MaxNameLength, []string{"高棉文名称", "柬文名"}},
	{columnEnglishAddress, false, merchant.MaxAddressLength, nil},
}

var headerNoteRemover = strings.NewReplacer("必填", "", "选填", "")

func findColumn(header string) (column, bool) {
	folded := headerNoteRemover.Replace(catalog.FoldName(header))
	for _, definition := range columnDefinitions {
		if folded == string(definition.column) || slices.Contains(definition.aliases, folded) {
			return definition.column, true
		}
	}
	return "", false
}

func isHeader(cells []string) bool {
	knownCount := 0
	for _, cell := range cells {
		if _, isKnown := findColumn(cell); isKnown {
			knownCount++
		}
	}
	return knownCount >= minHeaderColumnCount
}

// mapColumns returns the index of each column of table, and whether its rows can be read.
func mapColumns(table spreadsheet.Table, report *report) (map[column]int, bool) {
	position := position{sheetName: table.SheetName, rowNumber: table.Header.Number}
	previousErrorCount := report.ErrorCount
	indexes := map[column]int{}
	for index, hasData := range listColumnUsage(table) {
		header := cleanLine(table.Header.GetCell(index))
		found, isKnown := findColumn(header)
		_, isRepeated := indexes[found]
		switch {
		case isRepeated:
			report.addError(issue{position: position, column: found, code: api.ImportCodeDuplicateColumn})
		case isKnown:
			indexes[found] = index
		case hasData:
			// A CSV column past the last one of a workbook has no letters.
			letters, _ := excelize.ColumnNumberToName(index + 1)
			report.addWarning(issue{position: position, column: column(letters), value: header, code: api.ImportCodeUnknownColumn})
		}
	}
	for _, definition := range columnDefinitions {
		if _, exists := indexes[definition.column]; definition.isRequired && !exists {
			report.addError(issue{position: position, column: definition.column, code: api.ImportCodeMissingColumn})
		}
	}
	return indexes, report.ErrorCount == previousErrorCount
}

// listColumnUsage reports for each column of table whether any row has text in it.
func listColumnUsage(table spreadsheet.Table) []bool {
	usage := make([]bool, len(table.Header.Cells))
	for _, row := range table.Rows {
		usage = append(usage, make([]bool, max(0, len(row.Cells)-len(usage)))...)
		for index, cell := range row.Cells {
			usage[index] = usage[index] || strings.TrimSpace(cell) != ""
		}
	}
	return usage
}
