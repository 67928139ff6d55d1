import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { AgeGate } from '@/components/app/AgeGate';
import { Snackbar } from '@/components/ui/overlay/Snackbar';
import { useBackgroundTasks } from '@/hooks/useBackgroundTasks';
import { useStackOptions } from '@/hooks/useStackOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const stackOptions = useStackOptions('default');
  const modalOptions = useStackOptions('slide_from_bottom');
  useBackgroundTasks();
  // The router renders nothing until it has the safe area and the initial URL.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <>
      <AgeGate>
        <Stack screenOptions={stackOptions}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="editor" options={modalOptions} />
          <Stack.Screen name="paywall" options={modalOptions} />
          {/* From iOS 26, a rightward drag anywhere goes back by default, on a slider too. */}
          <Stack.Screen name="sheet/[id]" options={{ fullScreenGestureEnabled: false }} />
        </Stack>
      </AgeGate>
      <Snackbar />
    </>
  );
}
