import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import {
  describeAccountError,
  type AccountField,
  type FormFailure,
} from '@/services/account/accountFailures';
import { isRequestError } from '@/services/api/errors';

type SetFieldError<Field> = (
  field: Field,
  error: { message: string },
  options: { shouldFocus: boolean },
) => void;

interface AccountRequest {
  failure: FormFailure | null;
  /** Resolves to whether `request` succeeded. */
  trackRequest: (request: Promise<void>) => Promise<boolean>;
}

/** Shows a refusal under the one of `fields` that caused it, and any other error as `failure`. */
export function useAccountRequest<Field extends AccountField>(
  fields: Field[],
  setError: SetFieldError<NoInfer<Field>>,
): AccountRequest {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [failure, setFailure] = useState<FormFailure | null>(null);

  function showError(error: unknown): void {
    const description = describeAccountError(error, t);
    if ('cause' in description) return setFailure(description);

    const { message } = description;
    const field = fields.find((name) => name === description.field);
    if (field) setError(field, { message }, { shouldFocus: true });
    else setFailure({ cause: 'server', message });
  }

  async function trackRequest(request: Promise<void>): Promise<boolean> {
    setFailure(null);
    try {
      await request;
      return true;
    } catch (error) {
      if (!isRequestError(error)) crashReporter.reportError(error);
      showError(error);
      return false;
    }
  }

  return { failure, trackRequest };
}
