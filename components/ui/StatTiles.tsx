import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Fact } from '@/services/tastings/tastingFacts';

import { AppText } from './AppText';
import { Card } from './Card';

const MIN_TILE_WIDTH = 84;

/** A row of totals, each a large figure above its label. */
export function StatTiles({ facts }: { facts: Fact[] }): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {facts.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[styles.tile, { flexBasis }]}
        >
          <AppText variant="score" color="primary" align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: 0, paddingHorizontal: spacing.xs },
});
