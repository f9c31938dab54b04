import type { Step } from '../records/step';

/** "2/5 steps", or nothing where there are none. */
export function stepProgress(steps: readonly Step[]): string | undefined {
  if (steps.length === 0) return undefined;
  return `${steps.filter(({ done }) => done).length}/${steps.length}\u00a0steps`;
}
