import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import * as textAreaModule from '@/components/ui/form/TextArea';
import { createFakeServices } from '@/dev/fakes/fakeServices';
import { createPhotoFields } from '@/services/tastings/tasting';

import { buildPhases, buildTasting } from '../support/builders';
import { moveSlider } from '../support/journalSteps';
import { advanceTime, pressButton, renderApp, restartApp, typeText } from '../support/renderApp';
import { launchStores } from '../support/seedStores';

async function openSheet(fields = {}, services = createFakeServices()) {
  const tasting = buildTasting(fields);
  const url = `/sheet/${tasting.id}`;
  await renderApp({ services, tastings: [tasting], url });
  return {
    services,
    url,
    readStoredTasting: async () => (await launchStores(services)).tastings.getRecord(tasting.id),
  };
}

test('a score of 0 counts in the mean', async () => {
  await openSheet({ phases: buildPhases(8, 9, 7) });

  await moveSlider('Second third', 0);

  expect(screen.getByLabelText('Final score 60')).toBeVisible();
});

test('a cleared score leaves the mean', async () => {
  await openSheet({ phases: buildPhases(8, 9, 7, 0) });

  await pressButton('Clear Second third score');

  expect(screen.getByLabelText('Final score 80')).toBeVisible();
});

test('touching an unscored slider while scrolling past it changes nothing', async () => {
  await openSheet({ phases: buildPhases(8, 9, 7) });

  await moveSlider('Second third', null);

  expect(screen.getByLabelText('Final score 80')).toBeVisible();
});

test('moving a slider back to its start clears the score', async () => {
  await openSheet({ phases: buildPhases(8, 9, 7, 0) });

  await moveSlider('Second third', null);

  expect(screen.getByLabelText('Final score 80')).toBeVisible();
});

test('the back gesture starts only at the edge, where it cannot take over a slider', async () => {
  await openSheet();

  const [sheetScreen] = screen.UNSAFE_getAllByProps({ fullScreenSwipeEnabled: false });

  expect(within(sheetScreen).getByRole('heading', { name: 'Tasting sheet' })).toBeVisible();
});

test('a slider step plays the platform’s selection haptic', async () => {
  const playHaptic = Platform.select({
    ios: Haptics.selectionAsync,
    android: Haptics.performAndroidHapticsAsync,
  });
  jest.mocked(playHaptic).mockClear();
  await openSheet();

  await moveSlider('Appearance', 8);

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('a screen reader can adjust a score', async () => {
  await openSheet({ phases: buildPhases(8) });
  const slider = screen.getByRole('adjustable', { name: 'Appearance score' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await advanceTime();

  expect(slider).toHaveAccessibilityValue({ text: '9 out of 10' });
});

test('scores, flavours and notes are restored if the process ends mid-sheet', async () => {
  const { services, url } = await openSheet();
  await moveSlider('First third', 7);
  await typeText('First third notes', 'Peppery start');
  await pressButton('Strength, Full');
  await pressButton('Add a flavour to First third');
  await pressButton('Cedar');

  await restartApp(services, url);

  expect(screen.getByLabelText('Final score 70')).toBeVisible();
  expect(screen.getByLabelText('First third notes')).toHaveDisplayValue('Peppery start');
  expect(screen.getByRole('button', { name: 'Strength, Full' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Cedar' })).toBeSelected();
});

test('editing one note keeps the photo and the catalogue link', async () => {
  const services = createFakeServices();
  const expected = {
    catalogueCigarId: 'cu-partagas-serie-d-no-4',
    ...createPhotoFields(await services.photos.importPhoto('image.jpg')),
  };
  const { readStoredTasting } = await openSheet(expected, services);

  await typeText('Overall description', 'Earthy');

  expect(await readStoredTasting()).toMatchObject({ ...expected, overall: 'Earthy' });
});

test('a photo can be taken from the sheet', async () => {
  const { readStoredTasting } = await openSheet();

  await pressButton(/Add photo/);
  await pressButton('Camera');

  expect((await readStoredTasting())?.photoUri).toMatch(/\.jpg$/);
});

test('a note typed while the storage is full is saved on retry', async () => {
  const { services, readStoredTasting } = await openSheet();
  services.storage.isFull = true;
  await typeText('Overall description', 'Earthy');
  expect(screen.getByText('Your latest changes aren’t saved')).toBeVisible();
  services.storage.isFull = false;

  await pressButton('Try again');

  expect((await readStoredTasting())?.overall).toBe('Earthy');
  expect(screen.queryByText('Your latest changes aren’t saved')).toBeNull();
});

test('leaving with an unsaved note asks first', async () => {
  const { services } = await openSheet();
  services.storage.isFull = true;
  await typeText('Overall description', 'Earthy');

  await pressButton('Done');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a note over the limit stays whole on screen, with a message', async () => {
  await openSheet();
  const text = '🍂'.repeat(5001);

  await typeText('Appearance notes', text);

  expect(screen.getByLabelText('Appearance notes')).toHaveDisplayValue(text);
  expect(screen.getByRole('alert')).toHaveTextContent(/Only the first 5,000 characters are saved/);
});

test.each([
  ['moving a slider', () => moveSlider('First third', 7)],
  ['typing a note', () => typeText('First third notes', 'Cedar')],
])('%s re-renders only its own section', async (_, editSection) => {
  // Every section has one text area, which renders whenever its section does.
  const renderTextArea = jest.spyOn(textAreaModule, 'TextArea');
  await openSheet();
  renderTextArea.mockClear();

  await editSection();

  expect(renderTextArea.mock.calls.map(([props]) => props['aria-label'])).toEqual([
    'First third notes',
  ]);
});
