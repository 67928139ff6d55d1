package pricelist

import (
	"strings"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/catalogue/sourcefile"
)

const (
	cigarHeader = "Codice Sigari Conf.ne €/kg conv.le €/conf.ne\n"
	validRow    = "9 OMEGA da 5 pezzi 200,00 5,00"
)

func buildPage(rows ...string) string {
	return cigarHeader + strings.Join(rows, "\n") + "\nLISTINO AGGIORNATO AL 30/12/2026\n\f"
}

func parseTestList(t *testing.T, text string) List {
	t.Helper()
	list, err := parseList(text)
	require.NoError(t, err)
	return list
}

func TestParseListReadsEveryColumnOfRow(t *testing.T) {
	list := parseTestList(t, buildPage("101 2012 ALFA DA 10 SIGARI 20 da 25 pezzi 9.604,00 1.200,50"))

	expected := []Price{{
		Code: "101", Category: "cigar", Name: "2012 ALFA DA 10 SIGARI 20", PackSize: 25, PackPriceCents: 120050,
		ValidOn: time.Date(2026, 12, 30, 0, 0, 0, 0, time.UTC), SourceID: "adm_sigari_2026-12-30",
	}}
	assert.Equal(t, expected, list.Prices)
}

func TestParseListTakesCategoryFromHeader(t *testing.T) {
	list := parseTestList(t, strings.Replace(buildPage(validRow), "Sigari", "Sigaretti", 1))

	assert.EqualValues(t, "cigarillo", list.Prices[0].Category)
}

func TestParseListReadsPackVariants(t *testing.T) {
	cases := map[string]int{
		"da 1 pezzo": 1, "da5 pezzi": 5, "da 20pezzi": 20, "de 25 pezzi": 25, "a 20 pezzi": 20, "da 6 sigari": 6,
	}
	for pack, expected := range cases {
		t.Run(pack, func(t *testing.T) {
			list := parseTestList(t, buildPage("1 ALFA "+pack+" 200,00 5,00"))

			require.Len(t, list.Prices, 1)
			assert.Equal(t, expected, list.Prices[0].PackSize)
		})
	}
}

func TestParseListReadsDateVariants(t *testing.T) {
	for date, expected := range map[string]string{"ALL'11/12/2026": "2026-12-11", "AL 4/12/2026": "2026-12-04"} {
		t.Run(date, func(t *testing.T) {
			list := parseTestList(t, cigarHeader+validRow+"\nLISTINO AGGIORNATO "+date)

			assert.Equal(t, expected, list.ValidOn.Format(time.DateOnly))
		})
	}
}

func TestParseListJoinsWrappedNameThatEndsInDigits(t *testing.T) {
	list := parseTestList(t, buildPage("101", "ALFA PERFECTO 5 X", "54", "da 25 pezzi 5.500,00 687,50"))

	require.Len(t, list.Prices, 1)
	assert.Equal(t, "101", list.Prices[0].Code)
	assert.Equal(t, "ALFA PERFECTO 5 X 54", list.Prices[0].Name)
}

func TestParseListNamesUnreadableRowAndReadsNextOne(t *testing.T) {
	cases := map[string]struct{ lines, expected string }{
		"no pack size":           {"2 ALFA JJ 200,00 5,00", "2 ALFA JJ 200,00 5,00"},
		"no price":               {"2 ALFA da 5 pezzi", "2 ALFA da 5 pezzi"},
		"zero pack size":         {"2 ALFA da 0 pezzi 200,00 5,00", "2 ALFA da 0 pezzi 200,00 5,00"},
		"zero price":             {"2 ALFA da 5 pezzi 0,00 0,00", "2 ALFA da 5 pezzi 0,00 0,00"},
		"formula as name":        {"2 =A1 da 5 pezzi 200,00 5,00", "2 =A1 da 5 pezzi 200,00 5,00"},
		"duplicate code":         {"1 BETA da 5 pezzi 200,00 5,00", "1 BETA da 5 pezzi 200,00 5,00"},
		"wrapped with bad pack":  {"2\nALFA\nBETA\nJJ 200,00 5,00", "2 ALFA BETA JJ 200,00 5,00"},
		"wrapped with no prices": {"2\nALFA\nBETA", "2 ALFA BETA"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			list := parseTestList(t, buildPage("1 ALFA da 5 pezzi 200,00 5,00")+buildPage(testCase.lines, validRow))

			require.Len(t, list.UnreadableRows, 1)
			assert.Equal(t, 2, list.UnreadableRows[0].Page)
			assert.Equal(t, testCase.expected, list.UnreadableRows[0].Text)
			assert.Equal(t, []string{"1", "9"}, getCodes(list.Prices))
		})
	}
}

func TestParseListRejectsOtherDocuments(t *testing.T) {
	cases := map[string]struct{ text, expected string }{
		"scan without text": {"\f", "not an ADM list"},
		"cigarette list":    {strings.Replace(buildPage(validRow), "Sigari", "Sigarette", 1), "not an ADM list"},
		"no date":           {cigarHeader + validRow, "no date header"},
		"invalid date":      {strings.Replace(buildPage(validRow), "30/12", "30/02", 1), "invalid date header"},
		"no rows":           {buildPage(), "no rows"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := parseList(testCase.text)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

// FuzzParseList checks that the catalogue build reads back every price that the parser accepts.
func FuzzParseList(f *testing.F) {
	f.Add(buildPage(validRow, `1 "ALFA", AÑEJO; da5 pezzi 1.200,00 30,00`))
	f.Add(buildPage("101", "ALFA 5 X", "54", "da 25 pezzi 5.500,00 687,50") + buildPage("2 BETA JJ 200,00 5,00"))
	f.Add(buildPage("007 \xff da 1 pezzo 1,00 99999999999999999999,00"))
	f.Fuzz(func(t *testing.T, text string) {
		list, err := parseList(text)
		if err != nil || len(list.Prices) == 0 {
			return
		}
		data, err := encodeTable(list.Prices)
		require.NoError(t, err)

		var errs sourcefile.ErrorList
		actual, _ := ReadTable(fstest.MapFS{"prices.csv": {Data: data}}, "prices.csv", &errs)

		require.NoError(t, errs.Err())
		assert.Equal(t, list.Prices, actual)
	})
}
