// Package partnerfeed reads agency listings in the paged JSON format of docs/housing.md.
package partnerfeed

import (
	"context"
	"encoding/json"
)

// Feed is a source of agency listings.
type Feed interface {
	// FetchPage returns the page at cursor, which is empty for the first page.
	FetchPage(ctx context.Context, cursor string) (Page, error)
	// ResolvePhotoURL returns the address from which the app loads a photo that a row refers to.
	ResolvePhotoURL(reference string) (string, error)
}

// Page is one response of the feed.
type Page struct {
	// Items stay encoded, so that one malformed row does not fail its page.
	Items []json.RawMessage `json:"items"`
	// Total is the number of rows in the whole feed.
	Total int `json:"total"`
	// NextCursor is empty on the last page.
	NextCursor string `json:"nextCursor"`
}

// Listing is one row of the feed.
type Listing struct {
	ExternalID   string   `json:"externalId"`
	Deal         string   `json:"deal"`
	Type         string   `json:"type"`
	Title        string   `json:"title"`
	Description  string   `json:"description,omitempty"`
	City         string   `json:"city"`
	Area         string   `json:"area"`
	BuildingName string   `json:"buildingName,omitempty"`
	Address      string   `json:"address,omitempty"`
	Lat          float64  `json:"lat,omitempty"`
	Lng          float64  `json:"lng,omitempty"`
	PriceUSD     float64  `json:"priceUsd,omitempty"`
	Bedrooms     *int     `json:"bedrooms,omitempty"`
	LivingRooms  *int     `json:"livingRooms,omitempty"`
	Bathrooms    *int     `json:"bathrooms,omitempty"`
	SizeM2       float64  `json:"sizeM2,omitempty"`
	Tags         []string `json:"tags,omitempty"`
	Photos       []Photo  `json:"photos,omitempty"`
	AgencyName   string   `json:"agencyName,omitempty"`
	AgentName    string   `json:"agentName,omitempty"`
	AgentPhone   string   `json:"agentPhone"`
	UpdatedAt    string   `json:"updatedAt"`
}

// Photo is one picture of a listing.
type Photo struct {
	URL          string `json:"url"`
	ThumbnailURL string `json:"thumbnailUrl,omitempty"`
}
