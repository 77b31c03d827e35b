//go:build reliability

package reliability_test

import (
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"net/url"
	"regexp"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
)

var linkPattern = regexp.MustCompile(`https://\S+`)

// mailServer is an SMTP server that stalls the first attempt until the test ends, and accepts the later ones.
type mailServer struct {
	address      string
	attemptCount atomic.Int64
	// links receives the link of each accepted mail.
	links    chan string
	testDone <-chan struct{}
}

func startMailServer(t *testing.T) *mailServer {
	t.Helper()
	listener := listenOnLoopback(t)
	session := &mailServer{address: listener.Addr().String(), links: make(chan string, 1), testDone: t.Context().Done()}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return session
}

func (*mailServer) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*mailServer) Reset()                               {}
func (*mailServer) Logout() error                        { return nil }

func (s *mailServer) Mail(string, *smtp.MailOptions) error {
	if s.attemptCount.Add(1) == 1 {
		<-s.testDone
	}
	return nil
}

func (s *mailServer) Data(reader io.Reader) error {
	text, err := readTextPart(reader)
	if err == nil {
		s.links <- string(linkPattern.Find(text))
	}
	return err
}

func readTextPart(reader io.Reader) ([]byte, error) {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return nil, err
	}
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	if err != nil {
		return nil, err
	}
	textPart, err := multipart.NewReader(message.Body, parameters["boundary"]).NextPart()
	if err != nil {
		return nil, err
	}
	return io.ReadAll(textPart)
}

func TestMailOfKilledReplicaIsDeliveredByTheOther(t *testing.T) {
	const email, password = "member@example.com", "correct horse"
	smtpServer := startMailServer(t)
	d := startDeployment(t, "SMTP_URL=smtp://"+smtpServer.address)
	// Replica 1 is stopped until replica 0 has claimed the mail.
	d.replicas[1].stopWithSignal(syscall.SIGTERM)
	d.replicas[0].SignUpWithEmail(t, email, password).RequireSuccess(t)
	waitUntil(t, "replica 0 is sending the mail", func() bool { return smtpServer.attemptCount.Load() == 1 })
	d.startReplica(t, d.replicas[1])

	d.replicas[0].stopWithSignal(syscall.SIGKILL)

	waitUntil(t, "the mail arrives", func() bool { return len(smtpServer.links) == 1 })
	d.SubmitForm(t, <-smtpServer.links, url.Values{"password": {password}}).RequireSuccess(t)
	session := apitest.DecodeJSON[api.Session](t, d.SignInWithEmail(t, email, password))
	assert.Equal(t, new(email), session.Account.Email)
}
