// Package api holds the OpenAPI description and the Go code that `npm run generate:api` derives from it.
package api

import _ "embed"

// BasePath is the prefix of every path in the OpenAPI description.
const BasePath = "/api/v1"

// Document is the bundled OpenAPI description in JSON.
//
//go:embed openapi.gen.json
var Document []byte
