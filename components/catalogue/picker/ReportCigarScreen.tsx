import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCountryOptions } from '@/components/catalogue/useCountryOptions';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { Group } from '@/components/ui/Group';
import { LeaveGuard } from '@/components/ui/navigation/LeaveGuard';
import { Notice } from '@/components/ui/Notice';
import { FormBody } from '@/components/ui/screen/FormBody';
import { Screen } from '@/components/ui/screen/Screen';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useStores } from '@/hooks/useStores';
import { createReportFormSchema, type ReportedCigar } from '@/services/catalogue/cigarReport';

export function ReportCigarScreen({
  initialValues,
}: {
  initialValues: ReportedCigar;
}): ReactElement {
  const { t } = useTranslation();
  const { cigarReports, routeCallbacks, snackbar } = useStores();
  const handleSaveError = useSaveErrorHandler();
  const countryOptions = useCountryOptions();
  const [isQueued, setIsQueued] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createReportFormSchema(t)),
  });

  useEffect(() => {
    // Closes the picker beneath this screen too.
    if (isQueued) router.dismiss(2);
  }, [isQueued]);

  async function submitReport(cigar: ReportedCigar): Promise<void> {
    await cigarReports.queueReport(cigar);
    routeCallbacks.getState().onCigarPicked?.({ kind: 'reported', cigar });
    snackbar.showMessage({ text: t('picker.report.queued') });
    setIsQueued(true);
  }

  const submitButton = (
    <Button
      label={t('picker.report.submit')}
      isBusy={formState.isSubmitting}
      onPress={handleSubmit((cigar) => submitReport(cigar).catch(handleSaveError))}
    />
  );

  return (
    <Screen title={t('picker.report.title')}>
      <FormBody footer={submitButton}>
        <Notice
          icon="info"
          title={t('picker.report.noticeTitle')}
          message={t('picker.report.notice')}
        />
        <Group label={t('editor.cigarGroup')}>
          <TextField
            control={control}
            name="name"
            label={t('cigar.name')}
            placeholder={t('common.required')}
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="brand"
            label={t('cigar.brand')}
            placeholder={t('common.required')}
            autoCapitalize="words"
          />
          <SelectField
            control={control}
            name="country"
            label={t('cigar.country')}
            options={countryOptions}
          />
        </Group>
      </FormBody>
      <LeaveGuard hasUnsavedChanges={formState.isDirty && !isQueued} />
    </Screen>
  );
}
