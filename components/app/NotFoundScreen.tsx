import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/navigation/goBack';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('app.notFound.header')}>
      <ScrollBody>
        <EmptyState
          icon="search"
          title={t('app.notFound.title')}
          message={t('app.notFound.message')}
          action={{ label: t('app.notFound.action'), onPress: goBack }}
        />
      </ScrollBody>
    </Screen>
  );
}
