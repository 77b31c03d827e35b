package support_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

func submitFeedback(t *testing.T, client *apitest.Client, id uuid.UUID, text string) apitest.Response {
	t.Helper()
	return client.Put(t, "/feedback/"+id.String(), api.FeedbackSubmission{Category: api.FeedbackCategoryBug, Text: text})
}

func listOpenFeedback(t *testing.T, server *apitest.Server) []api.Feedback {
	t.Helper()
	return apitest.ListAllItems[api.Feedback](t, server.SignInModerator(t).Client, "/admin/feedback?handled=false&limit=1")
}

func replaceChannels(t *testing.T, server *apitest.Server, channels []api.SupportChannel) apitest.Response {
	t.Helper()
	return server.SignInModerator(t).Put(t, "/admin/support-channels", api.SupportChannelList{Items: channels})
}

func listChannels(t *testing.T, server *apitest.Server) []api.SupportChannel {
	t.Helper()
	return apitest.DecodeJSON[api.SupportChannelList](t, server.Get(t, "/support-channels")).Items
}

func TestStaffSeeFeedbackOfMembersAndVisitors(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	submitFeedback(t, server.Client, uuid.New(), "地图打不开").RequireSuccess(t)
	server.Clock.Advance(time.Minute)
	submitFeedback(t, member.Client, uuid.New(), "图片传不上").RequireSuccess(t)

	nicknames := api.MapItems(listOpenFeedback(t, server), func(feedback api.Feedback) *string { return feedback.Nickname })

	assert.Equal(t, []*string{&member.Nickname, nil}, nicknames)
}

func TestRetriedFeedbackIsStoredOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := uuid.New()

	for range 2 {
		submitFeedback(t, server.Client, id, "地图打不开").RequireSuccess(t)
	}

	assert.Len(t, listOpenFeedback(t, server), 1)
}

func TestRetryAfterEditKeepsEditedText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := uuid.New()
	submitFeedback(t, server.Client, id, "地图打不开").RequireSuccess(t)
	server.Clock.Advance(time.Minute)

	submitFeedback(t, server.Client, id, "地图打不开，一直是空白").RequireSuccess(t)

	assert.Equal(t, "地图打不开，一直是空白", listOpenFeedback(t, server)[0].Text)
}

func TestRetryWithAnotherCategoryUpdatesTheFeedback(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := uuid.New()
	submitFeedback(t, server.Client, id, "地图打不开").RequireSuccess(t)

	server.Put(t, "/feedback/"+id.String(), api.FeedbackSubmission{Category: api.FeedbackCategoryOther, Text: "地图打不开"}).RequireSuccess(t)

	categories := api.MapItems(listOpenFeedback(t, server), func(feedback api.Feedback) api.FeedbackCategory { return feedback.Category })
	assert.Equal(t, []api.FeedbackCategory{api.FeedbackCategoryOther}, categories)
}

func TestBlankFeedbackIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := submitFeedback(t, server.Client, uuid.New(), "  \u3000  ")

	assert.Equal(t, "validation_failed", response.DecodeError(t).Code)
}

func TestHandledFeedbackLeavesOpenList(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	submitFeedback(t, server.Client, uuid.New(), "地图打不开").RequireSuccess(t)
	id := listOpenFeedback(t, server)[0].ID

	server.SignInModerator(t).Put(t, "/admin/feedback/"+id.String()+"/status", api.FeedbackStatus{Handled: true}).RequireSuccess(t)

	assert.Empty(t, listOpenFeedback(t, server))
}

func TestChannelsAreNormalizedAndKeepTheirOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	replaceChannels(t, server, []api.SupportChannel{
		{Kind: api.SupportChannelKindTelegram, Value: "https://t.me/example_support"},
		{Kind: api.SupportChannelKindPhone, Value: "012 345 678", Note: new(" 每天 9:00–18:00 ")},
		{Kind: api.SupportChannelKindEmail, Value: "Help@Example.com"},
	}).RequireSuccess(t)

	assert.Equal(t, []api.SupportChannel{
		{Kind: api.SupportChannelKindTelegram, Value: "example_support"},
		{Kind: api.SupportChannelKindPhone, Value: "+85512345678", Note: new("每天 9:00–18:00")},
		{Kind: api.SupportChannelKindEmail, Value: "help@example.com"},
	}, listChannels(t, server))
}

func TestInvalidChannelIsRefusedByIndex(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := replaceChannels(t, server, []api.SupportChannel{{Kind: api.SupportChannelKindPhone, Value: "012"}})

	assert.Equal(t, &[]api.FieldViolation{{Field: "items.0.value", Rule: "format"}}, response.DecodeError(t).Details)
}

func TestEmptyListRemovesEveryChannel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	replaceChannels(t, server, []api.SupportChannel{{Kind: api.SupportChannelKindWechat, Value: "example"}}).RequireSuccess(t)

	replaceChannels(t, server, []api.SupportChannel{}).RequireSuccess(t)

	assert.Empty(t, listChannels(t, server))
}

func TestMinorSafetyPageShowsChannelsAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	replaceChannels(t, server, []api.SupportChannel{{Kind: api.SupportChannelKindWechat, Value: "<b>example</b>"}}).RequireSuccess(t)

	response := server.Get(t, server.URL+"/pages/minor-safety")

	assert.Contains(t, string(response.Body), "微信：&lt;b&gt;example&lt;/b&gt;")
}
