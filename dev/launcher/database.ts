import {
  configuredDatabaseUrl,
  createDatabase,
  queryOnce,
  urlOfDatabase,
} from '../backend/postgres';

const NO_SUCH_DATABASE = '3D000';

/** The address of the dev database, which is created if it is missing. */
export async function prepareDatabase(): Promise<string> {
  const name = decodeURIComponent(configuredDatabaseUrl().pathname.slice(1)) || 'foredue_dev';
  const url = urlOfDatabase(name);
  await queryOnce(url, 'select 1').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return createDatabase(name);
  });
  return url;
}
