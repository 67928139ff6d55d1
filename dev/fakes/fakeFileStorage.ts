import type { FileStorage } from '@/services/device/fileStorage';

export function createFakeFileStorage(): FileStorage {
  const documents = new Map<string, string>();

  return {
    readDocument: async (fileName) => documents.get(fileName) ?? null,
    async writeDocument(fileName, text) {
      documents.set(fileName, text);
    },
  };
}
