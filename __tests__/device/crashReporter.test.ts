import Bugsnag from '@bugsnag/expo';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { createCrashReporter, type CrashReporter } from '@/services/device/crashReporter';

import { buildAccount, buildTasting } from '../support/builders';
import { launchStores, seedStores } from '../support/seedStores';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_KEY = '0123456789abcdef0123456789abcdef';
const NOTE = 'Cedar and cocoa';

// Bugsnag itself is real. It captures `fetch` when it starts, so no report leaves the process.
const fetchMock = jest.fn(async (_url: string, _request: { body: string }) => new Response());
let crashReporter: CrashReporter;

beforeAll(() => {
  Object.assign(globalThis, { fetch: fetchMock });
  for (const level of ['debug', 'info', 'warn'] as const)
    jest.spyOn(console, level).mockImplementation();
  crashReporter = createCrashReporter(API_KEY);
});

beforeEach(() => {
  jest.useFakeTimers();
});

/** The body of the last request to Bugsnag that `action` causes. */
async function captureReportText(action: () => unknown) {
  fetchMock.mockClear();
  await action();
  await jest.advanceTimersByTimeAsync(0);
  return fetchMock.mock.lastCall[1].body;
}

async function captureEvent(error = new Error()) {
  return JSON.parse(await captureReportText(() => crashReporter.reportError(error))).events[0];
}

async function createSignedInPhone() {
  const services = { ...createFakeServices(), crashReporter };
  const { session } = await seedStores(services, { account: buildAccount() });
  return { services, session, userId: session.getState().session.user.id };
}

test('a report carries the id of the signed-in user, without e-mail or nickname', async () => {
  const { userId } = await createSignedInPhone();

  const actual = await captureEvent();

  expect(actual.user).toEqual({ id: userId });
});

test('a report carries the user id after a restart', async () => {
  const { services, userId } = await createSignedInPhone();
  crashReporter.setUserId(null);

  await launchStores(services);

  expect((await captureEvent()).user).toEqual({ id: userId });
});

test('a report after sign-out has no user id', async () => {
  const { session, userId } = await createSignedInPhone();

  await session.signOut();

  expect(JSON.stringify(await captureEvent())).not.toContain(userId);
});

test('a report keeps the error class and the stack', async () => {
  const actual = await captureEvent(new RangeError(NOTE));

  expect(actual.exceptions[0].errorClass).toBe('RangeError');
  expect(actual.exceptions[0].stacktrace[0].file).toContain('crashReporter.test.ts');
});

test('launches are not tracked as sessions', async () => {
  expect(await captureEvent()).not.toHaveProperty('session');
});

test.each([
  ['the message', new Error(`cannot parse "${NOTE}"`)],
  ['a message line that resembles a stack frame', new Error(`cannot parse\nat home ${NOTE} 21:30`)],
  ['the message of the cause', new Error('save failed', { cause: new Error(NOTE) })],
  ['a cause that is not an Error', new Error('save failed', { cause: { overall: NOTE } })],
  ['a property of the error', Object.assign(new Error('save failed'), { input: NOTE })],
  ['a thrown string', NOTE],
])('a report omits tasting content in %s', async (_, error) => {
  const actual = await captureReportText(() => crashReporter.reportError(error));

  expect(actual).not.toContain(NOTE);
});

test('a report omits what was logged before it', async () => {
  console.warn(NOTE);

  expect(JSON.stringify(await captureEvent())).not.toContain(NOTE);
});

test('the report of an unreadable tasting names its key and omits its content', async () => {
  const services = { ...createFakeServices(), crashReporter };
  const tasting = buildTasting({ overall: NOTE });
  services.storage.values.set(`tasting:${tasting.id}`, JSON.stringify(tasting).slice(0, -1));

  const actual = await captureReportText(() => launchStores(services));

  expect(actual).toContain(`malformed JSON for key tasting:${tasting.id}`);
  expect(actual).not.toMatch(/Cedar|Partagás|Serie D/);
});

test('a failure to start Bugsnag does not stop the launch', () => {
  jest.spyOn(Bugsnag, 'start').mockImplementationOnce(() => {
    throw new Error('keychain is locked');
  });

  expect(() => createCrashReporter(API_KEY)).not.toThrow();
});
