// Package translation turns message keys and stored values into English or Italian text.
package translation

import (
	"embed"
	"fmt"
	"slices"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"tercio/server/internal/locale"
)

//go:embed locales
var localeFiles embed.FS

// Translator produces text in one language.
type Translator struct {
	Language locale.Language

	tag       language.Tag
	localizer *i18n.Localizer
	printer   *message.Printer
}

// NewTranslator loads the messages of one language.
func NewTranslator(code locale.Language) (*Translator, error) {
	tag := language.Make(string(code))
	bundle := i18n.NewBundle(tag)
	path := fmt.Sprintf("locales/%s.json", code)
	if _, err := bundle.LoadMessageFileFS(localeFiles, path); err != nil {
		return nil, fmt.Errorf("load %s: %w", path, err)
	}
	return &Translator{Language: code, tag: tag, localizer: i18n.NewLocalizer(bundle), printer: message.NewPrinter(tag)}, nil
}

// Translate returns the message of key. placeholders alternates names and values, and the value of
// "count" selects the plural form. It panics for an unknown key.
func (t *Translator) Translate(key string, placeholders ...any) string {
	values := map[string]any{}
	for pair := range slices.Chunk(placeholders, 2) {
		values[fmt.Sprint(pair[0])] = pair[1]
	}
	return t.localizer.MustLocalize(&i18n.LocalizeConfig{MessageID: key, TemplateData: values, PluralCount: values["count"]})
}

// findMessage returns "" for an unknown key.
func (t *Translator) findMessage(key string) string {
	text, err := t.localizer.Localize(&i18n.LocalizeConfig{MessageID: key})
	if err != nil {
		return ""
	}
	return text
}
