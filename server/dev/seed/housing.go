package seed

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"hash/crc32"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/content"
	"jianlin/server/dev/fakes"
	"jianlin/server/internal/integrations/partnerfeed"
	"jianlin/server/internal/modules/post"
)

const maxListingAgeHours = 21 * 24

// demoBuilding holds rows of the partner format: each unit is Shared with the unit's own properties added.
type demoBuilding struct {
	Shared json.RawMessage
	Units  []json.RawMessage
}

// LoadPartnerFeed returns a feed of the demo agency listings, each updated within the three weeks before now.
func LoadPartnerFeed(repositoryDirectory string, now time.Time) (*fakes.FakePartnerFeed, error) {
	data := os.DirFS(filepath.Join(repositoryDirectory, "dev", "data"))
	buildings, err := content.ReadJSONFrom[[]demoBuilding](data, "agency-listings.json")
	if err != nil {
		return nil, err
	}
	feed := &fakes.FakePartnerFeed{}
	for _, building := range buildings {
		for _, unit := range building.Units {
			listing := partnerfeed.Listing{ExternalID: fmt.Sprintf("DEMO-%04d", len(feed.Listings)+1)}
			if err := errors.Join(json.Unmarshal(building.Shared, &listing), json.Unmarshal(unit, &listing)); err != nil {
				return nil, fmt.Errorf("decode demo listing %s: %w", listing.ExternalID, err)
			}
			age := time.Duration(crc32.ChecksumIEEE([]byte(listing.Title))%maxListingAgeHours) * time.Hour
			listing.UpdatedAt = now.Add(-age).Format(time.RFC3339)
			feed.Listings = append(feed.Listings, listing)
		}
	}
	return feed, nil
}

func seedAgencyListings(ctx context.Context, environment environment) error {
	return environment.services.ListingSync.SyncIfDue(ctx)
}

type demoUserListing struct {
	demoPost
	Listing api.UserListingInput
}

func seedUserListings(ctx context.Context, environment environment) error {
	rows, err := readData[[]demoUserListing](environment, "user-listings.json")
	if err != nil {
		return err
	}
	for _, row := range rows {
		err := seedPost(ctx, environment, row.demoPost, func(ctx context.Context, imageIDs []uuid.UUID) (post.Post, error) {
			row.Listing.ImageIds = imageIDs
			return environment.services.Housing.SubmitUserListing(ctx, uuid.New(), row.Listing)
		})
		if err != nil {
			return err
		}
	}
	return nil
}
