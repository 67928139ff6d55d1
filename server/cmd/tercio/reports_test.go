package main

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/apigen"
	"tercio/server/internal/backend/backendtest"
)

func reportCigar(t *testing.T, fixture *backendtest.Fixture, report apigen.CigarReport) (id string) {
	t.Helper()
	fixture.AdvanceClock(time.Second)
	report.ID = uuid.New()
	require.NoError(t, fixture.Reports.Create(t.Context(), report, "192.0.2.1"))
	return report.ID.String()
}

func TestReportsListGroupsByCigarIgnoringCaseAndAccents(t *testing.T) {
	fixture := newCommandFixture(t)
	reportCigar(t, fixture, apigen.CigarReport{Brand: "Partagás", Name: "Serie D No. 5"})
	id := reportCigar(t, fixture, apigen.CigarReport{Brand: "Partagás", Name: "Serie D No. 4"})
	reportCigar(t, fixture, apigen.CigarReport{Brand: "PARTAGAS", Name: " serie d  no 4", Country: "CU"})

	actual := strings.Split(strings.TrimSpace(mustRunCommand(t, "reports", "list")), "\n")

	require.Len(t, actual, 3)
	assert.Regexp(t, id+` +2 +\S+ +CU +"Partagás" +"Serie D No. 4"$`, actual[1])
	assert.Regexp(t, ` 1 +\S+ +- +"Partagás" +"Serie D No. 5"$`, actual[2])
}

func TestReportsListEscapesControlCharacters(t *testing.T) {
	fixture := newCommandFixture(t)
	reportCigar(t, fixture, apigen.CigarReport{Brand: "a\x1b[2Jb", Name: "c\nd\u202e"})

	actual := mustRunCommand(t, "reports", "list")

	assert.Contains(t, actual, `"a\x1b[2Jb"  "c\nd\u202e"`)
}

func TestReportsResolveClosesAllReportsOfOneCigar(t *testing.T) {
	fixture := newCommandFixture(t)
	id := reportCigar(t, fixture, apigen.CigarReport{Brand: "Partagás", Name: "Lusitanias"})
	reportCigar(t, fixture, apigen.CigarReport{Brand: "partagas", Name: "Lusitanias"})
	reportCigar(t, fixture, apigen.CigarReport{Brand: "Partagás", Name: "Shorts"})

	mustRunCommand(t, "reports", "resolve", id)

	actual := mustRunCommand(t, "reports", "list")
	assert.NotContains(t, actual, "Lusitanias")
	assert.Contains(t, actual, "Shorts")
}
