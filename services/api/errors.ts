import type { CrashReporter } from '@/services/device/crashReporter';

import type { ErrorCode } from './schema.gen';

/** The server did not answer: the phone is offline, or the request timed out. */
export class NetworkError extends Error {
  name = 'NetworkError';
}

/** The server answered with an error. Screens word it for the user from `code`. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`request failed with status=${status} code=${code}`);
  }
}

/** Whether `error` is an expected failure of a request, as opposed to a bug to report. */
export function isRequestError(error: unknown): error is NetworkError | ApiError {
  return error instanceof NetworkError || error instanceof ApiError;
}

export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!isRequestError(error)) crashReporter.reportError(error);
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
