package listingsync

import (
	"context"

	"jianlin/server/api"
)

// Handler implements the partner sync operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListListingSyncRuns implements GET /admin/housing/sync-runs.
func (h *Handler) ListListingSyncRuns(ctx context.Context, _ api.ListListingSyncRunsRequestObject) (api.ListListingSyncRunsResponseObject, error) {
	runs, err := h.service.listRuns(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListListingSyncRuns200JSONResponse{IsConfigured: h.service.isConfigured(), Items: api.MapItems(runs, toAPIRun)}, nil
}

// RunListingSync implements POST /admin/housing/sync-runs.
func (h *Handler) RunListingSync(ctx context.Context, _ api.RunListingSyncRequestObject) (api.RunListingSyncResponseObject, error) {
	run, err := h.service.SyncOnRequest(ctx)
	if err != nil {
		return nil, err
	}
	return api.RunListingSync200JSONResponse(toAPIRun(run)), nil
}

func toAPIRun(run Run) api.ListingSyncRun {
	return api.ListingSyncRun{
		ID:             run.ID,
		StartedAt:      run.StartedAt,
		FinishedAt:     run.FinishedAt,
		Failure:        run.Failure,
		CreatedCount:   run.CreatedCount,
		UpdatedCount:   run.UpdatedCount,
		UnchangedCount: run.UnchangedCount,
		WithdrawnCount: run.WithdrawnCount,
		SkippedCount:   run.SkippedCount,
		SkippedRows:    run.SkippedRows,
	}
}
