package deletion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

func TestDeletingShopOwnerLeavesNothingOfTheAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignInMember(t, apitest.WithPhone(memberPhone))
	secondDevice := server.SignInDevice(t, owner.ID)
	publishGuide(t, server, owner)
	owner.UploadImage(t)
	reviewedID, ownedID := server.CreateMerchant(t, merchant.Merchant{}).ID, server.CreateMerchant(t, merchant.Merchant{}).ID
	server.PublishReview(t, owner, apitest.BuildMerchantReview(reviewedID, 1))
	server.PublishReview(t, server.SignInMember(t), apitest.BuildMerchantReview(reviewedID, 5))
	evidence := api.ShopEvidence{ContactName: "周建国", ContactPhone: memberPhone, ImageIds: owner.UploadImages(t, 1)}
	server.PublishPost(t, apitest.DecodeJSON[api.PostState](t, owner.Put(t, "/me/shops/"+ownedID.String()+"/claim", evidence)))

	deleteAccount(t, owner)

	assert.Empty(t, listMediaFiles(t, server))
	assert.False(t, isSignedIn(t, owner))
	assert.False(t, isSignedIn(t, secondDevice))
	assert.Equal(t, &api.Rating{Average: 5, Count: 1}, server.GetMerchant(t, reviewedID).Rating)
	assert.Equal(t, api.OwnershipUnclaimed, server.GetMerchant(t, ownedID).Ownership)
}

func TestApprovedShopPhotoOutlivesItsOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignInMember(t)
	shop := server.CreateMerchant(t, merchant.Merchant{OwnerID: &owner.ID, Address: "302 街 18 号", Phones: []string{"+85523234567"}})
	editPath := "/me/shops/" + shop.ID.String() + "/edit"
	profile := apitest.DecodeJSON[api.ShopEdit](t, owner.Get(t, editPath)).Profile
	profile.CoverImageID = new(owner.UploadImage(t).ID)
	server.PublishPost(t, apitest.DecodeJSON[api.PostState](t, owner.Put(t, editPath, profile)))

	deleteAccount(t, owner)

	assert.Equal(t, http.StatusOK, server.GetUnsignedImage(t, *profile.CoverImageID).StatusCode)
}
