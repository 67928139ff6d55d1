import type { ApiClient } from './api/apiClient';
import type { Billing } from './billing/billing';
import type { CrashReporter } from './device/crashReporter';
import type { DeviceServices } from './device/deviceServices';

/** Everything outside the app's own code. An entry point creates one value and hands it in. */
export interface Services extends DeviceServices {
  api: ApiClient;
  billing: Billing;
  crashReporter: CrashReporter;
  supportEmail: string | undefined;
}
