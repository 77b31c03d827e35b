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
  /policy: { $ref: 'policies.yaml#/paths/policy' }
  /me/policy-acceptance: { $ref: 'policies.yaml#/paths/acceptance' }
  /admin/policy-versions: { $ref: 'policies.yaml#/paths/versions' }
  /feedback/{id}: { $ref: 'support.yaml#/paths/feedback' }
  /support-channels: { $ref: 'support.yaml#/paths/supportChannels' }
  /admin/feedback: { $ref: 'support.yaml#/paths/feedbackList' }
  /admin/feedback/{id}/status: { $ref: 'support.yaml#/paths/feedbackStatus' }
  /admin/support-channels: { $ref: 'support.yaml#/paths/supportChannelSettings' }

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
