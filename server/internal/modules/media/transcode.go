package media

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"

	"github.com/disintegration/imaging"
)

// MaxFileBytes is the size limit of one uploaded file.
const MaxFileBytes = 5 << 20

const (
	// A small file can decode to a very large bitmap, so the pixel count is checked before decoding.
	maxPixelCount     = 4096 * 4096
	displayEdge       = 1600
	displayQuality    = 82
	thumbnailEdge     = 320
	thumbnailQuality  = 70
	qualityStep       = 10
	maxThumbnailBytes = 25_000
)

// The reasons for refusing a file.
var (
	ErrFileTooLarge      = errors.New("file is too large")
	ErrUnsupportedFormat = errors.New("file must be a complete JPEG or PNG image")
	ErrTooManyPixels     = errors.New("image has too many pixels")
)

// TranscodedImage is a picture encoded in every variant and not yet stored.
type TranscodedImage struct {
	width, height    int
	placeholderColor string
	files            map[Variant][]byte
}

func validateFile(content []byte) (pixelCount int, err error) {
	if len(content) > MaxFileBytes {
		return 0, fmt.Errorf("%w: the limit is %d bytes", ErrFileTooLarge, MaxFileBytes)
	}
	// imaging also registers GIF, BMP and TIFF decoders, so the format name is checked.
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "jpeg" && format != "png") || config.Width == 0 || config.Height == 0 {
		return 0, ErrUnsupportedFormat
	}
	pixelCount = config.Width * config.Height
	if pixelCount > maxPixelCount {
		return 0, fmt.Errorf("%w: the limit is %d, received %d × %d", ErrTooManyPixels, maxPixelCount, config.Width, config.Height)
	}
	return pixelCount, nil
}

// TranscodeImage re-encodes the pixels as upright, opaque JPEG files, which drops all metadata.
func TranscodeImage(content []byte) (TranscodedImage, error) {
	source, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return TranscodedImage{}, ErrUnsupportedFormat
	}
	display := flattenOntoWhite(imaging.Fit(source, displayEdge, displayEdge, imaging.CatmullRom))
	thumbnail := imaging.Fit(display, thumbnailEdge, thumbnailEdge, imaging.CatmullRom)

	displayFile, err := encodeJPEG(display, displayQuality)
	if err != nil {
		return TranscodedImage{}, err
	}
	thumbnailFile, err := encodeThumbnail(thumbnail)
	if err != nil {
		return TranscodedImage{}, err
	}
	return TranscodedImage{
		width:            display.Rect.Dx(),
		height:           display.Rect.Dy(),
		placeholderColor: computeAverageColor(thumbnail),
		files:            map[Variant][]byte{VariantDisplay: displayFile, VariantThumbnail: thumbnailFile},
	}, nil
}

func flattenOntoWhite(source *image.NRGBA) *image.NRGBA {
	if source.Opaque() {
		return source
	}
	background := imaging.New(source.Rect.Dx(), source.Rect.Dy(), color.White)
	return imaging.Overlay(background, source, image.Point{}, 1)
}

// encodeThumbnail lowers the quality of a detailed picture until its file is under maxThumbnailBytes.
func encodeThumbnail(thumbnail image.Image) ([]byte, error) {
	for quality := thumbnailQuality; ; quality -= qualityStep {
		file, err := encodeJPEG(thumbnail, quality)
		if err != nil || len(file) < maxThumbnailBytes || quality <= qualityStep {
			return file, err
		}
	}
}

func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	var buffer bytes.Buffer
	if err := imaging.Encode(&buffer, source, imaging.JPEG, imaging.JPEGQuality(quality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}

func computeAverageColor(source image.Image) string {
	pixel := imaging.Resize(source, 1, 1, imaging.Box).NRGBAAt(0, 0)
	return fmt.Sprintf("#%02x%02x%02x", pixel.R, pixel.G, pixel.B)
}
