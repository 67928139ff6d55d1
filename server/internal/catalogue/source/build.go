// Package source builds the catalogue from the editor's CSV tables, Markdown pages and SVG
// figures. docs/catalogue.md describes those files.
package source

import (
	"io/fs"
	"math"
	"strconv"
	"strings"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/csvtable"
	"tercio/server/internal/catalogue/sourcefile"
)

const versionFile = "version.txt"

// builder carries on after an error, so that one run reports every error of every file.
type builder struct {
	fsys fs.FS
	errs *sourcefile.ErrorList
	file apigen.Catalogue

	countries csvtable.Index[apigen.Country]
	brands    csvtable.Index[apigen.Brand]
	vitolas   csvtable.Index[apigen.FactoryVitola]
	// The values point into file.Cigars, so that a price link can set the cigar's price.
	cigars csvtable.Index[*apigen.CatalogueCigar]
}

// Build validates the source files in fsys and returns their catalogue.
func Build(fsys fs.FS) (apigen.Catalogue, error) {
	b := &builder{fsys: fsys, errs: &sourcefile.ErrorList{}}
	b.file.FormatVersion = apigen.CatalogueFormatVersionN1

	// Each table is read before those that refer to it.
	b.readVersion()
	b.readFigures()
	b.readArticles()
	b.readCountries()
	b.readBrands()
	b.readVitolas()
	b.readCigars()
	b.readPrices()
	b.readRankings()

	if err := b.errs.Err(); err != nil {
		return apigen.Catalogue{}, err
	}
	sortLists(&b.file)
	return b.file, nil
}

func (b *builder) readVersion() {
	text, ok := sourcefile.ReadText(b.fsys, versionFile, b.errs)
	if !ok {
		return
	}
	text = strings.TrimSpace(text)
	version, err := strconv.Atoi(text)
	if err != nil || version < 1 || version > math.MaxInt32 {
		b.errs.Addf(sourcefile.FindPosition(versionFile, text, 0),
			"version %q is not an integer from 1 to %d", text, math.MaxInt32)
	}
	b.file.Version = version
}

func (b *builder) readTable(file string, schema csvtable.Schema) *csvtable.Table {
	return csvtable.Read(b.fsys, file, schema, b.errs)
}
