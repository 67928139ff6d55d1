import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Card } from './Card';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: IconName;
  tone?: 'accentText' | 'danger' | 'success';
  title: string;
  message?: string;
  action?: Action;
}

/** A message that stays in the page, for a state such as offline or a failed save. */
export function Notice({
  icon,
  tone = 'accentText',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  useAnnouncement(title);

  return (
    <Card style={styles.notice}>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={tone}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
        {action && (
          <ChipRow>
            <Chip {...action} />
          </ChipRow>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
