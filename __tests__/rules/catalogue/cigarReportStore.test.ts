import { createFakeServices } from '@/dev/fakes/fakeServices';

import { launchStores } from '../../support/seedStores';

const CIGAR = { name: 'Noellas', brand: 'Tatuaje', country: 'NI' };

test('a report made offline is sent once after a restart', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  const offlineStores = await launchStores(services);
  await offlineStores.cigarReports.queueReport(CIGAR);
  await offlineStores.cigarReports.sendPendingReports();
  services.network.setOnline(true);
  const { cigarReports } = await launchStores(services);

  await Promise.all([cigarReports.sendPendingReports(), cigarReports.sendPendingReports()]);

  expect(services.server.cigarReports).toEqual([{ id: expect.any(String), ...CIGAR }]);
});
