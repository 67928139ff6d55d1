import { execFileSync } from 'node:child_process';

// A process reads its time zone once, so each case runs in a process of its own.
function evaluateInTimeZone(timeZone: string, expression: string) {
  const script = `
    const { parseCalendarDate, toCalendarDate } = require('./services/units/calendarDate.ts');
    ${expression}`;
  const env = { ...process.env, TZ: timeZone };
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env,
    encoding: 'utf8',
  }).trim();
}

test('2026-03-29 is 29 March in Los Angeles', () => {
  const actual = evaluateInTimeZone(
    'America/Los_Angeles',
    `parseCalendarDate('2026-03-29').toDateString()`,
  );

  expect(actual).toBe('Sun Mar 29 2026');
});

test('00:30 on 15 July in Rome is 15 July', () => {
  const actual = evaluateInTimeZone(
    'Europe/Rome',
    `toCalendarDate(new Date('2026-07-15T00:30+02:00'))`,
  );

  expect(actual).toBe('2026-07-15');
});
