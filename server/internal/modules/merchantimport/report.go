package merchantimport

import (
	"cmp"
	"errors"
	"fmt"
	"slices"

	"jianlin/server/api"
	"jianlin/server/internal/platform/spreadsheet"
	"jianlin/server/internal/platform/textlimit"
)

const (
	maxListedIssueCount = 10_000
	maxValueLength      = 60
)

var fileErrorCodes = map[error]api.ImportCode{
	spreadsheet.ErrTooLarge:       api.ImportCodeFileTooLarge,
	spreadsheet.ErrNotUnicode:     api.ImportCodeNotUnicode,
	spreadsheet.ErrLegacyWorkbook: api.ImportCodeLegacyWorkbook,
	spreadsheet.ErrEncrypted:      api.ImportCodeEncryptedWorkbook,
	spreadsheet.ErrCorrupt:        api.ImportCodeCorruptFile,
	spreadsheet.ErrMisplacedQuote: api.ImportCodeMisplacedQuote,
	spreadsheet.ErrExtraCells:     api.ImportCodeExtraCells,
}

var defaultMessages = map[api.ImportCode]string{
	api.ImportCodeMissingHeader:      `no row has the headers 名称, 分类, 城市 and 区域: use the template, saved as .xlsx or "CSV UTF-8"`,
	api.ImportCodeNoRows:             "there are no rows below the header",
	api.ImportCodeSkippedSheet:       "the sheet is hidden or has no header, and is ignored",
	api.ImportCodeMissingColumn:      "the required column is missing",
	api.ImportCodeDuplicateColumn:    "the column appears twice",
	api.ImportCodeUnknownColumn:      "the header is unknown, and the column is ignored",
	api.ImportCodeBlankCell:          "the required cell is blank",
	api.ImportCodeFormulaError:       "the cell holds a formula error",
	api.ImportCodeGarbledText:        "characters were lost when the file was saved in a non-Unicode encoding",
	api.ImportCodeScientificNotation: "digits were lost to scientific notation: format the column as text and type them again",
	api.ImportCodeUnknownCategory:    "no second-level category has this name",
	api.ImportCodeIndustryMismatch:   "分类 belongs to another industry, which is used instead",
	api.ImportCodeUnknownCity:        "no city of the directory has this name or alias",
	api.ImportCodeUnknownArea:        "no area of the row's city has this name or alias",
	api.ImportCodeInvalidCoordinate:  "a location needs both 纬度 and 经度 in degrees",
	api.ImportCodeSwappedCoordinates: "纬度 and 经度 are swapped",
	api.ImportCodeOutsideCambodia:    "the location is outside Cambodia",
	api.ImportCodeInvalidPhone:       "not a valid telephone number",
	api.ImportCodeAmbiguousMatch:     "cannot tell which stored merchant of this name and area is meant, if any: give 编号 or the stored 地址",
	api.ImportCodePossibleDuplicate:  "编号 is new, but a stored merchant has the same name and area and no other address",
	api.ImportCodeOwnedMerchant:      "the merchant has an owner, and the row is skipped",
}

// position locates a row. Its zero value stands for the whole file.
type position struct {
	sheetName string
	rowNumber int
}

type issue struct {
	position
	column column
	value  string
	code   api.ImportCode
	// message replaces the code's default message.
	message        string
	otherRowNumber int
}

type report struct{ api.ImportReport }

func newReport() *report {
	return &report{api.ImportReport{Errors: []api.ImportIssue{}, Warnings: []api.ImportIssue{}}}
}

func (r *report) addError(found issue) {
	if r.ErrorCount++; r.ErrorCount <= maxListedIssueCount {
		r.Errors = append(r.Errors, found.toAPI())
	}
}

func (r *report) addWarning(found issue) {
	if r.WarningCount++; r.WarningCount <= maxListedIssueCount {
		r.Warnings = append(r.Warnings, found.toAPI())
	}
}

// addFileError records a refusal of package spreadsheet. It returns any other error.
func (r *report) addFileError(err error) error {
	for cause, code := range fileErrorCodes {
		if !errors.Is(err, cause) {
			continue
		}
		found := issue{code: code, message: cause.Error()}
		if rowError, ok := errors.AsType[*spreadsheet.RowError](err); ok {
			found.rowNumber = rowError.RowNumber
		}
		r.addError(found)
		return nil
	}
	return err
}

// toAPI returns the report with its issues in row order.
func (r *report) toAPI() api.ImportReport {
	for _, issues := range [][]api.ImportIssue{r.Errors, r.Warnings} {
		slices.SortStableFunc(issues, func(a, b api.ImportIssue) int {
			return cmp.Or(
				cmp.Compare(api.GetValue(a.SheetName), api.GetValue(b.SheetName)),
				cmp.Compare(api.GetValue(a.RowNumber), api.GetValue(b.RowNumber)),
			)
		})
	}
	return r.ImportReport
}

func (i issue) toAPI() api.ImportIssue {
	return api.ImportIssue{
		Code:           i.code,
		Message:        cmp.Or(i.message, defaultMessages[i.code]),
		SheetName:      api.OmitZero(i.sheetName),
		RowNumber:      api.OmitZero(i.rowNumber),
		Column:         api.OmitZero(string(i.column)),
		Value:          api.OmitZero(textlimit.BuildExcerpt(i.value, maxValueLength)),
		OtherRowNumber: api.OmitZero(i.otherRowNumber),
	}
}

func buildRowIssue(row *importRow, code api.ImportCode) issue {
	return issue{position: row.position, column: columnName, value: row.Name, code: code}
}

func buildDuplicateIssue(row, other *importRow) issue {
	found := buildRowIssue(row, api.ImportCodeDuplicateRow)
	if row.ExternalID != "" {
		found.column, found.value = columnExternalID, row.ExternalID
	}
	found.message = fmt.Sprintf("row %d describes the same merchant: give branches distinct 编号 or 地址", other.rowNumber)
	found.otherRowNumber = other.rowNumber
	return found
}
