package audit

import (
	"context"

	"jianlin/server/api"
)

// Handler serves the audit log.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListAuditEntries implements GET /admin/audit-entries.
func (h *Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	page, err := h.service.listEntries(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	items := make([]api.AuditEntry, len(page.Rows))
	for index, row := range page.Rows {
		items[index] = api.AuditEntry{ID: row.ID, Action: row.Action, TargetID: row.TargetID, Summary: row.Summary, CreatedAt: row.CreatedAt}
		if row.ActorID != nil {
			items[index].Actor = &api.PostAuthor{ID: *row.ActorID, Nickname: row.ActorNickname}
		}
	}
	return api.ListAuditEntries200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}
