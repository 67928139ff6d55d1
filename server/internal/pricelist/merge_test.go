package pricelist

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func buildPrice(code string, packPriceCents int, month time.Month) Price {
	return Price{
		Code: code, Category: "cigar", Name: "ALFA", PackSize: 5, PackPriceCents: packPriceCents,
		ValidOn: time.Date(2026, month, 1, 0, 0, 0, 0, time.UTC),
	}
}

func buildList(prices ...Price) List {
	return List{File: "sigari.pdf", Category: "cigar", ValidOn: prices[0].ValidOn, Prices: prices}
}

func getCodes(prices []Price) []string {
	var codes []string
	for _, price := range prices {
		codes = append(codes, price.Code)
	}
	return codes
}

func TestMergeUpdatesRowsInPlaceAndAppendsNewCodes(t *testing.T) {
	existing := []Price{buildPrice("2", 500, time.May)}
	list := buildList(buildPrice("1", 100, time.June), buildPrice("2", 600, time.June))

	actual, _ := mergeLists(existing, []List{list}, false)

	assert.Equal(t, []Price{buildPrice("2", 600, time.June), buildPrice("1", 100, time.June)}, actual)
}

func TestMergeKeepsPriceThatIsNewerThanList(t *testing.T) {
	expected := []Price{buildPrice("1", 600, time.June)}

	actual, _ := mergeLists(expected, []List{buildList(buildPrice("1", 500, time.May))}, false)

	assert.Equal(t, expected, actual)
}

func TestMergeTakesLatestOfSeveralLists(t *testing.T) {
	lists := []List{buildList(buildPrice("1", 600, time.June)), buildList(buildPrice("1", 500, time.May))}

	actual, _ := mergeLists(nil, lists, false)

	assert.Equal(t, []Price{buildPrice("1", 600, time.June)}, actual)
}

func TestMergeRemovesAbsentCodeOnlyWhenPruning(t *testing.T) {
	existing := []Price{buildPrice("1", 500, time.May)}
	lists := []List{buildList(buildPrice("2", 500, time.June))}

	for shouldPrune, expected := range map[bool][]string{false: {"1", "2"}, true: {"2"}} {
		actual, _ := mergeLists(existing, lists, shouldPrune)

		assert.Equal(t, expected, getCodes(actual), "shouldPrune=%t", shouldPrune)
	}
}

func TestPruneKeepsCategoryThatWasNotImported(t *testing.T) {
	cigarillo := buildPrice("1", 500, time.May)
	cigarillo.Category = "cigarillo"

	actual, _ := mergeLists([]Price{cigarillo}, []List{buildList(buildPrice("2", 500, time.June))}, true)

	assert.Equal(t, []string{"2", "1"}, getCodes(actual))
}

func TestPruneKeepsCodeThatIsNewerThanList(t *testing.T) {
	lists := []List{buildList(buildPrice("2", 500, time.May))}

	actual, _ := mergeLists([]Price{buildPrice("1", 500, time.June)}, lists, true)

	assert.Equal(t, []string{"1", "2"}, getCodes(actual))
}

func TestPruneKeepsCodeOfUnreadableRow(t *testing.T) {
	list := buildList(buildPrice("2", 500, time.June))
	list.UnreadableRows = []UnreadableRow{{Text: "1 ALFA JJ 200,00 5,00"}}

	actual, _ := mergeLists([]Price{buildPrice("1", 500, time.May)}, []List{list}, true)

	assert.Equal(t, []string{"1", "2"}, getCodes(actual))
}

func TestReportDescribesEachKindOfChange(t *testing.T) {
	existing := []Price{
		buildPrice("1", 500, time.May), buildPrice("2", 500, time.May),
		buildPrice("3", 500, time.May), buildPrice("4", 500, time.July),
	}
	lists := []List{buildList(
		buildPrice("1", 500, time.June), buildPrice("2", 605, time.June),
		buildPrice("4", 400, time.June), buildPrice("5", 700, time.June),
	)}
	_, changes := mergeLists(existing, lists, false)

	actual := Report{Changes: changes, Lists: lists}.String()

	expected := `added 5 ALFA (cigar, pack of 5, €7.00)
changed 2 ALFA (cigar, pack of 5, €5.00) -> ALFA (cigar, pack of 5, €6.05)
absent 3 ALFA (cigar, pack of 5, €5.00)
sigari.pdf: cigar list of 2026-06-01, 4 read, 0 unreadable
1 added, 1 changed, 1 unchanged, 0 removed
1 ignored: the table has a later valid_on than the list
1 absent from the lists and kept; if the lists are complete, run again with --prune
`
	assert.Equal(t, expected, actual)
}
