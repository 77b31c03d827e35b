openapi: 3.0.3
info:
  title: Jianlin API
  version: 1.0.0
  description: >-
    The API of 柬邻 (Jianlin). Paths under /me need a member's session token and paths under /admin a staff member's.
    Every other path is public and takes the token when there is one.
servers:
  - url: /api/v1
security:
  - {}
  - sessionToken: []
paths:
  # Catalog
  /catalog: { $ref: 'catalog.yaml#/paths/catalog' }

  # Merchants
  /merchants: { $ref: 'merchants.yaml#/paths/merchants' }
  /merchants/counts: { $ref: 'merchants.yaml#/paths/merchantCounts' }
  /merchants/markers: { $ref: 'merchants.yaml#/paths/merchantMarkers' }
  /merchants/{id}: { $ref: 'merchants.yaml#/paths/merchant' }

  # Search
  /search/trending: { $ref: 'search.yaml#/paths/trendingTerms' }
  /search/suggestions: { $ref: 'search.yaml#/paths/suggestions' }
  /search/products: { $ref: 'search.yaml#/paths/products' }
  /search/content: { $ref: 'search.yaml#/paths/content' }
  /admin/pinned-search-terms: { $ref: 'search.yaml#/paths/pinnedTerms' }

  # Accounts
  /auth/options: { $ref: 'auth.yaml#/paths/options' }
  /auth/sms-codes: { $ref: 'auth.yaml#/paths/smsCodes' }
  /auth/phone-sessions: { $ref: 'auth.yaml#/paths/phoneSessions' }
  /auth/email-sessions: { $ref: 'auth.yaml#/paths/emailSessions' }
  /auth/sign-ups: { $ref: 'auth.yaml#/paths/signUps' }
  /auth/password-resets: { $ref: 'auth.yaml#/paths/passwordResets' }
  /me/account: { $ref: 'accounts.yaml#/paths/account' }
  /me/session: { $ref: 'accounts.yaml#/paths/session' }
  /me/reauthentication: { $ref: 'accounts.yaml#/paths/reauthentication' }
  /me/phone: { $ref: 'accounts.yaml#/paths/phone' }
  /me/email-bindings: { $ref: 'accounts.yaml#/paths/emailBindings' }
  /me/password: { $ref: 'accounts.yaml#/paths/password' }
  /me/devices: { $ref: 'accounts.yaml#/paths/devices' }
  /me/devices/{id}: { $ref: 'accounts.yaml#/paths/device' }
  /me/deletion: { $ref: 'accounts.yaml#/paths/deletion' }

  # Favorites, policies and support
  /me/favorites: { $ref: 'favorites.yaml#/paths/favorites' }
  /me/favorites/{targetType}/{id}: { $ref: 'favorites.yaml#/paths/favorite' }
  /policy: { $ref: 'policies.yaml#/paths/policy' }
  /me/policy-acceptance: { $ref: 'policies.yaml#/paths/acceptance' }
  /admin/policy-versions: { $ref: 'policies.yaml#/paths/versions' }
  /feedback/{id}: { $ref: 'support.yaml#/paths/feedback' }
  /support-channels: { $ref: 'support.yaml#/paths/supportChannels' }
  /admin/feedback: { $ref: 'support.yaml#/paths/feedbackList' }
  /admin/feedback/{id}/status: { $ref: 'support.yaml#/paths/feedbackStatus' }
  /admin/support-channels: { $ref: 'support.yaml#/paths/supportChannelSettings' }

  # Posts and images
  /images/{id}/{variant}: { $ref: 'posts.yaml#/paths/imageFile' }
  /me/images: { $ref: 'posts.yaml#/paths/myImages' }
  /me/posts: { $ref: 'posts.yaml#/paths/myPosts' }
  /me/posts/{id}: { $ref: 'posts.yaml#/paths/myPost' }
  /me/nickname-change: { $ref: 'posts.yaml#/paths/myNicknameChange' }

  # Reports, blocks and notifications
  /reports: { $ref: 'reports.yaml#/paths/reports' }
  /me/blocks: { $ref: 'reports.yaml#/paths/myBlocks' }
  /me/blocks/{id}: { $ref: 'reports.yaml#/paths/myBlock' }
  /me/notifications: { $ref: 'notifications.yaml#/paths/myNotifications' }
  /me/notifications/unread-count: { $ref: 'notifications.yaml#/paths/myUnreadCount' }
  /me/notifications/read: { $ref: 'notifications.yaml#/paths/myReadNotifications' }

  # Moderation
  /admin/moderation/summary: { $ref: 'moderation.yaml#/paths/summary' }
  /admin/moderation/queue: { $ref: 'moderation.yaml#/paths/queue' }
  /admin/posts/{id}: { $ref: 'moderation.yaml#/paths/post' }
  /admin/posts/{id}/approve: { $ref: 'moderation.yaml#/paths/approval' }
  /admin/posts/{id}/reject: { $ref: 'moderation.yaml#/paths/rejection' }
  /admin/posts/{id}/remove: { $ref: 'moderation.yaml#/paths/removal' }
  /admin/reports: { $ref: 'moderation.yaml#/paths/reports' }
  /admin/reports/{id}/resolve: { $ref: 'moderation.yaml#/paths/reportResolution' }
  /admin/users: { $ref: 'moderation.yaml#/paths/users' }
  /admin/users/{id}/posts: { $ref: 'moderation.yaml#/paths/userPosts' }
  /admin/users/{id}/suspension: { $ref: 'moderation.yaml#/paths/userSuspension' }
  /admin/audit-entries: { $ref: 'moderation.yaml#/paths/auditEntries' }

  # Reviews
  /reviews: { $ref: 'reviews.yaml#/paths/reviews' }
  /reviews/summary: { $ref: 'reviews.yaml#/paths/reviewSummary' }
  /me/reviews/{id}: { $ref: 'reviews.yaml#/paths/myReview' }

  # Guides
  /guides: { $ref: 'guides.yaml#/paths/guides' }
  /guides/{id}: { $ref: 'guides.yaml#/paths/guide' }
  /guides/{id}/comments: { $ref: 'comments.yaml#/paths/guideComments' }
  /me/guides/{id}: { $ref: 'guides.yaml#/paths/myGuide' }
  /me/comments/{id}: { $ref: 'comments.yaml#/paths/myComment' }
  /me/useful-votes/{id}: { $ref: 'guides.yaml#/paths/myUsefulVote' }
  /admin/guides: { $ref: 'guides.yaml#/paths/editorialGuides' }
  /admin/guides/{id}: { $ref: 'guides.yaml#/paths/editorialGuide' }

  # Housing
  /housing/listings: { $ref: 'housing.yaml#/paths/listings' }
  /housing/listings/counts: { $ref: 'housing.yaml#/paths/listingCounts' }
  /housing/listings/markers: { $ref: 'housing.yaml#/paths/listingMarkers' }
  /housing/agency-listings/{id}: { $ref: 'housing.yaml#/paths/agencyListing' }
  /housing/user-listings/{id}: { $ref: 'housing.yaml#/paths/userListing' }
  /me/listings/{id}: { $ref: 'housing.yaml#/paths/ownListing' }
  /admin/housing/sync-runs: { $ref: 'housing.yaml#/paths/syncRuns' }
  /admin/housing/hidden-listings: { $ref: 'housing.yaml#/paths/hiddenListings' }
  /admin/housing/hidden-listings/{id}: { $ref: 'housing.yaml#/paths/hiddenListing' }

  # Classifieds
  /classifieds: { $ref: 'classifieds.yaml#/paths/classifieds' }
  /classifieds/{id}: { $ref: 'classifieds.yaml#/paths/classified' }
  /me/classifieds/{id}: { $ref: 'classifieds.yaml#/paths/myClassified' }
  /me/shops: { $ref: 'shops.yaml#/paths/myShops' }
  /me/shops/{id}/claim: { $ref: 'shops.yaml#/paths/shopClaim' }
  /me/shops/{id}/edit: { $ref: 'shops.yaml#/paths/shopEdit' }
  /me/shop-onboardings/{id}: { $ref: 'shops.yaml#/paths/shopOnboarding' }
  /me/shop-applications: { $ref: 'shops.yaml#/paths/shopApplications' }
  /me/similar-shops: { $ref: 'shops.yaml#/paths/similarShops' }

  # Shops

  # Travel and websites
  /attractions: { $ref: 'travel.yaml#/paths/attractions' }
  /attractions/markers: { $ref: 'travel.yaml#/paths/attractionMarkers' }
  /attractions/{id}: { $ref: 'travel.yaml#/paths/attraction' }
  /admin/attractions: { $ref: 'travel.yaml#/paths/adminAttractions' }
  /admin/attractions/{id}: { $ref: 'travel.yaml#/paths/adminAttraction' }
  /websites: { $ref: 'websites.yaml#/paths/websites' }
  /admin/websites/{id}: { $ref: 'websites.yaml#/paths/adminWebsite' }

  # Directory administration
  /admin/merchants: { $ref: 'merchant-admin.yaml#/paths/merchants' }
  /admin/merchants/{id}: { $ref: 'merchant-admin.yaml#/paths/merchant' }
  /admin/merchants/{id}/visibility: { $ref: 'merchant-admin.yaml#/paths/visibility' }
  /admin/merchants/{id}/recommendation: { $ref: 'merchant-admin.yaml#/paths/recommendation' }
  /admin/merchants/{id}/owner: { $ref: 'merchant-admin.yaml#/paths/owner' }
  /admin/merchant-imports: { $ref: 'merchant-import.yaml#/paths/imports' }
  /admin/merchant-imports/template: { $ref: 'merchant-import.yaml#/paths/template' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
