import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Fact } from '@/services/tastings/tastingFacts';

import { AppText } from './AppText';
import { Card } from './Card';

const MIN_COLUMN_WIDTH = 120;

/** Two columns of labelled values, or one at large text sizes. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactElement | null {
  const minWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  if (facts.length === 0) return null;

  return (
    <Card style={styles.grid}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={[styles.fact, { minWidth }]}>
          <AppText variant="label" color="accentText">
            {label}
          </AppText>
          <AppText>{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  fact: { flexGrow: 1, flexBasis: '45%' },
});
