import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { ListHeader } from '@/components/reference/ListHeader';
import { FilterChip } from '@/components/ui/FilterChip';
import { FilterRow } from '@/components/ui/FilterRow';
import { NoResults } from '@/components/ui/NoResults';
import { ListBody } from '@/components/ui/screen/ListBody';
import { Screen } from '@/components/ui/screen/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useFormatter } from '@/hooks/useFormatter';
import type { PriceRow } from '@/services/api/schema.gen';
import {
  filterPriceRows,
  PRICE_CATEGORIES,
  priceSearchIndex,
  type PriceFilter,
} from '@/services/catalogue/prices';

import { PriceSource } from './PriceSource';
import { PriceTableHeader, PriceTableRow } from './PriceTableRow';

const NO_FILTER: PriceFilter = { query: '', category: null };

interface PriceListScreenProps {
  title: string;
  rows: readonly PriceRow[];
}

export function PriceListScreen({ title, rows }: PriceListScreenProps): ReactElement {
  const { t, formatNumber } = useFormatter();
  const [filter, setFilter] = useState(NO_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const matches = useMemo(() => filterPriceRows(rows, appliedFilter), [rows, appliedFilter]);
  const matchCount = matches.length;

  const toolbar = (
    <>
      <SearchField
        label={t('picker.search')}
        query={filter.query}
        onChangeQuery={(query) => setFilter({ ...filter, query })}
        onFocus={() => priceSearchIndex.addItems(rows)}
      />
      <FilterRow
        countLabel={t('reference.prices.count', {
          count: matchCount,
          formattedCount: formatNumber(matchCount),
        })}
      >
        <FilterChip
          label={t('reference.prices.category')}
          anyLabel={t('reference.prices.allCategories')}
          options={PRICE_CATEGORIES.map((value) => ({
            value,
            label: t(`reference.prices.categories.${value}`),
          }))}
          value={filter.category}
          onSelect={(category) => setFilter({ ...filter, category })}
        />
      </FilterRow>
    </>
  );

  const header = (
    <ListHeader>
      <PriceSource />
      <PriceTableHeader />
    </ListHeader>
  );

  return (
    <Screen title={title}>
      <ListBody
        toolbar={toolbar}
        ListHeaderComponent={matchCount > 0 ? header : null}
        data={matches}
        scrollResetKey={JSON.stringify(appliedFilter)}
        keyExtractor={(row) => row.admCode}
        renderItem={({ item: row }) => <PriceTableRow row={row} />}
        ListEmptyComponent={<NoResults onClearFilter={() => setFilter(NO_FILTER)} />}
      />
    </Screen>
  );
}
