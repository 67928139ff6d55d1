package source

import (
	"cmp"
	"fmt"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/csvtable"
	"tercio/server/internal/slug"
)

var (
	rankRange  = csvtable.Range{Min: 1, Max: 100}
	scoreRange = csvtable.Range{Min: 0, Max: 100}
)

func (b *builder) readRankings() {
	table := b.readTable("best_2015.csv", csvtable.Schema{Required: []string{"publication", "rank", "cigar_id", "score"}})
	rankings := csvtable.NewIndex[apigen.Ranking](table)
	b.file.Best2015 = make([]apigen.Ranking, len(table.Rows))
	// The app groups rankings by the text of publication, so its first spelling applies to every row.
	publicationByKey := map[string]string{}
	for index, row := range table.Rows {
		publication := getShortText(row, "publication")
		key := slug.FromName(publication)
		publicationByKey[key] = cmp.Or(publicationByKey[key], publication)
		ranking := apigen.Ranking{
			Publication: publicationByKey[key],
			Rank:        row.GetInt("rank", rankRange),
			CigarID:     getID(row, "cigar_id"),
			Score:       row.GetOptionalInt("score", scoreRange),
		}
		b.cigars.Resolve(row, "cigar_id", ranking.CigarID)
		if ranking.Rank != 0 {
			rankings.Add(row, "rank", fmt.Sprintf("%s/%d", key, ranking.Rank), ranking)
		}
		b.file.Best2015[index] = ranking
	}
}
