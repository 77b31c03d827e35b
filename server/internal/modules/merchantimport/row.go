package merchantimport

import (
	"fmt"
	"slices"
	"unicode/utf8"

	"jianlin/server/api"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/hours"
	"jianlin/server/internal/platform/phone"
	"jianlin/server/internal/platform/spreadsheet"
)

// importRow is a row whose required cells are valid.
type importRow struct {
	position
	profile
	// match is the stored merchant that the row updates, or nil for a new one.
	match *storedMerchant
}

// parseFile returns the valid rows of file, and adds the issues of all its rows to report.
func parseFile(file spreadsheet.File, catalog catalogIndex, report *report) []*importRow {
	for _, sheetName := range file.SkippedSheetNames {
		report.addWarning(issue{position: position{sheetName: sheetName}, code: api.ImportCodeSkippedSheet})
	}
	if len(file.Tables) == 0 {
		report.addError(issue{code: api.ImportCodeMissingHeader})
	}
	var rows []*importRow
	for _, table := range file.Tables {
		rows = append(rows, parseTable(table, catalog, report)...)
	}
	if report.RowCount == 0 && report.ErrorCount == 0 {
		report.addError(issue{code: api.ImportCodeNoRows})
	}
	return rows
}

func parseTable(table spreadsheet.Table, catalog catalogIndex, report *report) []*importRow {
	columnIndexes, isReadable := mapColumns(table, report)
	if !isReadable {
		return nil
	}
	var rows []*importRow
	for _, source := range table.Rows {
		// Tables pasted below one another repeat the header.
		if slices.Equal(source.Cells, table.Header.Cells) || isTotalRow(source, columnIndexes) {
			continue
		}
		report.RowCount++
		previousErrorCount := report.ErrorCount
		parser := rowParser{position: position{table.SheetName, source.Number}, catalog: catalog, report: report}
		parser.readCells(source, columnIndexes)
		if values := parser.parseProfile(); report.ErrorCount == previousErrorCount {
			rows = append(rows, &importRow{position: parser.position, profile: values})
		}
	}
	return rows
}

// isTotalRow recognizes a footer such as "合计 120 家", which unlike a merchant named Total has no city or area.
func isTotalRow(source spreadsheet.Row, columnIndexes map[column]int) bool {
	return source.GetCell(columnIndexes[columnCity]) == "" && source.GetCell(columnIndexes[columnArea]) == "" &&
		slices.ContainsFunc(source.Cells, totalLabelPattern.MatchString)
}

type rowParser struct {
	position
	catalog catalogIndex
	report  *report
	// cells holds the cleaned text of each usable cell.
	cells map[column]string
}

func (p *rowParser) readCells(source spreadsheet.Row, columnIndexes map[column]int) {
	p.cells = make(map[column]string, len(columnIndexes))
	for _, definition := range columnDefinitions {
		index, exists := columnIndexes[definition.column]
		if !exists {
			continue
		}
		text := cleanCell(definition.column, source.GetCell(index))
		code, message := checkCell(definition, text)
		found := issue{position: p.position, column: definition.column, value: text, code: code, message: message}
		switch {
		case code == "":
			p.cells[definition.column] = text
		case definition.isRequired:
			p.report.addError(found)
		case code != api.ImportCodeBlankCell:
			p.report.addWarning(found)
		}
	}
}

func cleanCell(column column, text string) string {
	if column == columnIntro || column == columnPhones {
		return cleanParagraphs(text)
	}
	return cleanLine(text)
}

// checkCell returns an empty code for text that can be used.
func checkCell(definition columnDefinition, text string) (code api.ImportCode, message string) {
	length := utf8.RuneCountInString(text)
	switch {
	case text == "" || placeholderPattern.MatchString(text):
		return api.ImportCodeBlankCell, ""
	case length > definition.maxLength:
		return api.ImportCodeTooLong, fmt.Sprintf("the cell must have at most %d characters, received %d", definition.maxLength, length)
	case formulaErrorPattern.MatchString(text):
		return api.ImportCodeFormulaError, ""
	case garbledTextPattern.MatchString(text):
		return api.ImportCodeGarbledText, ""
	case scientificPattern.MatchString(text):
		return api.ImportCodeScientificNotation, ""
	default:
		return "", ""
	}
}

