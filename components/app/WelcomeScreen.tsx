import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useStores } from '@/hooks/useStores';

import { HeroScreen } from './HeroScreen';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const handleSaveError = useSaveErrorHandler();

  function confirmAge(): void {
    settings.update(() => ({ hasConfirmedAge: true })).catch(handleSaveError);
  }

  const footer = (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('app.welcome.ageNotice')}
      </AppText>
      <Button label={t('app.welcome.confirmAge')} onPress={confirmAge} />
    </>
  );

  return (
    <HeroScreen title={t('app.name')} subtitle={t('app.welcome.tagline')} footer={footer}>
      <Notice
        icon="warning"
        title={t('app.welcome.healthTitle')}
        message={t('app.welcome.healthNotice')}
      />
      <Group>
        <MenuRow
          icon="journal"
          label={t('app.welcome.journal')}
          caption={t('app.welcome.journalCaption')}
        />
        <MenuRow
          icon="globe"
          label={t('app.welcome.catalogue')}
          caption={t('app.welcome.catalogueCaption')}
        />
        <MenuRow
          icon="book"
          label={t('app.welcome.guide')}
          caption={t('app.welcome.guideCaption')}
        />
      </Group>
    </HeroScreen>
  );
}
