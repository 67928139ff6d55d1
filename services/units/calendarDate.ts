import { lightFormat, parseISO } from 'date-fns';

/** `YYYY-MM-DD` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Local midnight of that day. `new Date(calendarDate)` would be midnight in UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}
