import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';

/** Renders nothing for a cigar that the user has not scored. */
export function LatestScoreTag({ score }: { score: number | undefined }): ReactElement | null {
  const { t } = useTranslation();
  return score === undefined ? null : <Tag label={t('statistics.latestScore', { score })} />;
}
