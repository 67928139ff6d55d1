import { retry } from 'es-toolkit';
import { rm } from 'node:fs/promises';
import { Client } from 'pg';

import { dropDatabase, replaceDatabaseName, runQuery } from '@/dev/scripts/database';
import { runStaffCommand } from '@/dev/scripts/server';
import { startTestBackend, type TestBackend } from '@/dev/scripts/testBackend';

import {
  interceptRequests,
  passRequest,
  runBeforeResponse,
  type Interceptor,
} from '../support/interceptRequests';
import { startLoadBalancer } from '../support/loadBalancer';
import {
  addTasting,
  addTastings,
  addTastingWithPhoto,
  createPhones,
  fetchServerArchive,
  getLocalArchive,
  listTastingNames,
  restartPhone,
  syncPhones,
} from '../support/syncPhones';

let backend: TestBackend;

beforeEach(async () => {
  backend = await startTestBackend();
});
afterEach(() => backend.stop());

function startServerAgain() {
  return backend.startReplica(Number(new URL(backend.server.url).port));
}

async function waitForBlockedWrite(database: Client) {
  const sql = `SELECT FROM pg_locks WHERE relation = 'archive_records'::regclass AND NOT granted`;
  const assertBlocked = async () => expect((await database.query(sql)).rowCount).toBeGreaterThan(0);
  await retry(assertBlocked, { retries: 1000, delay: 20 });
}

/** A table lock holds the server inside the request's transaction while `injectFault` runs. */
function interruptWrite(injectFault: (database: Client) => Promise<unknown>): Interceptor {
  return async (sendRequest) => {
    const database = new Client(backend.databaseUrl);
    await database.connect();
    await database.query('BEGIN; LOCK TABLE archive_records IN EXCLUSIVE MODE');
    const response = sendRequest();
    const fault = waitForBlockedWrite(database)
      .then(() => injectFault(database))
      .finally(() => database.end());
    await Promise.allSettled([response, fault]);
    await fault;
    return response;
  };
}

/** With a timeout, in milliseconds, the query returns only once each connection has ended. */
function dropConnections(database: Client) {
  return database.query(`
    SELECT pg_terminate_backend(pid, timeout => 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()`);
}

/** Uploads 250 tastings, with the fault in the second of the three batches. */
async function uploadWithFault(injectFault: (database: Client) => Promise<unknown>) {
  const [phone] = await createPhones(1, backend.server.url);
  await addTastings(phone, 250);
  interceptRequests(phone, 'putArchive', passRequest, interruptWrite(injectFault));
  return { phone, result: await phone.sync.syncNow() };
}

test('the next sync completes an upload during which the server was killed', async () => {
  const { phone, result } = await uploadWithFault(() => backend.server.stop('SIGKILL'));
  expect(result).toMatchObject({ status: 'offline', uploadedRecordCount: 100 });
  await startServerAgain();

  const nextResult = await phone.sync.syncNow();

  expect(nextResult).toMatchObject({ status: 'completed', uploadedRecordCount: 150 });
  expect(await fetchServerArchive(phone)).toEqual(getLocalArchive(phone));
});

test('the next sync completes an upload during which the database connections dropped', async () => {
  const { phone, result } = await uploadWithFault(dropConnections);
  expect(result).toMatchObject({ status: 'serverError', uploadedRecordCount: 100 });

  const nextResult = await phone.sync.syncNow();

  expect(nextResult).toMatchObject({ status: 'completed', uploadedRecordCount: 150 });
  expect(await fetchServerArchive(phone)).toEqual(getLocalArchive(phone));
});

test('signing out aborts the request in flight', async () => {
  const [phone] = await createPhones(1, backend.server.url);
  await addTasting(phone);
  const putArchive = interceptRequests(phone, 'putArchive', interruptWrite(phone.session.signOut));

  const result = await phone.sync.syncNow();

  expect(result.status).toBe('signedOut');
  await expect(putArchive.mock.results[0].value).rejects.toThrow('ERR_CANCELED');
});

test('the next sync completes a download during which the phone’s storage filled up', async () => {
  const [phone, otherPhone] = await createPhones(2, backend.server.url);
  await addTastings(otherPhone, 520);
  await syncPhones(otherPhone);
  const fillStorage = () => (phone.services.storage.isFull = true);
  interceptRequests(phone, 'getArchive', passRequest, runBeforeResponse(fillStorage));
  const result = await phone.sync.download();
  expect(result).toMatchObject({ status: 'storageError', downloadedRecordCount: 500 });
  phone.services.storage.isFull = false;
  const restartedPhone = await restartPhone(phone);

  await syncPhones(restartedPhone);

  expect(getLocalArchive(restartedPhone)).toEqual(getLocalArchive(otherPhone));
});

test('phones converge when their requests alternate between two replicas', async () => {
  const replica = await backend.startReplica();
  const loadBalancer = await startLoadBalancer([backend.server.url, replica.url]);
  try {
    const [phone, otherPhone] = await createPhones(2, loadBalancer.url);
    await addTastings(phone, 520);
    const { id, key } = await addTastingWithPhoto(otherPhone);

    await syncPhones(phone, otherPhone, phone);

    expect(getLocalArchive(phone).tastings).toHaveLength(521);
    expect(getLocalArchive(phone)).toEqual(getLocalArchive(otherPhone));
    expect(phone.tastings.getRecord(id).photoUri).toBe(key);
  } finally {
    loadBalancer.stop();
  }
});

/** Copies the database. The returned function restores the copy, and an empty media directory. */
async function backUpServer() {
  const maintenanceUrl = replaceDatabaseName(backend.databaseUrl, 'postgres');
  const name = new URL(backend.databaseUrl).pathname.slice(1);
  await backend.server.stop();
  await runQuery(maintenanceUrl, `CREATE DATABASE ${name}_backup TEMPLATE ${name}`);
  const server = await startServerAgain();

  return async function restoreServer() {
    await server.stop();
    await dropDatabase(backend.databaseUrl);
    await runQuery(maintenanceUrl, `ALTER DATABASE ${name}_backup RENAME TO ${name}`);
    await rm(backend.mediaDirectory, { recursive: true });
    await runStaffCommand(backend.databaseUrl, ['archive', 'rotate-epoch']);
    await startServerAgain();
  };
}

test.each(['syncNow', 'download', 'upload'] as const)(
  'after a restore from an older backup, %s uploads the lost entry again with its photo',
  async (operation) => {
    const [phone, otherPhone] = await createPhones(2, backend.server.url);
    const restoreServer = await backUpServer();
    const { id, key } = await addTastingWithPhoto(phone, 'Lusitanias');
    await syncPhones(phone);
    await restoreServer();
    await addTasting(otherPhone, 'Shorts');
    await syncPhones(otherPhone);

    await phone.sync[operation]();

    await syncPhones(otherPhone);
    expect(listTastingNames(phone)).toEqual(['Lusitanias', 'Shorts']);
    expect(otherPhone.tastings.getRecord(id)).toMatchObject({ name: 'Lusitanias', photoUri: key });
  },
);
