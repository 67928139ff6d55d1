import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/overlay/ActionSheet';
import { Dialog } from '@/components/ui/overlay/Dialog';
import type { OverlayProps } from '@/components/ui/overlay/Overlay';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { PhotoSource } from '@/services/device/photoPicker';
import type { PhotoTarget } from '@/stores/draftStore';

interface PhotoMenuProps extends OverlayProps {
  hasPhoto: boolean;
  getTarget: () => PhotoTarget;
  onChangePhoto: (photoName: string | null) => void;
  /** Loading and resizing the photo can take seconds after the system's picker has closed. */
  onChangeImporting: (isImporting: boolean) => void;
}

/** Offers camera, library and removal, and explains a denied permission. */
export function PhotoMenu({
  hasPhoto,
  getTarget,
  onChangePhoto,
  onChangeImporting,
  ...overlayProps
}: PhotoMenuProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker, photos, crashReporter } = useServices();
  const { drafts, snackbar } = useStores();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    onChangeImporting(true);
    try {
      await drafts.update(() => ({ photoTarget: getTarget() }));
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'denied') setIsPermissionDenied(true);
      if (result.status === 'picked') onChangePhoto(await photos.importPhoto(result.uri));
      await drafts.update(() => ({ photoTarget: null }));
    } catch (error) {
      crashReporter.reportError(error);
      snackbar.showMessage({ text: t('photo.failed') });
    }
    onChangeImporting(false);
  }

  const actions: SheetAction[] = [
    { icon: 'camera', label: t('photo.camera'), onPress: () => pickPhoto('camera') },
    { icon: 'image', label: t('photo.library'), onPress: () => pickPhoto('library') },
  ];
  if (hasPhoto) {
    actions.push({
      icon: 'delete',
      label: t('photo.remove'),
      isDestructive: true,
      onPress: () => onChangePhoto(null),
    });
  }

  return (
    <>
      <ActionSheet
        {...overlayProps}
        title={hasPhoto ? t('photo.change') : t('photo.add')}
        actions={actions}
      />
      <Dialog
        isVisible={isPermissionDenied}
        title={t('photo.deniedTitle')}
        message={t('photo.deniedMessage')}
        action={{
          label: t('photo.openSettings'),
          onPress: () => photoPicker.openSettings().catch(crashReporter.reportError),
        }}
        closeLabel={t('common.notNow')}
        onClose={() => setIsPermissionDenied(false)}
      />
    </>
  );
}
