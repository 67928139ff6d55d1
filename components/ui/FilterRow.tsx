import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { ChipRow } from './ChipRow';

interface FilterRowProps {
  countLabel: string;
  children: ReactNode;
}

/** A list's filter chips, with the number of matches at the trailing edge. */
export function FilterRow({ countLabel, children }: FilterRowProps): ReactElement {
  return (
    <ChipRow>
      {children}
      <AppText variant="caption" color="textSecondary" align="right" style={styles.count}>
        {countLabel}
      </AppText>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1 },
});
