package portal

import "tercio/server/internal/apigen"

// In pixels. They fit the svg of partials/chart.html.
const (
	chartTop    = 16
	chartHeight = 88
)

const (
	maxPhaseScore = 10
	// Most scores lie between 6 and 10; the axis extends lower only when a score needs it.
	defaultAxisMinimum = 6
)

type phaseChart struct {
	Phases   []apigen.PhaseNotePhase
	Points   []chartPoint
	Segments []chartSegment
}

// chartPoint has a relative x, so that the chart stretches to any width while its circles keep their size.
type chartPoint struct {
	Phase    apigen.PhaseNotePhase
	Score    int
	XPercent float32
	Y        int
}

type chartSegment struct {
	From, To chartPoint
}

// newPhaseChart centres a point in the column of each scored phase.
func newPhaseChart(notes []apigen.PhaseNote) phaseChart {
	var chart phaseChart
	axisMinimum := defaultAxisMinimum
	for _, note := range notes {
		chart.Phases = append(chart.Phases, note.Phase)
		if note.Score != nil {
			axisMinimum = min(axisMinimum, *note.Score)
		}
	}
	for index, note := range notes {
		if note.Score == nil {
			continue
		}
		chart.Points = append(chart.Points, chartPoint{
			Phase:    note.Phase,
			Score:    *note.Score,
			XPercent: 100 * (float32(index) + 0.5) / float32(len(notes)),
			Y:        chartTop + chartHeight*(maxPhaseScore-*note.Score)/(maxPhaseScore-axisMinimum),
		})
	}
	for index := 1; index < len(chart.Points); index++ {
		chart.Segments = append(chart.Segments, chartSegment{From: chart.Points[index-1], To: chart.Points[index]})
	}
	return chart
}
