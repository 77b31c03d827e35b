package partnerfeed

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"golang.org/x/text/encoding/unicode"
)

const (
	pageTimeout  = 30 * time.Second
	maxPageBytes = 32 << 20
)

// Client reads the feed from the partner's server.
type Client struct {
	feedURL    *url.URL
	token      string
	httpClient *http.Client
}

// NewClient returns a Client for feedURL. A non-empty token is sent as a bearer token.
func NewClient(feedURL, token string) (*Client, error) {
	parsedURL, err := url.Parse(feedURL)
	if err != nil {
		return nil, errors.New("feedURL must be a URL")
	}
	httpClient := &http.Client{
		Timeout: pageTimeout,
		// A redirect would let the partner choose which host this server calls.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &Client{feedURL: parsedURL, token: token, httpClient: httpClient}, nil
}

// FetchPage implements Feed.
func (c *Client) FetchPage(ctx context.Context, cursor string) (Page, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.buildPageURL(cursor), nil)
	if err != nil {
		return Page{}, fmt.Errorf("build the request: %w", err)
	}
	request.Header.Set("Accept", "application/json")
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}

	response, err := c.httpClient.Do(request)
	if err != nil {
		// The outer *url.Error quotes the URL, whose query may hold a key.
		return Page{}, errors.Unwrap(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return Page{}, fmt.Errorf("status must be 200, received %d", response.StatusCode)
	}

	var page Page
	body := unicode.UTF8BOM.NewDecoder().Reader(http.MaxBytesReader(nil, response.Body, maxPageBytes))
	if err := json.NewDecoder(body).Decode(&page); err != nil {
		return Page{}, fmt.Errorf("decode the body: %w", err)
	}
	return page, nil
}

// ResolvePhotoURL implements Feed. A relative reference is resolved against the feed's URL.
func (c *Client) ResolvePhotoURL(reference string) (string, error) {
	// The feed's query and user information may hold a key, which an empty reference would inherit.
	baseURL := url.URL{Scheme: c.feedURL.Scheme, Host: c.feedURL.Host, Path: c.feedURL.Path}
	photoURL, err := baseURL.Parse(reference)
	if err != nil || reference == "" || photoURL.Scheme != "https" {
		return "", errors.New("must be an https URL")
	}
	return photoURL.String(), nil
}

func (c *Client) buildPageURL(cursor string) string {
	pageURL := *c.feedURL
	if cursor != "" {
		query := pageURL.Query()
		query.Set("cursor", cursor)
		pageURL.RawQuery = query.Encode()
	}
	return pageURL.String()
}
