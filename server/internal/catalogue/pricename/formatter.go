// Package pricename converts the upper-case product names of ADM's price list to readable
// letter case.
package pricename

import (
	"regexp"
	"strings"

	"tercio/server/internal/slug"
)

var letterRunPattern = regexp.MustCompile(`\pL+`)

// Formatter applies general rules of letter case, and the catalogue's own spellings.
type Formatter struct {
	brandByKey map[string]string
	// spellingByUpperCase holds words with an inner capital, such as "OpusX" and "TAA". It restores
	// no accents, since Spanish "Línea" and Italian "Linea" are the same word in the list.
	spellingByUpperCase map[string]string
}

// NewFormatter returns a Formatter that knows the spellings in brandNames and cigarNames.
func NewFormatter(brandNames, cigarNames []string) Formatter {
	formatter := Formatter{brandByKey: map[string]string{}, spellingByUpperCase: map[string]string{}}
	for _, name := range brandNames {
		formatter.brandByKey[getBrandKey(name)] = name
	}
	for _, name := range cigarNames {
		for _, word := range letterRunPattern.FindAllString(name, -1) {
			if word != capitalizeWord(word) && word != strings.ToLower(word) {
				formatter.spellingByUpperCase[strings.ToUpper(word)] = word
			}
		}
	}
	return formatter
}

// Format converts "H.UPMANN MAGNUM 46" to "H. Upmann Magnum 46".
func (f Formatter) Format(name string) string {
	words := strings.Fields(f.convertCase(strings.ToUpper(name)))
	keys := make([]string, len(words))
	for index, word := range words {
		keys[index] = getBrandKey(word)
	}

	var formatted []string
	for index := 0; index < len(words); {
		text, wordCount := f.matchBrand(keys[index:])
		if wordCount == 0 {
			text, wordCount = words[index], 1
		}
		formatted = append(formatted, text)
		index += wordCount
	}
	return strings.Join(formatted, " ")
}

func (f Formatter) convertCase(name string) string {
	var converted strings.Builder
	previousEnd := 0
	for _, bounds := range letterRunPattern.FindAllStringIndex(name, -1) {
		start, end := bounds[0], bounds[1]
		spelling, ok := f.spellingByUpperCase[name[start:end]]
		if !ok {
			spelling = formatRun(letterRun{prefix: name[:start], text: name[start:end], suffix: name[end:]})
		}
		converted.WriteString(name[previousEnd:start] + spelling)
		previousEnd = end
	}
	return converted.String() + name[previousEnd:]
}

// matchBrand returns the longest brand that the leading word keys spell, and their count.
func (f Formatter) matchBrand(wordKeys []string) (brand string, wordCount int) {
	var key strings.Builder
	for index, wordKey := range wordKeys {
		if wordKey == "" {
			break
		}
		key.WriteString(wordKey)
		if name, ok := f.brandByKey[key.String()]; ok {
			brand, wordCount = name, index+1
		}
	}
	return brand, wordCount
}

// getBrandKey also drops word boundaries, which ADM varies: "H.UPMANN", "H. UPMANN", "C.A.O.".
func getBrandKey(name string) string {
	return strings.ReplaceAll(slug.FromName(name), "-", "")
}
