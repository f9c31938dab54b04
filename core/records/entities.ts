import type { Instant } from '../time/instant';
import { calendarFeedEntity } from './calendarFeed';
import { canvasLinkEntity } from './canvasLink';
import { classSlotEntity } from './classSlot';
import { courseEntity } from './course';
import type { Entity, FieldsOf, RecordFrom } from './entity';
import { focusSessionEntity } from './focusSession';
import { googleTasksLinkEntity } from './googleTasksLink';
import { holidayEntity } from './holiday';
import { repeatEntity } from './repeat';
import { stepEntity } from './step';
import { studyPreferencesEntity } from './studyPreferences';
import { submissionEntity } from './submission';
import { timetableConfigEntity } from './timetableConfig';

const definitions = {
  submission: submissionEntity,
  step: stepEntity,
  repeat: repeatEntity,
  focusSession: focusSessionEntity,
  studyPreferences: studyPreferencesEntity,
  classSlot: classSlotEntity,
  timetableConfig: timetableConfigEntity,
  holiday: holidayEntity,
  canvasLink: canvasLinkEntity,
  calendarFeed: calendarFeedEntity,
  course: courseEntity,
  googleTasksLink: googleTasksLinkEntity,
};

export type EntityName = keyof typeof definitions;

export type RecordOf<E extends EntityName> = {
  [Name in EntityName]: RecordFrom<(typeof definitions)[Name]>;
}[E];

export type AnyRecord = RecordOf<EntityName>;

/** All that a device holds by id, deleted records included. */
export type HeldRecords = { [E in EntityName]: ReadonlyMap<string, RecordOf<E>> };

/** The fields that an edit can set. */
export type Patch<E extends EntityName> = {
  [Name in EntityName]: Partial<
    FieldsOf<(typeof definitions)[Name]> & { createdAt: Instant; deleted: boolean }
  >;
}[E];

export const entities: Record<EntityName, Entity> = definitions;

export const ENTITY_NAMES = Object.keys(definitions) as EntityName[];

export function isEntityName(name: unknown): name is EntityName {
  return ENTITY_NAMES.includes(name as EntityName);
}

export function mapEntities<Value>(
  valueFor: (name: EntityName) => Value,
): Record<EntityName, Value> {
  const entries = ENTITY_NAMES.map((name) => [name, valueFor(name)]);
  return Object.fromEntries(entries) as Record<EntityName, Value>;
}
