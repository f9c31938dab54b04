import type { EntityName, RecordOf } from '../records/entities';
import type { Instant } from '../time/instant';

export const MAX_CHANGES_PER_PUSH = 500;
export const MAX_RECORDS_PER_PULL = 5000;
/** Deleted records count. Four busy years come to about 20,000. */
export const MAX_RECORDS_PER_ACCOUNT = 100_000;

export type Operation = 'upsert' | 'delete';

/** The fields that a change sets, and the stamp with which they compete. */
export type Payload = Record<string, unknown> & { updatedAt: Instant };

export interface Change {
  entity: EntityName;
  entityId: string;
  op: Operation;
  payload: Payload;
}

/** A change in a device's queue. The server applies each id once. */
export interface PendingChange extends Change {
  id: string;
  createdAt: Instant;
}

export interface PushRequest {
  changes: PendingChange[];
  timeZone?: string;
}

export interface Rejection {
  id: string;
  code: 'invalid_change' | 'unknown_record' | 'too_many_records';
  message: string;
}

export interface PushResponse {
  rejected: Rejection[];
}

export interface PulledRecord {
  entity: EntityName;
  entityId: string;
  op: Operation;
  payload: RecordOf<EntityName>;
}

export interface PullResponse {
  changes: PulledRecord[];
  cursor: number;
  hasMore: boolean;
}
