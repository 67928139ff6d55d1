package markdown

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/catalogue/sourcefile"
)

// A body after this prefix starts on line 5.
const pagePrefix = "# Title\n\nSummary.\n\n"

func parseTestPage(source string) (Page, []string) {
	var errs sourcefile.ErrorList
	page, _ := Parse("a.md", source, &errs)
	return page, errs.Messages()
}

func TestParseReturnsTitleAndSummaryAsPlainText(t *testing.T) {
	page, _ := parseTestPage("# Cut & *light*\n\nThe **first**\nstep, No\\. 1.\n\nBody.")

	assert.Equal(t, "Cut & light", page.Title)
	assert.Equal(t, "The first step, No. 1.", page.Summary)
}

func TestParseKeepsSupportedMarkdownInBody(t *testing.T) {
	body := "## A\n\n### B\n\n**Bold** and *italic*.\n\n- a\n- b\n\n1. a\n\n2. b\n\n> Quote.\n\n![Cut](cut.svg)"

	page, messages := parseTestPage(pagePrefix + body + "\n")

	assert.Empty(t, messages)
	assert.Equal(t, body, page.Body)
}

func TestParseSplitsBodyAtSecondLevelHeadings(t *testing.T) {
	page, _ := parseTestPage(pagePrefix + "## History\n\n- a\n\n### More\n\nb\n\n## Production\n\n> c\n")

	expected := []Section{
		{Heading: "History", Body: "- a\n\n### More\n\nb", Position: sourcefile.Position{File: "a.md", Line: 5, Column: 1}},
		{Heading: "Production", Body: "> c", Position: sourcefile.Position{File: "a.md", Line: 13, Column: 1}},
	}
	assert.Equal(t, expected, page.Sections)
}

func TestParseRequiresTitleSummaryAndBody(t *testing.T) {
	cases := map[string]struct{ source, expected string }{
		"empty file": {"", `a.md:1:1: page must start with a "# Title" heading`},
		"no title":   {"Summary.\n\nBody.", `a.md:1:1: page must start with a "# Title" heading`},
		"title only": {"# Title", "a.md:1:1: title must be followed by a summary paragraph"},
		"no summary": {"# Title\n\n![Cut](cut.svg)\n\nBody.", "a.md:1:1: title must be followed by a summary paragraph"},
		"no body":    {pagePrefix, "a.md:3:1: summary must be followed by a body"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, messages := parseTestPage(testCase.source)

			assert.Equal(t, []string{testCase.expected}, messages)
		})
	}
}

func TestParseRejectsMarkdownThatTheAppDoesNotRender(t *testing.T) {
	cases := map[string]struct{ body, expected string }{
		"link":             {"È [a](b)", "a.md:5:3: Link is not supported"},
		"bare URL":         {"https://example.com", "a.md:5:1: AutoLink is not supported"},
		"link definition":  {"[a]: b", "a.md:5:1: LinkReferenceDefinition is not supported"},
		"code span":        {"a `b`", "a.md:5:3: CodeSpan is not supported"},
		"code block":       {"```\na\n```", "a.md:5:1: FencedCodeBlock is not supported"},
		"table":            {"| a | b |\n| - | - |\n| 1 | 2 |", "a.md:5:1: Table is not supported"},
		"table in section": {"## A\n\n| a |\n| - |\n\n## B", "a.md:7:1: Table is not supported"},
		"strikethrough":    {"a ~~b~~", "a.md:5:3: Strikethrough is not supported"},
		"rule":             {"---", "a.md:5:1: ThematicBreak is not supported"},
		"HTML":             {"a <br> b", "a.md:5:3: RawHTML is not supported"},
		"entity":           {"a&nbsp;b", "a.md:5:1: HTML entity &nbsp; is not supported"},
		"hard line break":  {"a\\\nb", "a.md:5:1: hard line break is not supported"},
		"second title":     {"# A", "a.md:5:1: heading level 1 is not supported"},
		"deep heading":     {"#### A", "a.md:5:1: heading level 4 is not supported"},
		"empty heading":    {"##", "a.md:5:1: heading is empty"},
		"nested list":      {"- a\n  - b", "a.md:5:1: list item must hold exactly one paragraph"},
		"list in quote":    {"> - a", "a.md:5:3: List inside a Blockquote is not supported"},
		"inline image":     {"a ![Cut](cut.svg)", "a.md:5:3: image must be alone in its paragraph"},
		"no image caption": {"![](cut.svg)", "a.md:5:1: image has no caption"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, messages := parseTestPage(pagePrefix + testCase.body)

			require.Len(t, messages, 1)
			assert.Contains(t, messages[0], testCase.expected)
		})
	}
}
