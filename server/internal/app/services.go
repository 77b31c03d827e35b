package app

import (
	"gorm.io/gorm"

	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/merchant"
)

// Services are the modules' services, which handlers, jobs, seeding and tests share.
type Services struct {
	Catalog  *catalog.Service
	Merchant *merchant.Service
	Account  *account.Service
}

// NewServices builds each service after those that it uses.
func NewServices(dependencies Dependencies) *Services {
	// GORM fills CreatedAt and UpdatedAt from the injected clock.
	db := dependencies.DB.Session(&gorm.Session{NowFunc: dependencies.Now})

	services := &Services{}
	services.Account = account.NewService(db, dependencies.Now, dependencies.JWTSecret, dependencies.PublicURL, dependencies.Account)
	services.Catalog = catalog.NewService(db)
	services.Merchant = merchant.NewService(db, dependencies.Now)
	return services
}
