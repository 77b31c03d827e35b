package shop_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

func TestPendingOnboardingListsNoShop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.SignInMember(t)

	submitApplication(t, applicant, buildOnboardingPath(uuid.New()), buildOnboarding(t, applicant))

	assert.Empty(t, server.SearchMerchants(t, "蜀香居").Items)
}

func TestApprovedOnboardingListsApplicantsShop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.SignInMember(t)
	onboarding := submitApplication(t, applicant, buildOnboardingPath(uuid.New()), buildOnboarding(t, applicant))

	server.PublishPost(t, onboarding)

	matches := server.SearchMerchants(t, "蜀香居").Items
	require.Len(t, matches, 1)
	assert.Equal(t, api.OwnershipViewer, applicant.GetMerchant(t, matches[0].ID).Ownership)
}

func TestOnboardingPublishesCoverButNotEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.SignInMember(t)
	input := buildOnboarding(t, applicant)
	input.Profile.CoverImageID = new(applicant.UploadImage(t).ID)

	server.PublishPost(t, submitApplication(t, applicant, buildOnboardingPath(uuid.New()), input))

	assert.Equal(t, http.StatusOK, server.GetUnsignedImage(t, *input.Profile.CoverImageID).StatusCode)
	assert.Equal(t, http.StatusNotFound, server.GetUnsignedImage(t, input.Evidence.ImageIds[0]).StatusCode)
}

func TestOnboardingWithIDOfMerchantDoesNotReplaceIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, merchantID := server.SignInMember(t), server.CreateMerchant(t, merchant.Merchant{Name: "湄江茶餐厅"}).ID

	server.PublishPost(t, submitApplication(t, applicant, buildOnboardingPath(merchantID), buildOnboarding(t, applicant)))

	assert.Equal(t, "湄江茶餐厅", server.GetMerchant(t, merchantID).Name)
}

func TestOnboardingFormIsReadableOnlyByApplicant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant, path := server.SignInMember(t), buildOnboardingPath(uuid.New())
	input := buildOnboarding(t, applicant)
	submitApplication(t, applicant, path, input)

	form := apitest.DecodeJSON[api.ShopOnboarding](t, applicant.Get(t, path))

	assert.Equal(t, input, api.ShopOnboardingInput{Profile: form.Profile, Evidence: form.Evidence})
	assert.Equal(t, http.StatusNotFound, server.SignInMember(t).Get(t, path).StatusCode)
}

func TestSimilarShopsMatchByNameBrandOrPhoneWithinCity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchants(t, buildMerchant(), merchant.Merchant{Name: "Lotus Cafe"}, merchant.Merchant{Name: "蜀香居西港店", AreaID: "sangkat-4"})
	applicant := server.SignInMember(t)
	cases := []struct {
		name, phone string
		expected    []string
	}{
		{"蜀香居火鍋", "", []string{"蜀香居火锅"}},
		{"蜀香居重庆老火锅（二店）", "", []string{"蜀香居火锅"}},
		{"Lotus Coffee House", "", []string{"Lotus Cafe"}},
		{"老周的店", "012 345 678", []string{"蜀香居火锅"}},
		{"湄江茶餐厅", "012 345", []string{}},
		{"👍", "", []string{}},
	}
	for _, testCase := range cases {
		query := url.Values{"city": {"phnom-penh"}, "name": {testCase.name}, "phone": {testCase.phone}}

		shops := apitest.DecodeJSON[api.ShopList](t, applicant.Get(t, "/me/similar-shops?"+query.Encode())).Items

		assert.Equal(t, testCase.expected, api.MapItems(shops, func(shop api.Shop) string { return shop.Name }), testCase.name)
	}
}

func TestModeratorSeesLikelyDuplicatesOfOnboarding(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchant(t, buildMerchant())
	applicant := server.SignInMember(t)
	onboarding := submitApplication(t, applicant, buildOnboardingPath(uuid.New()), buildOnboarding(t, applicant))

	fields := server.SignInModerator(t).GetModeratedPost(t, onboarding.ID).Content.Fields

	assert.Contains(t, fields, api.PostField{Label: "相似的已收录商家", Value: "蜀香居火锅（金边 · 万景岗区 302 街 18 号）"})
}
