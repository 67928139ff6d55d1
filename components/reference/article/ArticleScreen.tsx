import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { LessonCard } from '@/components/reference/guide/LessonCard';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import { listSectionArticles } from '@/services/catalogue/articles';

import { ArticleGuard } from './ArticleGuard';
import { ArticleText } from './ArticleText';

interface ArticleScreenProps {
  articleId: string;
  onOpenLesson: (articleId: string) => void;
}

export function ArticleScreen({ articleId, onOpenLesson }: ArticleScreenProps): ReactElement {
  const { t, localizeText } = useFormatter();
  const { articles } = useCatalogue();
  const article = articles.find(({ id }) => id === articleId);
  if (!article) return <NotFoundScreen />;

  const lessons = listSectionArticles(articles, 'guide');
  const nextLesson = article.section === 'guide' && lessons[lessons.indexOf(article) + 1];
  return (
    // The key resets the scroll position when a link changes the open route's `articleId`.
    <ArticleGuard key={articleId} article={article}>
      <Screen title={localizeText(article.title)}>
        <ScrollBody>
          <ArticleText article={article} />
          {nextLesson && (
            <>
              <SectionLabel>{t('reference.guide.nextLesson')}</SectionLabel>
              <LessonCard lesson={nextLesson} onPress={() => onOpenLesson(nextLesson.id)} />
            </>
          )}
        </ScrollBody>
      </Screen>
    </ArticleGuard>
  );
}
