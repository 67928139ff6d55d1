import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { encodeJpeg, type JpegOptions } from './encodeJpeg';
import { writeFileAtomically } from './writeFileAtomically';

/** Photos are addressed by file name: iOS changes the document directory's path on update. */
export interface PhotoStorage {
  /** Stores a resized JPEG copy of the image and returns its new file name. */
  importPhoto: (sourceUri: string) => Promise<string>;
  getPhotoUri: (photoName: string) => string;
  listPhotoNames: () => Promise<string[]>;
  /** Resolves to null if the file does not exist. */
  readPhoto: (photoName: string) => Promise<ArrayBuffer | null>;
  readDownscaledBase64: (photoName: string, options: JpegOptions) => Promise<string>;
  writePhoto: (photoName: string, content: ArrayBuffer) => Promise<void>;
  removePhoto: (photoName: string) => Promise<void>;
}

// The height limit keeps a very tall image under the server's 5 MB limit.
export const STORED_PHOTO_OPTIONS: JpegOptions = { maxWidth: 1600, maxHeight: 3200, quality: 0.8 };

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(photoName: string): File {
  return new File(getPhotoDirectory(), photoName);
}

export const photoStorage: PhotoStorage = {
  async importPhoto(sourceUri) {
    const photoName = `${randomUUID()}.jpg`;
    const encodedFile = new File(await encodeJpeg(sourceUri, STORED_PHOTO_OPTIONS));
    getPhotoDirectory().create({ idempotent: true });
    await encodedFile.move(getPhotoFile(photoName));
    return photoName;
  },

  getPhotoUri: (photoName) => getPhotoFile(photoName).uri,

  async listPhotoNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  async readPhoto(photoName) {
    const file = getPhotoFile(photoName);
    return file.exists ? file.arrayBuffer() : null;
  },

  async readDownscaledBase64(photoName, options) {
    const encodedFile = new File(await encodeJpeg(getPhotoFile(photoName).uri, options));
    try {
      return await encodedFile.base64();
    } finally {
      encodedFile.delete();
    }
  },

  async writePhoto(photoName, content) {
    getPhotoDirectory().create({ idempotent: true });
    await writeFileAtomically(getPhotoFile(photoName), new Uint8Array(content));
  },

  async removePhoto(photoName) {
    const file = getPhotoFile(photoName);
    if (file.exists) file.delete();
  },
};
