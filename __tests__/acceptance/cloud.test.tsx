import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { NetworkError } from '@/services/api/errors';

import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {
  addTasting,
  addTastingWithPhoto,
  createPhones,
  createPhonesWithTasting,
  fetchServerArchive,
  getFakeArchive,
  syncPhones,
  type Phone,
} from '../support/syncPhones';

/** Sign-in and reconnect start a sync, which would leave nothing for the button under test. */
function failNextSync(phone: Phone) {
  jest.spyOn(getFakeArchive(phone), 'getPage').mockImplementationOnce(() => {
    throw new NetworkError('request dropped');
  });
}

test('check 9: signing in on a fresh install and tapping Download brings entries and photos', async () => {
  const [oldPhone] = await createPhones(1);
  const { key } = await addTastingWithPhoto(oldPhone, 'Lusitanias');
  await addTasting(oldPhone, 'Shorts');
  await syncPhones(oldPhone);
  const services = createFakeServices(oldPhone.services.server);
  await renderApp({ services, isPremium: true, url: '/cloud' });
  failNextSync(oldPhone);

  await pressButton('Sign in');
  await typeText('E-mail', oldPhone.account.email);
  await typeText('Password', oldPhone.account.password);
  await pressButton('Sign in');
  await pressButton('Download');

  await pressControl('tab', 'My Cigars');
  expect(screen.getByRole('button', { name: /Shorts/ })).toBeVisible();
  await pressButton(/Lusitanias/);
  expect(screen.getByRole('button', { name: 'View photo' })).toBeVisible();
  expect([...services.photos.files.keys()]).toEqual([key]);
});

test('check 10: an offline edit goes from dirty to synced, and the server has its updatedAt', async () => {
  const { phone } = await createPhonesWithTasting();
  const { network, clock } = phone.services;
  network.setOnline(false);
  clock.time = new Date('2027-01-10T18:30:00.000Z');
  await launchApp(phone.services);
  await pressButton(/Lusitanias/);
  await pressButton('Add to favourites');
  await pressButton('Back');
  expect(screen.getByLabelText('Waiting to sync')).toBeVisible();
  await pressControl('tab', 'Other');
  await pressButton(/Cloud archive/);
  expect(screen.getByText('Offline — will sync later')).toBeVisible();
  failNextSync(phone);

  act(() => network.setOnline(true));
  await advanceTime();
  await pressButton('Sync now');

  expect(screen.getByText('Up to date')).toBeVisible();
  await pressControl('tab', 'My Cigars');
  expect(screen.queryByLabelText('Waiting to sync')).toBeNull();
  expect((await fetchServerArchive(phone)).tastings).toMatchObject([
    { isFavourite: true, updatedAt: '2027-01-10T18:30:00.000Z' },
  ]);
});
