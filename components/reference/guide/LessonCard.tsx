import type { ReactElement } from 'react';

import { useArticleOverline } from '@/components/reference/article/useArticleOverline';
import { LinkAccessory } from '@/components/reference/LinkAccessory';
import { Card } from '@/components/ui/Card';
import { IconThumbnail } from '@/components/ui/IconThumbnail';
import { SummaryRow } from '@/components/ui/SummaryRow';
import type { IconName } from '@/constants/icons';
import { useFormatter } from '@/hooks/useFormatter';
import type { Article } from '@/services/api/schema.gen';

const ICONS_BY_LESSON_ID: Record<string, IconName> = {
  lighting: 'flame',
  phases: 'chart',
  techniques: 'wind',
};

export interface LessonCardProps {
  lesson: Article;
  onPress: () => void;
}

export function LessonCard({ lesson, onPress }: LessonCardProps): ReactElement {
  const { localizeText } = useFormatter();
  const overline = useArticleOverline(lesson);

  return (
    <Card onPress={onPress}>
      <SummaryRow
        thumbnail={<IconThumbnail icon={ICONS_BY_LESSON_ID[lesson.id] ?? 'book'} />}
        overline={overline}
        title={localizeText(lesson.title)}
        caption={localizeText(lesson.summary)}
        trailing={<LinkAccessory isPaid={!lesson.free} />}
      />
    </Card>
  );
}
