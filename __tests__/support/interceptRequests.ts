import { NetworkError } from '@/services/api/errors';
import type { ArchiveClient } from '@/services/sync/archiveClient';

import { getClient, type Phone } from './syncPhones';

/** Runs in place of one request. `sendRequest` performs the real one. */
export type Interceptor = (sendRequest: () => Promise<unknown>) => Promise<unknown>;

/** Passes the next calls of `method` to `interceptors`, one each. Later calls are unchanged. */
export function interceptRequests(
  phone: Phone,
  method: keyof ArchiveClient,
  ...interceptors: Interceptor[]
) {
  const client = getClient(phone);
  const sendRequest = client[method];
  const spy = jest.spyOn(client, method);
  for (const intercept of interceptors) {
    spy.mockImplementationOnce((...args) => intercept(() => sendRequest(...args)));
  }
  return spy;
}

export const passRequest: Interceptor = (sendRequest) => sendRequest();

export const dropRequest: Interceptor = () => Promise.reject(new NetworkError('request dropped'));

export const dropResponse: Interceptor = async (sendRequest) => {
  await sendRequest();
  throw new NetworkError('response dropped');
};

export function rejectRequest(error: Error): Interceptor {
  return () => Promise.reject(error);
}

/** `action` runs after the server has handled the request and before the app sees the response. */
export function runBeforeResponse(action: () => unknown): Interceptor {
  return async (sendRequest) => {
    const response = await sendRequest();
    await action();
    return response;
  };
}

export function runBeforeRequest(action: () => unknown): Interceptor {
  return async (sendRequest) => {
    await action();
    return sendRequest();
  };
}
