import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/ui/AddButton';
import { NoResults } from '@/components/ui/NoResults';
import { ListBody } from '@/components/ui/screen/ListBody';
import { Screen } from '@/components/ui/screen/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SortChips } from '@/components/ui/SortChips';
import { UnreadableNotice } from '@/components/ui/UnreadableNotice';
import { useLiveRecords } from '@/hooks/useRecords';
import { useStores } from '@/hooks/useStores';
import {
  LIST_SORT_FIELDS,
  listItemSearchIndex,
  sortListItems,
  type ListSortOrder,
} from '@/services/lists/findListItems';
import type { ListName } from '@/services/lists/listItem';

import { EmptyList } from './EmptyList';
import { HumidorSummary } from './HumidorSummary';
import { ListItemCard } from './ListItemCard';
import { openListItemForm } from './openListItemForm';

const INITIAL_SORT_ORDERS: Record<ListName, ListSortOrder> = {
  toTry: { field: 'date', direction: 'descending' },
  humidor: { field: 'date', direction: 'ascending' },
};

/** To Try or My Humidor. */
export function ListScreen({ list }: { list: ListName }): ReactElement {
  const { t } = useTranslation();
  const allItems = useLiveRecords(useStores().listItems);
  const [sortOrder, setSortOrder] = useState(INITIAL_SORT_ORDERS[list]);
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query);

  const items = useMemo(() => {
    const listedItems = allItems.filter((item) => item.list === list);
    return sortListItems(listedItems, sortOrder);
  }, [allItems, list, sortOrder]);
  const matches = useMemo(
    () => listItemSearchIndex.filterItems(items, appliedQuery),
    [items, appliedQuery],
  );
  const hasItems = items.length > 0;

  function addItem(): void {
    // The query could hide the new row.
    setQuery('');
    openListItemForm({ list });
  }

  const toolbar = (
    <>
      <SearchField label={t('journal.search')} query={query} onChangeQuery={setQuery} />
      <SortChips fields={LIST_SORT_FIELDS} sortOrder={sortOrder} onChange={setSortOrder} />
    </>
  );
  const header = (
    <>
      {/* On both lists, because an unreadable row could belong to either. */}
      <UnreadableNotice storeName="listItems" />
      {list === 'humidor' && hasItems && <HumidorSummary items={items} />}
    </>
  );

  return (
    <Screen title={t(`lists.${list}.title`)}>
      <ListBody
        hasAddButton
        toolbar={hasItems && toolbar}
        data={matches}
        scrollResetKey={JSON.stringify([appliedQuery, sortOrder])}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ListItemCard item={item} />}
        ListHeaderComponent={appliedQuery === '' ? header : null}
        ListEmptyComponent={
          hasItems ? (
            <NoResults onClearFilter={() => setQuery('')} />
          ) : (
            <EmptyList list={list} onAdd={addItem} />
          )
        }
      />
      <AddButton label={t(`lists.${list}.add`)} onPress={addItem} />
    </Screen>
  );
}
