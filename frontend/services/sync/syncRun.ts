import type { Api } from '../api/api';
import type { ShownRecords } from '../database/recordRows';
import type { Replica } from '../database/replica';

/** What one round of sync works with. */
export interface SyncRun extends Replica {
  api: Api;
  timeZone: string | undefined;
  onRecords: (records: ShownRecords) => void;
}
