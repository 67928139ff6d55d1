package archive

import (
	"regexp"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"

	"tercio/server/internal/apigen"
	"tercio/server/internal/usertext"
)

// These rules match the app's services/text. After a change, a tasting keeps its old keys until it is written again.

const sortKeyNumberWidth = 8

var (
	digits = regexp.MustCompile(`\d+`)
	// "No. 4", "N.4", "N°4", "Nr 4" and "#4".
	numberPrefix = regexp.MustCompile(`(?:\bn[or]?[.°]*|#)\s*(\d)`)
	punctuation  = regexp.MustCompile(`[[:punct:]¡-¿\x{2010}-\x{2027}]+`)
)

type tastingWithKeys struct {
	apigen.Tasting

	nameKey, brandKey, searchKey string
}

// createKeys is slow for long notes, so an upload calls it before it takes a database connection.
func createKeys(tasting apigen.Tasting) *tastingWithKeys {
	return &tastingWithKeys{
		Tasting:   tasting,
		nameKey:   createSortKey(tasting.Name),
		brandKey:  createSortKey(tasting.Brand),
		searchKey: createSearchKey(tasting),
	}
}

func (w *writer) queueKeyUpdate(batch *pgx.Batch, tasting *tastingWithKeys) {
	if tasting.Deleted {
		batch.Queue(`DELETE FROM tasting_keys WHERE user_id = $1 AND id = $2`, w.userID, tasting.ID)
		return
	}
	batch.Queue(`
		INSERT INTO tasting_keys
			(user_id, id, tasted_on, created_at, final_score, is_favourite, name_key, brand_key, search_key)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		ON CONFLICT (user_id, id) DO UPDATE SET
			tasted_on = excluded.tasted_on,
			created_at = excluded.created_at,
			final_score = excluded.final_score,
			is_favourite = excluded.is_favourite,
			name_key = excluded.name_key,
			brand_key = excluded.brand_key,
			search_key = excluded.search_key`,
		w.userID, tasting.ID, tasting.TastedOn.Time, tasting.CreatedAt.Time, tasting.FinalScore, tasting.IsFavourite,
		tasting.nameKey, tasting.brandKey, tasting.searchKey)
}

// createSortKey ignores case and accents, and puts "No. 2" before "No. 10".
func createSortKey(text string) string {
	return digits.ReplaceAllStringFunc(usertext.Fold(text), func(number string) string {
		return strings.Repeat("0", max(0, sortKeyNumberWidth-len(number))) + number
	})
}

// createSearchKey returns the distinct words of tasting, each after a space. The name is also
// indexed with its punctuation removed, so that "aj" finds "A.J. Fernández".
func createSearchKey(tasting apigen.Tasting) string {
	name := tasting.Brand + " " + tasting.Name
	texts := []string{name, tasting.Vitola, tasting.Pairing, tasting.Overall}
	for _, note := range tasting.Phases {
		texts = append(texts, note.Notes)
	}
	words := slices.Concat(splitWords(name, ""), splitWords(strings.Join(texts, " "), " "))
	slices.Sort(words)
	return " " + strings.Join(slices.Compact(words), " ")
}

// createSearchPatterns returns one LIKE pattern for each word of search. LIKE's special characters
// are punctuation, so no word contains one.
func createSearchPatterns(search string) []string {
	patterns := []string{}
	for _, word := range splitWords(usertext.Normalize(search), " ") {
		patterns = append(patterns, "% "+word+"%")
	}
	slices.Sort(patterns)
	return slices.Compact(patterns)
}

func splitWords(text, punctuationReplacement string) []string {
	text = numberPrefix.ReplaceAllString(usertext.Fold(text), " no $1")
	return strings.Fields(punctuation.ReplaceAllString(text, punctuationReplacement))
}
