import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { cedarColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useStores } from '@/hooks/useStores';
import type { Tasting } from '@/services/tastings/tasting';

/** The photo or the illustration, with the favourite button in its corner. */
export function TastingHero({ tasting }: { tasting: Tasting }): ReactElement {
  const { t } = useTranslation();
  const { tastings } = useStores();
  const handleSaveError = useSaveErrorHandler();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { photoUri, isFavourite } = tasting;

  function toggleFavourite(): void {
    tastings
      .updateRecord(tasting.id, (current) => ({ isFavourite: !current.isFavourite }))
      .catch(handleSaveError);
  }

  return (
    <CedarBackdrop variant="hero" style={photoUri !== null && styles.photoFrame}>
      <CigarIllustration cigar={tasting} />
      {photoUri !== null && (
        <>
          <Touchable
            aria-label={t('photo.view')}
            onPress={() => setIsViewerOpen(true)}
            style={StyleSheet.absoluteFill}
          >
            <StoredPhoto photoName={photoUri} fit="cover" />
          </Touchable>
          <PhotoViewer
            photoName={photoUri}
            isVisible={isViewerOpen}
            onClose={() => setIsViewerOpen(false)}
          />
        </>
      )}
      <View style={[styles.favourite, photoUri !== null && styles.favouriteOnPhoto]}>
        <IconButton
          icon={isFavourite ? 'heartFilled' : 'heart'}
          color="primary"
          label={isFavourite ? t('detail.removeFavourite') : t('detail.addFavourite')}
          onPress={toggleFavourite}
        />
      </View>
    </CedarBackdrop>
  );
}

const styles = StyleSheet.create({
  photoFrame: { aspectRatio: 3 / 2 },
  favourite: { position: 'absolute', top: 0, right: 0 },
  favouriteOnPhoto: {
    margin: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: cedarColors.light,
  },
});
