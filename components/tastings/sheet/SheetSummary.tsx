import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { ScoreText } from '@/components/tastings/ScoreText';
import { AppText } from '@/components/ui/AppText';
import { FIXED_SIZE_FONT_SCALE, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { joinCaption } from '@/services/locale/formatter';
import { countScoredPhases, countSmokedThirds } from '@/services/tastings/phases';
import type { CigarDetails } from '@/services/tastings/tasting';
import type { SheetStore } from '@/stores/sheetStore';

interface SheetSummaryProps {
  sheet: SheetStore;
  cigar: CigarDetails;
}

/** The burning cigar and the live final score, fixed under the header. */
export function SheetSummary({ sheet, cigar }: SheetSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const finalScore = useStore(sheet, ({ tasting }) => tasting.finalScore);
  const scoredCount = useStore(sheet, ({ tasting }) => countScoredPhases(tasting.phases));
  const smokedThirds = useStore(sheet, ({ tasting }) => countSmokedThirds(tasting.phases));

  return (
    <View style={styles.summary}>
      <View style={styles.cigar}>
        <CigarIllustration cigar={cigar} smokedThirds={smokedThirds} />
        <AppText
          variant="caption"
          color="headerTextSecondary"
          align="center"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
        >
          {joinCaption(cigar.name, t('sheet.progress', { scoredCount }))}
        </AppText>
      </View>
      <View style={styles.score}>
        <ScoreText finalScore={finalScore} container="header" />
        <AppText
          aria-hidden
          variant="caption"
          color="headerTextSecondary"
          maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
        >
          {t('sheet.finalScore')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.card,
    backgroundColor: colors.headerBackground,
  },
  cigar: { flex: 1, maxWidth: 280 },
  score: { minWidth: 80, alignItems: 'center' },
}));
