package cursor

import (
	"encoding/json"
	"fmt"
	"strings"

	"gorm.io/gorm"
)

// Key is one sort column of a segment.
type Key[Row any] struct {
	column      string
	placeholder string
	getValue    func(Row) any
	newTarget   func() any
}

// NewKey pairs a NOT NULL column or SQL expression with the function that reads its value from a loaded row.
func NewKey[Row, Value any](column string, getValue func(Row) Value) Key[Row] {
	key := Key[Row]{
		column:      column,
		placeholder: "?",
		getValue:    func(row Row) any { return getValue(row) },
		newTarget:   func() any { return new(Value) },
	}
	switch key.newTarget().(type) {
	case *int, *int32, *int64:
		// A forged value can exceed the range of a narrower column.
		key.placeholder = "?::bigint"
	}
	return key
}

// Ascending is the segment of query's rows in ascending key order. The last key must be unique.
func Ascending[Row any](query *gorm.DB, keys ...Key[Row]) Segment[Row] {
	return newKeysetSegment(query, keys, "ASC", ">")
}

// Descending is the segment of query's rows in descending key order. The last key must be unique.
func Descending[Row any](query *gorm.DB, keys ...Key[Row]) Segment[Row] {
	return newKeysetSegment(query, keys, "DESC", "<")
}

func newKeysetSegment[Row any](query *gorm.DB, keys []Key[Row], direction, operator string) Segment[Row] {
	return func(after Keys, limit int) ([]Entry[Row], error) {
		pageQuery := query.Session(&gorm.Session{}).Limit(limit)
		var columns, placeholders []string
		var afterValues []any
		for _, key := range keys {
			pageQuery = pageQuery.Order(key.column + " " + direction)
			columns = append(columns, key.column)
			placeholders = append(placeholders, key.placeholder)
			afterValues = append(afterValues, key.newTarget())
		}
		if len(after) > 0 {
			if err := after.Decode(afterValues...); err != nil {
				return nil, err
			}
			condition := fmt.Sprintf("(%s) %s (%s)", strings.Join(columns, ", "), operator, strings.Join(placeholders, ", "))
			pageQuery = pageQuery.Where(condition, afterValues...)
		}

		var rows []Row
		if err := pageQuery.Find(&rows).Error; err != nil {
			return nil, fmt.Errorf("load page: %w", err)
		}
		entries := make([]Entry[Row], len(rows))
		for index, row := range rows {
			entries[index] = Entry[Row]{Row: row, Keys: make([]any, len(keys))}
			for keyIndex, key := range keys {
				entries[index].Keys[keyIndex] = key.getValue(row)
			}
		}
		return entries, nil
	}
}

// Decode stores each key in its target pointer. It returns a 400 error when the keys do not fit the targets.
func (k Keys) Decode(targets ...any) error {
	if len(k) != len(targets) {
		return newInvalidCursorError()
	}
	for index, target := range targets {
		// PostgreSQL refuses NUL in text.
		if strings.Contains(string(k[index]), `\u0000`) || json.Unmarshal(k[index], target) != nil {
			return newInvalidCursorError()
		}
	}
	return nil
}
