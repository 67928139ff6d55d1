import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { createSearchIndex } from '@/services/text/search';

import { BottomSheet } from './BottomSheet';
import type { OverlayProps } from './Overlay';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

interface OptionSheetProps<Value> extends OverlayProps, SelectionProps<Value> {
  title: string;
}

const optionSearchIndex = createSearchIndex<{ label: string }>(({ label }) => ({ name: label }));

export function OptionSheet<Value>({
  title,
  isVisible,
  onClose,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  function selectOption(option: Option<Value>): void {
    closeSheet();
    onSelect(option.value);
  }

  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      isFullHeight={isSearchable}
      onClose={closeSheet}
    >
      {isSearchable && (
        <SearchField label={t('common.search')} query={query} onChangeQuery={setQuery} />
      )}
      <FlatList
        data={optionSearchIndex.filterItems(options, query)}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState title={t('common.noResults')} message={t('common.noResultsMessage')} />
        }
        renderItem={({ item: option }) => (
          <Touchable
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            style={styles.option}
          >
            <AppText variant={option.value === value ? 'bodyStrong' : 'body'} style={styles.label}>
              {option.label}
            </AppText>
            {option.value === value && <Icon name="check" size={20} />}
          </Touchable>
        )}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  label: { flex: 1 },
}));
