package block_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

// publishEveryKind publishes one post of each public kind, and returns the paths that show each to its readers.
func publishEveryKind(t *testing.T, server *apitest.Server, author *apitest.Member, readers ...*apitest.Member) map[uuid.UUID][]string {
	t.Helper()
	const searchPath = "/search/content?query=zebra"
	publishPost := func(path string, body any) uuid.UUID {
		return server.PublishPost(t, apitest.DecodeJSON[api.PostState](t, author.Put(t, path+uuid.NewString(), body))).ID
	}
	merchantID := server.CreateMerchant(t, merchant.Merchant{}).ID
	attractionID := apitest.ListAllItems[api.AttractionSummary](t, server.Client, "/attractions")[0].ID
	questionID := server.PublishGuide(t, server.SignInMember(t), api.GuideInput{Type: api.GuideTypeQuestion}).ID
	listingInput := apitest.BuildListingInput(func(input *api.UserListingInput) { input.Title = "Zebra 公寓一房" })
	requestInput, classifiedInput := listingInput, apitest.BuildClassifiedInput()
	requestInput.IsWanted, classifiedInput.Title = true, "Zebra 打印机"

	guideID := server.PublishGuide(t, author, api.GuideInput{Title: "Zebra 快递自提经验"}).ID
	answerID := server.PublishComment(t, author, questionID, "带上护照就行").ID
	merchantReviewID := server.PublishReview(t, author, api.ReviewInput{TargetID: merchantID}).ID
	attractionReviewID := server.PublishReview(t, author, api.ReviewInput{TargetType: "attraction", TargetID: attractionID}).ID
	listingID, requestID := publishPost("/me/listings/", listingInput), publishPost("/me/listings/", requestInput)
	classifiedID := publishPost("/me/classifieds/", classifiedInput)
	for _, reader := range readers {
		reader.Put(t, "/me/favorites/guide/"+guideID.String(), nil).RequireSuccess(t)
	}
	return map[uuid.UUID][]string{
		guideID:            {"/guides?sort=newest", "/guides/" + guideID.String(), searchPath, "/me/favorites"},
		answerID:           {"/guides/" + questionID.String() + "/comments"},
		merchantReviewID:   {"/reviews?targetType=merchant&targetId=" + merchantID.String()},
		attractionReviewID: {"/reviews?targetType=attraction&targetId=" + attractionID.String()},
		listingID:          {"/housing/listings?source=personal", "/housing/user-listings/" + listingID.String(), searchPath},
		requestID:          {"/housing/listings?source=wanted", "/housing/user-listings/" + requestID.String(), searchPath},
		classifiedID:       {"/classifieds", "/classifieds/" + classifiedID.String(), searchPath},
	}
}

func TestBlockHidesEveryKindOfPostFromBlockerOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocker, author, otherMember := server.SignInMember(t), server.SignInMember(t), server.SignInMember(t)
	pathsByPostID := publishEveryKind(t, server, author, blocker, otherMember)

	blocker.BlockUser(t, author.ID)

	for postID, paths := range pathsByPostID {
		for _, path := range paths {
			assert.NotContains(t, string(blocker.Get(t, path).Body), postID.String(), path)
			assert.Contains(t, string(otherMember.Get(t, path).Body), postID.String(), path)
		}
	}
}
