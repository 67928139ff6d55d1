// Package server embeds the description of the HTTP API and the catalogue file.
package server

import _ "embed" // For go:embed.

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
