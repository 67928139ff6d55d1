import type { ReactNode } from 'react';

import { PremiumGuard } from '@/components/premium/PremiumGuard';
import type { Article } from '@/services/api/schema.gen';
import { getArticlePaywallReason } from '@/services/catalogue/articles';

interface ArticleGuardProps {
  article: Article;
  children: ReactNode;
}

/** The catalogue decides which articles are paid, and a new version can change that. */
export function ArticleGuard({ article, children }: ArticleGuardProps): ReactNode {
  const reason = getArticlePaywallReason(article);
  return reason ? <PremiumGuard reason={reason}>{children}</PremiumGuard> : children;
}
