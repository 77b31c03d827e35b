package merchantimport_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

func TestImportStoresEveryColumn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	importContent(t, server, readSampleFile(t))

	id := listMerchants(t, server)[0].ID
	assert.Equal(t, api.Merchant{
		ID:             id,
		Name:           "老成都川菜馆",
		EnglishName:    new("Chengdu Café"),
		KhmerName:      new("ភោជនីយដ្ឋានឆេងទូ"),
		CategoryID:     "sichuan-hunan",
		AreaID:         "boeng-keng-kang",
		Address:        new("63街12号"),
		EnglishAddress: new("No. 12, Street 63"),
		Location:       &api.Coordinates{Lat: 11.5496, Lng: 104.92365},
		Phones:         []string{"+85512345678", "+855972345678"},
		Hours:          new(slices.Repeat(api.WeeklyHours{{{Open: "09:00", Close: "21:00"}}}, 7)),
		Intro:          new("招牌\"水煮鱼\"。\n二楼有包间。"),
		Scope:          new("川菜、外卖"),
		AmbienceImages: []api.Image{},
		MenuImages:     []api.Image{},
		Products:       []api.Product{},
		Ownership:      api.OwnershipUnclaimed,
	}, server.GetMerchant(t, id))
}

func TestImportedMerchantIsSearchable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	importContent(t, server, readSampleFile(t))

	assert.Len(t, server.SearchMerchants(t, "haifeng").Items, 1)
}

func TestSavedVariantsEqualTheCleanFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clean := readSampleFile(t)
	header, rows, _ := strings.Cut(clean, "\n")
	importContent(t, server, clean)

	for name, variant := range map[string]string{
		"byte order mark and CRLF": "\ufeff" + strings.ReplaceAll(clean, "\n", "\r\n"),
		"title and empty rows":     "商家名录,,\n\n" + header + "\n,,,\n" + rows + ",,,\n",
		"padded headers":           strings.ReplaceAll(header, ",", " ,\u3000") + "\n" + rows,
		"annotated headers":        strings.NewReplacer("名称", "名稱（必填）", "电话", "联系电话").Replace(clean),
		"total row":                clean + "合计,3 家",
		"repeated header":          clean + header,
		"lost leading zeros":       strings.NewReplacer("\n00", "\n", "023234567", "23234567").Replace(clean),
		"text guards":              strings.NewReplacer("\n001", "\n'001", "\n002", "\n\"=\"\"002\"\"\"").Replace(clean),
		"placeholders":             strings.Replace(clean, "酒吧街,,,,,", "酒吧街,-,N/A,N/A,无,NULL", 1),
		"invisible characters":     strings.NewReplacer("海风超市", "\u200b海风超市\u00a0\x00", "é", "e\u0301").Replace(clean),
		"city and area aliases":    strings.NewReplacer("金边,BKK1", "PHNOM PENH,万景岗区", "西港", "西哈努克港").Replace(clean),
		"coordinate notations":     strings.NewReplacer("11.5496", `"11,5496"`, "10.6105", `"10°36'37.8""N"`).Replace(clean),
		"reordered columns":        "区域;城市;分类;名称;编号\nBKK1;金边;川湘菜;老成都川菜馆;001\n四区;西港;超市便利;海风超市;002\n酒吧街;暹粒;民宿客栈;榕树客栈;003",
	} {
		assert.Equal(t, buildUnchangedReport(3), importContent(t, server, variant), name)
	}
}

func TestBadRequiredCellIsAnErrorNamingRowColumnAndCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for expected, line := range map[string]string{
		"3:名称:blank_cell":       ",火锅,金边,堆谷区",
		"3:名称:formula_error":    "#N/A,火锅,金边,堆谷区",
		"3:名称:garbled_text":     "?????? 咖啡,火锅,金边,堆谷区",
		"3:名称:too_long":         strings.Repeat("长", 201) + ",火锅,金边,堆谷区",
		"3:分类:unknown_category": "蜀香居,餐饮美食,金边,堆谷区",
		"3:城市:unknown_city":     "蜀香居,火锅,曼谷,堆谷区",
		"3:区域:unknown_area":     "蜀香居,火锅,西港,堆谷区",
		"3::misplaced_quote":    `"老成都"川菜馆,火锅,金边,堆谷区`,
	} {
		report := importLines(t, server, requiredHeader, requiredCells, line)

		assert.Equal(t, []string{expected}, formatIssues(report.Errors))
	}
}

func TestOneErrorPreventsEveryWrite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	report := importLines(t, server, requiredHeader, requiredCells, "蜀香居,,金边,堆谷区")

	assert.False(t, report.IsWritten)
	assert.Empty(t, listMerchants(t, server))
}

func TestUnusableFileIsAnErrorNamingTheCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for expected, content := range map[string]string{
		"0::missing_header":     requiredCells,
		"0::no_rows":            requiredHeader,
		"0::not_unicode":        "\xc3\xfb\xb3\xc6",
		"0::legacy_workbook":    "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
		"1:区域:missing_column":   "名称,分类,城市\n老成都,火锅,金边",
		"1:名称:duplicate_column": requiredHeader + ",店名\n" + requiredCells + ",蜀香居",
	} {
		assert.Equal(t, []string{expected}, formatIssues(importContent(t, server, content).Errors))
	}
}

func TestBadOptionalCellIsAWarningAndChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	importLines(t, server, requiredHeader, requiredCells)

	for _, testCase := range []struct{ header, cells, expected string }{
		{"电话", "8.55972E+11", "2:电话:scientific_notation"},
		{"电话", "012 345", "2:电话:invalid_phone"},
		{"纬度,经度", "104.92,11.55", "2:纬度:swapped_coordinates"},
		{"纬度,经度", "11.55,", "2:经度:invalid_coordinate"},
		{"纬度,经度", "0,0", "2:纬度:outside_cambodia"},
		{"营业时间", "9-5", "2:营业时间:invalid_hours"},
		{"简介", "#REF!", "2:简介:formula_error"},
		{"微信", "laochengdu", "1:E:unknown_column"},
	} {
		report := importBranches(t, server, testCase.header, testCase.cells)

		assert.Equal(t, []string{testCase.expected}, formatIssues(report.Warnings))
		assert.Equal(t, 1, report.UnchangedCount, testCase.expected)
	}
}

func TestValidPhoneIsKeptBesideAnInvalidOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	importBranches(t, server, "电话", "012 345 678 / 679")

	assert.EqualValues(t, []string{"+85512345678"}, getOnlyMerchant(t, server).Phones)
}
