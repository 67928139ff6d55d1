package source

import (
	"io/fs"
	"path"
	"regexp"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/sourcefile"
)

const fallbackLanguage = "en"

var languagePattern = regexp.MustCompile(`^[a-z]{2}$`)

// localizedFile is the text of <directory>/<language>/<name>.
type localizedFile struct {
	path     string
	language string
	name     string
	text     string
}

// readLocalizedFiles returns the readable files with extension, in every language of directory.
func (b *builder) readLocalizedFiles(directory, extension string) []localizedFile {
	// Hidden files, such as those that macOS adds on a shared drive, are not sources.
	filePaths, err := fs.Glob(b.fsys, directory+"/[^.]*/[^.]*"+extension)
	if err != nil {
		b.errs.Addf(sourcefile.Position{File: directory}, "%v", err)
	}
	var files []localizedFile
	for _, filePath := range filePaths {
		language := path.Base(path.Dir(filePath))
		if !languagePattern.MatchString(language) {
			b.errs.Addf(sourcefile.Position{File: filePath},
				"directory %q is not a language code of two lower-case letters", language)
		} else if text, ok := sourcefile.ReadText(b.fsys, filePath, b.errs); ok {
			files = append(files, localizedFile{path: filePath, language: language, name: path.Base(filePath), text: text})
		}
	}
	return files
}

// findFallbackFile returns the path of the English file called name, and whether it exists.
func (b *builder) findFallbackFile(directory, name string) (string, bool) {
	filePath := directory + "/" + fallbackLanguage + "/" + name
	_, err := fs.Stat(b.fsys, filePath)
	return filePath, err == nil
}

func setTranslation(text *apigen.LocalizedText, language, translation string) {
	if language == fallbackLanguage {
		text.En = translation
	} else {
		text.Set(language, translation)
	}
}
