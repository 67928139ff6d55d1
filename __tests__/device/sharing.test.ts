import { File } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import * as ExpoSharing from 'expo-sharing';
import { createRef } from 'react';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sharing } from '@/services/device/sharing';

jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('temporary files', () => {
  test('text is written as UTF-8 with its byte-order mark, under the given name', async () => {
    const file = new File(await sharing.writeTextFile('\ufeffá', 'utf8.csv'));

    expect(file.name).toBe('utf8.csv');
    expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa1]);
  });

  test('a captured view is written as JPEG bytes', async () => {
    jest.mocked(captureRef).mockResolvedValue('/9j/');

    const file = new File(await sharing.captureView(createRef(), 'card.jpg'));

    expect([...(await file.bytes())]).toEqual([0xff, 0xd8, 0xff]);
  });

  test('a later export of the same name leaves the earlier file intact', async () => {
    const uri = await sharing.writeTextFile('first', 'same.csv');
    jest.advanceTimersByTime(1);

    await sharing.writeTextFile('second', 'same.csv');

    expect(await new File(uri).text()).toBe('first');
  });

  test('removeFile deletes a file at once', async () => {
    const uri = await sharing.writeTextFile('notes', 'cancelled.csv');

    await sharing.removeFile(uri);

    expect(new File(uri).exists).toBe(false);
  });

  test.each([
    ['keeps', 23, true],
    ['deletes', 24, false],
  ])('removeExpiredFiles %s a file after %d hours', async (_, hourCount, expected) => {
    const uri = await sharing.writeTextFile('notes', `${hourCount}.csv`);
    jest.advanceTimersByTime(hourCount * HOUR_MS);

    await sharing.removeExpiredFiles();

    expect(new File(uri).exists).toBe(expected);
  });
});

describe('mail', () => {
  test.each([true, false])('availability is %s when the system says so', async (expected) => {
    jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(expected);

    expect(await sharing.canComposeMail()).toBe(expected);
  });

  test('the composer gets a plain-text body and the attachment', async () => {
    await sharing.composeMail({ subject: 'Notes', body: '<b>', attachmentUri: 'file:///a.pdf' });

    expect(MailComposer.composeAsync).toHaveBeenCalledWith({
      subject: 'Notes',
      body: '<b>',
      attachments: ['file:///a.pdf'],
    });
  });
});

describe('the share sheet', () => {
  test('gets a file with its MIME type', async () => {
    await sharing.shareFile('file:///a.csv', 'text/csv');

    expect(ExpoSharing.shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv' });
  });

  test('gets the image alone on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await sharing.shareImage('file:///a.jpg', 'Shorts');

    expect(ExpoSharing.shareAsync).toHaveBeenCalledWith('file:///a.jpg', {
      mimeType: 'image/jpeg',
    });
  });

  test('gets the image and the message on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharing.shareImage('file:///a.jpg', 'Shorts');

    expect(Share.share).toHaveBeenCalledWith({ url: 'file:///a.jpg', message: 'Shorts' });
  });

  test('does not block the caller on iOS when it never reports a result', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.spyOn(Share, 'share').mockReturnValue(new Promise(jest.fn()));

    const result = sharing.shareImage('file:///a.jpg', 'Shorts');
    jest.advanceTimersByTime(1000);

    await expect(result).resolves.toBeUndefined();
  });
});
