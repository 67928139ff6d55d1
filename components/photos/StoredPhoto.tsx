import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';

interface StoredPhotoProps extends Pick<ImageProps, 'allowDownscaling' | 'onLoad'> {
  photoName: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent. It stays transparent if the file cannot be loaded. */
export function StoredPhoto({ photoName, fit, ...imageProps }: StoredPhotoProps): ReactElement {
  const { photos } = useServices();

  return (
    <Image
      {...imageProps}
      source={{ uri: photos.getPhotoUri(photoName) }}
      recyclingKey={photoName}
      contentFit={fit}
      // A disk cache would keep a copy of the photo after its tasting is deleted.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
