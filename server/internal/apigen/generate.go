// Package apigen holds the models and the HTTP server interface generated from openapi.yaml.
package apigen

//go:generate go tool oapi-codegen -config models.yaml ../../openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml ../../openapi.yaml
