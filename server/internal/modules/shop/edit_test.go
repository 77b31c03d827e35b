package shop_test

import (
	"net/http"
	"reflect"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

// buildFullProfile differs from buildMerchant in every field.
func buildFullProfile(t *testing.T, owner *apitest.Member) api.ShopProfile {
	t.Helper()
	imageIDs := owner.UploadImages(t, 4)
	splitShift := []api.OpeningInterval{{Open: "10:30", Close: "14:00"}, {Open: "17:00", Close: "02:00"}}
	return api.ShopProfile{
		Name: "锦里老灶", EnglishName: "Jinli Kitchen", KhmerName: "ជីនលី",
		CategoryID: "sichuan-hunan", AreaID: "toul-kork", Address: "315 街 96 号", EnglishAddress: "#96, St. 315",
		Location: &api.Coordinates{Lat: 11.5812, Lng: 104.8955},
		Hours:    &api.WeeklyHours{splitShift, {}, {}, {}, {}, {}, {}},
		Phones:   []string{"+85512000229"}, Intro: "每天现炒底料", Scope: "川菜、包间",
		CoverImageID: &imageIDs[0], AmbienceImageIds: imageIDs[1:2], MenuImageIds: imageIDs[2:3],
		Products: []api.ShopProduct{{Name: "毛血旺", PriceText: "$11", ImageID: &imageIDs[3]}},
	}
}

func TestPendingEditLeavesLivePageUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	expected := server.GetMerchant(t, merchantID)

	submitApplication(t, owner, buildEditPath(merchantID), buildFullProfile(t, owner))

	assert.Equal(t, expected, server.GetMerchant(t, merchantID))
}

func TestApprovedEditWritesEveryField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	expected := buildFullProfile(t, owner)

	server.PublishPost(t, submitApplication(t, owner, buildEditPath(merchantID), expected))

	live := getEdit(t, owner, merchantID)
	assert.Nil(t, live.State)
	assert.Equal(t, expected, live.Profile)
}

func TestModeratorSeesEveryProfileField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	edit := submitApplication(t, owner, buildEditPath(merchantID), buildFullProfile(t, owner))

	fields := server.SignInModerator(t).GetModeratedPost(t, edit.ID).Content.Fields

	assert.Len(t, fields, reflect.TypeFor[api.ShopProfile]().NumField())
}

func TestModeratorSeesOnlyChangedFieldsWithLiveValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	edit := submitEdit(t, owner, merchantID, renameShop)

	fields := server.SignInModerator(t).GetModeratedPost(t, edit.ID).Content.Fields

	assert.Equal(t, []api.PostField{{Label: "店名", Value: "锦里老灶", PreviousValue: new("蜀香居火锅")}}, fields)
}

func TestPendingEditLeavesOnlyLivePhotosPublic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	imageIDs := owner.UploadImages(t, 2)
	server.PublishPost(t, submitEdit(t, owner, merchantID, func(profile *api.ShopProfile) { profile.MenuImageIds = imageIDs[:1] }))

	submitEdit(t, owner, merchantID, func(profile *api.ShopProfile) { profile.MenuImageIds = imageIDs })

	assert.Equal(t, http.StatusOK, server.GetUnsignedImage(t, imageIDs[0]).StatusCode)
	assert.Equal(t, http.StatusNotFound, server.GetUnsignedImage(t, imageIDs[1]).StatusCode)
}

func TestApprovedEditPublishesAddedPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	imageIDs := owner.UploadImages(t, 2)
	server.PublishPost(t, submitEdit(t, owner, merchantID, func(profile *api.ShopProfile) { profile.MenuImageIds = imageIDs[:1] }))

	server.PublishPost(t, submitEdit(t, owner, merchantID, func(profile *api.ShopProfile) { profile.MenuImageIds = imageIDs }))

	assert.Equal(t, http.StatusOK, server.GetUnsignedImage(t, imageIDs[1]).StatusCode)
}

func TestApprovalKeepsStaffCorrectionOfAnotherField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	edit := submitEdit(t, owner, merchantID, renameShop)
	updateMerchantColumn(t, server, merchantID, "address", "302 街 20 号")

	server.PublishPost(t, edit)

	live := server.GetMerchant(t, merchantID)
	assert.Equal(t, "锦里老灶", live.Name)
	assert.Equal(t, new("302 街 20 号"), live.Address)
}

func TestEditClearsOptionalFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	minimalProfile := getEdit(t, owner, merchantID).Profile
	server.PublishPost(t, submitApplication(t, owner, buildEditPath(merchantID), buildFullProfile(t, owner)))

	server.PublishPost(t, submitApplication(t, owner, buildEditPath(merchantID), minimalProfile))

	assert.Equal(t, minimalProfile, getEdit(t, owner, merchantID).Profile)
}

func TestRejectedEditReopensFilled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	server.SignInModerator(t).RejectPost(t, submitEdit(t, owner, merchantID, renameShop), "与招牌不符").RequireSuccess(t)

	form := getEdit(t, owner, merchantID)

	assert.Equal(t, "锦里老灶", form.Profile.Name)
	assert.Equal(t, api.PostStatusRejected, form.State.Status)
}

func TestRetypedValuesAreNotAChange(t *testing.T) {
	t.Parallel()
	owner, merchantID := createOwnedShop(t, apitest.NewServer(t))

	response := sendEdit(t, owner, merchantID, func(profile *api.ShopProfile) {
		profile.Name, profile.Phones = " 蜀香居火锅 ", []string{"012 345 678", "+855 12 345 678"}
	})

	assert.Equal(t, "shop_unchanged", response.DecodeError(t).Code)
}

func TestInvalidProfileNamesTheField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	otherMembersImage := server.SignInMember(t).UploadImage(t)
	editsByField := map[string]func(*api.ShopProfile){
		"name":            func(profile *api.ShopProfile) { profile.Name = "　" },
		"address":         func(profile *api.ShopProfile) { profile.Address = " " },
		"categoryId":      func(profile *api.ShopProfile) { profile.CategoryID = "unknown" },
		"areaId":          func(profile *api.ShopProfile) { profile.AreaID = "unknown" },
		"location":        func(profile *api.ShopProfile) { profile.Location = &api.Coordinates{Lat: 30.66, Lng: 104.06} },
		"phones":          func(profile *api.ShopProfile) { profile.Phones = []string{} },
		"phones.1":        func(profile *api.ShopProfile) { profile.Phones = append(profile.Phones, "012 345") },
		"products.0.name": func(profile *api.ShopProfile) { profile.Products = []api.ShopProduct{{PriceText: "$5"}} },
		"imageIds":        func(profile *api.ShopProfile) { profile.CoverImageID = &otherMembersImage.ID },
	}
	for expectedField, edit := range editsByField {
		failure := sendEdit(t, owner, merchantID, edit).DecodeError(t)

		assert.Equal(t, expectedField, (*failure.Details)[0].Field)
	}
}

func TestOwnerCannotSetRecommendedBadge(t *testing.T) {
	t.Parallel()
	owner, merchantID := createOwnedShop(t, apitest.NewServer(t))
	body := struct {
		api.ShopProfile
		Recommended bool `json:"recommended"`
	}{buildFullProfile(t, owner), true}

	assert.Equal(t, http.StatusBadRequest, owner.Put(t, buildEditPath(merchantID), body).StatusCode)
}

func TestApprovedEditLeavesHiddenShopHidden(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	updateMerchantColumn(t, server, merchantID, "status", merchant.StatusHidden)

	server.PublishPost(t, submitEdit(t, owner, merchantID, renameShop))

	shops := listShops(t, owner)
	require.Len(t, shops, 1)
	assert.True(t, shops[0].IsHidden)
}

func TestOnlyOwnerCanEdit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, merchantID := createOwnedShop(t, server)
	other := server.SignInMember(t)

	assert.Equal(t, "shop_not_owned", other.Get(t, buildEditPath(merchantID)).DecodeError(t).Code)
	assert.Equal(t, "shop_not_owned", other.Put(t, buildEditPath(merchantID), buildFullProfile(t, other)).DecodeError(t).Code)
}

func TestEditByFormerOwnerCannotBeApproved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID := createOwnedShop(t, server)
	edit := submitEdit(t, owner, merchantID, renameShop)
	updateMerchantColumn(t, server, merchantID, "owner_id", server.SignInMember(t).ID)

	response := server.SignInModerator(t).ApprovePost(t, edit)

	assert.Equal(t, "shop_owner_changed", response.DecodeError(t).Code)
	assert.Equal(t, "蜀香居火锅", server.GetMerchant(t, merchantID).Name)
}
