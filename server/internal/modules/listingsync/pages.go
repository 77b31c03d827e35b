package listingsync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"jianlin/server/internal/integrations/partnerfeed"
)

var (
	errFeedUnreadable = errors.New("cannot read the partner feed")
	errFeedIncomplete = errors.New("the partner feed is incomplete")
	errFeedEmpty      = errors.New("the partner feed has no valid row")
)

// downloadPages writes each page to output as a JSON array. It returns nil only if the rows add up to the feed's total.
func downloadPages(ctx context.Context, feed partnerfeed.Feed, output io.Writer) error {
	encoder := json.NewEncoder(output)
	var cursor string
	var rowCount, total int
	for pageNumber := 1; ; pageNumber++ {
		page, err := feed.FetchPage(ctx, cursor)
		if err != nil {
			return fmt.Errorf("%w: page %d: %w", errFeedUnreadable, pageNumber, err)
		}
		if pageNumber > 1 && page.Total != total {
			return fmt.Errorf("%w: total changed from %d to %d on page %d", errFeedIncomplete, total, page.Total, pageNumber)
		}
		if err := encoder.Encode(page.Items); err != nil {
			return fmt.Errorf("store page %d: %w", pageNumber, err)
		}
		cursor, total, rowCount = page.NextCursor, page.Total, rowCount+len(page.Items)

		// The last two conditions end a feed whose cursors never do.
		if cursor == "" || len(page.Items) == 0 || rowCount > total {
			if rowCount != total {
				return fmt.Errorf("%w: total is %d, received %d rows", errFeedIncomplete, total, rowCount)
			}
			return nil
		}
	}
}
