package merchantimport

import (
	"cmp"
	"reflect"

	"jianlin/server/api"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/hours"
)

// profile holds the values of one row. A zero field was blank, missing or invalid.
type profile struct {
	ExternalID     string
	Name           string
	EnglishName    string
	KhmerName      string
	CategoryID     string
	AreaID         string
	Address        string
	EnglishAddress string
	Intro          string
	Scope          string
	Location       *api.Coordinates
	Hours          hours.Weekly
	Phones         []string
}

// applyTo copies the non-zero fields to target, and reports whether that changed it.
func (p profile) applyTo(target *merchant.Merchant) (isChanged bool) {
	previous := *target
	target.ExternalID = cmp.Or(target.ExternalID, api.OmitZero(p.ExternalID))
	target.Name, target.CategoryID, target.AreaID = p.Name, p.CategoryID, p.AreaID
	target.EnglishName = cmp.Or(p.EnglishName, target.EnglishName)
	target.KhmerName = cmp.Or(p.KhmerName, target.KhmerName)
	target.Address = cmp.Or(p.Address, target.Address)
	target.EnglishAddress = cmp.Or(p.EnglishAddress, target.EnglishAddress)
	target.Intro = cmp.Or(p.Intro, target.Intro)
	target.Scope = cmp.Or(p.Scope, target.Scope)
	if p.Location != nil {
		target.Location = geo.NewLocation(p.Location)
	}
	if p.Hours != nil {
		target.Hours = p.Hours
	}
	if p.Phones != nil {
		target.Phones = p.Phones
	}
	return !reflect.DeepEqual(previous, *target)
}
