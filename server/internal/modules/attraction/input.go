package attraction

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/textlimit"
)

// buildAttraction checks and trims input and returns the row to store, still without photos.
func buildAttraction(tx *gorm.DB, id uuid.UUID, input api.AttractionInput) (Attraction, error) {
	city, err := catalog.LoadCity(tx, input.City)
	if err != nil {
		return Attraction{}, err
	}
	name, nameErr := textlimit.TrimRequired("name", input.Name)
	details, detailsErr := normalizeDetails(Details(input.Details), city)
	if err := cmp.Or(nameErr, detailsErr, validateLocation(input.Location)); err != nil {
		return Attraction{}, err
	}

	attraction := Attraction{
		ID:        id,
		CityID:    city.ID,
		Name:      name,
		Aliases:   trimEntries(input.Aliases),
		Tags:      trimEntries(input.Tags),
		Scene:     string(input.Scene),
		Lighting:  string(input.Lighting),
		Photos:    []Photo{},
		SortOrder: input.SortOrder,
		IsHidden:  input.Hidden,
		Details:   details,
		Location:  geo.NewLocation(input.Location),
	}
	attraction.Tokens = attraction.buildTokens(city)
	return attraction, nil
}

// normalizeDetails turns blank text into an unknown value, which the app shows as 暂无.
func normalizeDetails(details Details, city catalog.City) (Details, error) {
	optionalFields := []**string{
		&details.Address, &details.AreaID, &details.EnglishAddress, &details.EnglishName, &details.Hours,
		&details.KhmerName, &details.Ticket, &details.Transport, &details.VisitDuration,
	}
	for _, field := range optionalFields {
		*field = api.OmitZero(strings.TrimSpace(api.GetValue(*field)))
	}
	details.Tips = trimEntries(details.Tips)

	isChosenArea := func(area catalog.Area) bool { return area.ID == *details.AreaID }
	if details.AreaID != nil && !slices.ContainsFunc(city.Areas, isChosenArea) {
		return Details{}, apierror.InvalidField("details.areaId", "areaOfCity")
	}
	var err error
	details.Intro, err = textlimit.TrimRequired("details.intro", details.Intro)
	return details, err
}

func validateLocation(coordinates *api.Coordinates) error {
	if coordinates != nil && !geo.Point(*coordinates).IsInCambodia() {
		return apierror.InvalidField("location", "outsideCambodia")
	}
	return nil
}

func trimEntries(entries []string) []string {
	return slices.DeleteFunc(api.MapItems(entries, strings.TrimSpace), func(entry string) bool { return entry == "" })
}

// resolvePhotos accepts the attraction's currentImages and the editor's unused uploads.
func resolvePhotos(tx *gorm.DB, editorID uuid.UUID, inputs []api.AttractionPhotoInput, currentImages media.Images) ([]Photo, error) {
	imageIDs := api.MapItems(inputs, func(input api.AttractionPhotoInput) uuid.UUID { return input.ImageID })
	images, err := media.ResolveImages(tx, editorID, imageIDs, currentImages)
	if err != nil {
		return nil, err
	}
	photos := make([]Photo, len(inputs))
	for index, input := range inputs {
		credit, err := textlimit.TrimRequired(fmt.Sprintf("photos.%d.credit", index), input.Credit)
		if err != nil {
			return nil, err
		}
		photos[index] = Photo{Image: images[index], Credit: credit}
	}
	return photos, nil
}
