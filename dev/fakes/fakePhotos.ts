import type { PhotoPicker, PhotoPickResult } from '@/services/device/photoPicker';
import type { PhotoStorage } from '@/services/device/photoStorage';
import { randomUUID } from 'node:crypto';

// A JPEG of one pixel, which the real server accepts.
const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

export interface FakePhotoStorage extends PhotoStorage {
  directoryUri: string;
  files: Map<string, ArrayBuffer>;
}

export function createFakePhotoStorage(): FakePhotoStorage {
  const files = new Map<string, ArrayBuffer>();

  const photos: FakePhotoStorage = {
    directoryUri: 'file:///documents/photos',
    files,
    async importPhoto() {
      const photoName = `${randomUUID()}.jpg`;
      files.set(photoName, Uint8Array.from(Buffer.from(JPEG_BASE64, 'base64')).buffer);
      return photoName;
    },
    getPhotoUri: (photoName) => `${photos.directoryUri}/${photoName}`,
    listPhotoNames: async () => [...files.keys()],
    readPhoto: async (photoName) => files.get(photoName) ?? null,
    async readDownscaledBase64(photoName) {
      const content = files.get(photoName);
      if (!content) throw new Error(`no file for photoName=${photoName}`);
      return Buffer.from(content).toString('base64');
    },
    async writePhoto(photoName, content) {
      files.set(photoName, content);
    },
    async removePhoto(photoName) {
      files.delete(photoName);
    },
  };
  return photos;
}

export interface FakePhotoPicker extends PhotoPicker {
  nextResult: PhotoPickResult;
  pendingResult: PhotoPickResult;
  hasOpenedSettings: boolean;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    nextResult: { status: 'picked', uri: 'file:///cache/image.jpg' },
    pendingResult: { status: 'cancelled' },
    hasOpenedSettings: false,
    pickPhoto: async () => picker.nextResult,
    getPendingResult: async () => picker.pendingResult,
    async openSettings() {
      picker.hasOpenedSettings = true;
    },
  };
  return picker;
}
