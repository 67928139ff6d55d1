package markdown

import (
	"fmt"
	"regexp"

	"github.com/yuin/goldmark/ast"
)

var entityPattern = regexp.MustCompile(`&#?\w+;`)

// validateChildren records an error for each unsupported node under parent, and returns the
// valid images.
func (d document) validateChildren(parent ast.Node) []Image {
	var images []Image
	for node := parent.FirstChild(); node != nil; node = node.NextSibling() {
		if violation := d.findViolation(node); violation != "" {
			d.errs.Addf(d.getPosition(node), "%s", violation)
			continue
		}
		if image, ok := node.(*ast.Image); ok {
			images = append(images, Image{Destination: string(image.Destination), Position: d.getPosition(image)})
		}
		images = append(images, d.validateChildren(node)...)
	}
	return images
}

// findViolation returns why the app cannot render node, or "" if it can.
func (d document) findViolation(node ast.Node) string {
	switch node := node.(type) {
	case *ast.Emphasis:
		return ""
	case *ast.Paragraph, *ast.TextBlock:
		if entity := entityPattern.FindString(d.getPlainText(node)); entity != "" {
			return fmt.Sprintf("HTML entity %s is not supported; type the character", entity)
		}
		return ""
	case *ast.Text:
		if node.HardLineBreak() {
			return "hard line break is not supported; remove the spaces or backslash that end the line"
		}
		return ""
	case *ast.ListItem:
		if node.ChildCount() != 1 {
			return "list item must hold exactly one paragraph and no nested list"
		}
		return ""
	case *ast.Heading:
		return findHeadingViolation(node)
	case *ast.List, *ast.Blockquote:
		return findNestingViolation(node)
	case *ast.Image:
		return findImageViolation(node)
	default:
		return fmt.Sprintf("%s is not supported; use ## and ### headings, paragraphs, flat lists, "+
			"bold, italic, block quotes and images", node.Kind())
	}
}

func findHeadingViolation(heading *ast.Heading) string {
	isTitle := isTopLevel(heading) && heading.PreviousSibling() == nil
	if !isTitle && heading.Level != 2 && heading.Level != 3 {
		return fmt.Sprintf("heading level %d is not supported; use ## or ###", heading.Level)
	}
	if !heading.HasChildren() {
		return "heading is empty"
	}
	return findNestingViolation(heading)
}

func findNestingViolation(block ast.Node) string {
	if !isTopLevel(block) {
		return fmt.Sprintf("%s inside a %s is not supported", block.Kind(), block.Parent().Kind())
	}
	return ""
}

func findImageViolation(image *ast.Image) string {
	parent := image.Parent()
	if !ast.IsParagraph(parent) || !isTopLevel(parent) || parent.ChildCount() != 1 {
		return "image must be alone in its paragraph, outside lists and block quotes"
	}
	if !image.HasChildren() {
		return "image has no caption, which screen readers need"
	}
	return ""
}

func isTopLevel(block ast.Node) bool {
	return block.Parent().Kind() == ast.KindDocument
}
