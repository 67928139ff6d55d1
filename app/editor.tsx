import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PremiumGuard } from '@/components/premium/PremiumGuard';
import { EntryEditorScreen } from '@/components/tastings/editor/EntryEditorScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { openDraft, type EntrySource } from '@/stores/entryEditor';

export default function EditorRoute(): ReactElement {
  const source = useLocalSearchParams<EntrySource>();
  const stores = useStores();
  const services = useServices();
  const formatter = useFormatter();
  const [draft] = useState(() => openDraft(source, stores, services, formatter));
  // Decided once, because saving changes both.
  const [isNew] = useState(() => !stores.tastings.getLiveRecord(draft.tastingId));
  // A stored draft always opens, so that it can be read or discarded. Saving it checks the limit.
  const [needsPremium] = useState(
    () => isNew && !stores.tastings.canAddTasting() && !stores.drafts.findDraft(draft.tastingId),
  );

  const editor = <EntryEditorScreen draft={draft} isNew={isNew} />;
  return needsPremium ? <PremiumGuard reason="tastingLimit">{editor}</PremiumGuard> : editor;
}
