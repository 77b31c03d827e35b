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
	// Accounts
	Policy  *policy.Service
	Account *account.Service
	Support *support.Service

	// Images
	ImageStore  *media.Store
	ImageSigner *media.Signer
	Upload      *upload.Service

	// Moderation
	Post         *post.Service
	Nickname     *nickname.Service
	Block        *block.Service
	Report       *report.Service
	Notification *notification.Service
	Audit        *audit.Service
	Moderation   *moderation.Service

	// Content
	Catalog        *catalog.Service
	Review         *review.Service
	Merchant       *merchant.Service
	MerchantAdmin  *merchantadmin.Service
	MerchantImport *merchantimport.Service
	Shop           *shop.Service
	Guide          *guide.Service
	Comment        *comment.Service
	Attraction     *attraction.Service
	Website        *website.Service
	Housing        *housing.Service
	ListingSync    *listingsync.Service
	Classified     *classified.Service

	// Modules above the content
	Search   *search.Service
	Favorite *favorite.Service
	Deletion *deletion.Service
}

// NewServices builds the services in the order of their fields, each after those that it uses.
func NewServices(dependencies Dependencies) *Services {
	now := dependencies.Now
	// GORM fills CreatedAt and UpdatedAt from the injected clock.
	db := dependencies.DB.Session(&gorm.Session{NowFunc: now})
	limiter := ratelimit.NewLimiter(db, now)
	services := &Services{}

	services.Policy = policy.NewService(db)
	services.Account = account.NewService(db, limiter, now, dependencies.JWTSecret, dependencies.PublicURL, dependencies.Account)
	services.Support = support.NewService(db, limiter)

	services.ImageStore = media.NewStore(db, dependencies.MediaDirectory, now)
	services.ImageSigner = media.NewSigner(dependencies.JWTSecret, now)
	services.Upload = upload.NewService(db, services.ImageStore, limiter, now)

	services.Post = post.NewService(db, services.ImageSigner, limiter, now)
	services.Nickname = nickname.NewService(db, services.Post)
	services.Block = block.NewService(db)
	services.Report = report.NewService(db, limiter, now)
	services.Notification = notification.NewService(db)
	services.Audit = audit.NewService(db)
	services.Moderation = moderation.NewService(db, now)

	services.Catalog = catalog.NewService(db)
	services.Review = review.NewService(db, services.Post)
	services.Merchant = merchant.NewService(db, services.Review, now)
	services.MerchantAdmin = merchantadmin.NewService(db)
	services.MerchantImport = merchantimport.NewService(db, services.Catalog)
	services.Shop = shop.NewService(db, services.Post, services.Catalog, services.ImageSigner)
	services.Guide = guide.NewService(db, services.Post)
	services.Comment = comment.NewService(db, services.Post, services.Guide)
	services.Attraction = attraction.NewService(db)
	services.Website = website.NewService(db)
	services.Housing = housing.NewService(db, services.Catalog, services.Post)
	services.ListingSync = listingsync.NewService(db, services.Catalog, dependencies.PartnerFeed, now)
	services.Classified = classified.NewService(db, services.Post)

	services.Search = search.NewService(db, now, services.Merchant,
		search.ContentSource{Tables: []string{"guides"}, Search: services.Guide.SearchContent},
		search.ContentSource{Tables: []string{"attractions"}, Search: services.Attraction.SearchContent},
		search.ContentSource{Tables: []string{"websites"}, Search: services.Website.SearchContent},
		search.ContentSource{Tables: []string{"agency_listings", "user_listings"}, Search: services.Housing.SearchContent},
		search.ContentSource{Tables: []string{"classifieds"}, Search: services.Classified.SearchContent},
	)
	services.Favorite = favorite.NewService(db, services.Merchant, services.Guide, now)
	services.Deletion = deletion.NewService(db, services.ImageStore, dependencies.Logger)
	return services
}
