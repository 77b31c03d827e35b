//go:build reliability

package reliability_test

import (
	"archive/zip"
	"bytes"
	"image"
	"net/http"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

const (
	mebibyte = 1 << 20
	// maxRefusalBytes is far less than either bomb expands to. Unlike a duration, it is the same on every machine.
	maxRefusalBytes = 16.0 * mebibyte
)

func (d *deployment) readAllocatedBytes(t *testing.T) float64 {
	t.Helper()
	total := d.sumMetric(t, "go_memstats_alloc_bytes_total")[""]
	require.NotZero(t, total)
	return total
}

func padJPEG(t *testing.T, byteCount int) []byte {
	t.Helper()
	padded := make([]byte, byteCount)
	copy(padded, apitest.BuildJPEG(t))
	return padded
}

func TestImageOfFiveMegabytesPassesTheProxy(t *testing.T) {
	member := startDeployment(t).signInUser(t, "member")

	assert.Less(t, member.UploadFile(t, padJPEG(t, 5*mebibyte)).StatusCode, http.StatusMultipleChoices)
}

func TestOversizedBodyIsRefusedInTheErrorFormat(t *testing.T) {
	member := startDeployment(t).signInUser(t, "member")

	for byteCount, expected := range map[int]string{6 * mebibyte: "image_too_large", 17 * mebibyte: "request_entity_too_large"} {
		assert.Equal(t, expected, member.UploadFile(t, padJPEG(t, byteCount)).DecodeError(t).Code)
	}
}

func TestPixelBombIsRefusedWithoutBeingDecoded(t *testing.T) {
	d := startDeployment(t)
	member := d.signInUser(t, "member")
	bomb := apitest.EncodeImage(t, image.NewGray(image.Rect(0, 0, 10000, 10000)), imaging.PNG)
	allocatedBefore := d.readAllocatedBytes(t)

	response := member.UploadFile(t, bomb)

	assert.Equal(t, "image_resolution_too_high", response.DecodeError(t).Code)
	assert.Less(t, d.readAllocatedBytes(t)-allocatedBefore, maxRefusalBytes)
}

func TestZipBombIsRefusedWithoutBeingInflated(t *testing.T) {
	d := startDeployment(t)
	moderator := d.signInUser(t, "moderator")
	var bomb bytes.Buffer
	archive := zip.NewWriter(&bomb)
	sheet, err := archive.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	_, err = sheet.Write(make([]byte, 256*mebibyte))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	allocatedBefore := d.readAllocatedBytes(t)

	response := moderator.PostFile(t, "/admin/merchant-imports?dryRun=true", "merchants.xlsx", bomb.Bytes())

	assert.Len(t, apitest.DecodeJSON[api.ImportReport](t, response).Errors, 1)
	assert.Less(t, d.readAllocatedBytes(t)-allocatedBefore, maxRefusalBytes)
}
