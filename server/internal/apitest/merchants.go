package apitest

import (
	"cmp"
	"fmt"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jianlin/server/api"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/platform/geo"
)

// CreateMerchant stores one merchant as CreateMerchants does, and returns it with its id.
func (s *Server) CreateMerchant(t testing.TB, fields merchant.Merchant) *merchant.Merchant {
	t.Helper()
	return s.CreateMerchants(t, fields)[0]
}

// BuildMerchant fills in the unset fields of a hot pot restaurant in Phnom Penh that joins now.
func (s *Server) BuildMerchant(fields merchant.Merchant) *merchant.Merchant {
	fields.Name = cmp.Or(fields.Name, "测试商家")
	fields.CategoryID = cmp.Or(fields.CategoryID, "hot-pot")
	fields.AreaID = cmp.Or(fields.AreaID, "daun-penh")
	fields.JoinedAt = cmp.Or(fields.JoinedAt, s.Clock.Now())
	return &fields
}

// CreateMerchants stores merchants with the defaults of BuildMerchant.
func (s *Server) CreateMerchants(t testing.TB, fields ...merchant.Merchant) []*merchant.Merchant {
	t.Helper()
	merchants := api.MapItems(fields, s.BuildMerchant)
	require.NoError(t, s.DB.Transaction(func(tx *gorm.DB) error { return merchant.Save(t.Context(), tx, merchants...) }))
	return merchants
}

// WithLocation returns a copy of the client whose user is at origin.
func (c *Client) WithLocation(origin geo.Point) *Client {
	return c.WithHeader("X-User-Location", fmt.Sprintf("%.4f,%.4f", origin.Lat, origin.Lng))
}

// GetMerchant returns the detail of an active merchant.
func (c *Client) GetMerchant(t testing.TB, id uuid.UUID) api.Merchant {
	t.Helper()
	return DecodeJSON[api.Merchant](t, c.Get(t, "/merchants/"+id.String()))
}

// SearchMerchants returns the first page of the merchants that match query.
func (c *Client) SearchMerchants(t testing.TB, query string) api.MerchantPage {
	t.Helper()
	return DecodeJSON[api.MerchantPage](t, c.Get(t, "/merchants?query="+url.QueryEscape(query)))
}
