package upload_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

const megabyte = 1 << 20

// insertExif adds an APP1 segment with an orientation and a GPS latitude to a JPEG file.
func insertExif(t *testing.T, file []byte, orientation uint16) []byte {
	t.Helper()
	var exif bytes.Buffer
	exif.WriteString("Exif\x00\x00MM")
	require.NoError(t, binary.Write(&exif, binary.BigEndian, []uint16{
		42, 0, 8, 2, // TIFF header and a directory of two tags
		0x0112, 3, 0, 1, orientation, 0, // Orientation
		0x8825, 4, 0, 1, 0, 38, 0, 0, // GPSInfo at offset 38
		1, 0x0002, 5, 0, 3, 0, 56, 0, 0, // GPSLatitude at offset 56
		0, 11, 0, 1, 0, 33, 0, 1, 0, 0, 0, 1, // 11° 33′ 0″
	}))
	header := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, 88)
	require.Equal(t, 86, exif.Len())
	return slices.Concat(file[:2], header, exif.Bytes(), file[2:])
}

func padJPEG(t *testing.T, byteCount int) []byte {
	t.Helper()
	file := apitest.BuildJPEG(t)
	return append(file, make([]byte, byteCount-len(file))...)
}

func downloadPicture(t *testing.T, server *apitest.Server, url string) image.Image {
	t.Helper()
	picture, err := imaging.Decode(bytes.NewReader(server.Get(t, server.URL+url).Body))
	require.NoError(t, err)
	return picture
}

func getLuminance(picture image.Image, x, y int) uint8 {
	return imaging.Grayscale(picture).NRGBAAt(x, y).R
}

func TestUploadIsStoredUprightForEachOrientation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	upright := imaging.Paste(imaging.New(64, 32, color.White), imaging.New(16, 16, color.Black), image.Point{})

	for orientation, transformPixels := range map[uint16]func(image.Image) *image.NRGBA{
		1: imaging.Clone, 2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
		5: imaging.Transpose, 6: imaging.Rotate90, 7: imaging.Transverse, 8: imaging.Rotate270,
	} {
		file := insertExif(t, apitest.EncodeImage(t, transformPixels(upright), imaging.JPEG), orientation)

		stored := downloadPicture(t, server, apitest.DecodeJSON[api.Image](t, member.UploadFile(t, file)).URL)

		assert.Equal(t, upright.Bounds(), stored.Bounds(), "orientation %d", orientation)
		assert.Less(t, getLuminance(stored, 4, 4), uint8(30), "orientation %d", orientation)
	}
}

func TestUploadIsStoredWithoutMetadata(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	uploaded := apitest.DecodeJSON[api.Image](t, server.SignInMember(t).UploadFile(t, insertExif(t, apitest.BuildJPEG(t), 1)))

	for _, url := range []string{uploaded.URL, uploaded.ThumbnailURL} {
		response := server.Get(t, server.URL+url)
		response.RequireSuccess(t)
		assert.NotContains(t, string(response.Body), "Exif")
	}
}

func TestTransparentPNGGetsWhiteBackground(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	file := apitest.EncodeImage(t, imaging.New(16, 16, color.Transparent), imaging.PNG)

	uploaded := apitest.DecodeJSON[api.Image](t, server.SignInMember(t).UploadFile(t, file))

	assert.Equal(t, uint8(255), getLuminance(downloadPicture(t, server, uploaded.URL), 8, 8))
	assert.Equal(t, "#ffffff", uploaded.PlaceholderColor)
}

func TestLargeUploadIsStoredInTwoSmallerSizes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	file := apitest.EncodeImage(t, imaging.New(2048, 1024, color.White), imaging.JPEG)

	uploaded := apitest.DecodeJSON[api.Image](t, server.SignInMember(t).UploadFile(t, file))

	assert.Equal(t, image.Pt(1600, 800), image.Pt(uploaded.Width, uploaded.Height))
	assert.Equal(t, image.Pt(320, 160), downloadPicture(t, server, uploaded.ThumbnailURL).Bounds().Size())
}

func TestThumbnailOfDetailedPictureIsUnder25Kilobytes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	noise := image.NewNRGBA(image.Rect(0, 0, 320, 320))
	_, err := rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	require.NoError(t, err)

	uploaded := apitest.DecodeJSON[api.Image](t, server.SignInMember(t).UploadFile(t, apitest.EncodeImage(t, noise, imaging.PNG)))

	response := server.Get(t, server.URL+uploaded.ThumbnailURL)
	response.RequireSuccess(t)
	assert.Less(t, len(response.Body), 25_000)
}

func TestUploadSizeLimitIsFiveMegabytes(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInMember(t)

	assert.Equal(t, http.StatusCreated, member.UploadFile(t, padJPEG(t, 4.5*megabyte)).StatusCode)
	assert.Equal(t, http.StatusCreated, member.UploadFile(t, padJPEG(t, 5*megabyte)).StatusCode)
	assert.Equal(t, "image_too_large", member.UploadFile(t, padJPEG(t, 6*megabyte)).DecodeError(t).Code)
}

func TestUnsupportedFileIsRefusedWhateverItsName(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInMember(t)
	jpeg := apitest.EncodeImage(t, imaging.New(640, 480, color.White), imaging.JPEG)

	for description, file := range map[string][]byte{
		"HEIC":           []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"),
		"GIF":            apitest.EncodeImage(t, imaging.New(8, 8, color.White), imaging.GIF),
		"SVG":            []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		"truncated JPEG": jpeg[:len(jpeg)/2],
		"empty file":     {},
	} {
		assert.Equal(t, "image_format_unsupported", member.UploadFile(t, file).DecodeError(t).Code, description)
	}
}

func TestFortyEightMegapixelFileIsRefused(t *testing.T) {
	t.Parallel()
	file := apitest.EncodeImage(t, image.NewGray(image.Rect(0, 0, 8000, 6000)), imaging.PNG)

	response := apitest.NewServer(t).SignInMember(t).UploadFile(t, file)

	assert.Equal(t, "image_resolution_too_high", response.DecodeError(t).Code)
}

func TestUploadWithoutMultipartBodyIsRefused(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).SignInMember(t).Post(t, "/me/images", map[string]string{"file": "photo"})

	assert.Equal(t, http.StatusBadRequest, response.StatusCode)
}

func TestSuspendedMemberCannotUpload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	server.SignInModerator(t).SuspendUser(t, member.ID).RequireSuccess(t)

	response := member.UploadFile(t, apitest.BuildJPEG(t))

	assert.Equal(t, "account_suspended", response.DecodeError(t).Code)
}

func TestUploadBeyondDailyLimitIsRefused(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInMember(t)
	member.UploadImages(t, 200)

	response := member.UploadFile(t, apitest.BuildJPEG(t))

	assert.Equal(t, "upload_limit_reached", response.DecodeError(t).Code)
}
