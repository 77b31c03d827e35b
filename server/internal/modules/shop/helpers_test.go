package shop_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/shop"
)

func buildMerchant() merchant.Merchant {
	return merchant.Merchant{
		Name:       "蜀香居火锅",
		CategoryID: "hot-pot",
		AreaID:     "boeng-keng-kang",
		Address:    "302 街 18 号",
		Phones:     []string{"+85512345678"},
	}
}

func createOwnedShop(t *testing.T, server *apitest.Server) (*apitest.Member, uuid.UUID) {
	t.Helper()
	owner := server.SignInMember(t)
	fields := buildMerchant()
	fields.OwnerID = &owner.ID
	return owner, server.CreateMerchant(t, fields).ID
}

func buildEvidence(t *testing.T, applicant *apitest.Member) api.ShopEvidence {
	t.Helper()
	return api.ShopEvidence{ContactName: "周建国", ContactPhone: "+85512000228", Note: "附营业执照", ImageIds: applicant.UploadImages(t, 1)}
}

func buildOnboarding(t *testing.T, applicant *apitest.Member) api.ShopOnboardingInput {
	t.Helper()
	return api.ShopOnboardingInput{Profile: shop.ReadProfile(new(buildMerchant())), Evidence: buildEvidence(t, applicant)}
}

func buildClaimPath(merchantID uuid.UUID) string {
	return "/me/shops/" + merchantID.String() + "/claim"
}

func buildEditPath(merchantID uuid.UUID) string {
	return "/me/shops/" + merchantID.String() + "/edit"
}

func buildOnboardingPath(id uuid.UUID) string {
	return "/me/shop-onboardings/" + id.String()
}

func submitApplication(t *testing.T, applicant *apitest.Member, path string, body any) api.PostState {
	t.Helper()
	return apitest.DecodeJSON[api.PostState](t, applicant.Put(t, path, body))
}

func submitClaim(t *testing.T, applicant *apitest.Member, merchantID uuid.UUID) api.PostState {
	t.Helper()
	return submitApplication(t, applicant, buildClaimPath(merchantID), buildEvidence(t, applicant))
}

func getEdit(t *testing.T, owner *apitest.Member, merchantID uuid.UUID) api.ShopEdit {
	t.Helper()
	return apitest.DecodeJSON[api.ShopEdit](t, owner.Get(t, buildEditPath(merchantID)))
}

func sendEdit(t *testing.T, owner *apitest.Member, merchantID uuid.UUID, edit func(*api.ShopProfile)) apitest.Response {
	t.Helper()
	profile := getEdit(t, owner, merchantID).Profile
	edit(&profile)
	return owner.Put(t, buildEditPath(merchantID), profile)
}

func submitEdit(t *testing.T, owner *apitest.Member, merchantID uuid.UUID, edit func(*api.ShopProfile)) api.PostState {
	t.Helper()
	return apitest.DecodeJSON[api.PostState](t, sendEdit(t, owner, merchantID, edit))
}

func renameShop(profile *api.ShopProfile) {
	profile.Name = "锦里老灶"
}

func updateMerchantColumn(t *testing.T, server *apitest.Server, merchantID uuid.UUID, column string, value any) {
	t.Helper()
	require.NoError(t, server.DB.Table("merchants").Where("id = ?", merchantID).Update(column, value).Error)
}

func listShops(t *testing.T, member *apitest.Member) []api.Shop {
	t.Helper()
	return apitest.DecodeJSON[api.ShopList](t, member.Get(t, "/me/shops")).Items
}

func listApplications(t *testing.T, member *apitest.Member) []api.ShopApplication {
	t.Helper()
	return apitest.ListAllItems[api.ShopApplication](t, member.Client, "/me/shop-applications")
}
