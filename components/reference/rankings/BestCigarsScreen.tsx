import { Fragment, type ReactElement } from 'react';

import { ArticleText } from '@/components/reference/article/ArticleText';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import type { Article } from '@/services/api/schema.gen';
import { groupRankings } from '@/services/catalogue/rankings';

import { RankedCigarCard } from './RankedCigarCard';

export function BestCigarsScreen({ introduction }: { introduction: Article }): ReactElement {
  const { t, localizeText } = useFormatter();
  const { best2015, findCigar } = useCatalogue();
  const { winners, selections } = groupRankings(best2015, findCigar);

  return (
    <Screen title={localizeText(introduction.title)}>
      <ScrollBody>
        <ArticleText article={introduction} />
        <SectionLabel>{t('reference.rankings.winners')}</SectionLabel>
        {winners.map((winner) => (
          <RankedCigarCard key={winner.publication} rankedCigar={winner} isHero />
        ))}
        {selections.map(({ publication, rankedCigars }) => (
          <Fragment key={publication}>
            <SectionLabel>{t('reference.rankings.selection', { publication })}</SectionLabel>
            {rankedCigars.map((rankedCigar) => (
              <RankedCigarCard key={rankedCigar.rank} rankedCigar={rankedCigar} />
            ))}
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
