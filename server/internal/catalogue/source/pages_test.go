package source

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercio/server/internal/apigen"
)

func buildLocalizedText(english, italian string) apigen.LocalizedText {
	return apigen.LocalizedText{En: english, AdditionalProperties: map[string]string{"it": italian}}
}

func TestBuildCollectsTranslationsOfArticle(t *testing.T) {
	actual := newFixture(t).buildCatalogue().Articles

	expected := []apigen.Article{{
		ID: "lighting", Section: "guide", Free: true,
		Title:   buildLocalizedText("Lighting", "Accensione"),
		Summary: buildLocalizedText("Summary.", "Sommario."),
		Body:    buildLocalizedText("![Flame](flame.svg)", "![Fiamma](flame.svg)"),
	}}
	assert.Equal(t, expected, actual)
}

func TestBuildKeysFiguresByFileName(t *testing.T) {
	f := newFixture(t)
	f.setFile("articles/it/flame.svg", `<svg viewBox="0 0 2 2"/>`)

	expected := map[string]apigen.LocalizedText{
		"flame.svg": buildLocalizedText(`<svg viewBox="0 0 1 1"/>`, `<svg viewBox="0 0 2 2"/>`),
	}
	assert.Equal(t, expected, f.buildCatalogue().Figures)
}

func TestBuildSplitsCountryPageIntoHistoryAndProduction(t *testing.T) {
	actual := newFixture(t).buildCatalogue().Countries[0]

	expected := apigen.Country{
		Code: "CU", Detailed: true,
		Name:       apigen.LocalizedText{En: "Cuba"},
		Summary:    apigen.LocalizedText{En: "Summary."},
		History:    apigen.LocalizedText{En: "Past."},
		Production: apigen.LocalizedText{En: "Present."},
	}
	assert.Equal(t, expected, actual)
}

func TestBuildRequiresEnglishPage(t *testing.T) {
	f := newFixture(t)
	delete(f.files, "articles/en/lighting.md")

	f.assertSingleError(`articles.csv:2:1: id "lighting" has no English page articles/en/lighting.md`)
}

func TestBuildIgnoresHiddenFiles(t *testing.T) {
	f := newFixture(t)
	f.setFile("articles/en/._flame.svg", "\xff")

	assert.Len(t, f.buildCatalogue().Figures, 1)
}

func TestBuildRejectsInvalidPageOrFigure(t *testing.T) {
	const (
		pagePrefix = "# Title\n\nSummary.\n\n"
		country    = "countries/en/CU.md"
		figure     = "articles/en/flame.svg"
	)
	cases := map[string]struct{ file, text, expected string }{
		"unlisted page":    {"articles/en/new.md", pagePrefix + "a", `: "new" has no matching row in articles.csv`},
		"unknown language": {"articles/ita/lighting.md", pagePrefix + "a", `: directory "ita" is not a language code`},
		"unknown figure":   {"articles/en/lighting.md", pagePrefix + "![a](a.png)", `:5:1: image "a.png" is not the name`},

		"one country section":   {country, pagePrefix + "## A\n\na", `:5:1: expected 2 "##" sections`},
		"empty country section": {country, pagePrefix + "## A\n\na\n\n## B", ":9:1: a country's section needs"},
		"text before sections":  {country, pagePrefix + "a\n\n## B\n\nb", ":5:1: a country's section needs"},

		"figure without English": {"articles/it/new.svg", `<svg viewBox="0 0 1 1"/>`, ": figure has no English version"},
		"empty figure":           {figure, "", ":1:1: not an SVG document"},
		"unclosed element":       {figure, "<svg viewBox=\"0 0 1 1\">\n<g></svg>", ":2:4: not an SVG document"},
		"figure without viewBox": {figure, "<svg/>", ":1:1: root element must be <svg> with a viewBox"},
		"incomplete viewBox":     {figure, `<svg viewBox="360 200"/>`, ":1:1: root element must be <svg> with a viewBox"},
		"viewBox without height": {figure, `<svg viewBox="0,0,1,0"/>`, ":1:1: root element must be <svg> with a viewBox"},
		"entity in label":        {figure, "<svg viewBox=\"0 0 1 1\">\n<text>&lt; 65%</text></svg>", ":2:7: the app does not decode"},
		"figure with script":     {figure, "<svg viewBox=\"0 0 1 1\">\n<script/></svg>", ":2:1: element <script> is not"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.setFile(testCase.file, testCase.text)

			f.assertSingleError(testCase.file + testCase.expected)
		})
	}
}
