package sourcefile

import (
	"errors"
	"io/fs"
	"strings"
	"unicode"
	"unicode/utf8"

	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

// ReadText returns a UTF-8 file's text in NFC, with LF line ends and no byte-order mark. If it
// cannot, it adds the cause to errs and returns false.
func ReadText(fsys fs.FS, file string, errs *ErrorList) (string, bool) {
	data, err := fs.ReadFile(fsys, file)
	if errors.Is(err, fs.ErrNotExist) {
		errs.Addf(Position{File: file}, "file does not exist")
		return "", false
	}
	if err != nil {
		errs.Addf(Position{File: file}, "%v", err)
		return "", false
	}
	data, _, err = transform.Bytes(unicodeencoding.BOMOverride(transform.Nop), data)
	if err != nil {
		errs.Addf(Position{File: file}, "%v", err)
		return "", false
	}
	text := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(data))
	if offset := strings.IndexRune(text, utf8.RuneError); offset >= 0 {
		errs.Addf(FindPosition(file, text, offset),
			`invalid UTF-8; save the file as UTF-8 ("CSV UTF-8" in a spreadsheet)`)
		return "", false
	}
	if offset := strings.IndexFunc(text, IsForbiddenCharacter); offset >= 0 {
		character, _ := utf8.DecodeRuneInString(text[offset:])
		errs.Addf(FindPosition(file, text, offset), "control character %U; delete it", character)
		return "", false
	}
	return norm.NFC.String(text), true
}

// IsForbiddenCharacter reports whether ReadText rejects a file that contains character.
func IsForbiddenCharacter(character rune) bool {
	return character == utf8.RuneError || unicode.IsControl(character) && !unicode.IsSpace(character)
}
