import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { AddToListButtons } from '@/components/lists/AddToListButtons';
import { PageIntro } from '@/components/reference/PageIntro';
import { CigarHistory } from '@/components/statistics/CigarHistory';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { FactGrid } from '@/components/ui/FactGrid';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TitleText } from '@/components/ui/TitleText';
import { useFormatter } from '@/hooks/useFormatter';
import { useStartTasting } from '@/hooks/useStartTasting';
import type { CatalogueCigar } from '@/services/api/schema.gen';
import { describeCigar } from '@/services/catalogue/cigarDescription';
import { listCigarFacts } from '@/services/catalogue/cigarFacts';
import { joinCaption } from '@/services/locale/formatter';

import { ItalianPriceGroup } from './ItalianPriceGroup';

export function CigarDetailScreen({ cigar }: { cigar: CatalogueCigar }): ReactElement {
  const formatter = useFormatter();
  const { t, lengthUnit, formatCountry } = formatter;
  const startTasting = useStartTasting();

  return (
    <Screen title={t('reference.cigar.title')}>
      <ScrollBody>
        <CedarBackdrop variant="hero">
          <CigarIllustration cigar={cigar} rulerUnit={lengthUnit} />
        </CedarBackdrop>
        <PageIntro overline={joinCaption(cigar.brand, formatCountry(cigar.country))}>
          <TitleText variant="pageTitle" role="heading">
            {cigar.name}
          </TitleText>
        </PageIntro>
        <Button
          label={t('reference.cigar.taste')}
          onPress={() => startTasting({ cigarId: cigar.id })}
        />
        <AddToListButtons cigar={cigar} />
        <SectionLabel>{t('reference.cigar.details')}</SectionLabel>
        <FactGrid facts={listCigarFacts(cigar, formatter)} />
        <Card>
          <AppText variant="article" selectable>
            {describeCigar(cigar, formatter)}
          </AppText>
        </Card>
        <ItalianPriceGroup cigar={cigar} />
        <CigarHistory cigar={cigar} />
        <Group label={t('cigar.brand')}>
          <MenuRow
            icon="leaf"
            label={cigar.brand}
            caption={t('reference.cigar.brandCaption')}
            onPress={() => router.navigate(`/brand/${cigar.brandId}`)}
          />
        </Group>
      </ScrollBody>
    </Screen>
  );
}
