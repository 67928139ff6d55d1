import { createFakeServices } from '@/dev/fakes/fakeServices';
import { startTestBackend, type TestBackend } from '@/dev/scripts/testBackend';
import { describeAccountError } from '@/services/account/accountFailures';
import { createApiClient, type ApiClient } from '@/services/api/apiClient';

import { buildAccount, buildFormatter } from '../support/builders';
import { seedStores } from '../support/seedStores';
import { SIGN_UP_CASES } from '../support/signUpCases';

const { t } = buildFormatter();
let backend: TestBackend;
let api: ApiClient;

beforeAll(async () => {
  backend = await startTestBackend();
  api = createApiClient(backend.server.url);
});

afterAll(() => backend.stop());

test.each(SIGN_UP_CASES)(
  'the server agrees with the form on $description',
  async ({ field, value, isValid }) => {
    const actual = await api
      .signUp({ ...buildAccount(), [field]: value })
      .catch((error) => describeAccountError(error, t));

    expect(actual).toMatchObject(isValid ? { token: expect.any(String) } : { field });
  },
);

test('a wrong password at deletion keeps the session', async () => {
  const { session } = await seedStores(
    { ...createFakeServices(), api },
    { account: buildAccount() },
  );

  await expect(session.deleteAccount('incorrect')).rejects.toThrow('wrong_password');

  expect(session.getState().session).not.toBeNull();
});

test('a deleted account cannot sign in', async () => {
  const account = buildAccount();
  const { session } = await seedStores({ ...createFakeServices(), api }, { account });

  await session.deleteAccount(account.password);

  await expect(session.signIn(account)).rejects.toThrow('invalid_credentials');
});

test('the portal address that the app shows leads to the sign-in page', async () => {
  const response = await fetch(api.portalUrl);

  expect(new URL(response.url).pathname).toBe('/portal/login');
});
