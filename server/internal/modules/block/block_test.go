package block_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

func listBlockedNicknames(t *testing.T, member *apitest.Member) []string {
	t.Helper()
	users := apitest.ListAllItems[api.BlockedUser](t, member.Client, "/me/blocks")
	return api.MapItems(users, func(user api.BlockedUser) string { return user.Nickname })
}

func TestBlockingTwiceListsUserOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, poster := server.SignInMember(t), server.SignInMember(t)

	member.BlockUser(t, poster.ID)
	member.BlockUser(t, poster.ID)

	assert.Equal(t, []string{poster.Nickname}, listBlockedNicknames(t, member))
}

func TestUnblockingChangesOnlyOwnList(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, otherMember, poster := server.SignInMember(t), server.SignInMember(t), server.SignInMember(t)
	member.BlockUser(t, poster.ID)
	otherMember.BlockUser(t, poster.ID)

	member.Delete(t, "/me/blocks/"+poster.ID.String()).RequireSuccess(t)

	assert.Empty(t, listBlockedNicknames(t, member))
	assert.Len(t, listBlockedNicknames(t, otherMember), 1)
}

func TestMemberCannotBlockSelf(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInMember(t)

	response := member.Put(t, "/me/blocks/"+member.ID.String(), nil)

	assert.Equal(t, "cannot_block_self", response.DecodeError(t).Code)
}

func TestBlockingUnknownUserReturnsNotFound(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).SignInMember(t).Put(t, "/me/blocks/"+uuid.NewString(), nil)

	assert.Equal(t, http.StatusNotFound, response.StatusCode)
}
