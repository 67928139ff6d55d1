import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { SignUpRequest } from '@/services/api/schema.gen';

// The limits repeat those of server/internal/account/credentials.go.
const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
const NICKNAME_LENGTH_RANGE = { min: 2, max: 24 };
const NICKNAME_CHARACTERS = /^[\p{L}\p{N} _.-]*$/u;

export const signInModeSchema = z.enum(['signIn', 'signUp']);

export type SignInMode = z.infer<typeof signInModeSchema>;

type FormSchema<Values> = z.ZodType<Values, Values>;

/** Checks the outline only, so that it refuses no address that the server accepts. */
function createEmailField(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .toLowerCase()
    .min(1, t('account.errors.emailRequired'))
    .max(MAX_EMAIL_LENGTH, t('validation.tooLong', { maxLength: MAX_EMAIL_LENGTH }))
    .regex(/^[^\s@]+@[^\s@]+$/, t('account.errors.invalid_email'));
}

function createCurrentPasswordField(t: TFunction): z.ZodString {
  return z.string().min(1, t('account.errors.passwordRequired'));
}

function createNewPasswordField(t: TFunction): z.ZodString {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('account.errors.passwordTooShort', { min: MIN_PASSWORD_LENGTH }))
    .refine(
      (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
      t('account.errors.passwordTooLong', { max: MAX_PASSWORD_BYTES }),
    );
}

function createNicknameField(t: TFunction): z.ZodString {
  const lengthMessage = t('account.errors.nicknameLength', NICKNAME_LENGTH_RANGE);
  return z
    .string()
    .normalize('NFC')
    .trim()
    .overwrite((nickname) => nickname.replace(/\s+/g, ' '))
    .min(NICKNAME_LENGTH_RANGE.min, lengthMessage)
    .max(NICKNAME_LENGTH_RANGE.max, lengthMessage)
    .regex(NICKNAME_CHARACTERS, t('account.errors.invalid_nickname'));
}

/** Both modes share one form, so that switching keeps what was typed. `signIn` ignores `nickname`. */
export function createSignInFormSchema(t: TFunction, mode: SignInMode): FormSchema<SignUpRequest> {
  const email = createEmailField(t);
  return mode === 'signUp'
    ? z.object({ email, password: createNewPasswordField(t), nickname: createNicknameField(t) })
    : z.object({ email, password: createCurrentPasswordField(t), nickname: z.string() });
}

export function createPasswordResetFormSchema(t: TFunction): FormSchema<{ email: string }> {
  return z.object({ email: createEmailField(t) });
}

export function createDeleteAccountFormSchema(t: TFunction): FormSchema<{ password: string }> {
  return z.object({ password: createCurrentPasswordField(t) });
}
