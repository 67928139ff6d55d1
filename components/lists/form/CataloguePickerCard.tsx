import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CigarThumbnail } from '@/components/catalogue/CigarThumbnail';
import { Card } from '@/components/ui/Card';
import { IconThumbnail } from '@/components/ui/IconThumbnail';
import { RowAccessory } from '@/components/ui/RowAccessory';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCigarPicker } from '@/hooks/useCigarPicker';
import { useFormatter } from '@/hooks/useFormatter';
import { joinCaption } from '@/services/locale/formatter';
import type { PickerResult } from '@/stores/routeCallbackStore';

import type { ListItemFormControl } from './useListItemForm';

interface CataloguePickerCardProps {
  control: ListItemFormControl;
  onPick: (result: PickerResult) => void;
}

/** Opens the Catalogue picker, and shows the cigar that the row is linked to. */
export function CataloguePickerCard({ control, onPick }: CataloguePickerCardProps): ReactElement {
  const { t, formatCountry, formatSize } = useFormatter();
  const openPicker = useCigarPicker(onPick);
  const cigar = useCatalogue().findCigar(useWatch({ control, name: 'catalogueCigarId' }));

  return (
    <Card onPress={openPicker}>
      <SummaryRow
        thumbnail={cigar ? <CigarThumbnail cigar={cigar} /> : <IconThumbnail icon="search" />}
        title={t('editor.pickFromCatalogue')}
        caption={
          cigar
            ? joinCaption(formatCountry(cigar.country), formatSize(cigar))
            : t('lists.form.pickCaption')
        }
        trailing={<RowAccessory kind="chevron" />}
      />
    </Card>
  );
}
