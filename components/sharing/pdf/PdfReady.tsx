import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { PreviewBody } from '@/components/sharing/PreviewBody';
import { useShareAction } from '@/components/sharing/useShareAction';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/screen/ScreenFooter';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { joinCaption } from '@/services/locale/formatter';
import type { PdfFile } from '@/services/sharing/pdf/createPdf';
import type { PdfDocument } from '@/services/sharing/pdf/pdfDocument';
import { mailPdf, sharePdf } from '@/services/sharing/pdf/sendPdf';
import { formatTastingCount } from '@/services/statistics/statisticsText';

import { PdfSummary } from './PdfSummary';

interface PdfReadyProps {
  document: PdfDocument;
  file: PdfFile;
  onRetry: () => void;
}

/** Opens the e-mail by itself, unless the user should first read that photos are missing. */
export function PdfReady({ document, file, onRetry }: PdfReadyProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const services = useServices();
  const { isSharing, startShare } = useShareAction(t('sharing.pdf.sendFailed'));
  const { title, tastings, isArchive } = document;
  const count = tastings.length;
  const hasAllPhotos = file.unreadablePhotoCount === 0;

  function openMail(): void {
    const draft = {
      subject: t('sharing.mail.subject', { title }),
      body: t('sharing.mail.body', { count }),
      attachmentUri: file.uri,
    };
    startShare(() => mailPdf(services, draft));
  }

  const handleMount = useEffectEvent(() => {
    if (hasAllPhotos) openMail();
  });
  useEffect(() => handleMount(), []);

  return (
    <>
      <PreviewBody>
        {!hasAllPhotos && (
          <Notice
            icon="warning"
            title={t('sharing.pdf.unreadablePhotos', { count: file.unreadablePhotoCount })}
            message={t('sharing.pdf.unreadablePhotosMessage')}
            action={{ label: t('common.tryAgain'), onPress: onRetry }}
          />
        )}
        <PdfSummary
          title={t('sharing.pdf.ready')}
          caption={joinCaption(title, isArchive && formatTastingCount(count, formatter))}
        />
      </PreviewBody>
      <ScreenFooter>
        <Button
          icon="mail"
          label={t('sharing.pdf.mail')}
          isDisabled={isSharing}
          onPress={openMail}
        />
        <Button
          variant="tonal"
          icon="share"
          label={t('sharing.pdf.share')}
          isDisabled={isSharing}
          onPress={() => startShare(() => sharePdf(services, file.uri))}
        />
      </ScreenFooter>
    </>
  );
}
