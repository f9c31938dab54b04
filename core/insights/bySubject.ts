import { subjectKey } from '../subjects/subjectKey';

interface SubjectGroup<Item> {
  /** Null for free sessions, and for work without a subject. */
  subject: string | null;
  items: Item[];
}

export function groupBySubject<Item extends { subject: string | null }>(
  items: readonly Item[],
): SubjectGroup<Item>[] {
  const groups = new Map<string, SubjectGroup<Item>>();
  for (const item of items) {
    const key = subjectKey(item.subject ?? '');
    const group = groups.get(key) ?? { subject: key === '' ? null : item.subject, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}
