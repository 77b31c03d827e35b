// Package spreadsheet reads the tables of an XLSX or CSV file as text, within fixed size limits.
package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"
)

const (
	maxFileBytes = 32 << 20
	maxTextBytes = 64 << 20
	maxRowCount  = 200_000
	maxCellCount = 4_000_000
	// maxTitleRowCount is how many non-blank rows may precede a header.
	maxTitleRowCount = 50
)

// The reasons for which a whole file is refused.
var (
	ErrTooLarge       = errors.New("file exceeds a limit (32 MiB, 128 MiB unzipped, 200000 rows or 4000000 cells): split it")
	ErrNotUnicode     = errors.New(`file is neither XLSX nor Unicode text: save it as "Excel Workbook (.xlsx)" or "CSV UTF-8"`)
	ErrLegacyWorkbook = errors.New("file is a legacy .xls or .et workbook: save it as .xlsx")
	ErrEncrypted      = errors.New("workbook is password-protected: remove the password and save it again")
	ErrCorrupt        = errors.New("file is damaged or is not an XLSX workbook: save it as .xlsx")
)

// The reasons of a RowError.
var (
	ErrMisplacedQuote = errors.New("a cell has a misplaced quotation mark: enclose the whole cell in quotes and double those inside it")
	ErrExtraCells     = errors.New("the row has more cells than the header: enclose cells that contain the delimiter in quotes")
)

var (
	zipSignature          = []byte("PK\x03\x04")
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")
	// A compound file names its streams in UTF-16; an encrypted workbook has "EncryptedPackage".
	encryptedStreamName = []byte(strings.Join(strings.Split("EncryptedPackage", ""), "\x00"))
)

// RowError reports a CSV row whose cells cannot be told apart.
type RowError struct {
	RowNumber int
	Err       error
}

func (e *RowError) Error() string { return fmt.Sprintf("row %d: %v", e.RowNumber, e.Err) }
func (e *RowError) Unwrap() error { return e.Err }

// Row is a non-blank row. Number is the one that a spreadsheet program displays.
type Row struct {
	Number int
	Cells  []string
}

// GetCell returns the cell at columnIndex, or "" past the end of the row.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// Table is a header and the rows below it. SheetName is empty for a CSV file.
type Table struct {
	SheetName string
	Header    Row
	Rows      []Row
}

// File is the content of a spreadsheet.
type File struct {
	Tables []Table
	// SkippedSheetNames lists the sheets that seem to hold data but are hidden or lack a header.
	SkippedSheetNames []string
}

// HeaderPredicate reports whether cells are the header of a table that the caller can use.
type HeaderPredicate func(cells []string) bool

// ReadFile returns one table for each sheet that has a header. The content decides the format,
// so a file's extension does not matter.
func ReadFile(reader io.Reader, isHeader HeaderPredicate) (File, error) {
	content, err := io.ReadAll(io.LimitReader(reader, maxFileBytes+1))
	switch {
	case err != nil:
		return File{}, fmt.Errorf("read spreadsheet: %w", err)
	case len(content) > maxFileBytes:
		return File{}, ErrTooLarge
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content, isHeader)
	case !bytes.HasPrefix(content, compoundFileSignature):
		return readCSV(content, isHeader)
	case bytes.Contains(content, encryptedStreamName):
		return File{}, ErrEncrypted
	default:
		return File{}, ErrLegacyWorkbook
	}
}

// sizeCounter bounds what a small file can expand to in memory.
type sizeCounter struct{ rowCount, cellCount, textBytes int }

func (c *sizeCounter) addRow(cells []string) error {
	if len(cells) > 0 {
		c.rowCount++
	}
	textBytes := 0
	for _, cell := range cells {
		textBytes += len(cell)
	}
	return c.addCells(len(cells), textBytes)
}

func (c *sizeCounter) addCells(cellCount, textBytes int) error {
	c.cellCount += cellCount
	c.textBytes += textBytes
	if c.rowCount > maxRowCount || c.cellCount > maxCellCount || c.textBytes > maxTextBytes {
		return ErrTooLarge
	}
	return nil
}

func countFilledCells(cells []string) int {
	count := 0
	for _, cell := range cells {
		if strings.TrimSpace(cell) != "" {
			count++
		}
	}
	return count
}
