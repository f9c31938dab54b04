import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  ENTITY_NAMES,
  mapEntities,
  type AnyRecord,
  type HeldRecords,
} from '@foredue/core/records/entities';
import type { ShownRecords } from '@/services/database/recordRows';
import { pastLoaded, sessionClosed, sessionOpened } from '../account/slice';

export const recordsStored = createAction<ShownRecords>('records/stored');

const NO_RECORDS: HeldRecords = mapEntities(() => new Map<string, never>());

function withRecords(state: HeldRecords, records: ShownRecords): HeldRecords {
  return ENTITY_NAMES.reduce((next, entity) => {
    const changed = records[entity];
    if (!changed) return next;
    const byId = new Map<string, AnyRecord>(state[entity]);
    for (const record of changed) byId.set(record.id, record);
    return { ...next, [entity]: byId };
  }, state);
}

// This mirrors what SQLite has stored.
// It is a plain reducer, because Immer would visit thousands of records to change one.
export function recordsReducer(
  state: HeldRecords = NO_RECORDS,
  action: UnknownAction,
): HeldRecords {
  if (recordsStored.match(action) || pastLoaded.match(action))
    return withRecords(state, action.payload);
  if (sessionOpened.match(action)) return withRecords(NO_RECORDS, action.payload.records);
  return sessionClosed.match(action) ? NO_RECORDS : state;
}
