import { MAX_TITLE_LENGTH, type Submission } from '../records/submission';
import type { Reading } from './reading';
import { shorten } from './shorten';

/** Canvas numbers its work per school, so an external id begins with the school. */
export function externalIdOf(school: string, key: string): string {
  return `${school}/${key}`;
}

/**
 * The name under which a reading's work is filed. One Canvas can answer at several hosts, so a
 * school that already has an assignment of the same number and title is taken to be this one.
 */
export function schoolOf(reading: Reading, submissions: readonly Submission[]): string {
  const [host] = reading.hosts;
  if (host === undefined) return reading.source;

  const titles = new Map(reading.work.map(({ key, title }) => [key, title]));
  let sameSchool: string | undefined;
  for (const { source, externalId, title } of submissions) {
    if (source !== 'canvas' || externalId === null) continue;
    const [school = '', ...key] = externalId.split('/');
    if (reading.hosts.includes(school)) return school;
    if (shorten(titles.get(key.join('/')) ?? '', MAX_TITLE_LENGTH) === title) sameSchool = school;
  }
  return sameSchool ?? host;
}
