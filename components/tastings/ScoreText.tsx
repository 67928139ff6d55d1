import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { formatScore } from '@/services/tastings/phases';

// Leaves room in a row for the cigar's name.
const MAX_FONT_SCALE = 1.5;

interface ScoreTextProps {
  finalScore: number | null;
  /** Only a row grows with the text size. */
  container: 'row' | 'ring' | 'header';
}

export function ScoreText({ finalScore, container }: ScoreTextProps): ReactElement {
  const { t } = useTranslation();
  const isInHeader = container === 'header';

  return (
    <AppText
      variant={isInHeader ? 'largeScore' : 'score'}
      color={isInHeader ? 'headerAccent' : 'primary'}
      allowFontScaling={container === 'row'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      aria-label={
        finalScore === null ? t('sheet.noFinalScore') : t('sheet.finalScoreValue', { finalScore })
      }
    >
      {formatScore(finalScore)}
    </AppText>
  );
}
