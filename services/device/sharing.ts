import * as ExpoSharing from 'expo-sharing';

export interface Sharing {
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}

export const sharing: Sharing = {
  shareFile: (uri, mimeType) => ExpoSharing.shareAsync(uri, { mimeType }),
};
