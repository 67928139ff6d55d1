import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { buildTasting } from '../support/builders';
import { deleteOpenTasting, getDisplayedPhotoUris, getListedScores } from '../support/journalSteps';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { launchStores } from '../support/seedStores';

const PREFILLED_URL = '/editor?cigarId=cu-partagas-serie-d-no-4';

async function readStoredTastings(services) {
  return (await launchStores(services)).tastings.getLiveRecords();
}

describe('saving', () => {
  test('stores what was typed and chosen', async () => {
    const services = await renderApp({ url: PREFILLED_URL });
    await typeText('Price', '19,50');
    await pressButton('Currency, EUR');
    await pressControl('radio', 'CHF · Swiss franc');
    await pressControl('radio', 'Maduro');

    await pressButton('Save');

    expect(await readStoredTastings(services)).toMatchObject([
      {
        name: 'Serie D No. 4',
        priceCents: 1950,
        currency: 'CHF',
        colour: 'maduro',
        tastedOn: '2027-01-08',
      },
    ]);
  });

  test('an empty entry gets a message under each required field', async () => {
    await renderApp({ url: '/editor' });

    await pressButton('Save');

    expect(screen.getByText('Enter the cigar’s name.')).toBeVisible();
    expect(screen.getByText('Enter the brand.')).toBeVisible();
  });

  test('full storage shows an error and keeps the input', async () => {
    const { storage } = await renderApp({ url: PREFILLED_URL });
    await typeText('Name', 'Shorts');
    storage.isFull = true;

    await pressButton('Save');

    expect(screen.getByText(/That couldn’t be saved/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shorts');
  });
});

describe('the draft', () => {
  test('is restored after the process ends', async () => {
    const services = await renderApp({ url: '/editor' });
    await typeText('Name', 'Shorts');
    await restartApp(services);

    await pressButton(/Unsaved draft/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shorts');
  });

  test('stays when the user declines to leave', async () => {
    await renderApp({ url: '/editor' });
    await typeText('Name', 'Shorts');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shorts');
  });

  test('still opens once the free tier is full', async () => {
    const services = await renderApp({ url: '/editor' });
    await typeText('Name', 'Shorts');
    const { tastings } = await launchStores(services);
    await tastings.writeRecords(() => [buildTasting(), buildTasting(), buildTasting()]);
    await restartApp(services);

    await pressButton(/Unsaved draft/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shorts');
  });

  test.each([
    { buttons: ['Close', 'Discard'], expectedScores: [] },
    { buttons: ['Save', 'Done'], expectedScores: ['—'] },
  ])('is gone after $buttons', async ({ buttons, expectedScores }) => {
    await renderApp({ url: PREFILLED_URL });
    await typeText('Name', 'Shorts');

    for (const button of buttons) await pressButton(button);

    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Unsaved draft')).toBeNull();
    expect(getListedScores()).toEqual(expectedScores);
  });
});

describe('the draft of a saved tasting', () => {
  const tasting = buildTasting();

  async function storeDraft() {
    const services = await renderApp({
      tastings: [tasting],
      url: `/editor?tastingId=${tasting.id}`,
    });
    await typeText('Name', 'Shorts');
    return services;
  }

  async function restartWithUnreadableTasting(services) {
    services.storage.values.set(`tasting:${tasting.id}`, '{');
    await restartApp(services);
  }

  test('is removed with the tasting once Undo expires', async () => {
    await restartApp(await storeDraft(), `/tasting/${tasting.id}`);

    await deleteOpenTasting();
    await advanceTime(8000);

    expect(screen.queryByText('Unsaved draft')).toBeNull();
  });

  test('is not resumed as a new entry if the tasting is unreadable', async () => {
    await restartWithUnreadableTasting(await storeDraft());

    await pressButton('Add tasting');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('is not reported as saved if the tasting is unreadable', async () => {
    await restartWithUnreadableTasting(await storeDraft());
    await pressButton(/Unsaved draft/);

    await pressButton('Save');

    expect(screen.getByText(/That couldn’t be saved/)).toBeVisible();
  });
});

describe('the photo', () => {
  test('is recovered if the process ends while the camera is open', async () => {
    const services = await renderApp({ url: PREFILLED_URL });
    jest.spyOn(services.photoPicker, 'pickPhoto').mockReturnValue(new Promise(noop));
    await pressButton('Add photo');
    await pressButton('Camera');
    services.photoPicker.pendingResult = { status: 'picked', uri: 'file:///cache/image.jpg' };

    await restartApp(services);
    await pressButton('Add tasting');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Serie D No. 4');
    expect(getDisplayedPhotoUris()).toHaveLength(1);
  });

  test('must finish importing before the entry can be saved', async () => {
    const { photos } = await renderApp({ url: PREFILLED_URL });
    jest.spyOn(photos, 'importPhoto').mockReturnValue(new Promise(noop));

    await pressButton('Add photo');
    await pressButton('Camera');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('still loads after the document directory moves', async () => {
    const services = await renderApp({ url: PREFILLED_URL });
    await pressButton('Add photo');
    await pressButton('Photo library');
    await pressButton('Save');
    services.photos.directoryUri = 'file:///moved';

    await restartApp(services);

    const [photoName] = await services.photos.listPhotoNames();
    expect(getDisplayedPhotoUris()).toEqual([`file:///moved/${photoName}`]);
  });

  test('can be removed again', async () => {
    const services = await renderApp({ url: PREFILLED_URL });
    await pressButton('Add photo');
    await pressButton('Camera');

    await pressButton('Change photo');
    await pressButton('Remove photo');
    await pressButton('Save');

    expect(await readStoredTastings(services)).toMatchObject([
      { photoUri: null, photoRemoteKey: null },
    ]);
  });
});

describe('the picker', () => {
  test('filters by country and brand', async () => {
    await renderApp({ url: '/picker' });

    await pressButton('Country, All countries');
    await pressControl('radio', 'Italy');
    await pressButton('Brand, All brands');
    await pressControl('radio', 'Toscanello');

    expect(screen.getAllByText('Toscanello · Italy')).not.toHaveLength(0);
    expect(screen.queryByText(/Cuba|Ambasciator/)).toBeNull();
  });

  test('reports a missing cigar and carries its name into the entry', async () => {
    const { server } = await renderApp({ url: '/editor' });
    await pressButton(/Pick from catalogue/);
    await typeText('Search by name or brand', 'House Blend Zero');
    await pressButton('Report a cigar');
    await typeText('Brand', 'Corner Shop');

    await pressButton('Report and use this name');

    expect(screen).toHavePathname('/editor');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('House Blend Zero');
    expect(server.cigarReports).toMatchObject([{ name: 'House Blend Zero', brand: 'Corner Shop' }]);
  });
});
