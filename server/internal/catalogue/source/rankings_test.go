package source

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBuildGivesPublicationOneSpelling(t *testing.T) {
	f := newFixture(t)
	f.setCell("best_2015.csv", 3, "publication", "REVIEW")

	assert.Equal(t, "Review", f.buildCatalogue().Best2015[1].Publication)
}
