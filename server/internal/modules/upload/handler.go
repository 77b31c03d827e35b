package upload

import (
	"bytes"
	"context"
	"io"
	"mime/multipart"

	"jianlin/server/api"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/platform/apierror"
)

// Both are private, so that no shared cache keeps serving an image after its post is taken down.
const (
	publicImageCacheControl = "private, max-age=604800, immutable"
	signedImageCacheControl = "private, max-age=1800"
)

// Handler serves image uploads and files.
type Handler struct {
	service *Service
	signer  *media.Signer
}

// NewHandler returns a Handler.
func NewHandler(service *Service, signer *media.Signer) *Handler {
	return &Handler{service: service, signer: signer}
}

// UploadImage implements POST /me/images.
func (h *Handler) UploadImage(ctx context.Context, request api.UploadImageRequestObject) (api.UploadImageResponseObject, error) {
	content, err := readFilePart(request.Body)
	if err != nil {
		return nil, apierror.InvalidField("file", "required")
	}
	image, err := h.service.saveUpload(ctx, content)
	if err != nil {
		return nil, err
	}
	return api.UploadImage201JSONResponse(h.signer.SignImage(image)), nil
}

// GetImageFile implements GET /images/{id}/{variant}.
func (h *Handler) GetImageFile(ctx context.Context, request api.GetImageFileRequestObject) (api.GetImageFileResponseObject, error) {
	variant, expires, signature := media.Variant(request.Variant), request.Params.Expires, request.Params.Signature
	if expires != nil && signature != nil && h.signer.IsValidSignature(request.ID, *expires, *signature) {
		content, err := h.service.readFile(request.ID, variant)
		return buildFileResponse(content, signedImageCacheControl), err
	}
	content, err := h.service.readPublicFile(ctx, request.ID, variant)
	return buildFileResponse(content, publicImageCacheControl), err
}

func readFilePart(body *multipart.Reader) ([]byte, error) {
	part, err := api.FindFilePart(body)
	if err != nil {
		return nil, err
	}
	// One byte past the limit is enough for the store to refuse the file.
	return io.ReadAll(io.LimitReader(part, media.MaxFileBytes+1))
}

func buildFileResponse(content []byte, cacheControl string) api.GetImageFile200ImageJpegResponse {
	return api.GetImageFile200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.GetImageFile200ResponseHeaders{CacheControl: cacheControl},
	}
}
