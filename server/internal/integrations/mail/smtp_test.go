package mail_test

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"mime"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/integrations/mail"
)

const (
	smtpPassword     = "smtp-password"
	unknownRecipient = "unknown@example.com"
	stalledRecipient = "stalled@example.com"
)

// recordingSession is an SMTP server session that reports the header of each accepted message.
type recordingSession struct {
	headers  chan netmail.Header
	testDone <-chan struct{}
}

func (recordingSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }

func (recordingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s recordingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	switch recipient {
	case unknownRecipient:
		return &smtp.SMTPError{Code: 550, Message: "no such user"}
	case stalledRecipient:
		<-s.testDone
	}
	return nil
}

func (s recordingSession) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err == nil {
		s.headers <- message.Header
	}
	return err
}

func openListener(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func serveSMTP(t *testing.T, listener net.Listener) <-chan netmail.Header {
	t.Helper()
	session := recordingSession{headers: make(chan netmail.Header, 1), testDone: t.Context().Done()}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }()
	return session.headers
}

func createSender(t *testing.T, urlPrefix string, listener net.Listener) *mail.SMTPSender {
	t.Helper()
	sender, err := mail.NewSMTPSender(urlPrefix+listener.Addr().String(), "no-reply@jianlin.example")
	require.NoError(t, err)
	return sender
}

// startTLSServer returns a TLS listener and the roots that verify its self-signed certificate.
func startTLSServer(t *testing.T) (net.Listener, *x509.CertPool) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	listener := tls.NewListener(openListener(t), certificateSource.TLS)
	serveSMTP(t, listener)
	return listener, roots
}

func buildMessage(recipient string) mail.Message {
	return mail.Message{To: recipient, Subject: "验证你的邮箱", Text: "你好", HTML: "<p>你好</p>"}
}

func getReplyCode(t *testing.T, err error) int {
	t.Helper()
	refusal, ok := errors.AsType[*smtp.SMTPError](err)
	require.True(t, ok, "expected an SMTP refusal, received %v", err)
	return refusal.Code
}

func TestSendDeliversEncodedHeaders(t *testing.T) {
	listener := openListener(t)
	headers := serveSMTP(t, listener)

	require.NoError(t, createSender(t, "smtp://", listener).Send(t.Context(), buildMessage("member@example.com")))

	header := <-headers
	from, err := header.AddressList("From")
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(header.Get("Subject"))
	require.NoError(t, err)
	assert.Equal(t, []*netmail.Address{{Name: "柬邻", Address: "no-reply@jianlin.example"}}, from)
	assert.Equal(t, "验证你的邮箱", subject)
	assert.Regexp(t, `^<.+@jianlin\.example>$`, header.Get("Message-ID"))
}

func TestSendAuthenticatesOverImplicitTLS(t *testing.T) {
	listener, roots := startTLSServer(t)
	sender := createSender(t, "smtps://jianlin:"+smtpPassword+"@", listener)
	sender.RootCAs = roots

	assert.NoError(t, sender.Send(t.Context(), buildMessage("member@example.com")))
}

func TestSendRefusesUntrustedCertificate(t *testing.T) {
	listener, _ := startTLSServer(t)

	err := createSender(t, "smtps://", listener).Send(t.Context(), buildMessage("member@example.com"))

	assert.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}

func TestSendReportsWrongPassword(t *testing.T) {
	listener := openListener(t)
	serveSMTP(t, listener)

	err := createSender(t, "smtp://jianlin:wrong@", listener).Send(t.Context(), buildMessage("member@example.com"))

	assert.Equal(t, 535, getReplyCode(t, err))
}

func TestSendReportsRefusedRecipient(t *testing.T) {
	listener := openListener(t)
	serveSMTP(t, listener)

	err := createSender(t, "smtp://", listener).Send(t.Context(), buildMessage(unknownRecipient))

	assert.Equal(t, 550, getReplyCode(t, err))
}

func TestSendToServerWithoutGreetingEndsAtDeadline(t *testing.T) {
	sender := createSender(t, "smtp://", openListener(t))
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, sender.Send(ctx, buildMessage("member@example.com")), context.DeadlineExceeded)
}

func TestSendToServerStalledMidSessionEndsAtDeadline(t *testing.T) {
	listener := openListener(t)
	serveSMTP(t, listener)
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()

	err := createSender(t, "smtp://", listener).Send(ctx, buildMessage(stalledRecipient))

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestNewSMTPSenderNamesInvalidVariable(t *testing.T) {
	testCases := []struct{ smtpURL, from, expected string }{
		{"https://mail.example.com", "a@example.com", "SMTP_URL"},
		{"mail.example.com:587", "a@example.com", "SMTP_URL"},
		{"smtp://mail.example.com", "柬邻", "MAIL_FROM"},
	}
	for _, testCase := range testCases {
		_, err := mail.NewSMTPSender(testCase.smtpURL, testCase.from)

		assert.ErrorContains(t, err, testCase.expected)
	}
}

func TestUnknownRecipientIsAPermanentFailure(t *testing.T) {
	listener := openListener(t)
	serveSMTP(t, listener)

	err := createSender(t, "smtp://", listener).Send(t.Context(), buildMessage(unknownRecipient))

	assert.ErrorIs(t, err, mail.ErrRecipientRefused)
}

func TestWrongPasswordIsNotAPermanentFailure(t *testing.T) {
	listener := openListener(t)
	serveSMTP(t, listener)

	err := createSender(t, "smtp://user:wrong@", listener).Send(t.Context(), buildMessage("member@example.com"))

	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRecipientRefused)
}
