import { groupBy } from '../collections/groupBy';
import { subjectKey } from '../subjects/subjectKey';

interface SubjectGroup<Item> {
  /** Null for free sessions, and for work without a subject. */
  subject: string | null;
  items: Item[];
}

export function groupBySubject<Item extends { subject: string | null }>(
  items: readonly Item[],
): SubjectGroup<Item>[] {
  const groups = groupBy(items, ({ subject }) => subjectKey(subject ?? ''));
  return [...groups].map(([key, own]) => ({
    subject: key === '' ? null : own[0]!.subject,
    items: own,
  }));
}
