package deletion_test

import (
	"net/http"
	"net/url"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/deletion"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/post"
)

const (
	memberPhone    = "+85512345678"
	memberEmail    = "member@example.com"
	memberPassword = "correct horse"
)

func deleteAccount(t *testing.T, member *apitest.Member) {
	t.Helper()
	member.Post(t, "/me/deletion", api.DeletionRequest{Confirmation: "确认删除账号"}).RequireSuccess(t)
}

func isSignedIn(t *testing.T, member *apitest.Member) bool {
	t.Helper()
	return member.Get(t, "/me/account").StatusCode != http.StatusUnauthorized
}

func publishGuide(t *testing.T, server *apitest.Server, author *apitest.Member) api.PostState {
	t.Helper()
	submission := post.Submission{Kind: post.KindGuide, Title: "签证延期经验", ImageIDs: author.UploadImages(t, 1)}
	return server.PublishPost(t, server.SubmitPost(t, author, submission))
}

func listMediaFiles(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.Dependencies.MediaDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestEveryReferenceToUsersHasDeletionStep(t *testing.T) {
	t.Parallel()
	db, _ := apitest.NewDatabase(t)

	var schemaReferences []deletion.Reference
	require.NoError(t, db.Raw(`
		SELECT conrelid::regclass::text AS "table", attname AS "column"
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
		WHERE confrelid = 'users'::regclass`).Scan(&schemaReferences).Error)

	assert.ElementsMatch(t, schemaReferences, slices.Concat(deletion.ListOwnedReferences(), deletion.ListRetainedReferences()))
}

func TestInexactPhraseDeletesNothing(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInMember(t)

	for _, confirmation := range []string{"", "确认删除", "确认删除帐号", "確認刪除賬號"} {
		response := member.Post(t, "/me/deletion", api.DeletionRequest{Confirmation: confirmation})

		assert.Equal(t, "confirmation_mismatch", response.DecodeError(t).Code)
	}
	assert.True(t, isSignedIn(t, member))
}

func TestSummaryCountsOwnData(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	server.CreateMerchant(t, merchant.Merchant{OwnerID: &member.ID})
	reviewedMerchant := server.CreateMerchant(t, merchant.Merchant{})
	publishGuide(t, server, member)
	otherGuide := publishGuide(t, server, server.SignInMember(t))
	server.SubmitPost(t, member, post.Submission{Kind: post.KindComment, ParentID: &otherGuide.ID})
	server.SubmitPost(t, member, post.Submission{Kind: post.KindMerchantReview, ParentID: &reviewedMerchant.ID})

	summary := apitest.DecodeJSON[api.DeletionSummary](t, member.Get(t, "/me/deletion"))

	expected := api.DeletionSummary{PostCount: 1, ReviewCount: 1, CommentCount: 1, ImageCount: 1, ShopCount: 1, DeviceCount: 1}
	assert.Equal(t, expected, summary)
}

func TestDeletionSignsOutEveryDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	otherDevice := server.SignInDevice(t, member.ID)

	deleteAccount(t, member)

	assert.False(t, isSignedIn(t, member))
	assert.False(t, isSignedIn(t, otherDevice))
}

func TestDeletionRemovesAttachedAndUnattachedFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	publishGuide(t, server, member)
	member.UploadImage(t)
	require.NotEmpty(t, listMediaFiles(t, server))

	deleteAccount(t, member)

	assert.Empty(t, listMediaFiles(t, server))
}

func TestDeletionRemovesOnlyOwnPosts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, moderator := server.SignInMember(t), server.SignInModerator(t)
	ownGuide, otherGuide := publishGuide(t, server, member), publishGuide(t, server, server.SignInMember(t))

	deleteAccount(t, member)

	assert.Equal(t, http.StatusNotFound, moderator.Get(t, "/admin/posts/"+ownGuide.ID.String()).StatusCode)
	assert.Equal(t, http.StatusOK, moderator.Get(t, "/admin/posts/"+otherGuide.ID.String()).StatusCode)
}

func TestDeletionLeavesShopUnclaimed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	shop := server.CreateMerchant(t, merchant.Merchant{OwnerID: &member.ID})

	deleteAccount(t, member)

	assert.Equal(t, api.OwnershipUnclaimed, server.GetMerchant(t, shop.ID).Ownership)
}

