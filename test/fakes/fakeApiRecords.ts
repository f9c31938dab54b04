import { invalidRequest } from '@foredue/backend/services/refusal';
import { readChanges, rejectionsOf } from '@foredue/backend/services/sync/rejections';
import { ruleOn } from '@foredue/backend/services/sync/ruling';
import { MAX_CHANGES_PER_PUSH } from '@foredue/core/sync/protocol';

/** One account's records. The rules are the backend's own, and only the storage is made up. */
export function createFakeRecords(now, pageSize) {
  // Kept in the order in which they were last written.
  const rows = new Map();
  let revision = 0;

  return {
    all: (entity) =>
      [...rows.values()].filter((row) => row.entity === entity).map(({ record }) => record),

    push({ changes: inputs }) {
      if (!Array.isArray(inputs) || inputs.length > MAX_CHANGES_PER_PUSH) {
        throw invalidRequest('changes', `must hold at most ${MAX_CHANGES_PER_PUSH} changes`);
      }
      const { changes, unreadable } = readChanges(inputs);
      const ruling = ruleOn({ recordCount: rows.size }, changes, [...rows.values()], now());

      for (const row of ruling.records) {
        const key = row.entity + row.record.id;
        rows.delete(key);
        rows.set(key, { ...row, revision: ++revision });
      }
      return { rejected: [...unreadable, ...rejectionsOf(changes, ruling.outcomes)] };
    },

    pull(since) {
      if (!Number.isSafeInteger(since) || since < 0)
        throw invalidRequest('since', 'must be a whole number');
      const from = since > revision ? 0 : since;
      const page = [...rows.values()].filter((row) => row.revision > from).slice(0, pageSize);
      const cursor = page.at(-1)?.revision ?? from;
      const changes = page.map(({ entity, record }) => ({
        entity,
        entityId: record.id,
        op: record.deleted ? 'delete' : 'upsert',
        payload: record,
      }));
      return { changes, cursor, hasMore: cursor < revision };
    },
  };
}
