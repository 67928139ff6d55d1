import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './renderApp';

// The mock would otherwise keep the listeners of the apps that earlier tests rendered.
beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

export async function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}
