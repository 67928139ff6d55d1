import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncPausedNotice } from '@/components/cloud/SyncPausedNotice';
import { ExportCsvRow } from '@/components/sharing/ExportCsvRow';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';

import { AboutGroup } from './AboutGroup';
import { AccountGroup } from './AccountGroup';
import { PreferencesGroup } from './PreferencesGroup';
import { PremiumGroup } from './PremiumGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <SyncPausedNotice />
        <AccountGroup />
        <PremiumGroup />
        <PreferencesGroup />
        <Group label={t('settings.data')}>
          <ExportCsvRow />
        </Group>
        <AboutGroup />
      </ScrollBody>
    </Screen>
  );
}
