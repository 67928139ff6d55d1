import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { ApiError } from '@/services/api/errors';

import { buildAccount, buildListItem, buildTasting } from '../support/builders';
import { advanceTime, pressButton, renderApp, restartApp, typeText } from '../support/renderApp';

const ACCOUNT = buildAccount();

async function typeCredentials({ email, password }) {
  await typeText('E-mail', email);
  await typeText('Password', password);
}

async function submitSignUp(account) {
  await typeText('Nickname', account.nickname);
  await typeCredentials(account);
  await pressButton('Create account');
}

async function submitDeletion(password: string) {
  await pressButton('Delete account');
  await typeText('Password', password);
  await pressButton('Delete my account');
}

test('a free user creates an account from Settings and returns there', async () => {
  await renderApp({ url: '/settings' });
  await pressButton(/Sign in or create an account/);
  await pressButton('New here? Create an account');

  await submitSignUp(ACCOUNT);

  expect(screen).toHavePathname('/settings');
  expect(screen.getByText(ACCOUNT.email)).toBeVisible();
});

test('an empty sign-up form shows an error for each field', async () => {
  await renderApp({ url: '/sign-in?mode=signUp' });

  await pressButton('Create account');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Choose a nickname of 2 to 24 characters.',
    'Enter your e-mail address.',
    'Use at least 8 characters.',
  ]);
});

test('a taken nickname is an inline error', async () => {
  const { api } = await renderApp({ url: '/sign-in?mode=signUp' });
  await api.signUp(ACCOUNT);

  await submitSignUp({ ...ACCOUNT, email: 'another@example.com' });

  expect(screen.getByRole('alert')).toHaveTextContent('Another taster has this nickname.');
});

test('a wrong password is an inline error', async () => {
  const { api } = await renderApp({ url: '/sign-in' });
  await api.signUp(ACCOUNT);
  await typeCredentials({ ...ACCOUNT, password: 'incorrect' });

  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('That password doesn’t match this e-mail.');
});

test('signing in offline says so and keeps the input', async () => {
  const { network } = await renderApp({ url: '/sign-in' });
  await typeCredentials(ACCOUNT);
  network.setOnline(false);

  await pressButton('Sign in');

  expect(screen.getByText('The server can’t be reached')).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(ACCOUNT.password);
});

test('opening the keyboard removes the failure notice', async () => {
  const { network } = await renderApp({ url: '/sign-in' });
  await typeCredentials(ACCOUNT);
  network.setOnline(false);
  await pressButton('Sign in');

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));

  expect(screen.queryByText('The server can’t be reached')).toBeNull();
});

test('the password is hidden until the user shows it', async () => {
  await renderApp({ url: '/sign-in' });
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a reset link is requested for the typed address, in the language of the app', async () => {
  const { api } = await renderApp({ url: '/sign-in', settings: { language: 'it' } });
  const requestPasswordReset = jest.spyOn(api, 'requestPasswordReset');
  await typeText('E-mail', 'Anna+sigari@example.com');

  await pressButton('Password dimenticata?');
  await pressButton('Invia il link');

  expect(requestPasswordReset).toHaveBeenCalledWith('anna+sigari@example.com', 'it');
  expect(screen.getByRole('heading', { name: 'Controlla la posta' })).toBeVisible();
});

test('an unavailable password reset offers the contact address', async () => {
  const { api } = await renderApp({ url: '/forgot-password?email=anna@example.com' });
  jest
    .spyOn(api, 'requestPasswordReset')
    .mockRejectedValue(new ApiError(503, 'password_reset_unavailable'));

  await pressButton('Send link');

  expect(screen.getByText('Password reset is unavailable')).toBeVisible();
  expect(screen.getByText('support@example.com')).toBeVisible();
});

test('signing out first counts the changes that are not uploaded', async () => {
  await renderApp({
    url: '/settings',
    account: ACCOUNT,
    tastings: [buildTasting({ syncState: 'dirty' }), buildTasting({ syncState: 'synced' })],
    listItems: [buildListItem({ syncState: 'local' })],
  });

  await pressButton('Sign out');

  expect(screen.getByText('2 changes have not been uploaded.')).toBeVisible();
});

test('confirming the sign-out revokes the session', async () => {
  const { server } = await renderApp({ url: '/settings', account: ACCOUNT });
  await pressButton('Sign out');

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();

  expect(server.accountsByToken.size).toBe(0);
  expect(screen.getByText('Sign in or create an account')).toBeVisible();
});

test('deleting the account returns to Settings, signed out', async () => {
  const { server } = await renderApp({ url: '/settings', account: ACCOUNT });

  await submitDeletion(ACCOUNT.password);

  expect(server.accountsByEmail.size).toBe(0);
  expect(screen.getByText('Sign in or create an account')).toBeVisible();
});

test('a deletion that ends under another screen still returns to Settings', async () => {
  await renderApp({ url: '/settings', account: ACCOUNT });
  await pressButton('Delete account');
  await typeText('Password', ACCOUNT.password);
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  fireEvent.press(screen.getByRole('button', { name: 'Forgot password?' }));
  await advanceTime();
  expect(screen).toHavePathname('/forgot-password');

  await pressButton('Back');

  expect(screen).toHavePathname('/settings');
});

test('the journal stays on the phone after the account is deleted', async () => {
  const services = await renderApp({
    url: '/settings',
    account: ACCOUNT,
    tastings: [buildTasting({ name: 'Lusitanias' })],
  });

  await submitDeletion(ACCOUNT.password);
  await restartApp(services);

  expect(screen.getByText('Lusitanias')).toBeVisible();
});

test('a wrong password deletes nothing', async () => {
  const { server } = await renderApp({ url: '/settings', account: ACCOUNT });

  await submitDeletion('incorrect');

  expect(screen.getByRole('alert')).toHaveTextContent('That isn’t this account’s password.');
  expect(server.accountsByEmail.size).toBe(1);
});

test('deleting with an expired session asks to sign in first', async () => {
  const { server } = await renderApp({ url: '/settings', account: ACCOUNT });
  server.accountsByToken.clear();

  await submitDeletion(ACCOUNT.password);

  expect(screen.getByRole('heading', { name: 'Sign in first' })).toBeVisible();
});

test('a link to account deletion opens the journal when nobody is signed in', async () => {
  await renderApp({ url: '/delete-account' });

  expect(await screen.findByRole('heading', { name: 'My Cigars' })).toBeVisible();
});
