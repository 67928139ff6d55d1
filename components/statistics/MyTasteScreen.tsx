import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TastingCard } from '@/components/tastings/TastingCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatTiles } from '@/components/ui/StatTiles';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsPremium } from '@/hooks/usePremium';
import { useLiveRecords } from '@/hooks/useRecords';
import { useStartTasting } from '@/hooks/useStartTasting';
import { useStores } from '@/hooks/useStores';
import { listProfileTotals } from '@/services/statistics/statisticsText';
import { suggestCigars } from '@/services/statistics/suggestions';
import { calculateTasteProfile } from '@/services/statistics/tasteProfile';
import type { Tasting } from '@/services/tastings/tasting';

import { AverageChart, CountChart, SingleValueFacets } from './FacetSections';
import { MissingStatistics } from './MissingStatistics';
import { TryNext } from './TryNext';

function TasteSections({ tastings }: { tastings: readonly Tasting[] }): ReactElement {
  const formatter = useFormatter();
  const { cigars } = useCatalogue();
  const isPremium = useIsPremium();
  const profile = useMemo(() => calculateTasteProfile(tastings), [tastings]);
  const suggestions = useMemo(
    () => suggestCigars(tastings, cigars, { isPremium }),
    [tastings, cigars, isPremium],
  );
  const { topTastings } = profile;

  return (
    <>
      <StatTiles facts={listProfileTotals(profile, formatter)} />
      <AverageChart facet="country" profile={profile} />
      <SingleValueFacets profile={profile} />
      <CountChart facet="flavour" profile={profile} />
      <TryNext suggestions={suggestions} />
      <AverageChart facet="colour" profile={profile} />
      <AverageChart facet="vitola" profile={profile} />
      <AverageChart facet="brand" profile={profile} />
      <AverageChart facet="third" profile={profile} />
      <CountChart facet="pairing" profile={profile} />
      {topTastings.length > 0 && (
        <SectionLabel>
          {formatter.t('statistics.topTastings', { count: topTastings.length })}
        </SectionLabel>
      )}
      {topTastings.map((tasting) => (
        <TastingCard key={tasting.id} tasting={tasting} />
      ))}
      <MissingStatistics profile={profile} hasSuggestions={suggestions.length > 0} />
    </>
  );
}

export function MyTasteScreen(): ReactElement {
  const { t } = useTranslation();
  const startTasting = useStartTasting();
  const tastings = useLiveRecords(useStores().tastings);

  return (
    <Screen title={t('journal.myTaste')}>
      <ScrollBody>
        {tastings.length > 0 ? (
          <TasteSections tastings={tastings} />
        ) : (
          <EmptyState
            icon="statistics"
            title={t('statistics.emptyTitle')}
            message={t('statistics.emptyMessage')}
            action={{ label: t('journal.addFirst'), onPress: () => startTasting({}) }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
