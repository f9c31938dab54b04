type Parameters = (string | number | null)[];

/** The part of expo-sqlite's connection that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: Parameters): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: Parameters): Promise<Row[]>;
}

/**
 * expo-sqlite's own helper returns no result, and reports a full disk as a failed rollback:
 * SQLite has rolled back by itself by then.
 */
export async function inTransaction<Result>(
  sql: Sql,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  await sql.execAsync('BEGIN');
  try {
    const result = await work(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
