package catalogue

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/catalogue/source"
)

func buildTestFile(t *testing.T, version int) []byte {
	t.Helper()
	file, err := source.Build(os.DirFS("source/testdata/valid"))
	require.NoError(t, err)
	file.Version = version
	data, err := Encode(file)
	require.NoError(t, err)
	return data
}

func TestDecodeRejectsInvalidFile(t *testing.T) {
	cases := map[string]struct{ original, replacement, expected string }{
		"malformed JSON":   {`"vitolas":[`, `"vitolas":[[`, "parse JSON"},
		"missing property": {`"cigars":`, `"other":`, `/cigars: property "cigars" is missing`},
		"version zero":     {`"version":1`, `"version":0`, "/version: number must be at least 1"},
		"newer format":     {`"formatVersion":1`, `"formatVersion":2`, "/formatVersion: value is not one of"},
		"unknown enum":     {`"format":"tuscan"`, `"format":"round"`, "/cigars/1/format: value is not one of"},
		"unknown brand":    {`"brandId":"cu-alfa"`, `"brandId":"other"`, `reference to unknown brand "other"`},
		"unknown cigar":    {`"cigarId":"cu-alfa-no-4"`, `"cigarId":"other"`, `reference to unknown cigar "other"`},
		"duplicate id":     {`"code":"MX"`, `"code":"CU"`, `duplicate country "CU"`},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			text := strings.Replace(string(buildTestFile(t, 1)), testCase.original, testCase.replacement, 1)

			_, err := Decode([]byte(text))

			assert.ErrorContains(t, err, "invalid catalogue file: "+testCase.expected)
		})
	}
}
