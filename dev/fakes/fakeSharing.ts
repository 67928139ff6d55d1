import type { PdfPrinter } from '@/services/device/pdfPrinter';
import type { MailDraft, Sharing } from '@/services/device/sharing';

interface FakeSharing extends Sharing {
  /** The temporary files by URI. A PDF's content is its HTML. */
  files: Map<string, string>;
  /** While true, every call that creates a file rejects. */
  isDiskFull: boolean;
  /** A `failing` mail app reports itself available and then rejects. */
  mailApp: 'missing' | 'working' | 'failing';
  mailDrafts: MailDraft[];
  /** One entry each time the share sheet opened. */
  shares: { uri: string; mimeType: string; message?: string }[];
}

export interface FakeSharingServices {
  pdf: PdfPrinter;
  sharing: FakeSharing;
}

export function createFakeSharingServices(): FakeSharingServices {
  const sharing: FakeSharing = {
    files: new Map(),
    isDiskFull: false,
    mailApp: 'missing',
    mailDrafts: [],
    shares: [],
    async writeTextFile(text, fileName) {
      if (sharing.isDiskFull) throw new Error('no space left on device');
      const uri = `file:///exports/${fileName}`;
      sharing.files.set(uri, text);
      return uri;
    },
    captureView: (_, fileName) => sharing.writeTextFile('', fileName),
    async removeFile(uri) {
      sharing.files.delete(uri);
    },
    removeExpiredFiles: async () => sharing.files.clear(),
    canComposeMail: async () => sharing.mailApp !== 'missing',
    async composeMail(draft) {
      if (sharing.mailApp !== 'working') throw new Error(`mailApp is ${sharing.mailApp}`);
      sharing.mailDrafts.push(draft);
    },
    async shareFile(uri, mimeType) {
      sharing.shares.push({ uri, mimeType });
    },
    async shareImage(uri, message) {
      sharing.shares.push({ uri, mimeType: 'image/jpeg', message });
    },
  };

  return {
    sharing,
    pdf: {
      readFonts: async () => ({ regular: '', italic: '', semiBold: '' }),
      printToFile: (html, _, fileName) => sharing.writeTextFile(html, fileName),
    },
  };
}
