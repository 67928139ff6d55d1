import { File, Paths } from 'expo-file-system';

import { writeFileAtomically } from './writeFileAtomically';

export interface FileStorage {
  /** Resolves to null if the document directory has no such file. */
  readDocument: (fileName: string) => Promise<string | null>;
  writeDocument: (fileName: string, text: string) => Promise<void>;
}

export const fileStorage: FileStorage = {
  async readDocument(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.text() : null;
  },
  writeDocument: (fileName, text) => writeFileAtomically(new File(Paths.document, fileName), text),
};
