package merchant

import (
	"context"
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/hours"
	"jianlin/server/internal/platform/searchtext"
)

const summaryColumns = "id, name, category_id, area_id, recommended, lat, lng, hours, cover, was_reviewed"

// summaryRow holds a merchant's summaryColumns.
type summaryRow struct {
	ID          uuid.UUID
	Name        string
	CategoryID  string
	AreaID      string
	Recommended bool
	geo.Location
	Hours       hours.Weekly `gorm:"serializer:json"`
	Cover       *media.Image `gorm:"serializer:json"`
	WasReviewed bool

	// A list also selects the one of these that it is sorted by.
	Priority int
	Rank     int
	JoinedAt time.Time
}

func newSummaryRow(merchant *Merchant) summaryRow {
	return summaryRow{
		ID: merchant.ID, Name: merchant.Name, CategoryID: merchant.CategoryID, AreaID: merchant.AreaID, Recommended: merchant.Recommended,
		Location: merchant.Location, Hours: merchant.Hours, Cover: merchant.Cover, WasReviewed: merchant.WasReviewed,
	}
}

func (r summaryRow) getID() uuid.UUID {
	return r.ID
}

func (r summaryRow) toAPI(query searchtext.Query) api.MerchantSummary {
	summary := api.MerchantSummary{
		ID:          r.ID,
		Name:        r.Name,
		CategoryID:  r.CategoryID,
		AreaID:      r.AreaID,
		Recommended: r.Recommended,
		Location:    r.ToCoordinates(),
		Hours:       ToAPIHours(r.Hours),
		Cover:       media.ToOptionalAPI(r.Cover),
	}
	if highlights := query.FindHighlights(r.Name); len(highlights) > 0 {
		summary.NameHighlights = new(api.MapItems(highlights, func(highlight searchtext.Range) api.TextRange {
			return api.TextRange{Start: highlight.Start, End: highlight.End}
		}))
	}
	return summary
}

func (s *Service) buildSummaries(ctx context.Context, rows []summaryRow, query searchtext.Query) ([]api.MerchantSummary, error) {
	ratings, err := s.loadRatings(ctx, rows)
	return api.MapItems(rows, func(row summaryRow) api.MerchantSummary {
		summary := row.toAPI(query)
		summary.Rating = ratings[row.ID]
		return summary
	}), err
}

func (s *Service) loadRatings(ctx context.Context, rows []summaryRow) (map[uuid.UUID]*api.Rating, error) {
	var reviewedIDs []uuid.UUID
	for _, row := range rows {
		if row.WasReviewed {
			reviewedIDs = append(reviewedIDs, row.ID)
		}
	}
	if len(reviewedIDs) == 0 {
		return nil, nil
	}
	return s.reviews.LoadRatings(ctx, reviewedIDs)
}
