import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

export function getDatabaseUrl(): string {
  const userName = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL ?? `postgres://${userName}@127.0.0.1:5432/tercio_dev?sslmode=disable`
  );
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runQuery(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<QueryResult> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: Error) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${cause.message}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runQuery(
    maintenanceUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) await runQuery(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${name} WITH (FORCE)`,
  );
}
