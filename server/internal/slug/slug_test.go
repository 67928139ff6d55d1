package slug

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFromNameDropsCaseAccentsAndPunctuation(t *testing.T) {
	cases := map[string]string{
		"José L. Piedra":    "jose-l-piedra",
		" Hammer + Sickle ": "hammer-sickle",
		"ANTAÑO No.4":       "antano-no-4",
		"-":                 "",
	}
	for name, expected := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, FromName(name))
		})
	}
}
