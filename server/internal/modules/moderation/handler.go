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

// GetModerationSummary implements GET /admin/moderation/summary.
func (h *Handler) GetModerationSummary(ctx context.Context, _ api.GetModerationSummaryRequestObject) (api.GetModerationSummaryResponseObject, error) {
	summary, err := h.service.loadSummary(ctx)
	return api.GetModerationSummary200JSONResponse(summary), err
}

// ListModerationQueue implements GET /admin/moderation/queue.
func (h *Handler) ListModerationQueue(ctx context.Context, request api.ListModerationQueueRequestObject) (api.ListModerationQueueResponseObject, error) {
	page, err := h.service.listQueue(ctx, request.Params.Kind, cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	response, err := h.toAPIPostPage(ctx, page)
	return api.ListModerationQueue200JSONResponse(response), err
}

// GetModeratedPost implements GET /admin/posts/{id}.
func (h *Handler) GetModeratedPost(ctx context.Context, request api.GetModeratedPostRequestObject) (api.GetModeratedPostResponseObject, error) {
	posts, err := h.service.loadPosts(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	items, err := h.toAPIPosts(ctx, posts)
	if err != nil {
		return nil, err
	}
	if len(items) == 0 {
		return nil, apierror.NotFound("post")
	}
	return api.GetModeratedPost200JSONResponse(items[0]), nil
}

// ApprovePost implements POST /admin/posts/{id}/approve.
func (h *Handler) ApprovePost(ctx context.Context, request api.ApprovePostRequestObject) (api.ApprovePostResponseObject, error) {
	decision := post.Decision{PostID: request.ID, Revision: request.Body.Revision, Event: post.EventApprove}
	return api.ApprovePost204Response{}, h.service.DecidePost(ctx, decision)
}

// RejectPost implements POST /admin/posts/{id}/reject.
func (h *Handler) RejectPost(ctx context.Context, request api.RejectPostRequestObject) (api.RejectPostResponseObject, error) {
	decision := post.Decision{PostID: request.ID, Revision: request.Body.Revision, Event: post.EventReject, Reason: request.Body.Reason}
	return api.RejectPost204Response{}, h.service.DecidePost(ctx, decision)
}

// RemovePost implements POST /admin/posts/{id}/remove.
func (h *Handler) RemovePost(ctx context.Context, request api.RemovePostRequestObject) (api.RemovePostResponseObject, error) {
	decision := post.Decision{PostID: request.ID, Revision: request.Body.Revision, Event: post.EventRemove, Reason: request.Body.Reason}
	return api.RemovePost204Response{}, h.service.DecidePost(ctx, decision)
}

// ListReports implements GET /admin/reports.
func (h *Handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	page, err := h.service.listReports(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	items, err := h.toAPIReports(ctx, page.Rows)
	return api.ListReports200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

// ResolveReport implements POST /admin/reports/{id}/resolve.
func (h *Handler) ResolveReport(ctx context.Context, request api.ResolveReportRequestObject) (api.ResolveReportResponseObject, error) {
	return api.ResolveReport204Response{}, h.service.resolveReport(ctx, request.ID, *request.Body)
}

// ListUsers implements GET /admin/users.
func (h *Handler) ListUsers(ctx context.Context, request api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	page, err := h.service.listUsers(ctx, request.Params)
	return api.ListUsers200JSONResponse{Items: page.Rows, NextCursor: page.NextCursor}, err
}

// ListUserPosts implements GET /admin/users/{id}/posts.
func (h *Handler) ListUserPosts(ctx context.Context, request api.ListUserPostsRequestObject) (api.ListUserPostsResponseObject, error) {
	page, err := h.service.listPostsByAuthor(ctx, request.ID, cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	response, err := h.toAPIPostPage(ctx, page)
	return api.ListUserPosts200JSONResponse(response), err
}

// SuspendUser implements PUT /admin/users/{id}/suspension.
func (h *Handler) SuspendUser(ctx context.Context, request api.SuspendUserRequestObject) (api.SuspendUserResponseObject, error) {
	return api.SuspendUser204Response{}, h.service.suspendUser(ctx, request.ID, request.Body.Reason)
}

// RestoreUser implements DELETE /admin/users/{id}/suspension.
func (h *Handler) RestoreUser(ctx context.Context, request api.RestoreUserRequestObject) (api.RestoreUserResponseObject, error) {
	return api.RestoreUser204Response{}, h.service.restoreUser(ctx, request.ID)
}
