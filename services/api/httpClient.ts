import axios, { isAxiosError, type AxiosInstance } from 'axios';

import { ApiError, NetworkError } from './errors';
import type { ErrorBody } from './schema.gen';

const REQUEST_TIMEOUT_MS = 20_000;

/** For photos, archive pages and the catalogue, which can be megabytes on a slow connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export function isOkOrNotModified(status: number): boolean {
  return status === 200 || status === 304;
}

// An AxiosError holds the request's token and body, so it never leaves this module.
function convertError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  if (!error.response) return new NetworkError(`request failed with code=${error.code}`);

  const { status, data, headers } = error.response;
  const retryAfterSeconds = Number(headers['retry-after']) || null;
  // A proxy's error page and a response read as text or bytes have no parsed `code`.
  return new ApiError(status, data?.code ?? 'unavailable', retryAfterSeconds);
}

export function createHttpClient(baseUrl: string | undefined): AxiosInstance {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(undefined, (error) => Promise.reject(convertError(error)));
  return client;
}
