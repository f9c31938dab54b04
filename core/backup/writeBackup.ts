import type { EntityName, HeldRecords, RecordOf } from '../records/entities';
import { toInstant } from '../time/instant';
import { todayOf, type Clock } from '../time/zone';
import { BACKED_UP_ENTITIES, BACKUP_APP, BACKUP_FORMAT } from './format';

/** A deleted import or occurrence is kept, or its course or repeat would make it again. */
function isWorthKeeping(record: RecordOf<EntityName>): boolean {
  if (!record.deleted) return true;
  return 'externalId' in record && (record.externalId !== null || record.repeatId !== null);
}

export function writeBackup(held: HeldRecords, clock: Clock): { name: string; text: string } {
  const records = Object.fromEntries(
    BACKED_UP_ENTITIES.map((entity) => [entity, [...held[entity].values()].filter(isWorthKeeping)]),
  );
  const file = { app: BACKUP_APP, format: BACKUP_FORMAT, savedAt: toInstant(clock.now), records };
  return { name: `foredue-backup-${todayOf(clock)}.json`, text: JSON.stringify(file, null, 1) };
}
