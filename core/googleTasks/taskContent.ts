import type { Submission } from '../records/submission';
import { dueDateOf } from '../submissions/deadline';
import type { Zone } from '../time/zone';

export interface TaskContent {
  title: string;
  notes: string | null;
  due: string | null;
  status: 'needsAction' | 'completed';
}

export function taskContentOf(
  { title, notes, dueAt, status }: Submission,
  zone: Zone,
): TaskContent {
  return {
    title,
    notes: notes || null,
    // Google keeps only the date, and reads it in UTC.
    due: dueAt && `${dueDateOf(dueAt, zone)}T00:00:00.000Z`,
    status: status === 'done' ? 'completed' : 'needsAction',
  };
}

/**
 * Splits a task into what Google has been told and what is news. Sending the news alone keeps a
 * new title from reopening a task that was ticked in Google.
 */
export function compareWithSent(
  wanted: TaskContent,
  sent: Partial<TaskContent>,
): { known: Partial<TaskContent>; news: Partial<TaskContent> | null } {
  const entries = Object.entries(wanted) as [keyof TaskContent, string | null][];
  const news = entries.filter(([field, value]) => value !== sent[field]);
  return {
    known: Object.fromEntries(entries.filter(([field, value]) => value === sent[field])),
    news: news.length > 0 ? Object.fromEntries(news) : null,
  };
}

/** Recognises a task by what it says, though Google may have tidied its white space. */
export function taskFingerprint({ title, notes, due }: Partial<TaskContent>): string {
  return JSON.stringify([title, notes, due].map((text) => (text ?? '').replace(/\s/g, '')));
}
