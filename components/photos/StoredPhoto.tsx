import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';

interface StoredPhotoProps {
  photoName: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent. It stays transparent if the file cannot be loaded. */
export function StoredPhoto({ photoName, fit }: StoredPhotoProps): ReactElement {
  const { photos } = useServices();

  return (
    <Image
      source={{ uri: photos.getPhotoUri(photoName) }}
      recyclingKey={photoName}
      contentFit={fit}
      // A disk cache would keep a copy of the photo after its tasting is deleted.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
