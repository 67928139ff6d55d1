package tastingform

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"tercio/server"
)

// The form takes its limits and enums from openapi.yaml, which the archive also validates against.

func getSchema(schemaName string) *openapi3.Schema {
	return server.GetOpenAPI().Components.Schemas[schemaName].Value
}

// getFieldSchema accepts a property of Tasting, such as "name", or of a phase, such as "first.notes".
func getFieldSchema(fieldName string) *openapi3.Schema {
	if _, property, isPhaseField := strings.Cut(fieldName, "."); isPhaseField {
		return getSchema("PhaseNote").Properties[property].Value
	}
	return getSchema("Tasting").Properties[fieldName].Value
}

func getRange(schema *openapi3.Schema) (minimum, maximum int) {
	return int(*schema.Min), int(*schema.Max)
}

func matchesFieldSchema(fieldName string, value any) bool {
	return getFieldSchema(fieldName).VisitJSON(value) == nil
}
