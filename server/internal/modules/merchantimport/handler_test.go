package merchantimport_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchantimport"
)

func uploadSampleFile(t *testing.T, caller *apitest.Member, isDryRun bool) apitest.Response {
	t.Helper()
	path := fmt.Sprintf("/admin/merchant-imports?dryRun=%t", isDryRun)
	return caller.PostFile(t, path, "商家.csv", []byte(readSampleFile(t)))
}

func TestDryRunReportsWithoutWriting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	report := apitest.DecodeJSON[api.ImportReport](t, uploadSampleFile(t, server.SignInModerator(t), true))

	assert.Equal(t, 3, report.CreatedCount)
	assert.Empty(t, listMerchants(t, server))
}

func TestImportIsAudited(t *testing.T) {
	t.Parallel()
	moderator := apitest.NewServer(t).SignInModerator(t)

	uploadSampleFile(t, moderator, false)

	entries := apitest.DecodeJSON[api.AuditEntryPage](t, moderator.Get(t, "/admin/audit-entries")).Items
	require.Len(t, entries, 1)
	assert.Equal(t, "商家.csv：新增 3 家，更新 0 家", entries[0].Summary)
}

func TestMemberCannotImport(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignInMember(t)

	response := uploadSampleFile(t, member, false)

	assert.Equal(t, http.StatusForbidden, response.StatusCode)
}

func TestConcurrentImportsCreateEachMerchantOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	var imports sync.WaitGroup
	for range 2 {
		imports.Go(func() {
			request := merchantimport.Request{Content: strings.NewReader(requiredHeader + "\n" + requiredCells)}
			_, err := server.Services.MerchantImport.ImportMerchants(t.Context(), request)
			assert.NoError(t, err)
		})
	}
	imports.Wait()

	assert.Len(t, listMerchants(t, server), 1)
}
