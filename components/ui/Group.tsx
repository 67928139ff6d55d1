import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { SectionLabel } from './SectionLabel';

interface GroupProps {
  label?: string;
  children: ReactNode;
}

/** An inset group of menu or form rows, with a hairline between them. */
export function Group({ label, children }: GroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separatedRow}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.sm },
  rows: {
    paddingHorizontal: spacing.card,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  separatedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
}));
