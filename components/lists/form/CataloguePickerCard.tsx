import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CigarThumbnail } from '@/components/catalogue/CigarThumbnail';
import { Card } from '@/components/ui/Card';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { Icon } from '@/components/ui/Icon';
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

  const thumbnail = cigar ? (
    <CigarThumbnail cigar={cigar} />
  ) : (
    <CedarBackdrop variant="thumbnail">
      <Icon name="search" size={28} />
    </CedarBackdrop>
  );

  return (
    <Card onPress={openPicker}>
      <SummaryRow
        thumbnail={thumbnail}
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
