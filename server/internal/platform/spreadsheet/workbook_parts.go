package spreadsheet

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"path"
	"strings"

	"github.com/xuri/excelize/v2"
)

type worksheet struct {
	name     string
	partName string
	isHidden bool
}

// mergedRange is the first column of a merged cell.
type mergedRange struct{ columnIndex, firstRowNumber, lastRowNumber int }

// listWorksheets returns the workbook's sheets in order, without its chart sheets.
func listWorksheets(archive *zip.Reader) ([]worksheet, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			State          string `xml:"state,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	if err := decodePart(archive, "xl/workbook.xml", &workbook); err != nil {
		return nil, err
	}
	partNames, err := mapWorksheetPartNames(archive)
	if err != nil {
		return nil, err
	}
	var sheets []worksheet
	for _, sheet := range workbook.Sheets {
		if partName, ok := partNames[sheet.RelationshipID]; ok {
			sheets = append(sheets, worksheet{name: sheet.Name, partName: partName, isHidden: sheet.State != "" && sheet.State != "visible"})
		}
	}
	return sheets, nil
}

// mapWorksheetPartNames returns the archive path of each worksheet by relationship id.
func mapWorksheetPartNames(archive *zip.Reader) (map[string]string, error) {
	var document struct {
		Relationships []struct {
			ID     string `xml:"Id,attr"`
			Type   string `xml:"Type,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	if err := decodePart(archive, "xl/_rels/workbook.xml.rels", &document); err != nil {
		return nil, err
	}
	partNames := map[string]string{}
	for _, relationship := range document.Relationships {
		if path.Base(relationship.Type) == "worksheet" {
			partNames[relationship.ID] = path.Join("xl", strings.TrimPrefix(relationship.Target, "/xl/"))
		}
	}
	return partNames, nil
}

// listMergedRanges streams the sheet. excelize's GetMergeCells loads all of it: 800 MB for 73,000 rows.
func listMergedRanges(archive *zip.Reader, sheet worksheet) ([]mergedRange, error) {
	var document struct {
		Cells []struct {
			Reference string `xml:"ref,attr"`
		} `xml:"mergeCells>mergeCell"`
	}
	if err := decodePart(archive, sheet.partName, &document); err != nil {
		return nil, err
	}
	var ranges []mergedRange
	for _, cell := range document.Cells {
		firstCell, lastCell, isRange := strings.Cut(cell.Reference, ":")
		if !isRange {
			continue
		}
		columnNumber, firstRowNumber, firstErr := excelize.CellNameToCoordinates(firstCell)
		_, lastRowNumber, lastErr := excelize.CellNameToCoordinates(lastCell)
		if err := errors.Join(firstErr, lastErr); err != nil {
			return nil, err
		}
		ranges = append(ranges, mergedRange{columnIndex: columnNumber - 1, firstRowNumber: firstRowNumber, lastRowNumber: lastRowNumber})
	}
	return ranges, nil
}

func decodePart(archive *zip.Reader, partName string, target any) error {
	part, err := archive.Open(partName)
	if err != nil {
		return err
	}
	return errors.Join(xml.NewDecoder(part).Decode(target), part.Close())
}
