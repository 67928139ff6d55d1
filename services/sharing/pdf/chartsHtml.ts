import type { TFunction } from 'i18next';

import {
  CHART_HEIGHT,
  CHART_WIDTH,
  formatPolyline,
  getAxisMinimum,
  listChartPoints,
  type ChartPoint,
} from '@/services/tastings/phaseChart';
import { PHASES, type PhaseNote } from '@/services/tastings/phases';

import { html, type Html } from './html';

export function renderScoreRing(finalScore: number): Html {
  return html`<svg class="score-ring" viewBox="-36 -36 72 72">
    <circle r="34" />
    <circle
      r="34"
      class="score-arc"
      pathLength="100"
      stroke-dasharray="${finalScore} 100"
      transform="rotate(-90)"
    />
    <text y="10">${finalScore}</text>
  </svg>`;
}

function renderPoint({ x, y, score }: ChartPoint): Html {
  return html`<line x1="${x}" y1="${y}" x2="${x}" y2="100%" />
    <circle cx="${x}" cy="${y}" r="9" />
    <text x="${x}" y="${y}" dy="3.2">${score}</text>`;
}

export function renderPhaseChart(phases: readonly PhaseNote[], t: TFunction): Html {
  const points = listChartPoints(phases, getAxisMinimum(phases));
  const axisLabels = PHASES.map((phase) => html`<span>${t(`phases.${phase}.shortName`)}</span>`);

  return html`<section class="row chart">
    <h2 class="label">${t('detail.chartTitle')}</h2>
    <svg viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}">
      <polyline points="${formatPolyline(points)}" />
      ${points.map(renderPoint)}
    </svg>
    <div class="chart-axis">${axisLabels}</div>
  </section>`;
}
