package mail

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// refusingSession answers MAIL with a refusal that says whether the connection is encrypted.
type refusingSession struct {
	smtp.Session
	isEncrypted bool
}

func (refusingSession) Reset()        {}
func (refusingSession) Logout() error { return nil }

func (s refusingSession) Mail(string, *smtp.MailOptions) error {
	if s.isEncrypted {
		return &smtp.SMTPError{Code: 550, Message: "received MAIL over TLS"}
	}
	return &smtp.SMTPError{Code: 550, Message: "received MAIL in plaintext"}
}

// submitToRemoteHost runs a sender that is configured for example.com over a connection to a local server.
func submitToRemoteHost(t *testing.T, serverTLS *tls.Config, roots *x509.CertPool) error {
	t.Helper()
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := connection.TLSConnectionState()
		return refusingSession{isEncrypted: isEncrypted}, nil
	}))
	server.TLSConfig = serverTLS
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	go func() { _ = server.Serve(listener) }()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", listener.Addr().String())
	require.NoError(t, err)
	defer connection.Close()

	sender, err := NewSMTPSender("smtp://example.com", "no-reply@example.com")
	require.NoError(t, err)
	sender.RootCAs = roots
	return sender.submitMessage(connection, "member@example.com", &bytes.Buffer{})
}

func TestRemoteHostIsUpgradedWithStartTLS(t *testing.T) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())

	assert.ErrorContains(t, submitToRemoteHost(t, certificateSource.TLS, roots), "received MAIL over TLS")
}

func TestRemoteHostWithoutStartTLSIsRefused(t *testing.T) {
	assert.ErrorContains(t, submitToRemoteHost(t, nil, nil), "STARTTLS")
}
