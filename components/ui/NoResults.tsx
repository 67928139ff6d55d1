import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoResults({ onClearFilter }: { onClearFilter: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="search"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
      action={{ label: t('common.showAll'), onPress: onClearFilter }}
    />
  );
}
