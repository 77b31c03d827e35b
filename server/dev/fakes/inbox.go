package fakes

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"html/template"
	"io"
	"math"
	"net/http"
	"regexp"
	"slices"
	"sync"
	"time"

	"jianlin/server/internal/integrations/mail"
	"jianlin/server/internal/integrations/sms"
	"jianlin/server/internal/modules/account"
)

var (
	//go:embed inbox.html
	inboxHTML     string
	inboxTemplate = template.Must(template.New("inbox").Parse(inboxHTML))
	linkPattern   = regexp.MustCompile(`https?://\S+`)
)

// InboxMessage is an SMS, which has a Code, or a mail, which has a Subject and may have a Link.
type InboxMessage struct {
	To      string    `json:"to"`
	Subject string    `json:"subject,omitempty"`
	Text    string    `json:"text"`
	Code    string    `json:"code,omitempty"`
	Link    string    `json:"link,omitempty"`
	SentAt  time.Time `json:"sentAt"`
}

// Inbox collects what FakeSMSSender and FakeMailSender would have delivered.
type Inbox struct {
	output   io.Writer
	mutex    sync.Mutex
	messages []InboxMessage
}

// NewInbox returns an empty Inbox that prints each message to output.
func NewInbox(output io.Writer) *Inbox {
	return &Inbox{output: output}
}

// ListMessages returns the messages to recipient, or all messages if it is empty, newest first.
func (i *Inbox) ListMessages(recipient string) []InboxMessage {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	messages := []InboxMessage{}
	for _, message := range slices.Backward(i.messages) {
		if recipient == "" || message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}

// ServeHTTP lists the messages as a page, or as JSON with ?format=json. ?to= selects one recipient.
func (i *Inbox) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	messages := i.ListMessages(query.Get("to"))
	if query.Get("format") == "json" {
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(messages)
		return
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	_ = inboxTemplate.Execute(writer, messages)
}

func (i *Inbox) addMessage(message InboxMessage) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	message.SentAt = time.Now()
	i.messages = append(i.messages, message)
	_, err := fmt.Fprintf(i.output, "Message to %s: %s\n", message.To, message.Text)
	return err
}

// FakeSMSSender puts each SMS in Inbox.
type FakeSMSSender struct{ Inbox *Inbox }

// Send implements sms.Sender.
func (f FakeSMSSender) Send(_ context.Context, message sms.Message) error {
	return f.Inbox.addMessage(InboxMessage{To: message.To, Text: message.Text, Code: message.Code})
}

// FakeMailSender puts each mail in Inbox.
type FakeMailSender struct{ Inbox *Inbox }

// Send implements mail.Sender.
func (f FakeMailSender) Send(_ context.Context, message mail.Message) error {
	link := linkPattern.FindString(message.Text)
	return f.Inbox.addMessage(InboxMessage{To: message.To, Subject: message.Subject, Text: message.Text, Link: link})
}

// BuildAccountSettings sends every SMS and mail to inbox. It lifts the limits that all callers on one machine share.
func BuildAccountSettings(inbox *Inbox) account.Settings {
	return account.Settings{
		MailSender:         FakeMailSender{Inbox: inbox},
		SMSSender:          FakeSMSSender{Inbox: inbox},
		SMSRegions:         []string{"KH", "CN", "HK", "MO", "TW", "MY", "SG", "TH", "VN"},
		SMSDailyLimit:      math.MaxInt32,
		AddressHourlyLimit: math.MaxInt32,
	}
}
