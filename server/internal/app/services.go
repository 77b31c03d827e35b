package app

import (
	"gorm.io/gorm"

	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/attraction"
	"jianlin/server/internal/modules/audit"
	"jianlin/server/internal/modules/block"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/classified"
	"jianlin/server/internal/modules/comment"
	"jianlin/server/internal/modules/deletion"
	"jianlin/server/internal/modules/favorite"
	"jianlin/server/internal/modules/guide"
	"jianlin/server/internal/modules/housing"
	"jianlin/server/internal/modules/listingsync"
	"jianlin/server/internal/modules/media"
	"jianlin/server/internal/modules/merchant"
	"jianlin/server/internal/modules/merchantadmin"
	"jianlin/server/internal/modules/merchantimport"
	"jianlin/server/internal/modules/moderation"
	"jianlin/server/internal/modules/nickname"
	"jianlin/server/internal/modules/notification"
	"jianlin/server/internal/modules/policy"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/modules/report"
	"jianlin/server/internal/modules/review"
	"jianlin/server/internal/modules/search"
	"jianlin/server/internal/modules/shop"
	"jianlin/server/internal/modules/support"
	"jianlin/server/internal/modules/upload"
	"jianlin/server/internal/modules/website"
	"jianlin/server/internal/platform/ratelimit"
)

// Services are the modules' services, which handlers, jobs, seeding and tests share.
type Services struct {
	Classified *classified.Service
	Shop       *shop.Service

	ImageStore   *media.Store
	ImageSigner  *media.Signer
	Post         *post.Service
	Upload       *upload.Service
	Nickname     *nickname.Service
	Block        *block.Service
	Report       *report.Service
	Notification *notification.Service
	Audit        *audit.Service
	Moderation   *moderation.Service

	MerchantImport *merchantimport.Service
	MerchantAdmin  *merchantadmin.Service

	Housing     *housing.Service
	ListingSync *listingsync.Service

	Review  *review.Service
	Guide   *guide.Service
	Comment *comment.Service

	Attraction *attraction.Service
	Website    *website.Service

	Catalog  *catalog.Service
	Merchant *merchant.Service
	Search   *search.Service
	Account  *account.Service
	Favorite *favorite.Service
	Deletion *deletion.Service
	Support  *support.Service
	Policy   *policy.Service
}

// NewServices builds each service after those that it uses.
func NewServices(dependencies Dependencies) *Services {
	// GORM fills CreatedAt and UpdatedAt from the injected clock.
	db := dependencies.DB.Session(&gorm.Session{NowFunc: dependencies.Now})

	limiter := ratelimit.NewLimiter(db, dependencies.Now)

	services := &Services{}
	services.ImageStore = media.NewStore(db, dependencies.MediaDirectory, dependencies.Now)
	services.ImageSigner = media.NewSigner(dependencies.JWTSecret, dependencies.Now)
	services.Post = post.NewService(db, services.ImageSigner, limiter, dependencies.Now)
	services.Upload = upload.NewService(db, services.ImageStore, limiter, dependencies.Now)
	services.Nickname = nickname.NewService(db, services.Post)
	services.Block = block.NewService(db)
	services.Report = report.NewService(db, limiter, dependencies.Now)
	services.Notification = notification.NewService(db)
	services.Audit = audit.NewService(db)
	services.Moderation = moderation.NewService(db, dependencies.Now)

	services.Review = review.NewService(db, services.Post)
	services.Guide = guide.NewService(db, services.Post)
	services.Comment = comment.NewService(db, services.Post, services.Guide)

	services.Attraction = attraction.NewService(db)
	services.Website = website.NewService(db)

	services.Account = account.NewService(db, dependencies.Now, dependencies.JWTSecret, dependencies.PublicURL, dependencies.Account)
	services.Catalog = catalog.NewService(db)
	services.Housing = housing.NewService(db, services.Catalog, services.Post)
	services.ListingSync = listingsync.NewService(db, services.Catalog, dependencies.PartnerFeed, dependencies.Now)
	services.Merchant = merchant.NewService(db, services.Review, dependencies.Now)
	services.Classified = classified.NewService(db, services.Post)
	services.Shop = shop.NewService(db, services.Post, services.Catalog)
	services.Search = search.NewService(db, dependencies.Now, services.Merchant,
		services.Guide.SearchContent,
		services.Attraction.SearchContent,
		services.Website.SearchContent,
		services.Housing.SearchContent,
		services.Classified.SearchContent,
	)
	services.Policy = policy.NewService(db)
	services.Support = support.NewService(db, limiter)
	services.Deletion = deletion.NewService(db, services.ImageStore)
	services.Favorite = favorite.NewService(db, services.Merchant, services.Guide, dependencies.Now)
	services.MerchantImport = merchantimport.NewService(db, services.Catalog)
	services.MerchantAdmin = merchantadmin.NewService(db)
	return services
}
