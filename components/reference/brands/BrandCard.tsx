import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CigarThumbnail } from '@/components/catalogue/CigarThumbnail';
import { Card } from '@/components/ui/Card';
import { RowAccessory } from '@/components/ui/RowAccessory';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useFormatter } from '@/hooks/useFormatter';
import { formatCigarCount } from '@/services/catalogue/formatCigarCount';
import { listMainVitolas, type BrandWithCigars } from '@/services/catalogue/origins';
import { EMBLEM_CIGAR } from '@/services/illustration/cigarGeometry';
import { joinCaption } from '@/services/locale/formatter';

export function BrandCard({ brand }: { brand: BrandWithCigars }): ReactElement {
  const formatter = useFormatter();

  return (
    <Card onPress={() => router.navigate(`/brand/${brand.id}`)}>
      <SummaryRow
        thumbnail={<CigarThumbnail cigar={brand.cigars[0] ?? EMBLEM_CIGAR} />}
        overline={formatCigarCount(brand.cigars.length, formatter)}
        title={brand.name}
        caption={joinCaption(...listMainVitolas(brand.cigars))}
        trailing={<RowAccessory kind="chevron" />}
      />
    </Card>
  );
}
