package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"math"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const delimiters = ",;\t|"

var lineEndingReplacer = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")

func readCSV(content []byte, isHeader HeaderPredicate) (File, error) {
	decoded, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), content)
	if err != nil {
		return File{}, ErrNotUnicode
	}
	text := lineEndingReplacer.Replace(string(decoded))
	// The file's delimiter is the one that splits a row into a header.
	for _, delimiter := range delimiters {
		if strings.Count(text, string(delimiter)) > maxCellCount {
			return File{}, ErrTooLarge
		}
		reader := newCSVReader(text, delimiter)
		if header, ok := reader.findHeader(isHeader); ok {
			table, err := reader.readTable(header)
			if err != nil {
				return File{}, err
			}
			return File{Tables: []Table{table}}, nil
		}
	}
	return File{}, nil
}

type csvReader struct {
	records *csv.Reader
	// Line breaks inside cells add lines to the file but no rows to the sheet.
	cellLineBreakCount int
}

func newCSVReader(text string, delimiter rune) *csvReader {
	records := csv.NewReader(strings.NewReader(text))
	records.Comma = delimiter
	records.FieldsPerRecord = -1
	// With tabs, trimming would drop empty cells.
	records.TrimLeadingSpace = delimiter != '\t'
	return &csvReader{records: records}
}

// readRow returns the next non-blank row, or io.EOF.
func (r *csvReader) readRow() (Row, error) {
	for {
		cells, err := r.records.Read()
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return Row{}, &RowError{RowNumber: parseError.StartLine - r.cellLineBreakCount, Err: ErrMisplacedQuote}
		}
		if err != nil {
			return Row{}, err
		}
		lineNumber, _ := r.records.FieldPos(0)
		row := Row{Number: lineNumber - r.cellLineBreakCount, Cells: cells}
		for _, cell := range cells {
			r.cellLineBreakCount += strings.Count(cell, "\n")
		}
		if countFilledCells(cells) > 0 {
			return row, nil
		}
	}
}

func (r *csvReader) findHeader(isHeader HeaderPredicate) (Row, bool) {
	for range maxTitleRowCount + 1 {
		// A title is free text, so it need not be valid CSV.
		if row, err := r.readRow(); err == nil && isHeader(row.Cells) {
			return row, true
		}
	}
	return Row{}, false
}

func (r *csvReader) readTable(header Row) (Table, error) {
	table := Table{Header: header}
	var size sizeCounter
	for {
		row, err := r.readRow()
		if errors.Is(err, io.EOF) {
			return table, checkRowWidths(table)
		}
		if err != nil {
			return Table{}, err
		}
		if err := size.addRow(row.Cells); err != nil {
			return Table{}, err
		}
		table.Rows = append(table.Rows, row)
	}
}

// checkRowWidths finds a row in which an unquoted delimiter moved cells to the wrong columns.
// A delimiter at the end of every row is harmless.
func checkRowWidths(table Table) error {
	headerWidth := len(table.Header.Cells)
	minRowWidth := math.MaxInt
	for _, row := range table.Rows {
		minRowWidth = min(minRowWidth, len(row.Cells))
	}
	for _, row := range table.Rows {
		if len(row.Cells) > headerWidth && (len(row.Cells) > minRowWidth || countFilledCells(row.Cells[headerWidth:]) > 0) {
			return &RowError{RowNumber: row.Number, Err: ErrExtraCells}
		}
	}
	return nil
}
