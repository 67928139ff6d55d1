import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { FormFailure } from '@/services/account/accountFailures';

export function FailureNotice({ failure }: { failure: FormFailure }): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      icon={failure.cause === 'offline' ? 'offline' : 'warning'}
      tone="danger"
      title={t(`account.failures.${failure.cause}.title`)}
      message={failure.message}
    />
  );
}
