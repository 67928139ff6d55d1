import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';

export function Quote({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.quote}>
      <AppText variant="quote" selectable>
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: {
    margin: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
}));
