//go:build reliability

package reliability_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"jianlin/server/internal/apitest"
)

// replica is one `jianlin serve` process. Its embedded Client is a visitor who bypasses nginx.
type replica struct {
	*apitest.Client
	*process
	address        string
	metricsAddress string
	logPath        string
}

func newReplica(t *testing.T, logPath string) *replica {
	t.Helper()
	address := findFreeAddress(t)
	client := apitest.NewClient(t, "http://"+address, &http.Transport{DisableKeepAlives: true})
	return &replica{Client: client, address: address, metricsAddress: findFreeAddress(t), logPath: logPath}
}

func (d *deployment) startReplica(t *testing.T, r *replica) {
	t.Helper()
	command := d.buildCommand(binaryPath, "serve")
	command.Env = append(command.Env, "HTTP_ADDRESS="+r.address, "METRICS_ADDRESS="+r.metricsAddress)
	r.process = startProcess(t, command, r.logPath)
	r.waitUntilListening(t, r.metricsAddress, r.logPath)
}

// connectMember returns member's session on this replica.
func (r *replica) connectMember(member *apitest.Member) *apitest.Member {
	return &apitest.Member{Client: r.WithToken(member.Token), ID: member.ID, Token: member.Token}
}

// sumMetric adds up the replicas' samples of the metric name. The result is keyed by the label set, braces included.
func (d *deployment) sumMetric(t *testing.T, name string) map[string]float64 {
	t.Helper()
	sums := map[string]float64{}
	for _, r := range d.replicas {
		for line := range strings.Lines(string(r.Get(t, "http://"+r.metricsAddress+"/metrics").Body)) {
			if sample, hasName := strings.CutPrefix(strings.TrimSpace(line), name); hasName {
				labels, text, _ := strings.Cut(sample, " ")
				value, err := strconv.ParseFloat(text, 64)
				require.NoError(t, err)
				sums[labels] += value
			}
		}
	}
	return sums
}
