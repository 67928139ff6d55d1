import type { Services } from '@/services/services';
import { createStores } from '@/stores/stores';
import { reloadAppAsync } from 'expo';
import { DevSettings, Platform } from 'react-native';

import type { FakeBilling } from './fakes/fakeBilling';
import { createSampleTastings } from './sampleTastings';

const SAMPLE_COUNT = 40;

export function registerDevMenu(services: Services, billing: FakeBilling): void {
  const { refuseNextPurchase } = billing;

  async function expirePremium(): Promise<void> {
    await billing.expirePremium();
    await reloadAppAsync();
  }

  async function loadSampleTastings(): Promise<void> {
    const { tastings } = createStores(services);
    await tastings.writeRecords(() => createSampleTastings(SAMPLE_COUNT, services.clock.now()));
    await reloadAppAsync();
  }

  if (Platform.OS === 'web') {
    // A browser has no developer menu, so its console gets the same entries, and the services
    // themselves for simulating any other failure.
    Object.assign(globalThis, {
      devServices: services,
      devMenu: { refuseNextPurchase, expirePremium, loadSampleTastings },
    });
    return;
  }
  DevSettings.addMenuItem('Refuse the next purchase', refuseNextPurchase);
  DevSettings.addMenuItem('Let premium lapse', expirePremium);
  DevSettings.addMenuItem('Load sample tastings', loadSampleTastings);
}
