import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStartTasting } from '@/hooks/useStartTasting';
import { EMBLEM_CIGAR } from '@/services/illustration/cigarGeometry';
import type { TastingFilter } from '@/services/tastings/findTastings';

export function EmptyJournal(): ReactElement {
  const { t } = useTranslation();
  const startTasting = useStartTasting();

  return (
    <EmptyState
      illustration={
        <CedarBackdrop variant="hero">
          <CigarIllustration cigar={EMBLEM_CIGAR} />
        </CedarBackdrop>
      }
      title={t('journal.emptyTitle')}
      message={t('journal.emptyMessage')}
      action={{ label: t('journal.addFirst'), onPress: () => startTasting({}) }}
    />
  );
}

interface NoMatchingTastingsProps {
  filter: TastingFilter;
  onClearFilter: () => void;
}

export function NoMatchingTastings({
  filter,
  onClearFilter,
}: NoMatchingTastingsProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('journal.showAll'), onPress: onClearFilter };

  return filter.query === '' ? (
    <EmptyState
      icon="heart"
      title={t('journal.noFavouritesTitle')}
      message={t('journal.noFavouritesMessage')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="search"
      title={t('common.noResults')}
      message={t('journal.noResultsMessage')}
      action={action}
    />
  );
}
