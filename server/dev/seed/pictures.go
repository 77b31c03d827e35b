package seed

import (
	"context"
	"fmt"
	"io/fs"
	"runtime"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"jianlin/server/internal/modules/media"
)

// pictureSet holds demo pictures that are ready to store. An image belongs to one merchant or post, so a picture that
// several rows name is transcoded once and stored once for each.
type pictureSet struct {
	store  *media.Store
	byName map[string]*media.TranscodedImage
}

// transcodePictures transcodes each distinct picture in fileNames, on every core.
func transcodePictures(environment environment, fileNames []string) (pictureSet, error) {
	pictures := pictureSet{store: environment.services.ImageStore, byName: map[string]*media.TranscodedImage{}}
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, fileName := range slices.Compact(slices.Sorted(slices.Values(fileNames))) {
		transcoded := &media.TranscodedImage{}
		pictures.byName[fileName] = transcoded
		group.Go(func() error {
			content, err := fs.ReadFile(environment.images, fileName)
			if err != nil {
				return fmt.Errorf("read demo picture (run `npm run generate:pictures` first): %w", err)
			}
			*transcoded, err = media.TranscodeImage(content)
			return err
		})
	}
	return pictures, group.Wait()
}

// uploadPictures stores demo pictures as uploads of the user and returns the ids to submit with a post.
func uploadPictures(ctx context.Context, environment environment, userID uuid.UUID, fileNames []string) ([]uuid.UUID, error) {
	pictures, err := transcodePictures(environment, fileNames)
	if err != nil {
		return nil, err
	}
	images, err := pictures.saveImages(ctx, &userID, fileNames)
	return images.ListIDs(), err
}

func (p pictureSet) saveImages(ctx context.Context, uploaderID *uuid.UUID, fileNames []string) (media.Images, error) {
	images := make(media.Images, len(fileNames))
	for index, fileName := range fileNames {
		image, err := p.store.SaveTranscoded(ctx, uploaderID, *p.byName[fileName])
		if err != nil {
			return nil, err
		}
		images[index] = image
	}
	return images, nil
}

// saveOptionalImage returns no image for an empty fileName.
func (p pictureSet) saveOptionalImage(ctx context.Context, fileName string) (*media.Image, error) {
	if fileName == "" {
		return nil, nil
	}
	image, err := p.store.SaveTranscoded(ctx, nil, *p.byName[fileName])
	return &image, err
}
