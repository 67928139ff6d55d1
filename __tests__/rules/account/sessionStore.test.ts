import { createFakeServices } from '@/dev/fakes/fakeServices';
import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { createFakeTokenStorage } from '@/dev/fakes/fakeTokenStorage';

import { buildAccount } from '../../support/builders';
import { launchStores, seedStores } from '../../support/seedStores';

async function createSignedInPhone() {
  // As on a phone, the keychain accepts writes while the storage is full.
  const tokenStorage = createFakeTokenStorage(createFakeStorage());
  const services = { ...createFakeServices(), tokenStorage };
  const account = buildAccount();
  const { session } = await seedStores(services, { account });
  const getSessionAfterRestart = async () =>
    (await launchStores(services)).session.getState().session;
  return {
    services,
    account,
    session,
    client: session.getState().session.client,
    getSessionAfterRestart,
  };
}

test('the session survives a restart while offline', async () => {
  const { services, account, getSessionAfterRestart } = await createSignedInPhone();
  services.network.setOnline(false);

  const actual = await getSessionAfterRestart();

  expect(actual.user.email).toBe(account.email);
});

test('a token left in the keychain by an earlier installation is cleared', async () => {
  const services = createFakeServices();
  await services.tokenStorage.writeToken('stale');

  await launchStores(services);

  expect(await services.tokenStorage.readToken()).toBeNull();
});

test('a 401 ends the session as expired and clears the token', async () => {
  const { services, session, client } = await createSignedInPhone();
  services.server.accountsByToken.clear();

  await expect(client.getChatMessages({})).rejects.toThrow('unauthorized');

  expect(session.getState()).toEqual({ session: null, hasExpired: true });
  expect(await services.tokenStorage.readToken()).toBeNull();
});

test('a 401 for an earlier token leaves the current session alone', async () => {
  const { account, session, client } = await createSignedInPhone();
  await session.signOut();
  await session.signIn(account);

  await expect(client.getChatMessages({})).rejects.toThrow('unauthorized');

  expect(session.getState().session).not.toBeNull();
});

test('signing out works offline', async () => {
  const { services, session, getSessionAfterRestart } = await createSignedInPhone();
  services.network.setOnline(false);

  await session.signOut();

  expect(await getSessionAfterRestart()).toBeNull();
});

test('signing out works when the keychain fails', async () => {
  const { services, session, getSessionAfterRestart } = await createSignedInPhone();
  jest
    .spyOn(services.tokenStorage, 'clearToken')
    .mockRejectedValueOnce(new Error('keychain is locked'));

  await session.signOut();

  expect(await getSessionAfterRestart()).toBeNull();
});

test('a failed sign-in does not pair its token with the previous user', async () => {
  const { services, session, getSessionAfterRestart } = await createSignedInPhone();
  services.storage.isFull = true;
  await session.signOut();

  await expect(session.signUp(buildAccount())).rejects.toThrow('full');

  expect(await getSessionAfterRestart()).toBeNull();
});

test('a phone restored from a backup, which has no token, shows its session as expired', async () => {
  const { services } = await createSignedInPhone();
  await services.tokenStorage.clearToken();

  const { session } = await launchStores(services);

  expect(session.getState()).toEqual({ session: null, hasExpired: true });
});
