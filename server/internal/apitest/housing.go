package apitest

import (
	"testing"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/integrations/partnerfeed"
)

// BuildFeedListing returns a valid partner row, a one-bedroom rental whose title and external id are title.
func BuildFeedListing(title string, edits ...func(*partnerfeed.Listing)) partnerfeed.Listing {
	listing := partnerfeed.Listing{
		ExternalID: title,
		Title:      title,
		Deal:       "rent",
		Type:       "apartment",
		City:       "phnom-penh",
		Area:       "boeng-keng-kang",
		PriceUSD:   500,
		Bedrooms:   new(1),
		AgentPhone: "012 345 678",
		UpdatedAt:  "2025-06-01T08:00:00Z",
	}
	for _, edit := range edits {
		edit(&listing)
	}
	return listing
}

// BuildListingInput returns a valid personal listing, a one-bedroom rental.
func BuildListingInput(edits ...func(*api.UserListingInput)) api.UserListingInput {
	input := api.UserListingInput{
		Title:       "万景岗精装一房",
		Description: "房东直租，家具家电齐全。",
		Property: api.Property{
			Deal:     api.DealRent,
			Type:     api.PropertyTypeApartment,
			AreaID:   "boeng-keng-kang",
			PriceUsd: new(480),
			Bedrooms: new(1),
		},
		ContactName: "陈女士",
		Phone:       "012 345 678",
		ImageIds:    []uuid.UUID{},
	}
	for _, edit := range edits {
		edit(&input)
	}
	return input
}

// SubmitListing creates a pending personal listing or wanted post.
func (m *Member) SubmitListing(t testing.TB, input api.UserListingInput) api.PostState {
	t.Helper()
	return DecodeJSON[api.PostState](t, m.Put(t, "/me/listings/"+uuid.NewString(), input))
}

// ListListings returns every page of the listings that queryString selects.
func (c *Client) ListListings(t testing.TB, queryString string) []api.ListingSummary {
	t.Helper()
	return ListAllItems[api.ListingSummary](t, c, "/housing/listings?"+queryString)
}

// ListListingTitles returns the titles of ListListings.
func (c *Client) ListListingTitles(t testing.TB, queryString string) []string {
	t.Helper()
	return api.MapItems(c.ListListings(t, queryString), func(listing api.ListingSummary) string { return listing.Title })
}

// FindAgencyListing returns the detail of the agency listing with the title.
func (c *Client) FindAgencyListing(t testing.TB, title string) api.AgencyListing {
	t.Helper()
	for _, listing := range c.ListListings(t, "source=agency") {
		if listing.Title == title {
			return DecodeJSON[api.AgencyListing](t, c.Get(t, "/housing/agency-listings/"+listing.ID.String()))
		}
	}
	t.Fatalf("no agency listing has the title %q", title)
	return api.AgencyListing{}
}

// GetUserListing returns the detail of a personal listing or wanted post.
func (c *Client) GetUserListing(t testing.TB, id uuid.UUID) api.UserListing {
	t.Helper()
	return DecodeJSON[api.UserListing](t, c.Get(t, "/housing/user-listings/"+id.String()))
}
