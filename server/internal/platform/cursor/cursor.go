// Package cursor pages lists by sort keys, so that inserts and deletions never repeat or skip a row.
package cursor

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"jianlin/server/internal/platform/apierror"
)

const defaultLimit = 20

// Request holds the paging parameters of a list operation.
type Request struct {
	Cursor *string
	Limit  *int
	// Now is needed only by a list whose filter depends on the time; see GetStartTime.
	Now time.Time
}

// Page is one page of rows. NextCursor is nil on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor *string
}

// Keys are the JSON-encoded sort keys of the last row of the previous page.
type Keys []json.RawMessage

// Entry is a row with its sort keys.
type Entry[Row any] struct {
	Row  Row
	Keys []any
}

// Segment is one ordered part of a list. It loads at most limit rows that follow after, which is empty at its start.
type Segment[Row any] func(after Keys, limit int) ([]Entry[Row], error)

// position is the content of a cursor.
type position[Key any] struct {
	SegmentIndex int       `json:"s"`
	Keys         []Key     `json:"k"`
	StartTime    time.Time `json:"t,omitzero"`
}

// Fetch returns the requested page of the list that the segments form in order. They must not share a row.
func Fetch[Row any](request Request, segments ...Segment[Row]) (Page[Row], error) {
	start, err := request.decodePosition()
	if err != nil || start.SegmentIndex < 0 || start.SegmentIndex >= len(segments) {
		return Page[Row]{}, newInvalidCursorError()
	}
	limit := defaultLimit
	if request.Limit != nil {
		limit = *request.Limit
	}

	page := Page[Row]{Rows: make([]Row, 0, limit)}
	last := position[any]{StartTime: request.GetStartTime()}
	after := start.Keys
	for index := start.SegmentIndex; index < len(segments); index++ {
		// One row beyond the page shows whether another page exists.
		entries, err := segments[index](after, limit+1-len(page.Rows))
		if err != nil {
			return Page[Row]{}, err
		}
		for _, entry := range entries {
			if len(page.Rows) == limit {
				page.NextCursor, err = encodePosition(last)
				return page, err
			}
			page.Rows = append(page.Rows, entry.Row)
			last.SegmentIndex, last.Keys = index, entry.Keys
		}
		after = nil
	}
	return page, nil
}

// IsFirstPage reports whether the request has no cursor.
func (r Request) IsFirstPage() bool {
	return r.Cursor == nil || *r.Cursor == ""
}

// GetStartTime returns the Now of the first page, so that a filter such as "open now" is the same on every page.
// A client can forge it: never base an access rule on it.
func (r Request) GetStartTime() time.Time {
	if start, err := r.decodePosition(); err == nil && !start.StartTime.IsZero() {
		return start.StartTime
	}
	return r.Now
}

func (r Request) decodePosition() (position[json.RawMessage], error) {
	var start position[json.RawMessage]
	if r.IsFirstPage() {
		return start, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*r.Cursor)
	if err != nil {
		return start, err
	}
	err = json.Unmarshal(encoded, &start)
	return start, err
}

func encodePosition(last position[any]) (*string, error) {
	encoded, err := json.Marshal(last)
	if err != nil {
		return nil, fmt.Errorf("encode cursor: %w", err)
	}
	return new(base64.RawURLEncoding.EncodeToString(encoded)), nil
}

func newInvalidCursorError() error {
	return apierror.InvalidRequest("cursor must be a nextCursor of the same list", []apierror.Violation{{Field: "cursor", Rule: "format"}})
}
