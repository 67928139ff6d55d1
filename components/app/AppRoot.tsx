import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { fonts } from '@/constants/theme';
import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

// RootLayout or FailureScreen hides it again.
void SplashScreen.preventAutoHideAsync();

const routes = require.context('../../app');

export function AppRoot({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    [fonts.serif]: SourceSerif4_400Regular,
    [fonts.serifItalic]: SourceSerif4_400Regular_Italic,
    [fonts.serifBold]: SourceSerif4_600SemiBold,
  });
  // If the fonts fail to load, the app opens with the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
