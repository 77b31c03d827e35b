package post

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/platform/cursor"
	"jianlin/server/internal/platform/textlimit"
)

const excerptLength = 80

// Handler serves the operations that apply to a member's posts of every kind.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListMyPosts implements GET /me/posts.
func (h *Handler) ListMyPosts(ctx context.Context, request api.ListMyPostsRequestObject) (api.ListMyPostsResponseObject, error) {
	kinds := publicKinds
	if request.Params.Kind != nil {
		kinds = []Kind{Kind(*request.Params.Kind)}
	}
	page, err := h.service.listOwnPosts(ctx, kinds, cursor.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return api.ListMyPosts200JSONResponse{Items: api.MapItems(page.Rows, h.toAPIOwnPost), NextCursor: page.NextCursor}, nil
}

// DeleteMyPost implements DELETE /me/posts/{id}.
func (h *Handler) DeleteMyPost(ctx context.Context, request api.DeleteMyPostRequestObject) (api.DeleteMyPostResponseObject, error) {
	return api.DeleteMyPost204Response{}, h.service.Delete(ctx, request.ID)
}

func (h *Handler) toAPIOwnPost(post Post) api.MyPost {
	item := api.MyPost{
		ID:       post.ID,
		State:    h.service.MapState(post),
		Title:    post.Title,
		Subtitle: post.Subtitle,
		Excerpt:  textlimit.BuildExcerpt(post.Body, excerptLength),
		Cover:    media.ToOptionalAPI(post.MerchantCover),
	}
	if len(post.Images) > 0 {
		item.Cover = new(h.service.signer.SignImage(post.Images[0]))
	}
	return item
}
