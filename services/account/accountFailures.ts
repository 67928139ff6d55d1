import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from '@/services/api/errors';
import type { SignUpRequest } from '@/services/api/schema.gen';

const SECONDS_PER_MINUTE = 60;

interface FieldFailure {
  field: keyof SignUpRequest;
  message: string;
}

/** A failure that no edit to a field can fix. */
export interface FormFailure {
  cause: 'offline' | 'rateLimited' | 'resetUnavailable' | 'server' | 'device';
  message: string;
}

function describeRateLimit(retryAfterSeconds: number, t: TFunction): FormFailure {
  const message =
    retryAfterSeconds < SECONDS_PER_MINUTE
      ? t('account.failures.rateLimited.seconds', { count: retryAfterSeconds })
      : t('account.failures.rateLimited.minutes', {
          count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE),
        });
  return { cause: 'rateLimited', message };
}

function describeApiError(error: ApiError, t: TFunction): FieldFailure | FormFailure {
  switch (error.code) {
    case 'invalid_email':
    case 'email_taken':
      return { field: 'email', message: t(`account.errors.${error.code}`) };
    case 'invalid_password':
    case 'invalid_credentials':
    case 'wrong_password':
      return { field: 'password', message: t(`account.errors.${error.code}`) };
    case 'invalid_nickname':
    case 'nickname_taken':
      return { field: 'nickname', message: t(`account.errors.${error.code}`) };
    case 'rate_limited':
      return describeRateLimit(error.retryAfterSeconds ?? SECONDS_PER_MINUTE, t);
    case 'password_reset_unavailable':
      return { cause: 'resetUnavailable', message: t('account.failures.resetUnavailable.message') };
    default:
      return { cause: 'server', message: t('account.failures.server.message') };
  }
}

export function describeAccountError(error: unknown, t: TFunction): FieldFailure | FormFailure {
  if (error instanceof ApiError) return describeApiError(error, t);
  const cause = error instanceof NetworkError ? 'offline' : 'device';
  return { cause, message: t(`account.failures.${cause}.message`) };
}
