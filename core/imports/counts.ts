import { plural } from '../text/plural';
import type { Reading } from './reading';

export interface ImportCounts {
  added: number;
  updated: number;
}

export function describeUnreadable({ via, unreadable }: Reading): string | null {
  if (unreadable === 0) return null;
  return `${plural(unreadable, via === 'token' ? 'course' : 'event')} couldn’t be read`;
}

/** "3 added, 1 updated", or "Nothing new, 1 course couldn’t be read". */
export function describeImport({ added, updated }: ImportCounts, reading: Reading): string {
  const news = [added > 0 && `${added} added`, updated > 0 && `${updated} updated`];
  return [added + updated === 0 && 'Nothing new', ...news, describeUnreadable(reading)]
    .filter(Boolean)
    .join(', ');
}
