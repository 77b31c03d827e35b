package merchant_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/modules/merchant"
)

func getProductNames(detail api.Merchant) []string {
	return api.MapItems(detail.Products, func(product api.Product) string { return product.Name })
}

func TestDetailOmitsUnknownFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := server.CreateMerchant(t, merchant.Merchant{Name: "Lotus"}).ID.String()

	response := server.Get(t, "/merchants/"+id)

	assert.JSONEq(t, `{"id":"`+id+`","name":"Lotus","categoryId":"hot-pot","areaId":"daun-penh","recommended":false,
		"phones":[],"ambienceImages":[],"menuImages":[],"products":[],"ownership":"unclaimed"}`, string(response.Body))
}

func TestDetailListsProductsInTheirSavedOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.CreateMerchant(t, merchant.Merchant{Products: []merchant.Product{{Name: "鸭肠"}, {Name: "毛肚"}, {Name: "虾滑"}}})

	assert.Equal(t, []string{"鸭肠", "毛肚", "虾滑"}, getProductNames(server.GetMerchant(t, created.ID)))
}

func TestHiddenMerchantIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	hidden := server.CreateMerchant(t, merchant.Merchant{Status: merchant.StatusHidden})

	assert.Equal(t, http.StatusNotFound, server.Get(t, "/merchants/"+hidden.ID.String()).StatusCode)
}

func TestOwnershipDependsOnTheViewer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignInMember(t)
	owned := server.CreateMerchant(t, merchant.Merchant{OwnerID: &owner.ID})

	assert.Equal(t, api.OwnershipViewer, owner.GetMerchant(t, owned.ID).Ownership)
	assert.Equal(t, api.OwnershipOther, server.GetMerchant(t, owned.ID).Ownership)
}

func TestRenamedMerchantIsFoundOnlyByItsNewName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	edited, err := merchant.LoadForUpdate(server.DB, server.CreateMerchant(t, merchant.Merchant{Name: "Lotus"}).ID)
	require.NoError(t, err)

	edited.Name = "Bayon"
	require.NoError(t, merchant.Save(t.Context(), server.DB, edited))

	assert.Len(t, server.SearchMerchants(t, "bayon").Items, 1)
	assert.Empty(t, server.SearchMerchants(t, "lotus").Items)
}

func TestSavingWithoutLoadedProductsKeepsThem(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.CreateMerchant(t, merchant.Merchant{Products: []merchant.Product{{Name: "毛肚"}}})

	created.Products = nil
	require.NoError(t, merchant.Save(t.Context(), server.DB, created))

	assert.Equal(t, []string{"毛肚"}, getProductNames(server.GetMerchant(t, created.ID)))
	assert.Len(t, server.SearchMerchants(t, "毛肚").Items, 1)
}

func TestSaveRefusesAnUnknownArea(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	err := merchant.Save(t.Context(), server.DB, server.BuildMerchant(merchant.Merchant{AreaID: "unknown"}))

	assert.ErrorContains(t, err, "areaId")
}
