import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { TastingCard } from '@/components/tastings/TastingCard';
import { AddButton } from '@/components/ui/AddButton';
import { IconButton } from '@/components/ui/IconButton';
import { ListBody } from '@/components/ui/screen/ListBody';
import { Screen } from '@/components/ui/screen/Screen';
import { useLiveRecords } from '@/hooks/useRecords';
import { useStartTasting } from '@/hooks/useStartTasting';
import { useStores } from '@/hooks/useStores';
import { filterTastings, NO_TASTING_FILTER } from '@/services/tastings/findTastings';
import { sortTastings } from '@/services/tastings/sortTastings';

import { FreeTierMeter } from './FreeTierMeter';
import { EmptyJournal, NoMatchingTastings } from './JournalEmptyStates';
import { JournalNotices } from './JournalNotices';
import { JournalToolbar } from './JournalToolbar';

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const startTasting = useStartTasting();
  const tastings = useLiveRecords(stores.tastings);
  const sort = useStore(stores.settings, (state) => state.tastingSort);
  const [filter, setFilter] = useState(NO_TASTING_FILTER);
  const appliedFilter = useDeferredValue(filter);

  const sortedTastings = useMemo(() => sortTastings(tastings, sort), [tastings, sort]);
  const matches = useMemo(
    () => filterTastings(sortedTastings, appliedFilter),
    [sortedTastings, appliedFilter],
  );
  const hasTastings = tastings.length > 0;

  return (
    <Screen
      isTabRoot
      title={t('app.tabs.journal')}
      leading={
        <IconButton
          icon="pdf"
          label={t('sharing.pdf.export')}
          isDisabled={!hasTastings}
          onPress={() => router.navigate('/share/pdf')}
        />
      }
      trailing={
        <IconButton
          icon="statistics"
          label={t('journal.myTaste')}
          onPress={() => router.navigate('/my-taste')}
        />
      }
    >
      <ListBody
        hasAddButton
        toolbar={
          hasTastings && (
            <JournalToolbar tastings={sortedTastings} filter={filter} onChangeFilter={setFilter} />
          )
        }
        data={matches}
        scrollResetKey={JSON.stringify([appliedFilter, sort])}
        keyExtractor={(tasting) => tasting.id}
        renderItem={({ item }) => <TastingCard tasting={item} />}
        ListHeaderComponent={
          isEqual(appliedFilter, NO_TASTING_FILTER) ? <JournalNotices tastings={tastings} /> : null
        }
        ListEmptyComponent={
          hasTastings ? (
            <NoMatchingTastings
              filter={appliedFilter}
              onClearFilter={() => setFilter(NO_TASTING_FILTER)}
            />
          ) : (
            <EmptyJournal />
          )
        }
        ListFooterComponent={
          matches.length > 0 ? <FreeTierMeter tastingCount={tastings.length} /> : null
        }
      />
      <AddButton label={t('journal.add')} onPress={() => startTasting({})} />
    </Screen>
  );
}
