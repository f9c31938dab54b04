import { overlay } from '@foredue/core/sync/merge';
import { entriesFor } from './changeQueue';
import { keyOf, shownOf, writeRows, type RecordRow, type ShownRecords } from './recordRows';
import type { Sql } from './sql';

/** Stores each row as the server's record with the changes that are still pending on top. */
export async function layChangesOver(
  sql: Sql,
  owner: string,
  rows: Map<string, RecordRow>,
): Promise<ShownRecords> {
  for (const row of rows.values()) {
    // A record that the server has never sent exists only as edited.
    if (row.confirmed) row.edited = undefined;
  }
  for (const { change } of await entriesFor(sql, owner, [...rows.values()])) {
    const row = rows.get(keyOf(change));
    if (row) row.edited = overlay(shownOf(row), change) ?? undefined;
  }
  return writeRows(sql, owner, rows.values());
}
