package archive

import (
	"math"

	"tercio/server/internal/apigen"
)

// CalculateFinalScore returns round(10 × mean) of the scored phases, halves up, or nil if none is scored.
func CalculateFinalScore(phases []apigen.PhaseNote) *int {
	scoreSum, scoreCount := 0, 0
	for _, phase := range phases {
		if phase.Score != nil {
			scoreSum += *phase.Score
			scoreCount++
		}
	}
	if scoreCount == 0 {
		return nil
	}
	return new(int(math.Round(float64(10*scoreSum) / float64(scoreCount))))
}
