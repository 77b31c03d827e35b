//go:build reliability

package reliability_test

import (
	"fmt"
	"net/http"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
)

func TestProxyServesOnlyThePublicPaths(t *testing.T) {
	d := startDeployment(t)

	for path, expected := range map[string]int{
		"/readyz":                http.StatusOK,
		"/api/v1/attractions":    http.StatusOK,
		"/pages/minor-safety":    http.StatusOK,
		"/metrics":               http.StatusNotFound,
		"/console/../nginx.conf": http.StatusNotFound,
	} {
		assert.Equal(t, expected, d.Get(t, "https://"+d.address+path).StatusCode, path)
	}
}

func TestProxyServesTheConsoleOnEachOfItsRoutes(t *testing.T) {
	d := startDeployment(t)

	for _, path := range []string{"/", "/console", "/console/", "/console/merchants/import"} {
		assert.Equal(t, consolePage, string(d.Get(t, "https://"+d.address+path).Body), path)
	}
}

func TestProxyIgnoresTheAddressThatACallerClaims(t *testing.T) {
	d := startDeployment(t, "AUTH_LIMIT_PER_HOUR=2")

	var actual []int
	for index := range 3 {
		claimedAddress := fmt.Sprintf("192.0.2.%d", index+1)
		caller := d.WithHeader("X-Real-IP", claimedAddress).WithHeader("X-Forwarded-For", claimedAddress)
		actual = append(actual, caller.Post(t, "/auth/sms-codes", api.SmsCodeRequest{Phone: formatPhoneNumber(index)}).StatusCode)
	}

	assert.Equal(t, []int{http.StatusOK, http.StatusOK, http.StatusTooManyRequests}, actual)
}

func TestProxyAnswersInTheErrorFormatWhenNoReplicaRuns(t *testing.T) {
	d := startDeployment(t)

	for _, r := range d.replicas {
		r.stopWithSignal(syscall.SIGKILL)
	}

	assert.Equal(t, "service_unavailable", d.Get(t, "/catalog").DecodeError(t).Code)
}

func TestMetricsCountRequestsByRoutePattern(t *testing.T) {
	d := startDeployment(t)

	for range 3 {
		d.Get(t, "/merchants/"+uuid.NewString())
	}

	expected := map[string]float64{`{method="GET",route="/api/v1/merchants/:id",status="404"}`: 3}
	assert.Equal(t, expected, d.sumMetric(t, "jianlin_http_request_duration_seconds_count"))
}
