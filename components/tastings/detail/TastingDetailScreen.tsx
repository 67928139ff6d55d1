import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareTastingButton } from '@/components/sharing/ShareTastingButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/screen/Screen';
import type { Tasting } from '@/services/tastings/tasting';

import { TastingDetailBody } from './TastingDetailBody';

export function TastingDetailScreen({ tasting }: { tasting: Tasting }): ReactElement {
  const { t } = useTranslation();

  function openEditor(): void {
    router.navigate({ pathname: '/editor', params: { tastingId: tasting.id } });
  }

  return (
    <Screen
      title={t('detail.title')}
      trailing={
        <>
          <ShareTastingButton tastingId={tasting.id} />
          <IconButton icon="edit" label={t('detail.editEntry')} onPress={openEditor} />
        </>
      }
    >
      <TastingDetailBody tasting={tasting} />
    </Screen>
  );
}
