// Package content embeds the launch content that `jianlin migrate` inserts once.
package content

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"
)

// Files are the files of this directory.
//
//go:embed *
var Files embed.FS

// ReadJSON decodes the launch content file fileName.
func ReadJSON[T any](fileName string) (T, error) {
	return ReadJSONFrom[T](Files, fileName)
}

// ReadJSONFrom decodes fileName in files. A property that T lacks is an error, so that a typo drops no data.
func ReadJSONFrom[T any](files fs.FS, fileName string) (T, error) {
	var value T
	data, err := fs.ReadFile(files, fileName)
	if err != nil {
		return value, err
	}
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&value); err != nil {
		return value, fmt.Errorf("decode %s: %w", fileName, err)
	}
	return value, nil
}

// GetSortOrder returns the sort order of the item at index in its file, leaving gaps for the items that editors add.
func GetSortOrder(index int) int {
	return (index + 1) * 10
}
