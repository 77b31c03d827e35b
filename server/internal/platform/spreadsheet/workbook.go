package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"path"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

const (
	maxUnzippedBytes = 128 << 20
	// excelize streams larger worksheets and shared strings, but decodes any other XML part whole.
	maxDecodedPartBytes = 8 << 20
	// A sheet with fewer filled cells in every row is a cover or a page of notes.
	minDataRowWidth = 4
)

// Google Sheets and Java programs store the number 12345678, exactly, as 1.2345678E7. The rounded
// text that a spreadsheet displays differs by its plus sign: 1.23457E+07.
var storedExponentPattern = regexp.MustCompile(`^\d\.\d+E\d{1,2}$`)

func readWorkbook(content []byte, isHeader HeaderPredicate) (file File, err error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return File{}, wrapCorrupt(err)
	}
	if err := checkUnzippedSizes(archive); err != nil {
		return File{}, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		RawCellValue: true, UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxDecodedPartBytes,
	})
	// OpenReader can return a workbook, with its temporary files, together with an error.
	if workbook != nil {
		defer func() { err = errors.Join(err, workbook.Close()) }()
	}
	if err != nil {
		return File{}, wrapCorrupt(err)
	}
	reader := workbookReader{archive: archive, workbook: workbook}
	return reader.readSheets(isHeader)
}

// checkUnzippedSizes trusts the declared sizes, because archive/zip refuses to inflate past them.
func checkUnzippedSizes(archive *zip.Reader) error {
	remainingBytes := uint64(maxUnzippedBytes)
	for _, part := range archive.File {
		name := strings.ToLower(part.Name)
		isXML := path.Ext(name) == ".xml" || path.Ext(name) == ".rels"
		isStreamed := strings.HasPrefix(name, "xl/worksheets/sheet") || name == "xl/sharedstrings.xml"
		if part.UncompressedSize64 > remainingBytes || (isXML && !isStreamed && part.UncompressedSize64 > maxDecodedPartBytes) {
			return ErrTooLarge
		}
		remainingBytes -= part.UncompressedSize64
	}
	return nil
}

type workbookReader struct {
	archive  *zip.Reader
	workbook *excelize.File
	size     sizeCounter
}

func (r *workbookReader) readSheets(isHeader HeaderPredicate) (File, error) {
	sheets, err := listWorksheets(r.archive)
	if err != nil {
		return File{}, wrapCorrupt(err)
	}
	var file File
	for _, sheet := range sheets {
		rows, err := r.readRows(sheet.name)
		if err != nil {
			return File{}, err
		}
		headerIndex := slices.IndexFunc(rows[:min(len(rows), maxTitleRowCount+1)], func(row Row) bool { return isHeader(row.Cells) })
		if headerIndex < 0 || sheet.isHidden {
			if slices.ContainsFunc(rows, func(row Row) bool { return countFilledCells(row.Cells) >= minDataRowWidth }) {
				file.SkippedSheetNames = append(file.SkippedSheetNames, sheet.name)
			}
			continue
		}
		table := Table{SheetName: sheet.name, Header: rows[headerIndex], Rows: rows[headerIndex+1:]}
		if err := r.fillMergedCells(sheet, table.Rows); err != nil {
			return File{}, err
		}
		file.Tables = append(file.Tables, table)
	}
	return file, nil
}

func (r *workbookReader) readRows(sheetName string) (rows []Row, err error) {
	iterator, err := r.workbook.Rows(sheetName)
	if err != nil {
		return nil, wrapCorrupt(err)
	}
	defer func() { err = errors.Join(err, iterator.Close()) }()
	for rowNumber := 1; iterator.Next(); rowNumber++ {
		cells, err := iterator.Columns()
		if err != nil {
			return nil, wrapCorrupt(err)
		}
		if err := r.size.addRow(cells); err != nil {
			return nil, err
		}
		if countFilledCells(cells) > 0 {
			rows = append(rows, Row{Number: rowNumber, Cells: expandExponents(cells)})
		}
	}
	if err := iterator.Error(); err != nil {
		return nil, wrapCorrupt(err)
	}
	return rows, nil
}

func expandExponents(cells []string) []string {
	for index, cell := range cells {
		if storedExponentPattern.MatchString(cell) {
			// The pattern admits only valid numbers.
			number, _ := strconv.ParseFloat(cell, 64)
			cells[index] = strconv.FormatFloat(number, 'f', -1, 64)
		}
	}
	return cells
}

// fillMergedCells copies the value of a cell that spans several rows to each of them.
func (r *workbookReader) fillMergedCells(sheet worksheet, rows []Row) error {
	ranges, err := listMergedRanges(r.archive, sheet)
	if err != nil {
		return wrapCorrupt(err)
	}
	for _, merged := range ranges {
		firstIndex, isFound := slices.BinarySearchFunc(rows, merged.firstRowNumber, func(row Row, number int) int { return row.Number - number })
		if !isFound || rows[firstIndex].GetCell(merged.columnIndex) == "" {
			continue
		}
		for index := firstIndex + 1; index < len(rows) && rows[index].Number <= merged.lastRowNumber; index++ {
			padding := make([]string, max(0, merged.columnIndex+1-len(rows[index].Cells)))
			value := rows[firstIndex].Cells[merged.columnIndex]
			if err := r.size.addCells(len(padding)+1, len(value)); err != nil {
				return err
			}
			rows[index].Cells = append(rows[index].Cells, padding...)
			rows[index].Cells[merged.columnIndex] = value
		}
	}
	return nil
}

func wrapCorrupt(cause error) error {
	return fmt.Errorf("%w (%w)", ErrCorrupt, cause)
}
