import type { DeviceServices } from '@/services/device/deviceServices';

import { createFakeFileStorage } from '@/dev/fakes/fakeFileStorage';
import { createFakeTokenStorage } from '@/dev/fakes/fakeTokenStorage';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserPhotoStorage } from './browserPhotoStorage';
import { browserPdfPrinter, browserSharing } from './browserSharing';
import './preview.css';

/** Replaces the device services that do not work in a browser. */
export async function createBrowserServices(device: DeviceServices): Promise<DeviceServices> {
  return {
    ...device,
    tokenStorage: createFakeTokenStorage(device.storage),
    photos: await createBrowserPhotoStorage(),
    photoPicker: {
      ...device.photoPicker,
      openSettings: async () => console.info('A phone would open the system settings.'),
    },
    files: createFakeFileStorage(),
    pdf: browserPdfPrinter,
    sharing: browserSharing,
    DatePicker: BrowserDatePicker,
  };
}
