import DataLoader from 'dataloader';

/**
 * Lets the requests that arrive in one turn of the event loop share one statement. A round trip
 * costs far more than a row, so the busier the server is, the less each request costs.
 */
export function sharedStatement<Input, Output>(
  run: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: 50,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (input) => loader.load(input);
}
