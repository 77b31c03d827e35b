package support

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/platform/contentversion"
	"jianlin/server/internal/platform/cursor"
)

// Handler implements the feedback and support channel operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// SubmitFeedback implements PUT /feedback/{id}.
func (h *Handler) SubmitFeedback(ctx context.Context, request api.SubmitFeedbackRequestObject) (api.SubmitFeedbackResponseObject, error) {
	return api.SubmitFeedback204Response{}, h.service.submitFeedback(ctx, request.ID, *request.Body)
}

// ListFeedback implements GET /admin/feedback.
func (h *Handler) ListFeedback(ctx context.Context, request api.ListFeedbackRequestObject) (api.ListFeedbackResponseObject, error) {
	pageRequest := cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.service.listFeedback(ctx, request.Params.Handled, pageRequest)
	return api.ListFeedback200JSONResponse{Items: api.MapItems(page.Rows, toAPIFeedback), NextCursor: page.NextCursor}, err
}

// SetFeedbackStatus implements PUT /admin/feedback/{id}/status.
func (h *Handler) SetFeedbackStatus(ctx context.Context, request api.SetFeedbackStatusRequestObject) (api.SetFeedbackStatusResponseObject, error) {
	return api.SetFeedbackStatus204Response{}, h.service.setFeedbackHandled(ctx, request.ID, request.Body.Handled)
}

// ListSupportChannels implements GET /support-channels.
func (h *Handler) ListSupportChannels(ctx context.Context, _ api.ListSupportChannelsRequestObject) (api.ListSupportChannelsResponseObject, error) {
	channels, err := h.service.ListChannels(ctx)
	return api.ListSupportChannels200JSONResponse(toAPIChannelSettings(channels)), err
}

// ReplaceSupportChannels implements PUT /admin/support-channels.
func (h *Handler) ReplaceSupportChannels(ctx context.Context, request api.ReplaceSupportChannelsRequestObject) (api.ReplaceSupportChannelsResponseObject, error) {
	channels, err := h.service.replaceChannels(ctx, request.Body.Items, request.Params.BaseVersion)
	return api.ReplaceSupportChannels200JSONResponse(toAPIChannelSettings(channels)), err
}

func toAPIFeedback(feedback Feedback) api.Feedback {
	return api.Feedback{
		ID:        feedback.ID,
		Category:  feedback.Category,
		Text:      feedback.Text,
		Contact:   api.OmitZero(feedback.Contact),
		UserID:    feedback.UserID,
		Nickname:  feedback.Nickname,
		Handled:   feedback.IsHandled,
		CreatedAt: feedback.CreatedAt,
	}
}

func toAPIChannelSettings(channels []Channel) api.SupportChannelSettings {
	return api.SupportChannelSettings{Items: api.MapItems(channels, toAPIChannel), Version: contentversion.Compute(channels)}
}

func toAPIChannel(channel Channel) api.SupportChannel {
	return api.SupportChannel{Kind: channel.Kind, Value: channel.Value, Note: api.OmitZero(channel.Note)}
}
