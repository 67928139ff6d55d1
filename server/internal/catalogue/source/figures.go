package source

import (
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/markdown"
	"tercio/server/internal/catalogue/sourcefile"
)

// The app draws figures offline, with a renderer that has no scripts, style sheets or HTML.
var unsupportedSVGElements = []string{"foreignObject", "image", "script", "style"}

func (b *builder) readFigures() {
	b.file.Figures = map[string]apigen.LocalizedText{}
	for _, file := range b.readLocalizedFiles(articlesDirectory, ".svg") {
		if figurePath, exists := b.findFallbackFile(articlesDirectory, file.name); !exists {
			b.errs.Addf(sourcefile.Position{File: file.path}, "figure has no English version %s", figurePath)
		}
		if offset, err := validateSVG(file.text); err != nil {
			b.errs.Addf(sourcefile.FindPosition(file.path, file.text, offset), "%v", err)
		}
		figure := b.file.Figures[file.name]
		setTranslation(&figure, file.language, strings.TrimSpace(file.text))
		b.file.Figures[file.name] = figure
	}
}

func (b *builder) validateImage(image markdown.Image) {
	if _, ok := b.file.Figures[image.Destination]; !ok {
		b.errs.Addf(image.Position, "image %q is not the name of an SVG file in %s/%s",
			image.Destination, articlesDirectory, fallbackLanguage)
	}
}

// validateSVG returns the first error in text, with its byte offset.
func validateSVG(text string) (int, error) {
	decoder := xml.NewDecoder(strings.NewReader(text))
	hasRoot := false
	for {
		offset := int(decoder.InputOffset())
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) && hasRoot {
			return 0, nil
		}
		if err != nil {
			return offset, fmt.Errorf("not an SVG document: %w", err)
		}
		if _, ok := token.(xml.CharData); ok && strings.Contains(text[offset:decoder.InputOffset()], "&") {
			return offset, errors.New("the app does not decode entities such as &amp;; reword the label")
		}
		element, ok := token.(xml.StartElement)
		if !ok {
			continue
		}
		if !hasRoot && !isScalableRoot(element) {
			return offset, errors.New(`root element must be <svg> with a viewBox, such as "0 0 360 200"`)
		}
		if slices.Contains(unsupportedSVGElements, element.Name.Local) {
			return offset, fmt.Errorf("element <%s> is not supported", element.Name.Local)
		}
		hasRoot = true
	}
}

func isScalableRoot(element xml.StartElement) bool {
	hasViewBox := slices.ContainsFunc(element.Attr, func(attribute xml.Attr) bool {
		return attribute.Name.Local == "viewBox" && hasPositiveSize(attribute.Value)
	})
	return element.Name.Local == "svg" && hasViewBox
}

// The app derives a figure's aspect ratio from the width and height of its viewBox.
func hasPositiveSize(viewBox string) bool {
	var x, y, width, height float64
	_, err := fmt.Sscan(strings.ReplaceAll(viewBox, ",", " "), &x, &y, &width, &height)
	return err == nil && width > 0 && height > 0
}
