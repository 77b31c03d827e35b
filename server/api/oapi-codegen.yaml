package: api
output: api/server.gen.go
generate:
  models: true
  fiber-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  sort-handler-registrations: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
