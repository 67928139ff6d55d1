import { act, screen } from '@testing-library/react-native';

import { setAppState } from '../support/appState';
import { advanceTime, launchApp, pressButton, typeText } from '../support/renderApp';
import {
  addTasting,
  createPhones,
  createPhonesWithTasting,
  fetchServerArchive,
  switchAccount,
  syncPhones,
} from '../support/syncPhones';

describe('automatic sync', () => {
  async function typeOnSheet() {
    const { phone, id } = await createPhonesWithTasting();
    await launchApp(phone.services, `/sheet/${id}`);
    await typeText('Overall description', 'Cedar.');
    return phone;
  }

  test('waits until the Tasting sheet closes', async () => {
    const phone = await typeOnSheet();
    await advanceTime(10_000);
    expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ overall: '' }]);

    await pressButton('Done');

    expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ overall: 'Cedar.' }]);
  });

  test('sends a waiting edit when the app goes to the background', async () => {
    const phone = await typeOnSheet();

    await setAppState('background');

    expect((await fetchServerArchive(phone)).tastings).toMatchObject([{ overall: 'Cedar.' }]);
  });

  test('runs on return to the foreground', async () => {
    const [phone, otherPhone] = await createPhones(2);
    await launchApp(phone.services);
    await addTasting(otherPhone, 'Shorts');
    await syncPhones(otherPhone);

    await setAppState('active');

    expect(screen.getByRole('button', { name: /Shorts/ })).toBeVisible();
  });

  test('runs on reconnect', async () => {
    const [phone] = await createPhones(1);
    await addTasting(phone);
    phone.services.network.setOnline(false);
    await launchApp(phone.services);

    act(() => phone.services.network.setOnline(true));
    await advanceTime();

    expect((await fetchServerArchive(phone)).tastings).toHaveLength(1);
  });
});

describe.each(['/', '/settings'])('the paused-sync notice on %s', (url) => {
  test('is absent while sync works', async () => {
    const { phone } = await createPhonesWithTasting();

    await launchApp(phone.services, url);

    expect(screen.queryByText('Sync is paused')).toBeNull();
  });

  test('leads to sign-in after an automatic sync met a 401', async () => {
    const { phone } = await createPhonesWithTasting();
    phone.services.server.accountsByToken.clear();
    await launchApp(phone.services, url);

    await pressButton('Sign in again');

    expect(screen).toHavePathname('/sign-in');
  });

  test('leads to the consent prompt under another account', async () => {
    const { phone } = await createPhonesWithTasting();
    await switchAccount(phone);
    await launchApp(phone.services, url);

    await pressButton('Open Cloud archive');

    expect(screen.getByRole('button', { name: 'Add to this account' })).toBeVisible();
  });
});

test('Cloud archive opened from My Cigars goes back to the Other tab’s root', async () => {
  const { phone } = await createPhonesWithTasting();
  await switchAccount(phone);
  await launchApp(phone.services);
  await pressButton('Open Cloud archive');

  await pressButton('Back');

  expect(screen).toHavePathname('/other');
});
