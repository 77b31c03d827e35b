package guide_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

// newServerWithoutLaunchGuides returns a server whose lists hold only what the test publishes, and a member.
func newServerWithoutLaunchGuides(t *testing.T) (*apitest.Server, *apitest.Member) {
	t.Helper()
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("DELETE FROM posts").Error)
	return server, server.SignInMember(t)
}

// listGuideIDs reads one guide a page, so that every list test also covers its cursor.
func listGuideIDs(t *testing.T, client *apitest.Client, query string) []uuid.UUID {
	t.Helper()
	guides := apitest.ListAllItems[api.GuideSummary](t, client, "/guides?limit=1&"+query)
	return api.MapItems(guides, func(guide api.GuideSummary) uuid.UUID { return guide.ID })
}

func TestFiltersStack(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	expected := server.PublishGuide(t, author, api.GuideInput{Section: api.GuideSectionVisa, Type: api.GuideTypeQuestion})
	server.PublishGuide(t, author, api.GuideInput{Section: api.GuideSectionVisa, Type: api.GuideTypeExperience})
	server.PublishGuide(t, author, api.GuideInput{Section: api.GuideSectionBanking, Type: api.GuideTypeQuestion})

	assert.Equal(t, []uuid.UUID{expected.ID}, listGuideIDs(t, server.Client, "section=visa&type=question&city=kampot"))
}

func TestCityFilterKeepsNationwideGuides(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	nationwide := server.PublishGuide(t, author, api.GuideInput{})
	local := server.PublishGuide(t, author, api.GuideInput{City: new(api.CityIDSiemReap)})
	server.PublishGuide(t, author, api.GuideInput{City: new(api.CityIDPhnomPenh)})

	assert.ElementsMatch(t, []uuid.UUID{nationwide.ID, local.ID}, listGuideIDs(t, server.Client, "city=siem-reap"))
}

func TestVotesOrderTheRecommendedSortButNotTheNewest(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	older := server.PublishGuide(t, author, api.GuideInput{})
	newer := server.PublishGuide(t, author, api.GuideInput{})

	setUsefulVote(t, server.SignInMember(t), older.ID, true).RequireSuccess(t)

	assert.Equal(t, []uuid.UUID{older.ID, newer.ID}, listGuideIDs(t, server.Client, "sort=recommended"))
	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, listGuideIDs(t, server.Client, "sort=newest"))
}

func TestUnansweredSortListsQuestionsWithoutAPublishedAnswer(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	question := api.GuideInput{Type: api.GuideTypeQuestion}
	withoutAnswer := server.PublishGuide(t, author, question)
	withPendingAnswer := server.PublishGuide(t, author, question)
	author.SubmitComment(t, uuid.New(), withPendingAnswer.ID, "需要").RequireSuccess(t)
	server.PublishComment(t, author, server.PublishGuide(t, author, question).ID, "需要")
	server.PublishGuide(t, author, api.GuideInput{Type: api.GuideTypeExperience})

	assert.Equal(t, []uuid.UUID{withPendingAnswer.ID, withoutAnswer.ID}, listGuideIDs(t, server.Client, "sort=unanswered"))
}

func TestSearchListsTitleMatchesBeforeBodyMatches(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	titleMatch := server.PublishGuide(t, author, api.GuideInput{Title: "居住证明怎么开"})
	bodyMatch := server.PublishGuide(t, author, api.GuideInput{Body: "换驾照之前要先去开一份居住证明。"})
	server.PublishGuide(t, author, api.GuideInput{})

	for _, query := range []string{"居住证明", " 居住證明 "} {
		assert.Equal(t, []uuid.UUID{titleMatch.ID, bodyMatch.ID}, listGuideIDs(t, server.Client, "query="+url.QueryEscape(query)), query)
	}
}

func TestSearchForSymbolsIsAnOrdinaryResponse(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithoutLaunchGuides(t)

	for _, query := range []string{"%", "'", "&", "👍", "  ", "@now", "?"} {
		assert.Equal(t, http.StatusOK, server.Get(t, "/guides?query="+url.QueryEscape(query)).StatusCode, query)
	}
}

func TestMainSearchFindsOnlyPublishedGuidesByBody(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	input := api.GuideInput{Title: "雨季防潮", Body: "衣柜里要多放几个除湿盒。"}
	published := server.PublishGuide(t, author, input)
	author.SubmitGuide(t, uuid.New(), input).RequireSuccess(t)

	expected := []api.ContentMatch{{Type: api.ContentTypeGuide, ID: published.ID, Title: "雨季防潮"}}
	assert.Equal(t, expected, server.SearchContent(t, "除湿盒"))
}

func TestBlockedAuthorsGuideIsHiddenOnlyFromTheBlocker(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	guide := server.PublishGuide(t, author, api.GuideInput{Title: "除湿盒怎么选"})
	blocker := server.SignInMember(t)

	blocker.BlockUser(t, author.ID)

	assert.Empty(t, listGuideIDs(t, blocker.Client, ""))
	assert.Empty(t, blocker.SearchContent(t, "除湿盒"))
	assert.Equal(t, http.StatusNotFound, blocker.Get(t, "/guides/"+guide.ID.String()).StatusCode)
	assert.Equal(t, []uuid.UUID{guide.ID}, listGuideIDs(t, server.Client, ""))
}
