import { randomBytes } from 'node:crypto';
import { createDatabase, queryOnce, urlOfDatabase } from '../../dev/backend/postgres';

const onServer = (text) => queryOnce(urlOfDatabase('postgres'), text);

export async function createTestDatabase() {
  const name = `foredue_test_${randomBytes(6).toString('hex')}`;
  const url = urlOfDatabase(name);
  const query = (text) => queryOnce(url, text);
  await createDatabase(name);

  return {
    name,
    url,
    query,
    drop: () => onServer(`drop database ${name} with (force)`),

    /** Every row of every table, by `schema.table`. */
    async contents() {
      const tables = await query(
        `select schemaname || '.' || relname as table from pg_stat_user_tables`,
      );
      const columns = tables.map(
        ({ table }) => `array(select to_json(r) from ${table} r) as "${table}"`,
      );
      return (await query(`select ${columns}`))[0];
    },

    /** Cuts every connection, and refuses new ones until the work is done. */
    async duringOutage(work) {
      await onServer(`alter database ${name} allow_connections false`);
      await onServer(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = '${name}' and backend_type = 'client backend'`);
      await work();
      await onServer(`alter database ${name} allow_connections true`);
    },
  };
}
