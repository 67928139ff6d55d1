import { describeAccountError } from '@/services/account/accountFailures';
import { createSignInFormSchema } from '@/services/account/accountForms';
import { ApiError, NetworkError } from '@/services/api/errors';

import { buildAccount, buildFormatter } from '../../support/builders';
import { SIGN_UP_CASES } from '../../support/signUpCases';

const { t } = buildFormatter();

test.each(SIGN_UP_CASES)(
  'sign-up with $description: isValid=$isValid',
  ({ field, value, isValid }) => {
    const { error } = createSignInFormSchema(t, 'signUp').safeParse({
      ...buildAccount(),
      [field]: value,
    });

    expect(error?.issues[0].path).toEqual(isValid ? undefined : [field]);
  },
);

test('sign-up normalizes the e-mail and nickname, and leaves the password as typed', () => {
  const actual = createSignInFormSchema(t, 'signUp').parse({
    email: ' Anna@Example.com ',
    nickname: ' Nicolo\u0300   B. ',
    password: ' correct horse ',
  });

  expect(actual).toEqual({
    email: 'anna@example.com',
    nickname: 'Nicolò B.',
    password: ' correct horse ',
  });
});

test('sign-in needs no nickname and accepts a password of any length', () => {
  const actual = createSignInFormSchema(t, 'signIn').safeParse({
    email: 'anna@example.com',
    nickname: '',
    password: 'x',
  });

  expect(actual.success).toBe(true);
});

test.each([
  ['invalid_email', 'email'],
  ['email_taken', 'email'],
  ['invalid_password', 'password'],
  ['invalid_credentials', 'password'],
  ['wrong_password', 'password'],
  ['invalid_nickname', 'nickname'],
  ['nickname_taken', 'nickname'],
] as const)('the code %s belongs to the %s field', (code, expected) => {
  expect(describeAccountError(new ApiError(400, code), t)).toHaveProperty('field', expected);
});

test.each([
  [new NetworkError('timeout'), 'offline'],
  [new ApiError(500, 'internal_error'), 'server'],
  [new ApiError(503, 'password_reset_unavailable'), 'resetUnavailable'],
  [new Error('disk is full'), 'device'],
])('%s has the cause %s', (error, expected) => {
  expect(describeAccountError(error, t)).toHaveProperty('cause', expected);
});

test.each([
  [1, 'Try again in 1 second.'],
  [59, 'Try again in 59 seconds.'],
  [61, 'Try again in 2 minutes.'],
  [null, 'Try again in 1 minute.'],
])('a Retry-After of %s reads "%s"', (retryAfterSeconds, expected) => {
  const actual = describeAccountError(new ApiError(429, 'rate_limited', retryAfterSeconds), t);

  expect(actual.message).toBe(expected);
});
