import catalogue from '@/assets/catalogue.json';
import { acceptsFlavours, FLAVOUR_FAMILIES } from '@/services/tastings/flavours';
import {
  calculateFinalScore,
  MAX_PHASE_SCORE,
  PHASES,
  type Phase,
  type PhaseNote,
} from '@/services/tastings/phases';
import { copyCatalogueDetails } from '@/services/tastings/prefill';
import {
  BURNS,
  createPhotoFields,
  createTasting,
  DRAWS,
  STRENGTHS,
  type Tasting,
} from '@/services/tastings/tasting';
import { toCalendarDate } from '@/services/units/calendarDate';
import { subDays } from 'date-fns';
import { clamp, invariant, range, uniq } from 'es-toolkit';

// The cigars are real; the scores and notes are generated and say nothing about them.

const FIRST_CIGAR_IDS = [
  'cu-partagas-serie-d-no-4',
  'ni-my-father-le-bijou-1922-torpedo',
  'it-toscano-originale',
  'do-ashton-symmetry-robusto',
  'cu-montecristo-no-2',
  'hn-eiroa-classic-prensado',
  'cu-partagas-serie-d-no-4',
];

const NOTES: Record<Phase, string[]> = {
  appearance: ['Oily wrapper with fine veins.', 'Even colour and a neat cap.', ''],
  coldDraw: ['Springy, even fill. Raisin on the draw.', 'A little firm under the band.'],
  first: ['Peppery start that settles quickly.', 'Gentle opening, with plenty of smoke.'],
  second: ['Rounder now, and the ash holds well.', 'Needed one touch-up. Sweeter than before.'],
  final: ['Strength builds but it stays cool.', 'Turns a little bitter near the band.', ''],
  overall: ['Balanced, with a long finish.', 'Could use another year of rest.', ''],
};

const DESCRIPTIONS = [
  'Dense and earthy, turning to cocoa halfway. The best of the box so far.',
  'An easy hour on the terrace. Little change, but nothing out of place.',
  'Slow to open, then very good in the second third.',
];

const PAIRINGS = ['aged rum', 'espresso', 'still water', 'black tea', ''];
const FLAVOURS = FLAVOUR_FAMILIES.flatMap((family) => family.flavours.slice(0, 2));

type PickItem = <Item>(items: readonly Item[]) => Item;

/** The Park–Miller generator, so that every run produces the same samples. */
function createSeededPicker(): PickItem {
  let state = 2027;
  return (items) => {
    state = (state * 48271) % 2147483647;
    const item = items[state % items.length];
    invariant(item !== undefined, 'items must not be empty');
    return item;
  };
}

function createPhaseNotes(pickItem: PickItem): PhaseNote[] {
  const typicalScore = pickItem([7, 8, 8, 9, 9]);
  return PHASES.map((phase) => ({
    phase,
    score: clamp(typicalScore + pickItem([-1, 0, 0, 1, 1]), MAX_PHASE_SCORE),
    notes: pickItem(NOTES[phase]),
    flavours: acceptsFlavours(phase) ? uniq([pickItem(FLAVOURS), pickItem(FLAVOURS)]) : [],
  }));
}

/** Newest first, starting two days before `now`. */
export function createSampleTastings(count: number, now: Date): Tasting[] {
  const pickItem = createSeededPicker();
  const firstCigars = FIRST_CIGAR_IDS.map((id) =>
    catalogue.cigars.find((cigar) => cigar.id === id),
  );

  return range(count).map((index) => {
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    const tastedAt = subDays(now, 2 + 3 * index);
    const details = copyCatalogueDetails(firstCigars[index] ?? pickItem(catalogue.cigars), 'EUR');
    const fields = { ...details, ...createPhotoFields(null), tastedOn: toCalendarDate(tastedAt) };
    const phases = createPhaseNotes(pickItem);
    return {
      ...createTasting(id, fields, tastedAt),
      phases,
      finalScore: calculateFinalScore(phases),
      overall: pickItem(DESCRIPTIONS),
      strength: pickItem(STRENGTHS),
      draw: pickItem(DRAWS),
      burn: pickItem(BURNS),
      pairing: pickItem(PAIRINGS),
      isFavourite: index % 7 === 0,
    };
  });
}
