import { setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';

/** So that one slow statement cannot hold up those after it. */
const LONGEST_WAIT_MS = 4;

/**
 * Lets the requests that arrive while a statement is running share the next one. A round trip
 * costs far more than a row, so the busier the server is, the less each request costs.
 */
export function sharedStatement<Input, Output>(
  run: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  let latest: Promise<Output[]> | undefined;
  const loader = new DataLoader((inputs: readonly Input[]) => (latest = run(inputs)), {
    cache: false,
    maxBatchSize: 50,
    batchScheduleFn(dispatch) {
      const soon = (): unknown => setImmediate(dispatch);
      Promise.race([latest, setTimeout(LONGEST_WAIT_MS)]).then(soon, soon);
    },
  });
  return (input) => loader.load(input);
}
