import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { fileStorage, type FileStorage } from './fileStorage';
import { networkMonitor, type NetworkMonitor } from './networkMonitor';
import { pdfPrinter, type PdfPrinter } from './pdfPrinter';
import { photoPicker, type PhotoPicker } from './photoPicker';
import { photoStorage, type PhotoStorage } from './photoStorage';
import { sharing, type Sharing } from './sharing';
import { SystemDatePicker, type DatePickerProps } from './SystemDatePicker';
import { tokenStorage, type TokenStorage } from './tokenStorage';

export interface DeviceServices {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  photos: PhotoStorage;
  photoPicker: PhotoPicker;
  files: FileStorage;
  pdf: PdfPrinter;
  sharing: Sharing;
  network: NetworkMonitor;
  DatePicker: ComponentType<DatePickerProps>;
  clock: { now: () => Date };
  createId: () => string;
}

export const deviceServices: DeviceServices = {
  storage: AsyncStorage,
  tokenStorage,
  photos: photoStorage,
  photoPicker,
  files: fileStorage,
  pdf: pdfPrinter,
  sharing,
  network: networkMonitor,
  DatePicker: SystemDatePicker,
  clock: { now: () => new Date() },
  createId: randomUUID,
};
