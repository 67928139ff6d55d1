import type { ReactElement } from 'react';

import { PageIntro } from '@/components/reference/PageIntro';
import { TitleText } from '@/components/ui/TitleText';
import { useFormatter } from '@/hooks/useFormatter';
import type { Article } from '@/services/api/schema.gen';

import { Markdown } from './Markdown';
import { useArticleOverline } from './useArticleOverline';

/** The summary and body. The screen's header shows the title. */
export function ArticleText({ article }: { article: Article }): ReactElement {
  const { localizeText } = useFormatter();
  const overline = useArticleOverline(article);

  return (
    <>
      <PageIntro overline={overline}>
        <TitleText variant="pageTitle">{localizeText(article.summary)}</TitleText>
      </PageIntro>
      <Markdown source={localizeText(article.body)} />
    </>
  );
}
