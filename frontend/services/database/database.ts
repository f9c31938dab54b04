import { Mutex } from 'async-mutex';
import { migrate } from './migrations';
import { inTransaction, type Sql } from './sql';

type Run = <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;

export interface Database {
  read: Run;
  /** All of the work is stored, or none of it. */
  write: Run;
}

const PRAGMAS = `
  -- Erased records must not linger in the file's free pages.
  PRAGMA secure_delete = ON;
  -- In a browser each read, and each file made or deleted, costs far more than its bytes.
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = TRUNCATE`;

/** Work takes turns, because transactions that overlap on one connection are not atomic. */
export function createDatabase(connect: () => Promise<Sql>): Database {
  const turns = new Mutex();
  let connection: Sql | undefined;

  async function open(): Promise<Sql> {
    const sql = await connect();
    await sql.execAsync(PRAGMAS);
    await migrate(sql);
    return sql;
  }

  const read: Run = (work) => turns.runExclusive(async () => work((connection ??= await open())));
  return { read, write: (work) => read((sql) => inTransaction(sql, work)) };
}
