import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TitleText } from './TitleText';

export interface StatusMessageProps {
  icon?: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
}

/** A centred icon, title and sentence. The parent sets the gap between them. */
export function StatusMessage({
  icon,
  iconColor,
  title,
  message,
}: StatusMessageProps): ReactElement {
  const styles = useStyles();

  return (
    <>
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} color={iconColor} size={32} />
        </View>
      )}
      <TitleText variant="heading" align="center" role="heading">
        {title}
      </TitleText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  iconCircle: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBackground,
  },
}));
