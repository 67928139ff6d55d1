import { createFakeServices } from '@/dev/fakes/fakeServices';
import { openDraft, saveEntry } from '@/stores/entryEditor';

import { buildEntryFields, buildFormatter, buildListItem } from '../../support/builders';
import { seedStores } from '../../support/seedStores';

test.each([
  ['listItems', 'consumeItem'],
  ['drafts', 'removeDraft'],
])('a save retried after %s.%s failed takes one cigar in all', async (storeName, functionName) => {
  const services = createFakeServices();
  const item = buildListItem({ quantity: 3, updatedAt: '2027-01-01T00:00:00.000Z' });
  const stores = await seedStores(services, { listItems: [item] });
  const draft = openDraft({ listItemId: item.id }, stores, services, buildFormatter());
  jest.spyOn(stores[storeName], functionName).mockRejectedValueOnce(new Error('disk is full'));
  await expect(saveEntry(draft, buildEntryFields(), stores)).rejects.toThrow('disk is full');

  await saveEntry(draft, buildEntryFields(), stores);

  expect(stores.listItems.getRecord(item.id)?.quantity).toBe(2);
});