func TestDeletionLeavesIdentifiersInNoTable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithPhone(memberPhone), apitest.WithEmail(t, memberEmail, memberPassword))
	publishGuide(t, server, member)
	server.RequestSMSCode(t, memberPhone)
	server.Post(t, "/auth/password-resets", api.PasswordResetRequest{Email: memberEmail}).RequireSuccess(t)
	feedback := api.FeedbackSubmission{Category: api.FeedbackCategoryBug, Text: "地图打不开", Contact: new(memberEmail)}
	member.Put(t, "/feedback/"+uuid.NewString(), feedback).RequireSuccess(t)

	deleteAccount(t, member)

	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	for _, table := range tables {
		for _, identifier := range []string{member.ID.String(), member.Nickname, memberPhone, memberEmail} {
			var rowCount int64
			require.NoError(t, server.DB.Table(table+" AS stored").Where("strpos(stored::text, ?) > 0", identifier).Count(&rowCount).Error)
			assert.Zero(t, rowCount, "%s in %s", identifier, table)
		}
	}
}

func TestDeletedNumberCanRegisterAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithPhone(memberPhone))
	deleteAccount(t, member)

	response := server.SignInWithPhone(t, memberPhone, server.RequestSMSCode(t, memberPhone))

	assert.NotEqual(t, member.ID, apitest.DecodeJSON[api.Session](t, response).Account.ID)
}

func TestWebPageDeletesAccountByPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))
	fields := url.Values{"email": {memberEmail}, "password": {memberPassword}, "confirmation": {"确认删除账号"}}

	response := server.SubmitForm(t, server.URL+"/pages/delete-account/email", fields)

	assert.Contains(t, string(response.Body), "账号已删除")
	assert.False(t, isSignedIn(t, member))
}

func TestWebPageDeletesAccountBySMSCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithPhone(memberPhone))
	fields := url.Values{"phone": {"012 345 678"}, "confirmation": {"确认删除账号"}}
	server.SubmitForm(t, server.URL+"/pages/delete-account/sms-code", fields).RequireSuccess(t)
	fields.Set("code", server.GetLatestMessage(t, memberPhone).Code)

	server.SubmitForm(t, server.URL+"/pages/delete-account/phone", fields).RequireSuccess(t)

	assert.False(t, isSignedIn(t, member))
}

func TestWebPageExplainsRefusalAndKeepsAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t, apitest.WithEmail(t, memberEmail, memberPassword))
	fieldsByMessage := map[string]url.Values{
		"邮箱或密码不正确": {"email": {memberEmail}, "password": {"wrong password"}, "confirmation": {"确认删除账号"}},
		"请完整输入":    {"email": {memberEmail}, "password": {memberPassword}, "confirmation": {"确认"}},
	}

	for expected, fields := range fieldsByMessage {
		assert.Contains(t, string(server.SubmitForm(t, server.URL+"/pages/delete-account/email", fields).Body), expected)
	}
	assert.True(t, isSignedIn(t, member))
}

func TestWebPageIsPublic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Get(t, server.URL+"/pages/delete-account")

	assert.Contains(t, string(response.Body), "删除后会怎样")
}

func TestDeletionRecomputesRating(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, merchantID := server.SignInMember(t), server.CreateMerchant(t, merchant.Merchant{}).ID
	server.PublishReview(t, member, api.ReviewInput{TargetID: merchantID, Stars: 1})
	server.PublishReview(t, server.SignInMember(t), api.ReviewInput{TargetID: merchantID, Stars: 5})

	deleteAccount(t, member)

	assert.Equal(t, &api.Rating{Average: 5, Count: 1}, server.GetMerchant(t, merchantID).Rating)
}

func TestFileThatDeletionCannotRemoveIsLeftToTheOrphanJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignInMember(t)
	imageID := member.UploadImage(t).ID
	unblockRemoval := server.BlockImageRemoval(t, imageID)
	deleteAccount(t, member)
	unblockRemoval()
	server.Clock.Advance(8 * 24 * time.Hour)

	require.NoError(t, server.Services.ImageStore.DeleteOrphans(t.Context()))

	assert.Empty(t, server.ListImageFiles(t, imageID))
}
