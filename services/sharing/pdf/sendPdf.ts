import type { MailDraft } from '@/services/device/sharing';
import type { Services } from '@/services/services';

export function sharePdf({ sharing }: Services, uri: string): Promise<void> {
  return sharing.shareFile(uri, 'application/pdf');
}

/** Opens the mail composer, or the share sheet if mail is not set up or fails. */
export async function mailPdf(services: Services, draft: MailDraft): Promise<void> {
  const { sharing, crashReporter } = services;
  try {
    if (await sharing.canComposeMail()) return await sharing.composeMail(draft);
  } catch (error) {
    crashReporter.reportError(error);
  }
  await sharePdf(services, draft.attachmentUri);
}
