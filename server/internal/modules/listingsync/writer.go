package listingsync

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/modules/housing"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/textlimit"
)

const (
	insertBatchSize         = 500
	maxReportedSkippedCount = 200
	maxReportedTextLength   = 200
)

// listingWriter applies the rows of one feed within tx and counts the outcomes in run.
type listingWriter struct {
	tx       *gorm.DB
	parser   rowParser
	run      *Run
	rowCount int
	// storedDigests and receivedIDs are keyed by external id.
	storedDigests map[string]string
	receivedIDs   map[string]bool
}

func newListingWriter(tx *gorm.DB, parser rowParser, run *Run) (*listingWriter, error) {
	var stored []struct{ ExternalID, ContentDigest string }
	if err := tx.Model(&housing.AgencyListing{}).Find(&stored).Error; err != nil {
		return nil, fmt.Errorf("load the stored listings: %w", err)
	}
	writer := &listingWriter{tx: tx, parser: parser, run: run, storedDigests: map[string]string{}, receivedIDs: map[string]bool{}}
	for _, listing := range stored {
		writer.storedDigests[listing.ExternalID] = listing.ContentDigest
	}
	return writer, nil
}

// writePages reads the output of downloadPages. PostgreSQL stores one page while the next is parsed.
func (w *listingWriter) writePages(pages io.Reader) error {
	var upserts errgroup.Group
	upserts.SetLimit(1)
	decoder := json.NewDecoder(pages)
	for {
		var rows []json.RawMessage
		err := decoder.Decode(&rows)
		if errors.Is(err, io.EOF) {
			return upserts.Wait()
		}
		if err != nil {
			return errors.Join(fmt.Errorf("read a stored page: %w", err), upserts.Wait())
		}
		changed := w.collectChangedListings(rows)
		upserts.Go(func() error { return w.upsertListings(changed) })
	}
}

func (w *listingWriter) collectChangedListings(rows []json.RawMessage) []housing.AgencyListing {
	var changed []housing.AgencyListing
	for _, encoded := range rows {
		w.rowCount++
		row, problem := w.parser.parseRow(encoded)
		if problem == nil && w.receivedIDs[row.listing.ExternalID] {
			problem = newProblem("externalId", "repeats an earlier row")
		}
		// A skipped row counts as received, so the listing keeps its last valid version.
		w.receivedIDs[row.listing.ExternalID] = true

		if problem != nil {
			w.reportSkippedRow(row.listing.ExternalID, *problem)
		} else if w.countChange(row.listing) {
			changed = append(changed, row.buildIndexedListing())
		}
	}
	return changed
}

func (w *listingWriter) upsertListings(listings []housing.AgencyListing) error {
	if err := w.tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(listings, insertBatchSize).Error; err != nil {
		return fmt.Errorf("write %d listings: %w", len(listings), err)
	}
	return nil
}

// countChange counts listing as created, updated or unchanged, and reports whether it must be written.
func (w *listingWriter) countChange(listing housing.AgencyListing) bool {
	switch storedDigest, exists := w.storedDigests[listing.ExternalID]; {
	case !exists:
		w.run.CreatedCount++
	case storedDigest != listing.ContentDigest:
		w.run.UpdatedCount++
	default:
		w.run.UnchangedCount++
		return false
	}
	return true
}

func (w *listingWriter) reportSkippedRow(externalID string, problem rowProblem) {
	w.run.SkippedCount++
	if len(w.run.SkippedRows) < maxReportedSkippedCount {
		w.run.SkippedRows = append(w.run.SkippedRows, api.SkippedListingRow{
			RowNumber:  w.rowCount,
			ExternalID: textlimit.BuildExcerpt(externalID, maxReportedTextLength),
			Field:      problem.field,
			Message:    textlimit.BuildExcerpt(problem.message, maxReportedTextLength),
		})
	}
}

// withdrawMissingListings deletes the stored listings that the complete feed no longer has.
func (w *listingWriter) withdrawMissingListings() error {
	if w.rowCount == w.run.SkippedCount {
		return errFeedEmpty
	}
	var missingIDs database.TextArray
	for externalID := range w.storedDigests {
		if !w.receivedIDs[externalID] {
			missingIDs = append(missingIDs, deriveListingID(externalID).String())
		}
	}
	w.run.WithdrawnCount = len(missingIDs)
	if err := w.tx.Delete(&housing.AgencyListing{}, "id = ANY(?::uuid[])", missingIDs).Error; err != nil {
		return fmt.Errorf("withdraw %d listings: %w", len(missingIDs), err)
	}
	return nil
}
