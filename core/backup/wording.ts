import type { EntityName, HeldRecords } from '../records/entities';
import type { Edit } from '../sync/edit';
import { plural } from '../text/plural';
import { BACKED_UP_ENTITIES } from './format';

type Noun = readonly [one: string, many?: string];

const SETTING: Noun = ['setting'];
const NOUNS: Partial<Record<EntityName, Noun>> = {
  submission: ['submission'],
  step: ['step'],
  repeat: ['repeat'],
  focusSession: ['session'],
  classSlot: ['class', 'classes'],
  holiday: ['holiday'],
  course: ['course'],
};

export function nounFor(entity: EntityName): string {
  return (NOUNS[entity] ?? SETTING)[0];
}

/** "3 submissions, 1 class". */
function countByKind(entities: readonly EntityName[]): string {
  const counts = new Map<Noun, number>();
  for (const entity of entities) {
    const noun = NOUNS[entity] ?? SETTING;
    counts.set(noun, (counts.get(noun) ?? 0) + 1);
  }
  return [...counts].map(([noun, count]) => plural(count, ...noun)).join(', ');
}

export function describeEdits(edits: readonly Edit[]): string {
  return countByKind(edits.filter(({ fields }) => !fields.deleted).map(({ entity }) => entity));
}

export function describeHeld(held: HeldRecords): string {
  return countByKind(
    BACKED_UP_ENTITIES.flatMap((entity) =>
      [...held[entity].values()].filter(({ deleted }) => !deleted).map(() => entity),
    ),
  );
}
