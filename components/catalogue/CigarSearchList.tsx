import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LatestScoreTag } from '@/components/statistics/LatestScoreTag';
import { useLatestScores } from '@/components/statistics/useLatestScores';
import { ListBody } from '@/components/ui/screen/ListBody';
import { SearchField } from '@/components/ui/SearchField';
import type { CatalogueCigar } from '@/services/api/schema.gen';
import { cigarSearchIndex, filterCigars, type CigarFilter } from '@/services/catalogue/cigars';

import { CigarCard } from './CigarCard';
import { CigarFilterChips } from './CigarFilterChips';

const NO_FILTER: CigarFilter = { query: '', country: null, brandId: null };

interface CigarSearchListProps {
  cigars: readonly CatalogueCigar[];
  onSelect: (cigar: CatalogueCigar) => void;
  renderNoResults: (filter: CigarFilter, clearFilter: () => void) => ReactElement;
}

/** The body of a screen that lists catalogue cigars with search and filters. */
export function CigarSearchList({
  cigars,
  onSelect,
  renderNoResults,
}: CigarSearchListProps): ReactElement {
  const { t } = useTranslation();
  const latestScores = useLatestScores();
  const [filter, setFilter] = useState(NO_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const matches = useMemo(() => filterCigars(cigars, appliedFilter), [cigars, appliedFilter]);

  const toolbar = (
    <>
      <SearchField
        label={t('picker.search')}
        query={filter.query}
        onChangeQuery={(query) => setFilter({ ...filter, query })}
        onFocus={() => cigarSearchIndex.addItems(cigars)}
      />
      <CigarFilterChips
        cigars={cigars}
        filter={filter}
        matchCount={matches.length}
        onChange={setFilter}
      />
    </>
  );

  return (
    <ListBody
      toolbar={toolbar}
      data={matches}
      scrollResetKey={JSON.stringify(appliedFilter)}
      keyExtractor={(cigar) => cigar.id}
      renderItem={({ item: cigar }) => (
        <CigarCard
          cigar={cigar}
          trailing={<LatestScoreTag score={latestScores.get(cigar.id)} />}
          onPress={() => onSelect(cigar)}
        />
      )}
      ListEmptyComponent={renderNoResults(appliedFilter, () => setFilter(NO_FILTER))}
    />
  );
}
