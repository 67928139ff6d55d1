import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CameraIcon } from '@/components/photos/CameraIcon';
import { PhotoMenu } from '@/components/photos/PhotoMenu';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SIZE_FONT_SCALE, radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { createPhotoFields } from '@/services/tastings/tasting';

import type { EntryForm } from './useEntryForm';

interface PhotoTileProps {
  form: EntryForm;
  isImporting: boolean;
  onChangeImporting: (isImporting: boolean) => void;
}

export function PhotoTile({ form, isImporting, onChangeImporting }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [photoUri, photoRemoteKey] = useWatch({
    control: form.control,
    name: ['photoUri', 'photoRemoteKey'],
  });
  const hasPhoto = photoRemoteKey !== null;
  const label = hasPhoto ? t('photo.change') : t('photo.add');

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isImporting}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.tile, photoUri === null && styles.emptyTile]}
      >
        <CameraIcon isImporting={isImporting} />
        <AppText
          variant="captionStrong"
          color="primary"
          align="center"
          maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
        >
          {label}
        </AppText>
        {photoUri !== null && !isImporting && <StoredPhoto photoName={photoUri} fit="cover" />}
      </Touchable>
      <PhotoMenu
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        hasPhoto={hasPhoto}
        onChangeImporting={onChangeImporting}
        getTarget={form.getPhotoTarget}
        onChangePhoto={(photoName) => form.changeValues(createPhotoFields(photoName))}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 96,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
}));
