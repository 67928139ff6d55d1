import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator color={colors.primary} />
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
