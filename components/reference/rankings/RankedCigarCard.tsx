import type { ReactElement } from 'react';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { CigarThumbnail } from '@/components/catalogue/CigarThumbnail';
import { HeroCard } from '@/components/reference/HeroCard';
import { LinkAccessory } from '@/components/reference/LinkAccessory';
import { Card } from '@/components/ui/Card';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenCigar } from '@/hooks/useOpenCigar';
import { hasPremiumDetails } from '@/services/billing/premiumRules';
import type { RankedCigar } from '@/services/catalogue/rankings';
import { joinCaption } from '@/services/locale/formatter';

interface RankedCigarCardProps {
  rankedCigar: RankedCigar;
  /** A larger card that names the publication in place of the rank. */
  isHero?: boolean;
}

export function RankedCigarCard({ rankedCigar, isHero }: RankedCigarCardProps): ReactElement {
  const { t, formatCountry } = useFormatter();
  const openCigar = useOpenCigar();
  const { cigar, publication, rank, score } = rankedCigar;

  const summary = (
    <SummaryRow
      thumbnail={!isHero && <CigarThumbnail cigar={cigar} />}
      overline={joinCaption(
        isHero ? publication : t('reference.rankings.rank', { rank }),
        score !== null && t('reference.rankings.score', { score }),
      )}
      title={cigar.name}
      caption={joinCaption(cigar.brand, formatCountry(cigar.country))}
      trailing={<LinkAccessory isPaid={hasPremiumDetails(cigar)} />}
    />
  );

  if (!isHero) return <Card onPress={() => openCigar(cigar)}>{summary}</Card>;
  return (
    <HeroCard illustration={<CigarIllustration cigar={cigar} />} onPress={() => openCigar(cigar)}>
      {summary}
    </HeroCard>
  );
}
