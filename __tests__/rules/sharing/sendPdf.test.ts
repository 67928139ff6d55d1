import { createFakeServices } from '@/dev/fakes/fakeServices';
import { mailPdf } from '@/services/sharing/pdf/sendPdf';

const draft = { subject: 'Tasting notes', body: 'Attached.', attachmentUri: 'file:///notes.pdf' };

test('opens only the mail composer when mail works', async () => {
  const services = createFakeServices();
  services.sharing.mailApp = 'working';

  await mailPdf(services, draft);

  expect(services.sharing).toMatchObject({ mailDrafts: [draft], shares: [] });
});

test.each([
  ['is not set up', 'missing'],
  ['reports itself available, then rejects', 'failing'],
] as const)('opens the share sheet with the PDF when mail %s', async (_, mailApp) => {
  const services = createFakeServices();
  services.sharing.mailApp = mailApp;

  await mailPdf(services, draft);

  expect(services.sharing.shares).toEqual([
    { uri: 'file:///notes.pdf', mimeType: 'application/pdf' },
  ]);
});
