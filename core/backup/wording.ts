import type { EntityName } from '../records/entities';
import { plural } from '../text/plural';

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
export function countByKind(items: readonly { entity: EntityName }[]): string {
  const counts = new Map<Noun, number>();
  for (const { entity } of items) {
    const noun = NOUNS[entity] ?? SETTING;
    counts.set(noun, (counts.get(noun) ?? 0) + 1);
  }
  return [...counts].map(([noun, count]) => plural(count, ...noun)).join(', ');
}
