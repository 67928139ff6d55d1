package portal

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"path"
	"slices"
	"strings"

	"tercio/server/internal/locale"
	"tercio/server/internal/portal/translation"
)

//go:embed templates
var templateFiles embed.FS

// renderer holds the pages of one language, by file name without extension.
type renderer struct {
	translator *translation.Translator
	pages      map[string]*template.Template
}

// layoutData is what layout.html receives. It passes Page on to the page's own templates.
type layoutData struct {
	Language   locale.Language
	Navigation []navigationLink
	FlashKey   string
	Page       any
}

func newRenderer(language locale.Language, staticVersion string) (*renderer, error) {
	translator, err := translation.NewTranslator(language)
	if err != nil {
		return nil, err
	}
	pagePaths, err := fs.Glob(templateFiles, "templates/pages/*.html")
	if err != nil {
		return nil, err
	}
	pages := map[string]*template.Template{}
	for _, pagePath := range pagePaths {
		page, err := template.New("layout.html").Funcs(listTemplateFunctions(translator, staticVersion)).
			ParseFS(templateFiles, "templates/layout.html", "templates/partials/*.html", pagePath)
		if err != nil {
			return nil, fmt.Errorf("parse %s: %w", pagePath, err)
		}
		pages[strings.TrimSuffix(path.Base(pagePath), ".html")] = page
	}
	return &renderer{translator: translator, pages: pages}, nil
}

func listTemplateFunctions(translator *translation.Translator, staticVersion string) template.FuncMap {
	return template.FuncMap{
		"t":                translator.Translate,
		"formatCountry":    translator.FormatCountry,
		"formatDate":       translator.FormatDate,
		"formatLongDate":   translator.FormatLongDate,
		"formatNumber":     translator.FormatNumber,
		"formatPrice":      translator.FormatPrice,
		"listFlavourNames": translator.ListFlavourNames,
		"getBandIndex":     getBandIndex,
		"joinCaption":      joinCaption,
		"getStaticPath":    func(file string) string { return path.Join("/portal/static", staticVersion, file) },
	}
}

// joinCaption joins the known parts of a caption: "Robusto · 6 Jan 2027".
func joinCaption(parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), " · ")
}

// renderPage buffers the page, so that a template error sends nothing.
func (r *request) renderPage(status int, pageName string, page any) error {
	data := layoutData{Language: r.translator.Language, FlashKey: r.consumeFlash(), Page: page}
	if r.session != nil {
		data.Navigation = listNavigationLinks(r.URL.Path)
	}
	var body bytes.Buffer
	if err := r.pages[pageName].Execute(&body, data); err != nil {
		return fmt.Errorf("render page %s: %w", pageName, err)
	}
	r.response.Header().Set("Content-Type", "text/html; charset=utf-8")
	r.response.WriteHeader(status)
	_, err := body.WriteTo(r.response)
	return err
}
