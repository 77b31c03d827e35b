// Package media validates, re-encodes, stores and serves images.
package media

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
)

// Image describes one stored picture. Rows that show it keep this value in a jsonb column, so lists need no join.
type Image struct {
	ID               uuid.UUID `json:"id"`
	Width            int       `json:"width"`
	Height           int       `json:"height"`
	PlaceholderColor string    `json:"placeholderColor"`
}

// Images maps to a jsonb array column. A nil value is stored as an empty array.
type Images []Image

// GormDataType names the column type for GORM.
func (Images) GormDataType() string {
	return "jsonb"
}

// Value implements driver.Valuer.
func (images Images) Value() (driver.Value, error) {
	encoded, err := json.Marshal(append([]Image{}, images...))
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (images *Images) Scan(source any) error {
	encoded, isBytes := source.([]byte)
	if !isBytes {
		return fmt.Errorf("images column must be jsonb, received %T", source)
	}
	return json.Unmarshal(encoded, images)
}

// ListIDs returns the id of each image, in order.
func (images Images) ListIDs() []uuid.UUID {
	ids := make([]uuid.UUID, len(images))
	for index, image := range images {
		ids[index] = image.ID
	}
	return ids
}

// SelectByIDs returns the images that ids name, in the order of ids.
func (images Images) SelectByIDs(ids []uuid.UUID) Images {
	selected := Images{}
	for _, id := range ids {
		if index := slices.IndexFunc(images, func(image Image) bool { return image.ID == id }); index >= 0 {
			selected = append(selected, images[index])
		}
	}
	return selected
}

// imageRow records who uploaded an image and what shows it, which together decide who may load it.
type imageRow struct {
	Image
	UploaderID *uuid.UUID
	PostID     *uuid.UUID
	OwnerID    *uuid.UUID
	CreatedAt  time.Time
}

func (imageRow) TableName() string {
	return "images"
}
