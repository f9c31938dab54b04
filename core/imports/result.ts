import { plural } from '../text/plural';
import type { ImportPlan } from './planImport';
import type { Reading } from './reading';

export interface ImportResult {
  added: number;
  updated: number;
  /** "3 added, 1 updated", or "Nothing new, 1 course couldn’t be read". */
  summary: string;
}

export function describeUnreadable({ via, unreadable }: Reading): string | null {
  if (unreadable === 0) return null;
  return `${plural(unreadable, via === 'token' ? 'course' : 'event')} couldn’t be read`;
}

export function resultOf(plan: ImportPlan, reading: Reading): ImportResult {
  const [added, updated] = [plan.added.length, plan.updated.length];
  const parts = [
    added + updated === 0 && 'Nothing new',
    added > 0 && `${added} added`,
    updated > 0 && `${updated} updated`,
    describeUnreadable(reading),
  ];
  return { added, updated, summary: parts.filter(Boolean).join(', ') };
}
