import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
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
      // Already large, and the ring and the share card around it have a fixed size.
      allowFontScaling={false}
      aria-label={
        finalScore === null ? t('sheet.noFinalScore') : t('sheet.finalScoreValue', { finalScore })
      }
    >
      {formatScore(finalScore)}
    </AppText>
  );
}
