import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/amparo_development';
const CONNECTION_TIMEOUT_MS = 10_000;
const URL_HINT =
  'Start PostgreSQL, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/amparo_development for a role with CREATEDB.';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Returns DATABASE_URL or the local default. A URL without a database gets the default name. */
export function getDevelopmentDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || !databaseUrl.startsWith('postgres')) {
    throw new Error(`DATABASE_URL is not a PostgreSQL URL. ${URL_HINT}`);
  }
  const name = getDatabaseName(databaseUrl) || getDatabaseName(DEFAULT_DATABASE_URL);
  return replaceDatabaseName(databaseUrl, name);
}

/** Returns the URL of a database with a random name on the development database's server. */
export function generateDatabaseUrl(namePrefix: string): string {
  const name = `${namePrefix}_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
}

/** Returns the host, port and database of `databaseUrl`, without its credentials. */
export function describeDatabase(databaseUrl: string): string {
  const { host, pathname } = new URL(databaseUrl);
  return host + pathname;
}

async function queryMaintenanceDatabase(databaseUrl: string, sql: string, values?: string[]) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    // A refused connection to a name with several addresses has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${describeDatabase(databaseUrl)} (${message || code}). ${URL_HINT}`,
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
