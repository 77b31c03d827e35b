package apitest

import (
	"github.com/google/uuid"

	"jianlin/server/api"
)

// BuildClassifiedInput returns a valid second-hand offer.
func BuildClassifiedInput() api.ClassifiedInput {
	return api.ClassifiedInput{
		Category: api.ClassifiedCategorySecondhand,
		City:     api.CityIDPhnomPenh,
		Title:    "折叠自行车",
		Body:     "二十寸六速，刹车和变速都正常。",
		Phone:    new("012 345 678"),
		ImageIds: []uuid.UUID{},
	}
}
