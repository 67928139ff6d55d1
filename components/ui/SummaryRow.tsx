import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { AppText } from './AppText';

interface SummaryRowProps {
  thumbnail?: ReactNode;
  /** The small capitals above the title, such as a brand. Omitted when empty, like `caption`. */
  overline?: string;
  title: string;
  caption?: string;
  trailing?: ReactNode;
}

/** The content of a list card. */
export function SummaryRow({
  thumbnail,
  overline,
  title,
  caption,
  trailing,
}: SummaryRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.row}>
      {!isTextLarge && thumbnail}
      <View style={styles.texts}>
        {isTextLarge && thumbnail && <View style={styles.stackedThumbnail}>{thumbnail}</View>}
        {overline ? (
          <AppText variant="label" color="accentText" numberOfLines={2}>
            {overline}
          </AppText>
        ) : null}
        <AppText variant="cardTitle" numberOfLines={3}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  stackedThumbnail: { marginBottom: spacing.sm },
});
