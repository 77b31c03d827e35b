// Package housing serves agency listings, personal listings and wanted posts.
package housing

import (
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/searchtext"
)

// AgencyListing is a listing that package listingsync copied from the partner feed.
type AgencyListing struct {
	ID         uuid.UUID
	ExternalID string
	// ContentDigest identifies the feed row, so that a sync rewrites only the listings that changed.
	ContentDigest string
	Property
	geo.Location
	Title        string
	Description  string
	Tags         database.TextArray
	Photos       []api.ListingPhoto `gorm:"serializer:json"`
	BuildingName string
	Address      string
	AgencyName   string
	AgentName    string
	AgentPhone   string
	// ListedAt is when the partner last updated the listing.
	ListedAt time.Time
	searchtext.Tokens
}

// UserListingDetail holds the values of a personal listing or wanted post that other posts do not have.
type UserListingDetail struct {
	PostID uuid.UUID `gorm:"primaryKey"`
	Property
	ContactName string
	Phone       string
	Telegram    string
	searchtext.Tokens
}

// TableName implements gorm's schema.Tabler.
func (UserListingDetail) TableName() string {
	return "user_listings"
}

// UserListing is a personal listing or a wanted post, as one viewer may see it.
type UserListing struct {
	post.Post
	UserListingDetail
	IsMasked bool `gorm:"-"`
}

// HiddenListing keeps an agency listing from being shown.
type HiddenListing struct {
	ListingID uuid.UUID `gorm:"primaryKey"`
	Title     string
	CreatedAt time.Time
}
