import { router } from 'expo-router';

import type { PickerResult } from '@/stores/routeCallbackStore';

import { useStores } from './useStores';

/** Returns the function that opens the Catalogue picker. */
export function useCigarPicker(onCigarPicked: (result: PickerResult) => void): () => void {
  const { routeCallbacks } = useStores();

  return () => {
    routeCallbacks.setState({ onCigarPicked });
    router.navigate('/picker');
  };
}
