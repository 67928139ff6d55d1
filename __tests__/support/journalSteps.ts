import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { advanceTime, pressButton, typeText } from './renderApp';

/** From the Entry editor. */
export async function pickCigar(query: string, name: RegExp) {
  await pressButton(/Pick from catalogue/);
  await typeText('Search by name or brand', query);
  await pressButton(name);
}

export async function chooseDate(label: RegExp, date: Date) {
  await pressButton(label);
  fireEvent(screen.getByLabelText('Calendar'), 'select', date);
  await advanceTime();
  // Android's dialog closes by itself.
  if (process.env.EXPO_OS === 'ios') await pressButton('Done');
}

export async function moveSlider(phaseName: string, score: number | null) {
  const position = score === null ? 0 : score + 1;
  const slider = screen.getByRole('adjustable', { name: `${phaseName} score` });
  fireEvent(within(slider).UNSAFE_getByProps({ tapToSeek: true }), 'valueChange', position);
  await advanceTime();
}

/** From My Cigars and back to it. */
export async function addTasting(name: string) {
  await pressButton('Add tasting');
  await typeText('Name', name);
  await typeText('Brand', 'Partagás');
  await pressButton('Save');
  await pressButton('Done');
}

/** From the tasting's detail screen. */
export async function deleteOpenTasting() {
  await pressButton('Delete tasting');
  await pressButton('Delete');
}

/** The scores on the cards of My Cigars, from the top. */
export function getListedScores() {
  return screen.queryAllByLabelText(/final score/i).map((score) => score.props.children);
}

export function getDisplayedPhotoUris() {
  return screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
}
