package media

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
)

// A signed URL stays the same for one period, so that clients can cache the file, and expires one period later.
const signaturePeriod = 30 * time.Minute

// ToAPI returns URLs that load only while the image is public.
func (image Image) ToAPI() api.Image {
	return image.toAPIWithQuery("")
}

// ToAPI maps each image. The result is never nil.
func (images Images) ToAPI() []api.Image {
	return api.MapItems(images, Image.ToAPI)
}

// ToAPICover maps the first image, or returns nil if there is none.
func (images Images) ToAPICover() *api.Image {
	if len(images) == 0 {
		return nil
	}
	return new(images[0].ToAPI())
}

// ToOptionalAPI maps an image that may be absent.
func ToOptionalAPI(image *Image) *api.Image {
	if image == nil {
		return nil
	}
	return new(image.ToAPI())
}

func (image Image) toAPIWithQuery(query string) api.Image {
	const urlFormat = api.BasePath + "/images/%s/%s%s"
	return api.Image{
		ID:               image.ID,
		URL:              fmt.Sprintf(urlFormat, image.ID, VariantDisplay, query),
		ThumbnailURL:     fmt.Sprintf(urlFormat, image.ID, VariantThumbnail, query),
		Width:            image.Width,
		Height:           image.Height,
		PlaceholderColor: image.PlaceholderColor,
	}
}

// Signer issues and verifies the short-lived URLs of images that are not public.
type Signer struct {
	secret []byte
	now    func() time.Time
}

// NewSigner returns a Signer keyed by secret.
func NewSigner(secret []byte, now func() time.Time) *Signer {
	return &Signer{secret: secret, now: now}
}

// SignImage returns URLs that load whether or not the image is public. Only its author, the owner of its shop
// and staff may receive them.
func (s *Signer) SignImage(image Image) api.Image {
	expires := s.now().Truncate(signaturePeriod).Add(2 * signaturePeriod).Unix()
	return image.toAPIWithQuery(fmt.Sprintf("?expires=%d&signature=%s", expires, s.computeSignature(image.ID, expires)))
}

// SignImages signs each image. The result is never nil.
func (s *Signer) SignImages(images Images) []api.Image {
	return api.MapItems(images, s.SignImage)
}

// IsValidSignature reports whether the query parameters of a signed URL are authentic and unexpired.
func (s *Signer) IsValidSignature(id uuid.UUID, expires int64, signature string) bool {
	return s.now().Unix() < expires && hmac.Equal([]byte(signature), []byte(s.computeSignature(id, expires)))
}

func (s *Signer) computeSignature(id uuid.UUID, expires int64) string {
	digest := hmac.New(sha256.New, s.secret)
	// The prefix keeps these signatures distinct from session tokens, which use the same secret.
	digest.Write(fmt.Appendf(nil, "image:%s:%d", id, expires))
	return base64.RawURLEncoding.EncodeToString(digest.Sum(nil))
}