func (p *rowParser) parseProfile() profile {
	return profile{
		ExternalID:     p.cells[columnExternalID],
		Name:           p.cells[columnName],
		EnglishName:    p.cells[columnEnglishName],
		KhmerName:      p.cells[columnKhmerName],
		Address:        p.cells[columnAddress],
		EnglishAddress: p.cells[columnEnglishAddress],
		Intro:          p.cells[columnIntro],
		Scope:          p.cells[columnScope],
		CategoryID:     p.parseCategoryID(),
		AreaID:         p.parseAreaID(),
		Location:       p.parseLocation(),
		Phones:         p.parsePhones(),
		Hours:          p.parseHours(),
	}
}

func (p *rowParser) parseCategoryID() string {
	if p.cells[columnCategory] == "" {
		return ""
	}
	category, exists := p.catalog.findSubcategory(p.cells[columnCategory])
	if !exists {
		p.report.addError(p.buildIssue(columnCategory, api.ImportCodeUnknownCategory))
		return ""
	}
	if industry := p.cells[columnIndustry]; industry != "" && !p.catalog.isIndustryOf(category, industry) {
		p.report.addWarning(p.buildIssue(columnIndustry, api.ImportCodeIndustryMismatch))
	}
	return category.ID
}

func (p *rowParser) parseAreaID() string {
	if p.cells[columnCity] == "" || p.cells[columnArea] == "" {
		return ""
	}
	city, exists := p.catalog.FindCity(p.cells[columnCity])
	if !exists {
		p.report.addError(p.buildIssue(columnCity, api.ImportCodeUnknownCity))
		return ""
	}
	area, exists := p.catalog.FindArea(city.ID, p.cells[columnArea])
	if !exists {
		p.report.addError(p.buildIssue(columnArea, api.ImportCodeUnknownArea))
	}
	return area.ID
}

func (p *rowParser) parseLocation() *api.Coordinates {
	if p.cells[columnLatitude] == "" && p.cells[columnLongitude] == "" {
		return nil
	}
	lat, isLatValid := parseCoordinate(p.cells[columnLatitude])
	lng, isLngValid := parseCoordinate(p.cells[columnLongitude])
	switch {
	case !isLatValid:
		p.report.addWarning(p.buildIssue(columnLatitude, api.ImportCodeInvalidCoordinate))
	case !isLngValid:
		p.report.addWarning(p.buildIssue(columnLongitude, api.ImportCodeInvalidCoordinate))
	case geo.Point{Lat: lat, Lng: lng}.IsInCambodia():
		return &api.Coordinates{Lat: lat, Lng: lng}
	case geo.Point{Lat: lng, Lng: lat}.IsInCambodia():
		p.report.addWarning(p.buildIssue(columnLatitude, api.ImportCodeSwappedCoordinates))
	default:
		found := p.buildIssue(columnLatitude, api.ImportCodeOutsideCambodia)
		found.value = fmt.Sprintf("%g, %g", lat, lng)
		p.report.addWarning(found)
	}
	return nil
}

// parsePhones keeps the valid numbers of a cell that also holds an invalid one.
func (p *rowParser) parsePhones() []string {
	text := p.cells[columnPhones]
	if text == "" {
		return nil
	}
	numbers, invalidParts := phone.ParseList(text)
	if len(numbers) == 0 {
		invalidParts = []string{text}
	}
	for _, part := range invalidParts {
		p.report.addWarning(issue{position: p.position, column: columnPhones, value: part, code: api.ImportCodeInvalidPhone})
	}
	if len(numbers) > merchant.MaxPhoneCount {
		found := p.buildIssue(columnPhones, api.ImportCodeTooManyPhones)
		found.message = fmt.Sprintf("only the first %d of %d numbers are kept", merchant.MaxPhoneCount, len(numbers))
		p.report.addWarning(found)
		return numbers[:merchant.MaxPhoneCount]
	}
	return numbers
}

func (p *rowParser) parseHours() hours.Weekly {
	if p.cells[columnHours] == "" {
		return nil
	}
	weekly, err := hours.Parse(p.cells[columnHours])
	if err != nil {
		found := p.buildIssue(columnHours, api.ImportCodeInvalidHours)
		found.message = err.Error()
		p.report.addWarning(found)
	}
	return weekly
}

func (p *rowParser) buildIssue(column column, code api.ImportCode) issue {
	return issue{position: p.position, column: column, value: p.cells[column], code: code}
}
