import {
  countUnreadRows,
  formatMessageDay,
  formatMessageTime,
  listChatRows,
} from '@/services/chat/chatRows';
import { canSendDraft } from '@/services/chat/messageText';
import { EMPTY_TIMELINE } from '@/services/chat/timeline';

import { buildFormatter } from '../../support/builders';
import { OTHER_USER } from '../../support/chatSteps';

/** `localTime` is in the device's time zone. */
function toTimestamp(localTime: string) {
  return new Date(localTime).toISOString();
}

test('a day starts at local midnight', () => {
  const messages = ['2027-01-07T09:00', '2027-01-07T23:59', '2027-01-08T00:01'].map((time) => ({
    id: time,
    userId: OTHER_USER.id,
    nickname: OTHER_USER.nickname,
    text: 'Hello',
    sentAt: toTimestamp(time),
  }));

  const actual = listChatRows(
    { ...EMPTY_TIMELINE, messages },
    { outbox: [], hiddenMessageIds: [], blockedUsers: [] },
    OTHER_USER,
  );

  expect(actual.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('the unread count excludes older pages and the user’s own messages', () => {
  const read = { id: 'read', isOwn: false };
  const rows = [
    { id: 'older', isOwn: false },
    read,
    { id: 'new', isOwn: false },
    { id: 'own', isOwn: true },
  ];

  expect(countUnreadRows(rows, [read])).toBe(1);
});

test.each([
  ['2027-01-08T00:01', 'en-GB', 'Today'],
  ['2027-01-07T23:59', 'en-GB', 'Yesterday'],
  ['2027-01-06T23:59', 'en-GB', '6 January 2027'],
  ['2027-01-06T23:59', 'it-IT', '6 gennaio 2027'],
])('on 8 January, the day of %s in %s is "%s"', (time, localeTag, expected) => {
  const actual = formatMessageDay(
    toTimestamp(time),
    new Date('2027-01-08T12:00'),
    buildFormatter(localeTag),
  );

  expect(actual).toBe(expected);
});

test.each([
  ['it-IT', '21:04'],
  ['en-US', '9:04 PM'],
])('the time in %s is "%s"', (localeTag, expected) => {
  expect(formatMessageTime(toTimestamp('2027-01-08T21:04'), buildFormatter(localeTag))).toBe(
    expected,
  );
});

test.each([
  ['one character', true, 'a'],
  ['500 emoji', true, '🍂'.repeat(500)],
  ['500 characters between spaces', true, ` ${'a'.repeat(500)}\n`],
  ['501 emoji', false, '🍂'.repeat(501)],
  ['white space', false, ' \n'],
  ['a NUL character', false, '\0'],
])('canSendDraft for %s is %s', (_, expected, draft) => {
  expect(canSendDraft(draft)).toBe(expected);
});
