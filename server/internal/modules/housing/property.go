package housing

import (
	"fmt"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
)

// Property is what every listing says about the property itself, and what lists filter by.
type Property struct {
	Deal         api.Deal
	PropertyType api.PropertyType
	CityID       string
	AreaID       string
	// PriceUSD is nil when the price is negotiable.
	PriceUSD *int `gorm:"column:price_usd"`
	// Bedrooms is 0 for a studio. The room counts are nil when unknown, and for a property that is not a home.
	Bedrooms    *int
	LivingRooms *int
	Bathrooms   *int
	SizeM2      *float64
}

var propertyTypeLabels = map[api.PropertyType]string{
	api.PropertyTypeApartment: "公寓",
	api.PropertyTypeVilla:     "别墅",
	api.PropertyTypeTownhouse: "排屋",
	api.PropertyTypeShop:      "商铺",
	api.PropertyTypeOffice:    "写字楼",
	api.PropertyTypeWarehouse: "厂房仓库",
	api.PropertyTypeLand:      "土地",
}

// The words with which people search for a deal and for a bedroom count.
var (
	dealKeywords    = map[api.Deal]string{api.DealRent: "租房 出租", api.DealSale: "买房 出售"}
	bedroomKeywords = map[int]string{0: "单间 studio", 1: "一房 一室", 2: "两房 两室", 3: "三房 三室", 4: "四房 四室"}
)

// NewProperty converts a property in area. It drops the room counts of a property that is not a home.
func NewProperty(input api.Property, area catalog.Area) Property {
	property := Property{
		Deal:         input.Deal,
		PropertyType: input.Type,
		CityID:       area.CityID,
		AreaID:       area.ID,
		PriceUSD:     input.PriceUsd,
		SizeM2:       input.SizeM2,
	}
	if property.isHome() {
		property.Bedrooms, property.LivingRooms, property.Bathrooms = input.Bedrooms, input.LivingRooms, input.Bathrooms
	}
	return property
}

// ListKeywords returns the labels by which a search finds the property. An area's aliases are left out, because
// a search for one neighbourhood must not return its whole district.
func (p Property) ListKeywords(area catalog.Area) []string {
	keywords := []string{propertyTypeLabels[p.PropertyType], dealKeywords[p.Deal], area.City.Name, area.Name, area.EnglishName}
	if p.Bedrooms != nil {
		keywords = append(keywords, bedroomKeywords[*p.Bedrooms])
	}
	return keywords
}

func (p Property) isHome() bool {
	return p.PropertyType == api.PropertyTypeApartment ||
		p.PropertyType == api.PropertyTypeVilla ||
		p.PropertyType == api.PropertyTypeTownhouse
}

// formatLayout returns text such as 2室1厅2卫, or "" without a bedroom count.
func (p Property) formatLayout() string {
	if p.Bedrooms == nil {
		return ""
	}
	if *p.Bedrooms == 0 {
		return "单间"
	}
	layout := fmt.Sprintf("%d室", *p.Bedrooms)
	if count := api.GetValue(p.LivingRooms); count > 0 {
		layout += fmt.Sprintf("%d厅", count)
	}
	if count := api.GetValue(p.Bathrooms); count > 0 {
		layout += fmt.Sprintf("%d卫", count)
	}
	return layout
}

func (p Property) formatPrice() string {
	if p.PriceUSD == nil {
		return "面议"
	}
	price := message.NewPrinter(language.English).Sprintf("$%d", *p.PriceUSD)
	if p.Deal == api.DealRent {
		return price + "/月"
	}
	return price
}
