import { useMemo, type ReactElement } from 'react';

import { ListHeader } from '@/components/reference/ListHeader';
import { PageIntro } from '@/components/reference/PageIntro';
import { ScaledCigarCard } from '@/components/reference/ScaledCigarCard';
import { LatestScoreTag } from '@/components/statistics/LatestScoreTag';
import { useLatestScores } from '@/components/statistics/useLatestScores';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RowAccessory } from '@/components/ui/RowAccessory';
import { ListBody } from '@/components/ui/screen/ListBody';
import { Screen } from '@/components/ui/screen/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenCigar } from '@/hooks/useOpenCigar';
import { useIsPremium } from '@/hooks/usePremium';
import type { Brand, CatalogueCigar } from '@/services/api/schema.gen';
import { hasPremiumDetails } from '@/services/billing/premiumRules';
import { formatCigarCount } from '@/services/catalogue/formatCigarCount';
import { listBrandCigars } from '@/services/catalogue/origins';
import { calculateFrameLengthMm } from '@/services/illustration/commonScale';
import { joinCaption } from '@/services/locale/formatter';

export function BrandScreen({ brand }: { brand: Brand }): ReactElement {
  const formatter = useFormatter();
  const { t, formatCountry, formatSize, localizeText } = formatter;
  const catalogue = useCatalogue();
  const openCigar = useOpenCigar();
  const latestScores = useLatestScores();
  const isLocked = !useIsPremium() && hasPremiumDetails(brand);
  const cigars = useMemo(() => listBrandCigars(catalogue.cigars, brand.id), [catalogue, brand]);
  const frameLengthMm = calculateFrameLengthMm(cigars);
  const overline = joinCaption(
    formatCountry(brand.country),
    formatCigarCount(cigars.length, formatter),
  );

  function renderCigar(cigar: CatalogueCigar): ReactElement {
    if (isLocked) {
      return (
        <Card onPress={() => openCigar(cigar)}>
          <SummaryRow title={cigar.name} trailing={<RowAccessory kind="lock" />} />
        </Card>
      );
    }

    return (
      <ScaledCigarCard
        cigar={cigar}
        frameLengthMm={frameLengthMm}
        title={cigar.name}
        value={formatSize(cigar)}
        caption={cigar.lengthMm === null ? t('reference.brand.unknownLength') : undefined}
        tag={<LatestScoreTag score={latestScores.get(cigar.id)} />}
        onPress={() => openCigar(cigar)}
      />
    );
  }

  const header = (
    <ListHeader>
      <PageIntro overline={overline}>
        <AppText variant="article" selectable>
          {localizeText(brand.history)}
        </AppText>
      </PageIntro>
      <SectionLabel>
        {isLocked ? t('reference.brand.lockedCigars') : t('reference.brand.scaledCigars')}
      </SectionLabel>
    </ListHeader>
  );

  return (
    <Screen title={brand.name}>
      <ListBody
        ListHeaderComponent={header}
        data={cigars}
        keyExtractor={(cigar) => cigar.id}
        renderItem={({ item: cigar }) => renderCigar(cigar)}
      />
    </Screen>
  );
}
