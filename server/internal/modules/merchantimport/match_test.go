package merchantimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

func TestRowWithKnownExternalIDUpdatesItsMerchant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchant(t, merchant.Merchant{ExternalID: new("A1"), Name: "旧店名"})

	importBranches(t, server, "编号", "A1")

	assert.Equal(t, "老成都", getOnlyMerchant(t, server).Name)
}

func TestRowWithoutExternalIDUpdatesTheBranchAtItsAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	importBranches(t, server, "地址", "St 1", "St 2")

	importBranches(t, server, "地址,简介", "St 2,二店")

	intros := api.MapItems(listMerchants(t, server), func(stored merchant.Merchant) string { return stored.Intro })
	assert.Equal(t, []string{"", "二店"}, intros)
}

func TestBranchesThatDifferOnlyInExternalIDStayApart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	importBranches(t, server, "编号", "A1", "A2")

	report := importBranches(t, server, "编号", "A2", "A1")

	assert.Equal(t, buildUnchangedReport(2), report)
}

func TestRowGivesItsExternalIDToAMerchantThatHasNone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	importBranches(t, server, "地址", "St 1")

	importBranches(t, server, "地址,编号", "St 1,A1")

	assert.Equal(t, new("A1"), getOnlyMerchant(t, server).ExternalID)
}

func TestMissingColumnAndBlankCellKeepStoredValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	importBranches(t, server, "地址,电话,营业时间,纬度,经度", "St 1,012345678,24小时,11.55,104.92")
	expected := getOnlyMerchant(t, server)

	importBranches(t, server, "电话,营业时间", ",")

	assert.Equal(t, expected, getOnlyMerchant(t, server))
}

func TestUpdateKeepsTheEditorsChoices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchant(t, merchant.Merchant{ExternalID: new("A1"), Recommended: true, Status: merchant.StatusHidden})

	importBranches(t, server, "编号", "A1")

	updated := getOnlyMerchant(t, server)
	assert.True(t, updated.Recommended)
	assert.Equal(t, merchant.StatusHidden, updated.Status)
}

func TestRowOfAnOwnedMerchantIsSkippedWithAWarning(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMerchant(t, merchant.Merchant{ExternalID: new("A1"), Name: "店主起的名", OwnerID: &server.SignInMember(t).ID})

	report := importBranches(t, server, "编号", "A1")

	assert.Equal(t, []string{"2:名称:owned_merchant"}, formatIssues(report.Warnings))
	assert.Equal(t, "店主起的名", getOnlyMerchant(t, server).Name)
}

func TestAmbiguousMatchIsAnError(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		storedCells []string
		address     string
	}{
		"two branches at the address":     {[]string{"A1,St 1", "A2,St 1"}, "St 1"},
		"no address to choose a branch":   {[]string{",St 1", ",St 2"}, ""},
		"a stored branch with no address": {[]string{","}, "St 1"},
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			importBranches(t, server, "编号,地址", testCase.storedCells...)

			report := importBranches(t, server, "地址", testCase.address)

			assert.Equal(t, []string{"2:名称:ambiguous_match"}, formatIssues(report.Errors))
		})
	}
}

func TestRepeatedRowIsAnError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for expected, cells := range map[string][]string{
		"3:编号:duplicate_row": {"A1,St 1", "A1,St 2"},
		"3:名称:duplicate_row": {",St 1", ",St 1"},
		"2:名称:duplicate_row": {",St 1", "A1,St 1"},
	} {
		assert.Equal(t, []string{expected}, formatIssues(importBranches(t, server, "编号,地址", cells...).Errors))
	}
}

func TestRenumberedRowWarnsOfAPossibleDuplicate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	importBranches(t, server, "编号,地址", "A1,St 1")

	report := importBranches(t, server, "编号,地址", "B1,St 1")

	assert.Equal(t, []string{"2:名称:possible_duplicate"}, formatIssues(report.Warnings))
}
