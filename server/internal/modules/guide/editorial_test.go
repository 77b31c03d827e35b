package guide_test

import (
	"io/fs"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/content"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
	"jianlin/server/internal/modules/guide"
)

func buildEditorialInput() api.EditorialGuideInput {
	return api.EditorialGuideInput{
		Section: api.GuideSectionCustoms,
		Title:   "带宠物入境",
		Summary: "出发前先问航空公司。",
		Blocks:  []api.GuideBlock{{Type: api.GuideBlockTypeChecklist, Text: "材料清单", Items: &[]api.GuideBlockItem{{Title: "芯片号码"}}}},
		Links:   []api.GuideLink{{Title: "海关", URL: "https://customs.gov.kh/", Official: true}},
	}
}

func saveEditorial(t *testing.T, editor *apitest.Member, id uuid.UUID, input api.EditorialGuideInput) apitest.Response {
	t.Helper()
	return editor.Put(t, "/admin/guides/"+id.String(), input)
}

func TestEveryLaunchGuideFileIsPublished(t *testing.T) {
	t.Parallel()
	fileNames, err := fs.Glob(content.Files, "guides/*.json")
	require.NoError(t, err)

	ids := listGuideIDs(t, apitest.NewServer(t).Client, "")

	assert.Len(t, ids, len(fileNames))
}

func TestVisaGuideLeadsTheRecommendedListOverANewMemberGuide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.PublishGuide(t, server.SignInMember(t), api.GuideInput{})

	assert.Equal(t, guide.DeriveLaunchID("visa-extension"), listGuideIDs(t, server.Client, "")[0])
}

func TestMigratingAgainKeepsAnEditorsChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := guide.DeriveLaunchID("customs")
	saveEditorial(t, server.SignInModerator(t), id, buildEditorialInput()).RequireSuccess(t)

	require.NoError(t, app.Migrate(t.Context(), server.DB))

	assert.Equal(t, "带宠物入境", server.GetGuide(t, id).Title)
}

func TestSavedEditorialGuideIsPublicWithoutAnAuthor(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithoutLaunchGuides(t)
	id, input := uuid.New(), buildEditorialInput()

	saveEditorial(t, server.SignInModerator(t), id, input).RequireSuccess(t)

	actual := server.GetGuide(t, id)
	assert.Nil(t, actual.Author)
	assert.Equal(t, input.Blocks, actual.Blocks)
	assert.Equal(t, input.Links, actual.Links)
}

func TestEditorialGuideIsSearchableByAChecklistItem(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithoutLaunchGuides(t)
	id := uuid.New()

	saveEditorial(t, server.SignInModerator(t), id, buildEditorialInput()).RequireSuccess(t)

	assert.Equal(t, []uuid.UUID{id}, listGuideIDs(t, server.Client, "query=芯片"))
}

func TestInvalidBlockNamesItsIndex(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithoutLaunchGuides(t)
	editor := server.SignInModerator(t)
	item := api.GuideBlockItem{Title: "护照"}
	cases := map[api.FieldViolation]api.GuideBlock{
		{Field: "blocks.1.text", Rule: "minLength"}:          {Type: api.GuideBlockTypeHeading, Text: " "},
		{Field: "blocks.1.items", Rule: "minItems"}:          {Type: api.GuideBlockTypeSteps, Text: "流程"},
		{Field: "blocks.1.items", Rule: "maxItems"}:          {Type: api.GuideBlockTypeParagraph, Text: "正文", Items: &[]api.GuideBlockItem{item}},
		{Field: "blocks.1.items", Rule: "uniqueItems"}:       {Type: api.GuideBlockTypeChecklist, Text: "材料", Items: &[]api.GuideBlockItem{item, item}},
		{Field: "blocks.1.items.0.title", Rule: "minLength"}: {Type: api.GuideBlockTypeFacts, Text: "费用", Items: &[]api.GuideBlockItem{{}}},
	}
	for expected, block := range cases {
		input := buildEditorialInput()
		input.Blocks = append(input.Blocks, block)

		assert.Equal(t, &[]api.FieldViolation{expected}, saveEditorial(t, editor, uuid.New(), input).DecodeError(t).Details)
	}
}

func TestLinkMustBeAPlainHTTPSURL(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithoutLaunchGuides(t)
	editor := server.SignInModerator(t)

	for _, linkURL := range []string{"http://customs.gov.kh/", "javascript:alert(1)", "customs.gov.kh", "https://customs.gov.kh@example.com/"} {
		input := buildEditorialInput()
		input.Links[0].URL = linkURL

		assert.Equal(t, http.StatusBadRequest, saveEditorial(t, editor, uuid.New(), input).StatusCode, linkURL)
	}
}

func TestEditorialOperationsDoNotReachAMembersGuide(t *testing.T) {
	t.Parallel()
	server, author := newServerWithoutLaunchGuides(t)
	id, editor := server.PublishGuide(t, author, api.GuideInput{}).ID, server.SignInModerator(t)

	assert.Empty(t, apitest.ListAllItems[api.EditorialGuide](t, editor.Client, "/admin/guides"))
	assert.Equal(t, http.StatusNotFound, saveEditorial(t, editor, id, buildEditorialInput()).StatusCode)
	assert.Equal(t, http.StatusNotFound, editor.Delete(t, "/admin/guides/"+id.String()).StatusCode)
}

func TestMemberCannotOverwriteAnEditorialGuide(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInMember(t)

	response := member.SubmitGuide(t, guide.DeriveLaunchID("customs"), api.GuideInput{})

	assert.Equal(t, http.StatusNotFound, response.StatusCode)
}

func TestDeletingAnEditorialGuideDeletesItsComments(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id, commenter := guide.DeriveLaunchID("customs"), server.SignInMember(t)
	server.PublishComment(t, commenter, id, "很有用")

	server.SignInModerator(t).Delete(t, "/admin/guides/"+id.String()).RequireSuccess(t)

	assert.Equal(t, http.StatusNotFound, server.Get(t, "/guides/"+id.String()).StatusCode)
	assert.Empty(t, commenter.ListMyPosts(t))
}

func TestEditorialChangesAreAudited(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithoutLaunchGuides(t)
	id, editor := uuid.New(), server.SignInModerator(t)

	saveEditorial(t, editor, id, buildEditorialInput()).RequireSuccess(t)
	editor.Delete(t, "/admin/guides/"+id.String()).RequireSuccess(t)

	entries := apitest.ListAllItems[api.AuditEntry](t, editor.Client, "/admin/audit-entries")
	assert.ElementsMatch(t, []string{"guide.save", "guide.delete"}, api.MapItems(entries, func(entry api.AuditEntry) string { return entry.Action }))
}
