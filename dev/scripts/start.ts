import bundledCatalogue from '@/assets/catalogue.json';
import { createApiClient, type ApiClient } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/errors';
import { once } from 'node:events';
import path from 'node:path';

import { TEST_LOGINS } from '@/dev/testLogins';

import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { startExpo } from './expo';
import { startMailSink } from './mailSink';
import { PROJECT_ROOT } from './processes';
import { buildServer, runStaffCommand, startServer } from './server';

const API_PORT = Number(process.env.API_PORT ?? 8080);
const EXPO_PORT = Number(process.env.EXPO_PORT ?? 8081);
const MEDIA_DIRECTORY = path.join(PROJECT_ROOT, 'dev/.data/media');

async function publishCatalogueIfNewer(api: ApiClient, databaseUrl: string): Promise<void> {
  const isPublished = (await api.getCatalogue(bundledCatalogue.version - 1)) !== null;
  if (!isPublished)
    await runStaffCommand(databaseUrl, ['catalogue', 'publish', 'assets/catalogue.json']);
}

async function addTestLogins(api: ApiClient): Promise<void> {
  for (const login of TEST_LOGINS) {
    await api.signUp(login).catch((error: unknown) => {
      if (!hasErrorCode(error, 'email_taken') && !hasErrorCode(error, 'nickname_taken'))
        throw error;
    });
    console.log(`Test login: ${login.email} / ${login.password}`);
  }
}

/** Adds each started service to `running`, and resolves when one exits or on a signal. */
async function runServices(running: { stop: () => Promise<void> }[]): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  console.log('Building the server…');
  await buildServer();

  const mailSink = await startMailSink((mail) =>
    console.log(`Mail to ${mail.recipient}: ${mail.link}`),
  );
  running.push(mailSink);
  const server = await startServer(
    {
      databaseUrl,
      mediaDirectory: MEDIA_DIRECTORY,
      host: '',
      port: API_PORT,
      smtpPort: mailSink.port,
    },
    'inherit',
  );
  running.push(server);

  const api = createApiClient(server.url);
  await publishCatalogueIfNewer(api, databaseUrl);
  await addTestLogins(api);
  console.log(`Web portal: ${server.url}/portal`);

  const expo = await startExpo({ apiUrl: server.url, port: EXPO_PORT, stdio: 'inherit' });
  running.push(expo);
  await Promise.race([
    once(server.process, 'exit'),
    once(expo.process, 'exit'),
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
}

async function main(): Promise<void> {
  const running: { stop: () => Promise<void> }[] = [];
  try {
    await runServices(running);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
  await Promise.all(running.map((service) => service.stop()));
}

void main();
