import { randomUUID } from 'node:crypto';

import { FAKE_NOW } from '@/dev/fakes/fakeServices';
import { createI18n } from '@/i18n/createI18n';
import type { ListItem } from '@/services/lists/listItem';
import { createFormatter } from '@/services/locale/formatter';
import { resolveLocale } from '@/services/locale/locale';
import { calculateFinalScore, createEmptyPhaseNote, PHASES } from '@/services/tastings/phases';
import { createEmptyDetails } from '@/services/tastings/prefill';
import {
  createPhotoFields,
  createTasting,
  type EntryFields,
  type Tasting,
} from '@/services/tastings/tasting';
import type { LengthUnit } from '@/services/units/length';

export function buildEntryFields(overrides: Partial<EntryFields> = {}): EntryFields {
  return {
    ...createEmptyDetails('EUR'),
    ...createPhotoFields(null),
    name: 'Serie D No. 4',
    brand: 'Partagás',
    tastedOn: '2027-01-06',
    ...overrides,
  };
}

/** `scores` go to the phases in tasting order; the remaining phases are unscored. */
export function buildPhases(...scores: (number | null)[]) {
  return PHASES.map((phase, index) => ({
    ...createEmptyPhaseNote(phase),
    score: scores[index] ?? null,
  }));
}

export function buildTasting(overrides: Partial<Tasting> = {}): Tasting {
  return {
    ...createTasting(randomUUID(), buildEntryFields(), FAKE_NOW),
    finalScore: calculateFinalScore(overrides.phases ?? []),
    ...overrides,
  };
}

export function buildListItem(overrides: Partial<ListItem> = {}): ListItem {
  return {
    id: randomUUID(),
    list: 'humidor',
    catalogueCigarId: null,
    label: 'Serie D No. 4',
    brand: 'Partagás',
    quantity: 1,
    addedOn: '2027-01-06',
    priceCents: null,
    currency: 'EUR',
    notes: '',
    updatedAt: FAKE_NOW.toISOString(),
    deleted: false,
    syncState: 'local',
    ...overrides,
  };
}

/** Unique on each call, so that tests can share one server. */
export function buildAccount() {
  const nickname = `taster_${randomUUID().slice(0, 8)}`;
  return { email: `${nickname}@example.com`, password: 'correct horse', nickname };
}

export function buildFormatter(localeTag = 'en-GB', lengthUnit: LengthUnit = 'mm') {
  const [languageCode = null, regionCode = null] = localeTag.split('-');
  const locale = resolveLocale([{ languageCode, regionCode, currencyCode: 'EUR' }], {
    language: null,
    currency: null,
  });
  return createFormatter(createI18n(locale.language).t, locale, lengthUnit);
}
