package source

import (
	"strings"

	"tercio/server/internal/catalogue/csvtable"
	"tercio/server/internal/catalogue/markdown"
	"tercio/server/internal/catalogue/sourcefile"
)

const pageExtension = ".md"

type localizedPage struct {
	markdown.Page
	path     string
	language string
}

// readPages returns the translations of each page in directory, by file name without extension.
func (b *builder) readPages(directory string) map[string][]localizedPage {
	pagesByKey := map[string][]localizedPage{}
	for _, file := range b.readLocalizedFiles(directory, pageExtension) {
		page, ok := markdown.Parse(file.path, file.text, b.errs)
		if !ok {
			continue
		}
		for _, image := range page.Images {
			b.validateImage(image)
		}
		key := strings.TrimSuffix(file.name, pageExtension)
		pagesByKey[key] = append(pagesByKey[key], localizedPage{Page: page, path: file.path, language: file.language})
	}
	return pagesByKey
}

func (b *builder) requireFallbackPage(row csvtable.Row, column, directory, key string) {
	if pagePath, exists := b.findFallbackFile(directory, key+pageExtension); key != "" && !exists {
		row.AddErrorf(column, "%q has no English page %s", key, pagePath)
	}
}

// rejectUnlistedPages reports the pages that the catalogue would otherwise silently omit.
func (b *builder) rejectUnlistedPages(pagesByKey map[string][]localizedPage, tableFile string, isMissing func(string) bool) {
	for key, pages := range pagesByKey {
		if isMissing(key) {
			b.errs.Addf(sourcefile.Position{File: pages[0].path}, "%q has no matching row in %s", key, tableFile)
		}
	}
}
