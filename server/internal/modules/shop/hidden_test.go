package shop_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

func createHiddenShop(t *testing.T, server *apitest.Server) (owner *apitest.Member, merchantID, coverID uuid.UUID) {
	t.Helper()
	owner, merchantID = createOwnedShop(t, server)
	coverID = owner.UploadImage(t).ID
	server.PublishPost(t, submitEdit(t, owner, merchantID, func(profile *api.ShopProfile) { profile.CoverImageID = &coverID }))
	updateMerchantColumn(t, server, merchantID, "status", merchant.StatusHidden)
	return owner, merchantID, coverID
}

func TestPhotoOfHiddenShopIsNotPublic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	_, _, coverID := createHiddenShop(t, server)

	assert.Equal(t, http.StatusNotFound, server.GetUnsignedImage(t, coverID).StatusCode)
}

func TestPhotoOfHiddenShopLoadsForItsOwnerAndStaff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, merchantID, _ := createHiddenShop(t, server)
	moderator := server.SignInModerator(t)

	urlsByResponse := map[string]string{
		"my shops":  listShops(t, owner)[0].Cover.URL,
		"edit form": getEdit(t, owner, merchantID).Images[0].URL,
		"console":   apitest.ListAllItems[api.AdminMerchant](t, moderator.Client, "/admin/merchants")[0].Images[0].URL,
	}

	for response, imageURL := range urlsByResponse {
		assert.Equal(t, http.StatusOK, server.Get(t, server.URL+imageURL).StatusCode, response)
	}
}
