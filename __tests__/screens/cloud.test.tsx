import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Linking } from 'react-native';

import { ApiError } from '@/services/api/errors';

import { buildTasting } from '../support/builders';
import { launchApp, pressButton } from '../support/renderApp';
import {
  addTasting,
  addTastings,
  addTastingWithPhoto,
  createPhones,
  createPhonesWithTasting,
  fetchServerArchive,
  getFakeArchive,
  switchAccount,
  syncPhones,
  type Phone,
} from '../support/syncPhones';

function throwApiError(...args: ConstructorParameters<typeof ApiError>) {
  return () => {
    throw new ApiError(...args);
  };
}

function refuseAllTastings(phone: Phone, code: string) {
  jest.spyOn(getFakeArchive(phone), 'putChanges').mockImplementation(({ tastings }, etag) => ({
    cursor: '0',
    etag,
    rejected: tastings.map(({ id }) => ({ id, code, message: '' })),
  }));
}

describe('Cloud archive', () => {
  test('shows the account and the last sync time', async () => {
    const [phone] = await createPhones(1);

    await launchApp(phone.services, '/cloud');

    expect(screen.getByText(phone.account.email)).toBeVisible();
    expect(screen.getByText('8 Jan 2027, 12:00')).toBeVisible();
  });

  test('links to the web portal', async () => {
    const [phone] = await createPhones(1);
    await launchApp(phone.services, '/cloud');

    await pressButton(/Web portal/);

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/portal');
  });

  test('counts the changes that wait while offline', async () => {
    const [phone] = await createPhones(1);
    await addTastings(phone, 2);
    phone.services.network.setOnline(false);

    await launchApp(phone.services, '/cloud');

    expect(screen.getByRole('heading', { name: 'Offline — will sync later' })).toBeVisible();
    expect(screen.getByText('2 changes')).toBeVisible();
  });

  test('Download ends with a summary', async () => {
    const [phone, otherPhone] = await createPhones(2);
    await launchApp(phone.services, '/cloud');
    await addTasting(otherPhone);
    await addTastingWithPhoto(otherPhone);
    await syncPhones(otherPhone);

    await pressButton('Download');

    expect(screen.getByText('2 changes · 1 photo')).toBeVisible();
  });

  test.each(['Upload', 'Sync now'])('%s sends what a failed sync left', async (label) => {
    const [phone] = await createPhones(1);
    await addTasting(phone);
    const putChanges = jest.spyOn(getFakeArchive(phone), 'putChanges');
    putChanges.mockImplementationOnce(throwApiError(503, 'unavailable'));
    await launchApp(phone.services, '/cloud');
    expect(screen.getByRole('heading', { name: 'Sync didn’t finish' })).toBeVisible();

    await pressButton(label);

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeVisible();
    expect((await fetchServerArchive(phone)).tastings).toHaveLength(1);
  });

  test('shows the progress of photos, with the actions disabled', async () => {
    const [phone, otherPhone] = await createPhones(2);
    await addTastingWithPhoto(otherPhone);
    await addTastingWithPhoto(otherPhone);
    await syncPhones(otherPhone);
    jest.spyOn(phone.services.photos, 'writePhoto').mockReturnValueOnce(new Promise(noop));

    await launchApp(phone.services, '/cloud');

    const progressBar = screen.getByRole('progressbar', { name: 'Receiving · Photos 1 of 2' });
    expect(progressBar).toHaveAccessibilityValue({ now: 50 });
    expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
  });

  test('a refused entry is listed with its reason, and opens', async () => {
    const [phone] = await createPhones(1);
    await addTasting(phone, 'Lusitanias');
    refuseAllTastings(phone, 'invalid_record');
    await launchApp(phone.services, '/cloud');
    expect(screen.getByText(/didn’t accept one of its details/)).toBeVisible();

    await pressButton(/Lusitanias/);

    expect(screen.getByRole('button', { name: 'Edit details' })).toBeVisible();
  });

  test('lists ten refused entries and counts the rest', async () => {
    const [phone] = await createPhones(1);
    await addTastings(phone, 13);
    refuseAllTastings(phone, 'record_quota_exceeded');

    await launchApp(phone.services, '/cloud');

    expect(screen.getAllByText(/Your cloud archive is full/)).toHaveLength(10);
    expect(screen.getByText('And 3 more')).toBeVisible();
  });

  test('explains a full photo quota', async () => {
    const [phone] = await createPhones(1);
    await addTastingWithPhoto(phone);
    const putPhoto = jest.spyOn(getFakeArchive(phone), 'putPhoto');
    putPhoto.mockImplementation(throwApiError(413, 'photo_quota_exceeded'));

    await launchApp(phone.services, '/cloud');

    expect(screen.getByRole('heading', { name: 'No room for more photos' })).toBeVisible();
  });

  test.each([
    ['1 entry couldn’t be downloaded', { colour: 'candela' }],
    ['1 photo isn’t in the cloud yet', { photoRemoteKey: `${buildTasting().id}.jpg` }],
  ])('says that %s', async (expected, fields) => {
    const [phone] = await createPhones(1);
    getFakeArchive(phone).putChanges({ tastings: [buildTasting(fields)], listItems: [] }, '"0"');

    await launchApp(phone.services, '/cloud');

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('a 401 clears the token and returns to sign-in', async () => {
    const [phone] = await createPhones(1);
    await launchApp(phone.services, '/cloud');
    phone.services.server.accountsByToken.clear();

    await pressButton('Sync now');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(await phone.services.tokenStorage.readToken()).toBeNull();
  });
});

describe('consent for another account', () => {
  async function openConsentPrompt() {
    const { phone } = await createPhonesWithTasting();
    await switchAccount(phone);
    await launchApp(phone.services, '/cloud');
    return phone;
  }

  test('the journal is uploaded only once the user agrees', async () => {
    const phone = await openConsentPrompt();
    expect((await fetchServerArchive(phone)).tastings).toEqual([]);

    await pressButton('Add to this account');

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeVisible();
    expect((await fetchServerArchive(phone)).tastings).toHaveLength(1);
  });

  test('the user can sign out instead', async () => {
    await openConsentPrompt();

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('says so if the consent cannot be stored', async () => {
    const phone = await openConsentPrompt();
    phone.services.storage.isFull = true;

    await pressButton('Add to this account');

    expect(screen.getByText(/That couldn’t be saved/)).toBeVisible();
  });
});
