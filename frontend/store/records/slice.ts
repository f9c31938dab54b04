import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  ENTITY_NAMES,
  mapEntities,
  type EntityName,
  type RecordOf,
} from '@foredue/core/records/entities';
import type { AnyRecord, ShownRecords } from '@/services/database/recordRows';
import { pastLoaded, sessionClosed, sessionOpened } from '../account/slice';

/** Every record of the open session by id, deleted ones too. It mirrors what SQLite has stored. */
export type RecordsState = { [E in EntityName]: ReadonlyMap<string, RecordOf<E>> };

export const recordsStored = createAction<ShownRecords>('records/stored');

const NO_RECORDS: RecordsState = mapEntities(() => new Map<string, never>());

function withRecords(state: RecordsState, records: ShownRecords): RecordsState {
  return ENTITY_NAMES.reduce((next, entity) => {
    const changed = records[entity];
    if (!changed) return next;
    const byId = new Map<string, AnyRecord>(state[entity]);
    for (const record of changed) byId.set(record.id, record);
    return { ...next, [entity]: byId };
  }, state);
}

// A plain reducer, because Immer would visit thousands of records to change one.
export function recordsReducer(
  state: RecordsState = NO_RECORDS,
  action: UnknownAction,
): RecordsState {
  if (recordsStored.match(action) || pastLoaded.match(action))
    return withRecords(state, action.payload);
  if (sessionOpened.match(action)) return withRecords(NO_RECORDS, action.payload.records);
  return sessionClosed.match(action) ? NO_RECORDS : state;
}
