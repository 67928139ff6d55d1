import { useMemo, type ReactElement } from 'react';

import { ListHeader } from '@/components/reference/ListHeader';
import { ScaledCigarCard } from '@/components/reference/ScaledCigarCard';
import { ListBody } from '@/components/ui/screen/ListBody';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import type { Catalogue } from '@/services/api/schema.gen';
import type { ClassificationEntry } from '@/services/catalogue/classificationEntries';
import { calculateFrameLengthMm } from '@/services/illustration/commonScale';
import type { Formatter } from '@/services/locale/formatter';

interface ClassificationListProps {
  listEntries: (catalogue: Catalogue, formatter: Formatter) => ClassificationEntry[];
}

export function ClassificationList({ listEntries }: ClassificationListProps): ReactElement {
  const catalogue = useCatalogue();
  const formatter = useFormatter();
  const entries = useMemo(
    () => listEntries(catalogue, formatter),
    [listEntries, catalogue, formatter],
  );
  const frameLengthMm = calculateFrameLengthMm(entries.map((entry) => entry.cigar));

  return (
    <ListBody
      data={entries}
      keyExtractor={({ sectionLabel, title }) => `${sectionLabel}/${title}`}
      renderItem={({ item: { sectionLabel, ...cardProps }, index }) => (
        <>
          {sectionLabel !== entries[index - 1]?.sectionLabel && (
            <ListHeader>
              <SectionLabel>{sectionLabel}</SectionLabel>
            </ListHeader>
          )}
          <ScaledCigarCard {...cardProps} frameLengthMm={frameLengthMm} />
        </>
      )}
    />
  );
}
