import type { CrashReporter } from '@/services/device/crashReporter';
import type { Services } from '@/services/services';
import { randomUUID } from 'node:crypto';
import { createElement } from 'react';

import { createFakeApi } from './fakeApi';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import {
  createFakePhotoPicker,
  createFakePhotoStorage,
  type FakePhotoPicker,
  type FakePhotoStorage,
} from './fakePhotos';
import { createFakeServer, type FakeServer } from './fakeServer';
import { createFakeSharingServices, type FakeSharingServices } from './fakeSharing';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeTokenStorage } from './fakeTokenStorage';

/** Noon on 8 January 2027, local time. */
export const FAKE_NOW = new Date(2027, 0, 8, 12);

interface FakeCrashReporter extends CrashReporter {
  errors: unknown[];
  userId: string | null;
}

/** One phone, entirely in memory. */
export type FakeServices = Services &
  FakeSharingServices & {
    server: FakeServer;
    billing: FakeBilling;
    storage: FakeStorage;
    photos: FakePhotoStorage;
    photoPicker: FakePhotoPicker;
    network: FakeNetwork;
    crashReporter: FakeCrashReporter;
    clock: { time: Date };
  };

function createFakeCrashReporter(): FakeCrashReporter {
  const reporter: FakeCrashReporter = {
    errors: [],
    userId: null,
    reportError(error) {
      reporter.errors.push(error);
    },
    setUserId(userId) {
      reporter.userId = userId;
    },
  };
  return reporter;
}

/** Pass one `server` to several phones to let them sync. */
export function createFakeServices(server = createFakeServer()): FakeServices {
  const storage = createFakeStorage();
  const network = createFakeNetwork();
  const clock = { time: FAKE_NOW, now: (): Date => clock.time };

  return {
    ...createFakeSharingServices(),
    server,
    api: createFakeApi(server, network),
    billing: createFakeBilling(storage),
    storage,
    tokenStorage: createFakeTokenStorage(storage),
    photos: createFakePhotoStorage(),
    photoPicker: createFakePhotoPicker(),
    files: createFakeFileStorage(),
    network,
    crashReporter: createFakeCrashReporter(),
    DatePicker: (props) => createElement('DatePicker', props),
    clock,
    createId: randomUUID,
    supportEmail: 'support@example.com',
  };
}
