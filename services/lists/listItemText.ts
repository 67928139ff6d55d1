import { joinCaption, type Formatter } from '@/services/locale/formatter';
import { toCalendarDate } from '@/services/units/calendarDate';

import type { ListItem } from './listItem';
import { calculateRestDuration } from './restDuration';

/** "Added 2 Nov 2025 · 14 months". Only a humidor row with cigars left has the time rested. */
export function describeDateAdded(
  { list, addedOn, quantity }: ListItem,
  now: Date,
  { t, formatDate }: Formatter,
): string {
  if (addedOn === toCalendarDate(now)) return t('lists.addedToday');
  const { unit, count } = calculateRestDuration(addedOn, now);
  return joinCaption(
    t('lists.addedOn', { date: formatDate(addedOn) }),
    list === 'humidor' && quantity > 0 && t(`lists.restDurations.${unit}`, { count }),
  );
}

/** "€22.00 each · box code". Empty for a row with neither price nor notes. */
export function describePriceAndNotes(
  { priceCents, currency, notes }: ListItem,
  { t, formatPrice }: Formatter,
): string {
  return joinCaption(
    priceCents !== null && t('lists.unitPrice', { price: formatPrice(priceCents, currency) }),
    ...notes.split('\n'),
  );
}
