package geo

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func buildCell(lat float64, rowCount int) gridCell {
	return gridCell{Point: Point{Lat: lat}, Bounds: Bounds{South: lat, North: lat}, RowCount: rowCount}
}

func TestOverlappingCellJoinsTheFullerOne(t *testing.T) {
	actual := mergeOverlappingCells([]gridCell{buildCell(11.50, 1), buildCell(11.55, 3)}, 0.1)

	assert.Equal(t, []gridCell{{Point: Point{Lat: 11.55}, Bounds: Bounds{South: 11.50, North: 11.55}, RowCount: 4}}, actual)
}

func TestDistantCellsStaySeparate(t *testing.T) {
	assert.Len(t, mergeOverlappingCells([]gridCell{buildCell(11.5, 1), buildCell(11.7, 3)}, 0.1), 2)
}
