import { useEffect, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { describeAccountError, type FormFailure } from '@/services/account/accountFailures';
import { reportUnexpectedError } from '@/services/api/errors';

interface AccountSubmit {
  submitForm: () => void;
  isSubmitting: boolean;
  failure: FormFailure | null;
  clearErrors: () => void;
}

/** Shows a refusal under the one of `fields` that caused it, and any other error as `failure`. */
export function useAccountSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fields: FieldPath<Values>[],
  sendRequest: (values: Values) => Promise<void>,
): AccountSubmit {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [failure, setFailure] = useState<FormFailure | null>(null);
  const { isSubmitting } = form.formState;

  useEffect(() => {
    // In a footer above the keyboard, the failure would cover the focused field of a small phone.
    const subscription = Keyboard.addListener('keyboardDidShow', () => setFailure(null));
    return () => subscription.remove();
  }, []);

  function showFailure(formFailure: FormFailure): void {
    Keyboard.dismiss();
    setFailure(formFailure);
  }

  function handleError(error: unknown): void {
    reportUnexpectedError(crashReporter, error);
    const description = describeAccountError(error, t);
    if ('cause' in description) return showFailure(description);

    const { message } = description;
    const field = fields.find((name) => name === description.field);
    if (field) form.setError(field, { message }, { shouldFocus: true });
    else showFailure({ cause: 'server', message });
  }

  function submitForm(): void {
    // The keyboard's return key stays enabled while the button is busy.
    if (isSubmitting) return;
    setFailure(null);
    void form.handleSubmit((values) => sendRequest(values).catch(handleError))();
  }

  function clearErrors(): void {
    form.clearErrors();
    setFailure(null);
  }

  return { submitForm, isSubmitting, failure, clearErrors };
}
