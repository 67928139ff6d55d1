import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ListItemFormScreen } from '@/components/lists/form/ListItemFormScreen';
import type { ListItemFormParams } from '@/components/lists/openListItemForm';
import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { createListItemFields, listNameSchema } from '@/services/lists/listItem';

export default function ListItemRoute(): ReactElement {
  const { itemId, list, cigarId, focusedField } = useLocalSearchParams<ListItemFormParams>();
  const { listItems } = useStores();
  const { clock } = useServices();
  const { currency } = useFormatter().locale;
  const cigar = useCatalogue().findCigar(cigarId);
  // Read once, so that a sync cannot reset or close the form.
  const [savedItem] = useState(() => listItems.getLiveRecord(itemId ?? ''));
  if (itemId !== undefined && !savedItem) return <NotFoundScreen />;

  const initialFields =
    savedItem ??
    createListItemFields(listNameSchema.catch('toTry').parse(list), cigar, currency, clock.now());

  return (
    <PremiumGuard reason={initialFields.list}>
      <ListItemFormScreen
        initialFields={initialFields}
        savedItem={savedItem}
        isQuantityFocused={focusedField === 'quantity'}
      />
    </PremiumGuard>
  );
}
