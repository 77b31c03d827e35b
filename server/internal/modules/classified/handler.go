package classified

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/searchtext"
	"jianlin/server/internal/platform/textlimit"
)

const excerptLength = 60

// Handler serves the classified operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListClassifieds implements GET /classifieds.
func (h *Handler) ListClassifieds(ctx context.Context, request api.ListClassifiedsRequestObject) (api.ListClassifiedsResponseObject, error) {
	params := request.Params
	filter := Filter{
		Category: api.GetValue(params.Category),
		CityID:   api.GetValue(params.City),
		Query:    searchtext.ParseOptionalQuery(params.Query),
	}
	page, err := h.service.listPage(ctx, filter, cursor.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return api.ListClassifieds200JSONResponse{Items: api.MapItems(page.Rows, toAPISummary), NextCursor: page.NextCursor}, nil
}

// GetClassified implements GET /classifieds/{id}.
func (h *Handler) GetClassified(ctx context.Context, request api.GetClassifiedRequestObject) (api.GetClassifiedResponseObject, error) {
	row, err := h.service.getClassified(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetClassified200JSONResponse{
		ID:        row.ID,
		State:     h.service.posts.MapState(row.Post),
		Author:    api.GetValue(row.ToAPIAuthor()),
		Category:  row.Category,
		City:      row.CityID,
		Title:     row.Title,
		Body:      row.Body,
		PriceText: api.OmitZero(row.PriceText),
		Employer:  api.OmitZero(row.Employer),
		Workplace: api.OmitZero(row.Workplace),
		Phone:     api.OmitZero(row.Phone),
		Telegram:  api.OmitZero(row.Telegram),
		Images:    h.service.posts.MapImages(ctx, row.Post),
	}, nil
}

// SubmitClassified implements PUT /me/classifieds/{id}.
func (h *Handler) SubmitClassified(ctx context.Context, request api.SubmitClassifiedRequestObject) (api.SubmitClassifiedResponseObject, error) {
	submitted, err := h.service.Submit(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SubmitClassified200JSONResponse(h.service.posts.MapState(submitted)), nil
}

func toAPISummary(row Classified) api.ClassifiedSummary {
	return api.ClassifiedSummary{
		ID:         row.ID,
		Category:   row.Category,
		City:       row.CityID,
		Title:      row.Title,
		Excerpt:    textlimit.BuildExcerpt(row.Body, excerptLength),
		PriceText:  api.OmitZero(row.PriceText),
		Employer:   api.OmitZero(row.Employer),
		ApprovedAt: *row.ApprovedAt,
		Cover:      row.Images.ToAPICover(),
	}
}
