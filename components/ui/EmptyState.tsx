import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button, type Action } from './Button';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

interface EmptyStateProps extends StatusMessageProps {
  illustration?: ReactNode;
  action?: Action;
}

export function EmptyState({
  illustration,
  action,
  ...messageProps
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <StatusMessage {...messageProps} />
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  illustration: { marginBottom: spacing.lg },
  action: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
});
