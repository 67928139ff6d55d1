import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TastingHistory } from '@/components/statistics/CigarHistory';
import { PhaseChart } from '@/components/tastings/PhaseChart';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactGrid } from '@/components/ui/FactGrid';
import { Quote } from '@/components/ui/Quote';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { useFormatter } from '@/hooks/useFormatter';
import type { Tasting } from '@/services/tastings/tasting';
import { listTastingFacts } from '@/services/tastings/tastingFacts';

import { PhaseNotesGroup } from './PhaseNotesGroup';
import { TastingActions } from './TastingActions';
import { TastingHeading } from './TastingHeading';
import { TastingHero } from './TastingHero';

export function TastingDetailBody({ tasting }: { tasting: Tasting }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const description = tasting.overall.trim();

  return (
    <ScrollBody>
      <TastingHero tasting={tasting} />
      <TastingHeading tasting={tasting} />
      {description !== '' && <Quote>{description}</Quote>}
      {tasting.finalScore === null ? (
        <Button
          label={t('detail.scoreNow')}
          onPress={() => router.navigate(`/sheet/${tasting.id}`)}
        />
      ) : (
        <Card>
          <AppText variant="label" color="accentText" role="heading">
            {t('detail.chartTitle')}
          </AppText>
          <PhaseChart phases={tasting.phases} />
        </Card>
      )}
      <FactGrid facts={listTastingFacts(tasting, formatter)} />
      <PhaseNotesGroup phases={tasting.phases} />
      <TastingHistory tasting={tasting} />
      <TastingActions tasting={tasting} />
    </ScrollBody>
  );
}
