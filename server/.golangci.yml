version: '2'

run:
  build-tags: [reliability]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gochecknoinits
    - nilerr
    - nolintlint
    - unconvert
    - usestdlibvars
  settings:
    nolintlint:
      require-explanation: true
      require-specific: true
    depguard:
      rules:
        production:
          files: ['$all', '!$test', '!${base-path}/dev/**', '!**/internal/apitest/**']
          deny:
            - { pkg: jianlin/server/dev, desc: production code must build with dev/ deleted }
            - { pkg: jianlin/server/internal/apitest, desc: apitest is test code }
        fiber:
          files: ['$all', '!**/internal/app/**', '!**/internal/middleware/**', '!${base-path}/api/**']
          deny:
            - { pkg: github.com/gofiber, desc: 'only app, middleware and api import Fiber' }
        lower-layers:
          files: ['**/internal/platform/**', '**/internal/integrations/**', '!$test']
          deny:
            - { pkg: jianlin/server/internal/modules, desc: platform and integrations sit below the modules }
            - { pkg: jianlin/server/internal/app, desc: only entry points import app }
        modules:
          files: ['**/internal/modules/**', '!$test']
          deny:
            - { pkg: jianlin/server/internal/app, desc: only entry points import app }
            - { pkg: jianlin/server/internal/config, desc: a module receives its settings as arguments }
            - { pkg: jianlin/server/internal/middleware, desc: a module reads the caller from platform/identity }
        post:
          list-mode: lax
          files: ['**/internal/modules/post/**', '!$test']
          allow: [jianlin/server/internal/modules/media]
          deny:
            - { pkg: jianlin/server/internal/modules, desc: 'content modules import post, never the reverse' }
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt]
