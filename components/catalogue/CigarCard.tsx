import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useFormatter } from '@/hooks/useFormatter';
import type { CatalogueCigar } from '@/services/api/schema.gen';
import { joinCaption } from '@/services/locale/formatter';

import { CigarThumbnail } from './CigarThumbnail';

interface CigarCardProps {
  cigar: CatalogueCigar;
  trailing?: ReactNode;
  onPress: () => void;
}

export function CigarCard({ cigar, trailing, onPress }: CigarCardProps): ReactElement {
  const { formatCountry, formatSize } = useFormatter();

  return (
    <Card onPress={onPress}>
      <SummaryRow
        thumbnail={<CigarThumbnail cigar={cigar} />}
        overline={joinCaption(cigar.brand, formatCountry(cigar.country))}
        title={cigar.name}
        caption={joinCaption(cigar.vitola, formatSize(cigar))}
        trailing={trailing}
      />
    </Card>
  );
}
