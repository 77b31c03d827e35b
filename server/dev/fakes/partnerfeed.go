package fakes

import (
	"context"
	"encoding/json"

	"jianlin/server/internal/integrations/partnerfeed"
)

// PartnerPhotoPath is where the development server serves the photos of FakePartnerFeed.
const PartnerPhotoPath = "/dev/partner-photos/"

// FakePartnerFeed delivers a fixed list of listings as one page.
type FakePartnerFeed struct {
	Listings []partnerfeed.Listing
}

// FetchPage implements partnerfeed.Feed.
func (f *FakePartnerFeed) FetchPage(context.Context, string) (partnerfeed.Page, error) {
	page := partnerfeed.Page{Total: len(f.Listings)}
	for _, listing := range f.Listings {
		encoded, err := json.Marshal(listing)
		if err != nil {
			return partnerfeed.Page{}, err
		}
		page.Items = append(page.Items, encoded)
	}
	return page, nil
}

// ResolvePhotoURL implements partnerfeed.Feed. The URL has no origin, so it also loads on a phone.
func (f *FakePartnerFeed) ResolvePhotoURL(fileName string) (string, error) {
	return PartnerPhotoPath + fileName, nil
}
