import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArticleOverline } from '@/components/reference/article/useArticleOverline';
import { HeroCard } from '@/components/reference/HeroCard';
import { LinkAccessory } from '@/components/reference/LinkAccessory';
import { TitleBlock } from '@/components/reference/TitleBlock';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenRoute } from '@/hooks/useOpenRoute';
import type { Article } from '@/services/api/schema.gen';
import { getArticlePaywallReason, listSectionArticles } from '@/services/catalogue/articles';

import { CutIllustration } from './CutIllustration';
import { LessonCard, type LessonCardProps } from './LessonCard';

function FirstLessonCard({ lesson, onPress }: LessonCardProps): ReactElement {
  const { localizeText } = useFormatter();
  const overline = useArticleOverline(lesson);

  return (
    <HeroCard illustration={<CutIllustration />} onPress={onPress}>
      <TitleBlock
        overline={overline}
        title={localizeText(lesson.title)}
        summary={localizeText(lesson.summary)}
        trailing={<LinkAccessory isPaid={!lesson.free} />}
      />
    </HeroCard>
  );
}

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const [firstLesson, ...laterLessons] = listSectionArticles(useCatalogue().articles, 'guide');

  function openLesson(lesson: Article): void {
    openRoute(`/article/${lesson.id}`, getArticlePaywallReason(lesson));
  }

  return (
    <Screen title={t('app.tabs.guide')} isTabRoot>
      <ScrollBody>
        {firstLesson && (
          <FirstLessonCard lesson={firstLesson} onPress={() => openLesson(firstLesson)} />
        )}
        {laterLessons.map((lesson) => (
          <LessonCard key={lesson.id} lesson={lesson} onPress={() => openLesson(lesson)} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
