import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  /** The result of a pick during which Android terminated the app. */
  getPendingResult: () => Promise<PhotoPickResult>;
  openSettings: () => Promise<void>;
}

function convertResult(result: ImagePicker.ImagePickerResult): PhotoPickResult {
  const uri = result.assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker runs outside the app and needs no permission.
    if (source === 'library') return convertResult(await ImagePicker.launchImageLibraryAsync());

    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    return convertResult(await ImagePicker.launchCameraAsync());
  },

  async getPendingResult() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertResult(result) : { status: 'cancelled' };
  },

  openSettings: () => Linking.openSettings(),
};
