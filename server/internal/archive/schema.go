package archive

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"

	"tercio/server"
)

// Admits a record of maximal length with every character escaped. Decoded into maps, JSON can take
// 50 times its size.
const maxRecordBytes = 512 << 10

// FieldError names the invalid field of a record.
type FieldError struct {
	// Field is a path of JSON names and indexes, such as "name" or "phases.2.notes".
	Field  string
	Reason string
}

func (e *FieldError) Error() string {
	return e.Field + ": " + e.Reason
}

var validationOptions = []openapi3.SchemaValidationOption{
	// Together, these two options give absent fields their default from openapi.yaml.
	openapi3.VisitAsRequest(),
	openapi3.DefaultsSet(func() {}),
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateTimestamp)),
}

// decodeWithSchema validates body against a schema of openapi.yaml and stores it in destination.
func decodeWithSchema(body []byte, schemaName string, destination any) error {
	if len(body) > maxRecordBytes {
		return fmt.Errorf("record has %d bytes, expected at most %d", len(body), maxRecordBytes)
	}
	decoder := json.NewDecoder(bytes.NewReader(body))
	// BindJSONValue cannot bind a float64 of a million or more to an int.
	decoder.UseNumber()
	var fields map[string]any
	if err := decoder.Decode(&fields); err != nil || fields == nil {
		return errors.New("record is not a JSON object")
	}
	err := server.GetOpenAPI().Components.Schemas[schemaName].Value.VisitJSON(fields, validationOptions...)
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return &FieldError{Field: strings.Join(schemaErr.JSONPointer(), "."), Reason: schemaErr.Reason}
	}
	if err != nil {
		return err
	}
	for name, value := range fields {
		if err := rejectNUL(name, value); err != nil {
			return err
		}
	}
	return runtime.BindJSONValue(fields, destination)
}

// PostgreSQL cannot store a NUL character.
func rejectNUL(path string, value any) error {
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return &FieldError{Field: path, Reason: "contains a NUL character"}
		}
	case []any:
		for index, element := range value {
			if err := rejectNUL(path+"."+strconv.Itoa(index), element); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, member := range value {
			if err := rejectNUL(path+"."+name, member); err != nil {
				return err
			}
		}
	}
	return nil
}

func validateTimestamp(text string) error {
	var instant time.Time
	if err := instant.UnmarshalText([]byte(text)); err != nil {
		return err
	}
	// Conversion to UTC can move the year out of the four digits that RFC 3339 allows.
	_, err := instant.UTC().MarshalText()
	return err
}
