package apitest

import (
	"bytes"
	"image"
	"image/color"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
)

// EncodeImage returns the file content of picture in format.
func EncodeImage(t testing.TB, picture image.Image, format imaging.Format) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, imaging.Encode(&file, picture, format))
	return file.Bytes()
}

// BuildJPEG returns a small, valid JPEG file.
func BuildJPEG(t testing.TB) []byte {
	t.Helper()
	return EncodeImage(t, imaging.New(16, 12, color.Gray{Y: 128}), imaging.JPEG)
}

// UploadFile sends content as an image upload.
func (c *Client) UploadFile(t testing.TB, content []byte) Response {
	t.Helper()
	return c.PostFile(t, "/me/images", "menu.jpg", content)
}

// PostFile sends content as the multipart field "file".
func (c *Client) PostFile(t testing.TB, path, fileName string, content []byte) Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendBytes(t, http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

// UploadImage uploads a small JPEG and returns it with signed URLs.
func (c *Client) UploadImage(t testing.TB) api.Image {
	t.Helper()
	return DecodeJSON[api.Image](t, c.UploadFile(t, BuildJPEG(t)))
}

// UploadImages uploads count images and returns their ids.
func (c *Client) UploadImages(t testing.TB, count int) []uuid.UUID {
	t.Helper()
	ids := make([]uuid.UUID, count)
	for index := range ids {
		ids[index] = c.UploadImage(t).ID
	}
	return ids
}

// GetUnsignedImage requests an image's file without a signature.
func (c *Client) GetUnsignedImage(t testing.TB, id uuid.UUID) Response {
	t.Helper()
	return c.Get(t, "/images/"+id.String()+"/display")
}

// BlockImageRemoval makes the removal of an image's files fail until the returned function is called.
func (s *Server) BlockImageRemoval(t testing.TB, id uuid.UUID) (unblock func()) {
	t.Helper()
	// Permissions would not stop a superuser, so one file becomes a directory that is not empty.
	path := s.ListImageFiles(t, id)[0]
	require.NoError(t, os.Remove(path))
	require.NoError(t, os.MkdirAll(filepath.Join(path, "entry"), 0o750))
	return func() { require.NoError(t, os.Remove(filepath.Join(path, "entry"))) }
}

// ListImageFiles returns the paths of an image's files in the media directory.
func (s *Server) ListImageFiles(t testing.TB, id uuid.UUID) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(s.Dependencies.MediaDirectory, "*", id.String()+"*"))
	require.NoError(t, err)
	return paths
}
