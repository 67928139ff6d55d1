package catalogue

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"tercio/server"
	"tercio/server/internal/apigen"
)

// Encode returns the JSON of file. Equal values give equal bytes.
func Encode(file apigen.Catalogue) ([]byte, error) {
	data, err := json.Marshal(file)
	if err != nil {
		return nil, fmt.Errorf("encode catalogue version %d: %w", file.Version, err)
	}
	return append(data, '\n'), nil
}

// Decode parses a catalogue file. It checks the Catalogue schema of openapi.yaml, and the
// references between records, which a schema cannot express.
func Decode(data []byte) (apigen.Catalogue, error) {
	var file apigen.Catalogue
	err := validateSchema(data)
	if err == nil {
		err = json.Unmarshal(data, &file)
	}
	if err == nil {
		err = validateReferences(file)
	}
	if err != nil {
		return apigen.Catalogue{}, fmt.Errorf("invalid catalogue file: %w", err)
	}
	return file, nil
}

func validateSchema(data []byte) error {
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return fmt.Errorf("parse JSON: %w", err)
	}
	err := server.GetOpenAPI().Components.Schemas["Catalogue"].Value.VisitJSON(value)
	// The library's own message includes the invalid value, which can be the whole file.
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return fmt.Errorf("/%s: %s", strings.Join(schemaError.JSONPointer(), "/"), schemaError.Reason)
	}
	return err
}

func validateReferences(file apigen.Catalogue) error {
	var errs []error
	countries, brands, cigars := newIDSet("country"), newIDSet("brand"), newIDSet("cigar")
	for _, country := range file.Countries {
		errs = append(errs, countries.addID(country.Code))
	}
	for _, brand := range file.Brands {
		errs = append(errs, brands.addID(brand.ID), countries.requireID(brand.Country))
	}
	for _, cigar := range file.Cigars {
		errs = append(errs, cigars.addID(cigar.ID), brands.requireID(cigar.BrandID))
	}
	for _, ranking := range file.Best2015 {
		errs = append(errs, cigars.requireID(ranking.CigarID))
	}
	return errors.Join(errs...)
}

type idSet struct {
	recordType string
	ids        map[string]bool
}

func newIDSet(recordType string) idSet {
	return idSet{recordType: recordType, ids: map[string]bool{}}
}

func (s idSet) addID(id string) error {
	if s.ids[id] {
		return fmt.Errorf("duplicate %s %q", s.recordType, id)
	}
	s.ids[id] = true
	return nil
}

func (s idSet) requireID(id string) error {
	if !s.ids[id] {
		return fmt.Errorf("reference to unknown %s %q", s.recordType, id)
	}
	return nil
}
