import { entities, ENTITY_NAMES, type EntityName, type RecordOf } from '../records/entities';
import type { Instant } from '../time/instant';

export const BACKUP_APP = 'Foredue';

/** Raise it when an older app would misread a new file. An added optional field needs no raise. */
export const BACKUP_FORMAT = 1;

export const MAX_BACKUP_BYTES = 50_000_000;

export interface Backup {
  savedAt: Instant;
  records: { [E in EntityName]?: RecordOf<E>[] };
}

/** The fields that are the student's to set, and so a restore's. */
export function ownFields(entity: EntityName): string[] {
  const { fields, serverOnly = [] } = entities[entity];
  return Object.keys(fields).filter((field) => !serverOnly.includes(field));
}

/** This leaves out links to outside services, which are nothing without their secrets. */
export const BACKED_UP_ENTITIES = ENTITY_NAMES.filter((entity) => ownFields(entity).length > 0);
