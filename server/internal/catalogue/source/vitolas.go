package source

import (
	"cmp"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/csvtable"
	"tercio/server/internal/slug"
)

func (b *builder) readVitolas() {
	table := b.readTable("vitolas.csv", csvtable.Schema{
		Required: []string{"factory_name", "common_name", "ring_gauge", "length_mm", "shape"},
	})
	b.vitolas = csvtable.NewIndex[apigen.FactoryVitola](table)
	b.file.Vitolas = make([]apigen.FactoryVitola, len(table.Rows))
	for index, row := range table.Rows {
		vitola := apigen.FactoryVitola{
			FactoryName: getShortText(row, "factory_name"),
			CommonName:  getShortText(row, "common_name"),
			RingGauge:   row.GetInt("ring_gauge", ringGaugeRange),
			LengthMm:    row.GetInt("length_mm", lengthMmRange),
			Format:      csvtable.GetEnum(row, "shape", shapes),
		}
		b.vitolas.Add(row, "factory_name", slug.FromName(vitola.FactoryName), vitola)
		b.file.Vitolas[index] = vitola
	}
}

// unifyVitolaSpellings gives each vitola the spelling of vitolas.csv, or else that of its first
// cigar, because the app groups cigars by this text.
func (b *builder) unifyVitolaSpellings() {
	spellingByKey := map[string]string{}
	for _, vitola := range b.file.Vitolas {
		spellingByKey[slug.FromName(vitola.CommonName)] = vitola.CommonName
	}
	for _, cigar := range b.file.Cigars {
		if cigar.Vitola != nil {
			key := slug.FromName(*cigar.Vitola)
			spellingByKey[key] = cmp.Or(spellingByKey[key], *cigar.Vitola)
			*cigar.Vitola = spellingByKey[key]
		}
	}
}
