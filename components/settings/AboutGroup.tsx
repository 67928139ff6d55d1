import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { useServices } from '@/hooks/useServices';

import { ContactRow } from './ContactRow';

export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  const { supportEmail } = useServices();

  return (
    <Group label={t('settings.about')}>
      {supportEmail ? <ContactRow address={supportEmail} /> : null}
      <MenuRow
        icon="privacy"
        label={t('settings.privacy.title')}
        onPress={() => router.navigate('/privacy')}
      />
      <MenuRow icon="info" label={t('settings.version')} value={Constants.expoConfig?.version} />
    </Group>
  );
}
