import type { Article } from '@/services/api/schema.gen';
import type { PaywallReason } from '@/services/billing/premiumRules';

const WORDS_PER_MINUTE = 200;
const VIEW_BOX = /viewBox\s*=\s*["']\s*([^"']+)/;

/** In reading order. */
export function listSectionArticles(
  articles: readonly Article[],
  section: Article['section'],
): Article[] {
  return articles.filter((article) => article.section === section);
}

export function getArticlePaywallReason({
  free,
  section,
}: Pick<Article, 'free' | 'section'>): PaywallReason | undefined {
  if (free) return undefined;
  return section === 'classification' ? 'classification' : 'general';
}

export function calculateReadingMinutes(markdown: string): number {
  return Math.ceil(markdown.trim().split(/\s+/).length / WORDS_PER_MINUTE);
}

/** Width divided by height. `tercio catalogue build` requires a `viewBox` on every figure. */
export function getFigureAspectRatio(svg: string): number {
  const [, , width = 1, height = 1] =
    VIEW_BOX.exec(svg)?.[1]
      ?.split(/[\s,]+/)
      .map(Number) ?? [];
  return width / height;
}
