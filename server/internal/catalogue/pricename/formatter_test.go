package pricename

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormat(t *testing.T) {
	formatter := NewFormatter(
		[]string{"H. Upmann", "José L. Piedra", "CAO", "VegaFina", "San Cristóbal", "San Cristóbal de La Habana"},
		[]string{"OpusX PerfecXion", "TAA 2015", "Línea 1935"},
	)
	cases := map[string]struct{ name, expected string }{
		"capitalizes words":                     {"ALFA AÑEJO BOX-PRESSED", "Alfa Añejo Box-Pressed"},
		"keeps roman numerals":                  {"SIGLO VI XVIII MMXXV", "Siglo VI XVIII MMXXV"},
		"takes no word for a roman numeral":     {"MI MIX DI MIL", "Mi Mix di Mil"},
		"keeps initials":                        {"E.R.H. SERIE D", "E.R.H. Serie D"},
		"keeps initialisms":                     {"AJF LCDH XXL", "AJF LCDH XXL"},
		"keeps product codes":                   {"FT114 464T VINTAGE1990", "FT114 464T Vintage1990"},
		"capitalizes the number sign":           {"ALFA NO. 4 NO.5 N.2", "Alfa No. 4 No.5 N.2"},
		"lowers the x of a size":                {"OPUS X 52X6 5 X 54", "Opus X 52x6 5 x 54"},
		"lowers ordinals and possessives":       {"KING'S 10TH MEHARI’S", "King's 10th Mehari’s"},
		"lowers particles between words":        {"DE OLIFANT FLOR DE ORO", "De Olifant Flor de Oro"},
		"lowers an elided particle":             {"SPINGARDA D'ANGHIARI", "Spingarda d'Anghiari"},
		"lowers the article only after of":      {"ALFA THE YEAR OF THE OX", "Alfa The Year of the Ox"},
		"restores a brand's spacing":            {"H.UPMANN MAGNUM 46", "H. Upmann Magnum 46"},
		"restores a brand's accents":            {"JOSE' L. PIEDRA BREVAS", "José L. Piedra Brevas"},
		"restores a brand's capitals":           {"C.A.O. - VEGAFINA", "CAO - VegaFina"},
		"prefers the longest brand":             {"SAN CRISTOBAL DE LA HABANA", "San Cristóbal de La Habana"},
		"matches a brand by whole words only":   {"CAOBA", "Caoba"},
		"uses the capitals of cigar names":      {"OPUSX PERFECXION TAA", "OpusX PerfecXion TAA"},
		"adds no accent outside a brand's name": {"LINEA CLASSICA", "Linea Classica"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, formatter.Format(testCase.name))
		})
	}
}
