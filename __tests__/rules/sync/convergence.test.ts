import fc from 'fast-check';

import { createPhones, getFakeArchive } from '@/__tests__/support/syncPhones';
import { expectConvergence, PHONE_COUNT, stepsArbitrary } from '@/__tests__/support/syncSimulation';

test('three phones converge on the latest write of each record, at any page size', async () => {
  const pageSizeArbitrary = fc.integer({ min: 1, max: 10 });

  const property = fc.asyncProperty(stepsArbitrary, pageSizeArbitrary, async (steps, pageSize) => {
    const phones = await createPhones(PHONE_COUNT);
    getFakeArchive(phones[0]).setPageSize(pageSize);
    await expectConvergence(phones, steps);
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});
