package shop

import (
	"cmp"
	"fmt"
	"slices"

	"jianlin/server/api"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/contact"
	"jianlin/server/internal/platform/geo"
	"jianlin/server/internal/platform/textlimit"
)

// normalizeOwnerProfile also requires an address and a phone, which an imported merchant may lack.
func normalizeOwnerProfile(input api.ShopProfile, names catalogNames) (api.ShopProfile, error) {
	profile, err := normalizeProfile(input, names)
	switch {
	case err != nil:
		return profile, err
	case profile.Address == "":
		return profile, apierror.InvalidField("address", "minLength")
	case len(profile.Phones) == 0:
		return profile, apierror.InvalidField("phones", "minItems")
	default:
		return profile, nil
	}
}

// normalizeProfile returns profile with trimmed texts and E.164 phones, or the first violation.
func normalizeProfile(profile api.ShopProfile, names catalogNames) (api.ShopProfile, error) {
	profile.Products = append([]api.ShopProduct{}, profile.Products...)
	var phonesErr error
	profile.Phones, phonesErr = normalizePhones(profile.Phones)
	err := cmp.Or(
		trimField("name", &profile.Name, 1, merchant.MaxNameLength),
		trimField("englishName", &profile.EnglishName, 0, merchant.MaxNameLength),
		trimField("khmerName", &profile.KhmerName, 0, merchant.MaxNameLength),
		trimField("address", &profile.Address, 0, merchant.MaxAddressLength),
		trimField("englishAddress", &profile.EnglishAddress, 0, merchant.MaxAddressLength),
		trimField("intro", &profile.Intro, 0, merchant.MaxIntroLength),
		trimField("scope", &profile.Scope, 0, merchant.MaxScopeLength),
		trimProducts(profile.Products),
		validateCategoryAndLocation(profile, names),
		phonesErr,
	)
	return profile, err
}

func normalizeEvidence(evidence api.ShopEvidence) (api.ShopEvidence, error) {
	number, err := contact.ParsePhone("contactPhone", evidence.ContactPhone)
	if err != nil {
		return evidence, err
	}
	evidence.ContactPhone = number
	err = cmp.Or(trimField("contactName", &evidence.ContactName, 1, 30), trimField("note", &evidence.Note, 0, 300))
	return evidence, err
}

func trimField(field string, value *string, minLength, maxLength int) (err error) {
	*value, err = textlimit.Trim(field, *value, minLength, maxLength)
	return err
}

func trimProducts(products []api.ShopProduct) error {
	for index := range products {
		err := cmp.Or(
			trimField(fmt.Sprintf("products.%d.name", index), &products[index].Name, 1, 60),
			trimField(fmt.Sprintf("products.%d.priceText", index), &products[index].PriceText, 0, 30),
		)
		if err != nil {
			return err
		}
	}
	return nil
}

func normalizePhones(texts []string) ([]string, error) {
	numbers := []string{}
	for index, text := range texts {
		number, err := contact.ParsePhone(fmt.Sprintf("phones.%d", index), text)
		if err != nil {
			return nil, err
		}
		if !slices.Contains(numbers, number) {
			numbers = append(numbers, number)
		}
	}
	return numbers, nil
}

func validateCategoryAndLocation(profile api.ShopProfile, names catalogNames) error {
	switch {
	case names.byCategoryID[profile.CategoryID] == "":
		return apierror.InvalidField("categoryId", "enum")
	case names.byAreaID[profile.AreaID] == "":
		return apierror.InvalidField("areaId", "enum")
	case profile.Location != nil && !geo.Point(*profile.Location).IsInCambodia():
		return apierror.InvalidField("location", "outsideCambodia")
	default:
		return nil
	}
}
