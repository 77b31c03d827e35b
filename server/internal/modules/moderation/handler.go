package moderation

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/cursor"
)

// Handler serves the moderation operations under /admin.
type Handler struct {
	service *Service
	signer  *media.Signer
}

// NewHandler returns a Handler.
func NewHandler(service *Service, signer *media.Signer) *Handler {
	return &Handler{service: service, signer: signer}
}

// GetModerationSummary returns the counts of pending posts and open reports.
func (h *Handler) GetModerationSummary(ctx context.Context, _ api.GetModerationSummaryRequestObject) (api.GetModerationSummaryResponseObject, error) {
	summary, err := h.service.loadSummary(ctx)
	return api.GetModerationSummary200JSONResponse(summary), err
}

// ListModerationQueue returns one page of pending posts, oldest first.
func (h *Handler) ListModerationQueue(ctx context.Context, request api.ListModerationQueueRequestObject) (api.ListModerationQueueResponseObject, error) {
	page, err := h.service.listQueue(ctx, request.Params.Kind, cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	response, err := h.mapPostPage(ctx, page)
	return api.ListModerationQueue200JSONResponse(response), err
}

// GetModeratedPost returns one post in any status.
func (h *Handler) GetModeratedPost(ctx context.Context, request api.GetModeratedPostRequestObject) (api.GetModeratedPostResponseObject, error) {
	posts, err := h.service.loadPosts(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	items, err := h.mapPosts(ctx, posts)
	if err != nil {
		return nil, err
	}
	if len(items) == 0 {
		return nil, apierror.NotFound("post")
	}
	return api.GetModeratedPost200JSONResponse(items[0]), nil
}

// ApprovePost publishes a pending post.
func (h *Handler) ApprovePost(ctx context.Context, request api.ApprovePostRequestObject) (api.ApprovePostResponseObject, error) {
	decision := post.Decision{PostID: request.ID, Revision: request.Body.Revision, Event: post.EventApprove}
	return api.ApprovePost204Response{}, h.service.DecidePost(ctx, decision)
}

// RejectPost rejects a pending post.
func (h *Handler) RejectPost(ctx context.Context, request api.RejectPostRequestObject) (api.RejectPostResponseObject, error) {
	decision := post.Decision{PostID: request.ID, Revision: request.Body.Revision, Event: post.EventReject, Reason: request.Body.Reason}
	return api.RejectPost204Response{}, h.service.DecidePost(ctx, decision)
}

// RemovePost takes down a published post.
func (h *Handler) RemovePost(ctx context.Context, request api.RemovePostRequestObject) (api.RemovePostResponseObject, error) {
	decision := post.Decision{PostID: request.ID, Revision: request.Body.Revision, Event: post.EventRemove, Reason: request.Body.Reason}
	return api.RemovePost204Response{}, h.service.DecidePost(ctx, decision)
}

// ListReports returns one page of open or resolved reports.
func (h *Handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	page, err := h.service.listReports(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	items, err := h.mapReports(ctx, page.Rows)
	return api.ListReports200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

// ResolveReport dismisses a report, removes its post or suspends its poster.
func (h *Handler) ResolveReport(ctx context.Context, request api.ResolveReportRequestObject) (api.ResolveReportResponseObject, error) {
	return api.ResolveReport204Response{}, h.service.resolveReport(ctx, request.ID, *request.Body)
}

// ListUsers returns one page of the users that match the filters.
func (h *Handler) ListUsers(ctx context.Context, request api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	page, err := h.service.listUsers(ctx, request.Params)
	return api.ListUsers200JSONResponse{Items: page.Rows, NextCursor: page.NextCursor}, err
}

// ListUserPosts returns one page of a user's posts in every status.
func (h *Handler) ListUserPosts(ctx context.Context, request api.ListUserPostsRequestObject) (api.ListUserPostsResponseObject, error) {
	page, err := h.service.listPostsByAuthor(ctx, request.ID, cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	response, err := h.mapPostPage(ctx, page)
	return api.ListUserPosts200JSONResponse(response), err
}

// SuspendUser hides a member's posts and stops the member from posting.
func (h *Handler) SuspendUser(ctx context.Context, request api.SuspendUserRequestObject) (api.SuspendUserResponseObject, error) {
	return api.SuspendUser204Response{}, h.service.suspendUser(ctx, request.ID, request.Body.Reason)
}

// RestoreUser ends a suspension.
func (h *Handler) RestoreUser(ctx context.Context, request api.RestoreUserRequestObject) (api.RestoreUserResponseObject, error) {
	return api.RestoreUser204Response{}, h.service.restoreUser(ctx, request.ID)
}
