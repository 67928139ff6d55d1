import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TitleText } from '@/components/ui/TitleText';
import { spacing } from '@/constants/theme';

interface TitleBlockProps {
  overline: string;
  title: string;
  summary: string;
  trailing: ReactNode;
}

/** The text of a tab's first card: a `SummaryRow` in larger type. */
export function TitleBlock({ overline, title, summary, trailing }: TitleBlockProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" color="accentText">
          {overline}
        </AppText>
        <TitleText variant="pageTitle">{title}</TitleText>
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
