import { Fragment, type ReactElement } from 'react';

import { Markdown } from '@/components/reference/article/Markdown';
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
        <Markdown source={localizeText(introduction.body)} />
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
