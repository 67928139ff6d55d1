import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** The frame of every screen. Its body is a `ScrollBody`, a `ListBody` or a `FormBody`. */
export function Screen({ children, ...headerProps }: ScreenProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
