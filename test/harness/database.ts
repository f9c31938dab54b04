import { randomBytes } from 'node:crypto';
import { createDatabase, queryOnce, urlOfDatabase } from '../../dev/backend/postgres';

export async function createTestDatabase() {
  const name = `foredue_test_${randomBytes(6).toString('hex')}`;
  const url = urlOfDatabase(name);
  await createDatabase(name);
  return {
    name,
    url,
    query: (text) => queryOnce(url, text),
    drop: () => queryOnce(urlOfDatabase('postgres'), `drop database ${name} with (force)`),
  };
}
