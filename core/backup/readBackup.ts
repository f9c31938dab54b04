import { hasMoreBracketsThan, isDeeperThan, isObject } from '../json/shape';
import { missingFields, withDefaults } from '../records/defaults';
import { isEntityName, type EntityName, type RecordOf } from '../records/entities';
import { uuid } from '../records/fields';
import { MAX_RECORDS_PER_ACCOUNT } from '../sync/protocol';
import { InvalidField, readPayload } from '../sync/readChange';
import { isInstant } from '../time/instant';
import { BACKED_UP_ENTITIES, BACKUP_APP, BACKUP_FORMAT, ownFields, type Backup } from './format';
import { nounFor } from './wording';

/** Its message tells the student why the file was refused. */
export class UnreadableBackup extends Error {}

const NOT_A_BACKUP = 'This file isn’t a Foredue backup.';
const TOO_NEW = 'This backup was made by a newer version of Foredue. Update the app to restore it.';
const TOO_MUCH = `This backup is too large. It can hold at most ${MAX_RECORDS_PER_ACCOUNT.toLocaleString('en-GB')} items.`;

const MAX_BRACKETS = 10 * MAX_RECORDS_PER_ACCOUNT;
const MAX_RECORD_DEPTH = 8;

const recordId = uuid('Id').required().strict();

function damaged(reason: string): UnreadableBackup {
  return new UnreadableBackup(`This backup is damaged: ${reason}.`);
}

function parse(text: string): unknown {
  if (text === '') throw new UnreadableBackup('This file is empty.');
  if (hasMoreBracketsThan(MAX_BRACKETS, text)) throw new UnreadableBackup(TOO_MUCH);
  try {
    return JSON.parse(text);
  } catch {
    throw text.includes(`"${BACKUP_APP}"`)
      ? damaged('it was cut short or altered')
      : new UnreadableBackup(NOT_A_BACKUP);
  }
}

function readRecord(entity: EntityName, input: unknown, place: string): RecordOf<EntityName> {
  if (!isObject(input) || !recordId.isValidSync(input.id))
    throw damaged(`${place} has no valid id`);
  if (isDeeperThan(MAX_RECORD_DEPTH, input)) throw damaged(`${place} is nested too deeply`);
  try {
    const values = readPayload(entity, input);
    const lacking = missingFields(entity, values).find((name) => ownFields(entity).includes(name));
    if (lacking) throw damaged(`${place} has no ${lacking}`);
    return withDefaults(entity, input.id.toLowerCase(), values);
  } catch (error) {
    throw error instanceof InvalidField ? damaged(`${place}, ${error.message}`) : error;
  }
}

function readRecords(entity: EntityName, inputs: unknown[]): RecordOf<EntityName>[] {
  const ids = new Set<string>();
  return inputs.map((input, index) => {
    const place = `${nounFor(entity)} ${index + 1}`;
    const record = readRecord(entity, input, place);
    if (ids.has(record.id)) throw damaged(`${place} is there twice`);
    ids.add(record.id);
    return record;
  });
}

function readLists(records: Record<string, unknown>): Backup['records'] {
  // Leaving an unknown kind out would look like a full restore.
  if (!Object.keys(records).every(isEntityName)) throw new UnreadableBackup(TOO_NEW);

  const lists = BACKED_UP_ENTITIES.map((entity): [EntityName, unknown[]] => {
    const { [entity]: list = [] } = records;
    if (!Array.isArray(list)) throw damaged(`its ${nounFor(entity)} list can’t be read`);
    return [entity, list];
  });
  if (lists.reduce((count, [, list]) => count + list.length, 0) > MAX_RECORDS_PER_ACCOUNT) {
    throw new UnreadableBackup(TOO_MUCH);
  }
  return Object.fromEntries(lists.map(([entity, list]) => [entity, readRecords(entity, list)]));
}

/** Checks the whole file, so that a backup is restored in full or not at all. */
export function readBackup(text: string): Backup {
  const file = parse(text.trim());
  if (!isObject(file) || file.app !== BACKUP_APP) throw new UnreadableBackup(NOT_A_BACKUP);

  const { format, savedAt, records } = file;
  if (typeof format === 'number' && format > BACKUP_FORMAT) throw new UnreadableBackup(TOO_NEW);
  if (format !== BACKUP_FORMAT) throw damaged('it doesn’t say which version made it');
  if (typeof savedAt !== 'string' || !isInstant(savedAt)) {
    throw damaged('it doesn’t say when it was saved');
  }
  if (!isObject(records)) throw damaged('its contents are missing');
  return { savedAt, records: readLists(records) };
}
