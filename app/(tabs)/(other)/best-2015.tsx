import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ArticleGuard } from '@/components/reference/article/ArticleGuard';
import { BestCigarsScreen } from '@/components/reference/rankings/BestCigarsScreen';
import { useCatalogue } from '@/hooks/useCatalogue';
import { listSectionArticles } from '@/services/catalogue/articles';

export default function BestCigarsRoute(): ReactElement {
  const [introduction] = listSectionArticles(useCatalogue().articles, 'best2015');
  if (!introduction) return <NotFoundScreen />;

  return (
    <ArticleGuard article={introduction}>
      <BestCigarsScreen introduction={introduction} />
    </ArticleGuard>
  );
}
