import { screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ShareCard } from '@/components/sharing/ShareCard';
import { lightColors } from '@/constants/colors';
import { createFakeServices } from '@/dev/fakes/fakeServices';
import { createPhotoFields } from '@/services/tastings/tasting';

import { buildPhases, buildTasting } from '../support/builders';
import { advanceTime, pressButton, renderApp, restartApp, typeText } from '../support/renderApp';

const ARCHIVE_URI = 'file:///exports/Tercio-My-Cigars-2027-01-08.pdf';
const tasting = buildTasting({ phases: buildPhases(9, 8), overall: 'Dense and earthy.' });

/** The second of two tastings has the photo. */
async function renderAppWithPhoto() {
  const services = createFakeServices();
  const photoFields = createPhotoFields(await services.photos.importPhoto('file:///image.jpg'));
  const olderTasting = buildTasting({ ...photoFields, tastedOn: '2026-01-01' });
  return renderApp({ services, tastings: [tasting, olderTasting] });
}

async function startSlowExport() {
  const services = await renderAppWithPhoto();
  services.photos.readDownscaledBase64 = () =>
    new Promise((resolve) => setTimeout(resolve, 1000, ''));
  await pressButton('Export PDF');
  return services;
}

describe('Export PDF', () => {
  test('is disabled with no entries', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  test('follows the sort order of the list and ignores its search', async () => {
    const tastings = ['Shorts', 'Lusitanias', 'Presidentes'].map((name) => buildTasting({ name }));
    const { sharing } = await renderApp({ tastings });
    await pressButton('Sort by Name');
    await typeText('Search cigars and notes', 'shorts');

    await pressButton('Export PDF');

    const actual = sharing.files.get(ARCHIVE_URI)?.match(/(?<=<h1>)[^<]+/g);
    expect(actual).toEqual(['My Cigars', 'Lusitanias', 'Presidentes', 'Shorts']);
  });

  test('shows its progress', async () => {
    await startSlowExport();

    expect(screen.getByText('Tasting 2 of 2')).toBeVisible();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50, max: 100 });
  });

  test('shares, keeps and reports nothing after Cancel', async () => {
    const { sharing, crashReporter } = await startSlowExport();

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'My Cigars' })).toBeVisible();
    expect(sharing).toMatchObject({ shares: [], files: new Map() });
    expect(crashReporter.errors).toEqual([]);
  });

  test('explains a failure', async () => {
    const { sharing } = await renderApp({ tastings: [tasting] });
    sharing.isDiskFull = true;

    await pressButton('Export PDF');

    expect(screen.getByText('The PDF couldn’t be created')).toBeVisible();
  });

  test('succeeds on retry', async () => {
    const { sharing } = await renderApp({ tastings: [tasting] });
    sharing.isDiskFull = true;
    await pressButton('Export PDF');

    sharing.isDiskFull = false;
    await pressButton('Try again');

    expect(sharing.shares).toHaveLength(1);
  });

  test('says that a photo is unreadable before anything is sent', async () => {
    const { sharing, photos } = await renderAppWithPhoto();
    photos.files.clear();

    await pressButton('Export PDF');

    expect(screen.getByText('1 photo couldn’t be read')).toBeVisible();
    expect(sharing.shares).toEqual([]);
  });

  test('still offers the share sheet after the mail composer has closed', async () => {
    const { sharing } = await renderApp({ tastings: [tasting] });
    sharing.mailApp = 'working';
    await pressButton('Export PDF');

    await pressButton('Share or save');

    expect(sharing.shares).toEqual([{ uri: ARCHIVE_URI, mimeType: 'application/pdf' }]);
  });

  test('has its expired file removed at launch', async () => {
    const services = await renderApp({ tastings: [tasting] });
    await pressButton('Export PDF');

    await restartApp(services);

    expect(services.sharing.files.size).toBe(0);
  });
});

