import { plural } from '../text/plural';

const OUTCOMES = ['added', 'updated', 'moved', 'removed'] as const;

export type Outcome = (typeof OUTCOMES)[number];
export type Tally = Partial<Record<Outcome, number>>;

/** "3 tasks added, 1 updated". */
export function describeTally(tally: Tally): string {
  const parts = OUTCOMES.filter((outcome) => tally[outcome]).map((outcome, index) => {
    const count = tally[outcome] ?? 0;
    return `${index === 0 ? plural(count, 'task') : count} ${outcome}`;
  });
  return parts.join(', ') || 'No changes';
}
