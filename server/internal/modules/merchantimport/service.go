// Package merchantimport creates and updates merchants from a spreadsheet.
package merchantimport

import (
	"context"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/spreadsheet"
	"jianlin/server/internal/platform/textlimit"
)

const (
	batchSize = 1000
	lockName  = "merchant-import"
)

// Request describes one import.
type Request struct {
	Content io.Reader
	// FileName appears in the audit log.
	FileName string
	IsDryRun bool
	// OnProgress, if set, is called after each batch of rows.
	OnProgress func(completedRowCount, totalRowCount int)
}

// Service imports merchants for both the command line and the console.
type Service struct {
	db      *gorm.DB
	catalog *catalog.Service
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, catalogService *catalog.Service) *Service {
	return &Service{db: db, catalog: catalogService}
}

// ImportMerchants writes every row of a file in one transaction, or none if the report has an error.
// A fault of the file is an entry of the report; the returned error is a failure of the server.
func (s *Service) ImportMerchants(ctx context.Context, request Request) (api.ImportReport, error) {
	catalogIndex, err := loadCatalogIndex(ctx, s.catalog)
	if err != nil {
		return api.ImportReport{}, err
	}
	report := newReport()
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Concurrent imports would create the same merchant twice, and each would hold a file in memory.
		if err := database.AcquireLock(tx, lockName); err != nil {
			return err
		}
		file, err := spreadsheet.ReadFile(request.Content, isHeader)
		if err != nil {
			return report.addFileError(err)
		}
		rows := removeDuplicateRows(parseFile(file, catalogIndex, report), report)
		return importRows(ctx, tx, rows, request, report)
	})
	if err != nil {
		return api.ImportReport{}, err
	}
	if report.IsWritten && report.CreatedCount+report.UpdatedCount >= batchSize {
		// Lists need fresh statistics, and index-only scans a fresh visibility map.
		if err := s.db.WithContext(ctx).Exec("VACUUM ANALYZE merchants, correction_terms").Error; err != nil {
			return api.ImportReport{}, fmt.Errorf("vacuum after the import was committed: %w", err)
		}
	}
	return report.toAPI(), nil
}

func importRows(ctx context.Context, tx *gorm.DB, rows []*importRow, request Request, report *report) error {
	matcher, err := loadMatcher(tx, report)
	if err != nil {
		return err
	}
	matcher.matchRows(rows)
	if report.ErrorCount > 0 {
		return nil
	}

	completedRowCount := 0
	for batch := range slices.Chunk(rows, batchSize) {
		if err := importBatch(ctx, tx, batch, request.IsDryRun, report); err != nil {
			return err
		}
		completedRowCount += len(batch)
		if request.OnProgress != nil {
			request.OnProgress(completedRowCount, len(rows))
		}
	}
	if request.IsDryRun {
		return nil
	}
	report.IsWritten = true
	fileName := textlimit.BuildExcerpt(cleanLine(request.FileName), maxValueLength)
	summary := fmt.Sprintf("%s：新增 %d 家，更新 %d 家", fileName, report.CreatedCount, report.UpdatedCount)
	return audit.Record(ctx, tx, audit.Entry{Action: "merchant.import", Summary: summary})
}

func importBatch(ctx context.Context, tx *gorm.DB, rows []*importRow, isDryRun bool, report *report) error {
	merchantsByID, err := loadMatchedMerchants(tx, rows, !isDryRun)
	if err != nil {
		return err
	}
	var changed []*merchant.Merchant
	for _, row := range rows {
		target := &merchant.Merchant{}
		if row.match != nil {
			target = merchantsByID[row.match.ID]
		}
		if target.OwnerID != nil {
			report.SkippedCount++
			report.addWarning(buildRowIssue(row, api.ImportCodeOwnedMerchant))
			continue
		}
		if isChanged := row.applyTo(target); !isChanged {
			report.UnchangedCount++
			continue
		}
		if row.match == nil {
			report.CreatedCount++
		} else {
			report.UpdatedCount++
		}
		changed = append(changed, target)
	}
	if isDryRun {
		return nil
	}
	return merchant.SaveProfiles(ctx, tx, changed...)
}

// loadMatchedMerchants can lock the merchants, so that saving them overwrites no concurrent claim or edit.
func loadMatchedMerchants(tx *gorm.DB, rows []*importRow, shouldLock bool) (map[uuid.UUID]*merchant.Merchant, error) {
	var ids []uuid.UUID
	for _, row := range rows {
		if row.match != nil {
			ids = append(ids, row.match.ID)
		}
	}
	if shouldLock {
		tx = tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
	}
	var merchants []*merchant.Merchant
	if err := tx.Find(&merchants, "id IN ?", ids).Error; err != nil {
		return nil, fmt.Errorf("load %d matched merchants: %w", len(ids), err)
	}
	merchantsByID := make(map[uuid.UUID]*merchant.Merchant, len(merchants))
	for _, loaded := range merchants {
		merchantsByID[loaded.ID] = loaded
	}
	return merchantsByID, nil
}
