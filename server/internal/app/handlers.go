package app

import (
	"jianlin/server/api"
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
)

// The aliases give each embedded Handler its own field name. The three lists in this file are alphabetical.
type (
	accountHandler        = account.Handler
	attractionHandler     = attraction.Handler
	auditHandler          = audit.Handler
	blockHandler          = block.Handler
	catalogHandler        = catalog.Handler
	classifiedHandler     = classified.Handler
	commentHandler        = comment.Handler
	deletionHandler       = deletion.Handler
	favoriteHandler       = favorite.Handler
	guideHandler          = guide.Handler
	housingHandler        = housing.Handler
	listingSyncHandler    = listingsync.Handler
	merchantHandler       = merchant.Handler
	merchantAdminHandler  = merchantadmin.Handler
	merchantImportHandler = merchantimport.Handler
	moderationHandler     = moderation.Handler
	nicknameHandler       = nickname.Handler
	notificationHandler   = notification.Handler
	policyHandler         = policy.Handler
	postHandler           = post.Handler
	reportHandler         = report.Handler
	reviewHandler         = review.Handler
	searchHandler         = search.Handler
	shopHandler           = shop.Handler
	supportHandler        = support.Handler
	uploadHandler         = upload.Handler
	websiteHandler        = website.Handler
)

// handlers implements api.StrictServerInterface with the methods of every module's Handler.
type handlers struct {
	*accountHandler
	*attractionHandler
	*auditHandler
	*blockHandler
	*catalogHandler
	*classifiedHandler
	*commentHandler
	*deletionHandler
	*favoriteHandler
	*guideHandler
	*housingHandler
	*listingSyncHandler
	*merchantHandler
	*merchantAdminHandler
	*merchantImportHandler
	*moderationHandler
	*nicknameHandler
	*notificationHandler
	*policyHandler
	*postHandler
	*reportHandler
	*reviewHandler
	*searchHandler
	*shopHandler
	*supportHandler
	*uploadHandler
	*websiteHandler
}

func newHandlers(services *Services) api.StrictServerInterface {
	return handlers{
		accountHandler:        account.NewHandler(services.Account),
		attractionHandler:     attraction.NewHandler(services.Attraction, services.Review, services.ImageSigner),
		auditHandler:          audit.NewHandler(services.Audit),
		blockHandler:          block.NewHandler(services.Block),
		catalogHandler:        catalog.NewHandler(services.Catalog),
		classifiedHandler:     classified.NewHandler(services.Classified),
		commentHandler:        comment.NewHandler(services.Comment),
		deletionHandler:       deletion.NewHandler(services.Deletion),
		favoriteHandler:       favorite.NewHandler(services.Favorite),
		guideHandler:          guide.NewHandler(services.Guide),
		housingHandler:        housing.NewHandler(services.Housing),
		listingSyncHandler:    listingsync.NewHandler(services.ListingSync),
		merchantHandler:       merchant.NewHandler(services.Merchant),
		merchantAdminHandler:  merchantadmin.NewHandler(services.MerchantAdmin, services.ImageSigner),
		merchantImportHandler: merchantimport.NewHandler(services.MerchantImport),
		moderationHandler:     moderation.NewHandler(services.Moderation, services.ImageSigner),
		nicknameHandler:       nickname.NewHandler(services.Nickname),
		notificationHandler:   notification.NewHandler(services.Notification, services.Post),
		policyHandler:         policy.NewHandler(services.Policy),
		postHandler:           post.NewHandler(services.Post),
		reportHandler:         report.NewHandler(services.Report),
		reviewHandler:         review.NewHandler(services.Review),
		searchHandler:         search.NewHandler(services.Search),
		shopHandler:           shop.NewHandler(services.Shop),
		supportHandler:        support.NewHandler(services.Support),
		uploadHandler:         upload.NewHandler(services.Upload, services.ImageSigner),
		websiteHandler:        website.NewHandler(services.Website),
	}
}
