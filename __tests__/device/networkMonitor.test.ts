import { addNetworkStateListener } from 'expo-network';

import { networkMonitor } from '@/services/device/networkMonitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const CAPTIVE_WIFI = { ...WIFI, isInternetReachable: false };
const CELLULAR = { ...WIFI, type: 'CELLULAR' };
const DISCONNECTED = { type: 'NONE', isConnected: false, isInternetReachable: false };

test.each([
  ['reports a repeated state once', [WIFI, WIFI, WIFI], [true]],
  ['reports a disconnection and a reconnection', [WIFI, DISCONNECTED, WIFI], [true, false, true]],
  ['reports a change of network', [WIFI, CELLULAR], [true, true]],
  ['reports the end of a captive portal', [CAPTIVE_WIFI, WIFI], [true, true]],
])('%s', (_, states, expected) => {
  const actual = [];
  networkMonitor.subscribe((isOnline) => actual.push(isOnline));
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;

  for (const state of states) emitState({ ...state });

  expect(actual).toEqual(expected);
});
