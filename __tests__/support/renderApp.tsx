import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';
import { createFakeServices, type FakeServices } from '@/dev/fakes/fakeServices';

import { seedStores, type DeviceState } from './seedStores';

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes on whatever `services` has stored. */
export async function launchApp(services: FakeServices, url = '/') {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
}

export async function renderApp({
  url,
  services = createFakeServices(),
  ...state
}: DeviceState & { url?: string; services?: FakeServices } = {}) {
  await seedStores(services, state);
  await launchApp(services, url);
  return services;
}

/** Drops everything in memory, as when the system ends the process, and launches again. */
export async function restartApp(services: FakeServices, url = '/') {
  screen.unmount();
  await launchApp(services, url);
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
