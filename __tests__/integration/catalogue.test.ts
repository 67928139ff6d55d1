import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import bundled from '@/assets/catalogue.json';
import { createFakeServices } from '@/dev/fakes/fakeServices';
import { runStaffCommand } from '@/dev/scripts/server';
import { startTestBackend, type TestBackend } from '@/dev/scripts/testBackend';
import { createApiClient } from '@/services/api/apiClient';

import { buildTasting } from '../support/builders';
import { launchStores, seedStores } from '../support/seedStores';

const CIGAR_ID = 'cu-partagas-serie-d-no-4';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});

afterAll(() => backend.stop());

function createServices() {
  return { ...createFakeServices(), api: createApiClient(backend.server.url) };
}

/** Edits a copy of the source files, then builds and publishes it as an editor would. */
async function publishRenamedCigar(oldName: string, newName: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tercio-catalogue-'));
  const cigarsPath = path.join(directory, 'cigars.csv');
  const outputPath = path.join(directory, 'catalogue.json');
  await cp('catalogue', directory, { recursive: true });
  await writeFile(cigarsPath, (await readFile(cigarsPath, 'utf8')).replace(oldName, newName));
  await writeFile(path.join(directory, 'version.txt'), String(bundled.version + 1));

  await runStaffCommand(backend.databaseUrl, [
    'catalogue',
    'build',
    '--source',
    directory,
    '--output',
    outputPath,
  ]);
  await runStaffCommand(backend.databaseUrl, ['catalogue', 'publish', outputPath]);
  await rm(directory, { recursive: true });
}

test('the app takes a published version and leaves existing entries unchanged', async () => {
  const services = createServices();
  const tasting = buildTasting({ catalogueCigarId: CIGAR_ID, name: 'Serie D No. 4' });
  const stores = await seedStores(services, { tastings: [tasting] });
  await publishRenamedCigar('Serie D No. 4', 'Serie D Number Four');

  await stores.catalogue.refreshCatalogue();

  const { catalogue, tastings } = await launchStores(services);
  expect(catalogue.getState().findCigar(CIGAR_ID)?.name).toBe('Serie D Number Four');
  expect(tastings.getLiveRecords()).toEqual([tasting]);
});

test('a user’s report reaches the editor’s list', async () => {
  const { cigarReports } = await launchStores(createServices());

  await cigarReports.queueReport({ name: 'Noellas', brand: 'Tatuaje', country: 'NI' });
  await cigarReports.sendPendingReports();

  expect(await runStaffCommand(backend.databaseUrl, ['reports', 'list'])).toMatch(
    /NI\s+"Tatuaje"\s+"Noellas"/,
  );
});
