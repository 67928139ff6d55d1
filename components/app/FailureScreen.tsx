import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

interface FailureScreenProps {
  failure: 'load' | 'crash';
  onRetry: () => void;
}

/** Shown outside the router, so it has no header or navigation. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <EmptyState
        icon="warning"
        title={t(`app.failures.${failure}.title`)}
        message={t(`app.failures.${failure}.message`)}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
