import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { FIXED_SIZE_FONT_SCALE } from '@/constants/theme';
import { formatScore } from '@/services/tastings/phases';

interface ScoreTextProps {
  finalScore: number | null;
  isInHeader?: boolean;
}

export function ScoreText({ finalScore, isInHeader }: ScoreTextProps): ReactElement {
  const { t } = useTranslation();

  return (
    <AppText
      variant={isInHeader ? 'largeScore' : 'score'}
      color={isInHeader ? 'headerAccent' : 'primary'}
      maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
      aria-label={
        finalScore === null ? t('sheet.noFinalScore') : t('sheet.finalScoreValue', { finalScore })
      }
    >
      {formatScore(finalScore)}
    </AppText>
  );
}
