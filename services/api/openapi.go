// Package api embeds the HTTP contract and generates Go code from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config internal/contract/codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config internal/httpapi/codegen.yaml openapi.yaml

// OpenAPI is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPI []byte
