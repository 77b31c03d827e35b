package staffedits_test

import (
	"testing"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

const recordID = "5d0c1b5e-7a53-4c0e-9d55-0b6f4f1c2a77"

// recordKind describes one kind of record that staff edit in a form.
type recordKind struct {
	// savePath ends with the name of the query parameter that takes the base version.
	savePath string
	// buildBody returns a save that holds text. It has padding, so that the stored content differs from the request.
	buildBody func(text string, imageIDs ...uuid.UUID) any
	// readState returns what a newly opened editor receives.
	readState func(t *testing.T, editor *apitest.Member) recordState
}

type recordState struct {
	text    string
	version string
}

var recordKinds = map[string]recordKind{
	"attraction": {
		savePath:  "/admin/attractions/" + recordID + "?baseVersion=",
		buildBody: buildAttractionBody,
		readState: func(t *testing.T, editor *apitest.Member) recordState {
			stored := apitest.DecodeJSON[api.AdminAttractionPage](t, editor.Get(t, "/admin/attractions")).Items[0]
			return recordState{stored.Name, stored.Version}
		},
	},
	"website": {
		savePath:  "/admin/websites/" + recordID + "?baseVersion=",
		buildBody: buildWebsiteBody,
		readState: func(t *testing.T, editor *apitest.Member) recordState {
			stored := apitest.DecodeJSON[api.WebsiteList](t, editor.Get(t, "/websites")).Items[0]
			return recordState{stored.Title, stored.Version}
		},
	},
	"guide": {
		savePath:  "/admin/guides/" + recordID + "?baseVersion=",
		buildBody: buildGuideBody,
		readState: func(t *testing.T, editor *apitest.Member) recordState {
			stored := apitest.DecodeJSON[api.EditorialGuide](t, editor.Get(t, "/admin/guides/"+recordID))
			return recordState{stored.Title, stored.Version}
		},
	},
	"merchant": {
		savePath:  "/admin/merchants/" + recordID + "?profileVersion=",
		buildBody: buildMerchantBody,
		readState: func(t *testing.T, editor *apitest.Member) recordState {
			stored := getOnlyMerchant(t, editor)
			return recordState{stored.Profile.Name, stored.ProfileVersion}
		},
	},
	"support channels": {
		savePath: "/admin/support-channels?baseVersion=",
		buildBody: func(text string, _ ...uuid.UUID) any {
			return api.SupportChannelList{Items: []api.SupportChannel{{Kind: api.SupportChannelKindWechat, Value: text + " "}}}
		},
		readState: func(t *testing.T, editor *apitest.Member) recordState {
			stored := apitest.DecodeJSON[api.SupportChannelSettings](t, editor.Get(t, "/support-channels"))
			return recordState{stored.Items[0].Value, stored.Version}
		},
	},
	"pinned terms": {
		savePath: "/admin/pinned-search-terms?baseVersion=",
		buildBody: func(text string, _ ...uuid.UUID) any {
			return api.SearchTerms{Items: []string{text + " "}}
		},
		readState: func(t *testing.T, editor *apitest.Member) recordState {
			stored := apitest.DecodeJSON[api.PinnedSearchTerms](t, editor.Get(t, "/admin/pinned-search-terms"))
			return recordState{stored.Items[0], stored.Version}
		},
	},
}

func getOnlyMerchant(t *testing.T, editor *apitest.Member) api.AdminMerchant {
	t.Helper()
	return apitest.DecodeJSON[api.AdminMerchantPage](t, editor.Get(t, "/admin/merchants")).Items[0]
}

// buildAttractionBody has sort order 0, which lists it before the launch content.
func buildAttractionBody(text string, imageIDs ...uuid.UUID) any {
	return api.AttractionInput{
		City:     api.CityIDKampot,
		Name:     text + " ",
		Aliases:  []string{},
		Tags:     []string{"盐田"},
		Scene:    api.AttractionSceneFarm,
		Lighting: api.AttractionLightingDusk,
		Location: &api.Coordinates{Lat: 10.5712345, Lng: 104.2012345},
		Details:  api.AttractionDetails{Intro: "旱季晒盐。", Hours: new(""), Tips: []string{}},
		Photos: api.MapItems(imageIDs, func(id uuid.UUID) api.AttractionPhotoInput {
			return api.AttractionPhotoInput{ImageID: id, Credit: "小柬"}
		}),
	}
}

// buildWebsiteBody has sort order 0, which lists it before the launch content.
func buildWebsiteBody(text string, _ ...uuid.UUID) any {
	return api.WebsiteInput{Category: "生活服务", Title: text + " ", URL: "https://Example.com", Operator: "示例机构", Icon: api.WebsiteIconGlobe}
}

func buildGuideBody(text string, imageIDs ...uuid.UUID) any {
	input := api.EditorialGuideInput{
		Section: api.GuideSectionCustoms,
		Title:   text + " ",
		Summary: "出发前先问航空公司。",
		Blocks:  []api.GuideBlock{{Type: api.GuideBlockTypeChecklist, Text: "材料清单", Items: &[]api.GuideBlockItem{{Title: "芯片号码"}}}},
		Links:   []api.GuideLink{},
	}
	if len(imageIDs) > 0 {
		input.ImageIds = &imageIDs
	}
	return input
}

func buildMerchantBody(text string, imageIDs ...uuid.UUID) any {
	return api.ShopProfile{
		Name:             text + " ",
		CategoryID:       "hot-pot",
		AreaID:           "daun-penh",
		Location:         &api.Coordinates{Lat: 11.5512345, Lng: 104.9212345},
		Hours:            &api.WeeklyHours{{{Open: "18:00", Close: "02:00"}}, {}, {}, {}, {}, {}, {}},
		Phones:           []string{"012 345 678"},
		AmbienceImageIds: append([]uuid.UUID{}, imageIDs...),
		MenuImageIds:     []uuid.UUID{},
		Products:         []api.ShopProduct{{Name: "毛肚", PriceText: "$6"}},
	}
}
