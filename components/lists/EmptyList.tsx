import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { ListName } from '@/services/lists/listItem';

export function EmptyList({ list, onAdd }: { list: ListName; onAdd: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={list === 'humidor' ? 'humidor' : 'bookmark'}
      title={t(`lists.${list}.emptyTitle`)}
      message={t(`lists.${list}.emptyMessage`)}
      action={{ label: t('lists.addFirst'), onPress: onAdd }}
    />
  );
}
