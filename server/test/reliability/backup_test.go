//go:build reliability

package reliability_test

import (
	"crypto/rand"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/platform/geo"
)

func (d *deployment) createBackup(t *testing.T) string {
	t.Helper()
	backupDirectory := filepath.Join(t.TempDir(), "backup")
	runCommand(t, d.buildCommand(filepath.Join(deployDirectory, "backup.sh"), backupDirectory))
	return backupDirectory
}

func TestBackupRestoresIntoAWorkingService(t *testing.T) {
	secretSetting := "JWT_SECRET=" + rand.Text() + rand.Text()
	original := startDeployment(t, secretSetting)
	original.createMerchants(t)
	author := original.signInUser(t, "member")
	imageID := author.UploadImage(t).ID
	guide := submitGuide(t, author, imageID)
	original.signInUser(t, "moderator").ApprovePost(t, guide).RequireSuccess(t)

	restored := prepareDeployment(t, secretSetting)
	runCommand(t, restored.buildCommand(filepath.Join(deployDirectory, "restore.sh"), original.createBackup(t)))
	restored.startServers(t)

	assert.Equal(t, original.GetGuide(t, guide.ID), restored.GetGuide(t, guide.ID))
	image := restored.GetUnsignedImage(t, imageID)
	image.RequireSuccess(t)
	assert.Equal(t, original.GetUnsignedImage(t, imageID).Body, image.Body)
	nearest := restored.WithLocation(geo.Point{Lat: 11.55, Lng: 104.92}).Get(t, "/merchants?sort=nearest&radiusKm=1")
	assert.Len(t, apitest.DecodeJSON[api.MerchantPage](t, nearest).Items, 2)
	restoredAuthor := &apitest.Member{Client: restored.WithToken(author.Token)}
	submitGuide(t, restoredAuthor, restoredAuthor.UploadImage(t).ID)
	assert.Len(t, restoredAuthor.ListMyPosts(t), 2)
}

func TestRestoreLeavesADatabaseInUseUnchanged(t *testing.T) {
	d := startDeployment(t)
	backupDirectory := d.createBackup(t)
	author := d.signInUser(t, "member")
	submitGuide(t, author)

	require.Error(t, d.buildCommand(filepath.Join(deployDirectory, "restore.sh"), backupDirectory).Run())

	assert.Len(t, author.ListMyPosts(t), 1)
}
