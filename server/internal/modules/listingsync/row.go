package listingsync

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/content"
	"jianlin/server/internal/integrations/partnerfeed"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/housing"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/phone"
	"jianlin/server/internal/platform/searchtext"
)

// Photos and tags beyond these counts are dropped.
const (
	maxPhotoCount = 30
	maxTagCount   = 8
)

// rowParser turns the rows of a feed into listings.
type rowParser struct {
	areas catalog.AreaIndex
	feed  partnerfeed.Feed
	now   time.Time
}

// parsedRow is a listing without its search tokens, which are built only if it has changed.
type parsedRow struct {
	listing housing.AgencyListing
	area    catalog.Area
}

// parseRow returns the listing of a valid row. For any other it returns the problem, and the external id if legible.
func (p rowParser) parseRow(encoded json.RawMessage) (parsedRow, *rowProblem) {
	row, decodeProblem := decodeRow(encoded)
	area, areaProblem := p.findArea(row)
	photos, photoProblem := p.resolvePhotos(row.Photos)
	agentPhone, phoneProblem := parseAgentPhone(row.AgentPhone)
	listedAt, timeProblem := p.parseUpdateTime(row.UpdatedAt)
	if problem := cmp.Or(decodeProblem, validateRow(row), areaProblem, photoProblem, phoneProblem, timeProblem); problem != nil {
		return parsedRow{listing: housing.AgencyListing{ExternalID: row.ExternalID}}, problem
	}
	return parsedRow{area: area, listing: housing.AgencyListing{
		ID:            deriveListingID(row.ExternalID),
		ExternalID:    row.ExternalID,
		ContentDigest: computeDigest(encoded, area, photos),
		Property:      buildProperty(row, area),
		Location:      geo.Location{Lat: api.OmitZero(row.Lat), Lng: api.OmitZero(row.Lng)},
		Title:         row.Title,
		Description:   row.Description,
		Tags:          row.Tags,
		Photos:        photos,
		BuildingName:  row.BuildingName,
		Address:       row.Address,
		AgencyName:    row.AgencyName,
		AgentName:     row.AgentName,
		AgentPhone:    agentPhone,
		ListedAt:      listedAt,
	}}, nil
}

func (r parsedRow) buildIndexedListing() housing.AgencyListing {
	listing := r.listing
	// Agencies repeat one description across many listings, so it would match almost any search.
	listing.Tokens = searchtext.NewTokens(searchtext.Document{
		Names: []string{listing.BuildingName},
		Body:  slices.Concat([]string{listing.Title, listing.Address}, listing.Tags, listing.ListKeywords(r.area)),
	})
	return listing
}

// decodeRow returns the row with clean text. After a value of the wrong type, it still fills the other fields.
func decodeRow(encoded json.RawMessage) (partnerfeed.Listing, *rowProblem) {
	var row partnerfeed.Listing
	err := json.Unmarshal(encoded, &row)
	for _, text := range []*string{&row.ExternalID, &row.Title, &row.Description, &row.BuildingName, &row.Address, &row.AgencyName, &row.AgentName} {
		*text = cleanText(*text)
	}
	row.Deal, row.Type = strings.ToLower(cleanText(row.Deal)), strings.ToLower(cleanText(row.Type))
	row.Tags = cleanTags(row.Tags)

	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError && typeError.Field != "" {
		return row, newProblem(typeError.Field, "must not be a JSON %s", typeError.Value)
	}
	if err != nil {
		return row, newProblem("items", "must hold JSON objects")
	}
	return row, nil
}

// cleanText trims text and removes NUL, which PostgreSQL refuses.
func cleanText(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))
}

func cleanTags(tags []string) []string {
	var cleaned []string
	for _, tag := range tags {
		if tag = cleanText(tag); tag != "" && len(cleaned) < maxTagCount && !slices.Contains(cleaned, tag) {
			cleaned = append(cleaned, tag)
		}
	}
	return cleaned
}

func (p rowParser) findArea(row partnerfeed.Listing) (catalog.Area, *rowProblem) {
	city, exists := p.areas.FindCity(row.City)
	if !exists {
		return catalog.Area{}, newProblem("city", "must name a known city, received %q", row.City)
	}
	area, exists := p.areas.FindArea(city.ID, row.Area)
	if !exists {
		return catalog.Area{}, newProblem("area", "must name an area of %s, received %q", city.ID, row.Area)
	}
	return area, nil
}

func (p rowParser) resolvePhotos(photos []partnerfeed.Photo) ([]api.ListingPhoto, *rowProblem) {
	resolved := make([]api.ListingPhoto, min(len(photos), maxPhotoCount))
	for index := range resolved {
		url, urlErr := p.feed.ResolvePhotoURL(photos[index].URL)
		thumbnailURL, thumbnailErr := p.feed.ResolvePhotoURL(cmp.Or(photos[index].ThumbnailURL, photos[index].URL))
		if err := cmp.Or(urlErr, thumbnailErr); err != nil {
			return nil, newProblem("photos", "item %d %v", index+1, err)
		}
		resolved[index] = api.ListingPhoto{URL: url, ThumbnailURL: thumbnailURL}
	}
	return resolved, nil
}

// parseAgentPhone returns the first valid number in text.
func parseAgentPhone(text string) (string, *rowProblem) {
	numbers, _ := phone.ParseList(text)
	if len(numbers) == 0 {
		return "", newProblem("agentPhone", "must be a valid telephone number, received %q", text)
	}
	return numbers[0], nil
}

// parseUpdateTime replaces a future time, which would pin the listing to the top of the newest sort.
func (p rowParser) parseUpdateTime(text string) (time.Time, *rowProblem) {
	updatedAt, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return time.Time{}, newProblem("updatedAt", "must be an RFC 3339 time, received %q", text)
	}
	if updatedAt.After(p.now) {
		return p.now, nil
	}
	return updatedAt, nil
}

func buildProperty(row partnerfeed.Listing, area catalog.Area) housing.Property {
	return housing.NewProperty(api.Property{
		Deal:        api.Deal(row.Deal),
		Type:        api.PropertyType(row.Type),
		PriceUsd:    api.OmitZero(int(math.Round(row.PriceUSD))),
		Bedrooms:    row.Bedrooms,
		LivingRooms: row.LivingRooms,
		Bathrooms:   row.Bathrooms,
		SizeM2:      api.OmitZero(row.SizeM2),
	}, area)
}

func deriveListingID(externalID string) uuid.UUID {
	return content.DeriveID("agency-listing:" + externalID)
}

// computeDigest includes the area and the photo URLs, which can resolve differently while the row stays the same.
func computeDigest(encoded json.RawMessage, area catalog.Area, photos []api.ListingPhoto) string {
	digest := sha256.Sum256(fmt.Appendf(nil, "%s %s %v", encoded, area.ID, photos))
	return hex.EncodeToString(digest[:16])
}
