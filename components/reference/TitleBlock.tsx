import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

interface TitleBlockProps {
  overline: string;
  title: string;
  summary: string;
  trailing: ReactNode;
}

/** The text of a tab's first card: a `SummaryRow` in larger type. */
export function TitleBlock({ overline, title, summary, trailing }: TitleBlockProps): ReactElement {
  // At large text sizes, one word in `pageTitle` can be wider than the card.
  const titleVariant = useIsTextLarge() ? 'cardTitle' : 'pageTitle';

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" color="accentText">
          {overline}
        </AppText>
        <AppText variant={titleVariant}>{title}</AppText>
        <AppText color="textSecondary">{summary}</AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
