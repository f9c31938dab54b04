import type { Database } from './database';

/** One owner's copy of their records on this device. */
export interface Replica {
  database: Database;
  /** A user id, or `TRIAL_OWNER`. Every row has one. */
  owner: string;
  now: () => number;
  newId: () => string;
}
