import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from './database';
import { startMailSink, type CapturedMail } from './mailSink';
import { findFreePort } from './processes';
import { startServer, type RunningServer } from './server';

export interface TestBackend {
  server: RunningServer;
  databaseUrl: string;
  mediaDirectory: string;
  mails: CapturedMail[];
  /** Starts another server on the same database and media directory. */
  startReplica: (port?: number) => Promise<RunningServer>;
  stop: () => Promise<void>;
}

/** The real server on a database of its own. Call `buildServer` once beforehand. */
export async function startTestBackend(): Promise<TestBackend> {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `tercio_test_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tercio-media-'));
  const mails: CapturedMail[] = [];
  const mailSink = await startMailSink((mail) => mails.push(mail));
  const servers: RunningServer[] = [];

  async function startReplica(port?: number): Promise<RunningServer> {
    const address = { host: '127.0.0.1', port: port ?? (await findFreePort()) };
    const server = await startServer(
      { ...address, databaseUrl, mediaDirectory, smtpPort: mailSink.port },
      'ignore',
    );
    servers.push(server);
    return server;
  }

  return {
    server: await startReplica(),
    databaseUrl,
    mediaDirectory,
    mails,
    startReplica,
    async stop() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([
        mailSink.stop(),
        dropDatabase(databaseUrl),
        rm(mediaDirectory, { recursive: true }),
      ]);
    },
  };
}
