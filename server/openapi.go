// Package server embeds the description of the HTTP API and the catalogue file.
package server

import (
	_ "embed" // For go:embed.
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var openAPIYAML []byte

// GetOpenAPI returns the parsed openapi.yaml. Callers share the value and must not modify it.
var GetOpenAPI = sync.OnceValue(func() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(openAPIYAML)
	if err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	return document
})
