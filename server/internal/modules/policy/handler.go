package policy

import (
	"context"

	"jianlin/server/api"
)

// Handler implements the policy operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetPolicy implements GET /policy.
func (h *Handler) GetPolicy(ctx context.Context, _ api.GetPolicyRequestObject) (api.GetPolicyResponseObject, error) {
	version, err := h.service.getLatestVersion(ctx)
	return api.GetPolicy200JSONResponse(toAPIPolicy(version)), err
}

// AcceptPolicy implements PUT /me/policy-acceptance.
func (h *Handler) AcceptPolicy(ctx context.Context, request api.AcceptPolicyRequestObject) (api.AcceptPolicyResponseObject, error) {
	return api.AcceptPolicy204Response{}, h.service.acceptVersion(ctx, request.Body.Version)
}

// PublishPolicy implements POST /admin/policy-versions.
func (h *Handler) PublishPolicy(ctx context.Context, request api.PublishPolicyRequestObject) (api.PublishPolicyResponseObject, error) {
	version, err := h.service.publishVersion(ctx, *request.Body)
	return api.PublishPolicy200JSONResponse(toAPIPolicy(version)), err
}

func toAPIPolicy(version Version) api.Policy {
	return api.Policy{
		Version:       version.Number,
		Agreement:     version.Agreement,
		PrivacyPolicy: version.PrivacyPolicy,
		ChangeSummary: version.ChangeSummary,
		PublishedAt:   version.PublishedAt,
	}
}
