import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/components/app/AppRoot';
import { createApiClient } from '@/services/api/apiClient';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { createCrashReporter } from '@/services/device/crashReporter';
import { deviceServices } from '@/services/device/deviceServices';
import type { Services } from '@/services/services';

const services: Services = {
  ...deviceServices,
  api: createApiClient(process.env.EXPO_PUBLIC_API_URL),
  billing: unavailableBilling,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
};

registerRootComponent(() => createElement(AppRoot, { services }));
