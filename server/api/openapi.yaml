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

  # Accounts

  # Favorites, policies and support

  # Posts and images

  # Reports, blocks and notifications

  # Moderation

  # Reviews

  # Guides

  # Housing

  # Classifieds

  # Shops

  # Travel and websites

  # Directory administration

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
