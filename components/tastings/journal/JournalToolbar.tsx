import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { SortChips } from '@/components/ui/SortChips';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useStores } from '@/hooks/useStores';
import { createThemedStyles } from '@/hooks/useTheme';
import { tastingSearchIndex, type TastingFilter } from '@/services/tastings/findTastings';
import { SORT_FIELDS, type TastingSort } from '@/services/tastings/sortTastings';
import type { Tasting } from '@/services/tastings/tasting';

interface JournalToolbarProps {
  tastings: readonly Tasting[];
  filter: TastingFilter;
  onChangeFilter: (filter: TastingFilter) => void;
}

export function JournalToolbar({
  tastings,
  filter,
  onChangeFilter,
}: JournalToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { settings } = useStores();
  const handleSaveError = useSaveErrorHandler();
  const sortOrder = useStore(settings, (state) => state.tastingSort);
  const { isFavouritesOnly } = filter;

  function saveSortOrder(tastingSort: TastingSort): void {
    settings.update(() => ({ tastingSort })).catch(handleSaveError);
  }

  return (
    <>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            label={t('journal.search')}
            query={filter.query}
            onChangeQuery={(query) => onChangeFilter({ ...filter, query })}
            onFocus={() => tastingSearchIndex.addItems(tastings)}
          />
        </View>
        <Touchable
          aria-label={t('journal.favouritesOnly')}
          aria-selected={isFavouritesOnly}
          onPress={() => onChangeFilter({ ...filter, isFavouritesOnly: !isFavouritesOnly })}
          style={[styles.favourites, isFavouritesOnly && styles.selectedFavourites]}
        >
          <Icon
            name={isFavouritesOnly ? 'heartFilled' : 'heart'}
            color={isFavouritesOnly ? 'onPrimary' : 'primary'}
          />
        </Touchable>
      </View>
      <SortChips fields={SORT_FIELDS} sortOrder={sortOrder} onChange={saveSortOrder} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  favourites: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.inputBackground,
  },
  selectedFavourites: { backgroundColor: colors.primary },
}));
