//go:build reliability

package reliability_test

import (
	"math"
	"net/http"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/platform/geo"
)

const (
	userLat   = 11.5873
	userLng   = 104.9317
	mapBounds = "11.50413,104.80427,11.70439,104.99451"
)

// browseWithLocation makes each kind of request that reveals a position, and checks that it ends with expectedStatus.
func browseWithLocation(t *testing.T, member *apitest.Member, cursor string, expectedStatus int) {
	t.Helper()
	for _, path := range []string{
		"/merchants?sort=nearest&limit=1&cursor=" + cursor,
		"/merchants/counts?radiusKm=2",
		"/merchants/markers?radiusKm=10&bounds=" + mapBounds,
		"/housing/listings?source=agency&sort=nearest&bounds=" + mapBounds,
		"/housing/listings/markers?bounds=" + mapBounds,
	} {
		response := member.WithLocation(geo.Point{Lat: userLat, Lng: userLng}).Get(t, path)
		require.Equal(t, expectedStatus, response.StatusCode, "%s: %s", path, response.Body)
	}
}

func TestPositionReachesNoTableOrLog(t *testing.T) {
	d := prepareDeployment(t)
	runCommand(t, d.buildCommand(binaryPath, "migrate"))
	// Every statement counts as slow, and one that waits for a lock fails.
	d.cluster.executeAsSuperuser(t, "ALTER ROLE jianlin SET log_min_duration_statement = 0", "ALTER ROLE jianlin SET lock_timeout = '200ms'")
	d.startServers(t)
	d.createMerchants(t)
	member := d.signInUser(t, "member")
	firstPage := member.WithLocation(geo.Point{Lat: userLat, Lng: userLng}).Get(t, "/merchants?sort=nearest&limit=1")
	cursor := *apitest.DecodeJSON[api.MerchantPage](t, firstPage).NextCursor

	browseWithLocation(t, member, cursor, http.StatusOK)
	// The queries fail inside PostgreSQL.
	tx := d.openDatabase(t).Begin()
	require.NoError(t, tx.Exec("LOCK TABLE merchants, agency_listings").Error)
	browseWithLocation(t, member, cursor, http.StatusInternalServerError)
	require.NoError(t, tx.Rollback().Error)
	// The requests fail inside nginx.
	for _, r := range d.replicas {
		r.stopWithSignal(syscall.SIGKILL)
	}
	browseWithLocation(t, member, cursor, http.StatusServiceUnavailable)

	records := map[string]string{"tables": runCommand(t, exec.Command("pg_dump", d.databaseURL))}
	logPaths, err := filepath.Glob(filepath.Join(d.directory, "*.log"))
	require.NoError(t, err)
	for _, logPath := range logPaths {
		records[filepath.Base(logPath)] = readFile(t, logPath)
	}
	require.Contains(t, records["jianlin.access.log"], `"path":"/api/v1/merchants/markers"`)
	require.Contains(t, records["postgres.log"], "position <-> $")
	// PostgreSQL receives the position as a unit vector. Latitudes are left out, because a timestamp can contain one.
	unitVectorZ := strconv.FormatFloat(math.Sin(userLat*math.Pi/180), 'f', -1, 64)[:12]
	for name, text := range records {
		for _, secret := range []string{"104.9317", "104.80427", "104.99451", unitVectorZ, cursor} {
			assert.False(t, strings.Contains(text, secret), "%s contains %s", name, secret)
		}
	}
}
