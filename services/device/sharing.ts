import { delay } from 'es-toolkit';
import { File } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import * as ExpoSharing from 'expo-sharing';
import type { RefObject } from 'react';
import { Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { allocateExportFile, removeExpiredFiles } from './exportFiles';

export interface MailDraft {
  subject: string;
  body: string;
  attachmentUri: string;
}

export interface Sharing {
  /** Writes `text` as UTF-8 and returns the URI of a temporary file. */
  writeTextFile: (text: string, fileName: string) => Promise<string>;
  /** Returns the URI of a temporary JPEG file. The view must set `collapsable={false}`. */
  captureView: (view: RefObject<View | null>, fileName: string) => Promise<string>;
  /** Only for a file that was never shared: a shared one is left to `removeExpiredFiles`. */
  removeFile: (uri: string) => Promise<void>;
  removeExpiredFiles: () => Promise<void>;
  canComposeMail: () => Promise<boolean>;
  /** Has no result, because Android reports "sent" whatever the user did. */
  composeMail: (draft: MailDraft) => Promise<void>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** Android drops `message`: neither expo-sharing nor `Share` sends a file with text there. */
  shareImage: (uri: string, message: string) => Promise<void>;
}

const SHARE_RESULT_TIMEOUT_MS = 1000;

export const sharing: Sharing = {
  async writeTextFile(text, fileName) {
    const file = allocateExportFile(fileName);
    file.create();
    // As bytes, so that no native string conversion can drop a byte-order mark.
    file.write(new TextEncoder().encode(text));
    return file.uri;
  },

  async captureView(view, fileName) {
    // No width or height: iOS reads them as points and Android as pixels.
    const base64 = await captureRef(view, { format: 'jpg', quality: 0.95, result: 'base64' });
    const file = allocateExportFile(fileName);
    file.create();
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },

  removeFile: async (uri) => new File(uri).delete(),

  removeExpiredFiles,

  canComposeMail: () => MailComposer.isAvailableAsync(),

  async composeMail({ subject, body, attachmentUri }) {
    await MailComposer.composeAsync({ subject, body, attachments: [attachmentUri] });
  },

  shareFile: (uri, mimeType) => ExpoSharing.shareAsync(uri, { mimeType }),

  async shareImage(uri, message) {
    if (Platform.OS === 'android') return ExpoSharing.shareAsync(uri, { mimeType: 'image/jpeg' });
    // `Share.share` never settles if the user picks an activity and then cancels it.
    await Promise.race([Share.share({ url: uri, message }), delay(SHARE_RESULT_TIMEOUT_MS)]);
  },
};
