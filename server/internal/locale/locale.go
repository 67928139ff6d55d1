// Package locale selects the language of the text that the server shows to users.
package locale

import "golang.org/x/text/language"

// Language is the ISO 639-1 code of a supported language.
type Language string

// The supported languages.
const (
	English Language = "en"
	Italian Language = "it"
)

var (
	// The first tag is the fallback.
	supportedTags = []language.Tag{language.English, language.Italian}
	matcher       = language.NewMatcher(supportedTags)
)

// ListLanguages returns the supported languages.
func ListLanguages() []Language {
	var languages []Language
	for _, tag := range supportedTags {
		languages = append(languages, Language(tag.String()))
	}
	return languages
}

// MatchLanguage returns the best supported language for an Accept-Language header.
func MatchLanguage(acceptLanguage string) Language {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return Language(supportedTags[index].String())
}
