import fc from 'fast-check';

import { startTestBackend, type TestBackend } from '@/dev/scripts/testBackend';

import { createPhones } from '../support/syncPhones';
import { expectConvergence, PHONE_COUNT, stepsArbitrary } from '../support/syncSimulation';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

test('three phones converge on the latest write of each record', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await expectConvergence(await createPhones(PHONE_COUNT, backend.server.url), steps);
  });

  // More runs, or shrinking a failure, would exceed the server's burst of 60 sign-ins.
  await fc.assert(property, { seed: 2, numRuns: 20, endOnFailure: true });
});
