import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { lightColors } from '@/constants/colors';
import { shadows, spacing } from '@/constants/theme';
import { EMBLEM_CIGAR } from '@/services/illustration/cigarGeometry';

const RULE_COUNT = 5;

/** A drawing of the document above the export's status. */
export function PdfSummary({ title, caption }: { title: string; caption: string }): ReactElement {
  useAnnouncement(title);

  return (
    <>
      <View style={styles.page}>
        <View style={styles.cover}>
          <View style={styles.coverBorder}>
            <CigarIllustration cigar={EMBLEM_CIGAR} />
          </View>
        </View>
        {range(RULE_COUNT).map((index) => (
          <View key={index} style={[styles.rule, index === 0 && styles.headingRule]} />
        ))}
      </View>
      <StatusMessage title={title} message={caption} />
    </>
  );
}

// Paper is light in both themes.
const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    width: 148,
    height: 210,
    gap: spacing.md,
    marginVertical: spacing.lg,
    padding: spacing.md,
    paddingBottom: spacing.lg,
    backgroundColor: lightColors.onPrimary,
    boxShadow: shadows.floating,
  },
  cover: { flex: 1, padding: spacing.xs, backgroundColor: lightColors.headerBackground },
  coverBorder: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: lightColors.accent,
  },
  rule: { height: 3, backgroundColor: lightColors.separator },
  headingRule: { width: '45%', backgroundColor: lightColors.accent },
});
