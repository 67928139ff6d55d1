import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import type { Article } from '@/services/api/schema.gen';
import { calculateReadingMinutes, listSectionArticles } from '@/services/catalogue/articles';
import { joinCaption } from '@/services/locale/formatter';

/** "Lesson 2 · 3 min" for a lesson of the Guide, "3 min read" for any other article. */
export function useArticleOverline(article: Article): string {
  const { t, localizeText } = useFormatter();
  const lessonIndex = listSectionArticles(useCatalogue().articles, 'guide').indexOf(article);
  const minutes = calculateReadingMinutes(localizeText(article.body));
  if (lessonIndex === -1) return t('reference.guide.readingTime', { minutes });

  return joinCaption(
    lessonIndex === 0
      ? t('reference.guide.startHere')
      : t('reference.guide.lesson', { number: lessonIndex + 1 }),
    t('reference.guide.minutes', { minutes }),
  );
}
