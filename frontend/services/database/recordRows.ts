import { isUnderway } from '@foredue/core/focus/timer';
import type { AnyRecord, EntityName } from '@foredue/core/records/entities';
import type { Sql } from './sql';

// Statements take their rows as one JSON array: a call costs far more than a row does.

export interface RecordKey {
  entity: EntityName;
  entityId: string;
}

export interface RecordRow extends RecordKey {
  confirmed?: AnyRecord;
  edited?: AnyRecord;
}

/** Records as the student sees them. */
export type ShownRecords = Partial<Record<EntityName, AnyRecord[]>>;

export function keyOf({ entity, entityId }: RecordKey): string {
  return `${entity}/${entityId}`;
}

export function shownOf(row: RecordRow | undefined): AnyRecord | undefined {
  return row?.edited ?? row?.confirmed;
}

/** Years of finished work are `past`. They are read last, so that Home need not wait for them. */
type Era = 'current' | 'past';

function eraOf(record: AnyRecord): Era {
  const isDone = 'status' in record && record.status === 'done';
  const isOver = 'state' in record && record.state !== 'planned' && !isUnderway(record);
  return record.deleted || isDone || isOver ? 'past' : 'current';
}

export async function readShownRecords(sql: Sql, owner: string, era: Era): Promise<ShownRecords> {
  const groups = await sql.getAllAsync<{ entity: EntityName; records: string }>(
    `SELECT entity, group_concat(coalesce(edited, confirmed)) AS records
     FROM records INDEXED BY records_by_era WHERE owner = ? AND era = ? GROUP BY entity`,
    [owner, era],
  );
  return Object.fromEntries(
    groups.map(({ entity, records }) => [entity, JSON.parse(`[${records}]`) as AnyRecord[]]),
  );
}

/** A row for each key, by `keyOf`. The row of an unknown record is empty. */
export async function readRows(
  sql: Sql,
  owner: string,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordRow>> {
  const rows = await sql.getAllAsync<RecordKey & Record<'confirmed' | 'edited', string | null>>(
    `SELECT wanted.value ->> 0 AS entity, wanted.value ->> 1 AS entityId, confirmed, edited
     FROM json_each(?) AS wanted
     LEFT JOIN records
       ON owner = ? AND records.entity = wanted.value ->> 0 AND records.id = wanted.value ->> 1`,
    [JSON.stringify(keys.map(({ entity, entityId }) => [entity, entityId])), owner],
  );
  const parse = (json: string | null): AnyRecord | undefined =>
    json === null ? undefined : (JSON.parse(json) as AnyRecord);
  return new Map(
    rows.map((row) => [
      keyOf(row),
      { ...row, confirmed: parse(row.confirmed), edited: parse(row.edited) },
    ]),
  );
}

export async function writeRows(
  sql: Sql,
  owner: string,
  rows: Iterable<RecordRow>,
): Promise<ShownRecords> {
  const shown: ShownRecords = {};
  const values = [];
  for (const row of rows) {
    const record = shownOf(row);
    if (!record) continue;
    (shown[row.entity] ??= []).push(record);
    values.push([
      row.entity,
      row.entityId,
      JSON.stringify(row.confirmed),
      JSON.stringify(row.edited),
      eraOf(record),
    ]);
  }
  await sql.runAsync(
    `INSERT OR REPLACE INTO records (owner, entity, id, confirmed, edited, era)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [owner, JSON.stringify(values)],
  );
  return shown;
}
