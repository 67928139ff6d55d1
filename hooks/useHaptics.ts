import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { useServices } from './useServices';

// On Android, the cross-platform calls run the vibration motor for 50 ms or more, which is too
// strong for a slider step. The system's own effects are short and follow its touch settings.
function playSelectionEffect(): Promise<void> {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
    : Haptics.selectionAsync();
}

function playSuccessEffect(): Promise<void> {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function useHaptics(): { playSelection: () => void; playSuccess: () => void } {
  const { reportError } = useServices().crashReporter;
  return {
    playSelection: () => playSelectionEffect().catch(reportError),
    playSuccess: () => playSuccessEffect().catch(reportError),
  };
}
