package favorite_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/favorite"
	"jianlin/server/internal/modules/merchant"
)

func addFavorite(t *testing.T, member *apitest.Member, targetType string, id uuid.UUID) apitest.Response {
	t.Helper()
	return member.Put(t, "/me/favorites/"+targetType+"/"+id.String(), nil)
}

func listFavorites(t *testing.T, member *apitest.Member) []api.Favorite {
	t.Helper()
	return apitest.DecodeJSON[api.FavoriteList](t, member.Get(t, "/me/favorites")).Items
}

func mergeMerchants(t *testing.T, member *apitest.Member, ids ...uuid.UUID) api.FavoriteMergeResult {
	t.Helper()
	items := api.MapItems(ids, func(id uuid.UUID) api.FavoriteReference {
		return api.FavoriteReference{TargetType: api.FavoriteTargetTypeMerchant, TargetID: id, CreatedAt: time.Now().Add(-time.Hour)}
	})
	return apitest.DecodeJSON[api.FavoriteMergeResult](t, member.Post(t, "/me/favorites", api.FavoriteMerge{Items: items}))
}

func createMerchantIDs(t *testing.T, server *apitest.Server, count int) []uuid.UUID {
	t.Helper()
	merchants := server.CreateMerchants(t, make([]merchant.Merchant, count)...)
	return api.MapItems(merchants, func(created *merchant.Merchant) uuid.UUID { return created.ID })
}

func TestFavoritesReachOtherDeviceNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	addFavorite(t, member, "merchant", server.CreateMerchant(t, merchant.Merchant{Name: "蜀香居"}).ID).RequireSuccess(t)
	addFavorite(t, member, "guide", server.PublishGuide(t, member, api.GuideInput{Title: "签证延期经验"}).ID).RequireSuccess(t)

	favorites := listFavorites(t, server.SignInDevice(t, member.ID))

	require.Len(t, favorites, 2)
	assert.Equal(t, "签证延期经验", favorites[0].Guide.Title)
	assert.Equal(t, "蜀香居", favorites[1].Merchant.Name)
}

func TestRemoveFavoriteAffectsOnlyCaller(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, otherMember := server.SignInMember(t), server.SignInMember(t)
	id := createMerchantIDs(t, server, 1)[0]
	mergeMerchants(t, member, id)
	mergeMerchants(t, otherMember, id)

	member.Delete(t, "/me/favorites/merchant/"+id.String()).RequireSuccess(t)

	assert.Empty(t, listFavorites(t, member))
	assert.Len(t, listFavorites(t, otherMember), 1)
}

func TestHiddenMerchantCannotBeAdded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	hiddenMerchant := server.CreateMerchant(t, merchant.Merchant{Status: merchant.StatusHidden})

	response := addFavorite(t, server.SignInMember(t), "merchant", hiddenMerchant.ID)

	assert.Equal(t, http.StatusNotFound, response.StatusCode)
}

func TestGuideOfBlockedAuthorLeavesFavorites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, author := server.SignInMember(t), server.SignInMember(t)
	addFavorite(t, member, "guide", server.PublishGuide(t, author, api.GuideInput{}).ID).RequireSuccess(t)

	member.BlockUser(t, author.ID)

	assert.Empty(t, listFavorites(t, member))
}

func TestEditedGuideReturnsToFavoritesAfterApproval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, author := server.SignInMember(t), server.SignInMember(t)
	guideID := server.PublishGuide(t, author, api.GuideInput{}).ID
	addFavorite(t, member, "guide", guideID).RequireSuccess(t)
	edit := apitest.DecodeJSON[api.PostState](t, author.SubmitGuide(t, guideID, api.GuideInput{Title: "修改后的标题"}))
	require.Empty(t, listFavorites(t, member))

	server.PublishPost(t, edit)

	assert.Len(t, listFavorites(t, member), 1)
}

func TestMergeSkipsRepeatedAndUnknownTargets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, ids := server.SignInMember(t), createMerchantIDs(t, server, 2)
	addFavorite(t, member, "merchant", ids[0]).RequireSuccess(t)

	mergeMerchants(t, member, ids[0], ids[1], ids[1], uuid.New())

	assert.Equal(t, ids, api.MapItems(listFavorites(t, member), func(saved api.Favorite) uuid.UUID { return saved.TargetID }))
}

func TestMergeReportsTargetsBeyondLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, ids := server.SignInMember(t), createMerchantIDs(t, server, favorite.MaxCount+1)
	mergeMerchants(t, member, ids[0])

	result := mergeMerchants(t, member, ids[1:]...)

	assert.Equal(t, ids[favorite.MaxCount:], result.OverflowIds)
}

func TestAddFavoriteBeyondLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, ids := server.SignInMember(t), createMerchantIDs(t, server, favorite.MaxCount+1)
	mergeMerchants(t, member, ids[:favorite.MaxCount]...)

	assert.Equal(t, "favorite_limit", addFavorite(t, member, "merchant", ids[favorite.MaxCount]).DecodeError(t).Code)
}
