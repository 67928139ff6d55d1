import * as Haptics from 'expo-haptics';

import { useServices } from './useServices';

export function useHaptics(): { playSelection: () => void; playSuccess: () => void } {
  const { reportError } = useServices().crashReporter;

  return {
    playSelection() {
      Haptics.selectionAsync().catch(reportError);
    },
    playSuccess() {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(reportError);
    },
  };
}
