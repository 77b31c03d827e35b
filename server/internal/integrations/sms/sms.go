// Package sms delivers text messages through an HTTP gateway.
package sms

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
)

// Message is the JSON body that the gateway receives.
type Message struct {
	// To is an E.164 number.
	To   string `json:"to"`
	Text string `json:"text"`
	// Code repeats the code in Text, for carriers that only accept registered templates.
	Code string `json:"code"`
}

// Sender delivers a message, or returns an error if it was not accepted before ctx ended.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Gateway posts each message to one URL.
type Gateway struct {
	url    string
	token  string
	client *http.Client
}

// NewGateway returns a Gateway for gatewayURL. A non-empty token is sent as a bearer token.
func NewGateway(gatewayURL, token string) *Gateway {
	// Following a redirect would repeat the POST as a GET and report an unsent message as accepted.
	client := &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	return &Gateway{url: gatewayURL, token: token, client: client}
}

// Send posts message once. It does not retry, because a repeated request could be billed and delivered twice.
func (g *Gateway) Send(ctx context.Context, message Message) error {
	body, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode SMS: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.url, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build SMS gateway request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if g.token != "" {
		request.Header.Set("Authorization", "Bearer "+g.token)
	}

	response, err := g.client.Do(request)
	if err != nil {
		// The outer *url.Error quotes the URL, whose query may hold a key.
		return fmt.Errorf("post to SMS gateway: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("SMS gateway responded with status %d", response.StatusCode)
	}
	return nil
}
