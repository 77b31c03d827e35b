package mail

import (
	"bytes"
	"cmp"
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strings"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"gopkg.in/gomail.v2"

	"jianlin/server/internal/platform/network"
)

const defaultSenderName = "柬邻"

// SMTPSender delivers each message over its own connection.
type SMTPSender struct {
	// RootCAs verifies the server's certificate. Nil selects the system's roots.
	RootCAs *x509.CertPool

	serverURL *url.URL
	from      *netmail.Address
}

// NewSMTPSender returns a sender for smtpURL: smtps:// for implicit TLS, or smtp:// for STARTTLS, which is
// mandatory except on loopback.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	serverURL, err := url.Parse(smtpURL)
	if err != nil || serverURL.Hostname() == "" || (serverURL.Scheme != "smtp" && serverURL.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an email address, received %q", from)
	}
	return &SMTPSender{serverURL: serverURL, from: fromAddress}, nil
}

// Send returns when the server has accepted or refused message, or when ctx ends.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	var content bytes.Buffer
	if _, err := s.composeMessage(message).WriteTo(&content); err != nil {
		return fmt.Errorf("compose mail: %w", err)
	}

	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.getServerAddress())
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	defer connection.Close()
	// go-smtp overwrites socket deadlines, so only closing the connection interrupts a stalled exchange.
	stopWatching := context.AfterFunc(ctx, func() { _ = connection.Close() })
	defer stopWatching()

	if err := s.submitMessage(connection, message.To, &content); err != nil {
		return fmt.Errorf("submit mail: %w", cmp.Or(ctx.Err(), err))
	}
	return nil
}

func (s *SMTPSender) composeMessage(message Message) *gomail.Message {
	_, domain, _ := strings.Cut(s.from.Address, "@")
	composed := gomail.NewMessage()
	composed.SetAddressHeader("From", s.from.Address, cmp.Or(s.from.Name, defaultSenderName))
	composed.SetHeader("To", message.To)
	composed.SetHeader("Subject", message.Subject)
	composed.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", uuid.New(), domain))
	composed.SetBody("text/plain", message.Text)
	composed.AddAlternative("text/html", message.HTML)
	return composed
}

func (s *SMTPSender) getServerAddress() string {
	defaultPort := "587"
	if s.serverURL.Scheme == "smtps" {
		defaultPort = "465"
	}
	return net.JoinHostPort(s.serverURL.Hostname(), cmp.Or(s.serverURL.Port(), defaultPort))
}

func (s *SMTPSender) submitMessage(connection net.Conn, recipient string, content *bytes.Buffer) error {
	client, err := s.openClient(connection)
	if err != nil {
		return err
	}
	if user := s.serverURL.User; user != nil {
		password, _ := user.Password()
		if err := client.Auth(sasl.NewPlainClient("", user.Username(), password)); err != nil {
			return err
		}
	}
	if err := s.transferMessage(client, recipient, content); err != nil {
		return err
	}
	// The message is accepted; reporting a failed QUIT would cause a duplicate on retry.
	_ = client.Quit()
	return nil
}

func (s *SMTPSender) transferMessage(client *smtp.Client, recipient string, content *bytes.Buffer) error {
	if err := client.Mail(s.from.Address, nil); err != nil {
		return err
	}
	if err := client.Rcpt(recipient, nil); err != nil {
		return markRecipientRefusal(err)
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := content.WriteTo(writer); err != nil {
		return err
	}
	return writer.Close()
}

func (s *SMTPSender) openClient(connection net.Conn) (*smtp.Client, error) {
	tlsConfig := &tls.Config{ServerName: s.serverURL.Hostname(), RootCAs: s.RootCAs, MinVersion: tls.VersionTLS12}
	switch {
	case s.serverURL.Scheme == "smtps":
		return smtp.NewClient(tls.Client(connection, tlsConfig)), nil
	case network.IsLoopback(s.serverURL.Hostname()):
		return smtp.NewClient(connection), nil
	default:
		return smtp.NewClientStartTLS(connection, tlsConfig)
	}
}
