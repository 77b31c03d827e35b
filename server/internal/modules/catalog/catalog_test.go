package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/api"
	"jianlin/server/internal/apitest"
	"jianlin/server/internal/app"
	"jianlin/server/internal/modules/catalog"
)

func getCatalog(t *testing.T, server *apitest.Server) api.Catalog {
	t.Helper()
	return apitest.DecodeJSON[api.Catalog](t, server.Get(t, "/catalog"))
}

func getCategoriesByID(t *testing.T, server *apitest.Server) map[string]api.Category {
	t.Helper()
	categories := map[string]api.Category{}
	for _, category := range getCatalog(t, server).Categories {
		categories[category.ID] = category
	}
	return categories
}

func TestCatalogListsCitiesInDisplayOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	names := api.MapItems(getCatalog(t, server).Cities, func(city api.City) string { return city.Name })

	assert.Equal(t, []string{"金边", "西港", "暹粒", "贡布", "马德望"}, names)
}

func TestSubcategoryNamesItsParent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	categories := getCategoriesByID(t, server)

	assert.Equal(t, new("food"), categories["hot-pot"].ParentID)
}

func TestNeighbourhoodIsAnAliasOfItsDistrict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	area, err := server.Services.Catalog.ResolveArea(t.Context(), "boeng-keng-kang")

	require.NoError(t, err)
	assert.Contains(t, area.Aliases, "BKK1")
}

func TestMigrateKeepsAnEditedCategory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Model(&catalog.Category{ID: "hot-pot"}).Update("name", "火锅串串").Error)

	require.NoError(t, app.Migrate(t.Context(), server.DB))

	assert.Equal(t, "火锅串串", getCategoriesByID(t, server)["hot-pot"].Name)
}

func TestMigrateDoesNotRestoreADeletedCategory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Delete(&catalog.Category{ID: "pets"}).Error)

	require.NoError(t, app.Migrate(t.Context(), server.DB))

	assert.NotContains(t, getCategoriesByID(t, server), "pets")
}
