import { differenceInCalendarDays, differenceInMonths } from 'date-fns';

import { parseCalendarDate } from '@/services/units/calendarDate';

// Each unit takes over once the smaller one would need a large count.
const MIN_DAYS_FOR_WEEKS = 14;
const MIN_MONTHS = 2;
const MIN_MONTHS_FOR_YEARS = 36;

interface RestDuration {
  unit: 'days' | 'weeks' | 'months' | 'years';
  count: number;
}

/** Rounded down. A future `addedOn`, as synced from another time zone, gives 0 days. */
export function calculateRestDuration(addedOn: string, now: Date): RestDuration {
  const addedAt = parseCalendarDate(addedOn);
  const monthCount = differenceInMonths(now, addedAt);
  const dayCount = differenceInCalendarDays(now, addedAt);

  if (monthCount >= MIN_MONTHS_FOR_YEARS) {
    return { unit: 'years', count: Math.floor(monthCount / 12) };
  }
  if (monthCount >= MIN_MONTHS) return { unit: 'months', count: monthCount };
  if (dayCount >= MIN_DAYS_FOR_WEEKS) return { unit: 'weeks', count: Math.floor(dayCount / 7) };
  return { unit: 'days', count: Math.max(0, dayCount) };
}
