import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/stores';

import { ErrorBoundary } from './ErrorBoundary';
import { PreferencesProvider } from './PreferencesProvider';
import { StartupGate } from './StartupGate';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [stores] = useState(() => createStores(services));

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <PreferencesProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <StatusBar style="light" />
              <ErrorBoundary onError={services.crashReporter.reportError}>
                <StartupGate>{children}</StartupGate>
              </ErrorBoundary>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </PreferencesProvider>
      </StoresContext>
    </ServicesContext>
  );
}
