import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { darkColors } from '@/constants/colors';
import { createFakeServices } from '@/dev/fakes/fakeServices';

import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { launchStores } from '../support/seedStores';

async function chooseOption(rowName: RegExp, optionName: string | RegExp) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

test('choosing Italian translates the screen at once', async () => {
  await renderApp({ url: '/settings' });

  await chooseOption(/Language/, 'Italiano');

  expect(screen.getByRole('heading', { name: 'Impostazioni' })).toBeVisible();
});

test('choosing Dark changes the theme at once', async () => {
  await renderApp({ url: '/settings' });

  await chooseOption(/Appearance/, 'Dark');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: darkColors.text });
});

test.each([
  [/Currency/, /CHF/, { currency: 'CHF' }],
  [/Lengths/, 'Inches', { lengthUnit: 'in' }],
  [/Appearance/, 'System', { appearance: null }],
])('%s set to %s is stored', async (rowName, optionName, expected) => {
  const services = await renderApp({ url: '/settings', settings: { appearance: 'dark' } });

  await chooseOption(rowName, optionName);

  expect((await launchStores(services)).settings.getState()).toMatchObject(expected);
});

test('the premium row of a free user opens the Paywall', async () => {
  await renderApp({ url: '/settings' });

  await pressButton(/Not active/);

  expect(screen).toHavePathname('/paywall');
});

test('Restore purchases activates premium and says so', async () => {
  const { billing } = await renderApp({ url: '/settings' });
  await billing.purchase('lifetime');

  await pressButton('Restore purchases');

  expect(screen.getByText('Active')).toBeVisible();
  expect(screen.getByText('Your purchases have been restored')).toBeVisible();
});

test('Restore purchases says when there are none', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Restore purchases');

  expect(screen.getByText('No purchases to restore')).toBeVisible();
});

test('the contact row starts an e-mail to the support address', async () => {
  await renderApp({ url: '/settings' });

  await pressButton(/Contact us/);

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@example.com');
});

test('the contact row says when the phone has no mail app', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler for mailto'));
  await renderApp({ url: '/settings' });

  await pressButton(/Contact us/);

  expect(screen.getByText('No mail app is set up. Write to support@example.com')).toBeVisible();
});

test('there is no contact row without a support address', async () => {
  await renderApp({
    url: '/settings',
    services: { ...createFakeServices(), supportEmail: undefined },
  });

  expect(screen.queryByText('Contact us')).toBeNull();
});

test('the privacy page opens without an account or premium', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Privacy');

  expect(screen.getByRole('heading', { name: 'Error reports' })).toBeVisible();
});
