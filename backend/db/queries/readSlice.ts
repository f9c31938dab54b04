import type { Queryable } from '../database';

// The JSON is put together as text, so that the server never parses what it only passes on.
const READ_SLICE = `
  select
    coalesce(string_agg(concat(
      '{"entity":"', entity, '","entityId":"', id, '","op":"',
      case when deleted then 'delete' else 'upsert' end, '","payload":', record, '}'
    ), ','), '') as changes,
    coalesce(max(revision), $2)::float8 as cursor,
    (max(revision) < (select revision from users where id = $1)) is true as "hasMore"
  from (
    select * from records where user_id = $1 and revision > $2 order by revision limit $3
  ) as slice`;

export interface Slice {
  /** The JSON of each `PulledRecord`, joined by commas. */
  changes: string;
  cursor: number;
  hasMore: boolean;
}

/** The next records written after a revision, oldest first. */
export async function readSlice(
  db: Queryable,
  userId: string,
  since: number,
  size: number,
): Promise<Slice> {
  const values = [userId, since, size];
  const { rows } = await db.$client.query<Slice>({ name: 'read_slice', text: READ_SLICE, values });
  return rows[0]!;
}
