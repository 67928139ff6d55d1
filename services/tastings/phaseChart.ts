import type { TFunction } from 'i18next';

import { listPhaseNotes, MAX_PHASE_SCORE, PHASES, type Phase, type PhaseNote } from './phases';

export const CHART_WIDTH = 330;
export const CHART_HEIGHT = 76;
export const POINT_RADIUS = 12;

// Most scores lie between 6 and 10; the axis extends lower only when a score needs it.
const DEFAULT_AXIS_MINIMUM = 6;

export interface ChartPoint {
  phase: Phase;
  score: number;
  x: number;
  y: number;
}

/** The lowest score on an axis that must hold all of `phases`. */
export function getAxisMinimum(phases: readonly PhaseNote[]): number {
  return Math.min(DEFAULT_AXIS_MINIMUM, ...phases.map((note) => note.score ?? MAX_PHASE_SCORE));
}

/** One point for each scored phase, centred in that phase's sixth of the chart. */
export function listChartPoints(phases: readonly PhaseNote[], axisMinimum: number): ChartPoint[] {
  const heightPerScore = (CHART_HEIGHT - 2 * POINT_RADIUS) / (MAX_PHASE_SCORE - axisMinimum);
  return listPhaseNotes(phases).flatMap(({ phase, score }, index) => {
    if (score === null) return [];
    const x = ((index + 0.5) * CHART_WIDTH) / PHASES.length;
    return [{ phase, score, x, y: POINT_RADIUS + (MAX_PHASE_SCORE - score) * heightPerScore }];
  });
}

/** The `points` attribute of an SVG polyline. */
export function formatPolyline(points: readonly ChartPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** The chart's text equivalent: "Appearance 9, First third 8". */
export function describeChartPoints(points: readonly ChartPoint[], t: TFunction): string {
  return points.map(({ phase, score }) => `${t(`phases.${phase}.name`)} ${score}`).join(', ');
}
