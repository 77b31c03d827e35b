// Package attraction holds the sights of the travel guides.
package attraction

import (
	"slices"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/platform/contentversion"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/searchtext"
)

const tableName = "attractions"

// Attraction is one sight. Scene and Lighting select the cover that the app draws while Photos is empty.
type Attraction struct {
	ID        uuid.UUID
	CityID    string
	Name      string
	Aliases   database.TextArray
	Tags      database.TextArray
	Scene     string
	Lighting  string
	Photos    []Photo `gorm:"serializer:json"`
	SortOrder int
	IsHidden  bool
	Details
	geo.Location
	searchtext.Tokens
}

// Details is the text of the detail screen; nil means unknown. It converts to and from api.AttractionDetails.
type Details struct {
	Address        *string
	AreaID         *string
	EnglishAddress *string
	EnglishName    *string
	Hours          *string
	Intro          string
	KhmerName      *string
	Ticket         *string
	Tips           []string `gorm:"serializer:json"`
	Transport      *string
	VisitDuration  *string
}

// Photo is a picture with the credit that its licence requires.
type Photo struct {
	Image  media.Image `json:"image"`
	Credit string      `json:"credit"`
}

func (a Attraction) listImages() media.Images {
	return api.MapItems(a.Photos, func(photo Photo) media.Image { return photo.Image })
}

// buildTokens leaves out the transport advice and the tips, which mostly name other attractions.
func (a Attraction) buildTokens(city catalog.City) searchtext.Tokens {
	return searchtext.NewTokens(searchtext.Document{
		Names:    append([]string{a.Name, api.GetValue(a.EnglishName), api.GetValue(a.KhmerName)}, a.Aliases...),
		Keywords: slices.Concat([]string{city.Name, city.EnglishName}, city.Aliases, a.Tags),
		Body:     []string{a.Intro},
	})
}

// computeVersion leaves out the tokens, which are derived and which lists do not load.
func computeVersion(attraction Attraction) string {
	attraction.Tokens = searchtext.Tokens{}
	return contentversion.Compute(attraction)
}
