package attraction_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/content"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
)

func buildInput() api.AttractionInput {
	return api.AttractionInput{
		City:     api.CityIDKampot,
		Name:     "贡布盐田",
		Aliases:  []string{},
		Tags:     []string{},
		Scene:    api.AttractionSceneFarm,
		Lighting: api.AttractionLightingDusk,
		Details:  api.AttractionDetails{Intro: "旱季晒盐。", Tips: []string{}},
		Photos:   []api.AttractionPhotoInput{},
	}
}

func createAttraction(t *testing.T, editor *apitest.Member, input api.AttractionInput) uuid.UUID {
	t.Helper()
	return apitest.DecodeJSON[api.AdminAttraction](t, editor.Put(t, "/admin/attractions/"+uuid.NewString(), input)).ID
}

func updateAttraction(t *testing.T, editor *apitest.Member, id uuid.UUID, input api.AttractionInput) apitest.Response {
	t.Helper()
	return editor.Put(t, "/admin/attractions/"+id.String(), input)
}

func TestCreatedAttractionIsSearchable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	createAttraction(t, server.SignInModerator(t), buildInput())

	assert.Equal(t, []string{"贡布盐田"}, listNames(t, server, "query=盐田"))
}

func TestBlankDetailsAreStoredAsUnknown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := buildInput()
	input.Details = api.AttractionDetails{Intro: " 旱季晒盐。", Hours: new("　"), AreaID: new(""), Tips: []string{" ", "防晒 "}}

	id := createAttraction(t, server.SignInModerator(t), input)

	assert.Equal(t, api.AttractionDetails{Intro: "旱季晒盐。", Tips: []string{"防晒"}}, getAttraction(t, server, id).Details)
}

func TestInvalidAttractionIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	editor := apitest.NewServer(t).SignInModerator(t)

	for expectedField, invalidate := range map[string]func(*api.AttractionInput){
		"name":           func(input *api.AttractionInput) { input.Name = " " },
		"details.intro":  func(input *api.AttractionInput) { input.Details.Intro = "\n" },
		"details.areaId": func(input *api.AttractionInput) { input.Details.AreaID = new("daun-penh") },
		"location":       func(input *api.AttractionInput) { input.Location = &api.Coordinates{Lat: 39.9, Lng: 116.4} },
		"photos.0.credit": func(input *api.AttractionInput) {
			input.Photos = []api.AttractionPhotoInput{{ImageID: editor.UploadImage(t).ID, Credit: " "}}
		},
	} {
		input := buildInput()
		invalidate(&input)

		violations := api.GetValue(editor.Put(t, "/admin/attractions/"+uuid.NewString(), input).DecodeError(t).Details)

		require.Len(t, violations, 1, expectedField)
		assert.Equal(t, expectedField, violations[0].Field)
	}
}

func TestPhotoIsPublicWithItsCredit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	editor := server.SignInModerator(t)
	input := buildInput()
	input.Photos = []api.AttractionPhotoInput{{ImageID: editor.UploadImage(t).ID, Credit: "小柬 / CC BY 4.0"}}

	actual := getAttraction(t, server, createAttraction(t, editor, input))

	require.Len(t, actual.Photos, 1)
	assert.Equal(t, "小柬 / CC BY 4.0", actual.Photos[0].Credit)
	assert.Equal(t, http.StatusOK, server.Get(t, server.URL+actual.Cover.URL).StatusCode)
}

func TestAnotherEditorKeepsOnePhotoAndWithdrawsTheOther(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	editor := server.SignInModerator(t)
	imageIDs := editor.UploadImages(t, 2)
	input := buildInput()
	input.Photos = []api.AttractionPhotoInput{{ImageID: imageIDs[0], Credit: "甲"}, {ImageID: imageIDs[1], Credit: "乙"}}
	id := createAttraction(t, editor, input)

	input.Photos = input.Photos[:1]
	updateAttraction(t, server.SignInModerator(t), id, input).RequireSuccess(t)

	assert.Equal(t, http.StatusOK, server.GetUnsignedImage(t, imageIDs[0]).StatusCode)
	assert.Equal(t, http.StatusNotFound, server.GetUnsignedImage(t, imageIDs[1]).StatusCode)
}

func TestHiddenAttractionIsVisibleOnlyToStaff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	editor := server.SignInModerator(t)
	input := buildInput()
	input.Hidden = true

	id := createAttraction(t, editor, input)

	assert.Empty(t, listNames(t, server, "query=盐田"))
	assert.NotContains(t, string(server.Get(t, "/attractions/markers?city=kampot").Body), id.String())
	assert.Equal(t, http.StatusNotFound, server.Get(t, "/attractions/"+id.String()).StatusCode)
	assert.Len(t, apitest.ListAllItems[api.AdminAttraction](t, editor.Client, "/admin/attractions?query=盐田"), 1)
}

func TestAttractionChangesAreAudited(t *testing.T) {
	t.Parallel()
	editor := apitest.NewServer(t).SignInModerator(t)

	updateAttraction(t, editor, createAttraction(t, editor, buildInput()), buildInput()).RequireSuccess(t)

	entries := apitest.ListAllItems[api.AuditEntry](t, editor.Client, "/admin/audit-entries")
	actual := api.MapItems(entries, func(entry api.AuditEntry) string { return entry.Action })
	assert.Equal(t, []string{"attraction.update", "attraction.create"}, actual)
}

func TestMigrateKeepsAnEditorsChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := content.DeriveID("attraction:bokor")
	updateAttraction(t, server.SignInModerator(t), id, buildInput()).RequireSuccess(t)

	require.NoError(t, app.Migrate(t.Context(), server.DB))

	assert.Equal(t, "贡布盐田", getAttraction(t, server, id).Name)
}

func TestPhotoOfHiddenAttractionLoadsOnlyForStaff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	editor := server.SignInModerator(t)
	input := buildInput()
	input.Hidden, input.Photos = true, []api.AttractionPhotoInput{{ImageID: editor.UploadImage(t).ID, Credit: "小柬"}}

	image := apitest.DecodeJSON[api.AdminAttraction](t, editor.Put(t, "/admin/attractions/"+uuid.NewString(), input)).Photos[0].Image

	assert.Equal(t, http.StatusOK, server.Get(t, server.URL+image.URL).StatusCode)
	assert.Equal(t, http.StatusNotFound, server.GetUnsignedImage(t, image.ID).StatusCode)
}
