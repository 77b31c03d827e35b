package guide_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

func setUsefulVote(t *testing.T, voter *apitest.Member, guideID uuid.UUID, isUseful bool) apitest.Response {
	t.Helper()
	return voter.Put(t, "/me/useful-votes/"+guideID.String(), api.UsefulVoteInput{IsUseful: isUseful})
}

func TestPendingGuideIsVisibleOnlyToItsAuthor(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	id := uuid.New()

	author.SubmitGuide(t, id, api.GuideInput{}).RequireSuccess(t)

	assert.Equal(t, api.PostStatusPending, author.GetGuide(t, id).State.Status)
	assert.Equal(t, http.StatusNotFound, server.SignInMember(t).Get(t, "/guides/"+id.String()).StatusCode)
}

func TestEditingAPublishedGuideWithdrawsIt(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	guide := server.PublishGuide(t, author, api.GuideInput{})

	author.SubmitGuide(t, guide.ID, api.GuideInput{Title: "改过的标题"}).RequireSuccess(t)

	assert.Empty(t, listGuideIDs(t, server.Client, ""))
}

func TestEditCanMakeAGuideNationwide(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	guide := server.PublishGuide(t, author, api.GuideInput{City: new(api.CityIDKampot)})

	author.SubmitGuide(t, guide.ID, api.GuideInput{}).RequireSuccess(t)

	assert.Nil(t, author.GetGuide(t, guide.ID).City)
}

func TestRetriedSubmissionChangesNothing(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	guide := server.PublishGuide(t, author, api.GuideInput{})

	author.SubmitGuide(t, guide.ID, api.GuideInput{}).RequireSuccess(t)

	assert.Equal(t, []uuid.UUID{guide.ID}, listGuideIDs(t, server.Client, ""))
}

func TestInvalidGuideNamesTheField(t *testing.T) {
	t.Parallel()
	_, author := newServerWithoutLaunchGuides(t)
	cases := map[api.FieldViolation]api.GuideInput{
		{Field: "title", Rule: "minLength"}:   {Title: " 求助  "},
		{Field: "title", Rule: "maxLength"}:   {Title: strings.Repeat("长", 51)},
		{Field: "body", Rule: "minLength"}:    {Body: "如题"},
		{Field: "body", Rule: "maxLength"}:    {Body: strings.Repeat("长", 5001)},
		{Field: "section", Rule: "enum"}:      {Section: "unknown"},
		{Field: "imageIds", Rule: "maxItems"}: {ImageIds: new(author.UploadImages(t, 10))},
	}
	for expected, input := range cases {
		response := author.SubmitGuide(t, uuid.New(), input)

		assert.Equal(t, &[]api.FieldViolation{expected}, response.DecodeError(t).Details)
	}
}

func TestFirstImageIsTheCover(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	imageIDs := author.UploadImages(t, 9)

	server.PublishGuide(t, author, api.GuideInput{ImageIds: &imageIDs})

	assert.Equal(t, imageIDs[0], apitest.ListAllItems[api.GuideSummary](t, server.Client, "/guides")[0].Cover.ID)
}

func TestRepeatedUsefulVoteCountsOnce(t *testing.T) {
	t.Parallel()
	server, voter := newServerWithoutLaunchGuides(t)
	id := server.PublishGuide(t, server.SignInMember(t), api.GuideInput{}).ID

	setUsefulVote(t, voter, id, true).RequireSuccess(t)
	setUsefulVote(t, voter, id, true).RequireSuccess(t)

	guide := voter.GetGuide(t, id)
	assert.Equal(t, 1, guide.UsefulCount)
	assert.True(t, guide.IsUseful)
}

func TestWithdrawingAVoteKeepsTheOthers(t *testing.T) {
	t.Parallel()
	server, voter := newServerWithoutLaunchGuides(t)
	id := server.PublishGuide(t, server.SignInMember(t), api.GuideInput{}).ID
	setUsefulVote(t, server.SignInMember(t), id, true).RequireSuccess(t)
	setUsefulVote(t, voter, id, true).RequireSuccess(t)

	setUsefulVote(t, voter, id, false).RequireSuccess(t)

	guide := voter.GetGuide(t, id)
	assert.Equal(t, 1, guide.UsefulCount)
	assert.False(t, guide.IsUseful)
}

func TestVotesSurviveAnEdit(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	id := server.PublishGuide(t, author, api.GuideInput{}).ID
	setUsefulVote(t, server.SignInMember(t), id, true).RequireSuccess(t)

	author.SubmitGuide(t, id, api.GuideInput{Title: "改过的标题"}).RequireSuccess(t)

	assert.Equal(t, 1, author.GetGuide(t, id).UsefulCount)
}

func TestDeletingAVoterLowersTheUsefulCount(t *testing.T) {
	t.Parallel()
	server, voter := newServerWithoutLaunchGuides(t)
	id := server.PublishGuide(t, server.SignInMember(t), api.GuideInput{}).ID
	setUsefulVote(t, voter, id, true).RequireSuccess(t)

	require.NoError(t, server.DB.Exec("DELETE FROM devices WHERE user_id = ?", voter.ID).Error)
	require.NoError(t, server.DB.Exec("DELETE FROM users WHERE id = ?", voter.ID).Error)

	assert.Zero(t, server.GetGuide(t, id).UsefulCount)
}

func TestVoteForAPendingGuideIsNotFound(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	id := uuid.New()
	author.SubmitGuide(t, id, api.GuideInput{}).RequireSuccess(t)

	assert.Equal(t, http.StatusNotFound, setUsefulVote(t, server.SignInMember(t), id, true).StatusCode)
}
