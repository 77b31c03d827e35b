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

// Store keeps image files in a directory and their rows in the database.
type Store struct {
	db        *gorm.DB
	directory string
	now       func() time.Time
	// decodeSlots bounds memory: one decoded bitmap can take hundreds of megabytes.
	decodeSlots *semaphore.Weighted
}

// NewStore returns a Store that writes under directory, creating it when needed.
func NewStore(db *gorm.DB, directory string, now func() time.Time) *Store {
	return &Store{db: db, directory: directory, now: now, decodeSlots: semaphore.NewWeighted(1)}
}

// SaveImage validates content, strips its metadata and stores it in every variant. The image stays private until it
// is attached to a published post or passed to PublishImages. uploaderID is nil for seeded content.
func (s *Store) SaveImage(ctx context.Context, uploaderID *uuid.UUID, content []byte) (Image, error) {
	if err := validateFile(content); err != nil {
		return Image{}, err
	}
	transcoded, err := s.transcodeExclusively(ctx, content)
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

func (s *Store) transcodeExclusively(ctx context.Context, content []byte) (TranscodedImage, error) {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return TranscodedImage{}, fmt.Errorf("wait for the image decoder: %w", err)
	}
	defer s.decodeSlots.Release(1)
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
