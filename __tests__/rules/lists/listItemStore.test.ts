import { createFakeServices, FAKE_NOW } from '@/dev/fakes/fakeServices';
import { createListItemFields } from '@/services/lists/listItem';

import { buildListItem } from '../../support/builders';
import { launchStores, seedStores } from '../../support/seedStores';

function buildFields(overrides = {}) {
  const fields = createListItemFields('humidor', undefined, 'EUR', FAKE_NOW);
  return {
    ...fields,
    label: 'Serie D No. 4',
    brand: 'Partagás',
    addedOn: '2027-01-06',
    ...overrides,
  };
}

async function createStore(...listItems) {
  return (await seedStores(createFakeServices(), { listItems })).listItems;
}

async function addToExistingRow(existing, added) {
  const store = await createStore(buildListItem(existing));
  await store.addItem(buildFields(added));
  return store.getLiveRecords();
}

describe('adding', () => {
  test('a new row survives a restart', async () => {
    const services = createFakeServices();
    await (await launchStores(services)).listItems.addItem(buildFields({ quantity: 25 }));

    const actual = (await launchStores(services)).listItems.getLiveRecords();

    expect(actual).toMatchObject([{ label: 'Serie D No. 4', quantity: 25, syncState: 'local' }]);
  });

  test.each([
    ['raises the quantity', { quantity: 3 }, { quantity: 2 }, { quantity: 5 }],
    [
      'ignores case, accents and spacing',
      {},
      { brand: 'PARTAGAS', label: 'serie  d no. 4' },
      { brand: 'Partagás', quantity: 2 },
    ],
    [
      'keeps the existing price',
      { priceCents: 900, currency: 'USD' },
      {},
      { priceCents: 900, currency: 'USD' },
    ],
    [
      'keeps the added price',
      {},
      { priceCents: 0, currency: 'CHF' },
      { priceCents: 0, currency: 'CHF' },
    ],
    ['accepts an equal price', { priceCents: 900 }, { priceCents: 900 }, { quantity: 2 }],
    ['keeps the existing notes', { notes: 'Box 12' }, {}, { notes: 'Box 12' }],
    ['keeps the added notes', {}, { notes: 'Box 12' }, { notes: 'Box 12' }],
    ['keeps both notes', { notes: 'Box 12' }, { notes: 'Box 1' }, { notes: 'Box 12\nBox 1' }],
    [
      'does not repeat a note',
      { notes: 'Gift\nBox 1' },
      { notes: 'Gift' },
      { notes: 'Gift\nBox 1' },
    ],
    ['links a free-text row', {}, { catalogueCigarId: 'd4' }, { catalogueCigarId: 'd4' }],
    ['marks the row for upload', { syncState: 'synced' }, {}, { syncState: 'dirty' }],
  ])('the same cigar on the same date %s', async (_, existing, added, expected) => {
    expect(await addToExistingRow(existing, added)).toMatchObject([expected]);
  });

  test.each([
    ['another date', {}, { addedOn: '2027-01-07' }],
    ['another name', {}, { label: 'Lusitanias' }],
    ['another catalogue id', { catalogueCigarId: 'cu-d4' }, { catalogueCigarId: 'do-d4' }],
    [
      'a changed name for one catalogue id',
      { catalogueCigarId: 'd4' },
      { catalogueCigarId: 'd4', label: 'D4 Tubos' },
    ],
    ['the other list', { list: 'toTry' }, {}],
    ['another price', { priceCents: 2200 }, { priceCents: 1900 }],
    ['another currency', { priceCents: 2200 }, { priceCents: 2200, currency: 'USD' }],
    ['a total above 9,999', { quantity: 9999 }, { quantity: 1 }],
    ['notes too long to join', { notes: 'a'.repeat(4999) }, { notes: 'b' }],
  ])('%s gets its own row', async (_, existing, added) => {
    expect(await addToExistingRow(existing, added)).toMatchObject([existing, added]);
  });

  test('a deleted row is not merged into', async () => {
    const actual = await addToExistingRow({ quantity: 9, deleted: true }, { quantity: 2 });

    expect(actual).toMatchObject([{ quantity: 2 }]);
  });

  test('To Try holds a cigar once, whatever the date', async () => {
    const actual = await addToExistingRow(
      { list: 'toTry', addedOn: '2026-05-01' },
      { list: 'toTry', notes: 'From Luca' },
    );

    expect(actual).toMatchObject([{ addedOn: '2026-05-01', quantity: 1, notes: 'From Luca' }]);
  });

  test('two concurrent additions make one row', async () => {
    const store = await createStore();

    await Promise.all([store.addItem(buildFields()), store.addItem(buildFields())]);

    expect(store.getLiveRecords()).toMatchObject([{ quantity: 2 }]);
  });
});

test.each([
  { quantity: 3, deltas: [1, 1, 1], expected: 6 },
  { quantity: 1, deltas: [-1, -1], expected: 0 },
  { quantity: 9999, deltas: [1], expected: 9999 },
])(
  'concurrent steps $deltas from $quantity give $expected',
  async ({ quantity, deltas, expected }) => {
    const item = buildListItem({ quantity });
    const store = await createStore(item);

    await Promise.all(deltas.map((delta) => store.changeQuantity(item.id, delta)));

    expect(store.getLiveRecord(item.id).quantity).toBe(expected);
  },
);

test('deleting a synced row leaves a tombstone to upload', async () => {
  const item = buildListItem({ syncState: 'synced' });
  const store = await createStore(item);

  await store.deleteItem(item.id);

  expect(store.getPendingRecords()).toMatchObject([{ deleted: true, syncState: 'dirty' }]);
});

test('editing a row that was deleted meanwhile restores it', async () => {
  const item = buildListItem({ deleted: true });
  const store = await createStore(item);

  await store.editItem(item.id, { notes: 'Top shelf' });

  expect(store.getLiveRecords()).toMatchObject([{ notes: 'Top shelf' }]);
});

test.each([
  ['takes one from a humidor row', { quantity: 3 }, { quantity: 2, deleted: false }],
  ['keeps a humidor row at zero', { quantity: 0 }, { quantity: 0, deleted: false }],
  ['removes a To Try row', { list: 'toTry' }, { deleted: true }],
  ['leaves a deleted row alone', { quantity: 3, deleted: true }, { quantity: 3, deleted: true }],
])('consuming %s', async (_, overrides, expected) => {
  const item = buildListItem(overrides);
  const store = await createStore(item);

  await store.consumeItem(item.id);

  expect(store.getRecord(item.id)).toMatchObject(expected);
});
