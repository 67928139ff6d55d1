import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { openDraft, saveEntry } from '@/stores/entryEditor';
import { createSheetStore } from '@/stores/sheetStore';

import { buildEntryFields, buildFormatter, buildTasting } from '../../support/builders';
import { seedStores } from '../../support/seedStores';

const tasting = buildTasting();

describe.each([
  {
    event: 'changes another field',
    syncedFields: { vitola: 'Toro' },
    expected: { vitola: 'Toro' },
  },
  { event: 'deletes the tasting', syncedFields: { deleted: true }, expected: { deleted: false } },
])('when a sync $event', ({ syncedFields, expected }) => {
  test('the open Entry editor loses nothing', async () => {
    const services = createFakeServices();
    const stores = await seedStores(services, { tastings: [tasting] });
    const draft = openDraft({ tastingId: tasting.id }, stores, services, buildFormatter());
    await stores.tastings.writeRecords(() => [{ ...tasting, ...syncedFields }]);

    await saveEntry(
      { ...draft, values: { ...draft.values, name: 'Shorts' } },
      buildEntryFields({ name: 'Shorts' }),
      stores,
    );

    expect(stores.tastings.getRecord(tasting.id)).toMatchObject({ ...expected, name: 'Shorts' });
  });

  test('the open Tasting sheet loses nothing', async () => {
    const services = createFakeServices();
    const { tastings } = await seedStores(services, { tastings: [tasting] });
    const sheet = createSheetStore(tasting, tastings, services.crashReporter);
    await tastings.writeRecords(() => [{ ...tasting, ...syncedFields }]);

    sheet.setText('description', 'Earthy');
    await flushPromises();

    expect(tastings.getRecord(tasting.id)).toMatchObject({ ...expected, overall: 'Earthy' });
  });
});
