import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import type { PdfDocument } from '@/services/sharing/pdf/pdfDocument';

import { PdfProgress } from './PdfProgress';
import { PdfReady } from './PdfReady';
import { usePdfExport } from './usePdfExport';

// A screen, not a dialog: iOS refuses to present the mail composer while a modal opens or closes,
// and a short export finishes within that animation.
export function PdfExportScreen({ document }: { document: PdfDocument }): ReactElement {
  const { t } = useTranslation();
  const { state, retryExport } = usePdfExport(document);

  return (
    <Screen title={t('sharing.pdf.export')}>
      {state.status === 'running' && (
        <PdfProgress completedCount={state.completedCount} totalCount={document.tastings.length} />
      )}
      {state.status === 'ready' && (
        <PdfReady document={document} file={state.file} onRetry={retryExport} />
      )}
      {state.status === 'failed' && (
        <ScrollBody>
          <EmptyState
            icon="warning"
            title={t('sharing.pdf.failedTitle')}
            message={t('sharing.pdf.failedMessage')}
            action={{ label: t('common.tryAgain'), onPress: retryExport }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
