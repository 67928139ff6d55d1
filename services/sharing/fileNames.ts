import { deburr } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Tasting } from '@/services/tastings/tasting';

import { formatTastingTitle } from './shareText';

const MAX_TITLE_LENGTH = 80;

type Extension = 'pdf' | 'jpg' | 'csv';

/** ASCII letters, digits and hyphens only, which every mail app and file system keeps intact. */
function createFileName(title: string, calendarDate: string, extension: Extension): string {
  const asciiTitle = deburr(title).slice(0, MAX_TITLE_LENGTH);
  const words = asciiTitle.match(/[a-z\d]+/gi) ?? [];
  return `${['Tercio', ...words, calendarDate].join('-')}.${extension}`;
}

export function createTastingFileName(tasting: Tasting, extension: Extension): string {
  return createFileName(formatTastingTitle(tasting), tasting.tastedOn, extension);
}

export function createArchiveFileName(today: string, extension: Extension, t: TFunction): string {
  return createFileName(t('app.tabs.journal'), today, extension);
}
