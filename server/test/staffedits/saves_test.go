// Package staffedits_test checks that every back-office editor follows the same rules for retried and stale saves.
package staffedits_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/platform/contentversion"
)

const (
	originalText = "最初的内容"
	firstText    = "甲改的内容"
	secondText   = "乙改的内容"
)

var (
	kindsWithImages = []string{"attraction", "guide", "merchant"}
	creatableKinds  = []string{"attraction", "guide", "merchant", "website"}
	allKinds        = []string{"attraction", "guide", "merchant", "website", "support channels", "pinned terms"}
)

type fixture struct {
	recordKind
	server *apitest.Server
	editor *apitest.Member
}

func runForKinds(t *testing.T, kindNames []string, runTest func(*testing.T, fixture)) {
	t.Helper()
	t.Parallel()
	for _, name := range kindNames {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			runTest(t, fixture{recordKind: recordKinds[name], server: server, editor: server.SignInModerator(t)})
		})
	}
}

func (f fixture) getRecordPath() string {
	path, _, _ := strings.Cut(f.savePath, "?")
	return path
}

// createRecord stores originalText and returns its version.
func (f fixture) createRecord(t *testing.T, imageIDs ...uuid.UUID) string {
	t.Helper()
	f.editor.Put(t, f.getRecordPath(), f.buildBody(originalText, imageIDs...)).RequireSuccess(t)
	return f.readState(t, f.editor).version
}

func (f fixture) saveRecord(t *testing.T, baseVersion, text string, imageIDs ...uuid.UUID) apitest.Response {
	t.Helper()
	return f.editor.Put(t, f.savePath+baseVersion, f.buildBody(text, imageIDs...))
}

func (f fixture) countAuditEntries(t *testing.T) int {
	t.Helper()
	return len(apitest.ListAllItems[api.AuditEntry](t, f.editor.Client, "/admin/audit-entries"))
}

// saveConcurrently sends one save for each of texts and returns the status codes in the order of texts.
func (f fixture) saveConcurrently(t *testing.T, baseVersion string, texts ...string) []int {
	t.Helper()
	statusCodes := make([]int, len(texts))
	var requests sync.WaitGroup
	for index, text := range texts {
		requests.Go(func() { statusCodes[index] = f.saveRecord(t, baseVersion, text).StatusCode })
	}
	requests.Wait()
	return statusCodes
}

func TestStaleSaveIsRefused(t *testing.T) {
	runForKinds(t, allKinds, func(t *testing.T, f fixture) {
		baseVersion := f.createRecord(t)
		f.saveRecord(t, baseVersion, firstText).RequireSuccess(t)

		response := f.saveRecord(t, baseVersion, secondText)

		assert.Equal(t, "stale_version", response.DecodeError(t).Code)
		assert.Equal(t, firstText, f.readState(t, f.editor).text)
	})
}

func TestOneOfTwoConcurrentEditsIsRefused(t *testing.T) {
	runForKinds(t, allKinds, func(t *testing.T, f fixture) {
		statusCodes := f.saveConcurrently(t, f.createRecord(t), firstText, secondText)

		assert.Contains(t, statusCodes, http.StatusConflict)
		assert.Equal(t, 2, f.countAuditEntries(t), "the creation and one edit")
	})
}

func TestRetriedEditSucceedsWithoutASecondWrite(t *testing.T) {
	runForKinds(t, allKinds, func(t *testing.T, f fixture) {
		baseVersion, imageID := f.createRecord(t), f.editor.UploadImage(t).ID
		f.saveRecord(t, baseVersion, firstText, imageID).RequireSuccess(t)

		f.saveRecord(t, baseVersion, firstText, imageID).RequireSuccess(t)

		assert.Equal(t, 2, f.countAuditEntries(t), "the creation and one edit")
	})
}

func TestConcurrentRetriesOfACreationWriteOnce(t *testing.T) {
	runForKinds(t, creatableKinds, func(t *testing.T, f fixture) {
		statusCodes := f.saveConcurrently(t, contentversion.Absent, firstText, firstText, firstText)

		assert.Subset(t, []int{http.StatusOK, http.StatusNoContent}, statusCodes)
		assert.Equal(t, 1, f.countAuditEntries(t))
	})
}

func TestRetriedCreationKeepsALaterDeletion(t *testing.T) {
	runForKinds(t, []string{"guide", "website"}, func(t *testing.T, f fixture) {
		f.createRecord(t)
		f.editor.Delete(t, f.getRecordPath()).RequireSuccess(t)

		response := f.saveRecord(t, contentversion.Absent, originalText)

		assert.Equal(t, "stale_version", response.DecodeError(t).Code)
	})
}

func TestFormOpenedBeforeATakedownCannotRepublishTheGuide(t *testing.T) {
	runForKinds(t, []string{"guide"}, func(t *testing.T, f fixture) {
		baseVersion := f.createRecord(t)
		f.editor.RemovePost(t, api.PostState{ID: uuid.MustParse(recordID), Revision: 1}, "内容有误").RequireSuccess(t)

		response := f.saveRecord(t, baseVersion, originalText)

		assert.Equal(t, "stale_version", response.DecodeError(t).Code)
	})
}

func TestRetriedCreationKeepsALaterEdit(t *testing.T) {
	runForKinds(t, creatableKinds, func(t *testing.T, f fixture) {
		f.saveRecord(t, f.createRecord(t), firstText).RequireSuccess(t)

		response := f.saveRecord(t, contentversion.Absent, originalText)

		assert.Equal(t, http.StatusConflict, response.StatusCode)
		assert.Equal(t, firstText, f.readState(t, f.editor).text)
	})
}

func TestStaleSaveThatNamesARemovedImageIsAConflict(t *testing.T) {
	runForKinds(t, kindsWithImages, func(t *testing.T, f fixture) {
		imageID := f.editor.UploadImage(t).ID
		baseVersion := f.createRecord(t, imageID)
		f.saveRecord(t, baseVersion, originalText).RequireSuccess(t)
		f.editor = f.server.SignInModerator(t)

		response := f.saveRecord(t, baseVersion, secondText, imageID)

		assert.Equal(t, "stale_version", response.DecodeError(t).Code)
	})
}

func TestEditOfADeletedRecordIsRefused(t *testing.T) {
	runForKinds(t, []string{"guide", "website"}, func(t *testing.T, f fixture) {
		baseVersion := f.createRecord(t)
		f.editor.Delete(t, f.getRecordPath()).RequireSuccess(t)

		response := f.saveRecord(t, baseVersion, firstText)

		assert.Equal(t, "stale_version", response.DecodeError(t).Code)
	})
}

func TestSaveUnderTheNilUUIDIsRefused(t *testing.T) {
	runForKinds(t, creatableKinds, func(t *testing.T, f fixture) {
		path := strings.Replace(f.getRecordPath(), recordID, uuid.Nil.String(), 1)

		assert.Equal(t, http.StatusBadRequest, f.editor.Put(t, path, f.buildBody(firstText)).StatusCode)
	})
}
