package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

type operation struct {
	id, method, path string
}

func listOperations(t *testing.T) []operation {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range document.Paths.Map() {
		for method, description := range pathItem.Operations() {
			operations = append(operations, operation{id: description.OperationID, method: method, path: path})
		}
	}
	return operations
}

func (o operation) isForStaff() bool {
	return strings.HasPrefix(o.path, "/admin/")
}

func (o operation) isPublic() bool {
	return !o.isForStaff() && !strings.HasPrefix(o.path, "/me/")
}

// resourceRequest holds the id in an operation's path and its body.
type resourceRequest struct {
	id   uuid.UUID
	body any
}

func (o operation) sendRequest(t *testing.T, client *apitest.Client, request resourceRequest) (statusCode int) {
	t.Helper()
	path := strings.NewReplacer("{id}", request.id.String(), "{variant}", "display", "{targetType}", "guide").Replace(o.path)
	return client.SendJSON(t, o.method, path, request.body).StatusCode
}

var (
	// An allowed request without a body or a real id gets 400 or 404, but none of these.
	unexpectedStatuses = []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusInternalServerError}
	deniedStatuses     = []int{http.StatusForbidden, http.StatusNotFound}
	unknownResource    = resourceRequest{id: uuid.New()}
)

func TestVisitorIsRefusedOnEveryNonPublicOperation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, operation := range listOperations(t) {
		status := operation.sendRequest(t, server.Client, unknownResource)

		if operation.isPublic() {
			assert.NotContains(t, unexpectedStatuses, status, operation.id)
		} else {
			assert.Equal(t, http.StatusUnauthorized, status, operation.id)
		}
	}
}

func TestMemberIsRefusedOnEveryStaffOperation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, operation := range listOperations(t) {
		// Each operation gets its own member, because one of them signs out.
		status := operation.sendRequest(t, server.SignInMember(t).Client, unknownResource)

		if operation.isForStaff() {
			assert.Equal(t, http.StatusForbidden, status, operation.id)
		} else {
			assert.NotContains(t, unexpectedStatuses, status, operation.id)
		}
	}
}

func TestMemberCannotReachStaffPathByRespellingIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)

	for _, path := range []string{"/API/v1/Admin/users", "/api/v1/Admin/users", "/api/v1/admin/users/", "/api/v1/%61dmin/users"} {
		assert.Contains(t, deniedStatuses, member.Get(t, server.URL+path).StatusCode, path)
	}
}

// unownedOperations take an id, but of something that every caller may address.
var unownedOperations = []string{
	"getMerchant", "getAttraction", "getAgencyListing", "getImageFile", "listComments", "submitFeedback",
	"addFavorite", "removeFavorite", "blockUser", "unblockUser", "setUsefulVote", "getShopClaim", "submitShopClaim",
}

// buildOwnerRequests returns, by operation id, a request that succeeds for owner. Every post in it is pending.
func buildOwnerRequests(t *testing.T, server *apitest.Server, owner *apitest.Member) map[string]resourceRequest {
	t.Helper()
	submitPost := func(path string, body any) resourceRequest {
		id := uuid.New()
		owner.Put(t, path+id.String(), body).RequireSuccess(t)
		return resourceRequest{id: id, body: body}
	}
	question := server.PublishGuide(t, server.SignInMember(t), api.GuideInput{})
	shop := server.CreateMerchant(t, merchant.Merchant{OwnerID: &owner.ID})
	profile := apitest.DecodeJSON[api.ShopEdit](t, owner.Get(t, "/me/shops/"+shop.ID.String()+"/edit")).Profile
	profile.Address, profile.Phones = "万景岗区 63 街 120 号", []string{"012 345 678"}
	evidence := api.ShopEvidence{ContactName: "周先生", ContactPhone: "012 345 678", ImageIds: owner.UploadImages(t, 1)}
	guideInput := api.GuideInput{Type: "experience", Section: "other", Title: "雨季出门小经验", Body: "下午常有阵雨，随身带一件雨衣。"}

	guide := submitPost("/me/guides/", guideInput)
	comment := submitPost("/me/comments/", api.CommentInput{GuideID: question.ID, Text: "同问"})
	listing := submitPost("/me/listings/", apitest.BuildListingInput())
	classified := submitPost("/me/classifieds/", apitest.BuildClassifiedInput())
	onboarding := submitPost("/me/shop-onboardings/", api.ShopOnboardingInput{Profile: profile, Evidence: evidence})
	review := submitPost("/me/reviews/", api.ReviewInput{
		TargetType: "merchant", TargetID: server.CreateMerchant(t, merchant.Merchant{}).ID, Stars: 5, Text: "味道很好",
	})
	return map[string]resourceRequest{
		"getGuide":             {id: guide.id},
		"submitGuide":          guide,
		"getMyComment":         {id: comment.id},
		"submitComment":        comment,
		"getUserListing":       {id: listing.id},
		"submitUserListing":    listing,
		"getClassified":        {id: classified.id},
		"submitClassified":     classified,
		"getShopOnboarding":    {id: onboarding.id},
		"submitShopOnboarding": onboarding,
		"submitReview":         review,
		"getShopEdit":          {id: shop.ID},
		"submitShopEdit":       {id: shop.ID, body: profile},
		"deleteMyPost":         {id: submitPost("/me/guides/", guideInput).id},
		"revokeDevice":         {id: server.SignInDevice(t, owner.ID).DeviceID},
	}
}

func TestNonOwnerIsRefusedOnEveryOwnedResource(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, nonOwner := server.SignInMember(t), server.SignInMember(t)
	ownerRequests := buildOwnerRequests(t, server, owner)

	for _, operation := range listOperations(t) {
		request, isOwned := ownerRequests[operation.id]

		if isOwned {
			assert.Contains(t, deniedStatuses, operation.sendRequest(t, nonOwner.Client, request), operation.id)
			assert.Less(t, operation.sendRequest(t, owner.Client, request), http.StatusMultipleChoices, operation.id)
		} else if strings.Contains(operation.path, "{id}") && !operation.isForStaff() {
			assert.Contains(t, unownedOperations, operation.id, "add the operation to buildOwnerRequests or to unownedOperations")
		}
	}
}
