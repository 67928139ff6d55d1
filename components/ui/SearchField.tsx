import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppTextInput } from './form/AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  onFocus?: () => void;
}

export function SearchField({
  label,
  query,
  onChangeQuery,
  onFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const placeholder = useIsTextLarge() ? t('common.search') : label;

  return (
    <View style={styles.field}>
      <Icon name="search" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="clear"
          size={18}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.inputBackground,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
