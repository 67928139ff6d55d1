import { screen, within } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { createPhotoFields } from '@/services/tastings/tasting';

import { buildTasting } from '../support/builders';
import { launchApp, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { seedStores } from '../support/seedStores';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

test('confirming the age on first launch opens My Cigars', async () => {
  await launchApp(createFakeServices());

  await pressButton('I am of legal age');

  expect(screen.getByText('No cigars yet — add your first tasting.')).toBeVisible();
});

test('the welcome screen does not return after a restart', async () => {
  const services = await renderApp({ settings: { hasConfirmedAge: false } });
  await pressButton('I am of legal age');

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'My Cigars' })).toBeVisible();
});

test('a deep link does not skip the age confirmation', async () => {
  await launchApp(createFakeServices(), '/editor');

  expect(screen.getByText('Smoking seriously harms health')).toBeVisible();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a deep link opens once the age is confirmed', async () => {
  await launchApp(createFakeServices(), '/editor');

  await pressButton('I am of legal age');

  expect(screen.getByRole('heading', { name: 'New tasting' })).toBeVisible();
});

test.each(['/no-such-page', '/tasting/unknown', '/sheet/unknown'])(
  '%s offers the way back',
  async (url) => {
    await renderApp({ url });

    await pressButton('Go back');

    expect(screen.getByRole('heading', { name: 'My Cigars' })).toBeVisible();
  },
);

test('a second tap on the active tab returns to its first screen', async () => {
  await renderApp({ tastings: [buildTasting()] });
  await pressButton(/Serie D No\. 4/);

  await pressControl('tab', 'My Cigars');

  expect(await screen.findByRole('heading', { name: 'My Cigars' })).toBeVisible();
});

test('the tabs are grouped under the role that the platform’s screen reader knows', async () => {
  const accessibilityRole = Platform.select({ ios: 'tabbar', android: 'tablist' });

  await renderApp();

  const tabList = screen.UNSAFE_getByProps({ accessibilityRole });
  expect(within(tabList).getAllByRole('tab')).toHaveLength(4);
});

test('storage that fails at launch can be retried', async () => {
  const services = createFakeServices();
  await seedStores(services, { tastings: [buildTasting({ name: 'Shorts' })] });
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  await launchApp(services);
  expect(screen.getByText('Your journal didn’t open')).toBeVisible();

  await pressButton('Try again');

  expect(screen.getByText('Shorts')).toBeVisible();
});

test('a rendering error is reported and replaced by an explanation', async () => {
  const services = createFakeServices();
  const error = new Error('invalid path');
  const tasting = buildTasting(createPhotoFields(await services.photos.importPhoto('image.jpg')));
  jest.spyOn(console, 'error').mockImplementation(noop);
  jest.spyOn(services.photos, 'getPhotoUri').mockImplementation(() => {
    throw error;
  });

  await renderApp({ services, tastings: [tasting] });

  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(services.crashReporter.errors).toEqual([error]);
});

describe('the splash screen', () => {
  beforeEach(() => {
    jest.mocked(SplashScreen.hide).mockClear();
  });

  test('stays while the journal loads', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getAllKeys').mockReturnValue(new Promise(noop));

    await launchApp(services);

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('is hidden if loading fails', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('database is locked'));

    await launchApp(services);

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test.each(['/', '/no-such-page'])('is hidden once %s has rendered', async (url) => {
    await renderApp({ url });

    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});
