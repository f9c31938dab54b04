import type { ClassSlot } from '../records/classSlot';
import type { Submission } from '../records/submission';
import { subjectKey } from './subjectKey';

/** Each subject's class by its key: this term's before a past term's, then the last edited. */
export function classBySubject(classes: readonly ClassSlot[]): Map<string, ClassSlot> {
  const leastFirst = [...classes].sort(
    (a, b) =>
      Number(b.archived) - Number(a.archived) || Date.parse(a.updatedAt) - Date.parse(b.updatedAt),
  );
  return new Map(leastFirst.map((slot) => [subjectKey(slot.subject), slot]));
}

/** The subjects of this term's classes and of these submissions, once each and in order. */
export function subjectNames(
  classes: readonly ClassSlot[],
  submissions: readonly Submission[],
): string[] {
  const spellings = new Set(
    [...submissions, ...classes.filter(({ archived }) => !archived)].map(({ subject }) =>
      subject?.trim(),
    ),
  );
  const known = classBySubject(classes);
  const names = new Map<string, string>();
  for (const spelling of spellings) {
    if (!spelling) continue;
    const key = subjectKey(spelling);
    names.set(key, known.get(key)?.subject ?? spelling);
  }
  return [...names].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, name]) => name);
}

/** A subject's colour is its class's, or else a pick from the palette that its name fixes. */
export function subjectColors(
  classes: readonly ClassSlot[],
  palette: readonly string[],
): (subject: string) => string {
  const known = classBySubject(classes);
  return (subject) => {
    const key = subjectKey(subject);
    const hash = [...key].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
    return known.get(key)?.color ?? (palette[hash % palette.length] as string);
  };
}
