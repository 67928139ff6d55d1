import { createApiClient } from '@/services/api/apiClient';
import { deviceServices } from '@/services/device/deviceServices';
import type { Services } from '@/services/services';
import { noop } from 'es-toolkit';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/createBrowserServices';
import { registerDevMenu } from './devMenu';
import { createFakeBilling } from './fakes/fakeBilling';

const isBrowser = Platform.OS === 'web';

/** `npm run dev` sets both variables. */
function getApiUrl(): string | undefined {
  if (isBrowser) return process.env.EXPO_PUBLIC_PREVIEW_PROXY_URL;
  // The API runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

export async function createDevServices(): Promise<Services> {
  const billing = createFakeBilling(deviceServices.storage);
  const services: Services = {
    ...(isBrowser ? await createBrowserServices(deviceServices) : deviceServices),
    api: createApiClient(getApiUrl()),
    billing,
    crashReporter: {
      reportError: (error) => console.warn('Crash report:', error),
      setUserId: noop,
    },
    supportEmail: 'support@example.com',
  };
  registerDevMenu(services, billing);
  return services;
}
