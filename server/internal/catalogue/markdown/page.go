// Package markdown parses the catalogue's pages, and rejects the Markdown that the app does not
// render.
package markdown

import (
	"strings"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/extension"
	"github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"

	"tercio/server/internal/catalogue/sourcefile"
)

// Page is a Markdown file that starts with a title and a summary paragraph.
type Page struct {
	// Title and Summary are plain text.
	Title   string
	Summary string
	// Body is the Markdown after the summary.
	Body string
	// Sections is Body split at its "##" headings.
	Sections []Section
	Images   []Image
}

// Section is the Markdown under a "##" heading. Heading is empty for text before the first one.
type Section struct {
	Heading  string
	Body     string
	Position sourcefile.Position
}

// Image is a reference to a figure.
type Image struct {
	Destination string
	Position    sourcefile.Position
}

// The extensions are enabled so that their syntax is rejected instead of passing as plain text.
var markdownParser = goldmark.New(goldmark.WithExtensions(extension.GFM)).Parser()

type document struct {
	file   string
	source string
	errs   *sourcefile.ErrorList
}

// Parse returns the page in source and adds its errors to errs. It returns false if the page
// lacks a title, a summary or a body.
func Parse(file, source string, errs *sourcefile.ErrorList) (Page, bool) {
	doc := document{file: file, source: source, errs: errs}
	title := markdownParser.Parse(text.NewReader([]byte(source))).FirstChild()
	if !isHeading(title, 1) || doc.getPlainText(title) == "" {
		errs.Addf(sourcefile.FindPosition(file, source, 0), `page must start with a "# Title" heading`)
		return Page{}, false
	}
	summary := title.NextSibling()
	if !ast.IsParagraph(summary) || summary.FirstChild().Kind() == ast.KindImage {
		errs.Addf(doc.getPosition(title), "title must be followed by a summary paragraph")
		return Page{}, false
	}
	firstBodyBlock := summary.NextSibling()
	if firstBodyBlock == nil {
		errs.Addf(doc.getPosition(summary), "summary must be followed by a body")
		return Page{}, false
	}
	return Page{
		Title:    doc.getPlainText(title),
		Summary:  doc.getPlainText(summary),
		Body:     doc.getMarkdown(firstBodyBlock, nil),
		Sections: doc.splitSections(firstBodyBlock),
		Images:   doc.validateChildren(title.Parent()),
	}, true
}

func isHeading(node ast.Node, level int) bool {
	heading, ok := node.(*ast.Heading)
	return ok && heading.Level == level
}

func (d document) splitSections(block ast.Node) []Section {
	var sections []Section
	for block != nil {
		section := Section{Position: d.getPosition(block)}
		if isHeading(block, 2) {
			section.Heading = d.getPlainText(block)
			block = block.NextSibling()
		}
		firstBlock := block
		for block != nil && !isHeading(block, 2) {
			block = block.NextSibling()
		}
		section.Body = d.getMarkdown(firstBlock, block)
		sections = append(sections, section)
	}
	return sections
}

// getMarkdown returns the source from the block start up to the block end. A nil block stands
// for the end of the file.
func (d document) getMarkdown(start, end ast.Node) string {
	return strings.TrimSpace(d.source[d.getLineOffset(start):d.getLineOffset(end)])
}

func (d document) getLineOffset(block ast.Node) int {
	if block == nil {
		return len(d.source)
	}
	return strings.LastIndexByte(d.source[:d.getOffset(block)], '\n') + 1
}

// getOffset clamps Pos, which is -1 for a node that the parser did not create from one range.
func (d document) getOffset(node ast.Node) int {
	return min(max(node.Pos(), 0), len(d.source))
}

func (d document) getPosition(node ast.Node) sourcefile.Position {
	return sourcefile.FindPosition(d.file, d.source, d.getOffset(node))
}

func (d document) getPlainText(node ast.Node) string {
	var plainText strings.Builder
	if textNode, ok := node.(*ast.Text); ok {
		plainText.Write(util.UnescapePunctuations([]byte(d.source[textNode.Segment.Start:textNode.Segment.Stop])))
		if textNode.SoftLineBreak() {
			plainText.WriteByte(' ')
		}
	}
	for child := node.FirstChild(); child != nil; child = child.NextSibling() {
		plainText.WriteString(d.getPlainText(child))
	}
	return plainText.String()
}
