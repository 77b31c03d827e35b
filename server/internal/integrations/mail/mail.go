// Package mail delivers email by SMTP.
package mail

import "context"

// Message is one email to one recipient, with a plain-text and an HTML body.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender accepts a message for delivery.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
