import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={32} />
        </View>
      )}
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  illustration: { marginBottom: spacing.lg },
  iconCircle: {
    alignSelf: 'center',
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBackground,
  },
  action: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
}));
