// Package weblink validates the external links that editors publish.
package weblink

import (
	"net/url"
	"regexp"
	"strings"

	"jianlin/server/internal/platform/apierror"
)

var asciiDomainName = regexp.MustCompile(`^([a-zA-Z0-9-]+\.)+[a-zA-Z]{2,}$`)

// Parse parses the https URL in a request's field. It refuses a URL that a reader could mistake for another site's.
func Parse(field, text string) (*url.URL, error) {
	parsed, err := url.Parse(strings.TrimSpace(text))
	if err != nil || parsed.Scheme != "https" {
		return nil, apierror.InvalidField(field, "https")
	}
	if parsed.User != nil || !asciiDomainName.MatchString(parsed.Host) {
		return nil, apierror.InvalidField(field, "domainName")
	}
	parsed.Host = strings.ToLower(parsed.Host)
	return parsed, nil
}
