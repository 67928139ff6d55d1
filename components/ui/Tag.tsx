import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';

/** A pill that only displays text. A pressable one is a `Chip`. */
export function Tag({ label }: { label: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.tag}>
      <AppText variant="captionStrong">{label}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBackground,
  },
}));
