import { encodeJpeg, type JpegOptions } from '@/services/device/encodeJpeg';
import { STORED_PHOTO_OPTIONS, type PhotoStorage } from '@/services/device/photoStorage';
import { randomUUID } from 'expo-crypto';

async function encodeToBytes(sourceUri: string, options: JpegOptions): Promise<ArrayBuffer> {
  const response = await fetch(await encodeJpeg(sourceUri, options));
  return response.arrayBuffer();
}

/** Keeps photos in the browser's Cache Storage, so that they survive a reload. */
export async function createBrowserPhotoStorage(): Promise<PhotoStorage> {
  const cache = await caches.open('photos');
  const urisByName = new Map<string, string>();

  function registerPhoto(photoName: string, content: ArrayBuffer): void {
    urisByName.set(photoName, URL.createObjectURL(new Blob([content], { type: 'image/jpeg' })));
  }

  function getPhotoUri(photoName: string): string {
    return urisByName.get(photoName) ?? '';
  }

  async function readPhoto(photoName: string): Promise<ArrayBuffer | null> {
    const response = await cache.match(`/${photoName}`);
    return response?.arrayBuffer() ?? null;
  }

  async function writePhoto(photoName: string, content: ArrayBuffer): Promise<void> {
    await cache.put(`/${photoName}`, new Response(content));
    registerPhoto(photoName, content);
  }

  for (const request of await cache.keys()) {
    const photoName = new URL(request.url).pathname.slice(1);
    const content = await readPhoto(photoName);
    if (content) registerPhoto(photoName, content);
  }

  return {
    getPhotoUri,
    readPhoto,
    writePhoto,
    listPhotoNames: async () => [...urisByName.keys()],

    async importPhoto(sourceUri) {
      const photoName = `${randomUUID()}.jpg`;
      await writePhoto(photoName, await encodeToBytes(sourceUri, STORED_PHOTO_OPTIONS));
      return photoName;
    },

    async readDownscaledBase64(photoName, options) {
      return new Uint8Array(await encodeToBytes(getPhotoUri(photoName), options)).toBase64();
    },

    async removePhoto(photoName) {
      await cache.delete(`/${photoName}`);
      urisByName.delete(photoName);
    },
  };
}
