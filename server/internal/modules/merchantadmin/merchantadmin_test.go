package merchantadmin_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

type fixture struct {
	*apitest.Server
	moderator  *apitest.Member
	merchantID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	created := server.CreateMerchant(t, merchant.Merchant{Name: "老成都", ExternalID: new("A-1"), Phones: []string{"+85512345678"}})
	return fixture{Server: server, moderator: server.SignInModerator(t), merchantID: created.ID}
}

func (f fixture) putMerchant(t *testing.T, pathSuffix string, body any) apitest.Response {
	t.Helper()
	return f.moderator.Put(t, "/admin/merchants/"+f.merchantID.String()+pathSuffix, body)
}

func (f fixture) listNames(t *testing.T, parameters string) []string {
	t.Helper()
	items := apitest.ListAllItems[api.AdminMerchant](t, f.moderator.Client, "/admin/merchants?limit=1&"+parameters)
	return api.MapItems(items, func(item api.AdminMerchant) string { return item.Profile.Name })
}

func (f fixture) getAdminMerchant(t *testing.T) api.AdminMerchant {
	t.Helper()
	page := apitest.DecodeJSON[api.AdminMerchantPage](t, f.moderator.Get(t, "/admin/merchants?query="+f.merchantID.String()))
	require.Len(t, page.Items, 1)
	return page.Items[0]
}

func TestMerchantIsFoundByKeywordPhoneOrExternalID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateMerchant(t, merchant.Merchant{Name: "蜀香居"})

	for _, query := range []string{"chengdu", "012-345-678", "A-1"} {
		assert.Equal(t, []string{"老成都"}, f.listNames(t, "query="+query), query)
	}
}

func TestShortestMatchingNameComesFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateMerchant(t, merchant.Merchant{Name: "老成都二分店"})

	assert.Equal(t, []string{"老成都", "老成都二分店"}, f.listNames(t, "query=laochengdu"))
}

func TestHiddenMerchantIsListedOnlyForStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateMerchant(t, merchant.Merchant{Name: "蜀香居"})

	f.putMerchant(t, "/visibility", map[string]bool{"hidden": true}).RequireSuccess(t)

	assert.Equal(t, http.StatusNotFound, f.Get(t, "/merchants/"+f.merchantID.String()).StatusCode)
	assert.Equal(t, []string{"老成都"}, f.listNames(t, "status=hidden"))
}

func TestRecommendedMerchantHasTheBadge(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.putMerchant(t, "/recommendation", map[string]bool{"recommended": true}).RequireSuccess(t)

	assert.True(t, f.GetMerchant(t, f.merchantID).Recommended)
}

func TestEditedNameIsSearchableAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	profile := f.getAdminMerchant(t).Profile
	profile.Name = "蜀香居"

	f.putMerchant(t, "", profile).RequireSuccess(t)

	assert.Len(t, f.SearchMerchants(t, "蜀香居").Items, 1)
}

func TestSaveOfAnOutdatedProfileIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	opened := f.getAdminMerchant(t)
	renamed := opened.Profile
	renamed.Name = "蜀香居"
	f.putMerchant(t, "?profileVersion="+opened.ProfileVersion, renamed).RequireSuccess(t)

	response := f.putMerchant(t, "?profileVersion="+opened.ProfileVersion, opened.Profile)

	assert.Equal(t, "stale_version", response.DecodeError(t).Code)
}

func TestSavingTheProfileKeepsEverythingElse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putMerchant(t, "/owner", map[string]any{"ownerId": f.SignInMember(t).ID}).RequireSuccess(t)
	f.putMerchant(t, "/visibility", map[string]bool{"hidden": true}).RequireSuccess(t)
	expected := f.getAdminMerchant(t)

	f.putMerchant(t, "", expected.Profile).RequireSuccess(t)

	assert.Equal(t, expected, f.getAdminMerchant(t))
}

func TestRepeatedSaveOfANewIDCreatesOneMerchant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	profile := f.getAdminMerchant(t).Profile
	profile.Name, f.merchantID = "蜀香居", uuid.New()

	f.putMerchant(t, "", profile).RequireSuccess(t)
	f.putMerchant(t, "", profile).RequireSuccess(t)

	assert.ElementsMatch(t, []string{"老成都", "蜀香居"}, f.listNames(t, "city=phnom-penh"))
}

func TestNewOwnerOwnsTheMerchant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	owner := f.SignInMember(t)

	f.putMerchant(t, "/owner", map[string]any{"ownerId": owner.ID}).RequireSuccess(t)

	assert.Equal(t, api.OwnershipViewer, owner.GetMerchant(t, f.merchantID).Ownership)
	assert.Equal(t, &api.PostAuthor{ID: owner.ID, Nickname: owner.Nickname}, f.getAdminMerchant(t).Owner)
}

func TestOmittedOwnerMakesTheMerchantUnclaimed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putMerchant(t, "/owner", map[string]any{"ownerId": f.SignInMember(t).ID}).RequireSuccess(t)

	f.putMerchant(t, "/owner", map[string]any{}).RequireSuccess(t)

	assert.Equal(t, api.OwnershipUnclaimed, f.GetMerchant(t, f.merchantID).Ownership)
}

func TestStaleOwnerChangeIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pathSuffix := "/owner?baseVersion=" + f.getAdminMerchant(t).OwnerVersion
	f.putMerchant(t, pathSuffix, map[string]any{"ownerId": f.SignInMember(t).ID}).RequireSuccess(t)

	response := f.putMerchant(t, pathSuffix, map[string]any{"ownerId": f.SignInMember(t).ID})

	assert.Equal(t, "stale_version", response.DecodeError(t).Code)
}

func TestRetriedOwnerChangeSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pathSuffix := "/owner?baseVersion=" + f.getAdminMerchant(t).OwnerVersion
	body := map[string]any{"ownerId": f.SignInMember(t).ID}
	f.putMerchant(t, pathSuffix, body).RequireSuccess(t)

	assert.Equal(t, http.StatusNoContent, f.putMerchant(t, pathSuffix, body).StatusCode)
}

func TestUnknownOwnerIsRefused(t *testing.T) {
	t.Parallel()
	response := newFixture(t).putMerchant(t, "/owner", map[string]any{"ownerId": uuid.New()})

	assert.Equal(t, http.StatusBadRequest, response.StatusCode)
}

func TestChangeIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.putMerchant(t, "/visibility", map[string]bool{"hidden": true}).RequireSuccess(t)

	entries := apitest.DecodeJSON[api.AuditEntryPage](t, f.moderator.Get(t, "/admin/audit-entries?targetId="+f.merchantID.String())).Items
	require.Len(t, entries, 1)
	assert.Equal(t, "merchant.hide", entries[0].Action)
}
