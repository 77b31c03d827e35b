package shop_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

func TestPendingClaimLeavesShopUnclaimed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, merchantID := server.SignInMember(t), server.CreateMerchant(t, buildMerchant()).ID

	submitClaim(t, applicant, merchantID)

	assert.Equal(t, api.OwnershipUnclaimed, applicant.GetMerchant(t, merchantID).Ownership)
}

func TestApprovedClaimGrantsOwnership(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, merchantID := server.SignInMember(t), server.CreateMerchant(t, buildMerchant()).ID

	server.PublishPost(t, submitClaim(t, applicant, merchantID))

	assert.Equal(t, api.OwnershipViewer, applicant.GetMerchant(t, merchantID).Ownership)
}

func TestEvidenceImageStaysPrivateAfterApproval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, merchantID := server.SignInMember(t), server.CreateMerchant(t, buildMerchant()).ID
	evidence := buildEvidence(t, applicant)

	server.PublishPost(t, submitApplication(t, applicant, buildClaimPath(merchantID), evidence))

	assert.Equal(t, http.StatusNotFound, server.GetUnsignedImage(t, evidence.ImageIds[0]).StatusCode)
}

func TestClaimIsInvisibleToOtherMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	other, merchantID := server.SignInMember(t), server.CreateMerchant(t, buildMerchant()).ID
	submitClaim(t, server.SignInMember(t), merchantID)

	form := apitest.DecodeJSON[api.ShopClaim](t, other.Get(t, buildClaimPath(merchantID)))

	assert.Nil(t, form.Evidence)
	assert.Empty(t, form.Images)
	assert.Empty(t, listApplications(t, other))
}

func TestRetriedClaimCreatesOneApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, merchantID := server.SignInMember(t), server.CreateMerchant(t, buildMerchant()).ID
	evidence := buildEvidence(t, applicant)

	submitApplication(t, applicant, buildClaimPath(merchantID), evidence)
	submitApplication(t, applicant, buildClaimPath(merchantID), evidence)

	assert.Len(t, listApplications(t, applicant), 1)
}

func TestRejectedClaimReopensFilled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, merchantID := server.SignInMember(t), server.CreateMerchant(t, buildMerchant()).ID
	evidence := buildEvidence(t, applicant)
	claim := submitApplication(t, applicant, buildClaimPath(merchantID), evidence)
	server.SignInModerator(t).RejectPost(t, claim, "执照不清晰").RequireSuccess(t)

	form := apitest.DecodeJSON[api.ShopClaim](t, applicant.Get(t, buildClaimPath(merchantID)))

	assert.Equal(t, &evidence, form.Evidence)
	assert.Equal(t, new("执照不清晰"), form.State.RejectionReason)
}

func TestOwnedShopCannotBeClaimed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, merchantID := createOwnedShop(t, server)
	applicant := server.SignInMember(t)

	response := applicant.Put(t, buildClaimPath(merchantID), buildEvidence(t, applicant))

	assert.Equal(t, "shop_already_claimed", response.DecodeError(t).Code)
}

func TestHiddenShopCannotBeClaimed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, merchantID := server.SignInMember(t), server.CreateMerchant(t, merchant.Merchant{Status: merchant.StatusHidden}).ID

	response := applicant.Put(t, buildClaimPath(merchantID), buildEvidence(t, applicant))

	assert.Equal(t, http.StatusNotFound, response.StatusCode)
}

func TestCompetingClaimCannotReplaceTheOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, merchantID := server.SignInMember(t), server.CreateMerchant(t, buildMerchant()).ID
	competingClaim := submitClaim(t, server.SignInMember(t), merchantID)
	server.PublishPost(t, submitClaim(t, first, merchantID))

	response := server.SignInModerator(t).ApprovePost(t, competingClaim)

	assert.Equal(t, "shop_already_claimed", response.DecodeError(t).Code)
	assert.Len(t, listShops(t, first), 1)
}

func TestApprovedClaimDeletesTheOwnersEarlierReview(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, merchantID := server.SignInMember(t), server.CreateMerchant(t, buildMerchant()).ID
	server.PublishReview(t, applicant, apitest.BuildMerchantReview(merchantID, 5))
	server.PublishReview(t, server.SignInMember(t), apitest.BuildMerchantReview(merchantID, 3))

	server.PublishPost(t, submitClaim(t, applicant, merchantID))

	assert.Equal(t, &api.Rating{Average: 3, Count: 1}, server.GetMerchant(t, merchantID).Rating)
}
