import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ActionSheet } from '@/components/ui/overlay/ActionSheet';

export function ShareTastingButton({ tastingId }: { tastingId: string }): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <IconButton icon="share" label={t('sharing.share')} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('sharing.menu.title')}
        actions={[
          {
            icon: 'image',
            label: t('sharing.menu.image'),
            caption: t('sharing.menu.imageCaption'),
            onPress: () => router.navigate(`/share/${tastingId}`),
          },
          {
            icon: 'pdf',
            label: t('sharing.menu.pdf'),
            caption: t('sharing.menu.pdfCaption'),
            onPress: () => router.navigate({ pathname: '/share/pdf', params: { tastingId } }),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
