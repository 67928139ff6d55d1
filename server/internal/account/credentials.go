package account

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

const (
	maxEmailLength    = 254
	minPasswordLength = 8
	// bcrypt reads no further.
	maxPasswordBytes = 72
)

var nicknamePattern = regexp.MustCompile(`^[\p{L}\p{N} _.-]{2,24}$`)

// Credentials is what a user types to sign in.
type Credentials struct {
	Email    string
	Password string
}

func normalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	// ParseAddress also accepts "Name <address>", which the comparison excludes.
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || utf8.RuneCountInString(email) > maxEmailLength {
		return "", ErrInvalidEmail
	}
	return email, nil
}

func normalizeNickname(text string) (string, error) {
	nickname := strings.Join(strings.Fields(norm.NFC.String(text)), " ")
	if !nicknamePattern.MatchString(nickname) {
		return "", ErrInvalidNickname
	}
	return nickname, nil
}

func foldNickname(nickname string) string {
	return cases.Fold().String(norm.NFKC.String(nickname))
}

func hashPassword(password string) ([]byte, error) {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		return nil, ErrInvalidPassword
	}
	return bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
}

func matchesPassword(passwordHash []byte, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) == nil
}
