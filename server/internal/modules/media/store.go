package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
)

// Variant names one of the sizes in which an image is stored.
type Variant string

// The stored sizes.
const (
	VariantDisplay   Variant = "display"
	VariantThumbnail Variant = "thumbnail"
)

// decodingPixelBudget bounds memory: four of the app's images are decoded at once, and a camera's original alone.
const decodingPixelBudget = 8_000_000

// Store keeps image files in a directory and their rows in the database.
type Store struct {
	db             *gorm.DB
	directory      string
	now            func() time.Time
	decodingPixels *semaphore.Weighted
}

// NewStore returns a Store that writes under directory, creating it when needed.
func NewStore(db *gorm.DB, directory string, now func() time.Time) *Store {
	return &Store{db: db, directory: directory, now: now, decodingPixels: semaphore.NewWeighted(decodingPixelBudget)}
}

// SaveImage validates content, strips its metadata and stores it in every variant. The image stays private until it
// is attached to a published post or passed to PublishImages. uploaderID is nil for seeded content.
func (s *Store) SaveImage(ctx context.Context, uploaderID *uuid.UUID, content []byte) (Image, error) {
	pixelCount, err := validateFile(content)
	if err != nil {
		return Image{}, err
	}
	transcoded, err := s.transcodeWithinBudget(ctx, content, pixelCount)
	if err != nil {
		return Image{}, err
	}
	return s.SaveTranscoded(ctx, uploaderID, transcoded)
}

// SaveTranscoded stores transcoded under a new id.
func (s *Store) SaveTranscoded(ctx context.Context, uploaderID *uuid.UUID, transcoded TranscodedImage) (Image, error) {
	image := Image{ID: uuid.New(), Width: transcoded.width, Height: transcoded.height, PlaceholderColor: transcoded.placeholderColor}

	// The row comes first, so that the orphan job finds any files that a failed write leaves behind.
	row := imageRow{Image: image, UploaderID: uploaderID, CreatedAt: s.now()}
	if err := s.db.WithContext(ctx).Create(&row).Error; err != nil {
		return Image{}, fmt.Errorf("insert image %s: %w", image.ID, err)
	}
	for variant, file := range transcoded.files {
		if err := writeFile(s.buildPath(image.ID, variant), file); err != nil {
			return Image{}, fmt.Errorf("store image %s: %w", image.ID, err)
		}
	}
	return image, nil
}

// ReadFile returns the JPEG bytes of one variant. It checks no permission.
func (s *Store) ReadFile(id uuid.UUID, variant Variant) ([]byte, error) {
	return os.ReadFile(s.buildPath(id, variant))
}

// removeFiles ignores a file that is already missing.
func (s *Store) removeFiles(id uuid.UUID) error {
	for _, variant := range []Variant{VariantDisplay, VariantThumbnail} {
		if err := os.Remove(s.buildPath(id, variant)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

func (s *Store) transcodeWithinBudget(ctx context.Context, content []byte, pixelCount int) (TranscodedImage, error) {
	weight := int64(min(pixelCount, decodingPixelBudget))
	if err := s.decodingPixels.Acquire(ctx, weight); err != nil {
		return TranscodedImage{}, fmt.Errorf("wait for the image decoder: %w", err)
	}
	defer s.decodingPixels.Release(weight)
	return TranscodeImage(content)
}

// buildPath spreads the files over 256 subdirectories.
func (s *Store) buildPath(id uuid.UUID, variant Variant) string {
	return filepath.Join(s.directory, id.String()[:2], fmt.Sprintf("%s-%s.jpg", id, variant))
}

func writeFile(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o600)
}
