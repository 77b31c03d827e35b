//go:build reliability

// Package reliability_test runs the production binary as deploy/ describes it: two replicas behind nginx, on one
// PostgreSQL cluster and one media directory. Every test starts its own processes, on loopback.
package reliability_test

import (
	"crypto/rand"
	"crypto/tls"
	"encoding/json"
	"fmt"
	"io"
	"log"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/dev/fakes"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/integrations/sms"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/geo"
)

const (
	deployDirectory = "../../../deploy"
	binaryPath      = "../../../.local/reliability/jianlin"
)

func TestMain(m *testing.M) {
	if output, err := exec.Command("go", "build", "-o", binaryPath, "jianlin/server/cmd/jianlin").CombinedOutput(); err != nil {
		log.Fatalf("build the production binary: %v: %s", err, output)
	}
	m.Run()
}

// deployment is a running service. Its embedded Client is a visitor who connects through nginx.
type deployment struct {
	*apitest.Client
	address          string
	plaintextAddress string
	tlsConfig        *tls.Config
	// directory holds the media, nginx's files and the log of every process.
	directory   string
	databaseURL string
	environment []string
	cluster     *cluster
	replicas    [2]*replica
	inbox       *fakes.Inbox
	memberCount int
}

// startDeployment starts a service with only the launch content. Each NAME=value in overrides replaces a setting.
func startDeployment(t *testing.T, overrides ...string) *deployment {
	t.Helper()
	d := prepareDeployment(t, overrides...)
	runCommand(t, d.buildCommand(binaryPath, "migrate"))
	d.startServers(t)
	return d
}

// prepareDeployment starts only PostgreSQL, with an empty database.
func prepareDeployment(t *testing.T, overrides ...string) *deployment {
	t.Helper()
	d := &deployment{address: findFreeAddress(t), plaintextAddress: findFreeAddress(t), directory: createDirectory(t), inbox: fakes.NewInbox(io.Discard)}
	d.tlsConfig = writeCertificate(t, d.directory)
	d.cluster = startCluster(t, d.directory)
	d.databaseURL = d.cluster.createDatabase(t, "jianlin")
	d.environment = append([]string{
		"PATH=" + os.Getenv("PATH"),
		"DATABASE_URL=" + d.databaseURL,
		"PUBLIC_URL=https://" + d.address,
		"JWT_SECRET=" + rand.Text() + rand.Text(),
		"MEDIA_DIRECTORY=" + filepath.Join(d.directory, "media"),
		"TRUSTED_PROXIES=127.0.0.1",
		"SMTP_URL=smtp://" + startStalledServer(t).address,
		"MAIL_FROM=noreply@example.com",
		"SMS_GATEWAY_URL=" + startSMSGateway(t, d.inbox),
	}, overrides...)
	return d
}

func (d *deployment) startServers(t *testing.T) {
	t.Helper()
	for index := range d.replicas {
		d.replicas[index] = newReplica(t, filepath.Join(d.directory, fmt.Sprintf("replica-%d.log", index)))
		d.startReplica(t, d.replicas[index])
	}
	d.startProxy(t)
	d.Client = apitest.NewClient(t, "https://"+d.address, &http.Transport{TLSClientConfig: d.tlsConfig})
}

func (d *deployment) buildCommand(program string, arguments ...string) *exec.Cmd {
	command := exec.Command(program, arguments...)
	command.Env = slices.Clone(d.environment)
	return command
}

func (d *deployment) openDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), d.databaseURL, 2)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	return db
}

// createMerchants adds two merchants in central Phnom Penh.
func (d *deployment) createMerchants(t *testing.T) {
	t.Helper()
	located := merchant.Merchant{Location: geo.NewLocation(&api.Coordinates{Lat: 11.55, Lng: 104.92})}
	seeder := apitest.Server{DB: d.openDatabase(t), Clock: fakes.NewFakeClock(time.Now())}
	seeder.CreateMerchants(t, located, located)
}

// signInUser registers a new phone number through nginx and gives the account role.
func (d *deployment) signInUser(t *testing.T, role string) *apitest.Member {
	t.Helper()
	d.memberCount++
	number := formatPhoneNumber(d.memberCount)
	d.Post(t, "/auth/sms-codes", api.SmsCodeRequest{Phone: number}).RequireSuccess(t)
	session := apitest.DecodeJSON[api.Session](t, d.Post(t, "/auth/phone-sessions", api.PhoneSignIn{
		Phone:   number,
		Code:    d.inbox.ListMessages(number)[0].Code,
		Consent: api.SignUpConsent{AgeConfirmed: true, PolicyAccepted: true},
		Device:  apitest.BuildDevice(),
	}))
	runCommand(t, d.buildCommand(binaryPath, "grant-role", number, role))
	return &apitest.Member{Client: d.WithToken(session.Token), ID: session.Account.ID, Token: session.Token}
}

func formatPhoneNumber(index int) string {
	return fmt.Sprintf("+85512345%03d", index)
}

func startSMSGateway(t *testing.T, inbox *fakes.Inbox) string {
	t.Helper()
	gateway := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		var message sms.Message
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&message))
		assert.NoError(t, fakes.FakeSMSSender{Inbox: inbox}.Send(request.Context(), message))
	}))
	t.Cleanup(gateway.Close)
	return gateway.URL
}
