package cursor_test

import (
	"encoding/base64"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
)

func newSegment(sortedRows ...string) cursor.Segment[string] {
	return func(after cursor.Keys, limit int) ([]cursor.Entry[string], error) {
		var afterRow string
		if len(after) > 0 {
			if err := after.Decode(&afterRow); err != nil {
				return nil, err
			}
		}
		var entries []cursor.Entry[string]
		for _, row := range sortedRows {
			if row > afterRow && len(entries) < limit {
				entries = append(entries, cursor.Entry[string]{Row: row, Keys: []any{row}})
			}
		}
		return entries, nil
	}
}

func fetchPage(request cursor.Request) (cursor.Page[string], error) {
	return cursor.Fetch(request, newSegment("x", "y", "z"), newSegment(), newSegment("a", "b", "c"))
}

func TestPagesSplitTheSegmentsWithoutAnEmptyLastPage(t *testing.T) {
	t.Parallel()
	for limit := 1; limit <= 7; limit++ {
		var pages [][]string
		for request := (cursor.Request{Limit: &limit}); len(pages) == 0 || request.Cursor != nil; {
			page, err := fetchPage(request)
			require.NoError(t, err)
			pages = append(pages, page.Rows)
			request.Cursor = page.NextCursor
		}

		assert.Equal(t, slices.Collect(slices.Chunk([]string{"x", "y", "z", "a", "b", "c"}, limit)), pages)
	}
}

var invalidCursorContents = []string{`[`, `{"s":-1}`, `{"s":3}`, `{"k":[1]}`, `{"k":["a","b"]}`, `{"k":["\u0000"]}`, `{"t":"noon"}`}

func TestInvalidCursorIsRefused(t *testing.T) {
	t.Parallel()
	for _, content := range invalidCursorContents {
		_, err := fetchPage(cursor.Request{Cursor: new(base64.RawURLEncoding.EncodeToString([]byte(content)))})

		assert.ErrorContains(t, err, "cursor must be", content)
	}
}

func FuzzEveryCursorErrorIsABadRequest(f *testing.F) {
	for _, content := range invalidCursorContents {
		f.Add(content)
	}
	f.Fuzz(func(t *testing.T, content string) {
		for _, text := range []string{content, base64.RawURLEncoding.EncodeToString([]byte(content))} {
			if _, err := fetchPage(cursor.Request{Cursor: &text}); err != nil {
				var refusal *apierror.Error
				require.ErrorAs(t, err, &refusal)
				assert.Equal(t, http.StatusBadRequest, refusal.Status)
			}
		}
	})
}
