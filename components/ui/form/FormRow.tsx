import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { sizes, spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { FieldError } from './FieldError';

interface FormRowProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A row of a form `Group`: the label, the control at the trailing edge, and the error below. */
export function FormRow({ label, error, children }: FormRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <>
      <View style={[styles.row, isTextLarge && styles.stackedRow]}>
        <AppText color={error ? 'danger' : 'textSecondary'} style={styles.label}>
          {label}
        </AppText>
        <View style={[styles.control, isTextLarge && styles.fullWidth]}>{children}</View>
      </View>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
  },
  stackedRow: { paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
  // Wraps onto its own line when a long label leaves it less than its basis.
  control: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  fullWidth: { flexBasis: '100%' },
});
