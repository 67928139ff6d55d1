import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/hooks/useStores';

/** What is in the archive but could not be brought to this phone. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useStores();
  const skippedCount = useStore(sync.meta, (meta) => meta.skippedIds.length);
  const photoCount = useStore(sync, (state) => state.lastResult?.unavailablePhotoCount ?? 0);

  return (
    <>
      {skippedCount > 0 && (
        <Notice
          icon="warning"
          title={t('cloud.skipped.title', { count: skippedCount })}
          message={t('cloud.skipped.message')}
        />
      )}
      {photoCount > 0 && (
        <Notice
          icon="image"
          title={t('cloud.unavailablePhotos.title', { count: photoCount })}
          message={t('cloud.unavailablePhotos.message', { count: photoCount })}
        />
      )}
    </>
  );
}
