import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { config as readEnvFile } from 'dotenv';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const ENV_FILE = fileURLToPath(new URL('../../.env', import.meta.url));

/** `DATABASE_URL` from the environment or `.env`; otherwise the local server, as the OS user. */
export function configuredDatabaseUrl(): URL {
  const fromFile = readEnvFile({ path: ENV_FILE, processEnv: {}, quiet: true }).parsed;
  const url = new URL(
    process.env.DATABASE_URL || fromFile?.DATABASE_URL || 'postgres://localhost:5432',
  );
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url;
}

export function urlOfDatabase(name: string): string {
  return Object.assign(configuredDatabaseUrl(), { pathname: `/${name}` }).href;
}

export async function queryOnce(connectionString: string, text: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    const problem =
      `PostgreSQL at ${new URL(connectionString).host} can't be reached (${message || code}). ` +
      'Start it, or set DATABASE_URL (postgres://user:password@host:5432/name) in the environment or .env.';
    throw Object.assign(new Error(problem), { code });
  });
  try {
    return (await client.query<QueryResultRow>(text)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  const statement = `create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`;
  await queryOnce(urlOfDatabase('postgres'), statement);
}
