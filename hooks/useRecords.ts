import { noop } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { RecordStore } from '@/stores/recordStore';

function skipSubscription(): () => void {
  return noop;
}

// A covered screen catches up when it regains focus, so the Tasting sheet's save on each
// keystroke does not re-sort and re-render the screens beneath it.
function useFocusedSnapshot<Item, Snapshot>(
  store: RecordStore<Item>,
  getSnapshot: () => Snapshot,
): Snapshot {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, getSnapshot);
}

export function useLiveRecords<Item>(store: RecordStore<Item>): readonly Item[] {
  return useFocusedSnapshot(store, store.getLiveRecords);
}

export function useLiveRecord<Item>(store: RecordStore<Item>, id: string): Item | undefined {
  return useFocusedSnapshot(store, () => store.getLiveRecord(id));
}
