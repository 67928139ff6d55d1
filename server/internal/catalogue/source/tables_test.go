package source

import "testing"

func TestBuildRejectsInvalidCell(t *testing.T) {
	cases := []struct{ file, column, value, expected string }{
		{"cigars.csv", "country_code", "Cuba", `cigars.csv:2:2: country_code "Cuba" is not a two-letter ISO 3166`},
		{"cigars.csv", "wrapper_country", "USA", `cigars.csv:2:11: wrapper_country "USA" is not a two-letter ISO 3166`},
		{"cigars.csv", "length_mm", "601", `cigars.csv:2:10: length_mm "601" is not an integer from 20 to 600`},
		{"cigars.csv", "colour", "brown", `cigars.csv:2:13: colour "brown" is not one of [claro `},
		{"cigars.csv", "description_en", "", "cigars.csv:2:16: description_en is empty"},
		{"brands.csv", "history_en", "", "brands.csv:2:3: history_en is empty"},
		{"articles.csv", "section", "news", `articles.csv:2:2: section "news" is not one of [guide `},
		{"italy_prices.csv", "pack_size", "0", `italy_prices.csv:2:4: pack_size "0" is not an integer from 1`},
		{"best_2015.csv", "score", "101", `best_2015.csv:2:4: score "101" is not an integer from 0 to 100`},
	}
	for _, testCase := range cases {
		t.Run(testCase.column, func(t *testing.T) {
			f := newFixture(t)
			f.setCell(testCase.file, 2, testCase.column, testCase.value)

			f.assertSingleError(testCase.expected)
		})
	}
}

func TestBuildRejectsRowThatConflictsWithOtherRows(t *testing.T) {
	cases := map[string]struct{ file, row, expected string }{
		"brand of another country": {
			"cigars.csv", "new,CU,Toscano,,New,,,parejo,,,,,,,,,",
			`cigars.csv:4:3: brand "Toscano" has no matching row in brands.csv`,
		},
		"unknown factory vitola": {
			"cigars.csv", "new,CU,Álfa,,New,,Dalias,parejo,,,,,,,,,",
			`cigars.csv:4:7: factory_vitola "Dalias" has no matching row in vitolas.csv`,
		},
		"duplicate cigar id": {
			"cigars.csv", "cu-alfa-no-4,CU,Álfa,,New,,,parejo,,,,,,,,,",
			`cigars.csv:4:1: id "cu-alfa-no-4" is a duplicate of line 2`,
		},
		"duplicate cigar name": {
			"cigars.csv", "new,IT,Toscano,,BETA,,,tuscan,,,,,,,,,",
			`cigars.csv:4:5: name "BETA" is a duplicate of line 3`,
		},
		"unknown country": {
			"brands.csv", "NI,New,History.,", `brands.csv:4:1: country_code "NI" has no matching row in countries.csv`,
		},
		"country that is not detailed": {
			"brands.csv", "MX,New,History.,", `brands.csv:4:1: country_code "MX" is not detailed`,
		},
		"duplicate brand": {
			"brands.csv", "CU,alfa,History.,", `brands.csv:4:2: name "alfa" is a duplicate of line 2`,
		},
		"duplicate country": {"countries.csv", "cu,true", `countries.csv:5:1: code "cu" is a duplicate of line 2`},
		"duplicate article": {
			"articles.csv", "lighting,guide,true", `articles.csv:3:1: id "lighting" is a duplicate of line 2`,
		},
		"duplicate ADM code": {
			"italy_prices.csv", "001,cigar,NEW,1,100,2026-12-30,",
			`italy_prices.csv:6:1: adm_code "001" is a duplicate of line 2`,
		},
		"link to unknown price": {
			"cigar_price_links.csv", "cu-alfa-no-4,9,false",
			`cigar_price_links.csv:4:2: adm_code "9" has no matching row in italy_prices.csv`,
		},
		"price linked to two cigars": {
			"cigar_price_links.csv", "it-toscano-beta,1,true",
			`cigar_price_links.csv:4:2: adm_code "1" is a duplicate of line 2`,
		},
		"second default price": {
			"cigar_price_links.csv", "cu-alfa-no-4,3,true",
			`cigar_price_links.csv:4:3: is_default "true" is a duplicate of line 2`,
		},
		"no default price": {
			"cigar_price_links.csv", "it-toscano-beta,3,false",
			`cigar_price_links.csv:4:3: is_default must be true in one row of cigar "it-toscano-beta"`,
		},
		"alias of a brand that is not Italian": {
			"tuscan_aliases.csv", "Álfa,New", `tuscan_aliases.csv:3:1: brand "Álfa" has no matching row in brands.csv`,
		},
		"ranking of unknown cigar": {
			"best_2015.csv", "Review,3,new,", `best_2015.csv:4:3: cigar_id "new" has no matching row in cigars.csv`,
		},
		"duplicate rank": {
			"best_2015.csv", "Review,1,it-toscano-beta,", `best_2015.csv:4:2: rank "1" is a duplicate of line 2`,
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.appendRow(testCase.file, testCase.row)

			f.assertSingleError(testCase.expected)
		})
	}
}

func TestBuildRejectsIDThatIsNoSlug(t *testing.T) {
	f := newFixture(t)
	f.appendRow("cigars.csv", "alfa/new,CU,Álfa,,New,,,parejo,,,,,,,,,")

	f.assertSingleError(`cigars.csv:4:1: id "alfa/new" must be words of a-z and 0-9, joined by hyphens`)
}
