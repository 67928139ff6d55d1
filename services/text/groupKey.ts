import { memoize } from 'es-toolkit';

import { foldText } from './characters';

/**
 * Equal for texts that differ only in case, accents or spacing. Memoized, because a journal repeats
 * few distinct brands and vitolas many times.
 */
export const createGroupKey = memoize((text: string): string =>
  foldText(text).replace(/\s+/g, ' ').trim(),
);