describe('sharing a tasting', () => {
  test('attaches its PDF to an e-mail', async () => {
    const { sharing } = await renderApp({
      tastings: [tasting, buildTasting()],
      url: `/tasting/${tasting.id}`,
    });
    sharing.mailApp = 'working';

    await pressButton('Share');
    await pressButton(/PDF by e-mail/);

    expect(sharing.mailDrafts).toEqual([
      {
        subject: 'Tasting notes: Partagás Serie D No. 4',
        body: 'My notes on this tasting are attached as a PDF.',
        attachmentUri: 'file:///exports/Tercio-Partagas-Serie-D-No-4-2027-01-06.pdf',
      },
    ]);
  });

  test('previews the card before sharing it', async () => {
    const { sharing } = await renderApp({ tastings: [tasting], url: `/tasting/${tasting.id}` });

    await pressButton('Share');
    await pressButton(/Image/);

    const card = within(screen.UNSAFE_getByType(ShareCard));
    expect(card.getByText('Serie D No. 4')).toBeVisible();
    expect(card.getByLabelText('Final score 85')).toBeVisible();
    expect(card.getByLabelText('Appearance 9, Touch and cold draw 8')).toBeVisible();
    expect(card.getByText('Dense and earthy.')).toBeVisible();
    expect(sharing.shares).toEqual([]);
  });

  test('shares the card with its text', async () => {
    const { sharing } = await renderApp({ tastings: [tasting], url: `/share/${tasting.id}` });

    await pressButton('Share image');

    expect(sharing.shares).toEqual([
      {
        uri: 'file:///exports/Tercio-Partagas-Serie-D-No-4-2027-01-06.jpg',
        mimeType: 'image/jpeg',
        message: 'Partagás Serie D No. 4 · 85/100\nDense and earthy.',
      },
    ]);
  });

  test('keeps the card light in the dark theme', async () => {
    await renderApp({
      tastings: [tasting],
      settings: { appearance: 'dark' },
      url: `/share/${tasting.id}`,
    });

    expect(screen.getByText('Serie D No. 4')).toHaveStyle({ color: lightColors.text });
  });

  test('turns text scaling off throughout the card', async () => {
    await renderApp({ tastings: [tasting], url: `/share/${tasting.id}` });

    const texts = within(screen.UNSAFE_getByType(ShareCard)).UNSAFE_getAllByType(Text);

    expect(new Set(texts.map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
  });

  test('explains a failed image', async () => {
    const { sharing } = await renderApp({ tastings: [tasting], url: `/share/${tasting.id}` });
    sharing.isDiskFull = true;

    await pressButton('Share image');

    expect(screen.getByText('The image couldn’t be shared.')).toBeVisible();
  });

  test('shares a failed image on retry', async () => {
    const { sharing } = await renderApp({ tastings: [tasting], url: `/share/${tasting.id}` });
    sharing.isDiskFull = true;
    await pressButton('Share image');

    sharing.isDiskFull = false;
    await pressButton('Try again');

    expect(sharing.shares).toHaveLength(1);
  });
});

describe('Export CSV', () => {
  test('shares the tastings of a free user', async () => {
    const { sharing } = await renderApp({ tastings: [tasting], url: '/settings' });

    await pressButton(/Export CSV/);

    const uri = 'file:///exports/Tercio-My-Cigars-2027-01-08.csv';
    expect(sharing.shares).toEqual([{ uri, mimeType: 'text/csv' }]);
    expect(sharing.files.get(uri)).toContain('"2027-01-06","Partagás","Serie D No. 4"');
  });

  test('ignores a second tap while the share sheet is open', async () => {
    const { sharing } = await renderApp({ tastings: [tasting], url: '/settings' });
    sharing.shareFile = jest.fn(() => new Promise(jest.fn()));

    await pressButton(/Export CSV/);
    await pressButton(/Export CSV/);

    expect(sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('is not a button with no entries', async () => {
    await renderApp({ url: '/settings' });

    expect(screen.getByText('No tastings to export yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Export CSV/ })).toBeNull();
  });
});

test.each(['/share/unknown', '/share/pdf?tastingId=unknown', '/share/pdf'])(
  'a link to %s with nothing to share shows Not found',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByRole('heading', { name: 'Not found' })).toBeVisible();
  },
);
