package app

import (
	"jianlin/server/api"
	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/merchant"
)

// The aliases give each embedded Handler its own field name.
type (
	catalogHandler  = catalog.Handler
	merchantHandler = merchant.Handler
	accountHandler  = account.Handler
)

// handlers implements api.StrictServerInterface with the methods of every module's Handler.
type handlers struct {
	unroutedOperations
	*accountHandler
	*catalogHandler
	*merchantHandler
}

// unroutedOperations is one level deeper than the handlers, so that their methods take precedence.
type unroutedOperations struct{ api.StrictServerInterface }

func newHandlers(services *Services) api.StrictServerInterface {
	var all handlers
	all.accountHandler = account.NewHandler(services.Account)
	all.catalogHandler = catalog.NewHandler(services.Catalog)
	all.merchantHandler = merchant.NewHandler(services.Merchant)
	return all
}
