package listingsync

import (
	"cmp"
	"fmt"
	"unicode/utf8"

	"jianlin/server/api"
	"jianlin/server/internal/integrations/partnerfeed"
	"jianlin/server/internal/platform/geo"
)

// rowProblem says why a row is skipped, for the partner's engineers.
type rowProblem struct {
	field   string
	message string
}

func newProblem(field, format string, arguments ...any) *rowProblem {
	return &rowProblem{field: field, message: field + " " + fmt.Sprintf(format, arguments...)}
}

// validateRow returns the first value that is outside the limits of docs/housing.md.
func validateRow(row partnerfeed.Listing) *rowProblem {
	if !api.Deal(row.Deal).Valid() {
		return newProblem("deal", "must be rent or sale, received %q", row.Deal)
	}
	if !api.PropertyType(row.Type).Valid() {
		return newProblem("type", "must be a documented property type, received %q", row.Type)
	}
	for _, tag := range row.Tags {
		if problem := validateLength("tags", tag, 1, 20); problem != nil {
			return problem
		}
	}
	return cmp.Or(
		validateLength("externalId", row.ExternalID, 1, 100),
		validateLength("title", row.Title, 1, 120),
		validateLength("description", row.Description, 0, 5000),
		validateLength("buildingName", row.BuildingName, 0, 80),
		validateLength("address", row.Address, 0, 200),
		validateLength("agencyName", row.AgencyName, 0, 60),
		validateLength("agentName", row.AgentName, 0, 60),
		validateRange("priceUsd", row.PriceUSD, 0, 1_000_000_000),
		validateRange("sizeM2", cmp.Or(row.SizeM2, 1), 1, 10_000_000),
		validateRange("bedrooms", api.GetValue(row.Bedrooms), 0, 99),
		validateRange("livingRooms", api.GetValue(row.LivingRooms), 0, 99),
		validateRange("bathrooms", api.GetValue(row.Bathrooms), 0, 99),
		validatePosition(row.Lat, row.Lng),
	)
}

func validateLength(field, text string, minLength, maxLength int) *rowProblem {
	if length := utf8.RuneCountInString(text); length < minLength || length > maxLength {
		return newProblem(field, "must have %d to %d characters, received %d", minLength, maxLength, length)
	}
	return nil
}

func validateRange[Number int | float64](field string, value Number, minimum, maximum int) *rowProblem {
	if value < Number(minimum) || value > Number(maximum) {
		return newProblem(field, "must be from %d to %d, received %v", minimum, maximum, value)
	}
	return nil
}

// validatePosition accepts a position in Cambodia, and 0,0, which stands for an unknown one.
func validatePosition(lat, lng float64) *rowProblem {
	if point := (geo.Point{Lat: lat, Lng: lng}); point == (geo.Point{}) || point.IsInCambodia() {
		return nil
	}
	return newProblem("lat", "and lng must lie in Cambodia, received %v,%v", lat, lng)
}
