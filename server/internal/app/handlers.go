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

// The aliases give each embedded Handler its own field name.
type (
	auditHandler        = audit.Handler
	blockHandler        = block.Handler
	moderationHandler   = moderation.Handler
	nicknameHandler     = nickname.Handler
	notificationHandler = notification.Handler
	postHandler         = post.Handler
	reportHandler       = report.Handler
	uploadHandler       = upload.Handler

	classifiedHandler = classified.Handler
	shopHandler       = shop.Handler

	merchantImportHandler = merchantimport.Handler
	merchantAdminHandler  = merchantadmin.Handler

	housingHandler     = housing.Handler
	listingSyncHandler = listingsync.Handler

	reviewHandler  = review.Handler
	guideHandler   = guide.Handler
	commentHandler = comment.Handler

	attractionHandler = attraction.Handler
	websiteHandler    = website.Handler

	catalogHandler  = catalog.Handler
	merchantHandler = merchant.Handler
	searchHandler   = search.Handler
	accountHandler  = account.Handler
	favoriteHandler = favorite.Handler
	deletionHandler = deletion.Handler
	supportHandler  = support.Handler
	policyHandler   = policy.Handler
)

// handlers implements api.StrictServerInterface with the methods of every module's Handler.
type handlers struct {
	*accountHandler
	*favoriteHandler
	*deletionHandler
	*supportHandler
	*policyHandler
	*auditHandler
	*blockHandler
	*housingHandler
	*listingSyncHandler
	*moderationHandler
	*merchantImportHandler
	*merchantAdminHandler
	*nicknameHandler
	*notificationHandler
	*postHandler
	*reportHandler
	*uploadHandler
	*classifiedHandler
	*shopHandler
	*reviewHandler
	*guideHandler
	*commentHandler
	*attractionHandler
	*websiteHandler
	*catalogHandler
	*merchantHandler
	*searchHandler
}

func newHandlers(services *Services) api.StrictServerInterface {
	var all handlers
	all.postHandler = post.NewHandler(services.Post)
	all.uploadHandler = upload.NewHandler(services.Upload, services.ImageSigner)
	all.nicknameHandler = nickname.NewHandler(services.Nickname)
	all.merchantImportHandler = merchantimport.NewHandler(services.MerchantImport)
	all.merchantAdminHandler = merchantadmin.NewHandler(services.MerchantAdmin)
	all.blockHandler = block.NewHandler(services.Block)
	all.reportHandler = report.NewHandler(services.Report)
	all.notificationHandler = notification.NewHandler(services.Notification, services.Post)
	all.moderationHandler = moderation.NewHandler(services.Moderation, services.ImageSigner)
	all.auditHandler = audit.NewHandler(services.Audit)

	all.classifiedHandler = classified.NewHandler(services.Classified)
	all.shopHandler = shop.NewHandler(services.Shop)

	all.housingHandler = housing.NewHandler(services.Housing)
	all.listingSyncHandler = listingsync.NewHandler(services.ListingSync)

	all.reviewHandler = review.NewHandler(services.Review)
	all.guideHandler = guide.NewHandler(services.Guide)
	all.commentHandler = comment.NewHandler(services.Comment)

	all.attractionHandler = attraction.NewHandler(services.Attraction, services.Review)
	all.websiteHandler = website.NewHandler(services.Website)

	all.accountHandler = account.NewHandler(services.Account)
	all.favoriteHandler = favorite.NewHandler(services.Favorite)
	all.deletionHandler = deletion.NewHandler(services.Deletion)
	all.supportHandler = support.NewHandler(services.Support)
	all.policyHandler = policy.NewHandler(services.Policy)
	all.catalogHandler = catalog.NewHandler(services.Catalog)
	all.merchantHandler = merchant.NewHandler(services.Merchant)
	all.searchHandler = search.NewHandler(services.Search)
	return all
}
